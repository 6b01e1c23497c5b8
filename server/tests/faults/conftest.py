"""One deployment for all fault tests. `app` and `client` use its database and its storage."""

import shutil
import signal
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import pytest
from redis import Redis
from sqlalchemy import make_url, text

from soglia.core.database import db
from tests.support.deployment import Deployment, WebServer
from tests.support.processes import PostgresqlProcess, wait_until
from tests.support.smtp import SmtpServer
from tests.support.websockets import CONNECT_PACKET, RecordingSocket

LOG_TAIL_LENGTH = 20_000
BLOCKED_SESSION_COUNT = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(scope="session")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
def postgresql(log_directory):
    # pytest runs teardown on KeyboardInterrupt, but not on SIGTERM's default action.
    previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
    # The `postgres` user cannot enter the temporary directories of root's pytest.
    with TemporaryDirectory() as directory:
        process = PostgresqlProcess(Path(directory), log_directory / "postgresql.log")
        try:
            process.ensure_running()
            yield process
        finally:
            process.shut_down()
    signal.signal(signal.SIGTERM, previous_handler)


@pytest.fixture(scope="session")
def database_url(postgresql):
    return make_url(postgresql.url).set(database="soglia").render_as_string(hide_password=False)


@pytest.fixture(scope="session")
def smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
def shared_deployment(log_directory, postgresql, migrated_app, sample_rome, smtp_server):
    settings = migrated_app.extensions["settings"]
    deployment = Deployment(log_directory, postgresql, settings, smtp_server.server_address[1])
    yield deployment
    for process in [*deployment.application_processes, deployment.redis]:
        process.kill()


@pytest.fixture(autouse=True)
def deployment(shared_deployment, app, smtp_server):
    shared_deployment.start_stopped_processes()
    app.extensions["settings"].storage_directory = shared_deployment.storage_directory
    smtp_server.is_silent = False
    yield shared_deployment
    shared_deployment.postgresql.ensure_running()
    for process in shared_deployment.application_processes:
        print(f"{process.log_path}:\n{process.read_log()[-LOG_TAIL_LENGTH:]}")
    shutil.rmtree(shared_deployment.storage_directory, ignore_errors=True)


@pytest.fixture
def web_client(deployment, client):
    """The user of `client`, on the first web server."""
    return deployment.web.create_client(client)


@pytest.fixture
def start_web_server(deployment, tmp_path):
    """Return a function that starts a web server with other settings, for this test only."""
    servers = []

    def start_server(settings, **options):
        environment = deployment.environment | settings
        servers.append(WebServer(tmp_path / "web.log", environment, **options))
        servers[-1].ensure_running()
        return servers[-1]

    yield start_server
    for server in servers:
        server.kill()


@pytest.fixture
def open_sockets(deployment):
    """Return a function that opens one socket for each `(server, user)` pair."""
    all_sockets = []

    def count_subscribers():
        with Redis.from_url(deployment.redis_url) as redis:
            return redis.pubsub_numsub("flask-socketio")[0][1]

    def connect_sockets(*pairs):
        sockets = [RecordingSocket(server, user) for server, user in pairs]
        all_sockets.extend(sockets)
        wait_until(
            lambda: min(socket.has_packet(CONNECT_PACKET) for socket in all_sockets),
            "every socket is connected",
        )
        server_count = len({server for server, _ in pairs})
        wait_until(lambda: count_subscribers() >= server_count, "the servers subscribe to Redis")
        return sockets

    yield connect_sockets
    for socket in all_sockets:
        socket.close()


@pytest.fixture
def block_writes(app):
    """Return a context manager that blocks a table's writes, and yields a wait for the first."""

    @contextmanager
    def lock_table(table_name):
        with app.app_context(), db.engine.connect() as connection:
            connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            yield lambda: wait_until(
                lambda: connection.scalar(BLOCKED_SESSION_COUNT), f"a write to {table_name} blocks"
            )

    return lock_table
