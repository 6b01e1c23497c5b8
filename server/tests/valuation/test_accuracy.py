import pytest

from benchmarks.quick_estimate import measure_accuracy
from dev.appraisal_fitting.scenarios import remove_details
from tests.support.real_listings import require_listings


@pytest.fixture(scope="module")
def accuracies():
    listings = require_listings()
    return {
        "details": measure_accuracy(listings),
        "area_only": measure_accuracy([remove_details(listing) for listing in listings]),
    }


@pytest.mark.parametrize("input_name", ["details", "area_only"])
def test_the_range_covers_four_listings_in_five(accuracies, input_name):
    assert accuracies[input_name].range_coverage == pytest.approx(0.8, abs=0.02)


def test_details_reduce_the_median_error(accuracies):
    assert accuracies["details"].median_error < 0.14 < accuracies["area_only"].median_error
