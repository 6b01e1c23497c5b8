"""Searches all that the server stores, so that a flow can check that it holds no plaintext."""

from base64 import b64encode
from contextlib import suppress

from flask import Blueprint, request
from flask_jwt_extended import verify_jwt_in_request
from sqlalchemy import Text, cast, select

from soglia.core.database import Base, db
from soglia.core.settings import get_settings

blueprint = Blueprint("dev_storage_search", __name__)


@blueprint.post("/dev/storage-search")
def search_storage() -> dict[str, list[str]]:
    """List the tables and files that contain the request body: raw, in hexadecimal or in base64."""
    verify_jwt_in_request()
    encodings = _list_encodings(request.get_data())
    return {"tableNames": _find_tables(encodings), "filePaths": _find_files(encodings)}


def _list_encodings(content: bytes) -> list[bytes]:
    """Base64 depends on the offset modulo 3, and its last group on the bytes that follow."""
    base64_encodings = [b64encode(content[offset:])[:-4] for offset in range(3)]
    return [content, content.hex().encode(), *base64_encodings]


def _contains_any(content: bytes, encodings: list[bytes]) -> bool:
    return any(encoding in content for encoding in encodings)


def _find_tables(encodings: list[bytes]) -> list[str]:
    table_names = []
    for table in Base.metadata.sorted_tables:
        if not table.info.get("is_city_data"):
            rows = db.session.scalars(select(cast(table.table_valued(), Text)))
            if _contains_any("\n".join(rows).encode(), encodings):
                table_names.append(table.name)
    return table_names


def _find_files(encodings: list[bytes]) -> list[str]:
    storage_directory = get_settings().storage_directory
    file_paths = []
    for path in storage_directory.rglob("*"):
        # A concurrent request can delete a listed file.
        with suppress(FileNotFoundError):
            if path.is_file() and _contains_any(path.read_bytes(), encodings):
                file_paths.append(path.relative_to(storage_directory).as_posix())
    return file_paths
