import pytest

from benchmarks.quick_estimate import LISTINGS_PATH, measure_accuracy, read_listings, remove_details
from tests.support.cities import require_city_directory


@pytest.fixture(scope="module")
def accuracies():
    rome_directory = require_city_directory("rome")
    if not (rome_directory / LISTINGS_PATH).exists():
        pytest.skip("CITY_DATA_DIRECTORY has no listings")
    listings = read_listings(rome_directory)
    return {
        "details": measure_accuracy(listings),
        "area_only": measure_accuracy([remove_details(listing) for listing in listings]),
    }


@pytest.mark.parametrize("input_name", ["details", "area_only"])
def test_the_range_covers_four_listings_in_five(accuracies, input_name):
    assert accuracies[input_name].range_coverage == pytest.approx(0.8, abs=0.02)


def test_details_reduce_the_median_error(accuracies):
    assert accuracies["details"].median_error < 0.14 < accuracies["area_only"].median_error
