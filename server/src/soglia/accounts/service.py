"""Sign-in by code, which also registers a new user."""

from http import HTTPStatus

from blinker import Signal
from sqlalchemy import select

from soglia.accounts import codes
from soglia.accounts.code_delivery import get_code_sender
from soglia.accounts.deleted_identifiers import pop_deleted_identifier
from soglia.accounts.identifiers import is_email
from soglia.accounts.models import User
from soglia.accounts.tasks import send_sign_in_code
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.formatting import Language
from soglia.core.jobs import enqueue_job

user_created = Signal("Sent with a first-time `User`, inside the transaction that inserts it.")


def is_phone_sign_in_enabled() -> bool:
    return get_code_sender() is not None


def request_code(identifier: str, remote_address: str, language: Language) -> None:
    """Queue a code. No user is read, so neither the response nor its timing reveals an account."""
    if not is_email(identifier) and not is_phone_sign_in_enabled():
        message = "Phone sign-in is not configured on this server"
        raise ApiError(HTTPStatus.BAD_REQUEST, "phone_sign_in_unavailable", message)
    sign_in_code = codes.create_code_request(identifier, remote_address)
    enqueue_job(send_sign_in_code.s(identifier, sign_in_code.id, language))


def authenticate_user(identifier: str, code: str) -> User:
    """Consume `code` and return the user of `identifier`, who is created at the first sign-in."""
    codes.consume_code(identifier, code)
    return find_user(identifier) or create_user(identifier)


def find_user(identifier: str) -> User | None:
    column = User.email if is_email(identifier) else User.phone
    return db.session.scalar(select(User).where(column == identifier))


def create_user(identifier: str) -> User:
    """The identifier of a deleted account keeps its suspension and is not a first-time user."""
    user = User(email=identifier) if is_email(identifier) else User(phone=identifier)
    db.session.add(user)
    db.session.flush()
    if deleted_identifier := pop_deleted_identifier(identifier):
        user.suspended_at = deleted_identifier.suspended_at
    else:
        user_created.send(user)
    return user
