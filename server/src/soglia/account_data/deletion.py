"""Deletes a user. Foreign keys cascade to the rows that have no file or side effect."""

from uuid import UUID

from sqlalchemy import delete, select

from soglia.accounts.codes import anonymize_codes
from soglia.accounts.deleted_identifiers import record_deleted_identifiers
from soglia.accounts.models import User
from soglia.accounts.sessions import list_devices, revoke_session
from soglia.buyers.favourites import delete_favourite
from soglia.buyers.models import Favourite
from soglia.chats.threads import leave_threads
from soglia.core.database import acquire_advisory_lock, db
from soglia.core.pending_jobs import delete_jobs_with_argument
from soglia.homes.models import Home
from soglia.homes.service import delete_home
from soglia.moderation.anonymization import anonymize_moderation_records
from soglia.passports.service import delete_submission
from soglia.sales.lifecycle import leave_negotiations
from soglia.sales.participants import lock_user_homes
from soglia.visits.service import delete_user_visits


def delete_user(user: User) -> None:
    # Deletions run one at a time: two counterparts would each wait for the other's user row.
    acquire_advisory_lock("delete_user")
    # The row lock blocks new references to the user, whose files the cascade would leave behind.
    statement = select(User).filter_by(id=user.id).with_for_update()
    if db.session.scalar(statement.execution_options(populate_existing=True)) is None:
        return
    lock_user_homes(user.id)
    leave_threads(user.id)
    leave_negotiations(user.id)
    delete_user_visits(user.id)
    _delete_favourites(user.id)
    _delete_homes(user.id)
    delete_submission(user.id)
    anonymize_codes(user)
    record_deleted_identifiers(user)
    anonymize_moderation_records(user.id)
    for device in list_devices(user):
        revoke_session(device.id)
    delete_jobs_with_argument(user.id)
    for identifier in filter(None, (user.email, user.phone)):
        delete_jobs_with_argument(identifier)
    db.session.execute(delete(User).filter_by(id=user.id))


def _delete_favourites(user_id: UUID) -> None:
    statement = select(Favourite.listing_id).filter_by(user_id=user_id)
    for listing_id in db.session.scalars(statement.order_by(Favourite.listing_id)).all():
        delete_favourite(user_id, listing_id)


def _delete_homes(owner_id: UUID) -> None:
    statement = select(Home).filter_by(owner_id=owner_id)
    for home in db.session.scalars(statement).all():
        delete_home(home)
