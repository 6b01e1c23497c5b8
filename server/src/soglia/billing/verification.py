"""The `Billing` service, which turns a store's receipt into a verified purchase."""

from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol, cast

from flask import current_app
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from soglia.billing.models import Store
from soglia.billing.schemas import PurchaseRequest
from soglia.core.errors import ApiError


class ReceiptPayload(BaseModel):
    """A store's signed camelCase JSON. Undeclared fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel)


@dataclass(frozen=True)
class VerifiedPurchase:
    """`account_id` is the user id that the app attached to the purchase, if any."""

    transaction_id: str
    product_id: str
    quantity: int = 1
    account_id: str | None = None


class InvalidReceiptError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, "invalid_receipt", f"Invalid receipt: {reason}")


class ReceiptVerifier(Protocol):
    def verify_receipt(self, request: PurchaseRequest) -> VerifiedPurchase: ...


class Billing(ReceiptVerifier, Protocol):
    def list_stores(self) -> list[Store]: ...


@dataclass(frozen=True)
class StoreBilling:
    """Refuses the receipts of a store that has no verifier."""

    verifiers: Mapping[Store, ReceiptVerifier]

    def list_stores(self) -> list[Store]:
        return list(self.verifiers)

    def verify_receipt(self, request: PurchaseRequest) -> VerifiedPurchase:
        if request.store not in self.verifiers:
            message = f"The store {request.store} is not configured on this server"
            raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", message)
        return self.verifiers[request.store].verify_receipt(request)


def get_billing() -> Billing:
    return cast(Billing, current_app.extensions["services"].billing)
