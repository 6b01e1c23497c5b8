from io import BytesIO

from pypdf import PdfReader


def read_pdf_text(content):
    """Return the text of every page, with each run of whitespace as one space."""
    pages = PdfReader(BytesIO(content)).pages
    return " ".join(word for page in pages for word in page.extract_text().split())
