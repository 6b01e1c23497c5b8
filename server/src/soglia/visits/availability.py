"""Whether a thread allows visits, and whether its users are free at a time."""

from collections.abc import Sequence
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, or_, select

from soglia.chats.models import ChatParticipant, ChatThread
from soglia.chats.permissions import is_thread_writable
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.errors import ApiError
from soglia.listings.models import ListingStatus
from soglia.visits.models import VISIT_DURATION, Visit, VisitStatus, build_participant_condition


def is_listing_sold(thread: ChatThread) -> bool:
    return thread.listing is not None and thread.listing.status is ListingStatus.SOLD


def are_visits_allowed(participant: ChatParticipant) -> bool:
    return not is_listing_sold(participant.thread) and is_thread_writable(participant)


def lock_schedules(user_ids: Sequence[UUID]) -> None:
    """Serialize the confirmations that involve `user_ids`. Take this after the thread's lock."""
    for user_id in sorted(user_ids):
        acquire_advisory_lock(f"visits:{user_id}")


def check_no_overlap(user_ids: Sequence[UUID], start_times: Sequence[datetime]) -> None:
    """Raise 409 if one of `start_times` overlaps a confirmed visit of `user_ids`, in any role."""
    overlap_conditions = [
        (Visit.starts_at < start_time + VISIT_DURATION) & (Visit.open_until > start_time)
        for start_time in start_times
    ]
    has_overlap = exists().where(
        build_participant_condition(*user_ids),
        Visit.stored_status == VisitStatus.CONFIRMED,
        or_(*overlap_conditions),
    )
    if db.session.scalar(select(has_overlap)):
        raise ApiError(
            HTTPStatus.CONFLICT, "visit_time_taken", "The time overlaps another confirmed visit"
        )
