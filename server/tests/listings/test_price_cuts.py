from datetime import UTC, datetime, timedelta

import pytest

from tests.support.listings import get_own_listing, post_listing_action, update_listing


@pytest.fixture(autouse=True)
def start_time(time_machine):
    """00:30 on 2 March in Rome."""
    time_machine.move_to(datetime(2027, 3, 1, 23, 30, tzinfo=UTC))


def apply_prices(client, listing, prices):
    """Return the price before the resulting recent cut, or None."""
    for price_eur in prices:
        update_listing(client, listing, priceEur=price_eur)
    cut = get_own_listing(client, listing)["recentPriceCut"]
    return cut and cut["previousPriceEur"]


@pytest.mark.parametrize(
    ("prices", "expected"),
    [
        ([297_000], 300_000),
        ([297_001], None),
        ([330_000, 300_000], None),
        ([330_000, 290_000], 300_000),
        ([290_000, 280_000], 290_000),
        ([290_000, 289_000], 300_000),
        ([290_000, 300_000], None),
    ],
)
def test_a_cut_is_one_percent_below_the_lowest_recent_price(client, listing, prices, expected):
    assert apply_prices(client, listing, prices) == expected


@pytest.mark.parametrize(("day_count", "expected"), [(29, None), (31, 330_000)])
def test_a_price_counts_for_thirty_days_after_its_replacement(
    client, listing, time_machine, day_count, expected
):
    time_machine.shift(timedelta(days=60))
    update_listing(client, listing, priceEur=330_000)
    time_machine.shift(timedelta(days=day_count))

    assert apply_prices(client, listing, [300_000]) == expected


@pytest.mark.parametrize(("utc_hour", "expected"), [(22, True), (23, False)])
def test_a_cut_is_recent_through_romes_fourteenth_day(
    client, listing, time_machine, utc_hour, expected
):
    update_listing(client, listing, priceEur=290_000)
    time_machine.move_to(datetime(2027, 3, 16, utc_hour, tzinfo=UTC))

    assert (get_own_listing(client, listing)["recentPriceCut"] is not None) is expected


def test_only_a_cut_sends_a_signal(client, listing, signal_names):
    apply_prices(client, listing, [330_000, 300_000, 290_000, 290_000])

    assert signal_names == ["price_cut"]


def test_a_drafts_earlier_price_is_no_reference(client, draft):
    update_listing(client, draft, priceEur=280_000)

    assert post_listing_action(client, draft, "publish")["recentPriceCut"] is None


def test_the_history_has_only_the_prices_that_buyers_saw(client, listing):
    post_listing_action(client, listing, "pause")
    apply_prices(client, listing, [250_000, 290_000])

    history = post_listing_action(client, listing, "publish")["priceHistory"]

    assert [point["priceEur"] for point in history] == [300_000, 290_000]
