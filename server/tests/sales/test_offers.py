from datetime import timedelta

import pytest
import time_machine

from soglia.core.clock import get_current_time
from tests.support.chats import list_messages, open_chat
from tests.support.concurrency import run_concurrently
from tests.support.listings import get_own_listing, post_listing_action, update_listing
from tests.support.sales import (
    get_error,
    get_negotiation,
    list_offer_statuses,
    make_offer,
    post_offer,
    post_offer_action,
    start_sale,
)


@pytest.fixture
def offer(buyer, chat):
    return make_offer(buyer, chat)


def test_accepted_counter_offer_sets_the_terms_of_the_sale(seller, buyer, chat, offer):
    counter_offer = make_offer(
        seller, chat, counteredOfferId=offer["id"], amountEur=290_000, hasMortgageCondition=True
    )

    [sale] = post_offer_action(buyer, chat, counter_offer, "accept").json["sales"]

    assert (sale["priceEur"], sale["hasMortgageCondition"]) == (290_000, True)
    assert list_offer_statuses(seller, chat) == ["countered", "accepted"]
    assert [(item["event"], item["subjectId"]) for item in list_messages(buyer, chat)["items"]] == [
        ("offer_accepted", counter_offer["id"]),
        ("offer_countered", counter_offer["id"]),
        ("offer_made", offer["id"]),
    ]


def test_repeated_offer_is_stored_once(buyer, chat, offer):
    response = post_offer(buyer, chat, id=offer["id"], amountEur=1000)

    assert response.json["offers"] == [offer]
    assert len(list_messages(buyer, chat)["items"]) == 1


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("accept", "accepted"), ("decline", "declined"), ("withdraw", "withdrawn")],
)
def test_repeated_answer_appends_one_event(seller, buyer, chat, offer, action, expected_status):
    client = buyer if action == "withdraw" else seller

    responses = [post_offer_action(client, chat, offer, action) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert list_offer_statuses(buyer, chat) == [expected_status]
    events = [item["event"] for item in list_messages(buyer, chat)["items"]]
    assert events == [f"offer_{expected_status}", "offer_made"]


def test_each_operation_belongs_to_one_side(seller, buyer, chat, offer):
    responses = [
        post_offer(seller, chat),
        post_offer(buyer, chat, counteredOfferId=offer["id"]),
        post_offer_action(buyer, chat, offer, "accept"),
        post_offer_action(buyer, chat, offer, "decline"),
        post_offer_action(seller, chat, offer, "withdraw"),
    ]

    assert {get_error(response) for response in responses} == {(409, "wrong_side")}


def test_thread_has_one_open_offer(buyer, chat, offer):
    assert get_error(post_offer(buyer, chat)) == (409, "offer_already_open")


def test_withdrawn_offer_cannot_be_accepted(seller, buyer, chat, offer):
    post_offer_action(buyer, chat, offer, "withdraw")

    assert get_error(post_offer_action(seller, chat, offer, "accept")) == (409, "offer_not_open")


def test_expired_offer_cannot_be_accepted_but_can_be_replaced(seller, buyer, chat, offer):
    with time_machine.travel(get_current_time() + timedelta(days=7)):
        response = post_offer_action(seller, chat, offer, "accept")
        make_offer(buyer, chat)

        assert get_error(response) == (409, "offer_expired")
        assert list_offer_statuses(seller, chat) == ["expired", "open"]


@pytest.mark.parametrize("fields", [{"amountEur": 0}, {"validityDays": 0}, {"validityDays": 31}])
def test_invalid_offer_names_the_field(buyer, chat, fields):
    assert post_offer(buyer, chat, **fields).json["fields"].keys() == fields.keys()


def test_offer_of_another_thread_is_not_found(create_buyer, listing, offer):
    other_buyer = create_buyer()
    other_chat = open_chat(other_buyer, listing)

    assert post_offer_action(other_buyer, other_chat, offer, "withdraw").status_code == 404
    assert post_offer(other_buyer, other_chat, id=offer["id"]).status_code == 404
    assert get_negotiation(other_buyer, other_chat)["offers"] == []


def test_one_of_two_concurrent_acceptances_wins(seller, create_buyer, listing):
    buyers = [create_buyer(), create_buyer()]
    chats = [open_chat(buyer, listing) for buyer in buyers]
    counter_offers = [
        make_offer(seller, chat, counteredOfferId=make_offer(buyer, chat)["id"])
        for buyer, chat in zip(buyers, chats, strict=True)
    ]

    responses = run_concurrently(
        lambda arguments: post_offer_action(*arguments, "accept"),
        list(zip(buyers, chats, counter_offers, strict=True)),
    )

    assert sorted(map(get_error, responses)) == [(200, None), (409, "listing_under_offer")]
    assert sorted(list_offer_statuses(seller, chat)[-1] for chat in chats) == ["accepted", "open"]
    assert get_own_listing(seller, listing)["status"] == "under_offer"


def test_thread_with_a_sale_in_progress_takes_no_offer(seller, buyer, chat):
    start_sale(seller, buyer, chat)

    assert get_error(post_offer(buyer, chat)) == (409, "sale_in_progress")


def test_acceptance_cannot_publish_a_held_listing(seller, chat, listing, offer):
    update_listing(seller, listing, priceEur=100_000)

    response = post_offer_action(seller, chat, offer, "accept")

    assert get_error(response) == (409, "listing_unavailable")
    assert get_own_listing(seller, listing)["status"] == "held"


def test_paused_listing_takes_no_offer(seller, buyer, chat, listing):
    post_listing_action(seller, listing, "pause")

    assert get_error(post_offer(buyer, chat)) == (409, "listing_unavailable")


def test_blocked_thread_allows_only_a_withdrawal(seller, buyer, chat, offer):
    buyer.put(f"/chats/{chat['id']}/block")

    assert post_offer_action(seller, chat, offer, "accept").status_code == 403
    assert post_offer_action(buyer, chat, offer, "withdraw").status_code == 200
    assert post_offer(buyer, chat).status_code == 403


def test_manual_sale_closes_open_offers(seller, buyer, chat, listing, offer):
    post_listing_action(seller, listing, "sold", soldPriceEur=295_000)

    assert list_offer_statuses(buyer, chat) == ["closed"]


def test_home_deletion_closes_open_offers(seller, buyer, chat, listing, offer):
    seller.delete(f"/homes/{listing['homeId']}")

    assert list_offer_statuses(buyer, chat) == ["closed"]


def test_account_deletion_closes_open_offers(seller, buyer, chat, offer):
    buyer.delete("/me")

    assert list_offer_statuses(seller, chat) == ["closed"]


def test_query_count_does_not_grow_with_the_offers(buyer, chat, offer, record_queries):
    with record_queries() as expected_statements:
        get_negotiation(buyer, chat)
    for _ in range(3):
        post_offer_action(buyer, chat, offer, "withdraw")
        offer = make_offer(buyer, chat)

    with record_queries() as statements:
        get_negotiation(buyer, chat)

    assert len(statements) == len(expected_statements)
