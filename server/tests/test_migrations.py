import asyncio
import subprocess
import sys
from pathlib import Path

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tests.support.cli import assert_error_line, run_cli
from tests.support.databases import execute_sql, format_database_url
from voltdeck_server.console import run_with_database
from voltdeck_server.database import AdvisoryLock, Base, acquire_advisory_lock
from voltdeck_server.migrations import create_alembic_config

CLI_PATH = Path(sys.executable).with_name("voltdeck-server")


def run_with_session(operation):
    async def run_operation(database):
        async with database.begin_transaction() as session:
            return await session.run_sync(operation)

    return run_with_database(run_operation)


def get_table_names(database_url):
    rows = execute_sql(database_url, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    return {row["tablename"] for row in rows} - {"alembic_version"}


def get_index_definitions(database_url):
    return execute_sql(
        database_url,
        "SELECT indexdef FROM pg_indexes"
        " WHERE schemaname = 'public' AND tablename <> 'alembic_version' ORDER BY indexname",
    )


def test_migrations_match_models():
    def compare_schemas(session):
        options = {"compare_server_default": True}
        context = MigrationContext.configure(session.connection(), opts=options)
        return compare_metadata(context, Base.metadata)

    assert run_with_session(compare_schemas) == []


# Alembic's comparison ignores primary keys and index predicates.
def test_migrated_indexes_match_models(database_url, unmigrated_database_url):
    run_with_session(lambda session: Base.metadata.create_all(session.connection()))

    assert get_index_definitions(database_url) == get_index_definitions(unmigrated_database_url)


def test_migrate_creates_tables(unmigrated_database_url):
    assert run_cli("migrate").exit_code == 0
    assert get_table_names(unmigrated_database_url) == {"firmware_releases", "crash_reports"}


def test_migrate_keeps_data_of_current_database(publish_release):
    publish_release()

    assert run_cli("migrate").exit_code == 0
    assert "premiumA 2.4.1" in run_cli("release", "list").stdout


def test_migrate_runs_outside_project_directory(unmigrated_database_url, tmp_path):
    # `poetry -C server install` gives the script a shebang that is relative to server/.
    subprocess.run([sys.executable, CLI_PATH, "migrate"], cwd=tmp_path, check=True, timeout=60)

    assert "firmware_releases" in get_table_names(unmigrated_database_url)


def test_migrate_waits_for_concurrent_migration(database_url, monkeypatch):
    url = database_url.update_query_dict({"lock_timeout": "50ms"})
    monkeypatch.setenv("DATABASE_URL", format_database_url(url))

    async def migrate_while_lock_is_held(database):
        async with database.begin_transaction() as session:
            await acquire_advisory_lock(session, AdvisoryLock.MIGRATION)
            return await asyncio.to_thread(run_cli, "migrate")

    assert_error_line(run_with_database(migrate_while_lock_is_held), "lock timeout")


def test_migrate_rejects_schema_of_newer_server(unmigrated_database_url):
    run_cli("migrate")
    execute_sql(unmigrated_database_url, "UPDATE alembic_version SET version_num = '9999'")

    assert_error_line(run_cli("migrate"), "9999")


def test_downgrade_removes_tables(unmigrated_database_url):
    run_cli("migrate")

    run_with_session(lambda session: command.downgrade(create_alembic_config(session), "base"))

    assert get_table_names(unmigrated_database_url) == set()


def test_cli_suggests_migrate_for_unmigrated_database(unmigrated_database_url):
    assert_error_line(run_cli("release", "list"), "run `voltdeck-server migrate`")
