import pytest

from tests.support.concurrency import run_concurrently
from tests.support.vault import (
    CIPHERTEXT,
    generate_key,
    get_public_key,
    list_document_files,
    post_document,
    set_up_vault,
    share_document,
)


def reset_vault(client):
    return client.post("/vault/reset", json={"publicKey": generate_key()}).json


def test_new_account_has_no_keys(client):
    assert client.get("/vault/keys").json == {"publicKey": None, "wrappedKeys": None}


def test_second_phone_does_not_replace_the_keys(client):
    keys = set_up_vault(client)

    assert client.post("/vault/keys", json={"publicKey": generate_key()}).json == keys


def test_concurrent_first_sign_ins_agree_on_one_public_key(client):
    assert len(set(run_concurrently(get_public_key, [client] * 4))) == 1


@pytest.mark.parametrize("public_key", ["", "c2hvcnQ=", "!" * 44])
def test_malformed_public_key_is_rejected(client, public_key):
    response = client.post("/vault/keys", json={"publicKey": public_key})

    assert list(response.json["fields"]) == ["publicKey"]


def test_new_recovery_code_keeps_the_public_key(client):
    keys = {**set_up_vault(client), "wrappedKeys": generate_key()}

    client.put("/vault/recovery", json=keys)

    assert client.get("/vault/keys").json == keys


def test_recovery_of_another_key_pair_is_rejected(client):
    get_public_key(client)
    body = {"publicKey": generate_key(), "wrappedKeys": generate_key()}

    assert client.put("/vault/recovery", json=body).json["code"] == "vault_key_mismatch"


def test_reset_replaces_the_public_key_and_clears_recovery(owner):
    public_key = generate_key()

    owner.post("/vault/reset", json={"publicKey": public_key})

    assert owner.get("/vault/keys").json == {"publicKey": public_key, "wrappedKeys": None}


def test_reset_deletes_documents_and_files(app, owner, document):
    reset_vault(owner)

    assert owner.get(f"/homes/{document['homeId']}/documents").json["items"] == []
    assert list_document_files(app) == []


def test_replayed_reset_keeps_later_documents(owner, document):
    owner.post("/vault/reset", json={"publicKey": get_public_key(owner)})

    assert owner.get(document["contentUrl"], buffered=True).data == CIPHERTEXT


def test_reset_revokes_received_shares(owner, recipient, document):
    share_path = share_document(owner, recipient, document)

    reset_vault(recipient)

    assert recipient.get(share_path).status_code == 404


def test_shares_can_be_received_after_a_reset(owner, recipient, document):
    set_up_vault(recipient)
    reset_vault(recipient)

    assert recipient.get(share_document(owner, recipient, document)).status_code == 200


def test_phone_that_missed_a_reset_cannot_add_a_document(owner, home):
    previous_public_key = get_public_key(owner)
    reset_vault(owner)
    set_up_vault(owner)

    response = post_document(owner, home, publicKey=previous_public_key)

    assert response.json["code"] == "vault_key_mismatch"
