from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from PIL import Image
from pydantic import SecretStr

from soglia.accounts.models import PassportStatus
from soglia.core.clock import get_current_time
from soglia.core.database import commit_transaction
from soglia.core.errors import ApiError, NotFoundError
from soglia.passports import review, tasks
from soglia.passports.models import ImageKind, RejectionReason
from soglia.passports.service import find_submission
from tests.support.files import list_stored_files
from tests.support.images import create_image_file
from tests.support.passports import submit_passport
from tests.support.sockets import connect_socket, list_events


@pytest.fixture
def call_service(app):
    def call_and_commit(function, *arguments):
        with app.app_context():
            result = function(*arguments)
            commit_transaction()
            return result

    return call_and_commit


@pytest.fixture
def submission_id(client, call_service):
    submit_passport(client, selfie=(create_image_file(size=(30, 40)), "selfie.jpg"))
    return call_service(find_submission, client.user_id).id


@pytest.fixture
def rejected_id(submission_id, call_service):
    call_service(review.reject_submission, submission_id, RejectionReason.UNREADABLE, "Glare")
    return submission_id


def run_retention_job(**elapsed_time):
    with time_machine.travel(get_current_time() + timedelta(**elapsed_time)):
        tasks.delete_expired_images()


def test_new_user_has_no_submission(client):
    assert client.get("/passport").json == {"status": "none", "submission": None}


def test_submission_is_pending(client):
    response = submit_passport(client)

    assert (response.status_code, response.json["status"]) == (201, "pending")


def test_submission_keeps_the_requested_listing(client):
    listing_id = str(uuid4())

    submit_passport(client, requestedListingId=listing_id)

    assert client.get("/passport").json["submission"]["requestedListingId"] == listing_id


def test_identity_card_requires_its_back(client):
    assert submit_passport(client, back=None).json["fields"] == {"back": "missing"}


def test_passport_booklet_requires_no_back(client):
    assert submit_passport(client, documentType="passport", back=None).status_code == 201


def test_invalid_image_stores_nothing(app, client):
    response = submit_passport(client, selfie=(BytesIO(b"text"), "selfie.jpg"))

    assert response.json["code"] == "unsupported_photo"
    assert client.get("/passport").json["status"] == "none"
    assert list_stored_files(app) == set()


@pytest.mark.parametrize("status", [PassportStatus.PENDING, PassportStatus.VERIFIED])
def test_second_submission_is_409(create_client, status):
    assert submit_passport(create_client(passport_status=status)).status_code == 409


def test_stored_files_hold_no_jpeg(app, submission_id):
    assert [b"\xff\xd8" in path.read_bytes() for path in list_stored_files(app)] == [False] * 3


def test_pending_image_decrypts(submission_id, call_service):
    jpeg = call_service(review.read_image, submission_id, ImageKind.SELFIE)

    assert Image.open(BytesIO(jpeg)).size == (30, 40)


def test_another_secret_key_cannot_decrypt(app, submission_id, call_service, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "secret_key", SecretStr("rotated" * 5))

    with pytest.raises(ApiError, match="another SECRET_KEY"):
        call_service(review.read_image, submission_id, ImageKind.FRONT)


def test_approval_verifies_and_deletes_the_images(app, client, submission_id, call_service):
    call_service(review.approve_submission, submission_id)

    assert client.get("/passport").json["status"] == "verified"
    assert list_stored_files(app) == set()


def test_decision_reaches_the_socket(app, client, submission_id, call_service):
    socket = connect_socket(app, client.access_token)

    call_service(review.approve_submission, submission_id)

    assert {"accounts", "passports"} <= set(dict(list_events(socket))["invalidate"]["tags"])


def test_rejection_reason_reaches_the_user(client, rejected_id):
    submission = client.get("/passport").json["submission"]

    assert (submission["rejectionReason"], submission["rejectionNote"]) == ("unreadable", "Glare")


def test_second_decision_is_refused(rejected_id, call_service):
    with pytest.raises(ApiError, match="already decided"):
        call_service(review.approve_submission, rejected_id)


def test_resubmission_replaces_the_rejected_images(app, client, rejected_id):
    response = submit_passport(client, documentType="passport", back=None)

    assert response.json["status"] == "pending"
    assert len(list_stored_files(app)) == 2


def test_replaced_submission_cannot_be_approved(client, rejected_id, call_service):
    submit_passport(client)

    with pytest.raises(NotFoundError):
        call_service(review.approve_submission, rejected_id)


@pytest.mark.parametrize(("hours", "expected_count"), [(-1, 3), (1, 0)])
def test_rejected_images_last_7_days(app, rejected_id, hours, expected_count):
    run_retention_job(days=7, hours=hours)

    assert len(list_stored_files(app)) == expected_count


@pytest.mark.parametrize(("hours", "expected_count"), [(-1, 3), (1, 0)])
def test_pending_images_last_30_days(app, submission_id, hours, expected_count):
    run_retention_job(days=30, hours=hours)

    assert len(list_stored_files(app)) == expected_count


def test_expired_review_becomes_a_rejection(client, submission_id):
    run_retention_job(days=31)

    passport = client.get("/passport").json
    assert passport["status"] == "rejected"
    assert passport["submission"]["rejectionReason"] == "review_expired"
