import pytest

from tests.support.bill_pages import read_text


def read_consumption(text, **options):
    reading = read_text(text, **options)
    return reading.consumption and f"{reading.consumption.value} {reading.unit.value}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Consumo fatturato   1.682 kWh", "1682 kWh"),
        ("Consumo energia elettrica 5142kWh", "5142 kWh"),
        ("Quanto ho consumato?\n327\nkWh", "327 kWh"),
        ("Consumi 41,125 Smc", "41.125 Smc"),
        ("Consumo fatturato    kWh 210", "210 kWh"),
        ("Consumo totale fatturato\ndel periodo                 46 Smc", "46 Smc"),
        ("Consumo (Smc)    46", "46 Smc"),
        ("Acquedotto\nConsumo  54 m³", "54 mc"),
        ("Acquedotto\nConsumo  54 me", "54 mc"),
        ("Teleriscaldamento\nConsumo  4,25 MWh", "4.25 MWh"),
        ("Quota per consumi\n                          400 kWh x    0,18 €/kWh", "400 kWh"),
    ],
)
def test_reads_the_number_and_unit(text, expected):
    assert read_consumption(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Consumo annuo      Consumo\n2.100 kWh          300 kWh",
        "Consumo             300 kWh\ndi cui stimati       40 kWh",
        "Consumo rilevato    260 kWh\nConsumo fatturato   300 kWh",
        "Consumo              300 kWh\nLettura precedente   500 kWh\nLettura attuale      800 kWh",
        "Consumo fatturato\nF1      F2      F3       Totale\n90 kWh  80 kWh  130 kWh  300 kWh",
    ],
)
def test_selects_the_billed_quantity(text):
    assert read_consumption(text) == "300 kWh"


@pytest.mark.parametrize(
    "text",
    [
        "Consumo annuo\nF1         F2         Totale consumo\n900 kWh    800 kWh    1.700 kWh",
        "Consumo\nannuo (kWh)\n1.700",
        "Consumo fatturato\nF1\n90 kWh",
        "Consumo 2.700 kWh/anno",
        "Consumo da inizio contratto (mc): 564",
        "Consumo\n3 kW",
        "Fibra e modem\nConsumi   4,50 €",
    ],
)
def test_other_quantities_are_not_the_consumption(text):
    assert read_consumption(text) is None


def test_a_separator_that_ocr_probably_swapped_gives_no_consumption():
    assert read_consumption("Consumo 41.125 Smc", confidence=0.9) is None
