import pytest

from soglia.market.schemas import ListingSort
from tests.support.homes import PIGNETO, update_home
from tests.support.listings import create_published_listing
from tests.support.market import (
    ROME_VIEWPORT,
    build_square_area,
    build_square_viewport,
    post_filters,
    search_listing_ids,
    set_match_profile,
)

HALF_SIDE_DEGREES = 0.00015


@pytest.mark.parametrize(
    ("filter_name", "build_square"),
    [("drawnArea", build_square_area), ("viewport", build_square_viewport)],
)
def test_a_small_area_finds_the_public_point_and_not_the_entrance(
    client, seller, filter_name, build_square
):
    listing = create_published_listing(seller)
    public_ids, entrance_ids = (
        search_listing_ids(client, **{filter_name: build_square(center, HALF_SIDE_DEGREES)})
        for center in (listing, PIGNETO)
    )
    assert (public_ids, entrance_ids) == ([listing["id"]], [])


def test_a_profile_drawn_around_the_entrance_earns_no_points(client, seller):
    listing = create_published_listing(seller)
    set_match_profile(client, drawnArea=build_square_area(PIGNETO, HALF_SIDE_DEGREES))
    assert client.get(f"/listings/{listing['id']}").json["matchScore"] == 0


@pytest.mark.parametrize("template", ["Via del Pigneto {}", "{}", "{} pigneto"])
def test_the_street_filter_cannot_confirm_a_house_number(client, seller, template):
    create_published_listing(seller)
    assert search_listing_ids(client, street=template.format(83)) == search_listing_ids(
        client, street=template.format(85)
    )


def test_no_response_depends_on_the_position_within_a_cell(client, seller):
    listing, _ = create_published_listing(seller), create_published_listing(seller)
    set_match_profile(client, drawnArea=build_square_area(PIGNETO, HALF_SIDE_DEGREES))

    def fetch_responses():
        return [
            client.get(f"/listings/{listing['id']}").json,
            post_filters(client, "pins", viewport=ROME_VIEWPORT),
            post_filters(client, "pins", viewport=build_square_viewport(listing, 0.001)),
            *(post_filters(client, "search", sort=sort) for sort in ListingSort),
        ]

    expected_responses = fetch_responses()
    position = {"lat": listing["lat"] + 0.0005, "lng": listing["lng"] - 0.0005}
    update_home(seller, {"id": listing["homeId"]}, address="Via del Pigneto 120", **position)
    assert fetch_responses() == expected_responses
