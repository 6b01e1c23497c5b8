from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from soglia.accounts.sockets import DeviceSocket
from soglia.core.database import db
from soglia.core.realtime import socketio
from tests.support.sign_in import SignInClient
from tests.support.sockets import connect_socket


@pytest.fixture
def tokens(app):
    return SignInClient(app).create_session()


def sign_out(app, tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert app.test_client().post("/auth/sign-out", headers=headers).status_code == 204


def test_access_token_connects(app, tokens):
    assert connect_socket(app, tokens["accessToken"]).is_connected()


@pytest.mark.parametrize(
    "auth", [None, "text", {}, {"token": None}, {"token": 7}, {"token": "a.b"}]
)
def test_malformed_credentials_are_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_refresh_token_is_refused(app, tokens):
    assert not connect_socket(app, tokens["refreshToken"]).is_connected()


def test_expired_token_is_refused(app, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert not connect_socket(app, tokens["accessToken"]).is_connected()


def test_revoked_device_is_refused(app, tokens):
    sign_out(app, tokens)

    assert not connect_socket(app, tokens["accessToken"]).is_connected()


def test_revocation_disconnects_only_that_device(app, tokens):
    socket = connect_socket(app, tokens["accessToken"])
    other_socket = connect_socket(app, SignInClient(app).create_session()["accessToken"])

    sign_out(app, tokens)

    assert (socket.is_connected(), other_socket.is_connected()) == (False, True)


def test_disconnection_deletes_the_socket_record(app, tokens):
    connect_socket(app, tokens["accessToken"]).disconnect()

    with app.app_context():
        assert db.session.scalars(select(DeviceSocket)).all() == []
