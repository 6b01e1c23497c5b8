from dataclasses import replace
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from soglia.accounts.models import SignInCode, User
from soglia.core.database import db
from tests.support.sign_in import EMAIL

PHONE = "+393331234567"


def test_first_sign_in_creates_the_account(sign_in):
    user = sign_in.create_session()["user"]

    assert (user["email"], user["phone"], user["role"]) == (EMAIL, None, "user")


def test_email_in_another_case_reaches_the_same_account(sign_in):
    user = sign_in.create_session()["user"]

    assert sign_in.create_session("  Giulia@Example.COM ")["user"] == user


def test_unverified_identifier_creates_no_account(app, sign_in):
    sign_in.request_code()
    sign_in.verify_wrong_code()

    with app.app_context():
        assert db.session.scalar(select(User)) is None


@pytest.mark.parametrize(
    "phone",
    [
        "333 123 4567",
        "333-1234567",
        "333.1234567",
        "+39 333 1234567",
        "0039 3331234567",
        "393331234567",
    ],
)
def test_phone_signs_in_as_its_e164_number(anonymous_client, services, phone):
    anonymous_client.post("/auth/code", json={"phone": phone})
    code = services.code_sender.last_code_by_phone[PHONE]

    user = anonymous_client.post("/auth/verify", json={"phone": phone, "code": code}).json["user"]

    assert (user["email"], user["phone"]) == (None, PHONE)


def test_foreign_phone_keeps_its_country_code(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"phone": "+44 7400 123456"})

    assert response.json["identifier"] == "+447400123456"


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({}, {"body": "email_or_phone_required"}),
        ({"email": EMAIL, "phone": PHONE}, {"body": "email_or_phone_required"}),
        ({"email": "giulia@example"}, {"email": "invalid_email"}),
        ({"email": f"{EMAIL}\r\nBcc: marco@example.com"}, {"email": "invalid_email"}),
        ({"phone": "333"}, {"phone": "invalid_phone"}),
        ({"phone": "giulia"}, {"phone": "invalid_phone"}),
        ({"phone": "06 1234 5678"}, {"phone": "invalid_phone"}),
    ],
)
def test_invalid_identifier_names_its_cause(anonymous_client, body, expected_fields):
    response = anonymous_client.post("/auth/code", json=body)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


def test_methods_include_phone_with_a_code_sender(anonymous_client):
    assert anonymous_client.get("/auth/methods").json == {"email": True, "phone": True}


def test_methods_exclude_phone_without_a_code_sender(app, services, anonymous_client):
    app.extensions["services"] = replace(services, code_sender=None)

    assert anonymous_client.get("/auth/methods").json == {"email": True, "phone": False}


def test_phone_is_refused_without_a_code_sender(app, services, anonymous_client):
    app.extensions["services"] = replace(services, code_sender=None)

    response = anonymous_client.post("/auth/code", json={"phone": PHONE})

    assert response.json["code"] == "phone_sign_in_unavailable"


def test_code_response_does_not_reveal_an_account(sign_in):
    response_without_account = sign_in.request_code()
    sign_in.verify_last_code()

    response_with_account = sign_in.request_code()

    assert response_with_account.status_code == response_without_account.status_code == 200
    assert response_with_account.json == response_without_account.json


def test_wrong_code_is_refused(sign_in):
    sign_in.request_code()

    response = sign_in.verify_wrong_code()

    assert (response.status_code, response.json["code"]) == (400, "wrong_code")


def test_code_is_single_use(sign_in):
    sign_in.create_session()

    assert sign_in.verify_last_code().json["code"] == "code_expired"


def test_code_is_valid_at_599_seconds(sign_in, clock):
    sign_in.request_code()
    clock.shift(599)

    assert sign_in.verify_last_code().status_code == 200


def test_code_expires_at_600_seconds(sign_in, clock):
    sign_in.request_code()
    clock.shift(600)

    assert sign_in.verify_last_code().json["code"] == "code_expired"


def test_new_code_supersedes_the_previous_one(sign_in, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(side_effect=[111111, 222222]))
    sign_in.request_code()
    sign_in.request_code()

    assert sign_in.verify_code("111111").json["code"] == "wrong_code"


def test_code_keeps_its_leading_zeros(sign_in, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", Mock(return_value=42))
    sign_in.request_code()

    assert sign_in.verify_code("000042").status_code == 200


def test_code_is_bound_to_its_identifier(sign_in):
    sign_in.request_code()

    assert sign_in.verify_last_code(email="marco@example.com").status_code == 400


def test_database_holds_no_plain_code(app, sign_in):
    sign_in.request_code()

    with app.app_context():
        assert sign_in.get_last_code() not in db.session.execute(select(SignInCode.__table__)).one()


@pytest.mark.parametrize(
    "fields", [{"role": "moderator"}, {"coinBalance": 99}, {"passportStatus": "verified"}]
)
def test_client_cannot_set_server_owned_fields(sign_in, fields):
    sign_in.request_code()

    assert sign_in.verify_last_code(**fields).json["fields"].keys() == fields.keys()
