from datetime import datetime, timedelta, timezone

import pytest
import time_machine

from tests.support.chats import list_messages, open_chat
from tests.support.visits import (
    build_proposal_body,
    get_future_time,
    list_visits,
    post_confirmation,
    post_visit_action,
    propose_visit,
)


def list_chat_events(client, chat):
    return [message["event"] for message in list_messages(client, chat, after=0)["items"]]


def test_counterpart_confirms_one_of_the_times(buyer, seller, chat):
    proposal = propose_visit(seller, chat, get_future_time(1), get_future_time(2))

    post_confirmation(buyer, proposal, get_future_time(2))

    [visit] = list_visits(seller, chat)
    assert visit["status"] == "confirmed"
    assert (visit["startsAt"], visit["endsAt"]) == (get_future_time(2), get_future_time(2, 30))


def test_confirmation_accepts_the_time_with_another_offset(seller, proposal):
    time = datetime.fromisoformat(get_future_time()).astimezone(timezone(timedelta(hours=1)))

    response = post_confirmation(seller, proposal, time.isoformat())

    assert response.json["startsAt"] == get_future_time()


def test_proposer_cannot_confirm(buyer, proposal):
    assert post_confirmation(buyer, proposal).json["code"] == "own_visit_proposal"


def test_time_that_was_not_proposed_is_422(seller, proposal):
    response = post_confirmation(seller, proposal, get_future_time(9))

    assert (response.status_code, response.json["fields"]) == (422, {"startsAt": "not_proposed"})


def test_only_a_future_time_can_be_confirmed(buyer, seller, chat):
    passed_time, future_time = get_future_time(1), get_future_time(5)
    proposal = propose_visit(buyer, chat, passed_time, future_time)

    with time_machine.travel(timedelta(days=3)):
        assert post_confirmation(seller, proposal, passed_time).json["code"] == "visit_time_passed"
        assert post_confirmation(seller, proposal, future_time).status_code == 200


def test_second_confirmation_cannot_change_the_time(buyer, seller, chat):
    proposal = propose_visit(buyer, chat, get_future_time(1), get_future_time(2))
    post_confirmation(seller, proposal)

    response = post_confirmation(seller, proposal, get_future_time(2))

    assert response.json["code"] == "visit_status_conflict"


def test_rescheduling_replaces_the_visit_with_a_proposal(buyer, seller, chat, confirmed_visit):
    body = build_proposal_body(get_future_time(minutes=15))

    post_visit_action(seller, confirmed_visit, "reschedule", **body)

    new_visit, old_visit = list_visits(buyer, chat)
    assert (new_visit["id"], new_visit["status"]) == (body["id"], "proposed")
    assert old_visit["status"] == "rescheduled"


def test_invalid_rescheduling_keeps_the_visit(buyer, chat, confirmed_visit):
    body = build_proposal_body(get_future_time(-1))

    assert post_visit_action(buyer, confirmed_visit, "reschedule", **body).status_code == 409
    assert list_visits(buyer, chat) == [confirmed_visit]


def test_replaced_proposal_cannot_be_confirmed(buyer, seller, proposal):
    post_visit_action(buyer, proposal, "reschedule", **build_proposal_body())

    assert post_confirmation(seller, proposal).json["code"] == "visit_status_conflict"


def test_repeated_requests_append_one_event_each(buyer, seller, chat, proposal):
    body = build_proposal_body()
    new_visit = {**proposal, "id": body["id"]}

    responses = [
        *[post_visit_action(seller, proposal, "reschedule", **body) for _ in range(2)],
        *[post_confirmation(buyer, new_visit) for _ in range(2)],
        *[post_visit_action(buyer, new_visit, "cancel") for _ in range(2)],
    ]

    assert [response.status_code for response in responses] == [201, 201, 200, 200, 200, 200]
    assert list_chat_events(buyer, chat) == [
        "visit_proposed",
        "visit_rescheduled",
        "visit_confirmed",
        "visit_cancelled",
    ]


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_completed_visit_cannot_change(buyer, confirmed_visit, action):
    with time_machine.travel(timedelta(days=3)):
        response = post_visit_action(buyer, confirmed_visit, action, **build_proposal_body())

    assert response.json["code"] == "visit_status_conflict"


def test_visit_can_be_cancelled_in_a_read_only_thread(buyer, confirmed_visit, update_user):
    update_user(buyer, passport_status="rejected")

    assert post_visit_action(buyer, confirmed_visit, "cancel").json["status"] == "cancelled"


def test_visit_of_another_thread_is_404(create_buyer, listing, proposal):
    other_buyer = create_buyer()
    visit = {**proposal, "threadId": open_chat(other_buyer, listing)["id"]}

    assert post_confirmation(other_buyer, visit).status_code == 404
