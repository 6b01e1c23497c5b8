"""The app under test, on a migrated PostgreSQL database of its own."""

from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from flask_jwt_extended import create_access_token
from flask_migrate import upgrade
from sqlalchemy import event

from dev.databases import get_database_url, prepare_database
from soglia.accounts.models import Device, User
from soglia.app import Services, create_app
from soglia.coins.ledger import record_transaction
from soglia.coins.models import CoinReason
from soglia.core.database import db
from soglia.core.rate_limits import RequestLimiter
from soglia.core.settings import Settings
from tests.support.database import delete_user_rows, disable_synchronous_commit
from tests.support.fakes import (
    FakeAiEngine,
    FakeBilling,
    InlineJobQueue,
    OutboxCodeSender,
    OutboxMailer,
)

pytest_plugins = [
    "tests.support.cities",
    "tests.support.listings",
    "tests.support.populated_account",
]


def pytest_itemcollected(item):
    """Run the tests that share expensive data on one xdist worker, which then loads it once."""
    if "full_rome" in item.fixturenames:
        group_name = "full_rome"
    else:
        group_name = item.path.relative_to(Path(__file__).parent).parts[0]
    item.add_marker(pytest.mark.xdist_group(group_name))


def create_fake_services():
    return Services(
        mailer=OutboxMailer(),
        code_sender=OutboxCodeSender(),
        ai_engine=FakeAiEngine(),
        billing=FakeBilling(),
        job_queue=InlineJobQueue(),
        socket_async_mode="threading",
    )


@pytest.fixture(scope="session")
def database_url(worker_id):
    url = get_database_url("_test" if worker_id == "master" else f"_test_{worker_id}")
    prepare_database(url)
    disable_synchronous_commit(url)
    return url


@pytest.fixture(scope="session")
def migrated_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key="test-secret-key-0123456789-0123456789",
        storage_directory=tmp_path_factory.mktemp("storage"),
        redis_url=None,
    )
    prepare_database(settings.database_url, reset=True)
    app = create_app(settings, create_fake_services())
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def app(migrated_app, tmp_path):
    """The app with new fakes and empty storage; only city data outlives the test."""
    migrated_app.extensions["services"] = create_fake_services()
    migrated_app.extensions["request_limiter"] = RequestLimiter(redis_url=None)
    migrated_app.extensions["settings"].storage_directory = tmp_path / "storage"
    yield migrated_app
    with migrated_app.app_context():
        delete_user_rows()


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a factory of test clients, each signed in as a new user with id `client.user_id`."""

    def create_signed_in_client(coin_count=5, **user_fields):
        client = app.test_client()
        with app.app_context():
            user = User(**{"email": f"{uuid4().hex}@example.com", **user_fields})
            db.session.add(user)
            db.session.flush()
            if coin_count:
                record_transaction(user.id, coin_count, CoinReason.WELCOME)
            device = Device(user_id=user.id)
            db.session.add(device)
            db.session.commit()
            client.access_token = create_access_token(str(device.id), expires_delta=False)
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.access_token}"
        client.user_id = user.id
        return client

    return create_signed_in_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def record_queries(app):
    """Return a context manager that yields the SQL statements executed inside it."""
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_details):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record_statements
