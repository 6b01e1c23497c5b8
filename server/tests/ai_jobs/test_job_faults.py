"""Paid jobs on production servers, a real broker and real workers."""

from collections import Counter
from uuid import UUID, uuid4

import pytest
from celery import Celery
from sqlalchemy import text

from soglia.ai_jobs.tasks import run_ai_job
from soglia.coins.ledger import lock_wallet
from soglia.core.database import db
from tests.support.ai_jobs import (
    count_appraisals,
    get_job,
    get_wallet,
    list_ledger,
    run_job,
    travel_from_job_start,
)
from tests.support.concurrency import run_concurrently
from tests.support.homes import create_home
from tests.support.processes import kill_process_group, receive_event, send_post_request, wait_until

pytestmark = pytest.mark.faults

BLOCKED_SESSION_COUNT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def request_appraisal(client, server_address, home):
    body = {"homeId": home["id"], "expectedCost": 3}
    headers = {"Idempotency-Key": str(uuid4())}
    return send_post_request(client, server_address, "/ai/appraisal", body, headers)


def deliver_job(redis_url, job):
    with Celery(broker=redis_url, set_as_current=False) as producer:
        producer.send_task(run_ai_job.name, [UUID(job["id"])])


def test_fifty_concurrent_requests_never_overspend(
    create_client, sample_rome, server_addresses, start_worker
):
    client = create_client(coin_count=10)
    # Requests for one home would be serialized by its row lock, not by the wallet's.
    homes = [create_home(client) for _ in range(50)]
    start_worker(concurrency=3)

    statuses = run_concurrently(
        lambda index: request_appraisal(client, server_addresses[index % 2], homes[index]),
        range(50),
    )
    wait_until(lambda: get_wallet(client)["reserved"] == 0, "every job has finished")

    assert Counter(statuses) == {202: 3, 402: 47}
    assert sum(count_appraisals(client, home) for home in homes) == 3
    assert list_ledger(client) == [("welcome", 10), *[("appraisal", -3)] * 3]
    assert get_wallet(client)["balance"] == 1


def test_worker_killed_before_the_debit_never_charges(
    app, client, home, create_client, paused_queue, redis_url, start_worker
):
    job = run_job(client, "/ai/appraisal", home, 3)
    with app.app_context():
        lock_wallet(client.user_id)
        deliver_job(redis_url, job)
        worker = start_worker()
        wait_until(lambda: db.session.scalar(BLOCKED_SESSION_COUNT), "the worker reaches the debit")
        kill_process_group(worker)

    # The worker has one process, so the later job ends after the redelivered one was handled.
    other_client = create_client()
    later_job = run_job(other_client, "/ai/appraisal", create_home(other_client), 3)
    deliver_job(redis_url, job)
    deliver_job(redis_url, later_job)
    start_worker()
    wait_until(lambda: get_job(other_client, later_job)["result"], "the later job succeeds")

    assert (count_appraisals(client, home), list_ledger(client)) == (0, [("welcome", 5)])
    with travel_from_job_start(job, 121):
        assert get_wallet(client)["available"] == 5
        assert get_job(client, job)["errorCode"] == "timeout"


def test_worker_progress_reaches_a_socket(
    client, home, server_addresses, first_server_socket, start_worker
):
    start_worker()
    request_appraisal(client, server_addresses[1], home)

    statuses = []
    while not {"succeeded", "failed"} & set(statuses):
        event_name, payload = receive_event(first_server_socket)
        if event_name == "aiJob":
            statuses.append(payload["status"])

    assert (statuses[0], statuses[-1]) == ("running", "succeeded")
