"""The Celery beat job of the sweep."""

from celery.schedules import crontab

from soglia.core.jobs import celery
from soglia.file_sweep import service


@celery.task
def delete_orphaned_files() -> None:
    service.delete_orphaned_files()


def schedule_file_sweep() -> None:
    celery.add_periodic_task(
        crontab(hour=4, minute=20), delete_orphaned_files.s(), name="delete-orphaned-files"
    )
