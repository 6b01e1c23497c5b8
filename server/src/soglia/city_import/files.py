"""Lists and fingerprints the files of a city directory."""

import os
from collections.abc import Iterable
from fnmatch import fnmatch
from hashlib import file_digest, sha256
from pathlib import Path


def find_files(directory: Path, pattern: str) -> list[Path]:
    """Return the visible files under `directory` whose names match `pattern` in any case."""
    return sorted(
        Path(parent, name)
        for parent, _directories, names in os.walk(directory, followlinks=True)
        for name in names
        if fnmatch(name.lower(), pattern.lower()) and not name.startswith(".")
    )


def compute_digest(paths: Iterable[Path]) -> str:
    digest = sha256()
    for path in paths:
        with path.open("rb") as file:
            digest.update(path.name.encode() + file_digest(file, "sha256").digest())
    return digest.hexdigest()
