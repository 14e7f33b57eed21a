import pytest

from tests.support.cli import run_cli
from tests.support.databases import execute_sql


@pytest.fixture
def aged_crashes(post_crash, database_url):
    """Reports whose error text is the number of days since they were last seen."""
    for age_days in ("91", "0", "89"):
        post_crash(age_days)
    execute_sql(
        database_url,
        "UPDATE crash_reports SET last_seen_at = now() - error_text::integer * interval '1 day'",
    )


def list_error_texts(*options):
    lines = run_cli("crash", "list", *options).stdout.splitlines()
    return [line.strip() for line in lines if line.startswith("    ")]


def test_list_reports_empty_table():
    assert run_cli("crash", "list").stdout == "No crash reports.\n"


def test_list_prints_count_dates_version_and_indented_text(post_crash, database_url):
    for _ in range(2):
        post_crash("Ungültig 🛴\nat render", "1.2.0")
    execute_sql(
        database_url,
        "UPDATE crash_reports"
        " SET first_seen_at = '2026-03-01 08:00Z', last_seen_at = '2026-03-02 09:30Z'",
    )

    assert run_cli("crash", "list").stdout.splitlines() == [
        "count 2 | first seen 2026-03-01 08:00 UTC | last seen 2026-03-02 09:30 UTC | app 1.2.0",
        "    Ungültig 🛴",
        "    at render",
    ]


def test_list_escapes_control_characters_in_error_text(post_crash):
    post_crash("\x1b[2J\r\x08\x07\x7f\x9b\u202e\u2028")

    assert list_error_texts() == [r"\x1b[2J\r\x08\x07\x7f\x9b\u202e\u2028"]


def test_list_escapes_control_characters_in_app_version(post_crash):
    post_crash(app_version="1\n\x1b[31m")

    assert r"| app 1\n\x1b[31m" in run_cli("crash", "list").stdout


def test_list_prints_markup_as_plain_text(post_crash):
    markup = "[bold]Error[/bold] [/unmatched] :warning: <b>at</b> **render**"
    post_crash(markup)

    assert list_error_texts() == [markup]


def test_list_prints_most_recently_seen_first(aged_crashes):
    assert list_error_texts() == ["0", "89", "91"]


def test_list_applies_limit(aged_crashes):
    assert list_error_texts("--limit", "2") == ["0", "89"]


def test_list_reports_truncation(aged_crashes):
    assert "Showing 2 of 3 crash reports" in run_cli("crash", "list", "--limit", "2").stdout


def test_prune_deletes_reports_not_seen_for_90_days_by_default(aged_crashes):
    assert run_cli("crash", "prune").stdout == "Deleted crash reports: 1\n"
    assert list_error_texts() == ["0", "89"]


@pytest.mark.parametrize(("age_days", "expected_texts"), [("30", ["0"]), ("0", [])])
def test_prune_applies_age_option(aged_crashes, age_days, expected_texts):
    run_cli("crash", "prune", "--older-than-days", age_days)

    assert list_error_texts() == expected_texts


def test_prune_rejects_negative_age(aged_crashes):
    assert run_cli("crash", "prune", "--older-than-days", "-1").exit_code == 2
    assert len(list_error_texts()) == 3
