"""Request dependencies that all domains share. The lifespan in `main` provides their state."""

from typing import Annotated

from fastapi import Depends, Request

from voltdeck_server.database import Database


# FastAPI would run a synchronous dependency in a worker thread.
async def get_database(request: Request) -> Database:
    database: Database = request.state.database
    return database


DatabaseDependency = Annotated[Database, Depends(get_database)]
