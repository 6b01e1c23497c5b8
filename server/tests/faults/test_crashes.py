"""SIGKILL of each process during writes, uploads and paid jobs."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from threading import Event

import pytest
import time_machine
from sqlalchemy import select

from soglia.ai_jobs.models import JOB_TIMEOUT_SECONDS
from soglia.core.database import db
from soglia.file_sweep.tasks import delete_orphaned_files
from soglia.photos.models import Photo, PhotoSize
from soglia.photos.service import get_file_key
from soglia.vault.models import Document
from tests.support.ai_jobs import count_appraisals, get_job, get_wallet
from tests.support.database import count_rows
from tests.support.files import backdate_files, list_files
from tests.support.homes import create_home
from tests.support.processes import wait_until
from tests.support.workload import APPRAISAL_COST, OutageError, Workload

pytestmark = pytest.mark.faults

USER_COUNT = 3
STARTING_COINS = 300


def kill_during_workloads(process, workloads):
    """Each workload ends the round that the kill interrupts, and tries one more."""
    is_killed = Event()

    def run_rounds(workload):
        while not is_killed.is_set():
            with suppress(OutageError):
                workload.run_round()
        with suppress(OutageError):
            workload.run_round()

    with ThreadPoolExecutor(len(workloads)) as executor:
        futures = [executor.submit(run_rounds, workload) for workload in workloads]
        try:
            wait_until(
                lambda: (
                    any(future.done() for future in futures)
                    or all(workload.round_count >= 2 for workload in workloads)
                ),
                "every user has written",
            )
            process.kill()
        finally:
            is_killed.set()
    for future in futures:
        future.result()


def check_coins_match_results(user):
    homes = user.get("/homes").json["items"]
    jobs = user.get("/ai/jobs").json["items"]
    result_count = sum(job["result"] is not None for job in jobs)

    assert {job["status"] for job in jobs} <= {"succeeded", "failed"}
    assert sum(count_appraisals(user, home) for home in homes) == result_count
    assert get_wallet(user)["balance"] == STARTING_COINS - APPRAISAL_COST * result_count


def sweep_orphaned_files(app, deployment):
    """Wait until the stored files are exactly those of the rows."""
    with app.app_context():
        photo_ids = db.session.scalars(select(Photo.id))
        keys = {get_file_key(photo_id, size) for photo_id in photo_ids for size in PhotoSize}
        documents = db.session.scalars(select(Document)).all()
    directory = deployment.storage_directory
    keys.update(document.storage_key for document in documents if document.is_uploaded)
    # The retry of an interrupted upload replaces its file, and its row's deletion removes it.
    optional_files = {directory / item.storage_key for item in documents if not item.is_uploaded}
    backdate_files(directory)
    deployment.send_task(delete_orphaned_files)
    wait_until(
        lambda: list_files(directory) - optional_files == {directory / key for key in keys},
        "the files match the rows",
    )


@pytest.mark.parametrize("process_name", ["web", "worker", "redis", "postgresql"])
def test_crash_loses_no_write_coin_or_file(app, deployment, create_client, process_name):
    users = [create_client(coin_count=STARTING_COINS) for _ in range(USER_COUNT)]
    workloads = [Workload(user, deployment.web) for user in users]
    process = getattr(deployment, process_name)

    kill_during_workloads(process, workloads)
    process.ensure_running()

    for workload in workloads:
        workload.run_round()
        workload.check_acknowledged_writes(deployment.web)
    wait_until(lambda: count_rows(app, "pending_jobs") == 0, "every job was delivered")
    for workload in workloads:
        assert get_job(workload.user, workload.jobs[-1])["status"] == "succeeded"
    with time_machine.travel(timedelta(seconds=JOB_TIMEOUT_SECONDS)):
        for user in users:
            check_coins_match_results(user)
    assert count_rows(app, "coin_reservations") == 0
    sweep_orphaned_files(app, deployment)
    for process in deployment.application_processes:
        assert process.is_running(), process.read_log()


def test_files_of_an_upload_killed_before_its_commit_are_swept(
    app, deployment, client, block_writes
):
    workload, home = Workload(client, deployment.web), create_home(client)
    with ThreadPoolExecutor(1) as executor, block_writes("homes") as wait_for_blocked_write:
        upload = executor.submit(workload.upload_cover, home)
        wait_for_blocked_write()
        deployment.web.kill()
    assert isinstance(upload.exception(), OutageError)
    assert len(list_files(deployment.storage_directory)) == len(PhotoSize)

    sweep_orphaned_files(app, deployment)

    assert list_files(deployment.storage_directory) == set()
