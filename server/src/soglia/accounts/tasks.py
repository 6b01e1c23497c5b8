"""Background jobs of sign-in."""

from celery.schedules import crontab
from flask import current_app

from soglia.accounts import codes, deleted_identifiers, sessions
from soglia.accounts.code_delivery import deliver_code
from soglia.core.database import commit_transaction
from soglia.core.formatting import Language
from soglia.core.jobs import celery


# SMTP, TLS and timeout errors are all subclasses of OSError.
@celery.task(autoretry_for=(OSError,), max_retries=6, retry_backoff=2)
def send_sign_in_code(identifier: str, sign_in_code_id: int, language: Language) -> None:
    """Generate and send a code. As a task argument it would reach the broker and Celery's logs."""
    # The code must be valid by the time it arrives. A second session commits it, because the first
    # holds the job's lock, without which a duplicate delivery would replace the code.
    with current_app.app_context():
        sign_in_code = codes.find_active_code(identifier)
        if sign_in_code is None or sign_in_code.id != sign_in_code_id:
            return
        code = codes.generate_code(sign_in_code)
        commit_transaction()
    deliver_code(identifier, code, language)


@celery.task
def delete_expired_sign_in_data() -> None:
    codes.delete_stale_codes()
    sessions.delete_expired_sessions()
    deleted_identifiers.delete_expired_identifiers()


def schedule_sign_in_cleanup() -> None:
    celery.add_periodic_task(crontab(minute=0), delete_expired_sign_in_data.s())
