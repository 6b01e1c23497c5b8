"""Per-device sessions and their tokens."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, update

from soglia.accounts.models import Device, User
from soglia.core.clock import get_current_time
from soglia.core.database import db

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class Tokens:
    access_token: str
    refresh_token: str


def create_session(user: User, device_name: str | None) -> Tokens:
    device = Device(user_id=user.id, name=device_name)
    db.session.add(device)
    db.session.flush()
    return _create_tokens(device.id)


def extend_session(device_id: UUID) -> Tokens:
    """Earlier refresh tokens stay valid, so a lost response does not sign the device out."""
    db.session.execute(
        update(Device).where(Device.id == device_id).values(last_seen_at=get_current_time())
    )
    return _create_tokens(device_id)


def revoke_session(device_id: UUID) -> None:
    db.session.execute(delete(Device).where(Device.id == device_id))


def delete_expired_sessions() -> None:
    cutoff_time = get_current_time() - REFRESH_TOKEN_LIFETIME
    db.session.execute(delete(Device).where(Device.last_seen_at < cutoff_time))


def _create_tokens(device_id: UUID) -> Tokens:
    return Tokens(
        access_token=create_access_token(str(device_id), expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(str(device_id), expires_delta=REFRESH_TOKEN_LIFETIME),
    )
