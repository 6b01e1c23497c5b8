"""The Celery beat job of the daily check."""

from celery.schedules import crontab
from sqlalchemy.exc import OperationalError

from soglia.core.jobs import celery
from soglia.value_watch import service


# A lost connection and a deadlock both raise OperationalError.
@celery.task(autoretry_for=(OperationalError,), max_retries=5, retry_backoff=30)
def revalue_homes() -> None:
    service.revalue_homes()


def schedule_daily_check() -> None:
    celery.add_periodic_task(crontab(hour=6, minute=30), revalue_homes.s(), name="revalue-homes")
    # The check is idempotent, so a second run recovers one that was lost with Redis or a worker.
    celery.add_periodic_task(crontab(hour=7, minute=30), revalue_homes.s(), name="revalue-again")
