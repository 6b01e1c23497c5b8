from tests.support.chats import get_chat, list_messages, post_message
from tests.support.database import dump_rows
from tests.support.files import list_stored_files
from tests.support.listings import add_listing_photo, get_own_listing
from tests.support.populated_account import BUYER_TEXT, PRIVATE_TEXT, PURCHASE_BODY
from tests.support.sockets import connect_socket


def test_no_row_of_the_user_remains(app, populated_account):
    owner, ids = populated_account.owner, populated_account.ids
    retained_ids = {ids["thread_id"], ids["message_id"], ids["offer_id"], ids["sale_id"]}
    markers = {str(owner.user_id), "Giulia", PRIVATE_TEXT, *ids.values()} - retained_ids

    owner.delete("/me")

    assert [row for row in dump_rows(app) if any(marker in row for marker in markers)] == []


def test_only_the_files_of_other_users_remain(app, populated_account):
    owner_files = list_stored_files(app)
    add_listing_photo(populated_account.other_seller, populated_account.other_listing)
    expected_files = list_stored_files(app) - owner_files

    populated_account.owner.delete("/me")

    assert list_stored_files(app) == expected_files


def test_deleting_every_user_leaves_only_the_retained_tables(app, populated_account):
    for client in populated_account.clients:
        client.delete("/me")

    expected_tables = {"deleted_identifiers", "purchases", "sign_in_codes"}
    assert {row.split(":")[0] for row in dump_rows(app)} == expected_tables


def test_tokens_are_revoked_and_sockets_are_closed(app, client):
    socket = connect_socket(app, client.access_token)

    client.delete("/me")

    assert (client.get("/me").status_code, socket.is_connected()) == (401, False)


def test_save_counters_of_other_listings_are_lowered(populated_account):
    seller, listing = populated_account.other_seller, populated_account.other_listing
    previous_count = get_own_listing(seller, listing)["saveCount"]

    populated_account.owner.delete("/me")

    assert (previous_count, get_own_listing(seller, listing)["saveCount"]) == (1, 0)


def test_counterpart_keeps_a_read_only_thread_with_their_own_messages(populated_account):
    buyer, chat = populated_account.buyer, {"id": populated_account.ids["thread_id"]}

    populated_account.owner.delete("/me")

    assert get_chat(buyer, chat)["readOnlyReason"] == "counterpart_deleted"
    assert post_message(buyer, chat).status_code == 403
    messages = list_messages(buyer, chat)["items"]
    assert {(item["kind"], item["body"]) for item in messages} == {
        ("deleted", ""),
        ("event", ""),
        ("text", BUYER_TEXT),
    }


def test_store_transaction_is_not_credited_again(client, create_client):
    client.post("/coins/purchases", json=PURCHASE_BODY)
    assert client.delete("/me").status_code == 204

    response = create_client().post("/coins/purchases", json=PURCHASE_BODY)

    assert response.json["code"] == "purchase_of_another_account"
