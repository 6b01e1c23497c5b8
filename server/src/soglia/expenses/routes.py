"""HTTP routes of a home's bills and entries."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery
from soglia.expenses.models import Bill, Entry
from soglia.expenses.schemas import (
    BillPage,
    BillResponse,
    CreateBillRequest,
    CreateEntryRequest,
    EntryPage,
    EntryResponse,
    UpdateBillRequest,
    UpdateEntryRequest,
)
from soglia.homes.children import ChildCollection

blueprint = Blueprint("expenses", __name__)


def _get_bills(home_id: UUID) -> ChildCollection[Bill]:
    return ChildCollection(Bill, get_authenticated_user().id, home_id)


def _get_entries(home_id: UUID) -> ChildCollection[Entry]:
    return ChildCollection(Entry, get_authenticated_user().id, home_id)


@blueprint.get("/homes/<uuid:home_id>/bills")
@endpoint(Access.USER)
def list_bills(home_id: UUID, query: PageQuery) -> BillPage:
    """List a home's bills, oldest first."""
    return BillPage.model_validate(_get_bills(home_id).list_records(query))


@blueprint.post("/homes/<uuid:home_id>/bills")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_bill(home_id: UUID, json: CreateBillRequest) -> BillResponse:
    """Add a bill. Repeating an id returns the stored bill."""
    return BillResponse.model_validate(_get_bills(home_id).create_record(json))


@blueprint.patch("/homes/<uuid:home_id>/bills/<uuid:bill_id>")
@endpoint(Access.USER)
def update_bill(home_id: UUID, bill_id: UUID, json: UpdateBillRequest) -> BillResponse:
    """Change the given fields."""
    return BillResponse.model_validate(_get_bills(home_id).update_record(bill_id, json))


@blueprint.delete("/homes/<uuid:home_id>/bills/<uuid:bill_id>")
@endpoint(Access.USER)
def delete_bill(home_id: UUID, bill_id: UUID) -> None:
    """Delete a bill."""
    _get_bills(home_id).delete_record(bill_id)


@blueprint.get("/homes/<uuid:home_id>/entries")
@endpoint(Access.USER)
def list_entries(home_id: UUID, query: PageQuery) -> EntryPage:
    """List a home's entries, oldest first."""
    return EntryPage.model_validate(_get_entries(home_id).list_records(query))


@blueprint.post("/homes/<uuid:home_id>/entries")
@endpoint(Access.USER, HTTPStatus.CREATED)
def create_entry(home_id: UUID, json: CreateEntryRequest) -> EntryResponse:
    """Add an entry. Repeating an id returns the stored entry."""
    return EntryResponse.model_validate(_get_entries(home_id).create_record(json))


@blueprint.patch("/homes/<uuid:home_id>/entries/<uuid:entry_id>")
@endpoint(Access.USER)
def update_entry(home_id: UUID, entry_id: UUID, json: UpdateEntryRequest) -> EntryResponse:
    """Change the given fields."""
    return EntryResponse.model_validate(_get_entries(home_id).update_record(entry_id, json))


@blueprint.delete("/homes/<uuid:home_id>/entries/<uuid:entry_id>")
@endpoint(Access.USER)
def delete_entry(home_id: UUID, entry_id: UUID) -> None:
    """Delete an entry."""
    _get_entries(home_id).delete_record(entry_id)
