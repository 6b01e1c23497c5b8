"""Resolves a request's token to its user. Every token error is 401."""

from http import HTTPStatus
from typing import Any, cast
from uuid import UUID

from flask import Response
from flask_jwt_extended import JWTManager, get_current_user, get_jwt_identity
from sqlalchemy import bindparam, select

from soglia.accounts.models import Device, User
from soglia.core.database import db
from soglia.core.errors import ApiError, build_error_response

jwt_manager = JWTManager()

_USER_BY_DEVICE = select(User).join(Device).where(Device.id == bindparam("device_id"))


def get_authenticated_user() -> User:
    return cast(User, get_current_user())


def get_authenticated_device_id() -> UUID:
    return UUID(get_jwt_identity())


def find_user_by_device(device_id: UUID) -> User | None:
    return db.session.scalar(_USER_BY_DEVICE, {"device_id": device_id})


@jwt_manager.user_lookup_loader
def _load_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return find_user_by_device(UUID(claims["sub"]))


@jwt_manager.expired_token_loader
@jwt_manager.invalid_token_loader
@jwt_manager.unauthorized_loader
@jwt_manager.user_lookup_error_loader
def _reject_token(*_details: object) -> Response:
    message = "The token is missing, invalid, expired or revoked"
    return build_error_response(ApiError(HTTPStatus.UNAUTHORIZED, "unauthorized", message))
