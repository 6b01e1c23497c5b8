import errno
from unittest.mock import PropertyMock

import pytest
from flask import Flask
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.exc import IntegrityError, OperationalError

from soglia.core.errors import register_error_handlers

CONNECTION_ERROR = OperationalError("SELECT 1", None, ConnectionResetError())


class TitleResponse(BaseModel):
    title: str


def get_status(view):
    app = Flask(__name__)
    register_error_handlers(app)
    app.add_url_rule("/", view_func=view)
    return app.test_client().get("/").status_code


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (CONNECTION_ERROR, 503),
        (RedisError(), 503),
        (OSError(errno.ENOSPC, "No space left on device"), 507),
        (OSError(errno.EACCES, "Permission denied"), 500),
        (IntegrityError("INSERT", None, ValueError()), 500),
    ],
)
def test_only_an_outage_replaces_status_500(error, expected_status):
    def raise_error():
        raise error

    assert get_status(raise_error) == expected_status


@pytest.mark.parametrize(("error", "expected_status"), [(CONNECTION_ERROR, 503), (KeyError(), 500)])
def test_connection_lost_in_a_lazy_load_is_503(error, expected_status):
    class Record:
        title = PropertyMock(side_effect=error)

    def serialize_record():
        return TitleResponse.model_validate(Record(), from_attributes=True)

    assert get_status(serialize_record) == expected_status
