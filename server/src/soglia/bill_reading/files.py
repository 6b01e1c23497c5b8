"""Validates and decodes an untrusted bill file."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO

import pypdfium2 as pdfium
from PIL import Image, UnidentifiedImageError

from soglia.bill_reading.errors import (
    EncryptedFileError,
    OversizedFileError,
    UnreadableFileError,
    UnsupportedFileError,
)
from soglia.core.errors import ApiError
from soglia.core.thread_pool import create_native_lock
from soglia.photos.images import MAX_PIXEL_COUNT, ImageTooLargeError, decode_image

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_SIDE_PIXELS = 3000

# PDFium is not thread-safe, even across documents.
_pdfium_lock = create_native_lock()


def validate_file(content: bytes) -> None:
    """Raise the `BillFileError` that opening `content` causes, without reading any text."""
    validate_size(content)
    if is_pdf(content):
        with open_pdf(content) as document:
            document.get_page_size(0)
    else:
        decode_photo(content, max_side_pixels=64)


def validate_size(content: bytes) -> None:
    if len(content) > MAX_FILE_BYTES:
        raise OversizedFileError(f"The file exceeds {MAX_FILE_BYTES} bytes")


def is_pdf(content: bytes) -> bool:
    return b"%PDF-" in content[:1024]


@contextmanager
def open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        with _pdfium_lock, closing(pdfium.PdfDocument(content)) as document:
            yield document
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY):
            raise EncryptedFileError("The PDF requires a password") from error
        raise UnreadableFileError("The PDF is corrupt or truncated") from error


def render_pdf_page(content: bytes, page_number: int) -> Image.Image:
    with open_pdf(content) as document:
        page = document[page_number - 1]
        with closing(page.render(scale=MAX_SIDE_PIXELS / max(page.get_size()))) as bitmap:
            image: Image.Image = bitmap.to_pil().convert("RGB")
    return image


def decode_photo(content: bytes, max_side_pixels: int = MAX_SIDE_PIXELS) -> Image.Image:
    try:
        return decode_image(BytesIO(content), max_side_pixels)
    except ImageTooLargeError as error:
        raise OversizedFileError(f"The image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except ApiError as error:
        if isinstance(error.__cause__, UnidentifiedImageError):
            raise UnsupportedFileError("The file is not a PDF, JPEG, PNG or WebP") from error
        raise UnreadableFileError("The image is corrupt or truncated") from error
