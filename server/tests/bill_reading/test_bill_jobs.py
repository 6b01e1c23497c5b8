from dataclasses import replace
from decimal import Decimal
from io import BytesIO
from unittest.mock import Mock

import pytest
from pypdf import PdfWriter
from sqlalchemy import select

from soglia.ai_jobs.models import AiJob
from soglia.bill_reading.errors import UnreadableFileError
from soglia.bill_reading.files import MAX_FILE_BYTES
from soglia.core.database import db
from tests.support.ai_jobs import get_job, get_wallet, post_job
from tests.support.fakes import FIXED_BILL_READING
from tests.support.homes import create_home
from tests.support.images import create_image_file

PHOTO = create_image_file().getvalue()


def build_pdf(password=None):
    writer = PdfWriter()
    writer.add_blank_page(595, 842)
    if password:
        writer.encrypt(password)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


@pytest.fixture
def post_bill(client):
    home = create_home(client)
    return lambda content=PHOTO, key=None: post_job(
        client, "/ai/bill", home, 2, key, file=(BytesIO(content), "file")
    )


@pytest.fixture
def read_bill_mock(services, monkeypatch):
    mock = Mock(return_value=FIXED_BILL_READING)
    monkeypatch.setattr(services.ai_engine, "read_bill", mock)
    return mock


def test_a_field_has_its_value_and_source(client, post_bill):
    result = get_job(client, post_bill().json)["result"]

    assert result["amount"] == {
        "value": 148.1,
        "source": {
            "pageNumber": 1,
            "box": {"left": 0.1, "top": 0.2, "width": 0.3, "height": 0.04},
            "text": "Totale da pagare 148,10 €",
        },
    }


def test_an_uncertain_field_is_null(client, post_bill, read_bill_mock):
    read_bill_mock.return_value = replace(FIXED_BILL_READING, period=None)

    assert get_job(client, post_bill().json)["result"]["period"] is None


def test_a_reading_costs_two_coins(client, post_bill):
    post_bill()

    assert get_wallet(client)["balance"] == 3


def test_a_reading_stores_no_bill(client, post_bill):
    home_id = post_bill().json["homeId"]

    assert client.get(f"/homes/{home_id}/bills").json["items"] == []


def test_a_replayed_upload_returns_the_reading_without_a_second_charge(client, post_bill):
    post_bill(key="same")

    job = post_bill(key="same").json

    assert job["result"]["period"]["value"] == {"start": "2026-03-01", "end": "2026-04-30"}
    assert get_wallet(client)["balance"] == 3


@pytest.mark.parametrize(
    "content", [PHOTO, build_pdf(), PHOTO.ljust(MAX_FILE_BYTES)], ids=["photo", "pdf", "largest"]
)
def test_the_engine_receives_the_whole_file(post_bill, read_bill_mock, content):
    post_bill(content)

    read_bill_mock.assert_called_once_with(content)


@pytest.mark.parametrize(
    ("outcome", "error_code"),
    [
        (replace(FIXED_BILL_READING, amount=None), "no_amount"),
        (UnreadableFileError(), "unreadable_file"),
        (RuntimeError(), "engine_error"),
    ],
)
def test_a_failed_reading_costs_nothing(client, post_bill, read_bill_mock, outcome, error_code):
    read_bill_mock.side_effect = [outcome]

    job = get_job(client, post_bill().json)

    assert (job["status"], job["errorCode"], job["result"]) == ("failed", error_code, None)
    assert get_wallet(client)["available"] == 5


@pytest.mark.parametrize("outcome", [FIXED_BILL_READING, RuntimeError()])
def test_the_file_is_deleted_when_the_job_ends(app, post_bill, read_bill_mock, outcome):
    read_bill_mock.side_effect = [outcome]

    post_bill()

    with app.app_context():
        assert not db.session.scalars(select(AiJob.file_content)).one()


@pytest.mark.parametrize(
    ("content", "status", "code"),
    [
        pytest.param(b"", 415, "unsupported_file", id="empty"),
        pytest.param(b"Totale da pagare 90,00", 415, "unsupported_file", id="text"),
        pytest.param(build_pdf()[:60], 415, "unreadable_file", id="truncated_pdf"),
        pytest.param(build_pdf("secret"), 415, "encrypted_file", id="encrypted_pdf"),
        pytest.param(PHOTO.ljust(MAX_FILE_BYTES + 1), 413, "file_too_large", id="large_file"),
        pytest.param(bytes(2 * MAX_FILE_BYTES), 413, "request_entity_too_large", id="large_body"),
    ],
)
def test_an_unusable_file_is_refused_without_a_job(client, post_bill, content, status, code):
    response = post_bill(content)

    assert (response.status_code, response.json["code"]) == (status, code)
    assert client.get("/ai/jobs").json["items"] == []
    assert get_wallet(client)["available"] == 5


def test_consumption_is_rounded_to_two_decimals(client, post_bill, read_bill_mock):
    consumption = replace(FIXED_BILL_READING.consumption, value=Decimal("41.125"))
    read_bill_mock.return_value = replace(FIXED_BILL_READING, consumption=consumption)

    assert get_job(client, post_bill().json)["result"]["consumption"]["value"] == 41.13
