"""The `voltdeck-server release` commands."""

from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from voltdeck_server.console import format_text_block, format_timestamp, run_with_database
from voltdeck_server.errors import VoltdeckError
from voltdeck_server.firmware import service
from voltdeck_server.firmware.images import read_image
from voltdeck_server.firmware.models import Release
from voltdeck_server.firmware.notes import parse_notes
from voltdeck_server.firmware.schemas import PREMIUM_MODEL_CODES, ModelCode
from voltdeck_server.firmware.versions import Version, parse_version
from voltdeck_server.settings import Settings

app = typer.Typer(help="Publish, list and withdraw firmware releases.", no_args_is_help=True)

MODEL_CHOICES = ", ".join(PREMIUM_MODEL_CODES)


def parse_model_code(text: str) -> ModelCode:
    """Parse a model code, ignoring case and surrounding whitespace."""
    for model_code in ModelCode:
        if model_code.lower() == text.strip().lower():
            return model_code
    raise VoltdeckError(f"Unknown model {text!r}: expected one of {MODEL_CHOICES}")


MODEL_OPTION = typer.Option(
    "--model", parser=parse_model_code, metavar="MODEL", help=f"One of {MODEL_CHOICES}."
)
VERSION_OPTION = typer.Option(
    "--version", parser=parse_version, metavar="VERSION", help="MAJOR.MINOR.PATCH, such as 2.4.1."
)
NOTES_OPTION = typer.Option(
    "--notes", parser=parse_notes, metavar="TEXT", help="The release notes that riders read."
)


@app.command("publish")
def publish_release(
    model_code: Annotated[ModelCode, MODEL_OPTION],
    version: Annotated[Version, VERSION_OPTION],
    notes: Annotated[str, NOTES_OPTION],
    file: Annotated[Path, typer.Argument(metavar="FILE", help="The image, at most 4 MiB.")],
) -> None:
    """Publish a firmware image for one model."""
    image = read_image(file.absolute())
    run_with_database(
        partial(
            service.publish_release,
            firmware_directory=Settings.from_environment().firmware_directory,
            model_code=model_code,
            version=version,
            notes=notes,
            image=image,
        )
    )
    typer.echo(
        f"Published {model_code} {version}: {len(image.content)} bytes, sha256 {image.sha256}"
    )
    print_latest_version(model_code)


@app.command("list")
def list_releases(model_code: Annotated[ModelCode | None, MODEL_OPTION] = None) -> None:
    """List the releases by model, highest version first."""
    releases = run_with_database(partial(service.list_releases, model_code=model_code))
    typer.echo("\n\n".join(map(format_release, releases)) or "No releases.")


@app.command("withdraw")
def withdraw_release(
    model_code: Annotated[ModelCode, MODEL_OPTION], version: Annotated[Version, VERSION_OPTION]
) -> None:
    """Stop offering a release to riders."""
    run_with_database(partial(service.withdraw_release, model_code=model_code, version=version))
    typer.echo(f"Withdrew {model_code} {version}")
    print_latest_version(model_code)


def print_latest_version(model_code: ModelCode) -> None:
    release = run_with_database(partial(service.find_latest_release, model_code=model_code))
    typer.echo(f"Latest release for {model_code}: {release.version if release else 'none'}")


def format_release(release: Release) -> str:
    fields = [
        f"{release.model_code} {release.version}",
        f"{release.size_bytes} bytes",
        f"published {format_timestamp(release.published_at)}",
    ]
    if release.withdrawn_at is not None:
        fields.append(f"withdrawn {format_timestamp(release.withdrawn_at)}")
    return f"{' | '.join(fields)}\nsha256 {release.sha256}\n{format_text_block(release.notes)}"
