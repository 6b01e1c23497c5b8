"""HTTP routes of top-up packs and store purchases."""

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.billing import service
from soglia.billing.packs import COIN_PACKS
from soglia.billing.schemas import (
    CoinPackListResponse,
    CoinPackResponse,
    PurchaseRequest,
    PurchaseResponse,
)
from soglia.billing.verification import get_billing
from soglia.coins.reservations import read_wallet
from soglia.core.endpoint import Access, endpoint

blueprint = Blueprint("billing", __name__)


@blueprint.get("/coins/packs")
@endpoint(Access.USER)
def list_coin_packs() -> CoinPackListResponse:
    """List the top-up packs, smallest first."""
    return CoinPackListResponse(
        items=[CoinPackResponse.model_validate(pack) for pack in COIN_PACKS],
        stores=get_billing().list_stores(),
    )


@blueprint.post("/coins/purchases")
@endpoint(Access.USER)
def redeem_purchase(json: PurchaseRequest) -> PurchaseResponse:
    """Verify a store receipt and credit its coins. Repeating a receipt credits nothing more."""
    user_id = get_authenticated_user().id
    purchase = service.redeem_purchase(user_id, json)
    return PurchaseResponse(coin_count=purchase.coin_count, balance=read_wallet(user_id).balance)
