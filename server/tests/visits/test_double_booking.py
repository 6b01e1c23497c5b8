from contextlib import suppress
from threading import Barrier, BrokenBarrierError

import pytest

from soglia.accounts.models import PassportStatus
from soglia.visits import service
from tests.support.chats import open_chat
from tests.support.concurrency import run_concurrently
from tests.support.listings import create_published_listing
from tests.support.visits import (
    book_visit,
    get_future_time,
    post_confirmation,
    post_proposal,
    post_visit_action,
    propose_visit,
)


@pytest.fixture
def other_buyer(create_buyer):
    return create_buyer()


@pytest.fixture
def other_chat(other_buyer, listing):
    return open_chat(other_buyer, listing)


@pytest.fixture
def interleave_overlap_checks(monkeypatch):
    """Return a function that makes two unserialized requests both check before either writes."""
    barrier, check_no_overlap = Barrier(2), service.check_no_overlap

    def check_then_wait(*arguments):
        check_no_overlap(*arguments)
        with suppress(BrokenBarrierError):
            barrier.wait(timeout=0.5)

    return lambda: monkeypatch.setattr(service, "check_no_overlap", check_then_wait)


@pytest.mark.parametrize(
    ("offset_minutes", "expected_status"), [(-30, 200), (-29, 409), (0, 409), (29, 409), (30, 200)]
)
def test_sellers_visits_cannot_overlap(
    seller, other_buyer, other_chat, confirmed_visit, offset_minutes, expected_status
):
    proposal = propose_visit(other_buyer, other_chat, get_future_time(minutes=offset_minutes))

    assert post_confirmation(seller, proposal).status_code == expected_status


def test_buyers_conflict_reveals_nothing_of_the_other_visit(buyer, seller, chat, client):
    other_proposal = propose_visit(buyer, open_chat(buyer, create_published_listing(client)))
    book_visit(buyer, seller, chat)

    assert post_confirmation(client, other_proposal).json == {
        "code": "visit_time_taken",
        "message": "The time overlaps another confirmed visit",
        "fields": {},
    }


def test_visit_as_a_seller_conflicts_with_one_as_a_buyer(
    seller, client, confirmed_visit, update_user
):
    update_user(seller, passport_status=PassportStatus.VERIFIED)
    other_chat = open_chat(seller, create_published_listing(client))

    assert post_confirmation(seller, propose_visit(client, other_chat)).status_code == 409


def test_proposal_cannot_overlap_the_proposers_own_visit(seller, other_chat, confirmed_visit):
    response = post_proposal(seller, other_chat, get_future_time(1), get_future_time())

    assert response.json["code"] == "visit_time_taken"


def test_cancellation_frees_the_time(buyer, seller, other_buyer, other_chat, confirmed_visit):
    post_visit_action(buyer, confirmed_visit, "cancel")

    assert book_visit(other_buyer, seller, other_chat)["startsAt"] == confirmed_visit["startsAt"]


def test_one_of_two_buyers_concurrent_confirmations_succeeds(
    seller, buyer, chat, other_buyer, other_chat, interleave_overlap_checks
):
    requests = [
        (buyer, propose_visit(seller, chat)),
        (other_buyer, propose_visit(seller, other_chat)),
    ]
    interleave_overlap_checks()

    responses = run_concurrently(lambda request: post_confirmation(*request), requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_one_of_two_sellers_concurrent_confirmations_succeeds(
    seller, buyer, proposal, client, interleave_overlap_checks
):
    other_proposal = propose_visit(buyer, open_chat(buyer, create_published_listing(client)))
    requests = [(seller, proposal), (client, other_proposal)]
    interleave_overlap_checks()

    responses = run_concurrently(lambda request: post_confirmation(*request), requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
