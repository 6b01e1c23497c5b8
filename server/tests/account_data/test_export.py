import json
from io import BytesIO
from zipfile import ZipFile

from PIL import Image

from tests.support.database import list_user_tables
from tests.support.populated_account import BUYER_TEXT, OWNER_EMAIL
from tests.support.vault import CIPHERTEXT, post_document

EXCLUSION_REASONS = {
    "audit_entries": "Identifies moderators and reporters; decisions are exported as alerts",
    "client_id_claims": "Ids that make a replayed request idempotent",
    "coin_reservations": "Exists only while a job runs",
    "deleted_identifiers": "Belongs to no existing account",
    "device_sockets": "Exists only while a socket is open",
    "pending_jobs": "A work queue",
    "pending_scans": "A work queue",
    "photos": "Exported as files",
    "sign_in_codes": "Anyone can request a code, so its address may be another person's",
}


def download_archive(client):
    return ZipFile(BytesIO(client.get("/me/export").data))


def read_records(archive):
    return {
        path.removeprefix("records/").removesuffix(".json"): json.loads(archive.read(path))
        for path in archive.namelist()
        if path.startswith("records/")
    }


def list_non_empty_tables(client):
    return {name for name, rows in read_records(download_archive(client)).items() if rows}


def test_each_table_is_exported_or_excluded(populated_account):
    expected_names = {table.name for table in list_user_tables()} - EXCLUSION_REASONS.keys()

    assert list_non_empty_tables(populated_account.owner) == expected_names


def test_records_keep_their_values(populated_account):
    records = read_records(download_archive(populated_account.owner))

    [user], [bill] = records["users"], records["bills"]
    assert user["email"] == OWNER_EMAIL
    assert (bill["category"], bill["amount"], bill["period_end"]) == ("gas", "90.00", "2026-03-31")


def test_archive_holds_the_photos_and_the_uploaded_ciphertext(populated_account):
    owner, ids = populated_account.owner, populated_account.ids
    post_document(owner, {"id": ids["home_id"]})

    archive = download_archive(owner)

    paths = archive.namelist()
    photo_sizes = [Image.open(archive.open(path)).size for path in paths if "photos/" in path]
    assert photo_sizes == [(40, 30)] * 3
    assert [archive.read(path) for path in paths if "documents/" in path] == [CIPHERTEXT]


def test_archive_omits_the_email_notes_and_messages_of_a_counterpart(populated_account):
    records = read_records(download_archive(populated_account.owner))

    assert BUYER_TEXT not in json.dumps(records)


def test_new_account_exports_no_row_of_other_users(populated_account, client):
    archive = download_archive(client)

    row_counts = {name: len(rows) for name, rows in read_records(archive).items() if rows}
    assert row_counts == {"users": 1, "devices": 1, "coin_transactions": 1}
    assert all(path.startswith("records/") for path in archive.namelist())
