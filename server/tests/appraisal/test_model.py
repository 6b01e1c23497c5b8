from dataclasses import replace
from decimal import Decimal
from statistics import median

import pytest

from soglia.appraisal.model.accuracy import get_accuracy
from soglia.appraisal.model.appraise import compute_appraisal
from soglia.appraisal.model.records import Comparable
from soglia.valuation.features import EnergyClass, HomeFeatures, PropertyType
from tests.support.located_homes import MILAN_FLAT, PIGNETO_FLAT, SPAGNA_FLAT, change_features
from tests.support.real_listings import require_listings


def compute_deltas(home, comparables=()):
    factors = compute_appraisal(home, comparables).estimate.factors
    return {factor["name"]: factor["delta_pct"] for factor in factors}


def compute_range_ratio(home):
    estimate = compute_appraisal(home).estimate
    return estimate.high / estimate.low


def create_comparable(price_ratio, meters_north=50):
    home = replace(PIGNETO_FLAT, lat=PIGNETO_FLAT.lat + meters_north / 111_195)
    return Comparable(home, home.base_value * Decimal(price_ratio))


def test_an_ordinary_flat_is_within_five_percent_of_the_zone_price():
    assert float(compute_appraisal(MILAN_FLAT).estimate.value) == pytest.approx(320_000, rel=0.05)


def test_the_sale_value_is_six_to_ten_percent_below_the_asking_price():
    appraisal = compute_appraisal(PIGNETO_FLAT)
    assert 0.90 <= appraisal.estimate.value / appraisal.asking_price <= 0.94


def test_unknown_features_have_no_factor():
    home = replace(PIGNETO_FLAT, features=HomeFeatures(Decimal(80)))
    assert list(compute_deltas(home)) == ["market", "location", "size"]


def test_unknown_features_widen_the_range():
    home = replace(PIGNETO_FLAT, features=HomeFeatures(Decimal(80)))
    assert compute_range_ratio(home) > compute_range_ratio(PIGNETO_FLAT)


def test_the_ground_floor_is_known():
    assert compute_deltas(change_features(PIGNETO_FLAT, floor=0))["floor"] < 0


def test_a_house_has_no_floor_or_lift_factor():
    house = change_features(PIGNETO_FLAT, property_type=PropertyType.HOUSE, lift=False)
    assert compute_deltas(house).keys().isdisjoint({"floor", "lift"})


def test_a_missing_lift_costs_more_on_a_higher_floor():
    second, fifth = (change_features(PIGNETO_FLAT, floor=floor, lift=False) for floor in (2, 5))
    assert compute_deltas(fifth)["lift"] < compute_deltas(second)["lift"] < 0


def test_class_a_adds_less_where_the_year_already_implies_it():
    old, recent = (
        change_features(PIGNETO_FLAT, year=year, energy_class=EnergyClass.A)
        for year in (1960, 2022)
    )
    assert compute_deltas(recent)["energy"] < compute_deltas(old)["energy"] / 2


@pytest.mark.parametrize(
    "home", [MILAN_FLAT, replace(PIGNETO_FLAT, lat=41.73, lng=12.28)], ids=["zone", "position"]
)
def test_location_adds_nothing_outside_the_fitted_area(home):
    assert not compute_appraisal(home).is_in_fitted_area
    assert "location" not in compute_deltas(home)


@pytest.mark.parametrize("home", [PIGNETO_FLAT, SPAGNA_FLAT])
def test_the_range_is_wider_outside_the_fitted_area(home):
    outside = replace(MILAN_FLAT, zone_eur_m2=home.zone_eur_m2)
    assert compute_range_ratio(outside) > compute_range_ratio(home)


def test_the_position_within_a_zone_changes_the_location_factor():
    moved = replace(PIGNETO_FLAT, lng=PIGNETO_FLAT.lng + 0.005)
    assert compute_deltas(moved)["location"] != compute_deltas(PIGNETO_FLAT)["location"]


def test_a_nearer_comparable_has_more_weight():
    near, far = (create_comparable("1.5", meters_north) for meters_north in (50, 600))
    assert (
        compute_deltas(PIGNETO_FLAT, [near])["comparables"]
        > compute_deltas(PIGNETO_FLAT, [far])["comparables"]
        > 0
    )


def test_a_cheap_comparable_lowers_the_value():
    assert compute_deltas(PIGNETO_FLAT, [create_comparable("0.7")])["comparables"] < 0


@pytest.mark.parametrize(("price_ratio", "meters_north"), [("0.5", 50), ("1.7", 50), ("1", 1100)])
def test_implausible_or_distant_listings_change_nothing(price_ratio, meters_north):
    listings = [create_comparable(price_ratio, meters_north)] * 6
    assert compute_appraisal(PIGNETO_FLAT, listings) == compute_appraisal(PIGNETO_FLAT)


def test_the_published_accuracy_meets_the_targets():
    assert get_accuracy().median_error_pct < 11.5
    assert 77 <= get_accuracy().range_coverage_pct <= 83


def test_the_error_on_the_training_listings_is_below_the_published_one():
    errors = [
        abs(compute_appraisal(listing.home).asking_price / listing.asking_price - 1)
        for listing in require_listings()[::10]
    ]
    assert 100 * median(errors) < get_accuracy().median_error_pct
