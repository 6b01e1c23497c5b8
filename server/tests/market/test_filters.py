from datetime import UTC, datetime

import pytest
import time_machine

from soglia.accounts.models import PassportStatus
from soglia.market.filter_schemas import SearchFilters
from soglia.market.filters import FILTER_RULES
from tests.support.homes import PIAZZA_DI_SPAGNA, PIGNETO
from tests.support.images import create_image_file
from tests.support.listings import (
    add_listing_photo,
    create_published_listing,
    post_listing_action,
    update_listing,
)
from tests.support.market import build_square_viewport, post_filters, search_listing_ids

CENTRAL_HOME = {**PIAZZA_DI_SPAGNA, "price_eur": 800_000}


def test_every_filter_has_a_rule():
    assert set(FILTER_RULES) == set(SearchFilters.model_fields)


@pytest.mark.parametrize(
    ("filters", "included_fields", "excluded_fields"),
    [
        ({"zoneIds": ["H501-B31"]}, CENTRAL_HOME, {}),
        ({"viewport": build_square_viewport(PIGNETO, 0.005)}, {}, CENTRAL_HOME),
        ({"minPriceEur": 300_000}, {}, {"price_eur": 299_999}),
        ({"maxPriceEur": 300_000}, {}, {"price_eur": 300_001}),
        ({"maxPriceEurM2": 3750}, {}, {"areaM2": 79}),
        ({"minAreaM2": 80.1}, {"areaM2": 80.1}, {}),
        ({"maxAreaM2": 80}, {}, {"areaM2": 81}),
        ({"minRooms": 3}, {"rooms": 3}, {"rooms": 2}),
        ({"minBathrooms": 1}, {"bathrooms": 1}, {"bathrooms": None}),
        ({"minFloor": 0}, {"floor": 0}, {"floor": -1}),
        ({"propertyTypes": ["house"]}, {"propertyType": "house"}, {"propertyType": "apartment"}),
        ({"conditions": ["new", "good"]}, {"condition": "good"}, {"condition": "to_renovate"}),
        ({"minEnergyClass": "C"}, {"energyClass": "A4"}, {"energyClass": "D"}),
        ({"amenities": ["lift", "cellar"]}, {"lift": True, "cellar": True}, {"lift": True}),
        ({"hasExactLocation": True}, {"listing_fields": {"showsExactLocation": True}}, {}),
        (
            {"hasEnergyCertificate": True},
            {},
            {"energyClass": None, "listing_fields": {"isEnergyExempt": True}},
        ),
        ({"minGrossYieldPct": 4.8}, {"price_eur": 302_000}, {"price_eur": 305_000}),
        ({"isBelowZone": True}, {"price_eur": 319_999}, {"price_eur": 320_000}),
        ({"isBargain": True}, {"price_eur": 288_000}, {"price_eur": 288_001}),
    ],
)
def test_a_filter_selects_only_its_listings(
    client, seller, filters, included_fields, excluded_fields
):
    expected = create_published_listing(seller, **included_fields)
    assert create_published_listing(seller, **excluded_fields)["status"] == "active"
    assert search_listing_ids(client, **filters) == [expected["id"]]


def test_false_and_empty_filters_are_unset(client, seller):
    listing = create_published_listing(seller)
    filters = {"isBargain": False, "zoneIds": [], "street": " ", "minRooms": None}
    assert search_listing_ids(client, **filters) == [listing["id"]]


@pytest.mark.parametrize(("city_id", "expected_total"), [("H501", 1), ("F205", 0)])
def test_the_city_filter(client, seller, city_id, expected_total):
    create_published_listing(seller)
    assert post_filters(client, "count", cityId=city_id) == {"total": expected_total}


@pytest.mark.parametrize(
    ("address", "street"),
    [
        ("Via del Pigneto 83", "pign"),
        ("Via del Pigneto 83", "V. del PIGNETO n. 12, 00176 Roma"),
        ("Via del Pigneto 83", "pigneto' & !(:*"),
        ("Piazza dell’Unità 4", "p.zza dell'unita"),
        ("Via XX Settembre 97", "via 20 settembre"),
        ("Via Venti Settembre 97", "xx settembre"),
        ("Via del Corso 1", "via del corso"),
    ],
)
def test_a_street_matches_as_people_type_it(client, seller, address, street):
    expected = create_published_listing(seller, address=address)
    create_published_listing(seller, address="Via Macerata 3")
    assert search_listing_ids(client, street=street) == [expected["id"]]


def test_the_verified_seller_filter(client, seller, create_client):
    create_published_listing(seller)
    expected = create_published_listing(create_client(passport_status=PassportStatus.VERIFIED))
    assert search_listing_ids(client, hasVerifiedSeller=True) == [expected["id"]]


def test_the_photo_filter(client, seller):
    create_published_listing(seller)
    expected = add_listing_photo(seller, create_published_listing(seller))
    assert search_listing_ids(client, hasPhotos=True) == [expected["id"]]


def test_the_floor_plan_filter(client, seller):
    create_published_listing(seller)
    expected = create_published_listing(seller)
    form = {"file": (create_image_file((40, 30)), "plan.jpg")}
    seller.put(f"/listings/{expected['id']}/floor-plan", data=form)
    assert search_listing_ids(client, hasFloorPlan=True) == [expected["id"]]


def test_a_rising_zone_grew_by_five_percent(client, seller):
    zones = client.get("/zones?city=Rome&includePolygons=false").json["items"]
    zones = sorted(
        (zone for zone in zones if zone["growth12mPct"]), key=lambda zone: zone["growth12mPct"]
    )
    _, expected = (
        create_published_listing(
            seller, zone["medianEurM2"] * 80, lat=zone["centerLat"], lng=zone["centerLng"]
        )
        for zone in (zones[0], zones[-1])
    )
    assert search_listing_ids(client, isInRisingZone=True) == [expected["id"]]


@pytest.mark.parametrize(("hour", "expected_total"), [(22, 1), (23, 0)])
def test_a_cut_is_recent_through_day_14_in_rome(client, seller, hour, expected_total):
    with time_machine.travel(datetime(2030, 1, 1, 12, tzinfo=UTC)):
        update_listing(seller, create_published_listing(seller), priceEur=290_000)
    with time_machine.travel(datetime(2030, 1, 15, hour, 30, tzinfo=UTC)):
        assert post_filters(client, "count", hasRecentPriceCut=True)["total"] == expected_total


def test_paused_sold_and_held_listings_are_not_found(client, seller):
    post_listing_action(seller, create_published_listing(seller), "pause")
    post_listing_action(seller, create_published_listing(seller), "sold", soldPriceEur=290_000)
    create_published_listing(seller, 192_000)
    assert post_filters(client, "search") == {"items": [], "nextCursor": None, "total": 0}


def test_quick_picks_are_counted_within_the_filters(client, seller):
    for price_eur in (250_000, 280_000, 310_000):
        create_published_listing(seller, price_eur)
    update_listing(seller, create_published_listing(seller, 400_000), priceEur=350_000)
    counts = post_filters(client, "quick-picks", minPriceEur=260_000)
    assert (counts["belowZoneCount"], counts["bargainCount"], counts["recentPriceCutCount"]) == (
        2,
        1,
        1,
    )


def test_a_maximum_below_its_minimum_is_a_field_error(client):
    response = client.post("/listings/count", json={"minPriceEur": 2, "maxPriceEur": 1})
    assert response.json["fields"] == {"maxPriceEur": "below_minimum"}
