from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from soglia.core.database import Base, db


def test_models_match_migrations(app):
    with app.app_context(), db.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
