"""Reads a bill from the bytes of a file, with no database or network access."""

from soglia.bill_reading.fields.extraction import extract_fields, is_complete
from soglia.bill_reading.fields.money import find_money
from soglia.bill_reading.files import decode_photo, is_pdf, open_pdf, render_pdf_page, validate_size
from soglia.bill_reading.reading import BillReading
from soglia.bill_reading.text.ocr import recognize_page
from soglia.bill_reading.text.pdf_text import read_text_layer

MAX_TEXT_PAGE_COUNT = 4
MAX_OCR_PAGE_COUNT = 3


def read_bill(content: bytes) -> BillReading:
    """Raise `BillFileError` if `content` cannot be opened. Any other file gives a reading."""
    validate_size(content)
    if is_pdf(content):
        return _read_pdf(content)
    return extract_fields([recognize_page(decode_photo(content), page_number=1)])


def _read_pdf(content: bytes) -> BillReading:
    with open_pdf(content) as document:
        page_count = min(len(document), MAX_TEXT_PAGE_COUNT)
        pages = [read_text_layer(document[index], index + 1) for index in range(page_count)]
    reading = extract_fields(pages)
    if reading.amount:
        return reading

    for index, page in enumerate(pages[:MAX_OCR_PAGE_COUNT]):
        # The text layer of a scan is absent, or holds only the scanner's watermark.
        if not find_money(page):
            pages[index] = recognize_page(render_pdf_page(content, page.number), page.number)
            reading = extract_fields(pages)
            if is_complete(reading):
                break
    return reading
