import pytest

from soglia.accounts.models import PassportStatus
from soglia.chats import rate_limits
from tests.support.chats import open_chat, post_chat
from tests.support.concurrency import run_concurrently
from tests.support.homes import create_home
from tests.support.listings import (
    create_draft,
    create_published_listing,
    get_own_listing,
    post_listing_action,
)


@pytest.mark.parametrize("status", ["none", "pending", "rejected"])
def test_an_unverified_buyer_is_refused(create_client, listing, status):
    response = post_chat(create_client(passport_status=PassportStatus(status)), listing)

    assert (response.status_code, response.json["code"]) == (403, "passport_required")


def test_concurrent_requests_open_one_thread(buyer, listing):
    chats = run_concurrently(lambda _: open_chat(buyer, listing), range(4))

    assert len({chat["id"] for chat in chats}) == 1


def test_each_buyer_counts_as_one_contact(create_buyer, buyer, seller, listing):
    for client in (buyer, buyer, create_buyer()):
        open_chat(client, listing)

    assert get_own_listing(seller, listing)["contactCount"] == 2


def test_a_seller_cannot_open_a_thread_about_their_own_listing(seller, listing):
    response = post_chat(seller, listing)

    assert (response.status_code, response.json["code"]) == (409, "own_listing")


def test_a_draft_is_not_found(buyer, seller):
    assert post_chat(buyer, create_draft(seller, create_home(seller))).status_code == 404


def test_a_paused_listing_takes_no_new_thread(buyer, seller, listing):
    post_listing_action(seller, listing, "pause")

    assert post_chat(buyer, listing).json["code"] == "listing_unavailable"


def test_an_existing_thread_opens_while_its_listing_is_paused(buyer, seller, listing, chat):
    post_listing_action(seller, listing, "pause")

    assert open_chat(buyer, listing)["id"] == chat["id"]


def test_new_threads_are_rate_limited(buyer, seller, chat, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_THREADS_PER_DAY", 1)

    response = post_chat(buyer, create_published_listing(seller))

    assert (response.status_code, response.json["code"]) == (429, "too_many_chats")
