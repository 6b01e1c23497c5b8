"""The operations of `openapi.json`, and a valid request for each."""

import json
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.support.buyers import build_search_body
from tests.support.expenses import build_bill_body, build_entry_body
from tests.support.homes import PIGNETO, build_home_body
from tests.support.populated_account import (
    MORTGAGE_TERMS,
    PURCHASE_BODY,
    RENOVATION_PLAN,
    build_photo_form,
)
from tests.support.sales import build_offer_body
from tests.support.vault import generate_key
from tests.support.visits import build_proposal_body, get_future_time

CONSTANT_PATH_PARAMETERS = {
    "city_id": "H501",
    "zone_id": "H501-B31",
    "scheme": "light",
    "font_name": "DMSans-Bold",
    "first": 0,
    "last": 255,
    "zoom": 0,
    "x": 0,
    "y": 0,
}
QUERIES = {
    "search_addresses": {"query": "pigneto"},
    "find_nearest_address": {"lat": PIGNETO["lat"], "lng": PIGNETO["lng"]},
    "check_price": {"lat": PIGNETO["lat"], "lng": PIGNETO["lng"], "areaM2": 80},
    "get_passport_image": {"kind": "front"},
    "get_neighbourhood_report": {"zoneId": "H501-B31"},
    "list_zones": {"city": "H501"},
}


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    access: str
    content_type: str | None


def list_operations():
    document = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
    return [
        Operation(
            name=details["operationId"],
            method=method.upper(),
            path=path,
            access=details["security"][0]["bearerToken"][0]
            if details.get("security")
            else "public",
            content_type=next(iter(details.get("requestBody", {}).get("content", [])), None),
        )
        for path, methods in document["paths"].items()
        for method, details in methods.items()
    ]


def build_request(operation, ids, public_key):
    """Return the arguments of `client.open` for a request about the records in `ids`."""
    request = {
        "method": operation.method,
        "path": operation.path.format(**CONSTANT_PATH_PARAMETERS, **ids),
        "query_string": QUERIES.get(operation.name),
        "headers": {"Idempotency-Key": str(uuid4())},
    }
    if operation.content_type:
        argument_name = "json" if operation.content_type == "application/json" else "data"
        request[argument_name] = _build_bodies(ids, public_key)[operation.name]
    return request


def _build_bodies(ids, public_key):
    home = {"homeId": ids["home_id"]}
    code = {"email": "marco@example.com", "code": "000000"}
    keys = {"publicKey": public_key}
    photo = build_photo_form()
    return {
        "request_sign_in_code": {"email": code["email"]},
        "verify_sign_in_code": code,
        "add_identifier": code,
        "update_account": {"displayName": "Marco"},
        "compose_spoken_estimate": {"address": "pigneto 83", "areaM2": 80, "language": "it"},
        "redeem_purchase": PURCHASE_BODY,
        "submit_passport": {
            "documentType": "passport",
            "front": photo["file"],
            "selfie": build_photo_form()["file"],
        },
        "create_home": build_home_body(id=ids["home_id"]),
        "update_home": {"rooms": 4},
        "replace_home_cover": photo,
        "set_mortgage_terms": MORTGAGE_TERMS,
        "create_bill": build_bill_body(id=ids["bill_id"]),
        "update_bill": {"amount": 10},
        "create_entry": build_entry_body(id=ids["entry_id"]),
        "update_entry": {"amount": 10},
        "start_appraisal": {**home, "expectedCost": 3},
        "start_bill_reading": {**home, "expectedCost": 2, **photo},
        "start_listing_draft": {**home, "expectedCost": 2, "language": "it", "tone": "warm"},
        "start_renovation_quote": {**home, "expectedCost": 3, **RENOVATION_PLAN},
        "create_listing": {**home, "priceEur": 300_000},
        "update_listing": {"text": "Bilocale"},
        "add_listing_photo": photo,
        "replace_floor_plan": photo,
        "reorder_listing_photos": {"photoIds": []},
        "mark_listing_sold": {"soldPriceEur": 290_000},
        "search_listings": {},
        "count_listings": {},
        "count_quick_picks": {},
        "list_listing_pins": {"viewport": {"west": 12, "south": 41, "east": 13, "north": 42}},
        "create_favourite": {"id": ids["listing_id"]},
        "update_favourite": {"note": "Da vedere"},
        "create_saved_search": build_search_body(id=ids["search_id"]),
        "update_saved_search": {"alert": False},
        "set_match_profile": {"budgetMax": 250_000},
        "create_vault_keys": keys,
        "reset_vault": keys,
        "set_vault_recovery": {**keys, "wrappedKeys": generate_key()},
        "create_document": {
            **keys,
            "id": ids["document_id"],
            "type": "deed",
            "title": "Rogito",
            "mimeType": "application/pdf",
            "sizeBytes": 200,
            "wrappedKey": generate_key(),
        },
        "update_document": {"title": "Atto"},
        "upload_document_content": photo,
        "propose_visit": build_proposal_body(),
        "reschedule_visit": build_proposal_body(),
        "confirm_visit": {"startsAt": get_future_time()},
        "create_offer": build_offer_body(),
        "update_sale_step": {"kind": "preliminary_contract", "isSkipped": True},
        "set_sale_step_confirmation": {"kind": "proposal", "isConfirmed": True},
        "set_sale_checklist_item": {"itemId": "title_deed", "isChecked": True},
        "cancel_sale": {"reason": "changed_mind"},
        "open_chat": {"listingId": ids["listing_id"]},
        "send_chat_message": {"id": ids["message_id"], "body": "Buongiorno"},
        "mark_chat_read": {"sequenceNumber": 1},
        "create_report": {"kind": "message", "targetId": ids["message_id"], "reason": "scam"},
        "decide_passport": {"action": "approve_passport"},
        "decide_listing": {"action": "approve_listing", "heldAt": "2026-03-01T10:00:00Z"},
        "decide_report": {"action": "suspend_user", "reason": "scam"},
        "lift_suspension": {"action": "lift_suspension", "reason": "suspension_ended"},
    }
