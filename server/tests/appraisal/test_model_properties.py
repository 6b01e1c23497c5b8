from dataclasses import replace
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from soglia.appraisal.model.appraise import compute_appraisal
from soglia.appraisal.model.encoding import AMENITY_FIELDS
from soglia.valuation.estimate import apply_deltas
from soglia.valuation.features import Condition, EnergyClass, HomeFeatures, PropertyType
from tests.support.located_homes import MILAN_FLAT, PIGNETO_FLAT, SPAGNA_FLAT, change_features

seeded = settings(derandomize=True, max_examples=50, deadline=None, database=None)
homes = st.builds(
    replace,
    st.sampled_from([PIGNETO_FLAT, SPAGNA_FLAT, MILAN_FLAT]),
    features=st.builds(
        HomeFeatures,
        area_m2=st.decimals(15, 200, places=2) | st.decimals(15, 2000, places=2),
        property_type=st.none() | st.sampled_from(PropertyType),
        rooms=st.none() | st.integers(1, 8),
        bathrooms=st.none() | st.integers(0, 5),
        floor=st.none() | st.integers(-3, 12),
        year=st.none() | st.integers(1800, 2030),
        condition=st.none() | st.sampled_from(Condition),
        energy_class=st.none() | st.sampled_from(EnergyClass),
        **dict.fromkeys(["lift", *AMENITY_FIELDS], st.none() | st.booleans()),
    ),
)


def compute_value(home, **changes):
    return compute_appraisal(change_features(home, **changes)).estimate.value


@seeded
@given(home=homes)
def test_the_factors_multiply_to_the_value(home):
    estimate = compute_appraisal(home).estimate
    deltas = [factor["delta_pct"] for factor in estimate.factors]
    assert apply_deltas(home.features.area_m2 * home.zone_eur_m2, deltas) == estimate.value


@pytest.mark.parametrize(
    ("field", "ascending_values"),
    [
        (
            "condition",
            [Condition.TO_RENOVATE, Condition.GOOD, None, Condition.RENOVATED, Condition.NEW],
        ),
        ("energy_class", list(reversed(EnergyClass))),
        ("rooms", [1, 2, 3, 4, 5, 6]),
        ("bathrooms", [0, 1, 2, 3, 4]),
        *((field, [False, None, True]) for field in ["lift", *AMENITY_FIELDS]),
    ],
)
@seeded
@given(home=homes)
def test_a_better_feature_never_lowers_the_value(field, ascending_values, home):
    values = [compute_value(home, **{field: value}) for value in ascending_values]
    assert values == sorted(values)


@seeded
@given(home=homes)
def test_more_area_never_lowers_the_value(home):
    areas = [home.features.area_m2 + Decimal(extra) for extra in ("0", "0.01", "1", "5", "50")]
    values = [compute_value(home, area_m2=area) for area in areas]
    assert values == sorted(values)


@seeded
@given(home=homes)
def test_an_amenity_factor_is_positive(home):
    factors = compute_appraisal(home).estimate.factors
    assert all(factor["delta_pct"] > 0 for factor in factors if factor["name"] in AMENITY_FIELDS)


@seeded
@given(home=homes)
def test_the_factors_do_not_depend_on_the_zone_price(home):
    repriced = replace(home, zone_eur_m2=home.zone_eur_m2 * Decimal("1.1"))
    assert compute_appraisal(repriced).estimate.factors == compute_appraisal(home).estimate.factors


@seeded
@given(home=homes)
def test_each_range_contains_its_price(home):
    appraisal = compute_appraisal(home)
    assert 0 < appraisal.estimate.low < appraisal.estimate.value < appraisal.estimate.high
    assert appraisal.asking_price_low < appraisal.asking_price < appraisal.asking_price_high
