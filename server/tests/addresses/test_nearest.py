import pytest

pytestmark = pytest.mark.usefixtures("streets")


def test_nearest_entrance_is_returned_with_its_zone(client):
    item = client.get("/addresses/nearest?lat=41.8891&lng=12.5261").json["item"]
    assert (item["address"], item["zoneId"]) == ("Via del Pigneto 83", "H501-C30")


def test_entrance_140_meters_away_is_found(client):
    item = client.get("/addresses/nearest?lat=41.8889&lng=12.52839").json["item"]
    assert item["address"] == "Via del Pigneto 103"


@pytest.mark.parametrize(("lat", "lng"), [(41.8889, 12.52865), (45.07, 7.69), (90, 0)])
def test_no_entrance_within_150_meters_gives_null(client, lat, lng):
    assert client.get(f"/addresses/nearest?lat={lat}&lng={lng}").json["item"] is None


def test_a_point_far_from_any_entrance_still_has_its_zone(client):
    zone = client.get("/addresses/nearest?lat=41.8889&lng=12.52865").json["zone"]
    assert zone["name"] == "Pigneto"


@pytest.mark.parametrize("lat", ["91", "nan", ""])
def test_invalid_latitude_is_refused(client, lat):
    assert list(client.get(f"/addresses/nearest?lat={lat}&lng=12").json["fields"]) == ["lat"]
