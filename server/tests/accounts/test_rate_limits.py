from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import select

from soglia.accounts.models import SignInCode
from soglia.accounts.tasks import delete_expired_sign_in_data
from soglia.core.database import db


@pytest.fixture
def address_limit_of_two(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "hourly_codes_per_client_address", 2)


def fail_attempts(sign_in, attempt_count):
    sign_in.request_code()
    for _ in range(attempt_count):
        sign_in.verify_wrong_code()


def request_codes(sign_in, code_count):
    for _ in range(code_count):
        sign_in.request_code()


def count_concurrent_statuses(send_request, request_count=12):
    barrier = Barrier(request_count)

    def get_status(_index):
        barrier.wait()
        return send_request().status_code

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(get_status, range(request_count)))


def test_fifth_attempt_can_succeed(sign_in):
    fail_attempts(sign_in, 4)

    assert sign_in.verify_last_code().status_code == 200


def test_sixth_attempt_is_refused_even_if_correct(sign_in):
    fail_attempts(sign_in, 5)

    response = sign_in.verify_last_code()

    assert (response.status_code, response.json["code"]) == (429, "too_many_attempts")


def test_new_code_has_its_own_attempts(sign_in):
    fail_attempts(sign_in, 5)
    fail_attempts(sign_in, 4)

    assert sign_in.verify_last_code().status_code == 200


class TestAfterTenFailures:
    @pytest.fixture(autouse=True)
    def fail_ten_attempts(self, sign_in, clock):
        for attempt_count in (4, 4, 2):
            fail_attempts(sign_in, attempt_count)

    def test_correct_code_is_refused_for_a_day(self, sign_in):
        response = sign_in.verify_last_code()

        assert response.json["code"] == "sign_in_locked"
        assert response.headers["Retry-After"] == "86400"

    def test_lock_survives_the_cleanup_task(self, sign_in, clock):
        clock.shift(timedelta(hours=23))
        delete_expired_sign_in_data()

        assert sign_in.request_code().json["code"] == "sign_in_locked"

    def test_lock_ends_after_a_day(self, sign_in, clock):
        clock.shift(timedelta(days=1))

        assert "accessToken" in sign_in.create_session()

    def test_other_identifier_signs_in(self, sign_in):
        assert "accessToken" in sign_in.create_session("marco@example.com")


def test_sixth_code_in_an_hour_reports_the_remaining_time(sign_in, clock):
    request_codes(sign_in, 5)
    clock.shift(timedelta(minutes=45))

    response = sign_in.request_code("GIULIA@example.com", remote_address="192.0.2.2")

    assert (response.json["code"], response.headers["Retry-After"]) == ("too_many_codes", "900")


def test_code_limit_ends_after_an_hour(sign_in, clock):
    request_codes(sign_in, 5)
    clock.shift(timedelta(hours=1))

    assert sign_in.request_code().status_code == 200


def test_refused_request_leaves_the_last_code_valid(sign_in):
    request_codes(sign_in, 6)

    assert sign_in.verify_last_code().status_code == 200


@pytest.mark.usefixtures("address_limit_of_two")
@pytest.mark.parametrize(
    ("exhausted_address", "next_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 200),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_client_address_limit(sign_in, exhausted_address, next_address, expected_status):
    sign_in.request_code("first@example.com", exhausted_address)
    sign_in.request_code("second@example.com", exhausted_address)

    assert sign_in.request_code("third@example.com", next_address).status_code == expected_status


@pytest.mark.usefixtures("address_limit_of_two")
def test_forwarded_address_is_ignored_without_a_trusted_proxy(anonymous_client):
    statuses = [
        anonymous_client.post(
            "/auth/code",
            json={"email": f"user{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        ).status_code
        for index in range(3)
    ]

    assert statuses == [200, 200, 429]


def test_concurrent_requests_get_five_codes(sign_in):
    assert count_concurrent_statuses(sign_in.request_code) == {200: 5, 429: 7}


@pytest.mark.usefixtures("address_limit_of_two")
def test_concurrent_requests_respect_the_client_address_limit(sign_in):
    statuses = count_concurrent_statuses(lambda: sign_in.request_code(f"{uuid4()}@example.com"))

    assert statuses == {200: 2, 429: 10}


def test_concurrent_wrong_codes_get_five_attempts(sign_in):
    sign_in.request_code()

    assert count_concurrent_statuses(sign_in.verify_wrong_code) == {400: 5, 429: 7}


def test_concurrent_correct_codes_create_one_session(sign_in):
    sign_in.request_code()

    assert count_concurrent_statuses(sign_in.verify_last_code) == {200: 1, 400: 11}


def test_cleanup_task_deletes_codes_that_no_limit_counts(app, sign_in, clock):
    sign_in.request_code()
    clock.shift(timedelta(hours=25))

    delete_expired_sign_in_data()

    with app.app_context():
        assert db.session.scalar(select(SignInCode)) is None
