from tests.support.chats import get_chat, mark_chat_read, send_message
from tests.support.sockets import connect_socket, list_events


def test_own_messages_are_never_unread(buyer, seller, chat):
    for sender in (buyer, seller, buyer, seller):
        send_message(sender, chat)

    mark_chat_read(seller, chat, 1)

    assert get_chat(seller, chat)["unreadCount"] == 1


def test_a_read_mark_never_moves_back(buyer, seller, chat):
    send_message(buyer, chat)
    send_message(buyer, chat)

    mark_chat_read(seller, chat, 2)
    mark_chat_read(seller, chat, 1)

    assert get_chat(buyer, chat)["counterpartReadSequenceNumber"] == 2


def test_a_read_mark_stops_at_the_last_message(buyer, seller, chat):
    send_message(buyer, chat)

    mark_chat_read(seller, chat, 99)

    assert get_chat(seller, chat)["readSequenceNumber"] == 1


def test_the_sender_receives_the_read_mark(app, buyer, seller, chat):
    send_message(buyer, chat)
    socket = connect_socket(app, buyer.access_token)

    mark_chat_read(seller, chat, 1)

    payload = {"threadId": chat["id"], "userId": str(seller.user_id), "sequenceNumber": 1}
    assert list_events(socket) == [("chatRead", payload)]


def test_a_blocked_sender_cannot_see_the_read_mark(app, buyer, seller, chat):
    send_message(buyer, chat)
    seller.put(f"/chats/{chat['id']}/block")
    socket = connect_socket(app, buyer.access_token)

    mark_chat_read(seller, chat, 1)

    assert list_events(socket) == []
    assert get_chat(buyer, chat)["counterpartReadSequenceNumber"] == 0
