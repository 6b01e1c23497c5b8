"""Cancels the visits that a block, a suspension or a closed listing has made impossible.

The triggers hold the lock of a home or of another thread. A job takes each thread's lock in a
transaction of its own, so it cannot deadlock with them.
"""

from uuid import UUID

from sqlalchemy import select

from soglia.chats.threads import lock_participant
from soglia.core.database import db
from soglia.core.errors import NotFoundError
from soglia.core.jobs import celery, enqueue_job
from soglia.listings.models import Listing
from soglia.visits.availability import are_visits_allowed
from soglia.visits.models import Visit, build_open_condition, build_participant_condition
from soglia.visits.service import cancel_visit, find_open_visit, invalidate_user_visits


def request_visit_checks(user_id: UUID) -> None:
    """Call this in the transaction that restricts threads of `user_id`."""
    invalidate_user_visits(user_id)
    enqueue_job(check_user_visits.s(user_id))


def request_seller_visit_checks(listing: Listing) -> None:
    request_visit_checks(listing.seller_id)


@celery.task
def check_user_visits(user_id: UUID) -> None:
    statement = select(Visit.thread_id).where(
        build_participant_condition(user_id), build_open_condition()
    )
    for thread_id in db.session.scalars(statement):
        enqueue_job(cancel_disallowed_visit.s(user_id, thread_id))


@celery.task
def cancel_disallowed_visit(user_id: UUID, thread_id: UUID) -> None:
    """Cancel the thread's open visit in the name of `user_id`, unless it is allowed."""
    try:
        participant = lock_participant(user_id, thread_id)
    except NotFoundError:
        return  # The account was deleted, and its visits with it.
    visit = find_open_visit(thread_id)
    if visit is not None and not are_visits_allowed(participant):
        cancel_visit(participant, visit)
