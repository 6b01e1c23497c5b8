from datetime import timedelta

import pytest
import time_machine

from soglia.core.clock import get_current_time
from soglia.core.errors import ApiError
from tests.support.sockets import connect_socket, list_events
from tests.support.vault import (
    CIPHERTEXT,
    build_share_body,
    generate_key,
    get_document_path,
    post_document,
    share_document,
    store_share,
)


@pytest.fixture
def share_path(owner, recipient, document):
    return share_document(owner, recipient, document)


def get_status_codes(client, share_path):
    paths = [share_path, f"{share_path}/content"]
    return {client.get(path, buffered=True).status_code for path in paths}


def get_error_code(owner, recipient, body):
    with pytest.raises(ApiError) as error:
        store_share(owner, recipient, body)
    return error.value.code


def test_recipient_gets_the_sealed_key_and_the_ciphertext(owner, recipient, document):
    sealed_key = generate_key()

    share = recipient.get(share_document(owner, recipient, document, sealedKey=sealed_key)).json

    assert share["sealedKey"] == sealed_key
    assert recipient.get(share["contentUrl"], buffered=True).data == CIPHERTEXT


def test_third_user_gets_404(create_client, share_path):
    assert get_status_codes(create_client(), share_path) == {404}


def test_revoked_share_is_404(owner, recipient, share_path):
    owner.delete(share_path)

    assert get_status_codes(recipient, share_path) == {404}


def test_revocation_can_be_replayed(owner, share_path):
    owner.delete(share_path)

    assert owner.delete(share_path).status_code == 204


def test_revocation_notifies_the_recipient(app, owner, recipient, share_path):
    socket = connect_socket(app, recipient.access_token)

    owner.delete(share_path)

    assert ("invalidate", {"tags": ["vault", "chats"]}) in list_events(socket)


def test_revocation_keeps_the_other_shares(owner, recipient, create_client, document, share_path):
    owner.delete(share_document(owner, create_client(), document))

    assert get_status_codes(recipient, share_path) == {200}


def test_document_counts_each_active_recipient_once(owner, recipient, create_client, document):
    share_document(owner, recipient, document)
    share_document(owner, recipient, document)
    owner.delete(share_document(owner, create_client(), document))

    [listed_document] = owner.get(f"/homes/{document['homeId']}/documents").json["items"]

    assert listed_document["recipientCount"] == 1


def test_only_the_owner_revokes(recipient, share_path):
    assert recipient.delete(share_path).status_code == 404


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=29, hours=23), 200), (timedelta(days=30), 404)]
)
def test_share_expires_after_30_days(recipient, share_path, age, expected_status):
    with time_machine.travel(get_current_time() + age):
        assert get_status_codes(recipient, share_path) == {expected_status}


def test_deleting_the_document_revokes_its_shares(owner, recipient, document, share_path):
    owner.delete(get_document_path(document))

    assert get_status_codes(recipient, share_path) == {404}


def test_deleting_the_home_revokes_its_shares(owner, recipient, home, share_path):
    owner.delete(f"/homes/{home['id']}")

    assert get_status_codes(recipient, share_path) == {404}


def test_later_title_stays_private(owner, recipient, document, share_path):
    owner.patch(get_document_path(document), json={"title": "Rogito, minimo 280.000"})

    assert recipient.get(share_path).json["title"] == document["title"]


def test_document_of_another_user_cannot_be_shared(create_client, recipient, document):
    body = build_share_body(document, recipient)

    assert get_error_code(create_client(), recipient, body) == "not_found"


def test_document_cannot_be_shared_before_its_upload(owner, recipient, home):
    body = build_share_body(post_document(owner, home).json, recipient)

    assert get_error_code(owner, recipient, body) == "document_not_uploaded"


def test_recipient_without_a_key_is_rejected(owner, recipient, create_client, document):
    body = build_share_body(document, recipient)

    assert get_error_code(owner, create_client(), body) == "recipient_key_missing"


def test_key_sealed_to_a_previous_public_key_is_rejected(owner, recipient, document):
    body = build_share_body(document, recipient, recipientPublicKey=generate_key())

    assert get_error_code(owner, recipient, body) == "recipient_key_changed"
