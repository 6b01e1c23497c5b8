"""The real listings, which are not in the repository."""

from functools import cache

import pytest

from dev.appraisal_fitting.listings import LISTINGS_PATH, read_listings
from dev.cities import get_city_data_directory


@cache
def require_listings():
    directory = get_city_data_directory()
    if not (directory / LISTINGS_PATH).exists():
        pytest.skip("CITY_DATA_DIRECTORY has no listings")
    return read_listings(directory)
