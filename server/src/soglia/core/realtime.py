"""Socket.IO notifications. HTTP persists; an event only tells the app to refetch."""

from collections.abc import Iterable, Mapping
from functools import partial
from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, disconnect

from soglia.core.database import run_after_commit
from soglia.core.socket_queue import ResynchronizingRedisManager

socketio = SocketIO()


def configure_realtime(app: Flask, async_mode: str, redis_url: str | None) -> None:
    options: dict[str, Any] = {
        "async_mode": async_mode,
        "client_manager": ResynchronizingRedisManager(redis_url) if redis_url else None,
        # Without long polling, several server processes need no sticky routing.
        "transports": ["websocket"],
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        "cors_allowed_origins": "*",
    }
    socketio.init_app(app, **options)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_user_event(
    user_ids: Iterable[UUID], event_name: str, payload: Mapping[str, object]
) -> None:
    """Emit to every socket of `user_ids`, as one message, after the current transaction commits."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    if rooms:  # Socket.IO treats an empty `to` as a broadcast.
        # The type stubs omit that `to` accepts a list of rooms.
        run_after_commit(partial(socketio.emit, event_name, payload, to=rooms))  # type: ignore[arg-type]


def invalidate_user_caches(user_ids: Iterable[UUID], *tags: str) -> None:
    """Make the apps of `user_ids` refetch each OpenAPI tag, and the collection at `/<tag>`."""
    emit_user_event(user_ids, "invalidate", {"tags": list(tags)})


def disconnect_socket(socket_id: str) -> None:
    """Disconnect a socket of any server process after the current transaction commits."""
    run_after_commit(partial(disconnect, socket_id, namespace="/"))
