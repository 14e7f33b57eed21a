"""Runs the server for a phone on the LAN and for the browser preview."""

import argparse
import os
import re
import shutil
import signal

import uvicorn
from starlette.middleware.cors import CORSMiddleware

from prepare_database import load_development_settings, prepare_database
from tests.support.databases import create_temporary_database, format_database_url, migrate_database
from voltdeck_server.console import exit_on_error
from voltdeck_server.main import create_app
from voltdeck_server.settings import Settings


def run_server(host: str, port: int) -> None:
    def create_cors_app() -> CORSMiddleware:
        # The browser preview has another origin. The API has no credentials to protect.
        return CORSMiddleware(
            create_app(), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
        )

    uvicorn.run(create_cors_app, factory=True, host=host, port=port)


def run_temporary_server(settings: Settings, database_name: str, port: int) -> None:
    firmware_directory = settings.firmware_directory / database_name
    shutil.rmtree(firmware_directory, ignore_errors=True)
    # The default SIGTERM handler would end the process before the cleanup.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with create_temporary_database(database_name) as database_url:
        migrate_database(database_url)
        os.environ["DATABASE_URL"] = format_database_url(database_url)
        os.environ["FIRMWARE_DIRECTORY"] = str(firmware_directory)
        try:
            run_server("127.0.0.1", port)
        finally:
            shutil.rmtree(firmware_directory, ignore_errors=True)


def parse_temporary_name(name: str) -> str:
    if not re.fullmatch(r"[a-z0-9_]{1,40}", name):
        raise argparse.ArgumentTypeError(
            "expected 1 to 40 lowercase letters, digits or underscores"
        )
    # The prefix keeps the option from dropping a database that it did not create.
    return f"voltdeck_tmp_{name}"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        metavar="NAME",
        type=parse_temporary_name,
        help="serve the empty database voltdeck_tmp_NAME on loopback, and drop it on exit",
    )
    arguments = parser.parse_args()
    settings = load_development_settings()
    if arguments.temporary:
        run_temporary_server(settings, arguments.temporary, arguments.port)
    else:
        prepare_database(settings)
        run_server("0.0.0.0", arguments.port)


if __name__ == "__main__":
    with exit_on_error():
        main()
