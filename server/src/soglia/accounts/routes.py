"""HTTP routes of the signed-in account."""

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.accounts.schemas import UserResponse
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@endpoint(Access.USER)
def get_account() -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(get_authenticated_user())
