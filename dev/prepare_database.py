"""Creates, migrates and seeds the development database. Safe to run repeatedly."""

import hashlib
import os
from contextlib import suppress
from pathlib import Path

from tests.support.databases import DEFAULT_DATABASE_URL, create_database, migrate_database
from voltdeck_server.console import exit_on_error, run_with_database
from voltdeck_server.database import Database
from voltdeck_server.firmware.images import FirmwareImage, store_image
from voltdeck_server.firmware.schemas import PREMIUM_MODEL_CODES
from voltdeck_server.firmware.service import DuplicateReleaseError, publish_release
from voltdeck_server.firmware.versions import Version
from voltdeck_server.settings import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": DEFAULT_DATABASE_URL,
    "FIRMWARE_DIRECTORY": str(Path(__file__).resolve().with_name(".firmware")),
}
SAMPLE_VERSION = Version(2, 4, 1)
SAMPLE_IMAGE_BYTES = 256 * 1024
SAMPLE_NOTES = "Smoother brake curve"


def load_development_settings() -> Settings:
    """Set the environment variables that are missing to their defaults, and read them."""
    for name, default_value in DEFAULT_ENVIRONMENT.items():
        os.environ[name] = os.environ.get(name) or default_value
    return Settings.from_environment()


async def seed_releases(database: Database, firmware_directory: Path) -> None:
    for model_code in PREMIUM_MODEL_CODES:
        seed = f"{model_code} {SAMPLE_VERSION}".encode()
        image = FirmwareImage(hashlib.shake_256(seed).digest(SAMPLE_IMAGE_BYTES))
        # A second clone shares the database but has its own firmware directory.
        store_image(firmware_directory, image)
        with suppress(DuplicateReleaseError):
            await publish_release(
                database,
                firmware_directory=firmware_directory,
                model_code=model_code,
                version=SAMPLE_VERSION,
                notes=SAMPLE_NOTES,
                image=image,
            )


def prepare_database(settings: Settings) -> None:
    create_database(settings.database_url)
    migrate_database(settings.database_url)
    run_with_database(lambda database: seed_releases(database, settings.firmware_directory))


if __name__ == "__main__":
    with exit_on_error():
        prepare_database(load_development_settings())
    print("The development database is ready.")
