"""The entry point: `uvicorn voltdeck_server.main:create_app --factory`."""

import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial

from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from voltdeck_server.api import create_api
from voltdeck_server.database import DatabaseUnavailableError, MonitoredDatabase
from voltdeck_server.errors import VoltdeckError
from voltdeck_server.firmware.cache import ReleaseCache
from voltdeck_server.firmware.downloads import DOWNLOAD_PATH, FirmwareFiles
from voltdeck_server.firmware.images import create_firmware_directory
from voltdeck_server.firmware.service import find_latest_release
from voltdeck_server.health import check_database
from voltdeck_server.logs import configure_logging
from voltdeck_server.settings import Settings

logger = logging.getLogger(__name__)


@asynccontextmanager
async def provide_state(settings: Settings, _app: FastAPI) -> AsyncIterator[dict[str, object]]:
    async with MonitoredDatabase(settings.database_url) as database:
        # Logs a wrong DATABASE_URL at once. The server still starts: the failure may be an outage.
        with suppress(DatabaseUnavailableError):
            await check_database(database)
        release_cache = ReleaseCache(
            partial(find_latest_release, database), settings.release_cache_ttl_seconds
        )
        yield {"settings": settings, "database": database, "release_cache": release_cache}


def create_app() -> FastAPI:
    """Create the application from the environment, or log the invalid setting and exit."""
    configure_logging()
    try:
        settings = Settings.from_environment()
        create_firmware_directory(settings.firmware_directory)
    except VoltdeckError as error:
        logger.error("%s", error)
        # uvicorn restarts a worker that exits with any other status.
        sys.exit(STARTUP_FAILURE)
    app = create_api(lifespan=partial(provide_state, settings))
    app.mount(DOWNLOAD_PATH, FirmwareFiles(directory=settings.firmware_directory))
    return app
