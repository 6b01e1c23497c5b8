"""Paid jobs on production servers, a real broker and real workers."""

from collections import Counter
from uuid import UUID

import pytest

from soglia.ai_jobs.tasks import run_ai_job
from tests.support.ai_jobs import (
    count_appraisals,
    get_job,
    get_wallet,
    list_ledger,
    post_job,
    travel_from_job_start,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import count_rows
from tests.support.homes import create_home
from tests.support.processes import wait_until

pytestmark = pytest.mark.faults


def request_appraisal(client, home):
    return post_job(client, "/ai/appraisal", home, 3)


def test_fifty_concurrent_requests_never_overspend(deployment, create_client):
    client = create_client(coin_count=10)
    # Requests for one home would be serialized by its row lock, not by the wallet's.
    homes = [create_home(client) for _ in range(50)]
    servers = [deployment.web, deployment.second_web]

    responses = run_concurrently(
        lambda index: request_appraisal(servers[index % 2].create_client(client), homes[index]),
        range(50),
    )
    wait_until(lambda: get_wallet(client)["reserved"] == 0, "every job has finished")

    assert Counter(response.status_code for response in responses) == {202: 3, 402: 47}
    assert sum(count_appraisals(client, home) for home in homes) == 3
    assert list_ledger(client) == [("welcome", 10), *[("appraisal", -3)] * 3]
    assert get_wallet(client)["balance"] == 1


def test_worker_killed_before_the_debit_never_charges(
    app, deployment, client, web_client, block_writes
):
    home = create_home(client)
    with block_writes("coin_transactions") as wait_for_blocked_write:
        job = request_appraisal(web_client, home).json
        wait_for_blocked_write()
        deployment.worker.kill()

    deployment.send_task(run_ai_job, UUID(job["id"]))
    deployment.worker.ensure_running()
    wait_until(lambda: count_rows(app, "pending_jobs") == 0, "the job was redelivered")

    assert (count_appraisals(client, home), list_ledger(client)) == (0, [("welcome", 5)])
    with travel_from_job_start(job, 121):
        assert get_wallet(client)["available"] == 5
        assert get_job(client, job)["errorCode"] == "timeout"


def test_worker_progress_reaches_a_socket(deployment, client, web_client, open_sockets):
    [socket] = open_sockets((deployment.second_web, client))

    def list_statuses():
        return [payload["status"] for payload in socket.list_payloads("aiJob")]

    request_appraisal(web_client, create_home(client))
    wait_until(lambda: {"succeeded", "failed"} & set(list_statuses()), "the job has finished")

    assert (list_statuses()[0], list_statuses()[-1]) == ("running", "succeeded")
