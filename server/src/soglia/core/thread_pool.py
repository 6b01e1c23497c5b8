"""Runs CPU-bound work outside gevent's event loop, which serves every request and socket."""

from collections.abc import Callable
from contextlib import AbstractContextManager
from functools import cache
from typing import TypeVar

from gevent.monkey import get_original, is_module_patched
from gevent.threadpool import ThreadPool

ResultT = TypeVar("ResultT")

THREAD_COUNT = 2
"""Bounds memory too: decoding the largest accepted image takes hundreds of megabytes."""


def run_in_thread_pool(function: Callable[[], ResultT]) -> ResultT:
    """Return `function()`, suspending only the calling greenlet. Without gevent, call it directly.

    `function` has no Flask context and must not use the database. It must not wait for a
    `threading` lock either: see `create_native_lock`.
    """
    if not is_module_patched("socket"):
        return function()
    outcome: ResultT | Exception = _get_thread_pool().apply(_capture_error, (function,))
    if isinstance(outcome, Exception):
        raise outcome
    return outcome


def create_native_lock() -> AbstractContextManager[bool]:
    """Return a lock for pool threads. gevent's `threading.Lock` can leave one waiting forever."""
    lock: AbstractContextManager[bool] = get_original("_thread", "allocate_lock")()
    return lock


def _capture_error(function: Callable[[], ResultT]) -> ResultT | Exception:
    """gevent prints the traceback of any exception that leaves a pool thread, even a refusal."""
    try:
        return function()
    except Exception as error:
        return error


@cache
def _get_thread_pool() -> ThreadPool:
    """The hub's own pool resolves host names, which must not queue behind an image."""
    return ThreadPool(THREAD_COUNT)
