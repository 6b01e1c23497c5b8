import gzip

import pytest
import shapely
from shapely.geometry import shape

pytestmark = pytest.mark.usefixtures("sample_rome")


def get_zones_by_code(client, query="city=Rome"):
    return {zone["code"]: zone for zone in client.get(f"/zones?{query}").json["items"]}


@pytest.fixture
def rome(anonymous_client):
    return next(
        city for city in anonymous_client.get("/cities").json["items"] if city["id"] == "H501"
    )


def test_cities_say_whether_their_outlines_are_approximate(rome):
    assert {
        "id": "H501",
        "name": "Rome",
        "localName": "Roma",
        "semester": "2026-1",
        "hasApproximateOutlines": True,
    }.items() <= rome.items()


def test_a_city_is_centered_downtown(rome):
    assert (rome["centerLat"], rome["centerLng"]) == pytest.approx((41.89, 12.49), abs=0.02)


def test_the_bounds_of_a_city_enclose_its_zones(rome, anonymous_client):
    zones = anonymous_client.get("/zones?city=Rome").json["items"]
    expected_bounds = shapely.total_bounds(
        [shapely.geometry.shape(zone["polygon"]) for zone in zones]
    )

    bounds = [rome["bounds"][edge] for edge in ("west", "south", "east", "north")]

    assert bounds == pytest.approx(expected_bounds, abs=0.001)


@pytest.mark.parametrize("city", ["Rome", "roma", " ROME ", "H501"])
def test_lists_all_zones_of_a_city_by_any_of_its_names(anonymous_client, city):
    assert len(get_zones_by_code(anonymous_client, f"city={city}")) == 233


def test_a_listed_zone_has_its_name_and_current_figures(anonymous_client):
    zone = get_zones_by_code(anonymous_client)["C30"]

    expected = {
        "id": "H501-C30",
        "city": "Rome",
        "name": "Pigneto",
        "description": "Piazza del Pigneto",
        "medianEurM2": 3700,
        "semester": "2026-1",
    }
    assert {field: zone[field] for field in expected} == expected


def test_zones_without_a_quotation_have_null_figures(anonymous_client):
    zones = get_zones_by_code(anonymous_client).values()

    assert [zone["growth12mPct"] for zone in zones if zone["medianEurM2"] is None] == [None] * 20


def test_polygons_share_their_edges_without_overlapping(anonymous_client):
    polygons = [shape(zone["polygon"]) for zone in get_zones_by_code(anonymous_client).values()]

    assert shapely.coverage_is_valid(polygons)


def test_polygons_can_be_left_out(anonymous_client):
    zones = get_zones_by_code(anonymous_client, "city=Rome&includePolygons=false")

    assert [zone["polygon"] for zone in zones.values()] == [None] * 233


def test_the_compressed_list_has_the_same_content(anonymous_client):
    response = anonymous_client.get("/zones?city=Rome", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == anonymous_client.get("/zones?city=Rome").data


@pytest.mark.parametrize("encoding", ["identity", "gzip", "br"])
def test_an_unchanged_list_is_not_sent_again(anonymous_client, encoding):
    headers = {"Accept-Encoding": encoding}
    etag = anonymous_client.get("/zones?city=Rome", headers=headers).headers["ETag"]

    response = anonymous_client.get("/zones?city=Rome", headers={**headers, "If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_a_prepared_list_costs_one_query(anonymous_client, record_queries):
    anonymous_client.get("/zones?city=Rome")

    with record_queries() as statements:
        anonymous_client.get("/zones?city=Rome")

    assert len(statements) == 1


def test_a_zone_has_its_price_history_oldest_first(anonymous_client):
    history = anonymous_client.get("/zones/H501-B31").json["history"]

    assert (len(history), history[0]["semester"]) == (24, "2014-2")
    assert history[-1] == {"semester": "2026-1", "medianEurM2": 9100}


def test_a_recent_zone_has_a_shorter_history(anonymous_client):
    assert anonymous_client.get("/zones/H501-E186").json["history"][0]["semester"] == "2024-2"


@pytest.mark.parametrize("path", ["/zones?city=Atlantis", "/zones/H501-Z9", "/zones/%00"])
def test_an_unknown_city_or_zone_is_not_found(anonymous_client, path):
    assert anonymous_client.get(path).json["code"] == "not_found"


def test_the_list_requires_a_city(anonymous_client):
    assert anonymous_client.get("/zones").json["fields"] == {"city": "missing"}
