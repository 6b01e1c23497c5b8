from tests.support.chats import mark_chat_read, send_message


def test_a_row_has_the_last_message_and_the_unread_count(buyer, seller, chat):
    send_message(buyer, chat)
    last_message = send_message(buyer, chat, "È ancora disponibile?")
    mark_chat_read(seller, chat, 1)

    [row] = seller.get("/chats").json["items"]

    assert (row["lastMessage"], row["unreadCount"]) == (last_message, 1)
