import pytest

from tests.support.database import dump_rows
from tests.support.homes import FIUMICINO, PIGNETO, create_home

pytestmark = pytest.mark.usefixtures("sample_rome")

POINT = {"lat": PIGNETO["lat"], "lng": PIGNETO["lng"]}


@pytest.fixture
def check_price(client):
    return lambda **query: client.get("/price-check", query_string={**POINT, "areaM2": 80, **query})


def test_estimate_equals_that_of_a_saved_home(client, check_price):
    details = {"floor": 4, "lift": False, "condition": "renovated", "energyClass": "G"}
    valuation = create_home(client, **details)["valuation"]

    estimate = check_price(**details).json["estimate"]

    assert [estimate[key] for key in ("value", "low", "high")] == [
        valuation[key] for key in ("value", "low", "high")
    ]


def test_no_asking_price_gives_an_estimate_without_a_verdict(check_price):
    result = check_price().json

    assert result["estimate"]["value"] == 296_000
    assert result["estimate"]["typicalAskingPrice"] == 320_000
    assert result["verdict"] is None


@pytest.mark.parametrize(
    ("asking_price", "expected_level"),
    [
        (177_600, "suspicious"),
        (177_601, "bargain"),
        (266_400, "bargain"),
        (266_401, "fair"),
        (352_000, "fair"),
        (352_001, "high"),
        (439_000, "high"),
        (439_001, "very_high"),
    ],
)
def test_verdict_at_each_band_limit(check_price, asking_price, expected_level):
    assert check_price(askingPriceEur=asking_price).json["verdict"]["level"] == expected_level


def test_basement_below_the_zone_price_is_not_a_bargain(check_price):
    assert check_price(askingPriceEur=260_000, floor=-1).json["verdict"]["level"] == "high"


def test_empty_band_is_omitted(check_price):
    verdict = check_price(askingPriceEur=190_000, floor=-1, condition="to_renovate").json["verdict"]

    levels = [band["level"] for band in verdict["bands"]]
    assert levels == ["suspicious", "fair", "high", "very_high"]


def test_point_outside_coverage_has_no_estimate(check_price):
    result = check_price(lat=FIUMICINO["lat"], lng=FIUMICINO["lng"], askingPriceEur=200_000).json

    assert result["noEstimateReason"] == "outside_coverage"
    assert (result["estimate"], result["verdict"]) == (None, None)


def test_zone_without_quotation_has_no_estimate(client, check_price):
    zones = client.get("/zones?city=Rome&includePolygons=false").json["items"]
    zone = next(zone for zone in zones if zone["medianEurM2"] is None)

    result = check_price(lat=zone["centerLat"], lng=zone["centerLng"]).json

    assert (result["estimate"], result["noEstimateReason"]) == (None, "zone_without_quotation")


@pytest.mark.parametrize(
    "query",
    [
        {"lat": None, "lng": None},
        {"lng": None},
        {"address": "Via del Pigneto 83"},
        {"areaM2": 14},
        {"askingPriceEur": 0},
    ],
)
def test_invalid_query_is_rejected(check_price, query):
    response = check_price(**query)

    assert (response.status_code, response.json["code"]) == (422, "validation_failed")


def test_nothing_is_stored(app, check_price):
    previous_rows = dump_rows(app)

    assert check_price(askingPriceEur=300_000).status_code == 200
    assert dump_rows(app) == previous_rows
