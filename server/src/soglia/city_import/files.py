"""Lists, fingerprints and reads the files of a city directory."""

import os
from collections.abc import Iterable
from fnmatch import fnmatch
from hashlib import file_digest, sha256
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from soglia.core.tables import InputFileError

Schema = TypeVar("Schema", bound=BaseModel)

IMPORTER_VERSION = 2
"""Part of every digest. Increment it when the importer stores more from the same files."""


def find_files(directory: Path, pattern: str) -> list[Path]:
    """Return the visible files under `directory` whose names match `pattern` in any case."""
    return sorted(
        Path(parent, name)
        for parent, _directories, names in os.walk(directory, followlinks=True)
        for name in names
        if fnmatch(name.lower(), pattern.lower()) and not name.startswith(".")
    )


def compute_digest(paths: Iterable[Path]) -> str:
    digest = sha256(str(IMPORTER_VERSION).encode())
    for path in paths:
        with path.open("rb") as file:
            digest.update(path.name.encode() + file_digest(file, "sha256").digest())
    return digest.hexdigest()


def read_json_file(path: Path, schema: type[Schema]) -> Schema:
    try:
        return schema.model_validate_json(path.read_text(encoding="utf-8-sig"))
    except (OSError, UnicodeDecodeError) as error:
        raise InputFileError(path, f"cannot read the file ({error})") from None
    except ValidationError as error:
        reasons = [": ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors()]
        raise InputFileError(path, "; ".join(reasons)) from None
