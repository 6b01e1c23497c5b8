"""Response bodies of alerts."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from soglia.alerts.models import AlertKind
from soglia.core.pagination import PageResponse
from soglia.core.schemas import Euros, ResponseSchema


class _AlertFields(ResponseSchema):
    id: UUID
    user_id: UUID
    read: bool
    created_at: datetime


class ValueAlertPayload(ResponseSchema):
    """The `previous` fields describe the value that the owner was last told."""

    home_id: UUID
    address: str
    zone_name: str
    previous_value: Euros
    previous_zone_eur_m2: Euros
    previous_semester: str
    value: Euros
    zone_eur_m2: Euros
    semester: str


class ValueAlert(_AlertFields):
    kind: Literal[AlertKind.VALUE]
    payload: ValueAlertPayload


AlertResponse = ValueAlert
"""The union of one schema for each `AlertKind`, discriminated by `kind`."""


class AlertPage(PageResponse[AlertResponse]):
    """`unreadCount` covers every page."""

    unread_count: int
