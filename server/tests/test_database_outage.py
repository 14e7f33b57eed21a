import asyncio
from contextlib import contextmanager

import pytest
from sqlalchemy import text

from tests.support.cli import IMAGE_CONTENT, IMAGE_SHA256, run_cli
from tests.support.databases import execute_maintenance_sql
from voltdeck_server.console import run_with_database
from voltdeck_server.database import DatabaseUnavailableError

CRASH_REPORT = {"errorText": "TypeError", "appVersion": "1.0.0"}


def terminate_connections(database_url):
    execute_maintenance_sql(
        database_url,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = :name AND usename = current_user",
    )


@contextmanager
def simulate_outage(database_url):
    """Close all connections to the test database and refuse new ones."""
    execute_maintenance_sql(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        terminate_connections(database_url)
        yield
    finally:
        execute_maintenance_sql(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def get_server_messages(caplog):
    return [record.getMessage() for record in caplog.records if "voltdeck" in record.name]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("GET", "/firmware/latest?model=premiumA", None),
        ("POST", "/crash", CRASH_REPORT),
    ],
)
def test_returns_503_during_outage(client, database_url, method, path, body):
    with simulate_outage(database_url):
        response = client.request(method, path, json=body)

    assert (response.status_code, response.json()) == (503, {"code": "DATABASE_UNAVAILABLE"})


def test_serves_firmware_file_during_outage(client, database_url, publish_release):
    publish_release()

    with simulate_outage(database_url):
        assert client.get(f"/firmware/files/{IMAGE_SHA256}.bin").content == IMAGE_CONTENT


def test_recovers_with_first_request_after_outage(client, database_url, publish_release):
    publish_release()
    with simulate_outage(database_url):
        client.get("/firmware/latest?model=premiumA")

    assert client.get("/firmware/latest?model=premiumA").status_code == 200


def test_recovers_when_started_during_outage(create_client, database_url):
    with simulate_outage(database_url):
        client = create_client()

    assert client.get("/health").status_code == 200


def test_replaces_closed_idle_connection_without_failing_request(client, database_url):
    terminate_connections(database_url)

    assert client.get("/health").status_code == 200


def test_reports_connection_loss_during_transaction_as_outage():
    async def terminate_own_connection(database):
        async with database.begin_transaction() as session:
            await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with pytest.raises(DatabaseUnavailableError):
        run_with_database(terminate_own_connection)


def test_returns_503_when_connection_is_refused(unreachable_database, create_client):
    assert create_client().get("/health").status_code == 503


def test_returns_503_when_connection_times_out(unreachable_database, create_client, monkeypatch):
    monkeypatch.setattr("voltdeck_server.database.CONNECT_TIMEOUT_SECONDS", 0.05)
    unreachable_database.listen()

    assert create_client().get("/health").status_code == 503


def test_returns_503_when_query_times_out(client, monkeypatch):
    monkeypatch.setattr("voltdeck_server.database.TRANSACTION_TIMEOUT_SECONDS", 0.1)

    async def post_while_table_is_locked(database):
        async with database.begin_transaction() as session:
            await session.execute(text("LOCK TABLE crash_reports"))
            return await asyncio.to_thread(client.post, "/crash", json=CRASH_REPORT)

    assert run_with_database(post_while_table_is_locked).status_code == 503


def test_returns_503_until_database_is_migrated(unmigrated_database_url, create_client):
    client = create_client()
    assert client.get("/health").status_code == 503

    run_cli("migrate")

    assert client.get("/health").status_code == 200


def test_logs_outage_and_recovery_once(client, database_url, caplog):
    with simulate_outage(database_url):
        client.get("/health")
        client.get("/health")
    client.get("/health")
    client.get("/health")

    outage_message, recovery_message = get_server_messages(caplog)
    assert outage_message.startswith("The database at DATABASE_URL is unavailable: ")
    assert recovery_message == "The database is available again"


def test_logs_unreachable_database_at_startup_in_one_line_without_password(
    unreachable_database, create_client, caplog
):
    create_client()

    [line] = caplog.text.splitlines()
    assert "The database at DATABASE_URL is unavailable" in line
    assert "s3cret" not in line
