"""Writing a home's mortgage. Callers hold the home's row lock.

The terms and each event are written separately, so one device never overwrites another's event.
"""

from collections.abc import Mapping
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

from soglia.core.client_ids import claim_client_id
from soglia.core.errors import ApiError
from soglia.core.schemas import RequestSchema
from soglia.homes.models import Home
from soglia.homes.mortgage_models import Mortgage, MortgageEvent, Prepayment, RateChange
from soglia.homes.mortgage_schemas import MortgageTermsRequest
from soglia.homes.schemas import UpdateHomeRequest

Event = TypeVar("Event", bound=MortgageEvent)


def set_terms(home: Home, terms: MortgageTermsRequest) -> None:
    mortgage = home.mortgage or Mortgage()
    _copy_fields(terms, mortgage)
    home.mortgage = mortgage
    home.has_no_mortgage = False


def remove_mortgage(home: Home) -> None:
    home.mortgage = None


def update_events(home: Home, request: UpdateHomeRequest) -> None:
    if home.mortgage is not None:
        _merge_events(RateChange, home.mortgage.rate_changes, request.rate_changes, home.owner_id)
        _merge_events(Prepayment, home.mortgage.prepayments, request.prepayments, home.owner_id)
    elif any(request.rate_changes.values()) or any(request.prepayments.values()):
        raise _build_gone_error(f"Home {home.id} has no mortgage")


def _merge_events(
    model: type[Event],
    events: list[Event],
    changes: Mapping[UUID, RequestSchema | None],
    owner_id: UUID,
) -> None:
    events_by_id = {event.id: event for event in events}
    for event_id, fields in changes.items():
        event = events_by_id.get(event_id)
        if fields is None:
            if event is not None:
                events.remove(event)
        elif event is not None:
            _copy_fields(fields, event)
        elif claim_client_id(model, event_id, owner_id):
            events.append(model(id=event_id, **fields.model_dump()))
        else:
            raise _build_gone_error(f"{model.__name__} {event_id} was deleted")


def _copy_fields(request: RequestSchema, record: Mortgage | MortgageEvent) -> None:
    for field_name, value in request:
        setattr(record, field_name, value)


def _build_gone_error(message: str) -> ApiError:
    # 410 would mean that the home is deleted, and the app would withdraw its other queued edits.
    return ApiError(HTTPStatus.CONFLICT, "gone", message)
