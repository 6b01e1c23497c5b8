"""Creates the development and test databases, and refuses any that holds other data."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/soglia_dev"
OWNERSHIP_COMMENT = "Disposable Soglia development data"


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL`, or the local default, with `name_suffix` after the database name."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def prepare_database(database_url: str, *, reset: bool = False) -> None:
    """Create the database if it is missing and mark it as disposable; `reset` empties it."""
    _create_missing_database(database_url)
    with _connect_database(database_url) as connection:
        if not _has_rows(connection, "SELECT 1 FROM pg_namespace WHERE nspname = 'soglia_dev'"):
            if _has_rows(connection, "SELECT 1 FROM pg_stat_user_tables"):
                raise SystemExit(
                    f"Database {connection.info.dbname!r} holds tables that the development "
                    "server did not create; set DATABASE_URL to a new or empty database."
                )
            connection.execute("CREATE SCHEMA soglia_dev")
            connection.execute(
                sql.SQL("COMMENT ON SCHEMA soglia_dev IS {}").format(OWNERSHIP_COMMENT)
            )
        if reset:
            connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")


def _create_missing_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    with _connect_database(database_url, database_name="postgres") as connection:
        if _has_rows(connection, "SELECT 1 FROM pg_database WHERE datname = %s", database_name):
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"The PostgreSQL role in DATABASE_URL needs CREATEDB to create {database_name!r}."
            ) from None


def _connect_database(database_url: str, database_name: str | None = None) -> psycopg.Connection:
    try:
        return psycopg.connect(
            database_url, dbname=database_name, autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}; "
            f"start it or set DATABASE_URL ({reason})."
        ) from None


def _has_rows(connection: psycopg.Connection, query: str, *parameters: str) -> bool:
    return connection.execute(query, parameters).fetchone() is not None
