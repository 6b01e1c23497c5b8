"""Reading a user's alerts, marking them read and announcing new ones."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import defer, selectinload

from soglia.alerts.models import Alert, AlertKind
from soglia.alerts.schemas import (
    AlertResponse,
    DecisionAlert,
    DecisionAlertPayload,
    ListingAlert,
    StoredListingAlert,
    ValueAlert,
)
from soglia.core.database import db, read_attributes
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import emit_user_event, invalidate_user_caches
from soglia.listings.followed import build_followed_listing
from soglia.listings.models import IS_ACTIVE, Listing
from soglia.listings.public_responses import CARD_RELATIONSHIPS

_LOAD_CARD = selectinload(Alert.listing).options(defer(Listing.text), *CARD_RELATIONSHIPS)
_STORED_FIELD_NAMES = tuple(StoredListingAlert.model_fields)
_UNREAD_COUNT = select(func.count()).where(Alert.user_id == bindparam("user_id"), ~Alert.read)
_BARGAIN_RANKS = (
    select(
        Alert.id,
        func.dense_rank().over(order_by=[Listing.price_eur / Listing.estimate_eur, Listing.id]),
    )
    .join(Alert.listing)
    .where(Alert.user_id == bindparam("user_id"), Alert.kind == AlertKind.BARGAIN, IS_ACTIVE)
)


def list_alerts(user_id: UUID, query: PageQuery) -> Page[AlertResponse]:
    statement = select(Alert).filter_by(user_id=user_id).options(_LOAD_CARD)
    page = fetch_page(statement, query, [Alert.created_at, Alert.id], descending=True)
    has_bargains = any(alert.kind is AlertKind.BARGAIN for alert in page.items)
    ranks = _rank_bargains(user_id) if has_bargains else {}
    items = [_build_alert_response(alert, ranks.get(alert.id)) for alert in page.items]
    return Page(items, page.next_cursor)


def count_unread_alerts(user_id: UUID) -> int:
    return db.session.scalars(_UNREAD_COUNT, {"user_id": user_id}).one()


def mark_alert_read(user_id: UUID, alert_id: UUID) -> None:
    statement = update(Alert).filter_by(id=alert_id, user_id=user_id).values(read=True)
    if db.session.scalar(statement.returning(Alert.id)) is None:
        raise NotFoundError("Alert", alert_id)
    invalidate_user_caches([user_id], "alerts")


def mark_all_alerts_read(user_id: UUID) -> None:
    db.session.execute(update(Alert).filter_by(user_id=user_id, read=False).values(read=True))
    invalidate_user_caches([user_id], "alerts")


def announce_new_alerts(user_ids: Collection[UUID]) -> None:
    """Call this in the transaction that inserts alerts for `user_ids`."""
    invalidate_user_caches(user_ids, "alerts")
    emit_user_event(user_ids, "alertRaised", {})


def create_decision_alert(user_id: UUID, payload: DecisionAlertPayload) -> None:
    db.session.add(
        Alert(
            user_id=user_id,
            home_id=payload.home_id,
            kind=AlertKind.DECISION,
            payload=payload.model_dump(mode="json", by_alias=False),
        )
    )
    announce_new_alerts([user_id])


def _rank_bargains(user_id: UUID) -> dict[UUID, int]:
    """Rank by the discount to each home's own estimate, which is private: only the rank is sent."""
    return dict(db.session.execute(_BARGAIN_RANKS, {"user_id": user_id}).all())


def _build_alert_response(alert: Alert, bargain_rank: int | None) -> AlertResponse:
    if alert.kind is AlertKind.DECISION:
        return DecisionAlert.model_validate(alert)
    if alert.listing is None:
        return ValueAlert.model_validate(alert)
    return ListingAlert(
        **read_attributes(alert, _STORED_FIELD_NAMES),
        listing=build_followed_listing(alert.listing),
        bargain_rank=bargain_rank,
    )
