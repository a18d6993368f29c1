"""Creates, migrates and drops development and test databases."""

import shutil
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Any
from unittest.mock import patch
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import ClauseElement, Connection, Engine, NullPool, create_engine, event, make_url, text
from sqlmodel import SQLModel

from dev.settings import SERVER_DIRECTORY, get_data_directory, get_database_url
from kickstand.core.database import parse_database_url
from kickstand.core.guest_pool import GuestPool


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is absent, and apply the migrations up to `revision`."""
    name = str(parse_database_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(text("SELECT true FROM pg_database WHERE datname = :name"), {"name": name}):
            connection.exec_driver_sql(f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}")
    command.upgrade(build_alembic_config(database_url), revision)


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with _connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        # WITH (FORCE) fails for a non-superuser whenever an autovacuum worker is connected.
        terminate_connections(connection, name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name}")
    shutil.rmtree(get_data_directory(database_url))


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server at DATABASE_URL, and drop it afterwards."""
    url = make_url(get_database_url()).set(database=f"kickstand_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url, revision)
        yield database_url
    finally:
        drop_database(database_url)


def terminate_connections(connection: Connection, database_name: str) -> None:
    """End every client connection to `database_name`, except `connection`, and wait for each to exit."""
    statement = text("""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
        WHERE datname = :name AND backend_type = 'client backend' AND pid <> pg_backend_pid()
    """)
    connection.execute(statement, {"name": database_name})


def delete_all_rows(connection: Connection) -> None:
    """Empty every table in one round trip. On tables this small, DELETE is faster than TRUNCATE."""
    tables = reversed(SQLModel.metadata.sorted_tables)
    connection.exec_driver_sql(";".join(f"DELETE FROM {table.name}" for table in tables))  # noqa: S608 - model names


def disable_synchronous_commit(connection: Connection) -> None:
    """Let `connection` and later ones commit without a disk flush. A test database need not survive a crash."""
    quoted_name = connection.dialect.identifier_preparer.quote(str(connection.engine.url.database))
    connection.exec_driver_sql(f"ALTER DATABASE {quoted_name} SET synchronous_commit = off")
    connection.exec_driver_sql("SET synchronous_commit = off")


@contextmanager
def record_statements() -> Iterator[list[object]]:
    """Collect the SQL statements that any engine or guest pool executes inside the block."""
    statements: list[object] = []

    def record_statement(**arguments: object) -> None:
        statements.append(arguments["statement"])

    fetch_rows = GuestPool.fetch_rows

    async def record_and_fetch_rows(
        pool: GuestPool, statement: ClauseElement, parameters: Mapping[str, object] | None = None
    ) -> list[Any]:
        statements.append(statement)
        return await fetch_rows(pool, statement, parameters)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        with patch.object(GuestPool, "fetch_rows", record_and_fetch_rows):
            yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


def connect_as_owner(database_url: str) -> Connection:
    """Open an autocommit connection that keeps the URL's own role, and so bypasses the row rules."""
    return create_engine(parse_database_url(database_url), poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


def _connect_to_maintenance_database(database_url: str) -> Connection:
    return connect_as_owner(make_url(database_url).set(database="postgres").render_as_string(hide_password=False))
