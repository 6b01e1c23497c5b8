"""Runs the backup and restore commands of `docs/operations.md` as they are written."""

import os
import re
import subprocess
from pathlib import Path

import psycopg
import pytest
from sqlalchemy import make_url

from tests.support.database import count_rows
from tests.support.processes import find_postgresql_directory, wait_until
from tests.support.workload import Workload

pytestmark = pytest.mark.faults

OPERATIONS_PAGE = Path(__file__).parents[3] / "docs" / "operations.md"


def run_documented_script(program_name, environment, directory):
    scripts = re.findall(r"```sh\n(.*?)```", OPERATIONS_PAGE.read_text(), re.DOTALL)
    [script] = [script for script in scripts if program_name in script]
    search_path = f"{find_postgresql_directory()}{os.pathsep}{os.environ['PATH']}"
    environment = environment | {"PATH": search_path}
    subprocess.run(["sh", "-ec", script], env=environment, cwd=directory, check=True)


def test_restored_backup_serves_every_document_and_photo(
    app, deployment, create_client, start_web_server, tmp_path
):
    workloads = [Workload(create_client(coin_count=9), deployment.web) for _ in range(2)]
    for workload in workloads * 3:
        workload.run_round()
    wait_until(lambda: count_rows(app, "pending_jobs") == 0, "every job has finished")
    with psycopg.connect(deployment.postgresql.url, autocommit=True) as connection:
        connection.execute("CREATE DATABASE restored")
    restored_url = make_url(deployment.postgresql.url).set(database="restored")
    restored_settings = {
        "DATABASE_URL": restored_url.render_as_string(hide_password=False),
        "STORAGE_DIRECTORY": str(tmp_path / "restored_storage"),
    }

    run_documented_script("pg_dump", deployment.environment, tmp_path)
    run_documented_script("pg_restore", deployment.environment | restored_settings, tmp_path)

    server = start_web_server(restored_settings)
    for workload in workloads:
        assert len(workload.ciphertext_by_url) == 3
        workload.check_acknowledged_writes(server)
