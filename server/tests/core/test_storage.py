import errno
import os
from io import BytesIO

import pytest
from sqlalchemy import select

from soglia.core.database import commit_transaction, db, roll_back_transaction
from soglia.core.errors import ApiError
from soglia.core.storage import delete_file, save_file, send_stored_file

FILE_KEY = "notes/first.txt"


class FullDiskStream(BytesIO):
    def read(self, _size=-1):
        raise OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture(autouse=True)
def transaction(app):
    with app.test_request_context():
        db.session.begin()
        yield


def list_file_names(directory):
    return [path.name for path in directory.rglob("*") if path.is_file()]


def test_committed_file_is_served():
    save_file(FILE_KEY, BytesIO(b"content"))
    commit_transaction()

    with send_stored_file(FILE_KEY, "text/plain") as response:
        assert b"".join(response.iter_encoded()) == b"content"


def test_rollback_deletes_a_new_file(tmp_path):
    save_file(FILE_KEY, BytesIO(b"content"))

    roll_back_transaction()

    assert list_file_names(tmp_path) == []


def test_commit_without_a_reply_keeps_the_file(monkeypatch, tmp_path):
    def commit_and_disconnect(connection):
        connection.commit()
        raise ConnectionResetError

    db.session.execute(select(1))
    save_file(FILE_KEY, BytesIO(b"content"))
    monkeypatch.setattr(db.engine.dialect, "do_commit", commit_and_disconnect)

    with pytest.raises(ConnectionResetError):
        commit_transaction()
    db.session.close()
    monkeypatch.undo()

    assert list_file_names(tmp_path) == ["first.txt"]


def test_file_and_new_directories_are_synced_before_the_commit(monkeypatch, tmp_path):
    synced_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: synced_inodes.add(os.fstat(file).st_ino))

    save_file(FILE_KEY, BytesIO(b"content"))

    assert synced_inodes == {path.stat().st_ino for path in (tmp_path, *tmp_path.rglob("*"))}


def test_rollback_cancels_a_deletion(tmp_path):
    save_file(FILE_KEY, BytesIO(b"content"))
    commit_transaction()

    delete_file(FILE_KEY)
    roll_back_transaction()

    assert list_file_names(tmp_path) == ["first.txt"]


def test_full_disk_is_507_and_leaves_no_partial_file(tmp_path):
    with pytest.raises(ApiError) as error:
        save_file(FILE_KEY, FullDiskStream())

    assert (error.value.status, error.value.code) == (507, "storage_full")
    assert list_file_names(tmp_path) == []


def test_key_outside_the_storage_directory_is_refused():
    with pytest.raises(ValueError, match="outside STORAGE_DIRECTORY"):
        save_file("../outside.txt", BytesIO(b"content"))
