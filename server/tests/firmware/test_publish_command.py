import asyncio
import errno
import json
import stat
from unittest.mock import Mock

import pytest

from tests.support.cli import (
    IMAGE_CONTENT,
    IMAGE_SHA256,
    assert_error_line,
    run_cli,
    withdraw_release,
)
from voltdeck_server.console import run_with_database
from voltdeck_server.firmware import service
from voltdeck_server.firmware.images import FirmwareImage
from voltdeck_server.firmware.schemas import ModelCode
from voltdeck_server.firmware.versions import Version

MAX_IMAGE_BYTES = 4 * 1024 * 1024


@pytest.fixture
def stored_image_path(firmware_directory):
    return firmware_directory / f"{IMAGE_SHA256}.bin"


def fetch_release(client, model="premiumA"):
    return client.get("/firmware/latest", params={"model": model}).json()


@pytest.mark.parametrize("model", ["premiumA", "premiumAPlus", "premiumB"])
def test_publishes_release_for_premium_model(publish_release, model):
    result = publish_release(model=model)

    assert result.exit_code == 0
    assert f"Published {model} 2.4.1: 1024 bytes, sha256 {IMAGE_SHA256}" in result.stdout


def test_reports_that_higher_version_remains_latest(publish_release):
    publish_release("3.0.0")

    assert "Latest release for premiumA: 3.0.0" in publish_release("2.4.1").stdout


@pytest.mark.parametrize("version", ["v2.4.1", "V2.4.1", " 2.4.1 ", "2.4.1\r\n", "v 2.4.1"])
def test_normalizes_version(client, publish_release, version):
    publish_release(version)

    assert fetch_release(client)["version"] == "2.4.1"


@pytest.mark.parametrize(
    "version",
    ["", "2.4", "2.4.1.0", "2.4.1-rc1", "2.04.1", "2,4,1", "2.4.1 0", "2.4.٣", "1000000000.0.0"],
)
def test_rejects_malformed_version(publish_release, version):
    assert_error_line(publish_release(version), f"Invalid version {version!r}")


def test_largest_release_fits_begin_update_command(client, publish_release):
    publish_release("999999999.999999999.999999999", content=bytes(MAX_IMAGE_BYTES))
    release = fetch_release(client)

    fields = {name: release[name] for name in ("version", "sizeBytes", "sha256")}
    command = json.dumps({"op": "beginUpdate", **fields}, separators=(",", ":"))

    assert len(command.encode()) <= 182


def test_rejects_duplicate_version(publish_release):
    publish_release("2.4.1")

    assert_error_line(publish_release("v2.4.1"), "Release premiumA 2.4.1 already exists")


def test_rejects_version_of_withdrawn_release(publish_release):
    publish_release()
    withdraw_release()

    assert_error_line(publish_release(), "already exists")


def test_duplicate_changes_neither_release_nor_files(client, publish_release, stored_image_path):
    publish_release()

    publish_release(content=b"other image")

    assert fetch_release(client)["sha256"] == IMAGE_SHA256
    assert list(stored_image_path.parent.iterdir()) == [stored_image_path]


def test_normalizes_model(client, publish_release):
    publish_release(model=" PremiumAplus ")

    assert fetch_release(client, "premiumAPlus")["version"] == "2.4.1"


def test_rejects_standard_model(publish_release):
    assert_error_line(publish_release(model="standard"), "does not support firmware updates")


def test_rejects_unknown_model(publish_release):
    assert_error_line(publish_release(model="premiumC"), "Unknown model 'premiumC'")


def test_rejects_empty_file(publish_release):
    assert_error_line(publish_release(content=b""), "is empty")


def test_accepts_file_of_4_mib(publish_release):
    assert publish_release(content=bytes(MAX_IMAGE_BYTES)).exit_code == 0


def test_rejects_file_above_4_mib(publish_release):
    assert_error_line(publish_release(content=bytes(MAX_IMAGE_BYTES + 1)), "exceeds 4 MiB")


@pytest.mark.parametrize(
    ("file_name", "expected_cause"), [("missing.bin", "No such file"), (".", "Is a directory")]
)
def test_rejects_unreadable_file(tmp_path, file_name, expected_cause):
    path = tmp_path / file_name
    options = ["--model=premiumA", "--version=2.4.1", "--notes=Notes"]

    assert_error_line(
        run_cli("release", "publish", *options, str(path)), f"{path}: {expected_cause}"
    )


def test_preserves_multi_line_and_non_ascii_notes(client, publish_release):
    notes = '- Größere Reichweite 🛴\n\n- ブレーキ: <b>10\u00a0%</b> "sanfter"'

    publish_release(notes=notes)

    assert fetch_release(client)["notes"] == notes


def test_normalizes_notes_saved_on_windows(client, publish_release):
    publish_release(notes="\ufeffFirst line\r\nSecond line\r\n")

    assert fetch_release(client)["notes"] == "First line\nSecond line"


@pytest.mark.parametrize(
    ("notes", "expected_cause"),
    [
        pytest.param(" \n", "received 0", id="blank"),
        pytest.param("x" * 4001, "received 4001", id="oversized"),
        pytest.param("\x1b[31mRed", r"control character '\x1b'", id="control character"),
        pytest.param("Gr\udcf6sse", "expected UTF-8", id="Latin-1 argument"),
    ],
)
def test_rejects_invalid_notes(publish_release, notes, expected_cause):
    assert_error_line(publish_release(notes=notes), expected_cause)


def test_leaves_no_release_or_file_when_write_fails(
    publish_release, firmware_directory, monkeypatch
):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))

    result = publish_release()

    assert_error_line(result, f"FIRMWARE_DIRECTORY {firmware_directory}: No space left")
    assert run_cli("release", "list").stdout == "No releases.\n"
    assert list(firmware_directory.iterdir()) == []


def test_stores_no_file_while_database_is_down(
    unreachable_database, publish_release, stored_image_path
):
    assert_error_line(publish_release(), "is unavailable")
    assert not stored_image_path.exists()


def test_accepts_one_of_concurrent_publications_of_same_version(client, firmware_directory):
    async def publish_concurrently(database):
        publications = [
            service.publish_release(
                database,
                firmware_directory=firmware_directory,
                model_code=ModelCode.PREMIUM_A,
                version=Version(2, 4, 1),
                notes="Notes",
                image=FirmwareImage(bytes([index])),
            )
            for index in range(5)
        ]
        return await asyncio.gather(*publications, return_exceptions=True)

    results = run_with_database(publish_concurrently)

    assert [type(error) for error in results if error] == [service.DuplicateReleaseError] * 4
    assert [path.stem for path in firmware_directory.iterdir()] == [fetch_release(client)["sha256"]]


def test_stores_image_readable_by_other_users(publish_release, stored_image_path):
    publish_release()

    assert stat.S_IMODE(stored_image_path.stat().st_mode) == 0o644


def test_does_not_rewrite_image_shared_with_another_model(publish_release, stored_image_path):
    publish_release(model="premiumA")
    original_inode = stored_image_path.stat().st_ino

    assert publish_release(model="premiumB").exit_code == 0
    assert stored_image_path.stat().st_ino == original_inode


def test_replaces_corrupt_copy_of_image(publish_release, stored_image_path):
    stored_image_path.parent.mkdir()
    stored_image_path.write_bytes(IMAGE_CONTENT[:10])

    publish_release()

    assert stored_image_path.read_bytes() == IMAGE_CONTENT
