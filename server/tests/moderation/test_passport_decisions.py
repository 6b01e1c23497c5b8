import pytest

from soglia.accounts.models import Role
from tests.support.moderation import (
    get_queues,
    list_alert_payloads,
    list_audit_entries,
    post_decision,
)
from tests.support.passports import submit_passport


@pytest.fixture
def case(moderator, client):
    submit_passport(client)
    return get_queues(moderator)["passports"][0]


def get_image(client, case, kind="front"):
    return client.get(f"/moderation/passports/{case['id']}/image?kind={kind}")


def test_approval_verifies_the_user(moderator, client, case):
    post_decision(moderator, "passports", case, "approve_passport")

    assert client.get("/me").json["passportStatus"] == "verified"


def test_rejection_reason_reaches_the_user(moderator, client, case):
    post_decision(moderator, "passports", case, "reject_passport", reason="unreadable")

    assert [payload["reason"] for payload in list_alert_payloads(client)] == ["unreadable"]


def test_decision_is_logged(moderator, client, case):
    post_decision(moderator, "passports", case, "approve_passport")

    [entry] = list_audit_entries(moderator)
    assert entry["action"] == "approve_passport"
    assert entry["moderator"]["displayName"] == "Marta"
    assert entry["subject"]["id"] == str(client.user_id)


def test_every_image_view_is_logged(moderator, case):
    for kind in ("front", "front", "selfie"):
        get_image(moderator, case, kind)

    image_kinds = [entry["imageKind"] for entry in list_audit_entries(moderator)]
    assert image_kinds == ["selfie", "front", "front"]


def test_image_is_not_cacheable(moderator, case):
    response = get_image(moderator, case)

    assert (response.mimetype, response.headers["Cache-Control"]) == ("image/jpeg", "no-store")


def test_image_requires_the_moderator_role(client, case):
    assert get_image(client, case).status_code == 403


def test_moderator_cannot_approve_their_own_passport(create_client, moderator):
    submit_passport(moderator)
    [case] = get_queues(create_client(role=Role.MODERATOR))["passports"]

    response = post_decision(moderator, "passports", case, "approve_passport")

    assert (response.status_code, response.json["code"]) == (403, "own_case")
