import subprocess
import sys
from threading import Event

import gevent
import pytest

from soglia.core import thread_pool
from soglia.core.thread_pool import run_in_thread_pool

TIMEOUT_SECONDS = 10


@pytest.fixture(autouse=True)
def assume_gevent_worker(monkeypatch):
    monkeypatch.setattr(thread_pool, "is_module_patched", lambda _module_name: True)


def test_other_greenlets_run_during_a_blocking_call():
    event = Event()
    gevent.spawn(event.set)

    assert run_in_thread_pool(lambda: event.wait(TIMEOUT_SECONDS))


def test_error_reaches_the_caller_without_a_printed_traceback(capfd):
    with pytest.raises(ValueError, match="invalid literal"):
        run_in_thread_pool(lambda: int("x"))

    assert capfd.readouterr().err == ""


def test_lock_is_native_in_a_patched_process():
    script = (
        "from gevent import monkey; monkey.patch_all();"
        "from soglia.core.thread_pool import create_native_lock;"
        "print(type(create_native_lock()).__module__)"
    )

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "_thread\n"
