"""HTTP routes of sign-in, sessions and the signed-in account."""

from flask import Blueprint, request

from soglia.accounts import service, sessions
from soglia.accounts.authentication import get_authenticated_device_id, get_authenticated_user
from soglia.accounts.codes import CODE_LIFETIME, WrongCodeError
from soglia.accounts.schemas import (
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    SignInMethodsResponse,
    TokensResponse,
    UserResponse,
    VerifyCodeRequest,
)
from soglia.core.database import commit_transaction
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/auth/methods")
@endpoint(Access.PUBLIC)
def get_sign_in_methods() -> SignInMethodsResponse:
    """Report which kinds of identifier this server can send a code to."""
    return SignInMethodsResponse(email=True, phone=service.is_phone_sign_in_enabled())


@blueprint.post("/auth/code")
@endpoint(Access.PUBLIC)
def request_sign_in_code(json: SignInCodeRequest) -> SignInCodeResponse:
    """Send a six-digit code to an email address or a mobile number."""
    service.request_code(json.identifier, request.remote_addr or "", json.language)
    return SignInCodeResponse(identifier=json.identifier, expires_in_seconds=CODE_LIFETIME.seconds)


@blueprint.post("/auth/verify")
@endpoint(Access.PUBLIC)
def verify_sign_in_code(json: VerifyCodeRequest) -> SessionResponse:
    """Exchange a code for a session. The first sign-in creates the account."""
    try:
        user = service.authenticate_user(json.identifier, json.code)
    except WrongCodeError:
        commit_transaction()  # A rollback would discard the count of failed attempts.
        raise
    tokens = sessions.create_session(user, json.device_name)
    return SessionResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserResponse.model_validate(user),
    )


@blueprint.post("/auth/refresh")
@endpoint(Access.REFRESH_TOKEN)
def refresh_session() -> TokensResponse:
    """Exchange the refresh token in the `Authorization` header for new tokens."""
    return TokensResponse.model_validate(sessions.extend_session(get_authenticated_device_id()))


@blueprint.post("/auth/sign-out")
@endpoint(Access.USER)
def sign_out() -> None:
    """Revoke every token of this device."""
    sessions.revoke_session(get_authenticated_device_id())


@blueprint.get("/me")
@endpoint(Access.USER)
def get_account() -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(get_authenticated_user())
