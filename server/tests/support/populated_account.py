"""An account with a record of every kind. Its private texts contain `PRIVATE_TEXT`."""

from types import SimpleNamespace
from uuid import uuid4

import pytest
from sqlalchemy import select

from soglia.accounts.models import PassportStatus, User
from soglia.core.database import db
from soglia.homes.models import Home
from soglia.listings.models import ListingRemoval
from soglia.moderation.models import Report
from soglia.passports.service import find_submission
from tests.support.ai_jobs import run_job
from tests.support.appraisals import appraise_home
from tests.support.buyers import add_favourite, save_search
from tests.support.chats import open_chat, send_message
from tests.support.expenses import build_bill_body, build_entry_body
from tests.support.homes import list_valuations, update_home
from tests.support.images import create_image_file
from tests.support.listings import add_listing_photo, create_published_listing
from tests.support.moderation import post_report
from tests.support.passports import submit_passport
from tests.support.renovation import WHOLE_HOME
from tests.support.sales import post_cancellation, start_sale
from tests.support.vault import build_share_body, create_document, set_up_vault
from tests.support.visits import propose_visit

PRIVATE_TEXT = "riservato"
OWNER_EMAIL = f"{PRIVATE_TEXT}@example.com"
BUYER_TEXT = "acquirente"
MORTGAGE_TERMS = {
    "principal": 200_000,
    "annualRatePct": 3,
    "termMonths": 300,
    "startDate": "2020-01-01",
}
PURCHASE_BODY = {"store": "app_store", "productId": "coins_10", "receipt": "transaction-1"}
RENOVATION_PLAN = {**WHOLE_HOME, "works": ["painting"], "finish": "standard"}


def build_photo_form():
    return {"file": (create_image_file((40, 30)), "photo.jpg")}


@pytest.fixture
def populated_account(app, create_client, sample_rome):
    """`owner` sells to `buyer` and follows the listing of `other_seller`.

    `ids` holds the owner's record ids, by the name of the path parameter.
    """
    owner = create_client(coin_count=50, email=OWNER_EMAIL, display_name="Giulia Venditrice")
    buyer = create_client(
        email=f"{BUYER_TEXT}@example.com", passport_status=PassportStatus.VERIFIED
    )
    other_seller = create_client()
    listing = create_published_listing(owner)
    home = {"id": listing["homeId"]}
    search = save_search(owner, name=PRIVATE_TEXT, alert=True)
    other_listing = create_published_listing(other_seller)
    _add_account_records(app, owner)
    ids = {
        "home_id": home["id"],
        "listing_id": listing["id"],
        "search_id": search["id"],
        "alert_id": owner.get("/alerts").json["items"][0]["id"],
        "user_id": str(owner.user_id),
        "device_id": owner.get("/me/devices").json["items"][0]["id"],
        **_add_home_records(owner, home),
        **_add_seller_records(owner, buyer, home, listing),
    }
    _add_buyer_records(owner, other_listing)
    _add_listing_removal(app, owner)
    ids |= _load_internal_ids(app, owner, home)
    return SimpleNamespace(
        clients=[owner, buyer, other_seller],
        owner=owner,
        buyer=buyer,
        other_seller=other_seller,
        other_listing=other_listing,
        ids=ids,
    )


def _add_account_records(app, owner):
    owner.post("/auth/code", json={"email": OWNER_EMAIL})
    owner.post("/coins/purchases", json=PURCHASE_BODY)
    submit_passport(owner)
    # An approval would delete the images, and only a verified user can open a chat.
    with app.app_context():
        db.session.get(User, owner.user_id).passport_status = PassportStatus.VERIFIED
        db.session.commit()


def _add_home_records(owner, home):
    home_path = f"/homes/{home['id']}"
    owner.put(f"{home_path}/cover", data=build_photo_form())
    owner.put(f"{home_path}/mortgage", json=MORTGAGE_TERMS)
    update_home(
        owner,
        home,
        rateChanges={str(uuid4()): {"date": "2022-01-01", "annualRatePct": 4}},
        prepayments={str(uuid4()): {"date": "2024-01-01", "amount": 20_000, "keeps": "term"}},
    )
    entry_body = build_entry_body(label=PRIVATE_TEXT)
    return {
        "bill_id": owner.post(f"{home_path}/bills", json=build_bill_body()).json["id"],
        "entry_id": owner.post(f"{home_path}/entries", json=entry_body).json["id"],
        "job_id": appraise_home(owner, home)["id"],
        "valuation_id": next(
            item["id"] for item in list_valuations(owner, home) if item["source"] == "ai"
        ),
        "quote_id": run_job(owner, "/ai/renovation", home, 3, **RENOVATION_PLAN)["result"]["id"],
    }


def _add_seller_records(owner, buyer, home, listing):
    add_listing_photo(owner, listing)
    owner.put(f"/listings/{listing['id']}/floor-plan", data=build_photo_form())
    buyer.get(f"/listings/{listing['id']}")
    buyer.patch(f"/favourites/{listing['id']}", json={"note": BUYER_TEXT})
    chat = open_chat(buyer, listing)
    send_message(buyer, chat, BUYER_TEXT)
    set_up_vault(owner)
    document = create_document(owner, home, title=PRIVATE_TEXT)
    message = send_message(owner, chat, PRIVATE_TEXT, share=build_share_body(document, buyer))
    post_report(buyer, "message", message["id"], note=BUYER_TEXT)
    sale = start_sale(owner, buyer, chat)
    post_cancellation(buyer, sale)
    return {
        "thread_id": chat["id"],
        "offer_id": sale["offerId"],
        "sale_id": sale["id"],
        "visit_id": propose_visit(owner, chat)["id"],
        "message_id": message["id"],
        "document_id": document["id"],
        "share_id": message["share"]["id"],
    }


def _add_buyer_records(owner, other_listing):
    owner.put("/match-profile", json={"budgetMax": 300_000})
    owner.get(f"/listings/{other_listing['id']}")
    add_favourite(owner, other_listing)
    post_report(owner, "listing", other_listing["id"])
    owner.put(f"/chats/{open_chat(owner, other_listing)['id']}/block")


def _add_listing_removal(app, owner):
    with app.app_context():
        db.session.add(ListingRemoval(seller_id=owner.user_id))
        db.session.commit()


def _load_internal_ids(app, owner, home):
    with app.app_context():
        report_id = db.session.scalars(select(Report.id).filter_by(subject_id=owner.user_id)).one()
        return {
            "photo_id": str(db.session.get(Home, home["id"]).cover_photo_id),
            "submission_id": str(find_submission(owner.user_id).id),
            "report_id": str(report_id),
        }
