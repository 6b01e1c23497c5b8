from contextlib import ExitStack
from contextvars import Context
from unittest.mock import Mock

import pytest
from celery.exceptions import SoftTimeLimitExceeded

from soglia.ai_jobs.handlers import JobFailedError
from soglia.ai_jobs.tasks import fail_overdue_jobs, run_ai_job
from soglia.core.schemas import ResponseSchema
from tests.support.ai_jobs import (
    count_appraisals,
    get_job,
    get_wallet,
    list_ledger,
    run_job,
    travel_from_job_start,
)
from tests.support.sockets import connect_socket, list_events

APPRAISAL_PATH = "/ai/appraisal"
UNCHARGED_LEDGER = [("welcome", 5)]
CHARGED_LEDGER = [("welcome", 5), ("appraisal", -3)]


class PartialResult(ResponseSchema):
    factor_count: int


def list_job_events(socket):
    return [payload for name, payload in list_events(socket) if name == "aiJob"]


def call_outside_task(function, *arguments):
    """Without an empty context, a request would share the running task's database session."""
    return Context().run(function, *arguments)


def test_success_stores_the_result_with_one_debit(client, home):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    assert (job["status"], job["progress"]) == ("succeeded", 1)
    assert count_appraisals(client, home) == 1
    assert list_ledger(client) == CHARGED_LEDGER
    assert get_wallet(client)["available"] == client.get("/me").json["coinBalance"] == 2


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [
        (JobFailedError("no_result"), "no_result"),
        (RuntimeError(), "engine_error"),
        (SoftTimeLimitExceeded(), "timeout"),
    ],
)
def test_failure_stores_and_charges_nothing(client, home, wrap_handlers, error, expected_code):
    wrap_handlers(after=Mock(side_effect=error))

    job = run_job(client, APPRAISAL_PATH, home, 3)

    assert (job["status"], job["errorCode"]) == ("failed", expected_code)
    assert (job["result"], job["partialResult"]) == (None, None)
    assert count_appraisals(client, home) == 0
    assert (list_ledger(client), get_wallet(client)["available"]) == (UNCHARGED_LEDGER, 5)


def test_progress_is_readable_before_the_handlers_rows(client, home, wrap_handlers):
    observations = []

    def observe_progress(context):
        context.report_progress(0.95, "factors", PartialResult(factor_count=2))
        job = call_outside_task(get_job, client, {"id": context.job_id})
        appraisal_count = call_outside_task(count_appraisals, client, home)
        observations.append((job["progress"], job["partialResult"], appraisal_count))

    wrap_handlers(after=observe_progress)
    run_job(client, APPRAISAL_PATH, home, 3)

    assert observations == [(0.95, {"factorCount": 2}, 0)]


def test_each_revision_is_emitted_in_order(app, client, home):
    socket = connect_socket(app, client.access_token)

    job = run_job(client, APPRAISAL_PATH, home, 3)

    events = list_job_events(socket)
    assert [event["revision"] for event in events] == list(range(1, job["revision"] + 1))
    assert events[-1] == job


def test_other_users_receive_no_events(app, client, home, create_client):
    socket = connect_socket(app, create_client().access_token)

    run_job(client, APPRAISAL_PATH, home, 3)

    assert list_events(socket) == []


@pytest.mark.parametrize(("seconds", "expected_reserved"), [(119, 3), (121, 0)])
def test_reservation_expires_without_a_worker(
    client, home, paused_queue, seconds, expected_reserved
):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    with travel_from_job_start(job, seconds):
        assert get_wallet(client)["reserved"] == expected_reserved


def test_overdue_job_reads_as_timed_out_without_a_worker(client, home, paused_queue):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    with travel_from_job_start(job, 121):
        assert get_job(client, job)["errorCode"] == "timeout"


def test_periodic_task_emits_the_timeout(app, client, home, paused_queue):
    job = run_job(client, APPRAISAL_PATH, home, 3)
    socket = connect_socket(app, client.access_token)

    with travel_from_job_start(job, 121):
        fail_overdue_jobs()

    assert [event["errorCode"] for event in list_job_events(socket)] == ["timeout"]


def test_job_delivered_after_its_deadline_does_not_run(client, home, paused_queue, wrap_handlers):
    hook = Mock()
    wrap_handlers(before=hook)
    job = run_job(client, APPRAISAL_PATH, home, 3)

    with travel_from_job_start(job, 121):
        paused_queue.run_pending_jobs()

    hook.assert_not_called()
    assert list_ledger(client) == UNCHARGED_LEDGER


def test_result_after_the_deadline_is_discarded(client, home, paused_queue, wrap_handlers):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    with ExitStack() as stack:
        wrap_handlers(after=lambda context: stack.enter_context(travel_from_job_start(job, 121)))
        paused_queue.run_pending_jobs()

    assert get_job(client, job)["errorCode"] == "timeout"
    assert (count_appraisals(client, home), list_ledger(client)) == (0, UNCHARGED_LEDGER)


def test_redelivery_after_success_changes_nothing(client, home, paused_queue):
    run_job(client, APPRAISAL_PATH, home, 3)
    paused_queue.pending_jobs *= 2

    paused_queue.run_pending_jobs()

    assert (count_appraisals(client, home), list_ledger(client)) == (1, CHARGED_LEDGER)


def test_redelivery_while_running_changes_nothing(client, home, wrap_handlers):
    wrap_handlers(before=lambda context: run_ai_job(context.job_id))

    run_job(client, APPRAISAL_PATH, home, 3)

    assert (count_appraisals(client, home), list_ledger(client)) == (1, CHARGED_LEDGER)


def test_home_deleted_while_queued_charges_nothing(client, home, paused_queue):
    run_job(client, APPRAISAL_PATH, home, 3)

    client.delete(f"/homes/{home['id']}")
    paused_queue.run_pending_jobs()

    assert get_wallet(client)["available"] == 5


def test_home_deleted_while_running_charges_nothing(client, home, wrap_handlers):
    wrap_handlers(before=lambda context: call_outside_task(client.delete, f"/homes/{home['id']}"))

    job = run_job(client, APPRAISAL_PATH, home, 3)

    assert job["code"] == "not_found"
    assert get_wallet(client)["available"] == 5
