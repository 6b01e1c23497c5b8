"""The Celery beat job that enforces image retention."""

from celery.schedules import crontab

from soglia.core.jobs import celery
from soglia.passports import review


@celery.task
def delete_expired_images() -> None:
    review.delete_expired_images()


def schedule_image_deletion() -> None:
    celery.add_periodic_task(
        crontab(minute=10), delete_expired_images.s(), name="delete-expired-passport-images"
    )
