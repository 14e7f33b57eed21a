import socket
from contextlib import ExitStack
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.support.cli import IMAGE_CONTENT, run_cli
from tests.support.databases import (
    create_temporary_database,
    execute_sql,
    format_database_url,
    migrate_database,
)
from voltdeck_server.main import create_app

# The server does not depend on dev/, so its tests also run in a checkout without that directory.
collect_ignore = [] if (Path(__file__).parents[2] / "dev").exists() else ["test_dev_scripts.py"]


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(f"voltdeck_test_{uuid4().hex}") as url:
        migrate_database(url)
        yield url


@pytest.fixture
def firmware_directory(tmp_path):
    return tmp_path / "firmware"


@pytest.fixture(autouse=True)
def reset_environment(monkeypatch, database_url, firmware_directory):
    execute_sql(
        database_url, "WITH releases AS (DELETE FROM firmware_releases) DELETE FROM crash_reports"
    )
    monkeypatch.setenv("DATABASE_URL", format_database_url(database_url))
    monkeypatch.setenv("FIRMWARE_DIRECTORY", str(firmware_directory))
    monkeypatch.delenv("PUBLIC_BASE_URL", raising=False)
    monkeypatch.delenv("RELEASE_CACHE_TTL_SECONDS", raising=False)


@pytest.fixture
def unmigrated_database_url(monkeypatch):
    """A database without tables, set as DATABASE_URL."""
    with create_temporary_database(f"voltdeck_test_{uuid4().hex}") as url:
        monkeypatch.setenv("DATABASE_URL", format_database_url(url))
        yield url


@pytest.fixture
def unreachable_database(monkeypatch):
    """A loopback socket that refuses connections, set as DATABASE_URL with password "s3cret"."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        port = bound_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://voltdeck:s3cret@127.0.0.1:{port}/test")
        yield bound_socket


@pytest.fixture
def create_client(monkeypatch):
    """A function that starts the application with additional environment variables."""
    with ExitStack() as exit_stack:

        def start_application(**environment):
            for name, value in environment.items():
                monkeypatch.setenv(name, value)
            return exit_stack.enter_context(TestClient(create_app()))

        yield start_application


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def publish_release(tmp_path):
    """A function that runs `release publish` and returns its result."""

    def run_publish_command(
        version="2.4.1", model="premiumA", notes="Smoother brake curve", content=IMAGE_CONTENT
    ):
        image_path = tmp_path / "firmware image.bin"
        image_path.write_bytes(content)
        options = ["--model", model, "--version", version, "--notes", notes]
        return run_cli("release", "publish", *options, str(image_path))

    return run_publish_command
