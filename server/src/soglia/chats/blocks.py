"""Blocks between users."""

from dataclasses import dataclass
from uuid import UUID

from blinker import Signal
from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from soglia.chats.models import UserBlock
from soglia.core.database import db
from soglia.core.realtime import invalidate_user_caches
from soglia.vault.shares import revoke_shares_between

user_blocked = Signal("Sent with the id of the blocker, inside the transaction.")


@dataclass(frozen=True)
class UserBlocks:
    """The users whom one user has blocked, and those who have blocked that user."""

    blocked_ids: set[UUID]
    blocker_ids: set[UUID]


def load_blocks(user_id: UUID) -> UserBlocks:
    involves_user = or_(UserBlock.blocker_id == user_id, UserBlock.blocked_id == user_id)
    blocks = db.session.scalars(select(UserBlock).where(involves_user)).all()
    return UserBlocks(
        blocked_ids={block.blocked_id for block in blocks if block.blocker_id == user_id},
        blocker_ids={block.blocker_id for block in blocks if block.blocked_id == user_id},
    )


def block_user(blocker_id: UUID, blocked_id: UUID) -> None:
    statement = insert(UserBlock).values(blocker_id=blocker_id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())
    revoke_shares_between(blocker_id, blocked_id)
    user_blocked.send(blocker_id)
    invalidate_user_caches([blocker_id, blocked_id], "chats")


def unblock_user(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(UserBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    invalidate_user_caches([blocker_id, blocked_id], "chats")
