import pytest

from soglia.accounts.models import Role
from tests.support.buyers import add_favourite, save_search
from tests.support.chats import get_chat, list_messages, open_chat, post_chat, post_message
from tests.support.homes import update_home
from tests.support.listings import get_own_listing, update_listing
from tests.support.market import search_listing_ids
from tests.support.moderation import decide_oldest_case, post_report
from tests.support.sales import (
    get_error,
    get_latest_sale,
    get_negotiation,
    make_offer,
    post_cancellation,
    post_offer_action,
    put_confirmation,
    start_sale,
)
from tests.support.value_watch import list_alerts


def test_listing_leaves_search_but_opens_by_link(client, buyer, chat, listing, sale):
    assert search_listing_ids(client) == []
    assert client.get(f"/listings/{listing['id']}").json["status"] == "under_offer"
    assert add_favourite(client, listing)["listing"]["status"] == "under_offer"
    assert get_chat(buyer, chat)["listing"]["status"] == "under_offer"


def test_new_buyer_cannot_open_a_thread(create_buyer, listing, sale):
    assert get_error(post_chat(create_buyer(), listing)) == (409, "listing_unavailable")


def test_seller_cannot_change_the_price_or_status(seller, listing, sale):
    path = f"/listings/{listing['id']}"

    responses = [
        seller.patch(path, json={"priceEur": 310_000}),
        seller.post(f"{path}/pause"),
        seller.post(f"{path}/publish"),
        seller.post(f"{path}/sold", json={"soldPriceEur": 310_000}),
        seller.delete(f"/homes/{listing['homeId']}"),
    ]

    assert {get_error(response) for response in responses} == {(409, "listing_under_offer")}


def test_text_edit_keeps_the_status(seller, listing, sale):
    updated = update_listing(seller, listing, text="Bilocale", priceEur=listing["priceEur"])

    assert (updated["status"], updated["text"]) == ("under_offer", "Bilocale")


def test_other_offer_can_be_accepted_only_after_a_cancellation(
    seller, buyer, create_buyer, chat, listing
):
    other_buyer = create_buyer()
    other_chat = open_chat(other_buyer, listing)
    sale = start_sale(seller, buyer, chat)
    offer = make_offer(other_buyer, other_chat)

    assert post_message(other_buyer, other_chat).status_code == 201
    assert post_offer_action(seller, other_chat, offer, "accept").status_code == 409
    post_cancellation(seller, sale)
    assert post_offer_action(seller, other_chat, offer, "accept").status_code == 200


def test_cancellation_restores_the_listing_without_an_alert(client, buyer, listing, sale):
    save_search(client, alert=True)

    [cancelled] = post_cancellation(buyer, sale, "mortgage_refused").json["sales"]

    assert cancelled["status"] == "cancelled"
    assert (cancelled["cancelledBy"], cancelled["cancellationReason"]) == (
        "buyer",
        "mortgage_refused",
    )
    assert search_listing_ids(client) == [listing["id"]]
    assert list_alerts(client) == []


def test_repeated_cancellation_leaves_the_next_sale_in_progress(seller, buyer, chat, listing, sale):
    post_cancellation(buyer, sale)
    start_sale(seller, buyer, chat)

    post_cancellation(buyer, sale)

    statuses = [item["status"] for item in get_negotiation(buyer, chat)["sales"]]
    assert statuses == ["cancelled", "in_progress"]
    assert get_own_listing(seller, listing)["status"] == "under_offer"


def test_user_cannot_give_a_reason_of_the_server(buyer, sale):
    assert post_cancellation(buyer, sale, "account_deleted").status_code == 422


def test_blocked_thread_allows_only_a_cancellation(seller, buyer, chat, sale):
    buyer.put(f"/chats/{chat['id']}/block")

    assert put_confirmation(seller, sale, "proposal").status_code == 403
    assert post_cancellation(seller, sale).status_code == 200


@pytest.mark.parametrize(
    ("home_fields", "expected_status"),
    [({"areaM2": 160}, "held"), ({"energyClass": None}, "paused")],
)
def test_home_edit_is_checked_at_the_cancellation(
    seller, listing, sale, home_fields, expected_status
):
    update_home(seller, {"id": listing["homeId"]}, **home_fields)
    assert get_own_listing(seller, listing)["status"] == "under_offer"

    post_cancellation(seller, sale)

    assert get_own_listing(seller, listing)["status"] == expected_status


@pytest.mark.parametrize(
    ("action", "expected_status"), [("remove_listing", "removed"), ("suspend_user", "paused")]
)
def test_sanction_of_the_seller_cancels_the_sale(
    create_client, seller, buyer, chat, listing, sale, action, expected_status
):
    post_report(buyer, "listing", listing["id"])

    decide_oldest_case(create_client(role=Role.MODERATOR), "reports", action, reason="scam")

    assert get_latest_sale(buyer, chat)["cancellationReason"] == "listing_unavailable"
    assert get_own_listing(seller, listing)["status"] == expected_status


def test_deleting_the_buyer_restores_the_listing(seller, buyer, chat, listing, sale):
    assert buyer.delete("/me").status_code == 204

    assert get_latest_sale(seller, chat)["cancellationReason"] == "account_deleted"
    assert list_messages(seller, chat)["items"][0]["event"] == "sale_cancelled"
    assert get_own_listing(seller, listing)["status"] == "active"


def test_deleting_the_seller_cancels_the_sale(seller, buyer, chat, sale):
    assert seller.delete("/me").status_code == 204

    assert get_latest_sale(buyer, chat)["cancellationReason"] == "account_deleted"


def test_seller_listing_names_the_thread_until_the_sale_is_cancelled(seller, chat, listing, sale):
    assert get_own_listing(seller, listing)["saleThreadId"] == chat["id"]

    post_cancellation(seller, sale)

    assert get_own_listing(seller, listing)["saleThreadId"] is None
