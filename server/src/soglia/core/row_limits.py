"""Sliding-window rate limits on the rows that requests insert, counted in PostgreSQL."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import InstrumentedAttribute

from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.rate_limits import RateLimitError


def check_row_limit(
    condition: ColumnElement[bool],
    time_column: InstrumentedAttribute[datetime],
    *,
    window: timedelta,
    limit: int,
    error_code: str,
) -> None:
    """Raise a 429 if `limit` rows meet `condition` and have a `time_column` within `window`."""
    row_count, oldest_time = db.session.execute(
        select(func.count(), func.min(time_column)).where(
            condition, time_column > get_current_time() - window
        )
    ).one()
    if row_count >= limit:
        message = f"Reached the limit of {limit} per {window.total_seconds():.0f} seconds"
        raise RateLimitError(error_code, message, oldest_time + window)
