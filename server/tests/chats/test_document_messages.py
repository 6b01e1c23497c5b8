import pytest

from tests.support.chats import list_messages, post_message, send_message
from tests.support.vault import CIPHERTEXT, build_share_body, create_document, set_up_vault


@pytest.fixture
def share_body(buyer, seller, listing):
    set_up_vault(seller)
    set_up_vault(buyer)
    return build_share_body(create_document(seller, {"id": listing["homeId"]}), buyer)


def download_document(client, message):
    return client.get(f"/vault/shares/{message['share']['id']}/content", buffered=True)


def test_the_recipient_downloads_a_sent_document(buyer, seller, chat, share_body):
    send_message(seller, chat, "", share=share_body)

    [message] = list_messages(buyer, chat)["items"]

    assert (message["kind"], download_document(buyer, message).data) == ("document", CIPHERTEXT)


def test_a_retry_returns_the_same_share(seller, chat, share_body):
    message = send_message(seller, chat, share=share_body)

    assert send_message(seller, chat, id=message["id"], share=share_body) == message


def test_a_revocation_shows_in_the_thread(buyer, seller, chat, share_body):
    message = send_message(seller, chat, share=share_body)

    seller.delete(f"/vault/shares/{message['share']['id']}")

    assert list_messages(buyer, chat)["items"][0]["share"]["status"] == "revoked"


def test_a_block_revokes_the_share(buyer, seller, chat, share_body):
    message = send_message(seller, chat, share=share_body)

    seller.put(f"/chats/{chat['id']}/block")

    assert download_document(buyer, message).status_code == 404


def test_another_users_document_cannot_be_sent(buyer, seller, chat, share_body):
    share = build_share_body({"id": share_body["documentId"]}, seller)

    assert post_message(buyer, chat, share=share).status_code == 404
    assert list_messages(seller, chat)["items"] == []
