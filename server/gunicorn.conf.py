"""Gunicorn reads this file from the working directory.

Do not set `preload_app`: psycopg detects gevent at import, and blocks the worker without it.
"""

import resource

from gunicorn.http.message import Request

worker_class = "gevent"
# Each open socket counts. At the limit, which defaults to 1,000, a worker accepts no request.
worker_connections = 5000

FILE_DESCRIPTORS_PER_CONNECTION = 2
# Above the largest accepted upload, whose client must get to read a 401 or a 429.
MAX_DRAINED_BYTES = 64 * 1024 * 1024


def on_starting(server: object) -> None:
    """Raise the soft limit on file descriptors, often 1,024, as far as the hard limit allows."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = worker_connections * FILE_DESCRIPTORS_PER_CONNECTION
    if hard_limit != resource.RLIM_INFINITY:
        required_limit = min(required_limit, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def pre_request(worker: object, request: Request) -> None:
    """Close the connection after a body of unknown or excessive length.

    To reuse a connection, gunicorn reads all of a refused body, blocking the event loop meanwhile.
    """
    headers = dict(request.headers)
    if "TRANSFER-ENCODING" in headers or int(headers.get("CONTENT-LENGTH", 0)) > MAX_DRAINED_BYTES:
        request.force_close()
