"""Request rate limits, counted in Redis so that they hold across server processes."""

import logging
import time
from datetime import UTC, datetime
from http import HTTPStatus
from ipaddress import IPv6Address, IPv6Network
from math import ceil

from flask import current_app, request
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage, storage_from_string
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from soglia.core.clock import get_current_time
from soglia.core.errors import ApiError
from soglia.core.settings import get_settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_SECONDS = 5


class RateLimitError(ApiError):
    """A 429 whose `Retry-After` counts down to `retry_time`."""

    def __init__(self, code: str, message: str, retry_time: datetime) -> None:
        delay_seconds = max(1, ceil((retry_time - get_current_time()).total_seconds()))
        super().__init__(
            HTTPStatus.TOO_MANY_REQUESTS, code, message, retry_after_seconds=delay_seconds
        )


class RequestLimiter:
    """Counts in this process when `redis_url` is None. Fails open while Redis is unavailable."""

    def __init__(self, redis_url: str | None) -> None:
        storage = (
            storage_from_string(
                redis_url,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
            if redis_url
            else MemoryStorage()
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._next_attempt_time = 0.0

    def count_request(self, key: str, requests_per_minute: int) -> None:
        """Raise a 429 once `key` exceeds `requests_per_minute`."""
        if time.monotonic() < self._next_attempt_time:
            return
        limit = RateLimitItemPerMinute(requests_per_minute)
        try:
            if self._limiter.hit(limit, key):
                return
            reset_timestamp = self._limiter.get_window_stats(limit, key).reset_time
        except RedisError as error:
            # Without the pause, every request would wait for the timeout of a silent Redis.
            self._next_attempt_time = time.monotonic() + REDIS_RETRY_SECONDS
            logger.error("Request rates are not limited for %d s: %s", REDIS_RETRY_SECONDS, error)
            return
        message = f"Reached the limit of {requests_per_minute} requests per minute"
        retry_time = datetime.fromtimestamp(reset_timestamp, UTC)
        raise RateLimitError("too_many_requests", message, retry_time)


def count_current_request(user_id: object | None, operation_limit: int | None = None) -> None:
    """Count the request against `user_id`, or against its client address if that is None.

    An operation with an `operation_limit` has a counter of its own; all others share one.
    """
    client_key = user_id or normalize_client_address(request.remote_addr or "")
    scope = request.endpoint if operation_limit else "api"
    limiter: RequestLimiter = current_app.extensions["request_limiter"]
    limit = operation_limit or get_settings().requests_per_minute
    limiter.count_request(f"{scope}:{client_key}", limit)


def normalize_client_address(remote_address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which belongs to one subscriber."""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
