import numpy as np
import pytest

from dev.appraisal_fitting.boosting import export_trees, train_booster
from dev.appraisal_fitting.ranges import fit_range_model
from dev.appraisal_fitting.regression import fit_regression
from soglia.appraisal.model.encoding import FEATURE_COLUMNS

ROW_COUNT = 200


@pytest.fixture
def generator():
    return np.random.default_rng(0)


def fit_zones(matrix, targets, zone_ids=("A",) * ROW_COUNT):
    terms = [{("zone", zone_id): 1.0} for zone_id in zone_ids]
    return fit_regression(matrix, [True, False], terms, {"zone": 1.0}, targets)


def test_exported_trees_predict_as_lightgbm_does(generator):
    matrix = generator.integers(-1, 4, (ROW_COUNT, len(FEATURE_COLUMNS))).astype(float)
    booster = train_booster(matrix, 0.3 * (matrix[:, 0] >= 0) + 0.1 * matrix[:, 1])
    assert export_trees(booster).predict(matrix) == pytest.approx(
        booster.predict(matrix), abs=0.005
    )


def test_the_regression_resists_an_outlier(generator):
    matrix = generator.normal(size=(ROW_COUNT, 2))
    targets = matrix @ [0.2, -0.1]
    targets[0] += 10
    assert fit_zones(matrix, targets).dense.coefficients == pytest.approx([0.2, -0.1], abs=0.002)


def test_a_constrained_coefficient_is_never_negative(generator):
    matrix = generator.normal(size=(ROW_COUNT, 2))
    assert fit_zones(matrix, matrix @ [-0.2, -0.1]).dense.coefficients[0] == 0


def test_a_term_of_fewer_than_five_listings_is_not_stored(generator):
    matrix = generator.normal(size=(ROW_COUNT, 2))
    regression = fit_zones(matrix, matrix[:, 0], ["A"] * (ROW_COUNT - 4) + ["B"] * 4)
    assert list(regression.term_coefficients["zone"]) == ["A"]


def test_the_range_ends_at_the_deciles_for_a_median_price(generator):
    ranges = fit_range_model(np.zeros((5000, 4)), generator.uniform(-0.25, 0.25, 5000))
    assert np.exp([ranges.low.intercept, ranges.high.intercept]) == pytest.approx(0.2, abs=0.01)
