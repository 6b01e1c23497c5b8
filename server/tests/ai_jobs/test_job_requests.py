import pytest

from tests.support.ai_jobs import get_wallet, list_ledger, post_job, run_job
from tests.support.concurrency import run_concurrently
from tests.support.homes import create_home

APPRAISAL_PATH = "/ai/appraisal"


def test_queued_job_reserves_its_cost_without_a_ledger_row(client, home, paused_queue):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    wallet = get_wallet(client)
    assert job["status"] == "queued"
    assert (wallet["balance"], wallet["reserved"], wallet["available"]) == (5, 3, 2)
    assert list_ledger(client) == [("welcome", 5)]


def test_reserved_coins_cannot_start_another_job(client, home, paused_queue):
    run_job(client, APPRAISAL_PATH, home, 3)

    response = post_job(client, APPRAISAL_PATH, home, 3)

    assert (response.status_code, response.json["code"]) == (402, "insufficient_coins")
    assert len(client.get("/ai/jobs").json["items"]) == 1


def test_balance_of_three_pays_for_one_of_two_concurrent_appraisals(create_client, sample_rome):
    client = create_client(coin_count=3)
    homes = [create_home(client), create_home(client)]

    responses = run_concurrently(lambda home: post_job(client, APPRAISAL_PATH, home, 3), homes)

    assert sorted(response.status_code for response in responses) == [202, 402]
    assert get_wallet(client)["balance"] == 0


def test_key_sent_twice_charges_once(client, home):
    job = run_job(client, APPRAISAL_PATH, home, 3, "key")

    assert post_job(client, APPRAISAL_PATH, home, 3, "key").json == job
    assert get_wallet(client)["balance"] == 2


def test_key_sent_concurrently_starts_one_job(client, home):
    jobs = run_concurrently(lambda key: run_job(client, APPRAISAL_PATH, home, 3, key), ["key"] * 4)

    assert len({job["id"] for job in jobs}) == 1
    assert get_wallet(client)["balance"] == 2


def test_key_with_another_body_is_a_conflict(client, home):
    run_job(client, APPRAISAL_PATH, home, 3, "key")

    response = post_job(client, APPRAISAL_PATH, create_home(client), 3, "key")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_keys_are_scoped_to_the_user(client, home, create_client):
    other_client = create_client()
    other_job = run_job(other_client, APPRAISAL_PATH, create_home(other_client), 3, "key")

    assert run_job(client, APPRAISAL_PATH, home, 3, "key")["id"] != other_job["id"]


@pytest.mark.parametrize("expected_cost", [-3, 0, 2, 4])
def test_stale_cost_is_a_conflict(client, home, expected_cost):
    response = post_job(client, APPRAISAL_PATH, home, expected_cost)

    assert (response.status_code, response.json["code"]) == (409, "cost_changed")
    assert get_wallet(client)["available"] == 5


def test_key_of_a_refused_request_stays_usable(client, home):
    post_job(client, APPRAISAL_PATH, home, 2, "key")

    assert run_job(client, APPRAISAL_PATH, home, 3, "key")["status"] == "succeeded"


def test_key_is_required(client, home):
    response = client.post(APPRAISAL_PATH, json={"homeId": home["id"], "expectedCost": 3})

    assert response.json["fields"] == {"Idempotency-Key": "missing"}


def test_job_needs_a_home_of_the_user(home, create_client):
    assert post_job(create_client(), APPRAISAL_PATH, home, 3).status_code == 404


def test_job_is_hidden_from_other_users(client, home, create_client):
    job = run_job(client, APPRAISAL_PATH, home, 3)
    other_client = create_client()

    assert other_client.get(f"/ai/jobs/{job['id']}").status_code == 404
    assert other_client.post(f"/ai/jobs/{job['id']}/acknowledge").status_code == 404
    assert other_client.get("/ai/jobs").json["items"] == []


def test_finished_job_is_listed_until_acknowledged(client, home):
    job = run_job(client, APPRAISAL_PATH, home, 3)
    assert client.get("/ai/jobs").json["items"] == [job]

    client.post(f"/ai/jobs/{job['id']}/acknowledge")

    assert client.get("/ai/jobs").json["items"] == []


def test_unfinished_job_cannot_be_acknowledged(client, home, paused_queue):
    job = run_job(client, APPRAISAL_PATH, home, 3)

    assert client.post(f"/ai/jobs/{job['id']}/acknowledge").json["code"] == "job_unfinished"
