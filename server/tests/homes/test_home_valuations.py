import pytest

from tests.support.homes import (
    FIUMICINO,
    PIAZZA_DI_SPAGNA,
    create_home,
    list_valuations,
    update_home,
)

pytestmark = pytest.mark.usefixtures("sample_rome")


def test_address_and_area_alone_give_an_estimate(client):
    home = create_home(client)

    assert (home["zoneId"], home["zone"]["name"]) == ("H501-C30", "Pigneto")
    assert (home["valuation"]["value"], home["noValuationReason"]) == (296_000, None)


def test_a_valuation_records_its_inputs(client):
    expected = {
        "baseValue": 296_000,
        "factors": [{"name": "floor", "deltaPct": 5.0}],
        "source": "quick",
        "zoneEurM2": 3700,
        "semester": "2026-1",
        "modelVersion": "quick-1",
    }

    assert create_home(client, floor=4)["valuation"].items() >= expected.items()


@pytest.mark.parametrize("location", [FIUMICINO, {"lat": None, "lng": None}])
def test_a_home_outside_coverage_is_saved_without_a_value(client, location):
    home = create_home(client, **location)

    assert (home["valuation"], home["noValuationReason"]) == (None, "outside_coverage")


def test_a_zone_without_a_quotation_has_its_own_reason(client):
    zones = client.get("/zones?city=Rome").json["items"]
    zone = next(zone for zone in zones if zone["medianEurM2"] is None)

    home = create_home(client, lat=zone["centerLat"], lng=zone["centerLng"])

    assert (home["valuation"], home["noValuationReason"]) == (None, "zone_without_quotation")


def test_editing_a_feature_re_estimates_and_outdates_the_earlier_valuation(client):
    home = update_home(client, create_home(client), floor=4)

    valuations = [(item["value"], item["isOutdated"]) for item in list_valuations(client, home)]

    assert home["valuation"]["value"] == 310_800
    assert valuations == [(310_800, False), (296_000, True)]


def test_editing_the_address_re_estimates_in_the_new_zone(client):
    home = update_home(client, create_home(client), **PIAZZA_DI_SPAGNA)

    assert (home["zoneId"], home["valuation"]["value"]) == ("H501-B31", 80 * 9100)


def test_moving_a_home_outside_coverage_removes_its_value(client):
    home = update_home(client, create_home(client), **FIUMICINO)

    assert (home["zoneId"], home["valuation"], home["valueHistory"]) == (None, None, [])


@pytest.mark.parametrize("changes", [{}, {"areaM2": 80}, {"energyPerformanceIndex": 175}])
def test_an_edit_that_changes_no_input_keeps_the_valuation(client, changes):
    home = create_home(client)

    assert update_home(client, home, **changes)["valuation"] == home["valuation"]


def test_a_new_home_has_ten_reconstructed_years_and_one_recorded_value(client):
    *reconstructed, recorded = create_home(client)["valueHistory"]

    assert [point["isReconstructed"] for point in reconstructed] == [True] * 21
    assert (reconstructed[0]["date"], reconstructed[-1]["date"]) == ("2016-06-30", "2026-06-30")
    assert (recorded["value"], recorded["isReconstructed"]) == (296_000, False)


def test_correcting_the_area_rescales_the_whole_history(client):
    home = create_home(client)

    corrected_home = update_home(client, home, areaM2=100)

    expected_values = [point["value"] * 1.25 for point in home["valueHistory"]]
    assert [point["value"] for point in corrected_home["valueHistory"]] == expected_values


def test_the_yearly_change_after_a_correction_is_the_zones_growth(client):
    home = update_home(client, create_home(client), areaM2=140)

    growth_pct = (home["valuation"]["value"] / home["valueYearAgo"] - 1) * 100

    assert growth_pct == pytest.approx(home["zone"]["growth12mPct"], abs=0.05)


def test_a_new_address_without_coordinates_clears_the_zone_and_the_value(client):
    home = update_home(client, create_home(client), address="Via Dante 1, Milano")

    assert (home["lat"], home["zoneId"], home["valuation"]) == (None, None, None)


def test_an_unchanged_address_without_coordinates_keeps_the_valuation(client):
    home = create_home(client)

    assert update_home(client, home, address=home["address"])["valuation"] == home["valuation"]
