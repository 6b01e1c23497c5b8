"""Request and response schemas of the top-up routes."""

from pydantic import Field

from soglia.billing.models import Store
from soglia.core.schemas import Euros, RequestSchema, ResponseSchema, UserText


class CoinPackResponse(ResponseSchema):
    product_id: str
    coin_count: int
    price_eur: Euros


class CoinPackListResponse(ResponseSchema):
    """`stores` are those whose receipts this server can verify."""

    items: list[CoinPackResponse]
    stores: list[Store]


class PurchaseRequest(RequestSchema):
    """`receipt` is StoreKit's `jwsRepresentation`, or Play's `originalJson` with `signature`."""

    store: Store
    product_id: str = Field(max_length=200)
    receipt: UserText = Field(max_length=20_000)
    signature: str | None = Field(default=None, max_length=2_000)


class PurchaseResponse(ResponseSchema):
    """`coinCount` is what the purchase credited, in this request or an earlier one."""

    coin_count: int
    balance: int
