"""Verifies a StoreKit 2 signed transaction without calling Apple."""

from base64 import b64decode
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import AwareDatetime, PositiveInt

from soglia.billing.schemas import PurchaseRequest
from soglia.billing.verification import InvalidReceiptError, ReceiptPayload, VerifiedPurchase

# Apple's root also certifies developers' own keys; only these extensions identify the App Store.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    InvalidSignature,
    TypeError,
    UnsupportedAlgorithm,
    ValueError,
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class _Transaction(ReceiptPayload):
    transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    quantity: PositiveInt
    signed_date: AwareDatetime
    revocation_date: datetime | None = None
    app_account_token: UUID | None = None


@dataclass(frozen=True)
class AppStoreVerifier:
    """Sandbox purchases are free, so only `sandbox_user_ids` may redeem them."""

    root_certificate: x509.Certificate
    bundle_id: str
    sandbox_user_ids: Collection[UUID]

    def verify_receipt(self, request: PurchaseRequest) -> VerifiedPurchase:
        try:
            transaction = self._decode_transaction(request.receipt)
        except _VERIFICATION_ERRORS as error:
            raise InvalidReceiptError("it is not a transaction signed by the App Store") from error
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"its bundleId is {transaction.bundle_id}")
        if not self._is_environment_accepted(transaction):
            raise InvalidReceiptError(f"its environment is {transaction.environment}")
        if transaction.revocation_date is not None:
            raise InvalidReceiptError("it has a revocationDate")
        account_token = transaction.app_account_token
        return VerifiedPurchase(
            transaction_id=transaction.transaction_id,
            product_id=transaction.product_id,
            quantity=transaction.quantity,
            account_id=str(account_token) if account_token else None,
        )

    def _decode_transaction(self, signed_transaction: str) -> _Transaction:
        chain = self._verify_chain(jwt.get_unverified_header(signed_transaction).get("x5c", []))
        leaf_key = (
            chain[0].public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        )
        payload = jwt.decode(signed_transaction, leaf_key, algorithms=["ES256"])
        transaction = _Transaction.model_validate(payload)
        # A transaction that the app delivers late may have outlived its certificate.
        signed_date = transaction.signed_date
        for certificate in chain:
            if (
                not certificate.not_valid_before_utc
                <= signed_date
                <= certificate.not_valid_after_utc
            ):
                raise InvalidReceiptError("a certificate was not valid at its signedDate")
        return transaction

    def _verify_chain(self, encoded_chain: list[str]) -> list[x509.Certificate]:
        """Return the chain, leaf first, with the configured root in place of the receipt's own."""
        leaf, intermediate, _untrusted_root = (
            x509.load_der_x509_certificate(b64decode(encoded)) for encoded in encoded_chain
        )
        intermediate.verify_directly_issued_by(self.root_certificate)
        intermediate.extensions.get_extension_for_oid(DEVELOPER_RELATIONS_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidReceiptError("its intermediate certificate is not a certificate authority")
        leaf.verify_directly_issued_by(intermediate)
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
        return [leaf, intermediate, self.root_certificate]

    def _is_environment_accepted(self, transaction: _Transaction) -> bool:
        if transaction.environment == "Sandbox":
            return transaction.app_account_token in self.sandbox_user_ids
        return transaction.environment == "Production"
