"""Runs the migrations on the database of the current Flask app, in one transaction."""

from alembic import context

from soglia.core.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
