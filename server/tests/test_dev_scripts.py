import runpy
import shutil
import sys
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.cli import IMAGE_CONTENT, run_cli, withdraw_release
from tests.support.databases import drop_database, format_database_url, has_database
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


def prepare_database():
    runpy.run_path(str(DEV_DIRECTORY / "prepare_database.py"), run_name="__main__")


def start_temporary_server(database_url):
    name = database_url.database.removeprefix("voltdeck_tmp_")
    return start_server(command=RUN_SERVER_COMMAND, arguments=["--temporary", name])


def download_latest_image(client, model="premiumA"):
    release = client.get("/firmware/latest", params={"model": model}).json()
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


def test_server_allows_cross_origin_crash_report(missing_database_url):
    preflight_headers = {
        "Origin": "http://localhost:8081",
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "content-type",
    }

    with start_temporary_server(missing_database_url) as client:
        response = client.options("/crash", headers=preflight_headers)

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (200, "*")


def test_temporary_server_serves_release_published_with_cli(
    missing_database_url, firmware_directory, publish_release, monkeypatch
):
    temporary_directory = firmware_directory / missing_database_url.database

    with start_temporary_server(missing_database_url) as client:
        monkeypatch.setenv("FIRMWARE_DIRECTORY", str(temporary_directory))
        publish_release()

        assert download_latest_image(client) == IMAGE_CONTENT


def test_temporary_server_replaces_leftover_database(missing_database_url):
    prepare_database()

    with start_temporary_server(missing_database_url) as client:
        assert client.get("/firmware/latest?model=premiumA").json() == {"code": "NO_RELEASE"}


def test_temporary_server_deletes_its_data_on_sigterm(missing_database_url, firmware_directory):
    with start_temporary_server(missing_database_url):
        assert has_database(missing_database_url)

    assert not has_database(missing_database_url)
    assert list(firmware_directory.iterdir()) == []
