"""Creates keys, documents and shares. The server decrypts nothing, so keys are random bytes."""

from base64 import b64encode
from io import BytesIO
from secrets import token_bytes
from uuid import uuid4

from soglia.core.database import commit_transaction
from soglia.vault.schemas import CreateShareRequest
from soglia.vault.shares import create_share

PLAINTEXT_BYTES = 200
CIPHERTEXT = bytes(range(256))


def generate_key():
    return b64encode(token_bytes(32)).decode()


def get_public_key(client):
    """Return the account's public key, after creating one if it has none."""
    return client.post("/vault/keys", json={"publicKey": generate_key()}).json["publicKey"]


def set_up_vault(client):
    body = {"publicKey": get_public_key(client), "wrappedKeys": generate_key()}
    response = client.put("/vault/recovery", json=body)
    assert response.status_code == 200, response.json
    return response.json


def post_document(client, home, **fields):
    body = {
        "id": str(uuid4()),
        "type": "deed",
        "title": "Rogito 2019",
        "mimeType": "application/pdf",
        "sizeBytes": PLAINTEXT_BYTES,
        "wrappedKey": generate_key(),
        "publicKey": get_public_key(client),
        **fields,
    }
    return client.post(f"/homes/{home['id']}/documents", json=body)


def get_document_path(document):
    return f"/homes/{document['homeId']}/documents/{document['id']}"


def upload_ciphertext(client, document, ciphertext=CIPHERTEXT):
    form = {"file": (BytesIO(ciphertext), "content")}
    return client.put(f"{get_document_path(document)}/content", data=form)


def create_document(client, home, **fields):
    """Return an uploaded document. `client` has called `set_up_vault`."""
    response = post_document(client, home, **fields)
    assert response.status_code == 201, response.json
    return upload_ciphertext(client, response.json).json


def build_share_body(document, recipient, **fields):
    return {
        "documentId": document["id"],
        "sealedKey": generate_key(),
        "recipientPublicKey": get_public_key(recipient),
        **fields,
    }


def store_share(owner, recipient, body):
    """Return the path of a share that is created without a chat."""
    with owner.application.app_context():
        request = CreateShareRequest.model_validate(body)
        share = create_share(owner.user_id, recipient.user_id, request)
        commit_transaction()
    return f"/vault/shares/{share.id}"


def share_document(owner, recipient, document, **fields):
    return store_share(owner, recipient, build_share_body(document, recipient, **fields))


def list_document_files(app):
    return list(app.extensions["settings"].storage_directory.glob("documents/*"))
