from datetime import timedelta

import pytest
import time_machine
from pydantic.alias_generators import to_camel

from soglia.core.jobs import resubmit_overdue_jobs
from soglia.market.filters import FILTER_RULES
from tests.support.buyers import add_favourite, save_search
from tests.support.listings import create_published_listing, post_listing_action, update_listing
from tests.support.market import set_match_profile
from tests.support.sockets import connect_socket, list_events


def build_area(west):
    stroke = [[west, 41.88], [west + 0.02, 41.88], [west + 0.02, 41.9], [west, 41.9]]
    return {"type": "Polygon", "coordinates": [stroke]}


VALUES_BY_FILTER = {
    "cityId": ["rome", "milan"],
    "zoneIds": [[], ["unknown"]],
    "street": ["pigneto", "via appia"],
    "drawnArea": [build_area(12.52), build_area(12.46)],
    "viewport": [{"west": west, "south": 41, "east": 13, "north": 42} for west in (12.5, 12.6)],
    "minPriceEur": [300_000, 300_001],
    "maxPriceEur": [300_000, 299_999],
    "maxPriceEurM2": [3750, 3749],
    "minAreaM2": [80, 81],
    "maxAreaM2": [80, 79],
    "minRooms": [3, 4],
    "minBathrooms": [1],
    "minFloor": [0, 3],
    "propertyTypes": [["apartment"]],
    "conditions": [["good"], ["to_renovate"]],
    "minEnergyClass": ["E", "D"],
    "amenities": [["lift"], ["lift", "garden"]],
    "hasVerifiedSeller": [True, False],
    "hasPhotos": [True],
    "hasFloorPlan": [True],
    "hasExactLocation": [True],
    "hasEnergyCertificate": [True],
    "minGrossYieldPct": [4.8, 4.9],
    "isBelowZone": [True],
    "isInRisingZone": [True],
    "hasRecentPriceCut": [True],
    "isBargain": [True],
}


def list_alerts(client):
    return client.get("/alerts").json["items"]


def list_alert_kinds(client):
    return [alert["kind"] for alert in list_alerts(client)]


def save_profile(client, budget_max=300_000):
    assert client.put("/match-profile", json={"budgetMax": budget_max}).status_code == 200


def test_a_publication_alerts_a_matching_search(client, seller):
    save_search(client, {"maxPriceEur": 300_000}, name="First home")

    listing = create_published_listing(seller, 300_000)

    [alert] = list_alerts(client)
    assert (alert["kind"], alert["listing"]["id"]) == ("search", listing["id"])
    assert alert["payload"]["searchName"] == "First home"


def test_each_filter_alerts_exactly_when_the_search_finds_the_listing(create_client, seller):
    names = [to_camel(name) for name in FILTER_RULES]
    cases = [({name: value}, create_client()) for name in names for value in VALUES_BY_FILTER[name]]
    for filters, buyer in cases:
        save_search(buyer, filters)

    create_published_listing(seller, 300_000, rooms=3, floor=2, lift=True, condition="good")

    for filters, buyer in cases:
        expected_count = buyer.post("/listings/count", json=filters).json["total"]
        assert len(list_alerts(buyer)) == expected_count, filters


def test_a_search_of_the_listings_zone_is_alerted(client, seller, zone_at_4000):
    save_search(client, {"zoneIds": ["unknown", zone_at_4000]})

    create_published_listing(seller, 300_000)

    assert list_alert_kinds(client) == ["search"]


def test_an_alert_is_announced_on_the_socket(app, client, seller):
    save_search(client)
    socket = connect_socket(app, client.access_token)

    create_published_listing(seller)

    assert ("alertRaised", {}) in list_events(socket)


def test_a_search_with_alerts_off_is_not_alerted(client, seller):
    save_search(client, alert=False)

    create_published_listing(seller)

    assert list_alerts(client) == []


def test_the_seller_is_never_alerted(seller, listing):
    save_search(seller)
    save_profile(seller)
    add_favourite(seller, listing)

    update_listing(seller, listing, priceEur=272_000)

    assert list_alerts(seller) == []


@pytest.mark.parametrize(
    ("price_eur", "expected_kinds"),
    [(288_001, []), (288_000, ["bargain"]), (192_001, ["bargain"]), (192_000, [])],
)
def test_a_profile_is_alerted_to_a_bargain_that_is_not_held(
    client, seller, price_eur, expected_kinds
):
    save_profile(client)

    create_published_listing(seller, price_eur)

    assert list_alert_kinds(client) == expected_kinds


@pytest.mark.parametrize(("price_eur", "expected_scores"), [(260_000, [80]), (260_500, [])])
def test_a_bargain_needs_a_match_score_of_80(client, seller, price_eur, expected_scores):
    save_profile(client, budget_max=250_000)

    create_published_listing(seller, price_eur)

    assert [alert["payload"]["matchScore"] for alert in list_alerts(client)] == expected_scores


@pytest.mark.parametrize(
    ("west", "has_zone", "expected_kinds"),
    [(12.52, False, ["bargain"]), (12.46, True, ["bargain"]), (12.46, False, [])],
)
def test_a_bargain_must_be_in_the_profiles_drawn_area_or_zones(
    client, seller, zone_at_4000, west, has_zone, expected_kinds
):
    zone_ids = [zone_at_4000] if has_zone else []
    set_match_profile(client, budgetMax=300_000, drawnArea=build_area(west), zoneIds=zone_ids)

    create_published_listing(seller, 280_000)

    assert list_alert_kinds(client) == expected_kinds


def test_a_profile_with_only_zones_is_alerted_to_a_bargain_in_them(client, seller, zone_at_4000):
    set_match_profile(client, zoneIds=[zone_at_4000])

    create_published_listing(seller, 280_000)

    assert list_alert_kinds(client) == ["bargain"]


def test_bargains_rank_by_the_discount_to_their_own_estimate(client, seller):
    save_profile(client)
    good_home = create_published_listing(seller, 280_000, condition="good", floor=3, lift=True)
    basement = create_published_listing(seller, 270_000, condition="to_renovate", floor=-1)

    ranks = {alert["listing"]["id"]: alert["bargainRank"] for alert in list_alerts(client)}

    assert ranks == {good_home["id"]: 1, basement["id"]: 2}


def test_an_alert_reveals_neither_the_estimate_nor_the_house_number(client, seller):
    save_profile(client)
    create_published_listing(seller, 272_000)

    body = client.get("/alerts").text

    assert "Via del Pigneto" in body
    assert "Pigneto 83" not in body
    assert "estimate" not in body.lower()


def test_a_user_with_several_reasons_gets_one_alert(client, seller, listing):
    add_favourite(client, listing)
    save_search(client)
    save_search(client)
    save_profile(client)

    update_listing(seller, listing, priceEur=272_000)

    assert list_alert_kinds(client) == ["favourite"]


def test_each_price_cut_alerts_a_favourite(client, seller, listing):
    add_favourite(client, listing)

    for price_eur in (330_000, 300_000, 295_000, 294_000, 290_000):
        update_listing(seller, listing, priceEur=price_eur)

    payloads = [alert["payload"] for alert in list_alerts(client)]
    cuts = [(payload["previousPriceEur"], payload["priceEur"]) for payload in payloads]
    assert cuts == [(294_000, 290_000), (300_000, 295_000)]


def test_a_cut_into_the_budget_alerts_a_search(client, seller):
    save_search(client, {"maxPriceEur": 295_000})
    listing = create_published_listing(seller, 300_000)

    update_listing(seller, listing, priceEur=295_000)

    assert [alert["payload"]["priceEur"] for alert in list_alerts(client)] == [295_000]


@pytest.mark.parametrize(("price_eur", "alert_count"), [(300_000, 1), (299_999, 1), (290_000, 2)])
def test_republishing_alerts_again_only_after_a_cut(client, seller, price_eur, alert_count):
    save_search(client)
    listing = create_published_listing(seller, 300_000)
    post_listing_action(seller, listing, "pause")
    update_listing(seller, listing, priceEur=price_eur)

    post_listing_action(seller, listing, "publish")

    assert len(list_alerts(client)) == alert_count


def test_a_redelivered_job_adds_no_alert(client, seller, services):
    save_search(client)
    services.job_queue.is_paused = True
    create_published_listing(seller)

    services.job_queue.pending_jobs *= 2
    services.job_queue.run_pending_jobs()

    assert list_alert_kinds(client) == ["search"]


def test_a_lost_job_is_resubmitted(client, seller, services):
    save_search(client)
    services.job_queue.is_paused = True
    create_published_listing(seller)

    services.job_queue.pending_jobs = [resubmit_overdue_jobs.s()]
    with time_machine.travel(timedelta(minutes=1)):
        services.job_queue.run_pending_jobs()

    assert list_alert_kinds(client) == ["search"]


def test_a_listing_held_before_its_job_runs_alerts_nobody(client, seller, services):
    save_search(client)
    services.job_queue.is_paused = True
    update_listing(seller, create_published_listing(seller), priceEur=150_000)

    services.job_queue.run_pending_jobs()

    assert list_alerts(client) == []
