"""The current instant and the current calendar day in Italy."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ITALY_TIME_ZONE = ZoneInfo("Europe/Rome")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date() -> date:
    return datetime.now(ITALY_TIME_ZONE).date()
