from tests.support.chats import get_chat, mark_chat_read, open_chat, send_message
from tests.support.homes import PIGNETO
from tests.support.listings import create_published_listing, post_listing_action, update_listing
from tests.support.vault import get_public_key


def list_chat_ids(client, **query):
    return [row["id"] for row in client.get("/chats", query_string=query).json["items"]]


def test_a_row_has_the_last_message_and_the_unread_count(buyer, seller, chat):
    send_message(buyer, chat)
    last_message = send_message(buyer, chat, "È ancora disponibile?")
    mark_chat_read(seller, chat, 1)

    [row] = seller.get("/chats").json["items"]

    assert (row["lastMessage"], row["unreadCount"]) == (last_message, 1)


def test_an_empty_thread_is_listed_only_for_its_buyer(buyer, seller, chat):
    assert (list_chat_ids(buyer), list_chat_ids(seller)) == ([chat["id"]], [])


def test_pages_are_ordered_by_the_last_message(buyer, seller, chat):
    newer_chat = open_chat(buyer, create_published_listing(seller))
    send_message(seller, chat)

    first_page = buyer.get("/chats?limit=1").json

    assert first_page["items"][0]["id"] == chat["id"]
    assert list_chat_ids(buyer, cursor=first_page["nextCursor"]) == [newer_chat["id"]]


def test_the_unread_total_covers_every_page(create_buyer, seller, listing):
    for buyer in (create_buyer(), create_buyer()):
        send_message(buyer, open_chat(buyer, listing))

    assert seller.get("/chats?limit=1").json["unreadCount"] == 2


def test_the_query_count_is_constant(create_client, buyer, seller, chat, record_queries):
    for other_seller in (create_client(), create_client()):
        send_message(other_seller, open_chat(buyer, create_published_listing(other_seller)))

    with record_queries() as statements:
        buyer.get("/chats")

    assert len(statements) == 5


def test_the_counterpart_has_no_contact_details(buyer, seller, chat):
    public_key = get_public_key(seller)

    assert get_chat(buyer, chat)["counterpart"] == {
        "id": str(seller.user_id),
        "displayName": "Giulia",
        "isVerified": False,
        "publicKey": public_key,
    }


def test_a_hidden_address_stays_hidden(buyer, chat):
    listing = get_chat(buyer, chat)["listing"]

    assert listing["address"] == "Via del Pigneto"
    assert (listing["lat"], listing["lng"]) != (PIGNETO["lat"], PIGNETO["lng"])


def test_the_edits_of_a_paused_listing_stay_private(buyer, seller, listing, chat):
    post_listing_action(seller, listing, "pause")
    update_listing(seller, listing, priceEur=250_000, showsExactLocation=True)

    assert set(get_chat(buyer, chat)["listing"]) == {"id", "status", "zoneName", "areaM2"}
