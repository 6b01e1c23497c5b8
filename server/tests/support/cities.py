"""Fixtures that load city data. Its tables are not emptied between tests."""

import pytest
from sqlalchemy import delete, select

from dev.cities import find_city_directories
from dev.sample_rome.reading import read_sample_rome
from soglia.addresses.loading import replace_city_addresses
from soglia.cities.models import City, Zone
from soglia.city_import.storing import store_city
from soglia.core.database import commit_transaction, db
from soglia.homes.models import Home
from soglia.listings.models import Listing
from soglia.points_of_interest.loading import replace_city_points_of_interest


@pytest.hookimpl(trylast=True)
def pytest_collection_modifyitems(items):
    """Run the tests of the full Rome last, because its import replaces the sample."""
    items.sort(key=lambda item: "full_rome" in item.fixturenames)


def require_city_directory(name):
    directories = {directory.name: directory for directory in find_city_directories()}
    if name not in directories:
        pytest.skip(f"CITY_DATA_DIRECTORY has no {name} directory")
    return directories[name]


def run_import_command(app, directory):
    arguments = ["import-city", str(directory)]
    return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)


@pytest.fixture(scope="session")
def sample_rome(migrated_app):
    with migrated_app.app_context():
        store_city(read_sample_rome(), print)
        commit_transaction()


@pytest.fixture(scope="session")
def full_rome(migrated_app, sample_rome):
    """The official Rome, imported over the sample."""
    result = run_import_command(migrated_app, require_city_directory("rome"))
    assert result.exit_code == 0, result.output


@pytest.fixture
def import_city(app):
    """Return a function that runs `import-city`. New cities are deleted after the test."""
    with app.app_context():
        initial_ids = db.session.scalars(select(City.id)).all()
    yield lambda directory: run_import_command(app, directory)
    with app.app_context():
        db.session.execute(delete(Listing))
        db.session.execute(delete(Home))
        for city_id in db.session.scalars(select(City.id).where(City.id.not_in(initial_ids))).all():
            replace_city_addresses(city_id, [])
            replace_city_points_of_interest(city_id, [])
            db.session.execute(delete(Zone).where(Zone.city_id == city_id))
            db.session.execute(delete(City).where(City.id == city_id))
        commit_transaction()
