"""Response schemas of the wallet routes."""

from datetime import datetime
from uuid import UUID

from soglia.coins.models import CoinReason
from soglia.core.pagination import PageResponse
from soglia.core.schemas import ResponseSchema


class CoinCostsResponse(ResponseSchema):
    appraisal: int
    bill: int
    renovation: int
    listing: int


class WalletResponse(ResponseSchema):
    """`available` is `balance` less the coins `reserved` for unfinished jobs."""

    balance: int
    reserved: int
    available: int
    costs: CoinCostsResponse


class CoinTransactionResponse(ResponseSchema):
    id: UUID
    delta: int
    reason: CoinReason
    balance_after: int
    created_at: datetime


class CoinTransactionPage(PageResponse[CoinTransactionResponse]):
    pass
