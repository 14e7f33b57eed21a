"""Utilities that the CLI commands share."""

import asyncio
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from typing import TypeVar

from sqlalchemy.exc import DBAPIError

from voltdeck_server.database import Database, format_cause
from voltdeck_server.errors import VoltdeckError
from voltdeck_server.settings import DatabaseSettings

Result = TypeVar("Result")


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Report an expected failure as one line on stderr and exit with status 1."""
    try:
        yield
    except (VoltdeckError, DBAPIError) as error:
        print(f"Error: {format_cause(error)}", file=sys.stderr)
        sys.exit(1)


def run_with_database(operation: Callable[[Database], Awaitable[Result]]) -> Result:
    """Run `operation` on the database at DATABASE_URL and close the connections."""

    async def run_operation() -> Result:
        async with Database(DatabaseSettings.from_environment().database_url) as database:
            return await operation(database)

    return asyncio.run(run_operation())


def escape_control_characters(text: str) -> str:
    """Replace each character that a terminal would interpret or hide with its escape sequence."""
    return "".join(
        character if character.isprintable() else character.encode("unicode_escape").decode()
        for character in text
    )


def format_text_block(text: str) -> str:
    """Escape `text` and indent its lines, so that none can be mistaken for a heading."""
    return "\n".join(f"    {escape_control_characters(line)}" for line in text.split("\n"))


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).strftime("%Y-%m-%d %H:%M UTC")
