from datetime import timedelta

import pytest


@pytest.fixture
def create_device_client(app, sign_in, clock):
    def sign_in_device(device_name):
        clock.shift(timedelta(minutes=1))
        access_token = sign_in.create_session(deviceName=device_name)["accessToken"]
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
        client.device_id = client.get("/me/devices").json["items"][0]["id"]
        return client

    return sign_in_device


@pytest.fixture
def old_phone(create_device_client):
    return create_device_client("Old phone")


@pytest.fixture
def new_phone(create_device_client, old_phone):
    return create_device_client("New phone")


def test_devices_are_listed_by_last_use(old_phone, new_phone):
    devices = old_phone.get("/me/devices").json["items"]

    assert [(device["name"], device["isCurrent"], device["lastSeenAt"]) for device in devices] == [
        ("New phone", False, "2026-06-01T09:02:00Z"),
        ("Old phone", True, "2026-06-01T09:01:00Z"),
    ]


def test_devices_of_other_users_are_not_listed(old_phone, client):
    assert len(client.get("/me/devices").json["items"]) == 1


def test_remote_sign_out_revokes_only_that_device(old_phone, new_phone):
    new_phone.delete(f"/me/devices/{old_phone.device_id}")

    assert (old_phone.get("/me").status_code, new_phone.get("/me").status_code) == (401, 200)


def test_device_of_another_user_is_404(old_phone, client):
    response = client.delete(f"/me/devices/{old_phone.device_id}")

    assert (response.status_code, old_phone.get("/me").status_code) == (404, 200)
