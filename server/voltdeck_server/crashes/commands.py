"""The `voltdeck-server crash` commands."""

from datetime import timedelta
from functools import partial
from typing import Annotated

import typer

from voltdeck_server.console import (
    escape_control_characters,
    format_text_block,
    format_timestamp,
    run_with_database,
)
from voltdeck_server.crashes import service
from voltdeck_server.crashes.models import Crash

app = typer.Typer(help="Read and delete crash reports.", no_args_is_help=True)


@app.command("list")
def list_crashes(
    limit: Annotated[
        int, typer.Option(min=1, max=service.MAX_CRASH_ROW_COUNT, help="The number to print.")
    ] = 50,
) -> None:
    """List the crash reports, most recently seen first."""
    crashes, row_count = run_with_database(partial(service.list_crashes, limit=limit))
    typer.echo("\n\n".join(map(format_crash, crashes)) or "No crash reports.")
    if row_count > limit:
        typer.echo(f"\nShowing {limit} of {row_count} crash reports. Raise --limit for more.")


@app.command("prune")
def prune_crashes(
    older_than_days: Annotated[
        int,
        typer.Option(min=0, max=36_500, help="Days since the last occurrence; 0 deletes all."),
    ] = 90,
) -> None:
    """Delete the crash reports that have not recurred recently."""
    max_age = timedelta(days=older_than_days)
    deleted_count = run_with_database(partial(service.prune_crashes, max_age=max_age))
    typer.echo(f"Deleted crash reports: {deleted_count}")


def format_crash(crash: Crash) -> str:
    return (
        f"count {crash.occurrence_count}"
        f" | first seen {format_timestamp(crash.first_seen_at)}"
        f" | last seen {format_timestamp(crash.last_seen_at)}"
        f" | app {escape_control_characters(crash.app_version)}"
        f"\n{format_text_block(crash.error_text)}"
    )
