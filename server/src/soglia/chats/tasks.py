"""Background jobs that email a user about unread messages."""

from uuid import UUID

from sqlalchemy import update

from soglia.chats.models import ChatMessage, ChatParticipant
from soglia.chats.permissions import is_thread_writable
from soglia.chats.threads import find_participant
from soglia.chats.unread_email import build_unread_email
from soglia.core.database import db
from soglia.core.jobs import celery, enqueue_job
from soglia.core.mail import get_mailer

UNREAD_EMAIL_DELAY_SECONDS = 15 * 60


def schedule_unread_check(message: ChatMessage, recipient_id: UUID) -> None:
    job = check_unread_message.s(recipient_id, message.thread_id, message.sequence_number)
    enqueue_job(job, UNREAD_EMAIL_DELAY_SECONDS)


@celery.task
def check_unread_message(user_id: UUID, thread_id: UUID, sequence_number: int) -> None:
    """Request an email for an unread message, unless an earlier email's messages are unread."""
    statement = (
        update(ChatParticipant)
        .filter_by(thread_id=thread_id, user_id=user_id)
        .where(
            ChatParticipant.read_sequence_number < sequence_number,
            ChatParticipant.read_sequence_number >= ChatParticipant.emailed_sequence_number,
        )
        .values(emailed_sequence_number=sequence_number)
        .returning(ChatParticipant.user_id)
    )
    if db.session.scalar(statement) is not None:
        enqueue_job(send_unread_email.s(user_id, thread_id))


@celery.task(autoretry_for=(OSError,), max_retries=6, retry_backoff=30)
def send_unread_email(user_id: UUID, thread_id: UUID) -> None:
    """A separate task, so that a slow or failing SMTP server holds no row lock."""
    participant = find_participant(user_id, thread_id)
    if participant is None or not participant.unread_count or not is_thread_writable(participant):
        return
    user, listing = participant.user, participant.thread.listing
    if listing and user.email and user.unread_message_emails:
        get_mailer().send_email(build_unread_email(user.email, user.language, listing.zone.name))
