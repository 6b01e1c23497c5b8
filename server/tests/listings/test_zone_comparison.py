import pytest

from tests.support.listings import create_published_listing, post_listing_action, update_listing


@pytest.mark.parametrize(
    ("price_eur", "expected"), [(272_000, True), (288_000, True), (288_001, False)]
)
def test_a_bargain_is_at_least_ten_percent_below_the_zone(client, price_eur, expected):
    assert create_published_listing(client, price_eur)["isBargain"] is expected


@pytest.mark.parametrize(
    ("price_eur", "home_fields", "expected"),
    [
        (272_000, {"floor": -1}, "basement"),
        (272_000, {"condition": "to_renovate", "floor": 0}, "needs_renovation"),
        (272_000, {"floor": 0}, "ground_floor"),
        (272_000, {"floor": 4, "lift": False}, "high_floor_without_lift"),
        (272_000, {"floor": 4}, None),
        (320_000, {"floor": -1}, None),
    ],
)
def test_a_bargain_carries_its_likely_reason(client, price_eur, home_fields, expected):
    assert create_published_listing(client, price_eur, **home_fields)["bargainReason"] == expected


def test_the_price_per_square_meter_is_compared_with_the_zone(client):
    listing = create_published_listing(client, 272_000)

    assert (listing["priceEurM2"], listing["zoneDifferencePct"]) == (3400, -15)


def test_the_gross_yield_is_a_year_of_the_zones_rent(listing):
    assert listing["grossYieldPct"] == 4.8


@pytest.mark.parametrize(("price_eur", "expected"), [(192_000, "held"), (192_001, "active")])
def test_a_listing_forty_percent_below_the_zone_is_held(client, price_eur, expected):
    assert create_published_listing(client, price_eur)["status"] == expected


def test_a_held_publication_sends_no_signal(client, signal_names):
    create_published_listing(client, 192_000)

    assert signal_names == []


def test_a_cut_to_the_review_threshold_is_held_without_a_signal(client, listing, signal_names):
    assert update_listing(client, listing, priceEur=192_000)["status"] == "held"
    assert signal_names == []


def test_a_price_changed_while_paused_is_checked_on_resuming(client, listing):
    post_listing_action(client, listing, "pause")
    update_listing(client, listing, priceEur=192_000)

    assert post_listing_action(client, listing, "publish")["status"] == "held"


def test_a_corrected_price_releases_a_held_listing(client, signal_names):
    listing = update_listing(client, create_published_listing(client, 30_000), priceEur=300_000)

    assert (listing["status"], signal_names) == ("active", ["published"])
    assert [point["priceEur"] for point in listing["priceHistory"]] == [300_000]


def test_a_sale_does_not_publish_a_held_price(client, listing):
    update_listing(client, listing, priceEur=100_000)

    assert post_listing_action(client, listing, "sold", soldPriceEur=290_000)["priceEur"] == 300_000
