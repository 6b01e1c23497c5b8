"""Opens threads and sends messages through the API."""

from uuid import uuid4


def post_chat(buyer, listing):
    return buyer.post("/chats", json={"listingId": listing["id"]})


def open_chat(buyer, listing):
    response = post_chat(buyer, listing)
    assert response.status_code == 201, response.json
    return response.json


def get_chat(client, chat):
    return client.get(f"/chats/{chat['id']}").json


def post_message(sender, chat, body="Buongiorno", **fields):
    request_body = {"id": str(uuid4()), "body": body, **fields}
    return sender.post(f"/chats/{chat['id']}/messages", json=request_body)


def send_message(sender, chat, body="Buongiorno", **fields):
    response = post_message(sender, chat, body, **fields)
    assert response.status_code == 201, response.json
    return response.json


def list_messages(client, chat, **query):
    return client.get(f"/chats/{chat['id']}/messages", query_string=query).json


def mark_chat_read(client, chat, sequence_number):
    response = client.post(f"/chats/{chat['id']}/read", json={"sequenceNumber": sequence_number})
    assert response.status_code == 204, response.json
