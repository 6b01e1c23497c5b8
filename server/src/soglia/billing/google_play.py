"""Verifies a Google Play purchase's signature without calling Google."""

from base64 import b64decode
from dataclasses import dataclass
from http import HTTPStatus

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA1
from pydantic import PositiveInt

from soglia.billing.schemas import PurchaseRequest
from soglia.billing.verification import InvalidReceiptError, ReceiptPayload, VerifiedPurchase
from soglia.core.errors import ApiError

# The signed JSON uses these values, not those of the Billing Library's `PurchaseState`.
PURCHASED_STATE = 0
PENDING_STATE = 4


class _Purchase(ReceiptPayload):
    purchase_token: str
    package_name: str
    product_id: str
    purchase_state: int
    quantity: PositiveInt = 1
    obfuscated_account_id: str | None = None


@dataclass(frozen=True)
class GooglePlayVerifier:
    public_key: RSAPublicKey
    package_name: str

    def verify_receipt(self, request: PurchaseRequest) -> VerifiedPurchase:
        try:
            signature = b64decode(request.signature or "")
            self.public_key.verify(signature, request.receipt.encode(), PKCS1v15(), SHA1())
            purchase = _Purchase.model_validate_json(request.receipt)
        except (InvalidSignature, ValueError) as error:
            raise InvalidReceiptError("it is not a purchase signed by Google Play") from error
        if purchase.package_name != self.package_name:
            raise InvalidReceiptError(f"its packageName is {purchase.package_name}")
        if purchase.purchase_state == PENDING_STATE:
            raise ApiError(HTTPStatus.CONFLICT, "purchase_pending", "The payment is pending")
        if purchase.purchase_state != PURCHASED_STATE:
            raise InvalidReceiptError(f"its purchaseState is {purchase.purchase_state}")
        return VerifiedPurchase(
            transaction_id=purchase.purchase_token,  # `orderId` is absent from some purchases.
            product_id=purchase.product_id,
            quantity=purchase.quantity,
            account_id=purchase.obfuscated_account_id,
        )
