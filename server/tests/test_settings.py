import pytest

from tests.support.cli import assert_error_line, run_cli
from tests.support.databases import format_database_url
from voltdeck_server.main import create_app
from voltdeck_server.settings import Settings


@pytest.fixture
def get_startup_error(caplog):
    def start_application():
        with pytest.raises(SystemExit):
            create_app()
        [line] = caplog.text.splitlines()
        return line

    return start_application


def test_cache_ttl_defaults_to_2_seconds():
    assert Settings.from_environment().release_cache_ttl_seconds == 2


@pytest.mark.parametrize("name", ["DATABASE_URL", "FIRMWARE_DIRECTORY"])
def test_required_variable_has_no_default(monkeypatch, get_startup_error, name):
    monkeypatch.delenv(name)

    assert get_startup_error().endswith(f"{name} is not set")


def test_treats_empty_variable_as_unset(monkeypatch, get_startup_error):
    monkeypatch.setenv("FIRMWARE_DIRECTORY", "")

    assert get_startup_error().endswith("FIRMWARE_DIRECTORY is not set")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///voltdeck.db"),
        ("DATABASE_URL", "mysql://voltdeck:s3cret@db.test/voltdeck"),
        ("DATABASE_URL", "voltdeck:s3cret@db.test/voltdeck"),
        ("DATABASE_URL", "postgresql://voltdeck:s3cret/voltdeck"),
        ("DATABASE_URL", "postgresql://voltdeck:p@s3cret@db.test/voltdeck"),
        ("DATABASE_URL", "postgresql://voltdeck:s3cret@db.test:99999/voltdeck"),
        ("DATABASE_URL", "postgresql:///voltdeck:s3cret@db.test/voltdeck"),
        ("PUBLIC_BASE_URL", "cdn.test"),
        ("PUBLIC_BASE_URL", "https://cdn.test/?token=s3cret"),
        ("PUBLIC_BASE_URL", "https://user:s3cret@cdn.test"),
        ("RELEASE_CACHE_TTL_SECONDS", "-1"),
        ("RELEASE_CACHE_TTL_SECONDS", "inf"),
        ("RELEASE_CACHE_TTL_SECONDS", "two"),
    ],
)
def test_names_invalid_variable_without_its_value(monkeypatch, get_startup_error, name, value):
    monkeypatch.setenv(name, value)

    line = get_startup_error()

    assert f"Invalid {name}: " in line
    assert "s3cret" not in line


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+asyncpg"])
def test_accepts_postgresql_scheme(create_client, database_url, scheme):
    client = create_client(DATABASE_URL=format_database_url(database_url.set(drivername=scheme)))

    assert client.get("/health").status_code == 200


def test_accepts_sslmode_parameter(create_client, database_url):
    url = database_url.update_query_dict({"sslmode": "prefer"})

    assert create_client(DATABASE_URL=format_database_url(url)).get("/health").status_code == 200


def test_ignores_whitespace_around_database_url(create_client, database_url):
    client = create_client(DATABASE_URL=f" {format_database_url(database_url)}\r\n")

    assert client.get("/health").status_code == 200


def test_ignores_whitespace_around_firmware_directory(monkeypatch, firmware_directory):
    monkeypatch.setenv("FIRMWARE_DIRECTORY", f" {firmware_directory}\r\n")

    assert Settings.from_environment().firmware_directory == firmware_directory


def test_creates_missing_firmware_directory(create_client, tmp_path):
    create_client(FIRMWARE_DIRECTORY=str(tmp_path / "data" / "firmware"))

    assert (tmp_path / "data" / "firmware").is_dir()


def test_rejects_file_as_firmware_directory(firmware_directory, get_startup_error):
    firmware_directory.touch()

    assert f"Cannot create FIRMWARE_DIRECTORY {firmware_directory}" in get_startup_error()


@pytest.mark.parametrize("command", ["migrate", "release list", "crash list", "crash prune"])
def test_cli_reports_unreachable_database_without_password(unreachable_database, command):
    result = run_cli(*command.split())

    assert_error_line(result, "The database at DATABASE_URL is unavailable")
    assert "s3cret" not in result.stderr


@pytest.mark.parametrize(
    ("url_change", "expected_text"),
    [
        ({"database": "voltdeck_test_missing"}, "voltdeck_test_missing"),
        ({"query": {"sslmode": "always"}}, "sslmode"),
    ],
)
def test_cli_names_wrong_part_of_database_url(monkeypatch, database_url, url_change, expected_text):
    monkeypatch.setenv("DATABASE_URL", format_database_url(database_url.set(**url_change)))

    assert_error_line(run_cli("release", "list"), expected_text)


def test_cli_needs_firmware_directory_only_to_publish(monkeypatch, publish_release):
    monkeypatch.delenv("FIRMWARE_DIRECTORY")

    assert run_cli("release", "list").exit_code == 0
    assert_error_line(publish_release(), "FIRMWARE_DIRECTORY is not set")
