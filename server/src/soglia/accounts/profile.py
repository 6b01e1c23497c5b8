"""Changes that users make to their own account."""

from http import HTTPStatus

from soglia.accounts import codes
from soglia.accounts.identifiers import is_email
from soglia.accounts.models import User
from soglia.accounts.schemas import AccountUpdateRequest
from soglia.accounts.service import find_user
from soglia.core.database import db
from soglia.core.errors import ApiError


def update_user(user: User, changes: AccountUpdateRequest) -> None:
    for field_name, value in changes.model_dump(exclude_unset=True).items():
        setattr(user, field_name, value)


def add_identifier(user: User, identifier: str, code: str) -> None:
    """Store `identifier` once `code` is verified. No other user is read before that."""
    field_name = "email" if is_email(identifier) else "phone"
    db.session.refresh(user, with_for_update=True)
    current_identifier = getattr(user, field_name)
    if current_identifier == identifier:
        return  # A retry after a lost response.
    if current_identifier is not None:
        message = f"The account's {field_name} is already set"
        raise ApiError(HTTPStatus.CONFLICT, "identifier_already_set", message)
    codes.consume_code(identifier, code)
    if find_user(identifier) is not None:
        message = f"The {field_name} belongs to another account"
        raise ApiError(HTTPStatus.CONFLICT, "identifier_taken", message)
    setattr(user, field_name, identifier)
