"""The `voltdeck-server` command."""

import json

import typer

from voltdeck_server.api import create_api
from voltdeck_server.console import exit_on_error, run_with_database
from voltdeck_server.crashes import commands as crash_commands
from voltdeck_server.firmware import commands as release_commands
from voltdeck_server.migrations import apply_migrations

app = typer.Typer(
    help="Manage firmware releases and crash reports.",
    no_args_is_help=True,
    add_completion=False,
    rich_markup_mode=None,
    pretty_exceptions_enable=False,
)
app.add_typer(release_commands.app, name="release")
app.add_typer(crash_commands.app, name="crash")


@app.callback()
def install_error_handler(context: typer.Context) -> None:
    context.with_resource(exit_on_error())


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    run_with_database(apply_migrations)
    typer.echo("The database schema is up to date.")


@app.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI document of the HTTP API."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
