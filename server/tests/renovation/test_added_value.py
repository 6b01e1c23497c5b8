import pytest

from soglia.renovation.added_value import FULL_RENOVATION_WORKS
from soglia.renovation.plan import RenovationWork
from tests.support.renovation import quote_works


@pytest.mark.parametrize(
    ("condition", "expected"),
    [("to_renovate", 57_000), ("good", 34_000), (None, 34_000), ("renovated", 0), ("new", 0)],
)
def test_a_full_renovation_adds_the_gap_to_the_renovated_factor(condition, expected):
    assert quote_works(*FULL_RENOVATION_WORKS, condition=condition).added_value.amount == expected


def test_partial_work_adds_its_share_of_the_full_cost():
    added_value = quote_works("bathrooms").added_value

    assert added_value.renovated_share == pytest.approx(0.11, abs=0.01)
    assert added_value.amount == pytest.approx(3900, abs=200)


def test_one_room_adds_less_than_the_whole_home():
    one_room = quote_works("floors", area_m2=25, rooms=1, bathrooms=0, includes_kitchen=False)

    assert one_room.added_value.amount < quote_works("floors").added_value.amount / 3


def test_nothing_adds_more_than_a_full_renovation():
    quote = quote_works(*RenovationWork, finish="premium", area_m2=500, rooms=12, bathrooms=4)

    assert quote.added_value.renovated_share == 1


def test_extras_alone_add_nothing():
    assert quote_works("air_conditioning", "false_ceilings").added_value.amount == 0


def test_added_value_is_null_without_a_valuation():
    assert quote_works("floors", current_value=None).added_value is None
