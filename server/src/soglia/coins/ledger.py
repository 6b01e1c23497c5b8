"""The only writer of `User.coin_balance`."""

from uuid import UUID

from sqlalchemy import select

from soglia.accounts.models import User
from soglia.coins.models import CoinReason, CoinTransaction
from soglia.core.database import db
from soglia.core.pagination import Page, PageQuery, fetch_page
from soglia.core.realtime import invalidate_user_caches
from soglia.core.settings import get_settings


def lock_wallet(user_id: UUID) -> User:
    """Reload the user under the row lock that serializes every change to their coins."""
    statement = (
        select(User)
        .filter_by(id=user_id)
        .with_for_update(key_share=True)  # FOR NO KEY UPDATE does not block foreign key checks.
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(statement).one()


def record_transaction(user_id: UUID, delta: int, reason: CoinReason) -> None:
    user = lock_wallet(user_id)
    user.coin_balance += delta
    db.session.add(
        CoinTransaction(
            user_id=user_id, delta=delta, reason=reason, balance_after=user.coin_balance
        )
    )
    invalidate_user_caches([user_id], "coins", "accounts")


def grant_starting_coins(user: User) -> None:
    if coin_count := get_settings().starting_coins:
        record_transaction(user.id, coin_count, CoinReason.WELCOME)


def list_transactions(user_id: UUID, query: PageQuery) -> Page[CoinTransaction]:
    statement = select(CoinTransaction).filter_by(user_id=user_id)
    return fetch_page(statement, query, [CoinTransaction.sequence_number], descending=True)
