"""The ZIP archive of a user's data."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, union
from zipstream import ZipStream

from soglia.account_data.records import build_export_queries
from soglia.core.database import db
from soglia.core.storage import get_file_path
from soglia.homes.models import Home
from soglia.listings.models import Listing
from soglia.photos.models import PhotoSize
from soglia.photos.service import get_file_key
from soglia.vault.documents import list_owned_documents

_RECORDS_ADAPTER = TypeAdapter(list[dict[str, Any]])


def build_archive(user_id: UUID) -> ZipStream:
    """Iterating the result reads each file from disk in chunks, without a database connection."""
    archive = ZipStream(sized=True)
    for table_name, statement in build_export_queries(user_id).items():
        records = [row._asdict() for row in db.session.execute(statement)]
        archive.add(_RECORDS_ADAPTER.dump_json(records, indent=2), f"records/{table_name}.json")
    for archive_path, file_key in _list_files(user_id).items():
        archive.add_path(get_file_path(file_key), archive_path)
    return archive


def _list_files(user_id: UUID) -> dict[str, str]:
    """Map each path in the archive to its storage key."""
    photo_ids = union(
        select(Home.cover_photo_id).where(Home.owner_id == user_id),
        select(Listing.floor_plan_id).where(Listing.seller_id == user_id),
        select(func.unnest(Listing.photo_ids)).where(Listing.seller_id == user_id),
    )
    photo_keys = {
        f"photos/{photo_id}.jpg": get_file_key(photo_id, PhotoSize.DISPLAY)
        for photo_id in db.session.scalars(photo_ids)
        if photo_id is not None
    }
    document_keys = {
        f"documents/{document.id}.encrypted": document.storage_key
        for document in list_owned_documents(user_id)
        if document.is_uploaded
    }
    return photo_keys | document_keys
