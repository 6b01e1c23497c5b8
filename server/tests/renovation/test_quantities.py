from decimal import Decimal

from soglia.renovation.parameters import PRICE_LIST
from soglia.renovation.plan import FinishLevel, RenovationWork
from tests.support.renovation import quote_works


def get_lines(quote, group_index=0):
    return {line.code: line for line in quote.groups[group_index].lines}


def test_a_socket_includes_trunk_line_chasing_and_plate():
    lines = get_lines(quote_works("wiring"))
    socket_count = lines["D1.02.1.a"].quantity

    assert lines["D1.02.2.b"].quantity == lines["D1.02.3"].quantity == socket_count == 30
    assert lines["D1.04.01.a"].quantity == socket_count + lines["D1.01.1.c"].quantity


def test_a_plasterboard_partition_has_a_frame_and_two_boards():
    lines = get_lines(quote_works("layout", finish="basic", area_m2=80))
    frame, boards = lines["A9.04.1.d"], lines["A9.04.4.e"]

    assert (frame.amount + boards.amount) / frame.quantity == Decimal("80.42")


def test_a_false_ceiling_has_a_frame_and_boards():
    [group] = quote_works("false_ceilings", area_m2=80).groups

    assert group.amount / group.lines[0].quantity == Decimal("77.66")


def test_disposal_is_carried_by_volume_and_transported_by_weight():
    disposal = quote_works("floors").groups[-1]

    assert [(float(line.quantity), line.unit) for line in disposal.lines] == [
        (5.1, "m3"),
        (8.16, "tonne"),
        (8.16, "tonne"),
    ]


def test_work_without_rubble_has_no_disposal():
    assert [group.name for group in quote_works("painting").groups] == ["painting"]


def test_heating_is_a_fixed_amount_plus_the_net_volume():
    lines = get_lines(quote_works("heating"))

    assert (lines["E02001a"].quantity, lines["E02001c"].quantity) == (1, 238)


def test_a_small_window_is_billed_at_the_minimum_area():
    lines = get_lines(quote_works("windows", rooms=0, bathrooms=2, includes_kitchen=False))

    assert (lines["A3.02.27"].quantity, lines["A16.02.2.c"].quantity) == (Decimal("1.8"), 3)


def test_interior_doors_are_priced_by_area_and_an_armoured_door_by_piece():
    groups = quote_works("doors", "entrance_door").groups

    assert [group.amount for group in groups] == [Decimal("2701.19"), Decimal("2072.75")]


def test_a_rebuilt_bathroom_floor_is_not_counted_twice():
    quote = quote_works("floors", "bathrooms")

    assert [get_lines(quote, index)["A7.03.03"].quantity for index in (0, 1)] == [79, 6]


def test_two_bathrooms_cost_twice_one():
    one, two = (quote_works("bathrooms", bathrooms=count).groups[0] for count in (1, 2))

    assert two.amount == 2 * one.amount


def test_a_note_states_its_assumption_in_the_notation_of_each_language():
    note = quote_works("heating").groups[0].note

    assert "2.8 m" in note.en
    assert "2,8 m" in note.it


def test_the_price_list_holds_exactly_the_items_in_use():
    quotes = [quote_works(*RenovationWork, finish=finish) for finish in FinishLevel]
    codes = {line.code for quote in quotes for group in quote.groups for line in group.lines}

    assert codes == set(PRICE_LIST.items)
