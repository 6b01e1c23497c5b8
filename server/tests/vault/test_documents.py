from io import BytesIO
from uuid import UUID

import pytest

from soglia.core.database import db, roll_back_transaction
from soglia.vault.documents import (
    MAX_DOCUMENT_BYTES,
    MAX_ENCRYPTION_OVERHEAD_BYTES,
    MAX_UPLOAD_REQUEST_BYTES,
    USER_QUOTA_BYTES,
    store_ciphertext,
)
from soglia.vault.models import Document
from tests.support.homes import create_home
from tests.support.vault import (
    CIPHERTEXT,
    PLAINTEXT_BYTES,
    create_document,
    get_document_path,
    list_document_files,
    post_document,
    set_up_vault,
    upload_ciphertext,
)


def fill_quota(client, home):
    return [
        post_document(client, home, sizeBytes=MAX_DOCUMENT_BYTES).json
        for _ in range(USER_QUOTA_BYTES // MAX_DOCUMENT_BYTES)
    ]


def test_owner_downloads_the_uploaded_bytes(owner, document):
    assert owner.get(document["contentUrl"], buffered=True).data == CIPHERTEXT


def test_document_has_no_content_before_its_upload(owner, home):
    document = post_document(owner, home).json

    assert document["contentUrl"] is None
    assert owner.get(f"{get_document_path(document)}/content").status_code == 404


def test_document_requires_recovery(client, home):
    assert post_document(client, home).json["code"] == "recovery_required"


def test_replayed_create_stores_one_document(owner, home, document):
    post_document(owner, home, id=document["id"])

    assert owner.get(f"/homes/{home['id']}/documents").json["items"] == [document]


def test_second_upload_keeps_the_first(owner, document):
    assert upload_ciphertext(owner, document, CIPHERTEXT[::-1]).status_code == 200
    assert owner.get(document["contentUrl"], buffered=True).data == CIPHERTEXT


def test_late_rollback_keeps_the_file_of_a_repeated_upload(app, owner, home):
    document = post_document(owner, home).json

    # An upload that lost its connection no longer holds the row lock.
    with app.app_context():
        record = db.session.get_one(Document, UUID(document["id"]))
        store_ciphertext(record, BytesIO(CIPHERTEXT))
        with app.app_context():
            content_url = upload_ciphertext(owner, document).json["contentUrl"]
        roll_back_transaction()

    assert owner.get(content_url, buffered=True).data == CIPHERTEXT


@pytest.mark.parametrize("overhead_bytes", [-1, 0, MAX_ENCRYPTION_OVERHEAD_BYTES + 1])
def test_upload_of_another_size_is_rejected(app, owner, home, overhead_bytes):
    document = post_document(owner, home).json

    response = upload_ciphertext(owner, document, bytes(PLAINTEXT_BYTES + overhead_bytes))

    assert response.json["fields"] == {"file": "size_mismatch"}
    assert list_document_files(app) == []


def test_oversized_document_is_rejected_before_its_upload(owner, home):
    response = post_document(owner, home, sizeBytes=MAX_DOCUMENT_BYTES + 1)

    assert (response.status_code, response.json["code"]) == (413, "document_too_large")


def test_oversized_upload_is_rejected_by_its_content_length(owner, document):
    response = owner.put(
        document["contentUrl"],
        content_type="multipart/form-data; boundary=boundary",
        environ_overrides={"CONTENT_LENGTH": str(MAX_UPLOAD_REQUEST_BYTES + 1)},
    )

    assert response.status_code == 413


def test_quota_spans_the_homes_of_an_account(owner, home):
    fill_quota(owner, home)

    response = post_document(owner, create_home(owner), sizeBytes=MAX_DOCUMENT_BYTES)

    assert (response.status_code, response.json["code"]) == (413, "vault_quota_exceeded")


def test_deletion_frees_quota(owner, home):
    owner.delete(get_document_path(fill_quota(owner, home)[0]))

    assert post_document(owner, home, sizeBytes=MAX_DOCUMENT_BYTES).status_code == 201


def test_rename_keeps_the_other_fields(owner, document):
    response = owner.patch(get_document_path(document), json={"title": " Atto di vendita "})

    assert response.json == {**document, "title": "Atto di vendita"}


def test_wrapped_key_cannot_be_edited(owner, document):
    assert owner.patch(get_document_path(document), json={"wrappedKey": "AAAA"}).status_code == 422


def test_deleting_a_document_removes_its_file(app, owner, document):
    owner.delete(get_document_path(document))

    assert list_document_files(app) == []


def test_upload_to_a_deleted_document_is_gone(owner, document):
    owner.delete(get_document_path(document))

    assert upload_ciphertext(owner, document).status_code == 410


def test_deleting_a_home_removes_only_its_files(app, owner, document):
    other_document = create_document(owner, create_home(owner))

    owner.delete(f"/homes/{document['homeId']}")

    assert [path.name for path in list_document_files(app)] == [other_document["id"]]


def test_another_user_gets_404(create_client, home, document):
    stranger = create_client()
    set_up_vault(stranger)
    path = get_document_path(document)
    path_under_own_home = get_document_path({**document, "homeId": create_home(stranger)["id"]})

    responses = [
        stranger.get(f"/homes/{home['id']}/documents"),
        post_document(stranger, home),
        stranger.patch(path, json={"title": "Mine"}),
        stranger.delete(path),
        upload_ciphertext(stranger, document),
        stranger.get(document["contentUrl"]),
        stranger.get(f"{path_under_own_home}/content"),
    ]

    assert {response.status_code for response in responses} == {404}
