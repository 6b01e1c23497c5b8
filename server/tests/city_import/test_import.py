import shutil
from uuid import uuid4

import pytest

from soglia.cities.zone_lookup import get_zone_index
from tests.support.city_files import list_stored_addresses, replace_text, write_semester


def find_zone_id(app, lat, lng):
    with app.app_context():
        return get_zone_index().find_zone_id(lat, lng)


def test_price_and_rent_are_midpoints(city_directory, import_city, get_zone):
    import_city(city_directory)

    zone = get_zone("B1")
    assert (zone["minEurM2"], zone["medianEurM2"], zone["maxEurM2"]) == (3600, 4100, 4600)
    assert zone["monthlyRentEurM2"] == 11.4


@pytest.mark.parametrize(
    ("preferred", "other"),
    [
        ("20;NORMALE", "21;NORMALE"),
        ("21;NORMALE", "1;NORMALE"),
        ("1;NORMALE", "20;OTTIMO"),
        ("20;OTTIMO", "13;NORMALE"),
    ],
)
def test_the_preferred_typology_and_state_set_the_price(
    city_directory, import_city, get_zone, preferred, other
):
    rows = [f"B1;{other};1000;2000;;", f"B1;{preferred};3000;4000;;"]
    write_semester(city_directory, "2026-1", rows)

    import_city(city_directory)

    assert get_zone("B1")["medianEurM2"] == 3500


@pytest.mark.parametrize("row", ["B1;13;NORMALE;900;1200;;", "B1;20;NORMALE;0;0;0;0"])
def test_a_zone_with_no_current_residential_price_has_none(
    city_directory, import_city, get_zone, row
):
    write_semester(city_directory, "2026-1", [row])

    import_city(city_directory)

    assert get_zone("B1")["medianEurM2"] is None


def test_growth_compares_the_same_semester_a_year_earlier(city_directory, import_city, get_zone):
    rows = ["B1;20;NORMALE;1000;2000;;", "B2;20;NORMALE;1000;2000;;"]
    write_semester(city_directory, "2025-2", rows)

    import_city(city_directory)

    assert [get_zone(code)["growth12mPct"] for code in ("B1", "B2")] == [2.5, None]


def test_a_repeated_import_changes_nothing(city_directory, import_city, read_stored_city):
    import_city(city_directory)
    expected = read_stored_city()

    assert import_city(city_directory).exit_code == 0
    assert read_stored_city() == expected


def test_a_new_semester_updates_the_prepared_list(city_directory, import_city, anonymous_client):
    import_city(city_directory)
    etag = anonymous_client.get("/zones?city=Testville").headers["ETag"]
    write_semester(city_directory, "2026-2", ["B1;20;NORMALE;4000;5000;;"])

    import_city(city_directory)

    response = anonymous_client.get("/zones?city=Testville", headers={"If-None-Match": etag})
    assert response.json["items"][0]["medianEurM2"] == 4500


def test_a_new_zone_reaches_an_index_that_was_already_built(app, city_directory, import_city):
    import_city(city_directory)
    assert find_zone_id(app, 40.005, 15.025) is None
    write_semester(city_directory, "2026-2", ["B3;20;NORMALE;900;1100;;"], ["B1", "B2", "B3"])

    import_city(city_directory)

    assert find_zone_id(app, 40.005, 15.025) == "Z999-B3"


def test_a_semester_of_prices_alone_uses_the_earlier_zones(city_directory, import_city, get_zone):
    (city_directory / "omi/2026-1/Z999.kml").unlink()
    (city_directory / "omi/2026-1/QI_20261_ZONE.csv").unlink()

    import_city(city_directory)

    assert get_zone("B1")["medianEurM2"] == 4100


@pytest.mark.parametrize("omitted_directory", ["omi/2025-1", "addresses"])
def test_history_and_addresses_survive_a_directory_that_omits_them(
    city_directory, import_city, read_stored_city, omitted_directory
):
    import_city(city_directory)
    expected = read_stored_city()
    shutil.rmtree(city_directory / omitted_directory)

    assert import_city(city_directory).exit_code == 0
    assert read_stored_city() == expected


def test_an_earlier_directory_withdraws_later_semesters(city_directory, import_city, get_zone):
    import_city(city_directory)
    shutil.rmtree(city_directory / "omi/2026-1")

    import_city(city_directory)

    assert get_zone("B1")["history"] == [{"semester": "2025-1", "medianEurM2": 4000}]


def test_a_withdrawn_zone_is_retired_and_keeps_its_homes(app, client, city_directory, import_city):
    import_city(city_directory)
    home = {"id": str(uuid4()), "address": "Via Alta 1", "lat": 40.005, "lng": 15.015, "areaM2": 80}
    client.post("/homes", json=home)
    write_semester(city_directory, "2026-2", ["B1;20;NORMALE;4000;5000;;"], ["B1"])

    import_city(city_directory)

    assert client.get("/homes").json["items"][0]["zone"]["id"] == "Z999-B2"
    assert [zone["code"] for zone in client.get("/zones?city=Z999").json["items"]] == ["B1"]
    assert find_zone_id(app, 40.005, 15.015) is None


def test_a_self_intersecting_outline_keeps_both_parts(app, city_directory, import_city):
    path = city_directory / "omi/2026-1/Z999.kml"
    replace_text(path, "15.01,40.01,0 15.0,40.01,0", "15.0,40.01,0 15.01,40.01,0")

    import_city(city_directory)

    assert [find_zone_id(app, lat, 15.005) for lat in (40.001, 40.009)] == ["Z999-B1"] * 2


def test_a_hole_is_not_part_of_its_zone(app, city_directory, import_city):
    ring = "15.002,40.002 15.008,40.002 15.008,40.008 15.002,40.008 15.002,40.002"
    hole = f"<LinearRing><coordinates>{ring}</coordinates></LinearRing>"
    path = city_directory / "omi/2026-1/Z999.kml"
    replace_text(path, "</Polygon>", f"<innerBoundaryIs>{hole}</innerBoundaryIs></Polygon>")

    assert import_city(city_directory).exit_code == 0
    assert find_zone_id(app, 40.005, 15.005) is None


def test_addresses_take_their_given_or_derived_display_name(app, city_directory, import_city):
    import_city(city_directory)

    assert list_stored_addresses(app) == [
        ("Corso XX Settembre", 83, "", 40.00521, 15.01543),
        ("Via della Libertà", 1, "", 40.005, 15.005),
        ("Via della Libertà", 4, "A", 40.00512, 15.00534),
    ]


def test_the_city_with_the_most_zones_is_listed_first(
    sample_rome, city_directory, import_city, anonymous_client
):
    replace_text(city_directory / "city.json", "Testville", "Aosta")
    import_city(city_directory)

    cities = anonymous_client.get("/cities").json["items"]

    assert [city["name"] for city in cities] == ["Rome", "Aosta"]
