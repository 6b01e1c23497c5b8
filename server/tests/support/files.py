"""Lists and ages the files of a storage directory."""

import os


def list_files(directory):
    return {path for path in directory.rglob("*") if path.is_file()}


def backdate_files(directory):
    """Make every file old enough for the sweep."""
    for path in list_files(directory):
        os.utime(path, (0, 0))


def list_stored_files(app):
    return list_files(app.extensions["settings"].storage_directory)
