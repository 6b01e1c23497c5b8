from uuid import uuid4

import pytest

from soglia.core.jobs import celery
from soglia.file_sweep.tasks import delete_orphaned_files
from tests.support.files import backdate_files, list_files

ORPHAN_KEYS = [
    f"documents/{uuid4()}",
    f"documents/{uuid4()}.tmp",
    f"passports/{uuid4()}-front.fernet",
    f"photos/ab/{uuid4()}-display.jpg",
]


@pytest.fixture
def directory(app):
    return app.extensions["settings"].storage_directory


def create_files(directory, keys):
    paths = {directory / key for key in keys}
    for path in paths:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
    return paths


def test_sweep_deletes_only_files_without_a_row(populated_account, directory):
    owned_files = list_files(directory)
    create_files(directory, ORPHAN_KEYS)
    backdate_files(directory)

    delete_orphaned_files.apply(throw=True)

    assert list_files(directory) == owned_files
    assert {path.relative_to(directory).parts[0] for path in owned_files} == {
        "documents",
        "passports",
        "photos",
    }


def test_recent_file_is_kept(client, directory):
    files = create_files(directory, ORPHAN_KEYS)

    delete_orphaned_files.apply(throw=True)

    assert list_files(directory) == files


def test_file_that_the_server_did_not_write_is_kept(client, directory):
    files = create_files(directory, ["documents/README", f"backup/{uuid4()}"])
    backdate_files(directory)

    delete_orphaned_files.apply(throw=True)

    assert list_files(directory) == files


def test_database_without_users_deletes_nothing(directory):
    files = create_files(directory, ORPHAN_KEYS)
    backdate_files(directory)

    delete_orphaned_files.apply(throw=True)

    assert list_files(directory) == files


def test_sweep_is_scheduled(app):
    assert celery.conf.beat_schedule["delete-orphaned-files"]["task"] == delete_orphaned_files.name
