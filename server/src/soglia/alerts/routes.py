"""HTTP routes of a user's alerts."""

from uuid import UUID

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.alerts import service
from soglia.alerts.schemas import AlertPage
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery

blueprint = Blueprint("alerts", __name__)


@blueprint.get("/alerts")
@endpoint(Access.USER)
def list_alerts(query: PageQuery) -> AlertPage:
    """List the user's alerts, newest first, with the number of unread ones."""
    user_id = get_authenticated_user().id
    page = service.list_alerts(user_id, query)
    return AlertPage(
        items=page.items,
        next_cursor=page.next_cursor,
        unread_count=service.count_unread_alerts(user_id),
    )


@blueprint.post("/alerts/<uuid:alert_id>/read")
@endpoint(Access.USER)
def mark_alert_read(alert_id: UUID) -> None:
    """Mark one alert as read."""
    service.mark_alert_read(get_authenticated_user().id, alert_id)


@blueprint.post("/alerts/read")
@endpoint(Access.USER)
def mark_all_alerts_read() -> None:
    """Mark all of the user's alerts as read."""
    service.mark_all_alerts_read(get_authenticated_user().id)
