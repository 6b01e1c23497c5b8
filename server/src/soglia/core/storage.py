"""Files under `STORAGE_DIRECTORY`, kept consistent with the database transaction."""

import logging
import os
import shutil
from functools import partial
from pathlib import Path
from typing import IO
from uuid import uuid4

from flask import Response, send_from_directory
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction
from werkzeug.security import safe_join

from soglia.core.database import db, run_after_commit
from soglia.core.errors import STORAGE_FULL_ERRNOS, StorageFullError
from soglia.core.settings import get_settings

logger = logging.getLogger(__name__)

_UNCOMMITTED_PATHS_KEY = "uncommitted_file_paths"


def save_file(key: str, content: IO[bytes]) -> None:
    """Write the file of a row that this transaction inserts.

    A rollback deletes the file. After a crash `file_sweep` does, so its name starts with the id of
    its row.
    """
    write_file(key, content)
    db.session.info.setdefault(_UNCOMMITTED_PATHS_KEY, []).append(get_file_path(key))


def write_file(key: str, content: IO[bytes]) -> None:
    """Write `content` atomically and durably under the relative path `key`. No rollback applies."""
    path = get_file_path(key)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        _create_directory(path.parent)
        with temporary_path.open("wb") as file:
            shutil.copyfileobj(content, file)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
        _sync_directory(path.parent)
    except OSError as error:
        temporary_path.unlink(missing_ok=True)
        if error.errno in STORAGE_FULL_ERRNOS:
            logger.error("Cannot write to STORAGE_DIRECTORY: %s", error)
            raise StorageFullError from error
        raise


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


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    """Make the entries of `directory` survive a power loss."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@event.listens_for(Session, "before_commit")
def _keep_committing_files(session: Session) -> None:
    """A `COMMIT` that loses its connection may have succeeded, so its files must stay."""
    if _UNCOMMITTED_PATHS_KEY in session.info and not session.in_nested_transaction():
        session.flush()
        del session.info[_UNCOMMITTED_PATHS_KEY]


@event.listens_for(Session, "after_transaction_end")
def _delete_uncommitted_files(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        for path in session.info.pop(_UNCOMMITTED_PATHS_KEY, []):
            path.unlink(missing_ok=True)
