"""Builds bill pages from text, where a character's column and row give its position."""

import re
from io import BytesIO

import numpy as np
from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFont

from soglia.bill_reading.fields.extraction import extract_fields
from soglia.bill_reading.text.geometry import TextBox
from soglia.bill_reading.text.layout import build_page

GAS_BILL_LINES = (
    "Bolletta gas naturale",
    "Periodo dal 01/03/2026 al 31/03/2026",
    "Consumo fatturato 46 Smc",
    "Totale da pagare 84,20 euro",
)


def create_page(text, number=1, confidence=1.0, degrees=0):
    rotation = np.exp(1j * np.radians(degrees))
    boxes = []
    for row_index, row in enumerate(text.splitlines()):
        for cell in re.finditer(r"\S+( \S+)*", row):
            left, right, top = 10 * cell.start(), 10 * cell.end(), 28j * row_index
            points = (np.array([left, right, right + 20j, left + 20j]) + top) * rotation
            corners = np.column_stack([points.real, points.imag])
            boxes.append(TextBox(cell[0], corners, [confidence] * len(cell[0])))
    return build_page(number, (1000, 1400), boxes)


def read_text(*page_texts, **options):
    return extract_fields(
        [create_page(text, number, **options) for number, text in enumerate(page_texts, 1)]
    )


def create_bill_pdf(password=None, degrees=0):
    """The last line starts at 10% of the width, with its baseline at 40% of the height."""
    pdf = FPDF(unit="pt", format=(600, 600))
    pdf.add_page()
    pdf.set_font("Helvetica", size=12)
    with pdf.rotation(degrees, 300, 300):
        for number, line in enumerate(GAS_BILL_LINES, 1):
            pdf.text(60, 60 * number, line)
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    return bytes(pdf.output())


def create_bill_scan(file_format, degrees=0):
    image = Image.new("RGB", (480, 240), "white")
    ImageDraw.Draw(image).multiline_text(
        (20, 20), "\n".join(GAS_BILL_LINES), "black", ImageFont.load_default(22), spacing=30
    )
    output = BytesIO()
    image.rotate(degrees, expand=True).save(output, file_format)
    return output.getvalue()
