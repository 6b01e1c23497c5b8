from io import BytesIO
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from soglia.ai_jobs.models import AiJob
from soglia.ai_jobs.tasks import fail_overdue_jobs
from soglia.core.database import db
from tests.support.ai_jobs import post_job, travel_from_job_start
from tests.support.images import create_image_file

PHOTO_CONTENT = create_image_file().read()


def post_bill(client, home, content=PHOTO_CONTENT):
    return post_job(client, "/ai/bill", home, 2, "key", file=(BytesIO(content), "bill.jpg")).json


def read_stored_file(app):
    with app.app_context():
        return db.session.scalars(select(AiJob.file_content)).one()


def test_handler_receives_the_uploaded_file(client, home, wrap_handlers):
    contents = []
    wrap_handlers(before=lambda context: contents.append(context.file_content))

    post_bill(client, home)

    assert contents == [PHOTO_CONTENT]


@pytest.mark.parametrize("error", [None, RuntimeError()])
def test_file_is_erased_once_the_job_has_run(app, client, home, wrap_handlers, error):
    wrap_handlers(before=Mock(side_effect=error))

    post_bill(client, home)

    assert read_stored_file(app) == b""


def test_file_is_erased_on_timeout(app, client, home, paused_queue):
    job = post_bill(client, home)

    with travel_from_job_start(job, 121):
        fail_overdue_jobs()

    assert read_stored_file(app) == b""


def test_key_with_the_same_file_returns_the_same_job(client, home):
    assert post_bill(client, home)["id"] == post_bill(client, home)["id"]


def test_key_with_another_file_is_a_conflict(client, home):
    post_bill(client, home)

    error = post_bill(client, home, create_image_file(color="red").read())

    assert error["code"] == "idempotency_key_reused"
