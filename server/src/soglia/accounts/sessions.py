"""Per-device sessions and their tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token
from sqlalchemy import delete, select, update

from soglia.accounts.models import Device, User
from soglia.accounts.sockets import disconnect_device_sockets
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import NotFoundError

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


def list_devices(user: User) -> Sequence[Device]:
    """Return the devices of `user`, most recently used first."""
    return db.session.scalars(
        select(Device).where(Device.user_id == user.id).order_by(Device.last_seen_at.desc())
    ).all()


def get_device(user: User, device_id: UUID) -> Device:
    device = db.session.get(Device, device_id)
    if device is None or device.user_id != user.id:
        raise NotFoundError("Device", device_id)
    return device


def revoke_session(device_id: UUID) -> None:
    disconnect_device_sockets(device_id)
    db.session.execute(delete(Device).where(Device.id == device_id))


def delete_expired_sessions() -> None:
    cutoff_time = get_current_time() - REFRESH_TOKEN_LIFETIME
    db.session.execute(delete(Device).where(Device.last_seen_at < cutoff_time))


def _create_tokens(device_id: UUID) -> Tokens:
    return Tokens(
        access_token=create_access_token(str(device_id), expires_delta=ACCESS_TOKEN_LIFETIME),
        refresh_token=create_refresh_token(str(device_id), expires_delta=REFRESH_TOKEN_LIFETIME),
    )
