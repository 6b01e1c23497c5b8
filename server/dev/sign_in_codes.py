"""`GET /dev/sign-in-code?identifier=`: the last code that the stand-ins sent."""

from datetime import datetime
from threading import Condition

from flask import Blueprint, request

from soglia.accounts.codes import find_active_code
from soglia.core.clock import get_current_time
from soglia.core.errors import NotFoundError

DELIVERY_TIMEOUT_SECONDS = 10


class SentCodeStore:
    """Passes each identifier's last code from the job's thread to a request's thread."""

    def __init__(self) -> None:
        self._codes: dict[str, str] = {}
        self._send_times: dict[str, datetime] = {}
        self._condition = Condition()

    def record_code(self, identifier: str, code: str) -> None:
        with self._condition:
            self._codes[identifier] = code
            self._send_times[identifier] = get_current_time()
            self._condition.notify_all()

    def wait_for_code(self, identifier: str, request_time: datetime) -> str | None:
        """Return the code sent at or after `request_time`, or None on timeout."""
        with self._condition:
            is_sent = self._condition.wait_for(
                lambda: identifier in self._codes and self._send_times[identifier] >= request_time,
                DELIVERY_TIMEOUT_SECONDS,
            )
            return self._codes[identifier] if is_sent else None


def create_blueprint(sent_codes: SentCodeStore) -> Blueprint:
    blueprint = Blueprint("dev_sign_in_codes", __name__)

    @blueprint.get("/dev/sign-in-code")
    def get_sign_in_code() -> dict[str, str]:
        """`identifier` is normalized, as `POST /auth/code` returns it."""
        identifier = request.args["identifier"]
        active_code = find_active_code(identifier)
        code = sent_codes.wait_for_code(identifier, active_code.created_at) if active_code else None
        if code is None:
            raise NotFoundError("Active sign-in code of", identifier)
        return {"code": code}

    return blueprint
