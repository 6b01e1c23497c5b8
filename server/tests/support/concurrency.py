"""Runs requests at the same moment."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, arguments):
    """Call `function` once per argument, each on its own thread, and return the results."""
    barrier = Barrier(len(arguments))

    def call_function(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
