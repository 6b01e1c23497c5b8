from dataclasses import replace
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from soglia.valuation.estimate import apply_deltas
from soglia.valuation.features import Condition, EnergyClass, HomeFeatures, PropertyType
from soglia.valuation.quick_estimate import compute_quick_estimate

ZONE_EUR_M2 = Decimal(4000)
BASE_VALUE = 320_000

any_features = st.builds(
    HomeFeatures,
    area_m2=st.integers(15, 2000).map(Decimal),
    property_type=...,
    bathrooms=st.none() | st.integers(0, 5),
    floor=st.none() | st.integers(-3, 12),
    lift=...,
    year=st.none() | st.integers(1900, 2030),
    condition=...,
    energy_class=...,
    garden=...,
)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=30)


def estimate_flat(**features):
    return compute_quick_estimate(HomeFeatures(Decimal(80), **features), ZONE_EUR_M2)


def test_factors_multiply():
    assert apply_deltas(Decimal(BASE_VALUE), [5, -20, -3]) == 260_736


def test_unknown_features_leave_the_base_value():
    estimate = estimate_flat()

    assert (estimate.value, estimate.factors) == (BASE_VALUE, [])


def test_the_ground_floor_is_a_known_floor():
    assert estimate_flat(floor=0).factors == [{"name": "floor", "delta_pct": -8.2}]


def test_only_a_lift_known_to_be_missing_lowers_the_value():
    with_lift, unknown, without_lift = (
        estimate_flat(floor=4, lift=lift).value for lift in (True, None, False)
    )

    assert with_lift == unknown > without_lift


def test_a_house_has_no_floor_or_lift_factor():
    estimate = estimate_flat(property_type=PropertyType.HOUSE, floor=2, lift=False)

    assert [factor["name"] for factor in estimate.factors] == ["property_type"]


@pytest.mark.parametrize("floor", [1, 2, 3])
@pytest.mark.parametrize("energy_class", [None, EnergyClass.E, EnergyClass.F, EnergyClass.G])
def test_an_ordinary_flat_is_within_five_percent_of_the_base_value(floor, energy_class):
    estimate = estimate_flat(
        floor=floor,
        lift=True,
        year=1965,
        condition=Condition.GOOD,
        energy_class=energy_class,
        bathrooms=1,
        balcony=True,
    )

    assert float(estimate.value) == pytest.approx(BASE_VALUE, rel=0.05)


def test_a_new_class_a_home_stays_within_the_measured_new_build_premium():
    # Rome 2023: new condition times built since 2015, fitted without an energy term.
    measured_multiplier = 1.175 * 1.221

    estimate = estimate_flat(condition=Condition.NEW, year=2024, energy_class=EnergyClass.A4)

    assert estimate.value <= BASE_VALUE * measured_multiplier


@pytest.mark.parametrize(
    ("feature_name", "worst_to_best"),
    [
        ("lift", [False, True]),
        ("condition", list(Condition)),
        ("energy_class", list(reversed(EnergyClass))),
        ("bathrooms", range(5)),
        ("area_m2", [Decimal(area) for area in range(15, 200, 5)]),
        *((name, [False, True]) for name in ("balcony", "terrace", "garden", "cellar", "parking")),
    ],
)
@seeded
@given(features=any_features)
def test_an_improvement_never_lowers_the_value(feature_name, worst_to_best, features):
    values = [
        compute_quick_estimate(replace(features, **{feature_name: level}), ZONE_EUR_M2).value
        for level in worst_to_best
    ]

    assert values == sorted(values)


@seeded
@given(features=any_features)
def test_the_range_contains_the_value(features):
    estimate = compute_quick_estimate(features, Decimal(1000))

    assert 0 < estimate.low < estimate.value < estimate.high
