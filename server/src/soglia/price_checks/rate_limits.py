"""The limit per client address on spoken estimates, which need no account."""

from datetime import UTC, datetime
from functools import cache

from limits import RateLimitItemPerMinute
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from soglia.accounts.rate_limits import RateLimitError, normalize_client_address
from soglia.core.settings import get_settings

SPOKEN_ESTIMATE_LIMIT = RateLimitItemPerMinute(20)


def count_spoken_estimate(remote_address: str) -> None:
    """Raise a 429 once `remote_address` exceeds `SPOKEN_ESTIMATE_LIMIT`."""
    limiter = _get_limiter(get_settings().redis_url or "memory://")
    key = f"spoken_estimate:{normalize_client_address(remote_address)}"
    if not limiter.hit(SPOKEN_ESTIMATE_LIMIT, key):
        reset_timestamp = limiter.get_window_stats(SPOKEN_ESTIMATE_LIMIT, key).reset_time
        message = f"Reached the limit of {SPOKEN_ESTIMATE_LIMIT.amount} spoken estimates per minute"
        retry_time = datetime.fromtimestamp(reset_timestamp, UTC)
        raise RateLimitError("too_many_requests", message, retry_time)


@cache
def _get_limiter(storage_url: str) -> FixedWindowRateLimiter:
    return FixedWindowRateLimiter(storage_from_string(storage_url))
