"""The steps of a sale, which both sides confirm in order. A repeated request changes nothing."""

from datetime import date, timedelta
from http import HTTPStatus

from soglia.chats.messages import check_can_write
from soglia.chats.models import ChatEvent, ChatParticipant
from soglia.core.clock import ITALY_TIME_ZONE, get_current_date, get_current_time
from soglia.core.errors import ApiError, InvalidFieldsError
from soglia.sales.checklist import get_owed_item
from soglia.sales.lifecycle import check_in_progress, complete_sale
from soglia.sales.models import Sale, SaleStep, SaleStepKind
from soglia.sales.participants import announce_event, get_side, invalidate_negotiation
from soglia.sales.schemas import (
    ChecklistItemRequest,
    SaleStepConfirmationRequest,
    UpdateSaleStepRequest,
)

MAX_PLANNING_PERIOD = timedelta(days=3 * 365)


class StepConflictError(ApiError):
    def __init__(self, step: SaleStep, description: str) -> None:
        super().__init__(
            HTTPStatus.CONFLICT, "sale_step_conflict", f"Step {step.kind} {description}"
        )


def find_current_step(sale: Sale) -> SaleStep | None:
    steps = (sale.steps[kind] for kind in SaleStepKind)
    return next((step for step in steps if not step.is_done and not step.is_skipped), None)


def update_step(participant: ChatParticipant, sale: Sale, request: UpdateSaleStepRequest) -> None:
    step = sale.steps[request.kind]
    requested = request.model_dump(exclude_unset=True, exclude={"kind"})
    changed_names = {name for name, value in requested.items() if getattr(step, name) != value}
    if not changed_names:
        return
    _check_can_edit(participant, sale)
    if step.is_done:
        raise StepConflictError(step, "is done")
    if "is_skipped" in changed_names:
        _check_can_toggle_skip(sale, step)
        step.is_skipped = request.is_skipped
    if "planned_on" in changed_names:
        _check_planned_date(sale, request.planned_on)
        step.planned_on = request.planned_on
    step.buyer_confirmed_at = step.seller_confirmed_at = None
    announce_event(participant, ChatEvent.SALE_UPDATED, sale.id)


def set_step_confirmation(
    participant: ChatParticipant, sale: Sale, request: SaleStepConfirmationRequest
) -> None:
    """A side can retract its confirmation until the other side's completes the step."""
    step = sale.steps[request.kind]
    column_name = "buyer_confirmed_at" if participant.is_buyer else "seller_confirmed_at"
    if (getattr(step, column_name) is not None) == request.is_confirmed:
        return
    _check_can_edit(participant, sale)
    if step is not find_current_step(sale):
        raise StepConflictError(step, "is not the current step")
    setattr(step, column_name, get_current_time() if request.is_confirmed else None)

    if not step.is_done:
        announce_event(participant, ChatEvent.SALE_UPDATED, sale.id)
    elif step.kind is SaleStepKind.DEED:
        today = get_current_date()
        complete_sale(participant, sale, sold_on=min(step.planned_on or today, today))
    else:
        announce_event(participant, ChatEvent.SALE_ADVANCED, sale.id)


def set_checklist_item(
    participant: ChatParticipant, sale: Sale, request: ChecklistItemRequest
) -> None:
    item = get_owed_item(sale, get_side(participant), request.item_id)
    _check_can_edit(participant, sale)
    other_ids = [item_id for item_id in sale.checked_item_ids if item_id != item.id]
    sale.checked_item_ids = [*other_ids, item.id.value] if request.is_checked else other_ids
    invalidate_negotiation(participant.thread)


def _check_can_edit(participant: ChatParticipant, sale: Sale) -> None:
    check_in_progress(sale)
    check_can_write(participant)


def _check_can_toggle_skip(sale: Sale, step: SaleStep) -> None:
    if step.kind is not SaleStepKind.PRELIMINARY_CONTRACT:
        raise StepConflictError(step, "cannot be skipped")
    if step.has_confirmation or sale.steps[SaleStepKind.DEED].has_confirmation:
        raise StepConflictError(step, "or the deed has a confirmation")


def _check_planned_date(sale: Sale, planned_on: date | None) -> None:
    if planned_on is None:
        return
    # The device's time zone can be one day behind the server's.
    min_date = sale.created_at.astimezone(ITALY_TIME_ZONE).date() - timedelta(days=1)
    if planned_on < min_date:
        raise InvalidFieldsError({"plannedOn": "greater_than_equal"})
    if planned_on > get_current_date() + MAX_PLANNING_PERIOD:
        raise InvalidFieldsError({"plannedOn": "less_than_equal"})
