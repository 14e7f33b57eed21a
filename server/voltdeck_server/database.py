"""PostgreSQL connections and the translation of their failures."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import IntEnum
from typing import Self

from sqlalchemy import URL, MetaData, func, select
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from voltdeck_server.errors import VoltdeckError

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 4
# Below the app's 10 s request timeout, so the app receives the 503.
TRANSACTION_TIMEOUT_SECONDS = 5
UNDEFINED_TABLE_SQLSTATE = "42P01"

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={"pk": "pk_%(table_name)s", "ix": "ix_%(column_0_label)s"}
    )


class AdvisoryLock(IntEnum):
    MIGRATION = 0x5644_0001
    CRASH_INSERTION = 0x5644_0002


class DatabaseUnavailableError(VoltdeckError):
    def __init__(self, cause: str) -> None:
        super().__init__(f"The database at DATABASE_URL is unavailable: {cause}")


class Database:
    """A connection pool that connects on demand and replaces broken connections."""

    def __init__(self, url: URL) -> None:
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            # asyncpg accepts libpq parameters such as sslmode only as part of a DSN.
            connect_args={
                "dsn": url.render_as_string(hide_password=False),
                "timeout": CONNECT_TIMEOUT_SECONDS,
            },
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_pre_ping=True,
            hide_parameters=True,
        )

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.engine.dispose()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on success, roll back on failure. An outage raises DatabaseUnavailableError."""
        connection = await self.open_connection()
        try:
            async with AsyncSession(connection, expire_on_commit=False) as session, session.begin():
                yield session
        except OSError as error:
            raise DatabaseUnavailableError(format_cause(error)) from error
        except DBAPIError as error:
            if getattr(error.orig, "sqlstate", None) == UNDEFINED_TABLE_SQLSTATE:
                cause = "a table is missing; run `voltdeck-server migrate`"
                raise DatabaseUnavailableError(cause) from error
            if error.connection_invalidated or isinstance(error, OperationalError):
                raise DatabaseUnavailableError(format_cause(error)) from error
            raise
        finally:
            await connection.close()

    async def open_connection(self) -> AsyncConnection:
        try:
            return await self.engine.connect()
        # asyncpg raises ValueError for an invalid DSN parameter.
        except (DBAPIError, OSError, ValueError) as error:
            raise DatabaseUnavailableError(format_cause(error)) from error


class MonitoredDatabase(Database):
    """The HTTP server's pool: times transactions out and logs each cause of an outage once."""

    def __init__(self, url: URL) -> None:
        super().__init__(url)
        # The pool is not FIFO, so under load it starves waiting requests until they time out.
        # A semaphore admits them in order of arrival.
        self._connection_semaphore = asyncio.Semaphore(POOL_SIZE)
        self._outage_messages: set[str] = set()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        try:
            async with (
                limit_transaction_duration(),
                self._connection_semaphore,
                super().begin_transaction() as session,
            ):
                yield session
        except DatabaseUnavailableError as error:
            if str(error) not in self._outage_messages:
                self._outage_messages.add(str(error))
                logger.error("%s", error)
            raise
        if self._outage_messages:
            self._outage_messages.clear()
            logger.info("The database is available again")


@asynccontextmanager
async def limit_transaction_duration() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(TRANSACTION_TIMEOUT_SECONDS):
            yield
    except TimeoutError as error:
        raise DatabaseUnavailableError(format_cause(error)) from error


async def acquire_advisory_lock(session: AsyncSession, lock: AdvisoryLock) -> None:
    """Wait for `lock`, which all processes share, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(lock.value)))


def format_cause(error: Exception) -> str:
    """Return the first line of the driver's message, without the SQL statement."""
    if isinstance(error, TimeoutError):
        return "timed out"
    return str(error.orig if isinstance(error, DBAPIError) else error).partition("\n")[0]
