"""The readiness check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from voltdeck_server.database import Database
from voltdeck_server.dependencies import DatabaseDependency
from voltdeck_server.schemas import DATABASE_UNAVAILABLE_RESPONSES, Schema

router = APIRouter(tags=["health"], responses=DATABASE_UNAVAILABLE_RESPONSES)


class Health(Schema):
    status: Literal["ok"]


async def check_database(database: Database) -> None:
    """Raise DatabaseUnavailableError if the database is unreachable or was never migrated."""
    async with database.begin_transaction() as session:
        await session.execute(text("SELECT version_num FROM alembic_version"))


@router.get("/health", operation_id="getHealth", response_description="The server is ready.")
async def get_health(database: DatabaseDependency) -> Health:
    """Report whether the server can query its database."""
    await check_database(database)
    return Health(status="ok")
