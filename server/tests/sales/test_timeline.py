from datetime import timedelta

import pytest

from soglia.core.clock import get_current_date
from tests.support.chats import list_messages
from tests.support.concurrency import run_concurrently
from tests.support.sales import (
    confirm_steps,
    get_error,
    get_latest_sale,
    patch_step,
    post_cancellation,
    put_checklist_item,
    put_confirmation,
    start_sale,
)

STEP_CONFLICT = (409, "sale_step_conflict")


def list_step_statuses(client, chat):
    return [step["status"] for step in get_latest_sale(client, chat)["steps"]]


def list_checked_ids(client, chat):
    return [item["id"] for item in get_latest_sale(client, chat)["checklist"] if item["isChecked"]]


def format_future_date(day_count):
    return (get_current_date() + timedelta(days=day_count)).isoformat()


def test_step_is_done_once_both_sides_confirm(seller, buyer, chat, sale):
    put_confirmation(seller, sale, "proposal")
    put_confirmation(seller, sale, "proposal")
    assert list_step_statuses(buyer, chat) == ["current", "upcoming", "upcoming"]

    put_confirmation(buyer, sale, "proposal")

    assert list_step_statuses(seller, chat) == ["done", "current", "upcoming"]
    events = [item["event"] for item in list_messages(buyer, chat)["items"]]
    assert events[:3] == ["sale_advanced", "sale_updated", "offer_accepted"]


def test_concurrent_confirmations_complete_the_step(seller, buyer, chat, sale):
    run_concurrently(lambda client: put_confirmation(client, sale, "proposal"), [seller, buyer])

    assert list_messages(buyer, chat)["items"][0]["event"] == "sale_advanced"


def test_steps_are_confirmed_in_order(buyer, sale):
    assert get_error(put_confirmation(buyer, sale, "deed")) == STEP_CONFLICT


def test_retracted_confirmation_does_not_count(seller, buyer, chat, sale):
    put_confirmation(buyer, sale, "proposal")
    put_confirmation(buyer, sale, "proposal", is_confirmed=False)

    put_confirmation(seller, sale, "proposal")

    assert list_step_statuses(buyer, chat)[0] == "current"


def test_done_step_cannot_change(seller, buyer, sale):
    confirm_steps(seller, buyer, sale, ["proposal"])

    responses = [
        put_confirmation(buyer, sale, "proposal", is_confirmed=False),
        patch_step(buyer, sale, "proposal", plannedOn=format_future_date(1)),
    ]

    assert {get_error(response) for response in responses} == {STEP_CONFLICT}


def test_new_date_clears_the_confirmation(seller, buyer, chat, sale):
    put_confirmation(buyer, sale, "proposal")

    patch_step(seller, sale, "proposal", plannedOn=format_future_date(3))

    step = get_latest_sale(buyer, chat)["steps"][0]
    assert (step["plannedOn"], step["buyerConfirmedAt"]) == (format_future_date(3), None)


@pytest.mark.parametrize("day_count", [-2, 1100])
def test_implausible_date_is_rejected(buyer, sale, day_count):
    response = patch_step(buyer, sale, "deed", plannedOn=format_future_date(day_count))

    assert list(response.json["fields"]) == ["plannedOn"]


def test_skipped_contract_moves_its_items_to_the_deed(seller, buyer, chat, sale):
    confirm_steps(seller, buyer, sale, ["proposal"])

    patch_step(buyer, sale, "preliminary_contract", isSkipped=True)

    assert list_step_statuses(seller, chat) == ["done", "skipped", "current"]
    due_steps = {item["step"] for item in get_latest_sale(seller, chat)["checklist"]}
    assert due_steps == {"proposal", "deed"}


@pytest.mark.parametrize("kind", ["proposal", "deed"])
def test_other_steps_cannot_be_skipped(buyer, sale, kind):
    assert get_error(patch_step(buyer, sale, kind, isSkipped=True)) == STEP_CONFLICT


def test_confirmed_contract_cannot_be_skipped(seller, buyer, sale):
    confirm_steps(seller, buyer, sale, ["proposal"])
    put_confirmation(seller, sale, "preliminary_contract")

    response = patch_step(buyer, sale, "preliminary_contract", isSkipped=True)

    assert get_error(response) == STEP_CONFLICT


def test_cancelled_sale_cannot_advance(buyer, sale):
    post_cancellation(buyer, sale)

    assert get_error(put_confirmation(buyer, sale, "proposal")) == (409, "sale_ended")


def test_only_the_owing_side_checks_an_item(seller, buyer, chat, sale):
    put_checklist_item(seller, sale, "energy_certificate")

    response = put_checklist_item(buyer, sale, "energy_certificate", is_checked=False)

    assert get_error(response) == (409, "wrong_side")
    assert list_checked_ids(buyer, chat) == ["energy_certificate"]


def test_item_can_be_unchecked(buyer, chat, sale):
    put_checklist_item(buyer, sale, "buyer_identity")

    put_checklist_item(buyer, sale, "buyer_identity", is_checked=False)

    assert list_checked_ids(buyer, chat) == []


@pytest.mark.parametrize("has_condition", [True, False])
def test_mortgage_item_follows_the_condition(seller, buyer, chat, has_condition):
    sale = start_sale(seller, buyer, chat, hasMortgageCondition=has_condition)

    assert ("mortgage_approval" in [item["id"] for item in sale["checklist"]]) == has_condition
