"""The Alembic environment, for both `voltdeck-server migrate` and the `alembic` command."""

from alembic import context
from sqlalchemy.orm import Session

# Importing the models registers their tables in Base.metadata.
import voltdeck_server.crashes.models
import voltdeck_server.firmware.models  # noqa: F401
from voltdeck_server.console import exit_on_error, run_with_database
from voltdeck_server.database import Base, Database


def run_migrations(session: Session) -> None:
    context.configure(
        connection=session.connection(), target_metadata=Base.metadata, compare_server_default=True
    )
    context.run_migrations()


async def run_migrations_in_transaction(database: Database) -> None:
    async with database.begin_transaction() as session:
        await session.run_sync(run_migrations)


if "session" in context.config.attributes:
    run_migrations(context.config.attributes["session"])
else:
    with exit_on_error():
        run_with_database(run_migrations_in_transaction)
