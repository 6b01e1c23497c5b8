import socket
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from soglia.core import rate_limits
from soglia.core.rate_limits import RequestLimiter
from tests.support.operations import CONSTANT_PATH_PARAMETERS, list_operations

REQUESTS_PER_MINUTE = 2
RECORD_ID = "00000000-0000-4000-8000-000000000000"


class PathParameters(dict):
    def __missing__(self, name):
        return RECORD_ID


@pytest.fixture(autouse=True)
def lower_limit(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "requests_per_minute", REQUESTS_PER_MINUTE)


def exhaust_limit(client, path):
    assert {client.get(path).status_code for _ in range(REQUESTS_PER_MINUTE)} == {200}


def test_every_operation_is_limited(client):
    exhaust_limit(client, "/me")
    exhaust_limit(client, "/health")
    parameters = PathParameters(CONSTANT_PATH_PARAMETERS)

    unlimited_names = [
        operation.name
        for operation in list_operations()
        if client.open(operation.path.format_map(parameters), method=operation.method).status_code
        != 429
    ]

    assert unlimited_names == ["compose_spoken_estimate"], "It has a lower limit of its own"


def test_requests_resume_after_retry_after(client):
    exhaust_limit(client, "/me")

    response = client.get("/me")

    assert response.json["code"] == "too_many_requests"
    delay = timedelta(seconds=int(response.headers["Retry-After"]))
    with time_machine.travel(datetime.now(UTC) + delay):
        assert client.get("/me").status_code == 200


def test_users_at_one_address_are_counted_separately(create_client):
    exhaust_limit(create_client(), "/me")

    assert create_client().get("/me").status_code == 200


def test_invalid_tokens_count_against_the_address_and_not_its_users(anonymous_client, client):
    headers = {"Authorization": "Bearer invalid"}

    statuses = [anonymous_client.get("/me", headers=headers).status_code for _ in range(3)]

    assert statuses == [401, 401, 429]
    assert client.get("/me").status_code == 200


def test_silent_redis_fails_open_and_is_tried_once(app, client, monkeypatch, caplog):
    monkeypatch.setattr(rate_limits, "REDIS_TIMEOUT_SECONDS", 0.05)
    monkeypatch.setattr(rate_limits, "REDIS_RETRY_SECONDS", 3600)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        redis_url = f"redis://127.0.0.1:{listener.getsockname()[1]}"
        app.extensions["request_limiter"] = RequestLimiter(redis_url)

        statuses = {client.get("/me").status_code for _ in range(REQUESTS_PER_MINUTE + 1)}

    assert statuses == {200}
    assert caplog.text.count("Request rates are not limited") == 1
