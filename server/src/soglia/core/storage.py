"""Files under `STORAGE_DIRECTORY`, kept consistent with the database transaction."""

import errno
from functools import partial
from http import HTTPStatus
from pathlib import Path
from typing import IO
from uuid import uuid4

from flask import Response, send_from_directory
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction
from werkzeug.datastructures import FileStorage
from werkzeug.security import safe_join

from soglia.core.database import db, run_after_commit
from soglia.core.errors import ApiError
from soglia.core.settings import get_settings

_UNCOMMITTED_PATHS_KEY = "uncommitted_file_paths"


def save_file(key: str, content: IO[bytes]) -> None:
    """Write `content` atomically under the new relative path `key`. A rollback deletes it."""
    path = get_file_path(key)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        FileStorage(content).save(temporary_path)
        temporary_path.replace(path)
    except OSError as error:
        temporary_path.unlink(missing_ok=True)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise ApiError(
                HTTPStatus.INSUFFICIENT_STORAGE, "storage_full", "File storage has no free space"
            ) from error
        raise
    db.session.info.setdefault(_UNCOMMITTED_PATHS_KEY, []).append(path)


def read_file(key: str) -> bytes:
    return get_file_path(key).read_bytes()


def copy_file(source_key: str, key: str) -> None:
    with get_file_path(source_key).open("rb") as content:
        save_file(key, content)


def send_stored_file(key: str, mimetype: str) -> Response:
    return send_from_directory(_get_storage_directory(), key, mimetype=mimetype)


def delete_file(key: str) -> None:
    """Delete the file `key` after the current transaction commits."""
    run_after_commit(partial(get_file_path(key).unlink, missing_ok=True))


def _get_storage_directory() -> Path:
    return get_settings().storage_directory.absolute()


def get_file_path(key: str) -> Path:
    path = safe_join(str(_get_storage_directory()), key)
    if path is None:
        raise ValueError(f"key {key!r} is outside STORAGE_DIRECTORY")
    return Path(path)


@event.listens_for(Session, "after_commit")
def _keep_committed_files(session: Session) -> None:
    session.info.pop(_UNCOMMITTED_PATHS_KEY, None)


@event.listens_for(Session, "after_transaction_end")
def _delete_uncommitted_files(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        for path in session.info.pop(_UNCOMMITTED_PATHS_KEY, []):
            path.unlink(missing_ok=True)
