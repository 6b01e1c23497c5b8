"""Configures, reads and empties the whole test database."""

from functools import cache

import psycopg
from psycopg import sql
from sqlalchemy import func, select

from soglia.core.database import Base, db


def disable_synchronous_commit(database_url):
    with psycopg.connect(database_url) as connection:
        statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        connection.execute(statement.format(sql.Identifier(connection.info.dbname)))


def list_user_tables():
    return [table for table in Base.metadata.sorted_tables if not table.info.get("is_city_data")]


@cache
def build_delete_script():
    return ";".join(f'DELETE FROM "{table.name}"' for table in reversed(list_user_tables()))


def delete_user_rows():
    db.session.connection().exec_driver_sql(build_delete_script())
    db.session.commit()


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
