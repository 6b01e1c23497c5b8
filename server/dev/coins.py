"""`PUT /dev/coins`: sets the caller's balance through the ledger."""

from flask import Blueprint, request
from flask_jwt_extended import verify_jwt_in_request

from soglia.accounts.authentication import get_authenticated_user
from soglia.coins.ledger import lock_wallet, record_transaction
from soglia.coins.models import CoinReason
from soglia.core.database import commit_transaction

blueprint = Blueprint("dev_coins", __name__)


@blueprint.put("/dev/coins")
def set_balance() -> dict[str, int]:
    """Record the difference between the body's `balance` and the current one."""
    verify_jwt_in_request()
    user = lock_wallet(get_authenticated_user().id)
    if delta := request.get_json()["balance"] - user.coin_balance:
        record_transaction(user.id, delta, CoinReason.GRANT)
    commit_transaction()
    return {"balance": user.coin_balance}
