from uuid import uuid4

import pytest

from soglia.alerts.models import Alert, AlertKind
from soglia.core.database import db
from tests.support.sockets import connect_socket, list_events

PAYLOAD = {
    "home_id": str(uuid4()),
    "address": "Via del Pigneto 83",
    "zone_name": "Pigneto",
    "previous_value": 300_000,
    "previous_zone_eur_m2": 3750,
    "previous_semester": "2025-2",
    "value": 306_000,
    "zone_eur_m2": 3825,
    "semester": "2026-1",
}


def create_alert(app, client):
    with app.app_context():
        alert = Alert(user_id=client.user_id, kind=AlertKind.VALUE, payload=PAYLOAD)
        db.session.add(alert)
        db.session.commit()
        return str(alert.id)


def get_unread_count(client):
    return client.get("/alerts?limit=1").json["unreadCount"]


@pytest.fixture
def alert_ids(app, client):
    """Three unread alerts, newest first."""
    return [create_alert(app, client) for _ in range(3)][::-1]


def test_alerts_are_paged_newest_first(client, alert_ids):
    first_page = client.get("/alerts?limit=2").json
    last_page = client.get("/alerts", query_string={"cursor": first_page["nextCursor"]}).json

    assert [alert["id"] for alert in first_page["items"] + last_page["items"]] == alert_ids
    assert last_page["nextCursor"] is None


def test_marking_one_alert_twice_leaves_the_others_unread(client, alert_ids):
    for _ in range(2):
        assert client.post(f"/alerts/{alert_ids[1]}/read").status_code == 204

    assert [alert["read"] for alert in client.get("/alerts").json["items"]] == [False, True, False]
    assert get_unread_count(client) == 2


@pytest.mark.usefixtures("alert_ids")
def test_marking_all_affects_only_the_callers_alerts(app, client, create_client):
    other_client = create_client()
    create_alert(app, other_client)

    client.post("/alerts/read")

    assert (get_unread_count(client), get_unread_count(other_client)) == (0, 1)


def test_another_users_alert_is_not_found(create_client, alert_ids):
    other_client = create_client()

    assert other_client.get("/alerts").json["items"] == []
    assert other_client.post(f"/alerts/{alert_ids[0]}/read").status_code == 404


def test_marking_read_refreshes_the_users_devices(app, client, alert_ids):
    socket = connect_socket(app, client.access_token)

    client.post(f"/alerts/{alert_ids[0]}/read")

    assert list_events(socket) == [("invalidate", {"tags": ["alerts"]})]
