import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

import pytest
from sqlalchemy import text

from soglia.core.database import commit_transaction, db
from soglia.homes import service as homes_service
from soglia.homes.schemas import UpdateHomeRequest
from soglia.value_watch import tasks
from tests.support.homes import create_home, list_valuations
from tests.support.value_watch import IN_ZONE_B1, list_alerts

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_blocked_sessions():
    with db.engine.connect() as connection:
        return connection.scalar(COUNT_BLOCKED_SESSIONS)


@contextmanager
def block_runs_on_home(app, home, run_count):
    """Yield the locked home once `run_count` runs wait for it; then commit and let them finish."""
    with ThreadPoolExecutor() as executor, app.app_context():
        locked_home = homes_service.lock_owned_home(UUID(home["ownerId"]), UUID(home["id"]))
        runs = [executor.submit(tasks.revalue_homes) for _ in range(run_count)]
        while count_blocked_sessions() < run_count:
            assert not any(run.done() for run in runs)
            time.sleep(0.01)
        yield locked_home
        commit_transaction()
        for run in runs:
            run.result()


@pytest.fixture
def stale_home(client, import_prices):
    import_prices("2025-2", B1=4000)
    home = create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4400)
    return home


def test_concurrent_runs_write_one_valuation_and_one_alert(app, client, stale_home):
    with block_runs_on_home(app, stale_home, run_count=2):
        pass

    assert (len(list_valuations(client, stale_home)), len(list_alerts(client))) == (2, 1)


def test_concurrent_runs_write_one_first_estimate(app, client, import_prices):
    import_prices("2025-2", B1=None, B2=3000)
    home = create_home(client, **IN_ZONE_B1)
    import_prices("2026-1", B1=4000, B2=3000)

    with block_runs_on_home(app, home, run_count=2):
        pass

    assert len(list_valuations(client, home)) == 1


def test_concurrent_edit_is_not_overwritten(app, client, stale_home):
    with block_runs_on_home(app, stale_home, run_count=1) as home:
        homes_service.update_home(home, UpdateHomeRequest(area_m2=100))

    base_values = [valuation["baseValue"] for valuation in list_valuations(client, stale_home)]
    assert base_values == [440_000, 320_000]
    assert list_alerts(client) == []


def test_concurrently_deleted_home_is_skipped(app, client, stale_home):
    with block_runs_on_home(app, stale_home, run_count=1) as home:
        homes_service.delete_home(home)

    assert list_alerts(client) == []
