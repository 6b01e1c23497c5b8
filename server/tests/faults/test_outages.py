"""Requests while PostgreSQL, Redis, the SMTP server or the disk is unavailable."""

import resource
from functools import partial
from uuid import uuid4

import pytest

from soglia.accounts.models import PassportStatus
from tests.support.ai_jobs import get_job, post_job
from tests.support.buyers import save_search
from tests.support.chats import open_chat
from tests.support.database import count_rows
from tests.support.files import list_files
from tests.support.homes import build_home_body, create_home
from tests.support.listings import create_published_listing
from tests.support.processes import wait_until
from tests.support.vault import post_document, set_up_vault, upload_ciphertext
from tests.support.visits import book_visit, list_visits

pytestmark = pytest.mark.faults

FILE_SIZE_LIMIT_BYTES = 100_000


def get_error(response):
    return response.status_code, response.json["code"]


def request_sign_in_code(server):
    email = f"{uuid4().hex}@example.com"
    response = server.create_client().post("/auth/code", json={"email": email})
    assert response.status_code < 300, response.json
    return email


def test_database_outage_is_503_until_it_restarts(deployment, web_client):
    body = build_home_body()
    deployment.postgresql.kill()

    responses = [web_client.get("/health"), web_client.post("/homes", json=body)]

    for response in responses:
        assert get_error(response) == (503, "service_unavailable")
        assert response.headers["Retry-After"] == "5"
    deployment.postgresql.ensure_running()
    assert web_client.post("/homes", json=body).status_code == 201


def test_rate_limited_request_succeeds_without_redis(deployment):
    body = {"address": "Via del Pigneto 83", "areaM2": 80, "language": "it"}
    deployment.redis.kill()

    response = deployment.web.create_client().post("/spoken-estimate", json=body)

    assert response.status_code == 200


def test_jobs_requested_during_a_redis_outage_run_after_it(deployment, create_client, smtp_server):
    users = [create_client(passport_status=PassportStatus.VERIFIED) for _ in range(3)]
    seller, buyer, searcher = map(deployment.web.create_client, users)
    chat = open_chat(buyer, create_published_listing(seller))
    book_visit(buyer, seller, chat)
    save_search(searcher)
    deployment.redis.kill()

    create_published_listing(seller)
    assert seller.put(f"/chats/{chat['id']}/block").status_code < 300
    job = post_job(buyer, "/ai/appraisal", create_home(buyer), 3).json
    email = request_sign_in_code(deployment.web)
    deployment.redis.ensure_running()

    wait_until(lambda: searcher.get("/alerts").json["items"], "the listing is scanned")
    wait_until(lambda: list_visits(buyer, chat)[0]["status"] == "cancelled", "the visit ends")
    wait_until(lambda: get_job(buyer, job)["status"] == "succeeded", "the paid job succeeds")
    wait_until(lambda: smtp_server.list_subjects(email), "the code is sent")


def test_silent_smtp_server_is_logged_and_the_code_is_sent_later(app, deployment, smtp_server):
    smtp_server.is_silent = True
    expected_line = (
        f"Cannot send through MAIL_SERVER 127.0.0.1:{smtp_server.server_address[1]}: "
        "Connection unexpectedly closed: timed out"
    )

    email = request_sign_in_code(deployment.web)

    wait_until(lambda: expected_line in deployment.worker.read_log(), "the timeout is logged")
    smtp_server.is_silent = False
    wait_until(lambda: smtp_server.list_subjects(email), "the code is sent")
    wait_until(lambda: count_rows(app, "pending_jobs") == 0, "the job is complete")
    body = {"email": email, "code": smtp_server.list_subjects(email)[-1][:6]}
    assert deployment.web.create_client().post("/auth/verify", json=body).status_code == 200


def test_full_disk_is_507_and_the_upload_can_be_repeated(
    deployment, client, web_client, start_web_server
):
    """`RLIMIT_FSIZE` makes the kernel refuse the write, and unlike a tmpfs needs no root."""
    limits = (FILE_SIZE_LIMIT_BYTES, FILE_SIZE_LIMIT_BYTES)
    server = start_web_server(
        {"PYTHONDONTWRITEBYTECODE": "1"},  # The limit would truncate a cached module.
        preexec_fn=partial(resource.setrlimit, resource.RLIMIT_FSIZE, limits),
    )
    set_up_vault(client)
    home = create_home(client)
    # The larger upload fails earlier, when Werkzeug spools it to a temporary file.
    documents = [post_document(client, home, sizeBytes=size).json for size in (200_000, 600_000)]

    def upload_documents(uploader):
        return [
            upload_ciphertext(uploader, document, bytes(document["sizeBytes"] + 100))
            for document in documents
        ]

    responses = upload_documents(server.create_client(client))

    assert [get_error(response) for response in responses] == [(507, "storage_full")] * 2
    assert list_files(deployment.storage_directory) == set()
    assert [response.status_code for response in upload_documents(web_client)] == [200, 200]
