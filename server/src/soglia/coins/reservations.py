"""Holds coins for a job, then debits or releases them."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, func, select

from soglia.accounts.models import User
from soglia.coins.costs import PaidAction
from soglia.coins.ledger import lock_wallet, record_transaction
from soglia.coins.models import CoinReason, CoinReservation
from soglia.core.clock import get_current_time
from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.realtime import invalidate_user_caches


@dataclass(frozen=True)
class Wallet:
    balance: int
    reserved: int

    @property
    def available(self) -> int:
        return self.balance - self.reserved


def read_wallet(user_id: UUID) -> Wallet:
    """Use one statement, so that a concurrent debit is never counted twice."""
    reserved = select(func.coalesce(func.sum(CoinReservation.coin_count), 0)).where(
        CoinReservation.user_id == user_id, CoinReservation.expires_at > get_current_time()
    )
    statement = select(User.coin_balance, reserved.scalar_subquery()).where(User.id == user_id)
    return Wallet(*db.session.execute(statement).one())


def reserve_coins(user_id: UUID, job_id: UUID, coin_count: int, expires_at: datetime) -> None:
    lock_wallet(user_id)
    available = read_wallet(user_id).available
    if available < coin_count:
        message = f"The cost is {coin_count} coins and the available balance is {available}"
        raise ApiError(HTTPStatus.PAYMENT_REQUIRED, "insufficient_coins", message)
    db.session.add(
        CoinReservation(
            job_id=job_id, user_id=user_id, coin_count=coin_count, expires_at=expires_at
        )
    )
    invalidate_user_caches([user_id], "coins")


def debit_reservation(job_id: UUID, action: PaidAction) -> None:
    """The caller holds the wallet lock and has checked that the reservation has not expired."""
    reservation = db.session.get_one(CoinReservation, job_id)
    db.session.delete(reservation)
    record_transaction(reservation.user_id, -reservation.coin_count, CoinReason(action))


def release_reservation(job_id: UUID) -> None:
    statement = delete(CoinReservation).filter_by(job_id=job_id).returning(CoinReservation.user_id)
    invalidate_user_caches(db.session.scalars(statement), "coins")
