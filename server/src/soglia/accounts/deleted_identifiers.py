"""Keeps a deletion and a new registration from ending a suspension or granting starting coins."""

from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from soglia.accounts.hashing import compute_keyed_hash
from soglia.accounts.models import DeletedIdentifier, User
from soglia.core.clock import get_current_time
from soglia.core.database import db

# The privacy notice in `legal.json` states this period.
RETENTION_PERIOD = timedelta(days=365)


def record_deleted_identifiers(user: User) -> None:
    for identifier in filter(None, [user.email, user.phone]):
        statement = insert(DeletedIdentifier).values(
            identifier_hash=_hash_identifier(identifier),
            suspended_at=user.suspended_at,
            deleted_at=get_current_time(),
        )
        # A row exists if `identifier` was added to `user` after another account's deletion.
        changes = {
            "suspended_at": func.coalesce(
                statement.excluded.suspended_at, DeletedIdentifier.suspended_at
            ),
            "deleted_at": statement.excluded.deleted_at,
        }
        db.session.execute(
            statement.on_conflict_do_update(index_elements=["identifier_hash"], set_=changes)
        )


def pop_deleted_identifier(identifier: str) -> DeletedIdentifier | None:
    record = db.session.get(DeletedIdentifier, _hash_identifier(identifier))
    if record is not None:
        db.session.delete(record)
    return record


def delete_expired_identifiers() -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(DeletedIdentifier).where(DeletedIdentifier.deleted_at <= cutoff_time))


def _hash_identifier(identifier: str) -> str:
    return compute_keyed_hash(f"deleted_identifier:{identifier}")
