from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.chats import open_chat, post_message, send_message
from tests.support.database import dump_rows
from tests.support.listings import post_listing_action
from tests.support.moderation import (
    decide_oldest_case,
    list_audit_entries,
    post_decision,
    post_report,
)
from tests.support.vault import build_share_body, create_document, set_up_vault


def suspend_counterpart(moderator, reporter, subject):
    post_report(reporter, "user", subject.user_id)
    decide_oldest_case(moderator, "reports", "suspend_user", reason="scam")


@pytest.fixture(autouse=True)
def chat(buyer, listing):
    chat = open_chat(buyer, listing)
    send_message(buyer, chat)
    return chat


@pytest.fixture
def suspended_seller(moderator, seller, buyer):
    suspend_counterpart(moderator, buyer, seller)
    return seller


def test_listings_leave_the_market(suspended_seller, buyer):
    assert buyer.post("/listings/search", json={}).json["items"] == []


def test_suspended_user_cannot_publish(suspended_seller, listing):
    response = suspended_seller.post(f"/listings/{listing['id']}/publish")

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_suspended_user_cannot_chat(suspended_seller, chat):
    assert post_message(suspended_seller, chat).json["code"] == "account_suspended"


def test_suspended_user_still_edits_their_home(suspended_seller, listing):
    response = suspended_seller.patch(f"/homes/{listing['homeId']}", json={"rooms": 4})

    assert response.json["rooms"] == 4


def test_suspension_revokes_received_shares(moderator, seller, buyer, listing, chat):
    set_up_vault(seller)
    set_up_vault(buyer)
    document = create_document(seller, {"id": listing["homeId"]})
    share = send_message(seller, chat, share=build_share_body(document, buyer))["share"]

    suspend_counterpart(moderator, seller, buyer)

    assert buyer.get(f"/vault/shares/{share['id']}/content").status_code == 404


def test_suspension_is_listed_with_its_reason(moderator, suspended_seller):
    [case] = moderator.get("/moderation/suspensions").json["items"]

    assert case["reason"] == "scam"


def test_lifted_suspension_allows_publishing(moderator, suspended_seller, listing):
    [case] = moderator.get("/moderation/suspensions").json["items"]

    post_decision(moderator, "suspensions", case, "lift_suspension", reason="moderator_error")

    assert post_listing_action(suspended_seller, listing, "publish")["status"] == "active"


def test_suspended_user_exports_their_data(suspended_seller, listing):
    archive = ZipFile(BytesIO(suspended_seller.get("/me/export").data))

    assert listing["homeId"] in archive.read("records/homes.json").decode()


def test_suspended_user_deletes_their_account(app, suspended_seller):
    response = suspended_seller.delete("/me")

    assert response.status_code == 204
    assert [row for row in dump_rows(app) if str(suspended_seller.user_id) in row] == []


def test_lifted_suspension_leaves_no_user_id_after_deletion(app, moderator, suspended_seller):
    [case] = moderator.get("/moderation/suspensions").json["items"]
    post_decision(moderator, "suspensions", case, "lift_suspension", reason="moderator_error")

    suspended_seller.delete("/me")

    assert list_audit_entries(moderator)[0]["action"] == "lift_suspension"
    assert [row for row in dump_rows(app) if str(suspended_seller.user_id) in row] == []
