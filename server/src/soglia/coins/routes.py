"""HTTP routes of the wallet and its history."""

from flask import Blueprint

from soglia.accounts.authentication import get_authenticated_user
from soglia.coins.costs import COSTS
from soglia.coins.ledger import list_transactions
from soglia.coins.reservations import read_wallet
from soglia.coins.schemas import CoinCostsResponse, CoinTransactionPage, WalletResponse
from soglia.core.endpoint import Access, endpoint
from soglia.core.pagination import PageQuery

blueprint = Blueprint("coins", __name__)


@blueprint.get("/coins")
@endpoint(Access.USER)
def get_wallet() -> WalletResponse:
    """Return the user's coins and the cost of each paid action."""
    wallet = read_wallet(get_authenticated_user().id)
    return WalletResponse(
        balance=wallet.balance,
        reserved=wallet.reserved,
        available=wallet.available,
        costs=CoinCostsResponse.model_validate(COSTS),
    )


@blueprint.get("/coins/transactions")
@endpoint(Access.USER)
def list_coin_transactions(query: PageQuery) -> CoinTransactionPage:
    """List the user's ledger, newest first."""
    return CoinTransactionPage.model_validate(list_transactions(get_authenticated_user().id, query))
