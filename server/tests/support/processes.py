"""Server processes on loopback that a test can kill and restart."""

import os
import shutil
import signal
import socket
import subprocess
import time
from contextlib import suppress
from pathlib import Path
from secrets import token_hex

import psycopg

TIMEOUT_SECONDS = 90


def wait_until(predicate, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"Timed out waiting until {description}"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def find_postgresql_directory():
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())


class ServerProcess:
    """A process group. `log_path` holds the output of its latest start."""

    def __init__(self, arguments, log_path, is_ready=None, **options):
        self.arguments = [str(argument) for argument in arguments]
        self.log_path = log_path
        self.options = options
        self.is_ready = is_ready
        self.process = None

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        """Return at once. A running process is left as it is."""
        if not self.is_running():
            with self.log_path.open("wb") as log:
                self.process = subprocess.Popen(
                    self.arguments, stdout=log, stderr=log, start_new_session=True, **self.options
                )

    def wait_until_ready(self):
        def check_readiness():
            assert self.is_running(), self.read_log()
            return self.is_ready(self)

        wait_until(check_readiness, f"{self.log_path.stem} is ready")

    def ensure_running(self):
        self.start()
        self.wait_until_ready()

    def kill(self):
        if self.process is not None and self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text(errors="replace")


class PostgresqlProcess(ServerProcess):
    """A new cluster in `directory`. PostgreSQL refuses root, so root runs it as `postgres`."""

    def __init__(self, directory, log_path):
        port, password = find_free_port(), token_hex()
        self.url = f"postgresql://soglia:{password}@127.0.0.1:{port}/postgres"
        options = {"cwd": directory}
        if os.geteuid() == 0:
            shutil.chown(directory, "postgres", "postgres")
            options.update(user="postgres", group="postgres", extra_groups=[])
        (directory / "password").write_text(password)
        (directory / "password").chmod(0o644)
        binaries = find_postgresql_directory()
        initdb_options = ["--auth=password", "--pwfile=password", "--no-locale", "--no-sync"]
        initdb_arguments = [binaries / "initdb", *initdb_options, "-Usoglia", "-EUTF8", "data"]
        subprocess.run(initdb_arguments, check=True, **options)
        arguments = [binaries / "postgres", "-D", "data", "-h", "127.0.0.1", "-p", port, "-k", ""]
        super().__init__(arguments, log_path, **options)

    def wait_until_ready(self):
        def list_process_ids():
            self.start()  # It refuses to start while a killed backend is still exiting.
            with suppress(psycopg.OperationalError):
                return self.list_child_ids()

        wait_until(list_process_ids, "PostgreSQL accepts connections")

    def list_child_ids(self):
        with psycopg.connect(self.url) as connection:
            query = "SELECT pid FROM pg_stat_activity WHERE pid <> pg_backend_pid()"
            return [pid for (pid,) in connection.execute(query)]

    def kill(self):
        """Each child has a process group of its own."""
        child_ids = self.list_child_ids()
        super().kill()
        for child_id in child_ids:
            with suppress(ProcessLookupError):
                os.kill(child_id, signal.SIGKILL)

    def shut_down(self):
        """Unlike `kill`, this releases the shared memory."""
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()
