from tests.support.homes import PIAZZA_DI_SPAGNA, PIGNETO
from tests.support.listings import create_published_listing
from tests.support.market import (
    ROME_VIEWPORT,
    build_square_viewport,
    post_filters,
    search_listing_ids,
)


def list_pins(client, viewport, **filters):
    return post_filters(client, "pins", viewport=viewport, **filters)["items"]


def publish_neighbours(seller):
    """Return the ids of two listings 400 m apart."""
    return [
        create_published_listing(seller, 300_000)["id"],
        create_published_listing(seller, 350_000, lat=PIGNETO["lat"] - 0.0036)["id"],
    ]


def test_a_wide_viewport_clusters_neighbours(client, seller):
    publish_neighbours(seller)
    [pin] = list_pins(client, ROME_VIEWPORT)
    assert (pin["count"], pin["listingId"], pin["priceEur"]) == (2, None, 300_000)


def test_a_narrow_viewport_separates_its_listings(client, seller):
    expected_ids = publish_neighbours(seller)
    create_published_listing(seller, 800_000, **PIAZZA_DI_SPAGNA)
    pins = list_pins(client, build_square_viewport(PIGNETO, 0.006))
    assert {pin["listingId"] for pin in pins} == set(expected_ids)


def test_a_clusters_bounds_find_its_listings(client, seller):
    expected_ids = publish_neighbours(seller)
    [pin] = list_pins(client, ROME_VIEWPORT)
    assert set(search_listing_ids(client, viewport=pin["bounds"])) == set(expected_ids)


def test_pins_follow_the_filters(client, seller):
    expected_id, _ = publish_neighbours(seller)
    [pin] = list_pins(client, ROME_VIEWPORT, maxPriceEur=300_000)
    assert pin["listingId"] == expected_id
