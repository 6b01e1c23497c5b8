"""Finds orphaned files. A stored file's name starts with the id of its row."""

import logging
from collections.abc import Iterator
from contextlib import suppress
from datetime import timedelta
from itertools import islice
from pathlib import Path
from uuid import UUID

from sqlalchemy import Select, select

from soglia.accounts.models import User
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.storage import get_file_path
from soglia.passports.models import PassportSubmission
from soglia.photos.models import Photo
from soglia.vault.models import Document

logger = logging.getLogger(__name__)

MIN_ORPHAN_AGE = timedelta(hours=1)
"""A younger file can belong to a transaction that is still open."""

BATCH_SIZE = 1000
UUID_LENGTH = 36

_OWNER_IDS_BY_DIRECTORY = {
    "documents": select(Document.id),
    "passports": select(PassportSubmission.id).where(
        PassportSubmission.images_expire_at.is_not(None)
    ),
    "photos": select(Photo.id),
}


def delete_orphaned_files() -> None:
    """A partial file is an orphan too, because its name is a random UUID."""
    if db.session.scalar(select(User.id).limit(1)) is None:
        return  # With a new or unrestored database, every file would count as an orphan.
    for directory_name, owner_ids in _OWNER_IDS_BY_DIRECTORY.items():
        files = _find_old_files(get_file_path(directory_name))
        while batch := dict(islice(files, BATCH_SIZE)):
            _delete_unowned_files(batch, owner_ids)


def _find_old_files(directory: Path) -> Iterator[tuple[Path, UUID]]:
    """Yield each file with the id in its name. A name without one is not the server's."""
    max_timestamp = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    for path in directory.rglob("*"):
        with suppress(FileNotFoundError, ValueError):
            if path.is_file() and path.stat().st_mtime < max_timestamp:
                yield path, UUID(path.name[:UUID_LENGTH])


def _delete_unowned_files(id_by_path: dict[Path, UUID], owner_ids: Select[UUID]) -> None:
    statement = owner_ids.where(owner_ids.selected_columns.id.in_(id_by_path.values()))
    existing_ids = set(db.session.scalars(statement))
    for path, owner_id in id_by_path.items():
        if owner_id not in existing_ids:
            logger.warning("Deleting the orphaned file %s", path)
            path.unlink(missing_ok=True)
