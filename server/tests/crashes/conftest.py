import pytest

from tests.support.databases import execute_sql


@pytest.fixture
def post_crash(client):
    def post_report(error_text="TypeError", app_version="1.0.0", headers=None):
        report = {"errorText": error_text, "appVersion": app_version}
        return client.post("/crash", json=report, headers=headers)

    return post_report


@pytest.fixture
def read_crashes(database_url):
    """A function that returns (error_text, app_version, occurrence_count) rows, oldest first."""

    def read_rows():
        rows = execute_sql(database_url, "SELECT * FROM crash_reports ORDER BY first_seen_at")
        return [(row["error_text"], row["app_version"], row["occurrence_count"]) for row in rows]

    return read_rows
