import json
from decimal import Decimal
from io import BytesIO

import pytest
from PIL import Image

from soglia.bill_reading.errors import (
    EncryptedFileError,
    OversizedFileError,
    UnreadableFileError,
    UnsupportedFileError,
)
from soglia.bill_reading.files import MAX_FILE_BYTES, validate_file
from soglia.bill_reading.reader import read_bill
from soglia.bill_reading.reading import BillReading
from tests.support.bill_pages import create_bill_pdf, create_bill_scan


def create_blank_png(size):
    output = BytesIO()
    Image.new("1", size, 1).save(output, "PNG")
    return output.getvalue()


def get_center(box):
    return box.left + box.width / 2, box.top + box.height / 2


@pytest.mark.parametrize(("degrees", "expected"), [(0, (0.3, 0.39)), (90, (0.39, 0.7))])
def test_locates_the_amount_in_a_text_layer(degrees, expected):
    source = read_bill(create_bill_pdf(degrees=degrees)).amount.source

    assert (source.page_number, source.text) == (1, "84,20 euro")
    assert get_center(source.box) == pytest.approx(expected, abs=0.02)


@pytest.mark.parametrize(("degrees", "expected"), [(90, (0.79, 0.48)), (180, (0.48, 0.21))])
def test_locates_the_amount_in_a_rotated_photo(degrees, expected):
    amount = read_bill(create_bill_scan("JPEG", degrees)).amount

    assert amount.value == Decimal("84.20")
    assert get_center(amount.source.box) == pytest.approx(expected, abs=0.05)


def test_reads_a_scanned_pdf():
    assert read_bill(create_bill_scan("PDF")).amount.value == Decimal("84.20")


@pytest.mark.parametrize("size", [(200, 300), (1, 1), (3000, 1)])
def test_a_blank_image_gives_an_empty_reading(size):
    assert read_bill(create_blank_png(size)) == BillReading()


@pytest.mark.parametrize("function", [validate_file, read_bill])
@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"", UnsupportedFileError),
        (lambda: b"Totale da pagare 84,20", UnsupportedFileError),
        (lambda: bytes(MAX_FILE_BYTES + 1), OversizedFileError),
        (lambda: create_blank_png((8000, 8000)), OversizedFileError),
        (lambda: create_bill_pdf(password="secret"), EncryptedFileError),
        (lambda: create_bill_pdf()[:200], UnreadableFileError),
        (lambda: create_bill_scan("JPEG")[:2000], UnreadableFileError),
    ],
)
def test_rejects_a_bad_file(function, create_content, expected):
    with pytest.raises(expected):
        function(create_content())


def test_the_command_prints_only_json(app):
    result = app.test_cli_runner().invoke(args=["read-bill", "-"], input=create_bill_pdf())

    assert json.loads(result.stdout) == {
        "category": "gas",
        "amount": 84.2,
        "periodStart": "2026-03-01",
        "periodEnd": "2026-03-31",
        "consumption": 46,
        "unit": "Smc",
    }


def test_the_command_reports_a_bad_file_on_stderr(app):
    result = app.test_cli_runner().invoke(args=["read-bill", "-"], input=b"text")

    assert (result.exit_code, result.stdout) == (1, "")
    assert "unsupported_file" in result.stderr
