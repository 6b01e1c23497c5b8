from uuid import uuid4

import pytest

from soglia.core.pagination import encode_cursor
from tests.support.listings import create_published_listing
from tests.support.market import post_filters, search_listing_ids, set_match_profile

PRICES_AND_AREAS = [(310_000, 70), (280_000, 60), (400_000, 130), (330_000, 90)]


def fetch_all_pages(client, **request):
    pages = [post_filters(client, "search", limit=1, **request)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(post_filters(client, "search", limit=1, cursor=cursor, **request))
    return pages


def list_ids(pages):
    return [item["id"] for page in pages for item in page["items"]]


@pytest.mark.parametrize(
    ("sort", "expected_indexes"),
    [
        ("newest", [3, 2, 1, 0]),
        ("match", [1, 0, 3, 2]),
        ("price_ascending", [1, 0, 3, 2]),
        ("price_descending", [2, 3, 0, 1]),
        ("price_per_m2", [2, 3, 0, 1]),
        ("zone_discount", [2, 3, 0, 1]),
        ("gross_yield", [2, 3, 0, 1]),
    ],
)
def test_pages_follow_the_sort(client, seller, sort, expected_indexes):
    ids = [
        create_published_listing(seller, price, areaM2=area)["id"]
        for price, area in PRICES_AND_AREAS
    ]
    set_match_profile(client, budgetMax=300_000)
    assert list_ids(fetch_all_pages(client, sort=sort)) == [
        ids[index] for index in expected_indexes
    ]


@pytest.mark.parametrize("sort", ["match", "price_ascending", "price_per_m2"])
def test_tied_listings_appear_once_under_a_constant_total(client, seller, sort):
    ids = [create_published_listing(seller, areaM2=70)["id"] for _ in range(3)]
    set_match_profile(client, budgetMax=290_000)
    pages = fetch_all_pages(client, sort=sort)
    assert sorted(list_ids(pages)) == sorted(ids)
    assert [page["total"] for page in pages] == [3, 3, 3]


def test_a_listing_without_a_zone_price_sorts_last(client, seller):
    zones = client.get("/zones?city=Rome&includePolygons=false").json["items"]
    zone = next(zone for zone in zones if zone["medianEurM2"] is None)
    unquoted = create_published_listing(seller, lat=zone["centerLat"], lng=zone["centerLng"])
    quoted = create_published_listing(seller, 900_000)
    assert list_ids(fetch_all_pages(client, sort="zone_discount")) == [quoted["id"], unquoted["id"]]


def test_the_match_sort_is_newest_without_a_profile(client, seller):
    ids = [create_published_listing(seller)["id"] for _ in range(3)]
    assert search_listing_ids(client, sort="match") == ids[::-1]


@pytest.mark.parametrize(
    "cursor",
    ["x", encode_cursor([1]), encode_cursor(["1e999999", uuid4()])],
    ids=["encoding", "length", "overflow"],
)
def test_an_invalid_cursor_is_a_field_error(client, cursor):
    response = client.post("/listings/search", json={"sort": "price_ascending", "cursor": cursor})
    assert response.json["fields"] == {"cursor": "invalid_cursor"}


def test_the_query_count_is_constant(client, seller, create_client, record_queries):
    set_match_profile(client, budgetMax=300_000)
    create_published_listing(seller)
    with record_queries() as initial_statements:
        post_filters(client, "search", sort="match")
    for _ in range(3):
        create_published_listing(create_client())
    with record_queries() as statements:
        post_filters(client, "search", sort="match")
    assert len(statements) == len(initial_statements)
