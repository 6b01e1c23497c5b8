import json

import pytest
from shapely import box
from shapely.geometry import mapping

from tests.support.city_files import CITY_CODE, write_city, write_semester

LAT, LNG = 40.005, 15.005
"""The centre of zone B1. That of B2 is 852 m to the east."""

STOP_HEADER = "name,lat,lng,modes,routes,departures_per_hour_07_10"


def format_position(meters_north):
    return f"{LAT + meters_north / 111_195:.6f},{LNG}"


def build_point(category, name, meters_north):
    return f"{category},{name},,{format_position(meters_north)}"


@pytest.fixture
def directory(tmp_path):
    return write_city(tmp_path / "testville")


@pytest.fixture
def load_city(directory, import_city):
    def write_and_import(points=(), stops=(), green_areas=()):
        for name in ("poi", "basemap"):
            (directory / name).mkdir(exist_ok=True)
        if points:
            table = "\n".join(["category,name,detail,lat,lng", *points])
            (directory / "poi/points_of_interest.csv").write_text(table)
        if stops:
            (directory / "poi/transit_stops.csv").write_text("\n".join([STOP_HEADER, *stops]))
        features = [{"geometry": mapping(area)} for area in green_areas]
        (directory / "basemap/green_areas.geojson").write_text(json.dumps({"features": features}))
        result = import_city(directory)
        assert result.exit_code == 0, result.output

    return write_and_import


@pytest.fixture
def get_report(client):
    def request_report(zone_code="B1", **query):
        zone_query = {"zoneId": f"{CITY_CODE}-{zone_code}"} if zone_code else {}
        return client.get("/neighbourhood-report", query_string=zone_query | query).json["report"]

    return request_report


def get_topic(report, name):
    return next(topic for topic in report["topics"] if topic["topic"] == name)


def get_category(report, name):
    categories = [category for topic in report["topics"] for category in topic["categories"]]
    return next(category for category in categories if category["category"] == name)


def list_distances(category):
    return [(place["name"], place["distanceM"]) for place in category["places"]]


def test_prices_are_compared_with_the_city(load_city, get_report):
    load_city()

    assert get_report()["prices"] == {
        "rank": 1,
        "rankedZoneCount": 2,
        "grossYieldPct": 3.34,
        "history": [
            {"semester": "2025-1", "medianEurM2": 4000},
            {"semester": "2026-1", "medianEurM2": 4100},
        ],
        "cityMedianEurM2": 3300,
        "cityMonthlyRentEurM2": 11.4,
        "cityGrossYieldPct": 3.34,
        "cityHistory": [
            {"semester": "2025-1", "medianEurM2": 4000},
            {"semester": "2026-1", "medianEurM2": 3300},
        ],
    }


def test_a_zone_without_rent_has_a_rank_and_no_yield(load_city, get_report):
    load_city()

    prices = get_report("B2")["prices"]

    assert (prices["rank"], prices["grossYieldPct"]) == (2, None)


def test_equal_prices_share_a_rank(directory, load_city, get_report):
    write_semester(directory, "2026-1", ["B1;20;NORMALE;2000;3000;;", "B2;20;NORMALE;2000;3000;;"])
    load_city()

    assert [get_report(code)["prices"]["rank"] for code in ("B1", "B2")] == [1, 1]


def test_a_zone_without_a_quotation_has_amenities_and_no_rank(directory, load_city, get_report):
    write_semester(directory, "2026-1", ["B2;20;NORMALE;2000;3000;;"])
    load_city([build_point("pharmacy", "Centrale", 100)])

    report = get_report()

    assert (report["prices"]["rank"], report["prices"]["rankedZoneCount"]) == (None, 1)
    assert get_topic(report, "health")["nearbyCount"] == 1


def test_a_retired_zone_has_no_rank(directory, load_city, get_report):
    load_city()
    write_semester(directory, "2026-2", ["B2;20;NORMALE;2000;3000;;"], zone_codes=["B2"])
    load_city()

    assert get_report()["prices"]["rank"] is None


def test_places_within_the_radius_come_nearest_first(load_city, get_report):
    load_city([build_point("pharmacy", *row) for row in [("B", 790), ("C", 810), ("A", -200)]])

    pharmacies = get_category(get_report(), "pharmacy")

    assert pharmacies["nearbyCount"] == 2
    assert list_distances(pharmacies) == [("A", 200), ("B", 790)]


def test_the_count_includes_places_beyond_the_list_limit(load_city, get_report):
    load_city([build_point("pharmacy", "", 10 * index) for index in range(12)])

    pharmacies = get_category(get_report(), "pharmacy")

    assert (pharmacies["nearbyCount"], len(pharmacies["places"])) == (12, 8)


def test_none_nearby_is_zero_with_the_nearest_in_the_city(load_city, get_report):
    load_city([build_point("emergency_room", *row) for row in [("B", 5000), ("A", 3000)]])

    emergency_rooms = get_category(get_report(), "emergency_room")

    assert emergency_rooms["nearbyCount"] == 0
    assert list_distances(emergency_rooms) == [("A", 3000)]


def test_missing_data_is_null(load_city, get_report):
    load_city([build_point("pharmacy", "Centrale", 100)])

    report = get_report()

    schools = get_topic(report, "schools")
    assert get_category(report, "emergency_room")["nearbyCount"] is None
    figures = [schools[key] for key in ("nearbyCount", "cityMedianCount", "zonesWithFewerPct")]
    assert figures == [None, None, None]


def test_a_topic_has_the_share_of_zones_with_fewer_places(load_city, get_report):
    load_city([build_point("supermarket", "A", 100), build_point("market", "B", 200)])

    shops = [get_topic(get_report(code), "shops") for code in ("B1", "B2")]

    assert [(item["nearbyCount"], item["zonesWithFewerPct"]) for item in shops] == [(2, 50), (0, 0)]


def test_bus_stops_of_one_name_with_morning_service_are_one_place(load_city, get_report):
    stops = [
        f"Duomo,{format_position(120)},bus,5;19,4",
        f"Duomo,{format_position(100)},bus;tram,5;19,4",
        f"Notturna,{format_position(50)},bus,n1,0",
        f"Metro,{format_position(50)},metro,A,20",
    ]
    load_city([build_point("pharmacy", "", 0)], stops)

    bus_stops = get_category(get_report(), "bus_stop")

    assert (bus_stops["nearbyCount"], list_distances(bus_stops)) == (1, [("Duomo", 100)])
    assert bus_stops["places"][0]["detail"] == "5, 19"


def test_a_green_area_is_one_place_measured_to_its_edge(load_city, get_report):
    villa = box(LNG - 0.01, LAT + 0.001, LNG + 0.01, LAT + 0.02)
    wood = box(LNG - 0.01, LAT - 0.02, LNG + 0.01, LAT - 0.002)
    rows = [("Area giochi", 200), ("Villa Ada", 1200)]
    load_city([build_point("park_or_playground", *row) for row in rows], green_areas=[villa, wood])

    parks = get_category(get_report(), "park_or_playground")

    assert list_distances(parks) == [("Villa Ada", 111), ("", 222)]


def test_a_point_selects_its_zone_and_the_origin_of_distances(load_city, get_report):
    load_city([build_point("pharmacy", "A", 0)])

    report = get_report(None, lat=LAT, lng=LNG + 0.006)

    assert report["zone"]["code"] == "B2"
    assert list_distances(get_category(report, "pharmacy")) == [("A", 511)]


def test_a_zone_id_overrides_the_zone_of_the_point(load_city, get_report):
    load_city()

    assert get_report("B2", lat=LAT, lng=LNG)["zone"]["code"] == "B2"


def test_a_point_outside_every_city_has_no_report(get_report):
    assert get_report(None, lat=45.07, lng=7.68) is None


def test_an_import_replaces_the_baseline(load_city, get_report):
    load_city([build_point("pharmacy", "Old", 100)])
    get_report()
    load_city([build_point("pharmacy", "New", 100)])

    assert list_distances(get_category(get_report(), "pharmacy")) == [("New", 100)]


def test_a_later_request_reads_no_points(load_city, get_report, record_queries):
    load_city([build_point("pharmacy", "A", 100)])
    get_report()

    with record_queries() as statements:
        get_report("B2")

    assert not any("points_of_interest" in statement for statement in statements)


@pytest.mark.parametrize("query", ["", "lat=41.9", "lat=91&lng=12", "lat=nan&lng=12", "zoneId="])
def test_an_invalid_location_is_rejected(client, query):
    assert client.get(f"/neighbourhood-report?{query}").status_code == 422


def test_an_unknown_zone_is_404(client):
    assert client.get("/neighbourhood-report?zoneId=H501-Z0").status_code == 404
