import pytest

from tests.support.listings import (
    create_published_listing,
    get_own_listing,
    post_listing_action,
    update_listing,
)
from tests.support.moderation import decide_oldest_case, post_report


@pytest.fixture
def removed_listing(moderator, buyer, listing):
    post_report(buyer, "listing", listing["id"])
    decide_oldest_case(moderator, "reports", "remove_listing", reason="agency", note="Ha un logo")
    return listing


def test_removed_listing_is_hidden_from_buyers(buyer, removed_listing):
    assert buyer.get(f"/listings/{removed_listing['id']}").status_code == 404


def test_seller_reads_the_removal_reason(seller, removed_listing):
    listing = get_own_listing(seller, removed_listing)

    assert (listing["removalReason"], listing["removalNote"]) == ("agency", "Ha un logo")


def test_edit_leaves_the_listing_removed(seller, removed_listing):
    assert update_listing(seller, removed_listing, text="Da privato.")["status"] == "removed"


def test_resubmitted_listing_needs_an_approval(moderator, seller, removed_listing):
    assert post_listing_action(seller, removed_listing, "publish")["status"] == "held"

    decide_oldest_case(moderator, "listings", "approve_listing")

    assert update_listing(seller, removed_listing, text="Da privato.")["status"] == "active"


def test_marking_as_sold_cannot_make_it_public(seller, removed_listing):
    post_listing_action(seller, removed_listing, "publish")

    response = seller.post(f"/listings/{removed_listing['id']}/sold", json={"soldPriceEur": 1000})

    assert response.status_code == 409


def test_listing_of_a_recreated_home_is_held(seller, removed_listing):
    seller.delete(f"/homes/{removed_listing['homeId']}")

    assert create_published_listing(seller)["status"] == "held"


def test_sold_listing_can_be_removed(moderator, seller, buyer, listing):
    post_listing_action(seller, listing, "sold", soldPriceEur=290_000)
    post_report(buyer, "listing", listing["id"])

    decide_oldest_case(moderator, "reports", "remove_listing", reason="misleading")

    assert buyer.get(f"/listings/{listing['id']}").status_code == 404
