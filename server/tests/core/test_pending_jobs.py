from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest
import time_machine

from soglia.core.database import commit_transaction, roll_back_transaction
from soglia.core.jobs import celery, enqueue_job, resubmit_overdue_jobs
from soglia.core.pending_jobs import MAX_RESUBMISSION_COUNT
from tests.support.database import dump_rows

RECORD_ID = uuid4()
handler = Mock()


@celery.task
def call_handler(record_id):
    handler(record_id)


@pytest.fixture(autouse=True)
def job_queue(services):
    handler.reset_mock(side_effect=True)
    services.job_queue.is_paused = True
    return services.job_queue


def enqueue_test_job(app, delay_seconds=0, end_transaction=commit_transaction):
    with app.app_context():
        enqueue_job(call_handler.s(RECORD_ID), delay_seconds)
        end_transaction()


def resubmit_lost_jobs(job_queue, **elapsed_time):
    job_queue.pending_jobs = [resubmit_overdue_jobs.s()]
    with time_machine.travel(timedelta(**elapsed_time)):
        job_queue.run_pending_jobs()


def test_lost_job_runs_with_its_arguments(app, job_queue):
    enqueue_test_job(app)

    resubmit_lost_jobs(job_queue, minutes=1)

    handler.assert_called_once_with(RECORD_ID)
    assert dump_rows(app) == set()


def test_lost_job_keeps_its_delay(app, job_queue):
    enqueue_test_job(app, delay_seconds=600)

    resubmit_lost_jobs(job_queue, minutes=9)
    handler.assert_not_called()

    resubmit_lost_jobs(job_queue, minutes=11)
    handler.assert_called_once()


def test_duplicate_delivery_is_skipped(app, job_queue):
    enqueue_test_job(app)

    job_queue.pending_jobs *= 2
    job_queue.run_pending_jobs()

    handler.assert_called_once()


def test_rollback_discards_the_job(app, job_queue):
    enqueue_test_job(app, end_transaction=roll_back_transaction)

    resubmit_lost_jobs(job_queue, minutes=1)

    handler.assert_not_called()


def test_job_that_always_raises_is_dropped(app, job_queue):
    handler.side_effect = ValueError
    enqueue_test_job(app)

    for week_count in range(1, MAX_RESUBMISSION_COUNT + 2):
        with suppress(ValueError):
            resubmit_lost_jobs(job_queue, weeks=week_count)

    assert handler.call_count == MAX_RESUBMISSION_COUNT
    assert dump_rows(app) == set()
