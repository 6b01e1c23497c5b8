"""Gunicorn reads this file from the working directory.

Do not set `preload_app`: psycopg detects gevent at import, and blocks the worker without it.
"""

worker_class = "gevent"
