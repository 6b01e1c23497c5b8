"""Credits a store purchase exactly once."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from soglia.billing.models import Purchase
from soglia.billing.packs import find_pack
from soglia.billing.schemas import PurchaseRequest
from soglia.billing.verification import InvalidReceiptError, get_billing
from soglia.coins.ledger import record_transaction
from soglia.coins.models import CoinReason
from soglia.core.database import db
from soglia.core.errors import ApiError


class PurchaseOwnershipError(ApiError):
    def __init__(self) -> None:
        message = "The purchase belongs to another account"
        super().__init__(HTTPStatus.CONFLICT, "purchase_of_another_account", message)


def redeem_purchase(user_id: UUID, request: PurchaseRequest) -> Purchase:
    verified = get_billing().verify_receipt(request)
    if verified.product_id != request.product_id:
        raise InvalidReceiptError(f"its productId is {verified.product_id}")
    pack = find_pack(verified.product_id)
    if pack is None:
        raise InvalidReceiptError(f"productId {verified.product_id} is not a coin pack")
    if verified.account_id and verified.account_id.lower() != str(user_id):
        raise PurchaseOwnershipError

    # A concurrent insert of the same transaction blocks until the first one ends.
    new_purchase = db.session.scalar(
        insert(Purchase)
        .values(
            store=request.store,
            transaction_id=verified.transaction_id,
            user_id=user_id,
            product_id=pack.product_id,
            coin_count=pack.coin_count * verified.quantity,
        )
        .on_conflict_do_nothing()
        .returning(Purchase)
    )
    if new_purchase is not None:
        record_transaction(user_id, new_purchase.coin_count, CoinReason.PURCHASE)
        return new_purchase
    purchase = db.session.get_one(Purchase, (request.store, verified.transaction_id))
    if purchase.user_id != user_id:
        raise PurchaseOwnershipError
    return purchase
