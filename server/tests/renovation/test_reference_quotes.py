from decimal import Decimal

import pytest

from benchmarks.renovation_quote import REFERENCE_PLANS, compare_with_reference
from soglia.core.tables import read_table
from soglia.renovation.parameters import PRICE_LIST
from tests.support.cities import require_city_directory

UNITS_BY_OFFICIAL_NAME = {"mq": "m2", "mc": "m3", "cad": "each", "ton": "tonne", "m": "m"}


@pytest.fixture
def price_list_directory():
    directory = require_city_directory("rome") / "price_list"
    if not directory.exists():
        pytest.skip("CITY_DATA_DIRECTORY has no price list")
    return directory


@pytest.mark.parametrize("quote_name", REFERENCE_PLANS)
def test_works_are_within_3_percent_of_the_trial_quote(price_list_directory, quote_name):
    assert abs(compare_with_reference(price_list_directory, quote_name).relative_difference) < 0.03


def test_every_unit_and_price_is_the_official_one(price_list_directory):
    rows = read_table(price_list_directory / "renovation_items.csv", ["code", "unit", "price_eur"])
    expected = {
        row.get_text("code"): (
            UNITS_BY_OFFICIAL_NAME[row.get_text("unit")],
            Decimal(row.get_text("price_eur")),
        )
        for row in rows
        if row.get_text("code") in PRICE_LIST.items
    }

    assert {code: (item.unit, item.price) for code, item in PRICE_LIST.items.items()} == expected
