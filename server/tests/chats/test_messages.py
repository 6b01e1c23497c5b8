from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from soglia.chats import rate_limits
from soglia.core.clock import get_current_time
from tests.support.chats import get_chat, list_messages, open_chat, post_message, send_message
from tests.support.concurrency import run_concurrently
from tests.support.sockets import connect_socket, list_events


def list_sequence_numbers(page):
    return [message["sequenceNumber"] for message in page["items"]]


def test_text_is_stored_as_written(buyer, seller, chat):
    body = "<b>Ciao</b> {name} 100% 'sì'; --\n👩‍👩‍👧"

    send_message(buyer, chat, body)

    assert list_messages(seller, chat)["items"][0]["body"] == body


@pytest.mark.parametrize("body", [" \n ", "a" * 2001, "a\0b", "\ud83d"], ids=range(4))
def test_an_invalid_body_is_refused(buyer, chat, body):
    response = post_message(buyer, chat, body)

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


def test_a_message_carries_its_payment_warning(seller, chat):
    assert send_message(seller, chat, "Mi mandi una caparra")["warning"] == "deposit"


def test_concurrent_retries_store_one_message(buyer, seller, chat):
    message_id = str(uuid4())

    messages = run_concurrently(lambda _: send_message(buyer, chat, id=message_id), range(4))

    assert [message["sequenceNumber"] for message in messages] == [1, 1, 1, 1]
    assert get_chat(seller, chat)["unreadCount"] == 1


def test_the_id_of_another_users_message_is_a_conflict(create_buyer, buyer, listing, chat):
    message = send_message(buyer, chat)
    other_buyer = create_buyer()

    response = post_message(other_buyer, open_chat(other_buyer, listing), id=message["id"])

    assert (response.status_code, response.json["code"]) == (409, "message_id_conflict")


def test_concurrent_messages_are_numbered_without_gaps(buyer, seller, chat):
    run_concurrently(lambda sender: send_message(sender, chat), [buyer, seller] * 3)

    assert list_sequence_numbers(list_messages(buyer, chat)) == [6, 5, 4, 3, 2, 1]


def test_a_new_message_does_not_shift_the_older_pages(buyer, chat):
    for _ in range(3):
        send_message(buyer, chat)
    cursor = list_messages(buyer, chat, limit=2)["nextCursor"]

    send_message(buyer, chat)

    assert list_sequence_numbers(list_messages(buyer, chat, cursor=cursor)) == [1]


def test_catching_up_pages_forward(buyer, seller, chat):
    for _ in range(4):
        send_message(buyer, chat)

    first_page = list_messages(seller, chat, after=1, limit=2)
    second_page = list_messages(seller, chat, after=1, cursor=first_page["nextCursor"])

    assert list_sequence_numbers(first_page) + list_sequence_numbers(second_page) == [2, 3, 4]


def test_only_the_participants_receive_a_message_and_only_once(app, buyer, seller, client, chat):
    sockets = [connect_socket(app, user.access_token) for user in (buyer, seller, client)]

    message = send_message(buyer, chat)
    send_message(buyer, chat, id=message["id"])

    event = ("chatMessage", message)
    assert [list_events(socket) for socket in sockets] == [[event], [event], []]


def test_the_rate_limit_ends_at_its_retry_time(buyer, chat, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_MESSAGES_PER_MINUTE", 1)
    send_message(buyer, chat)

    response = post_message(buyer, chat)

    assert (response.status_code, response.json["code"]) == (429, "too_many_messages")
    delay = timedelta(seconds=int(response.headers["Retry-After"]))
    with time_machine.travel(get_current_time() + delay):
        assert send_message(buyer, chat)["sequenceNumber"] == 2
