"""Signed transactions under a generated certificate chain that has the structure of Apple's."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA384
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
SIGNED_DATE = datetime(2025, 6, 1, tzinfo=UTC)
CERTIFICATE_LIFETIME = timedelta(days=30)
ASN1_NULL = b"\x05\x00"


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(name, issuer=None, oid=None, is_authority=True, valid_from=SIGNED_DATE):
    key = ec.generate_private_key(ec.SECP384R1() if is_authority else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(valid_from)
        .not_valid_after(valid_from + CERTIFICATE_LIFETIME)
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), ASN1_NULL)
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer.key if issuer else key, SHA384()))


ROOT = create_signer("Root")


def create_chain(root=ROOT, intermediate_options=None, leaf_options=None):
    intermediate_options = {"oid": INTERMEDIATE_OID} | (intermediate_options or {})
    leaf_options = {"oid": LEAF_OID, "is_authority": False} | (leaf_options or {})
    intermediate = create_signer("Intermediate", root, **intermediate_options)
    return [create_signer("Leaf", intermediate, **leaf_options), intermediate, root]


CHAIN = create_chain()


def encode_chain(chain):
    return [b64encode(signer.certificate.public_bytes(Encoding.DER)).decode() for signer in chain]


def build_payload(**fields):
    return {
        "transactionId": "2000000123456789",
        "bundleId": "it.soglia.app",
        "productId": "coins_10",
        "type": "Consumable",
        "environment": "Production",
        "quantity": 1,
        "signedDate": int(SIGNED_DATE.timestamp() * 1000),
        **fields,
    }


def sign_transaction(chain=CHAIN, **fields):
    return jwt.encode(build_payload(**fields), chain[0].key, "ES256", {"x5c": encode_chain(chain)})


def post_receipt(client, receipt):
    body = {"store": "app_store", "productId": "coins_10", "receipt": receipt}
    return client.post("/coins/purchases", json=body).json


@pytest.fixture(autouse=True)
def trust_root(configure_billing, tmp_path):
    path = tmp_path / "root.cer"
    path.write_bytes(ROOT.certificate.public_bytes(Encoding.DER))
    configure_billing(APP_STORE_ROOT_CERTIFICATE=str(path))


def test_transaction_signed_while_its_chain_was_valid_is_credited(client):
    receipt = sign_transaction(appAccountToken=str(client.user_id).upper())

    assert post_receipt(client, receipt) == {"coinCount": 10, "balance": 15}


def test_quantity_multiplies_the_pack(client):
    assert post_receipt(client, sign_transaction(quantity=3))["coinCount"] == 30


def test_transaction_signed_again_is_not_credited_again(client):
    post_receipt(client, sign_transaction())

    assert post_receipt(client, sign_transaction(create_chain()))["balance"] == 15


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("bundleId", "com.example.other"),
        ("productId", "coins_25"),
        ("environment", "Sandbox"),
        ("environment", "Xcode"),
        ("revocationDate", 1_750_000_000_000),
    ],
)
def test_refusal_names_the_unacceptable_field(client, field_name, value):
    error = post_receipt(client, sign_transaction(**{field_name: value}))

    assert error["code"] == "invalid_receipt"
    assert field_name in error["message"]


def test_listed_user_redeems_a_sandbox_transaction(client, configure_billing):
    configure_billing(APP_STORE_SANDBOX_USER_IDS=f'["{client.user_id}"]')
    receipt = sign_transaction(environment="Sandbox", appAccountToken=str(client.user_id))

    assert post_receipt(client, receipt)["balance"] == 15


def test_transaction_bought_by_another_account_is_refused(client):
    receipt = sign_transaction(appAccountToken=str(uuid4()))

    assert post_receipt(client, receipt)["code"] == "purchase_of_another_account"


EXPIRED = {"valid_from": SIGNED_DATE - 2 * CERTIFICATE_LIFETIME}
INVALID_CHAINS = {
    "untrusted root": create_chain(create_signer("Root")),
    "untrusted intermediate": [*create_chain(create_signer("Root"))[:2], ROOT],
    "leaf of another intermediate": [create_chain()[0], *CHAIN[1:]],
    "leaf without marker": create_chain(leaf_options={"oid": None}),
    "intermediate without marker": create_chain(intermediate_options={"oid": None}),
    "intermediate without CA flag": create_chain(intermediate_options={"is_authority": False}),
    "expired leaf": create_chain(leaf_options=EXPIRED),
    "expired intermediate": create_chain(intermediate_options=EXPIRED),
    "future leaf": create_chain(leaf_options={"valid_from": SIGNED_DATE + timedelta(days=1)}),
    "two certificates": CHAIN[:2],
}


@pytest.mark.parametrize("name", INVALID_CHAINS)
def test_invalid_chain_is_refused(client, name):
    assert post_receipt(client, sign_transaction(INVALID_CHAINS[name]))["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    ("algorithm", "key"), [("ES256", create_chain()[0].key), ("HS256", "k" * 32), ("none", None)]
)
def test_signature_of_another_key_is_refused(client, algorithm, key):
    receipt = jwt.encode(build_payload(), key, algorithm, {"x5c": encode_chain(CHAIN)})

    assert post_receipt(client, receipt)["code"] == "invalid_receipt"


@pytest.mark.parametrize("encoded_chain", [None, 3, "abc", [1, 2, 3], ["AAAA"] * 3])
def test_malformed_chain_is_refused(client, encoded_chain):
    receipt = jwt.encode(build_payload(), CHAIN[0].key, "ES256", {"x5c": encoded_chain})

    assert post_receipt(client, receipt)["code"] == "invalid_receipt"


@pytest.mark.parametrize("receipt", ["", "a.b.c", "ricevuta è", "stand-in:coins_10:1"])
def test_malformed_receipt_is_refused(client, receipt):
    assert post_receipt(client, receipt)["code"] == "invalid_receipt"


@pytest.mark.parametrize("quantity", [0, -1])
def test_quantity_below_one_is_refused(client, quantity):
    assert post_receipt(client, sign_transaction(quantity=quantity))["code"] == "invalid_receipt"
