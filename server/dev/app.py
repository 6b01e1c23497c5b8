"""Builds the app with its development stand-ins: `flask --app dev.app <command>`."""

from flask import Flask
from flask_cors import CORS

import soglia.app
from dev import coins, job_failures, sign_in_codes, storage_search, trust, value_changes
from dev.databases import get_database_url
from dev.demo import routes as demo_routes
from dev.stand_ins import LoggingCodeSender, LoggingMailer, StandInBilling, ThreadJobQueue
from soglia.ai_engine import LocalAiEngine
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
        # Every end-to-end flow signs in from the same address.
        hourly_codes_per_client_address=10_000,
        requests_per_minute=100_000,
    )
    sent_codes = sign_in_codes.SentCodeStore()
    job_queue = job_failures.FailureInjectingJobQueue(ThreadJobQueue())
    services = soglia.app.Services(
        mailer=LoggingMailer(sent_codes),
        code_sender=LoggingCodeSender(sent_codes),
        ai_engine=LocalAiEngine(),
        billing=StandInBilling(),
        job_queue=job_queue,
        socket_async_mode="threading",
    )
    app = soglia.app.create_app(settings, services)
    app.register_blueprint(sign_in_codes.create_blueprint(sent_codes))
    app.register_blueprint(value_changes.blueprint)
    app.register_blueprint(coins.blueprint)
    app.register_blueprint(trust.blueprint)
    app.register_blueprint(storage_search.blueprint)
    app.register_blueprint(demo_routes.blueprint)
    app.register_blueprint(job_failures.create_blueprint(job_queue))
    # Only the browser preview is subject to CORS.
    CORS(app, expose_headers=[REQUEST_ID_HEADER, "Retry-After"], max_age=3600)
    return app
