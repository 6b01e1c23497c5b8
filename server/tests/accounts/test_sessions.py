from datetime import timedelta

import pytest
from sqlalchemy import select

from soglia.accounts.models import Device
from soglia.accounts.tasks import delete_expired_sign_in_data
from soglia.core.database import db


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_account(client, token):
    return client.get("/me", headers=build_headers(token))


def refresh_session(client, token):
    return client.post("/auth/refresh", headers=build_headers(token))


@pytest.fixture
def session(sign_in, clock):
    return sign_in.create_session(deviceName="Old phone")


def test_access_token_identifies_its_user(anonymous_client, session):
    assert get_account(anonymous_client, session["accessToken"]).json == session["user"]


def test_expired_access_token_is_401(anonymous_client, session, clock):
    clock.shift(timedelta(minutes=15))

    assert get_account(anonymous_client, session["accessToken"]).status_code == 401


def test_refresh_replaces_an_expired_access_token(anonymous_client, session, clock):
    clock.shift(timedelta(days=100))

    tokens = refresh_session(anonymous_client, session["refreshToken"]).json

    assert get_account(anonymous_client, tokens["accessToken"]).status_code == 200


def test_refresh_extends_the_session(anonymous_client, session, clock):
    clock.shift(timedelta(days=100))
    tokens = refresh_session(anonymous_client, session["refreshToken"]).json
    clock.shift(timedelta(days=100))
    delete_expired_sign_in_data()

    assert refresh_session(anonymous_client, tokens["refreshToken"]).status_code == 200


def test_unused_session_expires(anonymous_client, session, clock):
    clock.shift(timedelta(days=180))

    assert refresh_session(anonymous_client, session["refreshToken"]).status_code == 401


def test_token_types_are_not_interchangeable(anonymous_client, session):
    assert get_account(anonymous_client, session["refreshToken"]).status_code == 401
    assert refresh_session(anonymous_client, session["accessToken"]).status_code == 401


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a b", "Basic YTpi"])
def test_malformed_authorization_is_401(anonymous_client, header):
    response = anonymous_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_rotated_secret_key_is_401(app, anonymous_client, session, monkeypatch):
    monkeypatch.setitem(app.config, "SECRET_KEY", "rotated-secret-key-0123456789-0123456789")

    assert get_account(anonymous_client, session["accessToken"]).status_code == 401


def test_sign_out_revokes_both_tokens(anonymous_client, session):
    anonymous_client.post("/auth/sign-out", headers=build_headers(session["accessToken"]))

    assert get_account(anonymous_client, session["accessToken"]).status_code == 401
    assert refresh_session(anonymous_client, session["refreshToken"]).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(anonymous_client, sign_in, session):
    other_session = sign_in.create_session()

    anonymous_client.post("/auth/sign-out", headers=build_headers(session["accessToken"]))

    assert get_account(anonymous_client, other_session["accessToken"]).status_code == 200


@pytest.mark.usefixtures("session")
def test_cleanup_task_deletes_only_expired_devices(app, sign_in, clock):
    clock.shift(timedelta(days=181))
    sign_in.create_session(deviceName="New phone")

    delete_expired_sign_in_data()

    with app.app_context():
        assert db.session.scalars(select(Device.name)).all() == ["New phone"]
