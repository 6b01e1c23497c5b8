"""Negotiates and completes sales through the API."""

from uuid import uuid4

STEP_KINDS = ["proposal", "preliminary_contract", "deed"]


def build_offer_body(**fields):
    return {
        "id": str(uuid4()),
        "amountEur": 280_000,
        "hasMortgageCondition": False,
        "validityDays": 7,
        **fields,
    }


def get_negotiation(client, chat):
    return client.get(f"/chats/{chat['id']}/negotiation").json


def list_offer_statuses(client, chat):
    return [offer["status"] for offer in get_negotiation(client, chat)["offers"]]


def get_latest_sale(client, chat):
    return get_negotiation(client, chat)["sales"][-1]


def post_offer(client, chat, **fields):
    return client.post(f"/chats/{chat['id']}/offers", json=build_offer_body(**fields))


def make_offer(client, chat, **fields):
    response = post_offer(client, chat, **fields)
    assert response.status_code == 201, response.json
    return response.json["offers"][-1]


def post_offer_action(client, chat, offer, action):
    """`action` is `accept`, `decline` or `withdraw`."""
    return client.post(f"/chats/{chat['id']}/offers/{offer['id']}/{action}")


def start_sale(seller, buyer, chat, **offer_fields):
    """Return the sale, with the `path` of its routes."""
    response = post_offer_action(seller, chat, make_offer(buyer, chat, **offer_fields), "accept")
    assert response.status_code == 200, response.json
    sale = response.json["sales"][-1]
    return {**sale, "path": f"/chats/{chat['id']}/sales/{sale['id']}"}


def post_cancellation(client, sale, reason="changed_mind"):
    return client.post(f"{sale['path']}/cancel", json={"reason": reason})


def patch_step(client, sale, kind, **fields):
    return client.patch(f"{sale['path']}/step", json={"kind": kind, **fields})


def put_confirmation(client, sale, kind, is_confirmed=True):
    body = {"kind": kind, "isConfirmed": is_confirmed}
    return client.put(f"{sale['path']}/confirmation", json=body)


def put_checklist_item(client, sale, item_id, is_checked=True):
    return client.put(
        f"{sale['path']}/checklist", json={"itemId": item_id, "isChecked": is_checked}
    )


def confirm_steps(seller, buyer, sale, kinds=STEP_KINDS):
    for kind in kinds:
        for client in (seller, buyer):
            response = put_confirmation(client, sale, kind)
            assert response.status_code == 200, response.json


def get_error(response):
    return response.status_code, response.json.get("code")
