"""Six-digit sign-in codes: hashed, single-use, and superseded by the identifier's next code."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select, update

from soglia.accounts import rate_limits
from soglia.accounts.hashing import compute_keyed_hash
from soglia.accounts.models import SignInCode, User
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.rate_limits import normalize_client_address

CODE_LIFETIME = timedelta(seconds=600)
MAX_ATTEMPTS_PER_CODE = 5


class WrongCodeError(ApiError):
    """The transaction holds the incremented `failure_count`, so the caller must commit it."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, "wrong_code", "The code does not match")


def create_code_request(identifier: str, remote_address: str) -> SignInCode:
    client_address = normalize_client_address(remote_address)
    rate_limits.check_code_request_limits(identifier, client_address)
    rate_limits.check_failure_limit(identifier)
    sign_in_code = SignInCode(identifier=identifier, client_address=client_address)
    db.session.add(sign_in_code)
    db.session.flush()
    return sign_in_code


def generate_code(sign_in_code: SignInCode) -> str:
    """Return a random code, and store its hash in `sign_in_code`."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code.code_hash = _hash_code(sign_in_code, code)
    return code


def find_active_code(identifier: str) -> SignInCode | None:
    """Return the latest code of `identifier`, unless it is used or expired."""
    latest_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.identifier == identifier,
            SignInCode.created_at > get_current_time() - CODE_LIFETIME,
        )
        .order_by(SignInCode.id.desc())
        .limit(1)
    )
    return None if latest_code is None or latest_code.is_used else latest_code


def consume_code(identifier: str, code: str) -> None:
    """Mark `code` as used, or raise. `identifier` stays locked until the transaction ends."""
    rate_limits.check_failure_limit(identifier)
    sign_in_code = find_active_code(identifier)
    if sign_in_code is None:
        message = "The code is expired, used or was never requested"
        raise ApiError(HTTPStatus.BAD_REQUEST, "code_expired", message)
    if sign_in_code.failure_count >= MAX_ATTEMPTS_PER_CODE:
        message = f"Reached the limit of {MAX_ATTEMPTS_PER_CODE} attempts; request a new code"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "too_many_attempts", message)
    if not hmac.compare_digest(sign_in_code.code_hash or "", _hash_code(sign_in_code, code)):
        sign_in_code.failure_count += 1
        sign_in_code.last_failed_at = get_current_time()
        raise WrongCodeError
    sign_in_code.is_used = True


def delete_stale_codes() -> None:
    """Delete the rows that no rate limit counts any more."""
    cutoff_time = get_current_time() - rate_limits.FAILURE_WINDOW - CODE_LIFETIME
    db.session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff_time))


def anonymize_codes(user: User) -> None:
    """Erase the identifier but keep each row, which still counts for its client address."""
    db.session.execute(
        update(SignInCode)
        .where(SignInCode.identifier.in_([user.email, user.phone]))
        .values(identifier="", is_used=True)
    )


def _hash_code(sign_in_code: SignInCode, code: str) -> str:
    return compute_keyed_hash(f"sign_in_code:{sign_in_code.id}:{code}")
