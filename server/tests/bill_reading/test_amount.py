from decimal import Decimal

import pytest
from fpdf import FPDF

from soglia.bill_reading.reader import read_bill
from tests.support.bill_pages import read_text

SUMMARY = """
Totale bolletta                                                  61,20 €
Canone di abbonamento alla televisione                           18,00 €
Totale da pagare                                                 79,20 €
"""


def read_sized_lines(*lines):
    pdf = FPDF(unit="pt")
    pdf.add_page()
    for index, (text, font_size) in enumerate(lines):
        pdf.set_font("Helvetica", size=font_size)
        pdf.text(60, 100 + 200 * index, text)
    return read_bill(bytes(pdf.output()))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Totale da pagare 150,25€", "150.25"),
        ("Importo da pagare:      320,10 euro", "320.10"),
        ("Quanto devo pagare?\n\n73,00\neuro", "73"),
        ("Questo mese dovrai pagare\n€ 1.204,50", "1204.50"),
        ("TOTALE\nDA PAGARE      45,10", "45.10"),
        ("Totale da pagare entro il 10.02.2026     45,10 €", "45.10"),
        ("Importo da pagare con canone TV    45,10 €", "45.10"),
        ("Totale fattura   90 €", "90"),
        ("sul C/C n. 12345678     di Euro     45,10", "45.10"),
        ("Pulizia     20,00 €\nAscensore   25,10 €\nTotale      45,10 €", "45.10"),
        (
            "Scadenza    Totale da pagare   Canone TV\n10/02/2026  45,10 €            9,00 €",
            "45.10",
        ),
    ],
)
def test_reads_the_amount_of_its_label(text, expected):
    assert read_text(text).amount.value == Decimal(expected)


@pytest.mark.parametrize(
    "text", ["TOTALEDAPAGARE 45,10€", "T0tale da paqare  45.10 C", "Totale da pagare  45 10 €"]
)
def test_tolerates_ocr_errors(text):
    assert read_text(text, confidence=0.9).amount.value == Decimal("45.10")


@pytest.mark.parametrize("degrees", [0, 6, -6, 90, 180])
def test_follows_rows_at_any_angle(degrees):
    assert read_text(SUMMARY, degrees=degrees).amount.value == Decimal("79.20")


@pytest.mark.parametrize(
    "other_row",
    [
        "di cui canone TV da pagare     9,00 €",
        "Risultano ancora da pagare     300,00 €",
        "Spesa annua                    900,00 €",
        "Importi relativi a bollette precedenti    5,00 €",
    ],
)
def test_ignores_other_amounts(other_row):
    assert read_text(f"Totale da pagare      45,10 €\n{other_row}").amount.value == Decimal("45.10")


def test_reads_a_sentence_across_a_line_break():
    text = (
        "Gentile cliente, i pagamenti precedenti sono regolari. L'importo da pagare è\ndi 45,10 €."
    )

    assert read_text(text).amount.value == Decimal("45.10")


def test_prefers_the_amount_due_on_a_later_page_to_a_subtotal():
    assert read_text("Totale bolletta  61,20 €", SUMMARY).amount.source.page_number == 2


def test_accepts_a_total_above_its_breakdown():
    text = "Totale bolletta   45,10 €\nQuota fissa       20,00 €\nImposte           25,10 €"

    assert read_text(text).amount.value == Decimal("45.10")


def test_accepts_a_total_that_includes_the_tv_licence():
    text = "Totale bolletta        45,10 €\nCanone TV già incluso   9,00 €"

    assert read_text(text).amount.value == Decimal("45.10")


@pytest.mark.parametrize(
    "text",
    [
        "Totale da pagare  -85,40 €",
        "Totale da pagare  € −85,40",
        "Totale bolletta  85,40-",
        "Totale a credito  85,40 €",
        "Nota di credito\nTotale documento  85,40 €",
    ],
)
def test_a_refund_is_a_credit_note(text):
    reading = read_text(text)

    assert (reading.amount.value, reading.is_credit_note) == (Decimal("85.40"), True)


def test_a_credit_carried_forward_is_not_a_refund():
    reading = read_text("Totale da pagare    0,00 €\nCredito rimanente   36,00 €")

    assert (reading.amount.value, reading.is_credit_note) == (0, False)


@pytest.mark.parametrize(
    "text",
    [
        SUMMARY.replace("79,20 €", ""),
        SUMMARY.replace("Totale da pagare", " " * 16),
        "Totale bolletta       90,00 €\nAcconti già versati  -30,00 €",
        "Totale da pagare  58,00 €\n\n\nImporto da pagare  98,00 €",
        "Totale da pagare\nQuota fissa   20,00 €",
        "Totale da pagare  4510 €",
        "Totale da pagare  l31,87 €",
        "Totale da pagare  5 173,00 €",
        "Totale da pagare  0,18 €/kWh",
    ],
)
def test_an_uncertain_amount_is_empty(text):
    assert read_text(text, confidence=0.9).amount is None


def test_an_amount_with_low_confidence_is_empty():
    assert read_text(SUMMARY, confidence=0.5).amount is None


@pytest.mark.parametrize("leader", ["." * 60, ". " * 30, "_" * 60, "…" * 20, "-" * 60])
def test_reads_across_a_leader(leader):
    assert read_text(f"Totale da pagare {leader} 45,10 €").amount.value == Decimal("45.10")


def test_reads_a_total_under_a_sentence():
    text = "Ciao Marta, il totale della tua bolletta è\n                45,10 €"

    assert read_text(text).amount.value == Decimal("45.10")


@pytest.mark.parametrize("label", ["Importo rata", "Importo da pagare"])
def test_an_instalment_of_a_plan_is_not_the_amount(label):
    assert read_text(f"1° rata\n{label}  50,00 €", f"2° rata\n{label}  50,00 €").amount is None


def test_reads_the_sum_of_an_instalment_plan():
    text = "Prima rata         50,00 €\nSeconda rata       50,00 €\nTotale da pagare  100,00 €"

    assert read_text(text).amount.value == 100


def test_ignores_the_value_of_the_previous_cell():
    text = "Bollo       Totale documento\n        2,00                  45,10"

    assert read_text(text).amount.value == Decimal("45.10")


def test_an_unexplained_zero_beside_charges_is_empty():
    assert read_text("Quota fissa       20,00 €\nTotale da pagare   0,00 €").amount is None


@pytest.mark.parametrize("comparison", ["supera", "è superiore a", "è di almeno", "non eccede i"])
def test_threshold_in_the_terms_is_not_the_amount(comparison):
    text = f"Totale fattura   90,00 €\n\n\nRateizza se l'importo da pagare {comparison} 50,00 €."

    assert read_text(text).amount.value == Decimal("90.00")


def test_small_print_does_not_outrank_a_prominent_total():
    reading = read_sized_lines(
        ("Totale 129,59 euro", 18), ("Importo totale per 12 mesi 82,80 euro, IVA inclusa.", 7)
    )

    assert reading.amount.value == Decimal("129.59")


def test_an_amount_that_conflicts_with_the_headline_is_empty():
    reading = read_sized_lines(("129,59 euro", 30), ("Importo da pagare 82,80 euro", 9))

    assert reading.amount is None


@pytest.mark.parametrize(
    "notice", ["Hai un insoluto.", "Fatture scadute", "Due bollette non risultano pagate"]
)
def test_arrears_are_not_the_amount(notice):
    text = f"Totale fattura 90,00 €\n\n\n{notice}\nImporto da pagare 50,00 €"

    assert read_text(text).amount.value == 90


@pytest.mark.parametrize(
    "row", ["Nessun insoluto", "Non ci sono bollette non pagate", "Insoluti            20,00 €"]
)
def test_reads_a_total_below_absent_or_itemized_arrears(row):
    assert read_text(f"{row}\nTotale da pagare    90,00 €").amount.value == 90
