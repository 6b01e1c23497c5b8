"""Starts paid jobs and reads the wallet through the API."""

from datetime import datetime
from uuid import uuid4

import time_machine

from tests.support.homes import list_valuations


def post_job(client, path, home, expected_cost, key=None, **fields):
    """Send JSON, or a multipart form if `fields` has `file`, a `(stream, file_name)` pair."""
    body = {"homeId": home["id"], "expectedCost": expected_cost, **fields}
    content = {"data": body} if "file" in fields else {"json": body}
    return client.post(path, headers={"Idempotency-Key": key or str(uuid4())}, **content)


def run_job(client, path, home, expected_cost, key=None, **fields):
    """Start a job, and return its state once the inline queue has handled it."""
    response = post_job(client, path, home, expected_cost, key, **fields)
    assert response.status_code == 202, response.json
    return get_job(client, response.json)


def get_job(client, job):
    return client.get(f"/ai/jobs/{job['id']}").json


def get_wallet(client):
    return client.get("/coins").json


def list_ledger(client):
    """Return `(reason, delta)` pairs, oldest first."""
    transactions = client.get("/coins/transactions").json["items"]
    return [(item["reason"], item["delta"]) for item in reversed(transactions)]


def count_appraisals(client, home):
    return sum(valuation["source"] == "ai" for valuation in list_valuations(client, home))


def travel_from_job_start(job, seconds):
    """Return a context manager that sets the clock to `seconds` after the job's creation."""
    start_time = datetime.fromisoformat(job["createdAt"])
    return time_machine.travel(start_time.timestamp() + seconds, tick=False)
