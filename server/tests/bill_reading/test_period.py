import pytest

from tests.support.bill_pages import read_text


def read_period(*page_texts):
    period = read_text(*page_texts).period
    return period and f"{period.value.start} {period.value.end}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Periodo di fatturazione: 01/12/2025 - 31/01/2026", "2025-12-01 2026-01-31"),
        ("Periodo    dal 10.02.17 al 09.04.17", "2017-02-10 2017-04-09"),
        ("Periodo dal01/03/2026al31/03/2026", "2026-03-01 2026-03-31"),
        ("Periodo    dal 01/03/2026     al 31/03/2026", "2026-03-01 2026-03-31"),
        ("Periodo dal 1° al 31 marzo 2026", "2026-03-01 2026-03-31"),
        ("Periodo 2026-03-01 - 2026-03-31", "2026-03-01 2026-03-31"),
        ("Periodo di riferimento\n01 DICEMBRE 2024 - 31 DICEMBRE 2024", "2024-12-01 2024-12-31"),
        ("bolletta per i consumi\ndal 01 marzo 2019\nal 10 maggio 2019", "2019-03-01 2019-05-10"),
        ("Periodo 3 dicembre - 3 febbraio 2026", "2025-12-03 2026-02-03"),
        ("Periodo LUG. 2024 – AG0. 2024", "2024-07-01 2024-08-31"),
        ("Bimestre GEN.2024 - FEB.2024", "2024-01-01 2024-02-29"),
        ("Periodo dicembre/gennaio 2026", "2025-12-01 2026-01-31"),
        ("Canone TV 9,00 €\nPeriodo di fatturazione 12/2024", "2024-12-01 2024-12-31"),
        ("Periodo DIC. 2024", "2024-12-01 2024-12-31"),
        ("Periodo: III trimestre 15", "2015-07-01 2015-09-30"),
        ("TARI\n1° semestre 2026", "2026-01-01 2026-06-30"),
        ("Tassa rifiuti anno 2026", "2026-01-01 2026-12-31"),
        ("MERCATO LIBERO     maggio 2025 - giugno 2025", "2025-05-01 2025-06-30"),
    ],
)
def test_reads_each_notation(text, expected):
    assert read_period(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Consumo annuo 2.100 kWh\nPeriodo: dal 01/03/2025 al 28/02/2026",
        "Comunica l'autolettura nel periodo dal 25/03/2026 al 31/03/2026",
        "Canone di abbonamento alla televisione\nPeriodo: marzo 2026",
        "Valori applicati nel periodo 01/07/2024 - 31/07/2024",
        "Data emissione     Scadenza\n05/03/2026         25/03/2026",
        "Data lettura\n05/01/2026\n05/03/2026",
        "Gli uffici resteranno chiusi dal 10/08/2026 al 20/08/2026",
        "Fibra\nFattura di marzo 2026",
        "Periodo 31/02/2026 - 31/03/2026",
        "Periodo 31/03/2026 - 01/03/2026",
        "Bolletta del 31 maggio 2019",
    ],
)
def test_other_dates_are_not_the_period(text):
    assert read_period(text) is None


def test_prefers_exact_days_to_months():
    text = "Bimestre GEN. 2026 - FEB. 2026\n\nPeriodo dal 03/12/2025 al 03/02/2026"

    assert read_period(text) == "2025-12-03 2026-02-03"


def test_prefers_the_first_page():
    assert read_period("Periodo marzo 2026", "Periodo aprile 2026") == "2026-03-01 2026-03-31"


def test_reads_the_billing_month_of_a_phone_bill():
    period = read_text("Internet fibra FTTH\n\nFatturazione luglio 2025").period.value

    assert (period.start.isoformat(), period.end.isoformat()) == ("2025-07-01", "2025-07-31")
