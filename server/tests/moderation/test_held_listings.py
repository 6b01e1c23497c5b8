import pytest

from soglia.accounts.models import Role
from tests.support.concurrency import run_concurrently
from tests.support.listings import create_published_listing, get_own_listing, update_listing
from tests.support.moderation import (
    decide_oldest_case,
    get_queues,
    list_alert_payloads,
    post_decision,
    post_report,
)
from tests.support.sockets import connect_socket, list_events


def test_approval_publishes_the_listing(moderator, buyer, held_listing):
    decide_oldest_case(moderator, "listings", "approve_listing")

    assert buyer.get(f"/listings/{held_listing['id']}").json["status"] == "active"
    assert get_queues(moderator)["counts"]["listings"] == 0


def test_decision_reaches_the_seller_live(app, moderator, seller, held_listing):
    socket = connect_socket(app, seller.access_token)

    decide_oldest_case(moderator, "listings", "remove_listing", reason="scam", note="Foto copiate")

    assert ("alertRaised", {}) in list_events(socket)
    [payload] = list_alert_payloads(seller)
    assert (payload["reason"], payload["note"]) == ("scam", "Foto copiate")


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"text": "Nuda proprietà."}, "active"),
        ({"priceEur": 170_000}, "active"),
        ({"priceEur": 159_999}, "held"),
    ],
)
def test_approval_lasts_until_the_price_falls(
    moderator, seller, held_listing, changes, expected_status
):
    decide_oldest_case(moderator, "listings", "approve_listing")

    assert update_listing(seller, held_listing, **changes)["status"] == expected_status


def test_larger_area_holds_an_approved_listing(moderator, seller, held_listing):
    decide_oldest_case(moderator, "listings", "approve_listing")

    seller.patch(f"/homes/{held_listing['homeId']}", json={"areaM2": 120})

    assert get_own_listing(seller, held_listing)["status"] == "held"


def test_approval_of_an_outdated_version_is_refused(moderator, seller, held_listing):
    [case] = get_queues(moderator)["listings"]
    update_listing(seller, held_listing, priceEur=50_000)

    response = post_decision(moderator, "listings", case, "approve_listing")

    assert (response.status_code, response.json["code"]) == (409, "case_changed")


def test_one_of_two_concurrent_decisions_wins(create_client, moderator, seller, held_listing):
    [case] = get_queues(moderator)["listings"]

    responses = run_concurrently(
        lambda client: post_decision(client, "listings", case, "approve_listing"),
        [moderator, create_client(role=Role.MODERATOR)],
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(list_alert_payloads(seller)) == 1


def test_moderator_cannot_decide_their_own_listing(create_client, moderator, zone_at_4000):
    create_published_listing(moderator, 160_000)
    [case] = get_queues(create_client(role=Role.MODERATOR))["listings"]

    assert get_queues(moderator)["listings"] == []
    assert post_decision(moderator, "listings", case, "approve_listing").json["code"] == "own_case"


@pytest.mark.parametrize(
    ("decision", "expected_fields"),
    [
        ({"action": "remove_listing"}, {"reason": "missing"}),
        ({"action": "remove_listing", "reason": "face_mismatch"}, {"reason": "enum"}),
        ({"action": "remove_listing", "reason": "other"}, {"note": "missing"}),
        ({"action": "approve_passport"}, {"action": "enum"}),
    ],
)
def test_invalid_decision_names_its_field(moderator, held_listing, decision, expected_fields):
    [case] = get_queues(moderator)["listings"]

    assert post_decision(moderator, "listings", case, **decision).json["fields"] == expected_fields


def test_queues_use_a_constant_query_count(
    create_client, moderator, buyer, zone_at_4000, record_queries
):
    query_counts = set()
    for _ in range(3):
        create_published_listing(create_client(), 160_000)
        post_report(buyer, "listing", create_published_listing(create_client())["id"])
        with record_queries() as statements:
            get_queues(moderator)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
