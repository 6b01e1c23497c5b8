import pytest

from soglia.accounts.models import Role
from tests.support.chats import get_chat, open_chat
from tests.support.listings import create_published_listing, post_listing_action
from tests.support.moderation import decide_oldest_case, post_report
from tests.support.visits import book_visit, get_future_time, list_visits, post_proposal


@pytest.fixture(params=["sold", "withdrawn", "removed", "suspended", "blocked"])
def restrict_thread(request, create_client, buyer, seller, listing, chat):
    def uphold_report(action):
        post_report(buyer, "listing", listing["id"])
        decide_oldest_case(create_client(role=Role.MODERATOR), "reports", action, reason="scam")

    return {
        "sold": lambda: post_listing_action(seller, listing, "sold", soldPriceEur=290_000),
        "withdrawn": lambda: seller.delete(f"/homes/{listing['homeId']}"),
        "removed": lambda: uphold_report("remove_listing"),
        "suspended": lambda: uphold_report("suspend_user"),
        "blocked": lambda: seller.put(f"/chats/{chat['id']}/block"),
    }[request.param]


def list_statuses(client, chat):
    return [visit["status"] for visit in list_visits(client, chat)]


def test_restriction_cancels_the_visit_with_an_event(buyer, chat, confirmed_visit, restrict_thread):
    restrict_thread()

    assert list_statuses(buyer, chat) == ["cancelled"]
    assert get_chat(buyer, chat)["lastMessage"]["event"] == "visit_cancelled"


def test_location_is_withdrawn_before_the_job_runs(
    services, buyer, chat, confirmed_visit, restrict_thread
):
    services.job_queue.is_paused = True

    restrict_thread()

    assert list_visits(buyer, chat) == [{**confirmed_visit, "location": None}]


def test_sold_listing_rejects_a_proposal(buyer, seller, listing, chat):
    post_listing_action(seller, listing, "sold", soldPriceEur=290_000)

    assert post_proposal(buyer, chat).json["code"] == "listing_unavailable"


def test_paused_listing_keeps_its_visit(buyer, seller, listing, chat, confirmed_visit):
    post_listing_action(seller, listing, "pause")

    assert list_visits(buyer, chat) == [confirmed_visit]


def test_visit_of_the_sellers_other_listing_stays(buyer, seller, listing, confirmed_visit):
    other_chat = open_chat(buyer, create_published_listing(seller))
    book_visit(buyer, seller, other_chat, get_future_time(5))

    post_listing_action(seller, listing, "sold", soldPriceEur=290_000)

    assert list_statuses(buyer, other_chat) == ["confirmed"]


def test_deleting_the_seller_deletes_the_visit(buyer, seller, chat, confirmed_visit):
    seller.delete("/me")

    assert list_visits(buyer, chat) == []


def test_deleting_the_buyer_frees_the_time(buyer, seller, create_buyer, listing, chat):
    book_visit(seller, buyer, chat)
    other_buyer = create_buyer()

    buyer.delete("/me")

    assert book_visit(other_buyer, seller, open_chat(other_buyer, listing))["status"] == "confirmed"
