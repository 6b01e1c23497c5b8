"""The explicit reset for a user who has lost both the keys and the recovery code."""

from uuid import UUID

from soglia.core.realtime import invalidate_user_caches
from soglia.vault.documents import delete_owned_documents
from soglia.vault.keys import create_keys
from soglia.vault.models import DocumentShare, VaultKeys
from soglia.vault.shares import revoke_shares


def reset_vault(user_id: UUID, public_key: str) -> VaultKeys:
    """Delete what the previous keys opened. A replayed `public_key` changes nothing."""
    keys = create_keys(user_id, public_key)
    if keys.public_key != public_key:
        delete_owned_documents(user_id)
        revoke_shares(DocumentShare.recipient_id == user_id)
        keys.public_key = public_key
        keys.wrapped_keys = None
        invalidate_user_caches([user_id], "vault")
    return keys
