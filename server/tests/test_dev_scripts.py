import runpy
import shutil
import sys
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

import pytest

from tests.support.cli import IMAGE_CONTENT, run_cli, withdraw_release
from tests.support.databases import (
    create_temporary_database,
    drop_database,
    execute_sql,
    format_database_url,
    has_database,
)
from tests.support.server_process import start_server

DEV_DIRECTORY = Path(__file__).parents[2] / "dev"
RUN_SERVER_COMMAND = [sys.executable, str(DEV_DIRECTORY / "run_server.py")]


@pytest.fixture
def missing_database_url(monkeypatch, database_url):
    """A database that does not exist yet, set as DATABASE_URL."""
    url = database_url.set(database=f"voltdeck_tmp_{uuid4().hex}")
    monkeypatch.setenv("DATABASE_URL", format_database_url(url))
    yield url
    drop_database(url)


@pytest.fixture(scope="module")
def temporary_server(tmp_path_factory):
    """A `--temporary` server that found a database from an earlier run."""
    parent_directory = tmp_path_factory.mktemp("firmware")
    with create_temporary_database(f"voltdeck_tmp_{uuid4().hex}") as url:
        execute_sql(url, "CREATE TABLE stale_table ()")
        with start_temporary_server(url, {"FIRMWARE_DIRECTORY": str(parent_directory)}) as client:
            yield SimpleNamespace(
                client=client, database_url=url, firmware_directory=parent_directory / url.database
            )


def prepare_database():
    runpy.run_path(str(DEV_DIRECTORY / "prepare_database.py"), run_name="__main__")


def start_temporary_server(database_url, environment=None):
    name = database_url.database.removeprefix("voltdeck_tmp_")
    return start_server(environment, ["--temporary", name], RUN_SERVER_COMMAND)


def download_latest_image(client):
    release = client.get("/firmware/latest?model=premiumA").json()
    return client.get(release["fileUrl"]).content


def test_prepare_creates_and_migrates_missing_database(missing_database_url, create_client):
    prepare_database()

    assert create_client().get("/health").status_code == 200


@pytest.mark.parametrize("model", ["premiumA", "premiumAPlus", "premiumB"])
def test_prepare_seeds_release_for_premium_model(client, model):
    prepare_database()

    release = client.get("/firmware/latest", params={"model": model}).json()

    assert (release["version"], release["sizeBytes"]) == ("2.4.1", 256 * 1024)


def test_prepare_is_idempotent():
    prepare_database()
    expected_output = run_cli("release", "list").stdout

    prepare_database()

    assert run_cli("release", "list").stdout == expected_output


def test_prepare_restores_deleted_firmware_directory(client, firmware_directory):
    prepare_database()
    shutil.rmtree(firmware_directory)

    prepare_database()

    assert len(download_latest_image(client)) == 256 * 1024


def test_prepare_keeps_seeded_release_withdrawn(client):
    prepare_database()
    withdraw_release()

    prepare_database()

    assert client.get("/firmware/latest?model=premiumA").status_code == 404


def test_server_allows_cross_origin_crash_report(temporary_server):
    preflight_headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type",
    }

    response = temporary_server.client.options("/crash", headers=preflight_headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "*")


def test_temporary_server_serves_release_published_with_cli(
    temporary_server, publish_release, monkeypatch
):
    monkeypatch.setenv("DATABASE_URL", format_database_url(temporary_server.database_url))
    monkeypatch.setenv("FIRMWARE_DIRECTORY", str(temporary_server.firmware_directory))

    publish_release(model="premiumA")

    assert download_latest_image(temporary_server.client) == IMAGE_CONTENT


def test_temporary_server_seeds_no_release(temporary_server):
    response = temporary_server.client.get("/firmware/latest?model=premiumB")

    assert response.json() == {"code": "NO_RELEASE"}


def test_temporary_server_replaces_stale_database(temporary_server):
    query = "SELECT 1 FROM pg_tables WHERE tablename = 'stale_table'"

    assert execute_sql(temporary_server.database_url, query) == []


def test_temporary_server_deletes_its_data_on_sigterm(missing_database_url, firmware_directory):
    with start_temporary_server(missing_database_url):
        assert has_database(missing_database_url)

    assert not has_database(missing_database_url)
    assert list(firmware_directory.iterdir()) == []
