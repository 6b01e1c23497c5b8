"""Builds the app with its development stand-ins: `flask --app dev.app <command>`."""

from flask import Flask
from flask_cors import CORS

import soglia.app
from dev.databases import get_database_url
from dev.stand_ins import LoggingMailer, ThreadJobQueue
from soglia.core.headers import REQUEST_ID_HEADER
from soglia.core.paths import SERVER_DIRECTORY
from soglia.core.settings import Settings


def create_app(database_suffix: str = "") -> Flask:
    """`database_suffix` selects a separate database and storage directory."""
    settings = Settings(
        database_url=get_database_url(database_suffix),
        secret_key="development-only-secret-key-0123456789",
        storage_directory=SERVER_DIRECTORY / ".storage" / f"dev{database_suffix}",
        redis_url=None,
    )
    services = soglia.app.Services(
        mailer=LoggingMailer(),
        job_queue=ThreadJobQueue(),
        socket_async_mode="threading",
    )
    app = soglia.app.create_app(settings, services)
    # Only the browser preview is subject to CORS.
    CORS(app, expose_headers=[REQUEST_ID_HEADER, "Retry-After"], max_age=3600)
    return app
