"""Creates and drops the databases of the tests, the development server and the benchmark."""

import asyncio
import os
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from sqlalchemy import URL, RowMapping, text

from voltdeck_server.database import Database
from voltdeck_server.migrations import apply_migrations
from voltdeck_server.settings import parse_database_url

# Without a host and a user, the URL means the local server and the current user.
DEFAULT_DATABASE_URL = "postgresql:///voltdeck_dev"
MAINTENANCE_DATABASE_NAME = "postgres"


def get_database_url(database_name: str | None = None) -> URL:
    """Return DATABASE_URL or its default, optionally for another database on the same server."""
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name)


def format_database_url(url: URL) -> str:
    return url.render_as_string(hide_password=False)


def execute_sql(url: URL, statement: str, **parameters: object) -> Sequence[RowMapping]:
    """Execute `statement` outside a transaction and return its rows."""

    async def execute_statement() -> Sequence[RowMapping]:
        async with Database(url) as database, database.begin_transaction() as session:
            connection = await session.connection(
                execution_options={"isolation_level": "AUTOCOMMIT"}
            )
            result = await connection.execute(text(statement), parameters)
            return result.mappings().all() if result.returns_rows else []

    return asyncio.run(execute_statement())


def execute_maintenance_sql(url: URL, statement: str) -> Sequence[RowMapping]:
    """Execute `statement` from another database. `{name}` and `:name` are the database of `url`."""
    identifier = '"' + str(url.database).replace('"', '""') + '"'
    maintenance_url = url.set(database=MAINTENANCE_DATABASE_NAME)
    return execute_sql(maintenance_url, statement.format(name=identifier), name=url.database)


def has_database(url: URL) -> bool:
    return bool(execute_maintenance_sql(url, "SELECT 1 FROM pg_database WHERE datname = :name"))


def create_database(url: URL) -> None:
    """Create the database of `url` unless it exists."""
    if not has_database(url):
        execute_maintenance_sql(url, "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")


def drop_database(url: URL) -> None:
    execute_maintenance_sql(url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def migrate_database(url: URL) -> None:
    async def run_migrations() -> None:
        async with Database(url) as database:
            await apply_migrations(database)

    asyncio.run(run_migrations())


@contextmanager
def create_temporary_database(database_name: str) -> Iterator[URL]:
    """Create an empty database, replacing one with the same name, and drop it on exit."""
    url = get_database_url(database_name)
    drop_database(url)
    try:
        create_database(url)
        yield url
    finally:
        drop_database(url)
