from datetime import timedelta

import pytest
import time_machine

from soglia.core.clock import get_current_date, get_current_time
from tests.support.chats import list_messages, open_chat
from tests.support.database import dump_rows
from tests.support.expenses import build_bill_body
from tests.support.homes import update_home
from tests.support.listings import get_own_listing, post_listing_action
from tests.support.sales import (
    confirm_steps,
    get_error,
    get_latest_sale,
    list_offer_statuses,
    make_offer,
    patch_step,
    post_cancellation,
    start_sale,
)


@pytest.fixture
def home_path(listing):
    return f"/homes/{listing['homeId']}"


@pytest.fixture
def prefill(seller, buyer, chat, sale):
    confirm_steps(seller, buyer, sale)
    return get_latest_sale(buyer, chat)["buyerHome"]


def test_deed_sells_the_listing_and_the_home(seller, buyer, chat, listing, sale, home_path):
    seller.post(f"{home_path}/bills", json=build_bill_body())

    confirm_steps(seller, buyer, sale)

    sold_listing, home = get_own_listing(seller, listing), seller.get(home_path).json
    assert (sold_listing["status"], sold_listing["soldPriceEur"]) == ("sold", 280_000)
    assert (home["soldOn"], home["soldPriceEur"]) == (get_current_date().isoformat(), 280_000)
    assert len(seller.get(f"{home_path}/bills").json["items"]) == 1
    assert list_messages(seller, chat)["items"][0]["event"] == "sale_completed"


def test_deed_closes_the_offers_of_other_buyers(seller, buyer, create_buyer, chat, listing):
    other_buyer = create_buyer()
    other_chat = open_chat(other_buyer, listing)
    make_offer(other_buyer, other_chat, amountEur=250_000)

    confirm_steps(seller, buyer, start_sale(seller, buyer, chat))

    assert list_offer_statuses(other_buyer, other_chat) == ["closed"]
    assert list_messages(other_buyer, other_chat)["items"][0]["event"] == "offer_closed"
    assert "280000" not in other_buyer.get(f"/listings/{listing['id']}").text


@pytest.mark.parametrize(("planned_day", "expected_day"), [(2, 2), (9, 5)])
def test_sale_date_is_the_planned_date_unless_it_is_in_the_future(
    seller, buyer, chat, sale, planned_day, expected_day
):
    start_time = get_current_time().replace(hour=12)
    dates = [(start_time + timedelta(days=day)).date().isoformat() for day in range(10)]
    patch_step(buyer, sale, "deed", plannedOn=dates[planned_day])

    with time_machine.travel(start_time + timedelta(days=5)):
        confirm_steps(seller, buyer, sale)

    assert get_latest_sale(buyer, chat)["soldOn"] == dates[expected_day]


def test_prefill_creates_the_home_of_the_buyer(seller, buyer, chat, home_path, prefill):
    assert not get_latest_sale(buyer, chat)["isBuyerHomeAdded"]

    home = buyer.post("/homes", json=prefill).json

    seller_home = seller.get(home_path).json
    for field_name in ("address", "lat", "lng", "areaM2", "energyClass"):
        assert home[field_name] == seller_home[field_name]
    assert (home["purchasePriceEur"], home["purchaseDate"]) == (280_000, seller_home["soldOn"])
    assert home["soldOn"] is None
    assert get_latest_sale(buyer, chat)["isBuyerHomeAdded"]


def test_prefill_omits_the_finances_of_the_seller(seller, buyer, chat, listing, sale):
    update_home(seller, {"id": listing["homeId"]}, purchasePriceEur=123_456, ownershipSharePct=50)
    assert get_latest_sale(buyer, chat)["buyerHome"] is None

    confirm_steps(seller, buyer, sale)

    prefill = get_latest_sale(buyer, chat)["buyerHome"]
    assert 123_456 not in prefill.values()
    assert "ownershipSharePct" not in prefill


def test_seller_learns_nothing_of_the_home_of_the_buyer(seller, buyer, chat, prefill):
    buyer.post("/homes", json=prefill)

    sale = get_latest_sale(seller, chat)

    assert (sale["buyerHome"], sale["isBuyerHomeAdded"]) == (None, False)
    assert prefill["id"].encode() not in seller.get("/me/export").data


def test_prefill_outlives_the_home_and_account_of_the_seller(seller, buyer, chat, prefill):
    assert seller.delete("/me").status_code == 204

    assert get_latest_sale(buyer, chat)["buyerHome"] == prefill


def test_deleting_the_buyer_erases_the_prefill(app, buyer, prefill):
    buyer.delete("/me")

    assert [row for row in dump_rows(app) if prefill["id"] in row] == []


def test_deed_is_final(seller, listing, sale, home_path, prefill):
    new_listing_body = {"homeId": listing["homeId"], "priceEur": 300_000}

    assert get_error(post_cancellation(seller, sale)) == (409, "sale_ended")
    assert get_error(seller.delete(f"{home_path}/sale")) == (409, "home_sold")
    assert get_error(seller.post("/listings", json=new_listing_body)) == (409, "home_sold")


def test_manual_sale_marks_the_home_as_sold(seller, listing, home_path):
    post_listing_action(seller, listing, "sold", soldPriceEur=295_000)

    home = seller.get(home_path).json
    assert (home["soldPriceEur"], home["isSoldByDeed"]) == (295_000, False)


def test_undone_manual_sale_can_be_published_again(seller, listing, home_path):
    post_listing_action(seller, listing, "sold", soldPriceEur=295_000)

    home = seller.delete(f"{home_path}/sale").json

    assert (home["soldOn"], home["soldPriceEur"]) == (None, None)
    assert get_own_listing(seller, listing)["status"] == "paused"
    published = post_listing_action(seller, listing, "publish")
    assert (published["status"], published["soldAt"]) == ("active", None)
