import pytest

from tests.support.listings import create_published_listing, get_own_listing, post_listing_action
from tests.support.market import post_filters


def test_a_listing_15_percent_below_its_zone_is_a_bargain(client, seller):
    create_published_listing(seller, 3400 * 80)
    assert post_filters(client, "search")["items"][0]["isBargain"] is True


@pytest.mark.parametrize(("path_suffix", "expected_count"), [("", 1), ("/match", 0)])
def test_only_the_detail_records_a_view(client, seller, path_suffix, expected_count):
    listing = create_published_listing(seller)
    client.get(f"/listings/{listing['id']}{path_suffix}")
    assert get_own_listing(seller, listing)["viewCount"] == expected_count


@pytest.mark.parametrize("path_suffix", ["", "/match"])
def test_only_the_seller_reads_a_paused_listing(client, seller, path_suffix):
    listing = post_listing_action(seller, create_published_listing(seller), "pause")
    path = f"/listings/{listing['id']}{path_suffix}"
    assert (seller.get(path).status_code, client.get(path).status_code) == (200, 404)


def test_a_sold_listing_is_readable_without_its_final_price(client, seller):
    listing = create_published_listing(seller)
    post_listing_action(seller, listing, "sold", soldPriceEur=287_654)
    response = client.get(f"/listings/{listing['id']}")
    assert response.json["status"] == "sold"
    assert "287654" not in response.text
