"""Reading a user's alerts, marking them read and announcing new ones."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update

from soglia.alerts.models import Alert
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import emit_user_event, invalidate_user_caches


def list_alerts(user_id: UUID, query: PageQuery) -> Page[Alert]:
    statement = select(Alert).filter_by(user_id=user_id)
    return fetch_page(statement, query, [Alert.created_at, Alert.id], descending=True)


def count_unread_alerts(user_id: UUID) -> int:
    statement = select(func.count()).where(Alert.user_id == user_id, ~Alert.read)
    return db.session.scalars(statement).one()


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
