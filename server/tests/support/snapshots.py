"""Restores the rows and files of the test app to an earlier state."""

import shutil
from contextlib import contextmanager

from sqlalchemy import text

from soglia.core.database import Base, db


@contextmanager
def take_snapshot(app, snapshot_directory):
    """Yield a function that restores the current state, except for city data."""
    storage_directory = app.extensions["settings"].storage_directory
    tables = [table for table in Base.metadata.sorted_tables if not table.info.get("is_city_data")]
    copies, deletions, insertions = [], [], []
    for table in tables:
        name = table.name
        columns = ", ".join(f'"{item.name}"' for item in table.columns if item.computed is None)
        copies.append(f"CREATE TABLE snapshot.{name} AS SELECT {columns} FROM {name}")
        deletions.insert(0, f"DELETE FROM {name}")
        insertions.append(
            f"inserted_{name} AS (INSERT INTO {name} ({columns}) OVERRIDING SYSTEM VALUE"
            f" SELECT * FROM snapshot.{name})"
        )

    def restore_snapshot():
        # Foreign keys are checked at the end of a statement, so one statement allows cycles.
        _execute_statements(app, [*deletions, f"WITH {', '.join(insertions)} SELECT 1"])
        shutil.copytree(snapshot_directory, storage_directory, dirs_exist_ok=True)

    # A killed run leaves its schema behind.
    _execute_statements(
        app, ["DROP SCHEMA IF EXISTS snapshot CASCADE", "CREATE SCHEMA snapshot", *copies]
    )
    shutil.copytree(storage_directory, snapshot_directory)
    try:
        yield restore_snapshot
    finally:
        _execute_statements(app, ["DROP SCHEMA snapshot CASCADE"])


def _execute_statements(app, statements):
    with app.app_context():
        db.session.execute(text(";".join(["SET LOCAL synchronous_commit = off", *statements])))
        db.session.commit()
