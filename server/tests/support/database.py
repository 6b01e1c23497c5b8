"""Reads the whole database, for tests of what an operation leaves or changes."""

from sqlalchemy import func, select

from soglia.core.database import Base, db


def list_user_tables():
    return [table for table in Base.metadata.sorted_tables if not table.info.get("is_city_data")]


def dump_rows(app):
    """Return each row outside the city data as a `table: values` string."""
    with app.app_context():
        return {
            f"{table.name}: {tuple(row)}"
            for table in list_user_tables()
            for row in db.session.execute(table.select())
        }


def count_rows(app, table_name):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(Base.metadata.tables[table_name]))
