import pytest

from tests.support.homes import create_home, update_home
from tests.support.listings import ENERGY_DATA, create_draft, post_listing_action
from tests.support.sockets import connect_socket, list_events
from tests.support.value_watch import IN_ZONE_B1, IN_ZONE_B2, IN_ZONE_B3, list_alerts, revalue_homes


@pytest.fixture
def home(client, import_prices):
    """A home worth €300,000."""
    import_prices("2025-2", B1=3750)
    return create_home(client, **IN_ZONE_B1)


def test_alert_needs_two_percent_from_the_last_notified_value(app, client, home, import_prices):
    results = []
    for price in (3824.99, 3825, 3825, 3750, 3748.5):
        import_prices("2026-1", B1=price)
        revalue_homes(app)
        value = client.get(f"/homes/{home['id']}").json["valuation"]["value"]
        results.append((value, len(list_alerts(client))))

    assert results == [(305_999, 0), (306_000, 1), (306_000, 1), (300_000, 1), (299_880, 2)]


def test_sold_home_is_neither_revalued_nor_alerted(app, client, home, import_prices):
    update_home(client, home, **ENERGY_DATA)
    listing = post_listing_action(client, create_draft(client, home), "publish")
    post_listing_action(client, listing, "sold", soldPriceEur=295_000)
    expected_valuation = client.get(f"/homes/{home['id']}").json["valuation"]

    import_prices("2026-1", B1=4500)
    revalue_homes(app)

    assert client.get(f"/homes/{home['id']}").json["valuation"] == expected_valuation
    assert list_alerts(client) == []


def test_alert_compares_with_the_baseline_across_small_moves(app, client, home, import_prices):
    for semester, price in [("2026-1", 3800), ("2026-2", 3850)]:
        import_prices(semester, B1=price)
        revalue_homes(app)

    [alert] = list_alerts(client)
    assert (alert["kind"], alert["read"]) == ("value", False)
    assert alert["payload"] == {
        "homeId": home["id"],
        "address": home["address"],
        "zoneName": home["zone"]["name"],
        "previousValue": 300_000,
        "previousZoneEurM2": 3750,
        "previousSemester": "2025-2",
        "value": 308_000,
        "zoneEurM2": 3850,
        "semester": "2026-2",
    }


def test_owners_edit_resets_the_baseline_silently(app, client, home, import_prices):
    update_home(client, home, areaM2=120)
    import_prices("2026-1", B1=3800)

    revalue_homes(app)

    assert list_alerts(client) == []


def test_new_semester_alerts_only_the_owners_of_a_two_percent_move(
    app, create_client, import_prices
):
    import_prices("2025-2", B1=4000, B2=4000, B3=4000)
    clients = [create_client() for _ in range(3)]
    for client, location in zip(clients, (IN_ZONE_B1, IN_ZONE_B2, IN_ZONE_B3), strict=True):
        create_home(client, **location)
    import_prices("2026-1", B1=4080, B2=4079, B3=3920)

    revalue_homes(app)

    assert [len(list_alerts(client)) for client in clients] == [1, 0, 1]


def test_deleting_a_home_deletes_its_alerts(app, client, home, import_prices):
    other_home = create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4000)
    revalue_homes(app)

    client.delete(f"/homes/{home['id']}")

    assert [alert["payload"]["homeId"] for alert in list_alerts(client)] == [other_home["id"]]


@pytest.mark.usefixtures("home")
def test_alert_reaches_only_the_owners_sockets(app, client, create_client, import_prices):
    owner_socket = connect_socket(app, client.access_token)
    other_socket = connect_socket(app, create_client().access_token)
    import_prices("2026-1", B1=4000)

    revalue_homes(app)

    assert list_events(owner_socket) == [
        ("invalidate", {"tags": ["homes"]}),
        ("invalidate", {"tags": ["alerts"]}),
        ("alertRaised", {}),
    ]
    assert list_events(other_socket) == []


@pytest.mark.usefixtures("home")
def test_small_move_refreshes_homes_without_announcing_an_alert(app, client, import_prices):
    socket = connect_socket(app, client.access_token)
    import_prices("2026-1", B1=3760)

    revalue_homes(app)

    assert list_events(socket) == [("invalidate", {"tags": ["homes"]})]
