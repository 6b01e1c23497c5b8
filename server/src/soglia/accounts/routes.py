"""HTTP routes of sign-in, sessions and the signed-in account."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from flask import Blueprint, request

from soglia.accounts import profile, service, sessions
from soglia.accounts.authentication import get_authenticated_device_id, get_authenticated_user
from soglia.accounts.codes import CODE_LIFETIME, WrongCodeError
from soglia.accounts.schemas import (
    AccountUpdateRequest,
    DeviceListResponse,
    DeviceResponse,
    IdentifierCodeRequest,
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
    with _commit_failed_attempt():
        user = service.authenticate_user(json.identifier, json.code)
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


@blueprint.patch("/me")
@endpoint(Access.USER)
def update_account(json: AccountUpdateRequest) -> UserResponse:
    """Change the signed-in user's display name or preferences."""
    user = get_authenticated_user()
    profile.update_user(user, json)
    return UserResponse.model_validate(user)


@blueprint.post("/me/identifiers")
@endpoint(Access.USER)
def add_identifier(json: IdentifierCodeRequest) -> UserResponse:
    """Add the email or phone number that the account lacks, with a code from `/auth/code`."""
    user = get_authenticated_user()
    with _commit_failed_attempt():
        profile.add_identifier(user, json.identifier, json.code)
    return UserResponse.model_validate(user)


@blueprint.get("/me/devices")
@endpoint(Access.USER)
def list_devices() -> DeviceListResponse:
    """List the signed-in devices, most recently used first."""
    current_device_id = get_authenticated_device_id()
    return DeviceListResponse(
        items=[
            DeviceResponse(
                id=device.id,
                name=device.name,
                is_current=device.id == current_device_id,
                created_at=device.created_at,
                last_seen_at=device.last_seen_at,
            )
            for device in sessions.list_devices(get_authenticated_user())
        ]
    )


@blueprint.delete("/me/devices/<uuid:device_id>")
@endpoint(Access.USER)
def sign_out_device(device_id: UUID) -> None:
    """Revoke every token of one of the user's devices."""
    sessions.revoke_session(sessions.get_device(get_authenticated_user(), device_id).id)


@contextmanager
def _commit_failed_attempt() -> Iterator[None]:
    """Commit on `WrongCodeError`, because a rollback would discard the count of failures."""
    try:
        yield
    except WrongCodeError:
        commit_transaction()
        raise
