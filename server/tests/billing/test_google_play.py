"""Purchases signed with a generated licence key."""

import json
from base64 import b64encode
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.hashes import SHA1
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

LICENCE_KEY = rsa.generate_private_key(65537, 2048)


def sign_purchase(key=LICENCE_KEY, **fields):
    purchase = {
        "packageName": "it.soglia.app",
        "productId": "coins_10",
        "purchaseTime": 1_750_000_000_000,
        "purchaseState": 0,
        "purchaseToken": "token-1",
        "acknowledged": False,
    }
    receipt = json.dumps(purchase | fields)
    signature = key.sign(receipt.encode(), padding.PKCS1v15(), SHA1())
    return {"receipt": receipt, "signature": b64encode(signature).decode()}


def post_signed_purchase(client, signed_purchase):
    body = {"store": "google_play", "productId": "coins_10", **signed_purchase}
    return client.post("/coins/purchases", json=body).json


@pytest.fixture(autouse=True)
def trust_licence_key(configure_billing):
    key = LICENCE_KEY.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    configure_billing(GOOGLE_PLAY_PUBLIC_KEY=b64encode(key).decode())


def test_signed_purchase_is_credited(client):
    purchase = sign_purchase(obfuscatedAccountId=str(client.user_id))

    assert post_signed_purchase(client, purchase) == {"coinCount": 10, "balance": 15}


def test_quantity_multiplies_the_pack(client):
    assert post_signed_purchase(client, sign_purchase(quantity=2))["coinCount"] == 20


def test_acknowledged_purchase_is_not_credited_again(client):
    post_signed_purchase(client, sign_purchase())

    assert post_signed_purchase(client, sign_purchase(acknowledged=True))["balance"] == 15


def test_pending_purchase_is_credited_only_once_paid(client):
    error = post_signed_purchase(client, sign_purchase(purchaseState=4))

    assert error["code"] == "purchase_pending"
    assert post_signed_purchase(client, sign_purchase())["balance"] == 15


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("packageName", "com.example.other"), ("productId", "coins_25"), ("purchaseState", 1)],
)
def test_refusal_names_the_unacceptable_field(client, field_name, value):
    error = post_signed_purchase(client, sign_purchase(**{field_name: value}))

    assert error["code"] == "invalid_receipt"
    assert field_name in error["message"]


def test_purchase_bought_by_another_account_is_refused(client):
    purchase = sign_purchase(obfuscatedAccountId=str(uuid4()))

    assert post_signed_purchase(client, purchase)["code"] == "purchase_of_another_account"


def test_signature_of_another_key_is_refused(client):
    purchase = sign_purchase(rsa.generate_private_key(65537, 2048))

    assert post_signed_purchase(client, purchase)["code"] == "invalid_receipt"


def test_edited_purchase_is_refused(client):
    purchase = sign_purchase(quantity=9) | {"signature": sign_purchase()["signature"]}

    assert post_signed_purchase(client, purchase)["code"] == "invalid_receipt"


@pytest.mark.parametrize("signature", [None, "", "A", "firma è"])
def test_malformed_signature_is_refused(client, signature):
    purchase = sign_purchase() | {"signature": signature}

    assert post_signed_purchase(client, purchase)["code"] == "invalid_receipt"
