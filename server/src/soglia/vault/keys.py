"""An account's public key and wrapped secret keys. Only `reset_vault` replaces the keys."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from soglia.core.database import db
from soglia.core.errors import ApiError
from soglia.core.realtime import invalidate_user_caches
from soglia.vault.models import VaultKeys


def find_keys(user_id: UUID) -> VaultKeys | None:
    return db.session.get(VaultKeys, user_id)


def create_keys(user_id: UUID, public_key: str) -> VaultKeys:
    """Return the stored record under a row lock; if one exists, `public_key` is ignored."""
    db.session.execute(
        insert(VaultKeys).values(user_id=user_id, public_key=public_key).on_conflict_do_nothing()
    )
    return db.session.get_one(VaultKeys, user_id, with_for_update=True)


def lock_matching_keys(user_id: UUID, public_key: str) -> VaultKeys:
    """Raise 409 if `public_key` is not the account's, as on a phone that missed a reset."""
    keys = db.session.get(VaultKeys, user_id, with_for_update=True)
    if keys is None or keys.public_key != public_key:
        raise ApiError(
            HTTPStatus.CONFLICT, "vault_key_mismatch", "publicKey is not the account's public key"
        )
    return keys


def set_recovery(user_id: UUID, public_key: str, wrapped_keys: str) -> VaultKeys:
    """A later call stores the same keys wrapped by a new recovery code."""
    keys = lock_matching_keys(user_id, public_key)
    keys.wrapped_keys = wrapped_keys
    invalidate_user_caches([user_id], "vault")
    return keys
