"""Alembic migrations. They are inside the package so that an installed server can run them."""

from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from sqlalchemy.orm import Session

from voltdeck_server.database import AdvisoryLock, Database, acquire_advisory_lock
from voltdeck_server.errors import VoltdeckError


def create_alembic_config(session: Session) -> Config:
    """Create a configuration whose commands run in the transaction of `session`."""
    config = Config(attributes={"session": session})
    config.set_main_option("script_location", "voltdeck_server:migrations")
    return config


async def apply_migrations(database: Database) -> None:
    """Apply all pending migrations in one transaction. Concurrent calls run in sequence."""
    async with database.begin_transaction() as session:
        await acquire_advisory_lock(session, AdvisoryLock.MIGRATION)
        await session.run_sync(upgrade_schema)


def upgrade_schema(session: Session) -> None:
    try:
        command.upgrade(create_alembic_config(session), "head")
    except CommandError as error:
        raise VoltdeckError(f"Cannot migrate the database: {error}") from error
