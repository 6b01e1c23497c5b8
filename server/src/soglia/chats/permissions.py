"""Who may open a thread and who may write in one. Nothing here is cached or stored."""

from enum import StrEnum, auto
from http import HTTPStatus

from soglia.accounts.models import User
from soglia.chats.blocks import UserBlocks, load_blocks
from soglia.chats.models import ChatParticipant
from soglia.core.errors import ApiError
from soglia.listings.models import Listing, ListingStatus

READ_ONLY_LISTING_STATUSES = (ListingStatus.WITHDRAWN, ListingStatus.REMOVED)


class ReadOnlyReason(StrEnum):
    """`counterpart_unavailable` conceals a block, a suspension or a lost verification."""

    COUNTERPART_DELETED = auto()
    LISTING_WITHDRAWN = auto()
    ACCOUNT_SUSPENDED = auto()
    BLOCKED_BY_ME = auto()
    PASSPORT_REQUIRED = auto()
    COUNTERPART_UNAVAILABLE = auto()


class ChatForbiddenError(ApiError):
    def __init__(self, reason: ReadOnlyReason) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, reason.value, f"Messages are not allowed: {reason}")


def check_can_open_thread(buyer: User, listing: Listing) -> None:
    if listing.seller_id == buyer.id:
        raise ApiError(HTTPStatus.CONFLICT, "own_listing", "listingId is the caller's own listing")
    if reason := _find_user_restriction(
        buyer, listing.seller, load_blocks(buyer.id), is_buyer=True
    ):
        raise ChatForbiddenError(reason)
    if listing.status is not ListingStatus.ACTIVE:
        message = f"Listing {listing.id} is not active"
        raise ApiError(HTTPStatus.CONFLICT, "listing_unavailable", message)


def find_read_only_reason(
    participant: ChatParticipant, blocks: UserBlocks
) -> ReadOnlyReason | None:
    """Return `None` for both participants of a thread, or for neither."""
    counterpart, listing = participant.counterpart, participant.thread.listing
    if counterpart is None:
        return ReadOnlyReason.COUNTERPART_DELETED
    if listing is None or listing.status in READ_ONLY_LISTING_STATUSES:
        return ReadOnlyReason.LISTING_WITHDRAWN
    return _find_user_restriction(
        participant.user, counterpart, blocks, is_buyer=participant.is_buyer
    )


def is_thread_writable(participant: ChatParticipant) -> bool:
    return find_read_only_reason(participant, load_blocks(participant.user_id)) is None


def _find_user_restriction(
    user: User, counterpart: User, blocks: UserBlocks, *, is_buyer: bool
) -> ReadOnlyReason | None:
    if user.suspended_at is not None:
        return ReadOnlyReason.ACCOUNT_SUSPENDED
    if counterpart.id in blocks.blocked_ids:
        return ReadOnlyReason.BLOCKED_BY_ME
    if is_buyer and not user.is_verified:
        return ReadOnlyReason.PASSPORT_REQUIRED
    if (
        counterpart.id in blocks.blocker_ids
        or counterpart.suspended_at is not None
        or (not is_buyer and not counterpart.is_verified)
    ):
        return ReadOnlyReason.COUNTERPART_UNAVAILABLE
    return None
