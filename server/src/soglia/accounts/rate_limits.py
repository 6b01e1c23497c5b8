"""Sliding-window limits on sign-in.

Each check takes an advisory lock that lasts until the transaction ends, so that concurrent
requests are counted one after another. A client address is always locked before an identifier.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, func, select

from soglia.accounts.models import SignInCode
from soglia.core.clock import get_current_time
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.rate_limits import RateLimitError
from soglia.core.row_limits import check_row_limit
from soglia.core.settings import get_settings

CODE_REQUEST_WINDOW = timedelta(hours=1)
FAILURE_WINDOW = timedelta(days=1)
MAX_CODES_PER_IDENTIFIER = 5
MAX_FAILURES_PER_IDENTIFIER = 10


def check_code_request_limits(identifier: str, client_address: str) -> None:
    _acquire_lock(client_address)
    _acquire_lock(identifier)
    address_limit = get_settings().hourly_codes_per_client_address
    _check_code_count(SignInCode.client_address == client_address, address_limit)
    _check_code_count(SignInCode.identifier == identifier, MAX_CODES_PER_IDENTIFIER)


def check_failure_limit(identifier: str) -> None:
    _acquire_lock(identifier)
    failure_count, oldest_failure_time = db.session.execute(
        select(func.sum(SignInCode.failure_count), func.min(SignInCode.last_failed_at)).where(
            SignInCode.identifier == identifier,
            SignInCode.last_failed_at > get_current_time() - FAILURE_WINDOW,
        )
    ).one()
    if oldest_failure_time and failure_count >= MAX_FAILURES_PER_IDENTIFIER:
        message = f"Reached the limit of {MAX_FAILURES_PER_IDENTIFIER} wrong codes per day"
        raise RateLimitError("sign_in_locked", message, oldest_failure_time + FAILURE_WINDOW)


def _check_code_count(condition: ColumnElement[bool], limit: int) -> None:
    check_row_limit(
        condition,
        SignInCode.created_at,
        window=CODE_REQUEST_WINDOW,
        limit=limit,
        error_code="too_many_codes",
    )


def _acquire_lock(key: str) -> None:
    acquire_advisory_lock(f"sign_in:{key}")
