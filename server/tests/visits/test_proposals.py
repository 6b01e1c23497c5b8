from datetime import timedelta

import pytest
import time_machine

from soglia.chats import rate_limits
from tests.support.chats import list_messages, open_chat, send_message
from tests.support.concurrency import run_concurrently
from tests.support.sockets import connect_socket, list_events
from tests.support.visits import (
    book_visit,
    get_future_time,
    list_visits,
    post_proposal,
    post_visit_action,
    propose_visit,
)


def test_counterpart_sees_the_times_in_ascending_order(buyer, seller, chat):
    times = [get_future_time(days) for days in (1, 2, 3)]

    propose_visit(buyer, chat, *reversed(times))

    [visit] = list_visits(seller, chat)
    assert (visit["status"], visit["proposedTimes"]) == ("proposed", times)


def test_proposal_reaches_the_counterparts_socket(app, buyer, seller, chat):
    socket = connect_socket(app, seller.access_token)

    visit = propose_visit(buyer, chat)

    (_, message), invalidation = list_events(socket)
    assert (message["event"], message["subjectId"]) == ("visit_proposed", visit["id"])
    assert invalidation == ("invalidate", {"tags": ["visits"]})


@pytest.mark.parametrize(
    "times",
    [
        [],
        [get_future_time(days) for days in (1, 2, 3, 4)],
        [get_future_time(), get_future_time()],
        [get_future_time(61)],
        ["9999-12-31T23:59:00-12:00"],
        [get_future_time().removesuffix("Z")],
    ],
    ids=["none", "four", "duplicate", "beyond the horizon", "overflow", "no offset"],
)
def test_invalid_times_are_422(buyer, chat, times):
    assert post_proposal(buyer, chat, times=times).status_code == 422


def test_passed_time_is_rejected(buyer, chat):
    response = post_proposal(buyer, chat, get_future_time(), get_future_time(-1))

    assert (response.status_code, response.json["code"]) == (409, "visit_time_passed")


def test_repeated_id_returns_the_stored_visit(buyer, chat, proposal):
    assert propose_visit(buyer, chat, id=proposal["id"]) == proposal
    assert len(list_messages(buyer, chat)["items"]) == 1


def test_id_of_another_users_visit_is_409(create_buyer, listing, proposal):
    other_buyer = create_buyer()

    response = post_proposal(other_buyer, open_chat(other_buyer, listing), id=proposal["id"])

    assert (response.status_code, response.json["code"]) == (409, "visit_id_conflict")


def test_confirmed_visit_prevents_another_proposal(buyer, chat, confirmed_visit):
    assert post_proposal(buyer, chat, get_future_time(5)).json["code"] == "visit_already_open"


def test_one_of_two_concurrent_proposals_succeeds(buyer, seller, chat):
    responses = run_concurrently(lambda client: post_proposal(client, chat), [buyer, seller])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_new_proposals_follow_completed_and_expired_visits(buyer, seller, chat, confirmed_visit):
    with time_machine.travel(timedelta(days=3)) as clock:
        propose_visit(buyer, chat)
        clock.shift(timedelta(days=3))
        propose_visit(seller, chat)

        statuses = [visit["status"] for visit in list_visits(buyer, chat)]

    assert statuses == ["proposed", "expired", "completed"]


def test_read_only_thread_rejects_a_proposal(buyer, seller, chat):
    seller.put(f"/chats/{chat['id']}/block")

    response = post_proposal(buyer, chat)

    assert (response.status_code, response.json["code"]) == (403, "counterpart_unavailable")


def test_events_and_messages_share_a_rate_limit(monkeypatch, buyer, chat, proposal):
    monkeypatch.setattr(rate_limits, "MAX_MESSAGES_PER_MINUTE", 3)
    send_message(buyer, chat)
    post_visit_action(buyer, proposal, "cancel")

    assert post_proposal(buyer, chat).json["code"] == "too_many_messages"


def test_query_count_is_independent_of_the_visit_count(buyer, seller, chat, record_queries):
    query_counts = set()
    for _ in range(3):
        visit = book_visit(buyer, seller, chat)
        with record_queries() as statements:
            list_visits(buyer, chat)
        query_counts.add(len(statements))
        post_visit_action(buyer, visit, "cancel")

    assert len(query_counts) == 1
