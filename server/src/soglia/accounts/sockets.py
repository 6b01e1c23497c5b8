"""Authenticates Socket.IO connections, and disconnects those of a revoked device."""

import logging
from uuid import UUID

from flask import request
from flask_jwt_extended import decode_token
from flask_socketio import join_room
from jwt import PyJWTError
from sqlalchemy import ForeignKey, delete, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from soglia.accounts.models import Device
from soglia.core.database import Base, commit_transaction, db
from soglia.core.realtime import disconnect_socket, get_user_room, socketio

logger = logging.getLogger(__name__)


class DeviceSocket(Base):
    """An open socket. Another server process needs its id to disconnect it."""

    __tablename__ = "device_sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"), index=True)


def register_socket_handlers() -> None:
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("disconnect", _handle_disconnect)


def disconnect_device_sockets(device_id: UUID) -> None:
    """Call this before deleting the device, in the same transaction."""
    _lock_device(device_id)
    for socket_id in db.session.scalars(select(DeviceSocket.id).filter_by(device_id=device_id)):
        disconnect_socket(socket_id)


def _handle_connect(auth: object = None) -> bool:
    device_id = _decode_device_id(auth)
    if device_id is None:
        return False
    try:
        device = _lock_device(device_id)
        if device is None:
            return False
        db.session.add(DeviceSocket(id=_get_socket_id(), device_id=device_id))
        join_room(get_user_room(device.user_id))
        commit_transaction()
    except SQLAlchemyError:
        # An unhandled exception sends no reply, so the client would never retry.
        logger.exception("Cannot register a socket of device %s", device_id)
        return False
    return True


def _handle_disconnect(_reason: str) -> None:
    db.session.execute(delete(DeviceSocket).filter_by(id=_get_socket_id()))
    commit_transaction()


def _decode_device_id(auth: object) -> UUID | None:
    """Return `None` unless `auth` is `{"token": <a valid access token>}`."""
    if not isinstance(auth, dict):
        return None
    try:
        claims = decode_token(auth.get("token", ""))
    except PyJWTError:
        return None
    return UUID(claims["sub"]) if claims["type"] == "access" else None


def _lock_device(device_id: UUID) -> Device | None:
    """The row lock serializes a connection with a concurrent revocation."""
    return db.session.scalar(select(Device).filter_by(id=device_id).with_for_update())


def _get_socket_id() -> str:
    # Flask-SocketIO adds `sid` to the request at run time.
    return str(request.sid)  # type: ignore[attr-defined]
