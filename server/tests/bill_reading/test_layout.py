from decimal import Decimal

from fpdf import FPDF

from soglia.bill_reading.reader import read_bill


def test_a_monospace_space_does_not_split_a_label():
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Courier", size=10)
    pdf.text(20, 20, "Totale da pagare .................... 45,10 euro")

    assert read_bill(bytes(pdf.output())).amount.value == Decimal("45.10")
