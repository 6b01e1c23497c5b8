import math

import pytest
from hypothesis import given, settings
from hypothesis.strategies import floats

from soglia.listings.location import compute_cell_center, extract_street_name, project_point
from tests.support.homes import PIGNETO
from tests.support.listings import create_published_listing, post_listing_action, update_listing

points_in_italy = given(lat=floats(36, 47), lng=floats(6, 19))


def get_location(listing):
    return {name: listing[name] for name in ("address", "lat", "lng")}


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("Via del Pigneto 83", "Via del Pigneto"),
        ("Via del Pigneto, 83/A, int. 4, 00176 Roma", "Via del Pigneto"),
        ("Via del Pigneto n. 7 bis", "Via del Pigneto"),
        ("Via del Pigneto83", "Via del Pigneto"),
        ("Via XX Settembre 3", "Via XX Settembre"),
        ("Via del Pigneto 12 Maggio", "Via del Pigneto"),
        ("83 Via del Pigneto", None),
    ],
)
def test_a_street_name_omits_the_house_number(address, expected):
    assert extract_street_name(address) == expected


@pytest.mark.parametrize("suffix", ["", " 97", ", 97/A"])
@pytest.mark.parametrize(
    "street", ["Via 20 Settembre", "P.zza 1° Maggio", "Via Ragazzi del '99", "Via della Scala"]
)
def test_a_street_name_stays_complete(street, suffix):
    assert extract_street_name(street + suffix) == street


@pytest.mark.parametrize(
    "address",
    [
        "Palazzo Rossi, Via del Pigneto 83",
        "Via del Pigneto palazzina B int. 4",
        "Via del Pigneto citofono Rossi",
        "Via del Pigneto c/o Rossi",
        "Via del Pigneto (sopra la farmacia) 83",
    ],
)
def test_a_street_name_omits_the_building_and_the_resident(address):
    assert extract_street_name(address) == "Via del Pigneto"


@settings(derandomize=True, deadline=None)
@points_in_italy
def test_a_cell_center_is_within_half_a_diagonal(lat, lng):
    center = compute_cell_center(lat, lng)

    assert math.dist(project_point(lat, lng), project_point(*center)) < 142


@settings(derandomize=True, deadline=None)
@points_in_italy
def test_a_cell_center_is_its_own_cell_center(lat, lng):
    center = compute_cell_center(lat, lng)

    assert compute_cell_center(*center) == center


def test_homes_in_one_cell_have_the_same_public_location(client, listing):
    neighbor = create_published_listing(
        client, address="Via del Pigneto 90", lat=listing["lat"] + 0.0005, lng=listing["lng"]
    )

    assert get_location(neighbor) == get_location(listing)


def test_the_seller_can_show_the_exact_location(client, listing):
    assert get_location(update_listing(client, listing, showsExactLocation=True)) == PIGNETO


def test_the_seller_can_hide_the_exact_location_again(client, listing):
    update_listing(client, listing, showsExactLocation=True)

    hidden = update_listing(client, listing, showsExactLocation=False)

    assert get_location(hidden) == get_location(listing)


def test_a_sale_hides_the_exact_location(client, listing):
    update_listing(client, listing, showsExactLocation=True)

    sold = post_listing_action(client, listing, "sold", soldPriceEur=290_000)

    assert get_location(sold) == get_location(listing)
