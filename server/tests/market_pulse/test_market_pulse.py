from statistics import median

import pytest

from tests.support.buyers import save_search
from tests.support.homes import FIUMICINO, PIAZZA_DI_SPAGNA, create_home
from tests.support.listings import create_published_listing
from tests.support.market import set_match_profile

pytestmark = pytest.mark.usefixtures("zone_at_4000")


def get_pulse(client, **query):
    response = client.get("/market-pulse", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def test_a_new_user_has_no_zone_and_no_matches(create_client):
    create_home(create_client())
    pulse = get_pulse(create_client())
    assert (pulse["zone"], pulse["newMatchCount"]) == (None, 0)


def test_the_city_price_is_the_median_of_its_zones(create_client):
    client = create_client()
    city_id = client.get("/cities").json["items"][0]["id"]
    zones = client.get("/zones", query_string={"city": city_id}).json["items"]
    expected_price = round(median(zone["medianEurM2"] for zone in zones if zone["medianEurM2"]))
    assert get_pulse(client, cityId=city_id)["city"]["medianEurM2"] == expected_price


def test_an_unknown_city_selects_the_default_one(create_client):
    client = create_client()
    assert get_pulse(client, cityId="unknown")["city"] == get_pulse(client)["city"]


def test_the_home_zone_precedes_the_profile_zone(create_client):
    client = create_client()
    other_zone = create_home(create_client(), **PIAZZA_DI_SPAGNA)["zone"]
    set_match_profile(client, zoneIds=[other_zone["id"]])
    home = create_home(client)
    zone = get_pulse(client)["zone"]
    assert (zone["name"], zone["medianEurM2"]) == (home["zone"]["name"], 4000)
    assert zone["history"] == client.get(f"/zones/{home['zoneId']}").json["history"]


def test_the_main_residence_precedes_an_earlier_home(create_client):
    client = create_client()
    create_home(client)
    residence = create_home(client, **PIAZZA_DI_SPAGNA, isMainResidence=True)
    assert get_pulse(client)["zone"]["name"] == residence["zone"]["name"]


def test_the_profile_zone_applies_when_no_home_has_a_zone(create_client):
    client = create_client()
    create_home(client, **FIUMICINO)
    zone = create_home(create_client())["zone"]
    set_match_profile(client, zoneIds=[zone["id"]])
    assert get_pulse(client)["zone"]["name"] == zone["name"]


def test_a_match_is_new_until_its_alert_is_read(create_client):
    buyer = create_client()
    save_search(buyer)
    create_published_listing(create_client(), 300_000)
    assert get_pulse(buyer)["newMatchCount"] == 1
    buyer.post("/alerts/read")
    assert get_pulse(buyer)["newMatchCount"] == 0
