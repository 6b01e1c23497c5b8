import pytest
from sqlalchemy import delete

from soglia.accounts.models import PassportStatus, Role, User
from soglia.chats.models import ChatThread
from soglia.chats.threads import leave_threads
from soglia.core.clock import get_current_time
from soglia.core.database import commit_transaction, db
from soglia.listings.models import Listing, ListingStatus
from tests.support.chats import (
    get_chat,
    list_messages,
    open_chat,
    post_chat,
    post_message,
    send_message,
)
from tests.support.listings import create_published_listing, post_listing_action
from tests.support.sockets import connect_socket, list_events


def assert_read_only(client, chat, expected_reason):
    response = post_message(client, chat)
    assert (response.status_code, response.json["code"]) == (403, expected_reason)
    assert get_chat(client, chat)["readOnlyReason"] == expected_reason


def delete_user(client):
    with client.application.app_context():
        leave_threads(client.user_id)
        db.session.execute(delete(User).filter_by(id=client.user_id))
        commit_transaction()


@pytest.mark.parametrize("role", list(Role))
def test_a_third_user_gets_404_from_every_route(create_client, chat, role):
    stranger = create_client(role=role, passport_status=PassportStatus.VERIFIED)
    path = f"/chats/{chat['id']}"

    responses = [
        stranger.get(path),
        stranger.get(f"{path}/messages"),
        post_message(stranger, chat),
        stranger.post(f"{path}/read", json={"sequenceNumber": 1}),
        stranger.put(f"{path}/block"),
        stranger.delete(f"{path}/block"),
    ]

    assert {response.status_code for response in responses} == {404}


def test_a_lost_verification_stops_both_users(buyer, seller, chat, update_user):
    update_user(buyer, passport_status=PassportStatus.NONE)

    assert_read_only(buyer, chat, "passport_required")
    assert_read_only(seller, chat, "counterpart_unavailable")


def test_a_suspension_stops_both_users(buyer, seller, chat, update_user):
    update_user(seller, suspended_at=get_current_time())

    assert_read_only(seller, chat, "account_suspended")
    assert_read_only(buyer, chat, "counterpart_unavailable")


def test_a_block_stops_both_users_in_every_thread(buyer, seller, chat):
    other_chat = open_chat(buyer, create_published_listing(seller))

    seller.put(f"/chats/{chat['id']}/block")

    assert_read_only(seller, other_chat, "blocked_by_me")
    assert_read_only(buyer, other_chat, "counterpart_unavailable")


def test_a_blocked_buyer_cannot_open_another_thread(buyer, seller, chat):
    seller.put(f"/chats/{chat['id']}/block")

    assert post_chat(buyer, create_published_listing(seller)).status_code == 403


def test_only_the_blocker_can_unblock(buyer, seller, chat):
    path = f"/chats/{chat['id']}/block"
    seller.put(path)

    assert buyer.delete(path).json["readOnlyReason"] == "counterpart_unavailable"
    assert seller.delete(path).json["readOnlyReason"] is None


def test_a_retry_after_a_block_confirms_the_stored_message(buyer, seller, chat):
    message = send_message(buyer, chat)
    seller.put(f"/chats/{chat['id']}/block")

    assert send_message(buyer, chat, id=message["id"]) == message


def test_deleting_the_home_makes_the_thread_read_only(app, buyer, seller, listing, chat):
    socket = connect_socket(app, buyer.access_token)

    seller.delete(f"/homes/{listing['homeId']}")

    assert_read_only(buyer, chat, "listing_withdrawn")
    assert list_events(socket) == [("invalidate", {"tags": ["chats"]})]


def test_a_removed_listing_makes_the_thread_read_only(app, seller, listing, chat):
    with app.app_context():
        db.session.get(Listing, listing["id"]).status = ListingStatus.REMOVED
        commit_transaction()

    assert_read_only(seller, chat, "listing_withdrawn")


def test_the_thread_of_a_sold_listing_stays_writable(buyer, seller, listing, chat):
    post_listing_action(seller, listing, "sold", soldPriceEur=290_000)

    assert post_message(buyer, chat).status_code == 201


def test_a_deleted_counterpart_makes_the_thread_read_only(app, buyer, seller, chat):
    socket = connect_socket(app, buyer.access_token)

    delete_user(seller)

    assert_read_only(buyer, chat, "counterpart_deleted")
    assert list_events(socket) == [("invalidate", {"tags": ["chats"]})]


def test_a_deleted_users_messages_are_erased_in_place(buyer, seller, chat):
    send_message(buyer, chat, "Il mio numero è 333 1234567")
    send_message(seller, chat, "Grazie")

    delete_user(buyer)

    messages = list_messages(seller, chat, after=0)["items"]
    assert [(message["kind"], message["body"]) for message in messages] == [
        ("deleted", ""),
        ("text", "Grazie"),
    ]


def test_a_thread_is_deleted_with_its_last_participant(app, buyer, seller, chat):
    delete_user(buyer)
    delete_user(seller)

    with app.app_context():
        assert db.session.get(ChatThread, chat["id"]) is None
