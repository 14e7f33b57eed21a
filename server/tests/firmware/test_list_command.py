import re

from tests.support.cli import IMAGE_SHA256, run_cli, withdraw_release
from tests.support.databases import execute_sql


def list_release_names(*options):
    output = run_cli("release", "list", *options).stdout
    return re.findall(r"^premium\w+ [\d.]+", output, re.MULTILINE)


def test_reports_empty_list():
    assert run_cli("release", "list").stdout == "No releases.\n"


def test_prints_release_details(publish_release, database_url):
    publish_release(notes="Größere Reichweite\n[bold]Second line")
    execute_sql(database_url, "UPDATE firmware_releases SET published_at = '2026-03-01 10:30+02'")

    assert run_cli("release", "list").stdout.splitlines() == [
        "premiumA 2.4.1 | 1024 bytes | published 2026-03-01 08:30 UTC",
        f"sha256 {IMAGE_SHA256}",
        "    Größere Reichweite",
        "    [bold]Second line",
    ]


def test_sorts_by_model_then_descending_version(publish_release):
    publish_release("3.0.0", model="premiumB")
    publish_release("2.9.0", model="premiumA")
    publish_release("2.10.0", model="premiumA")

    assert list_release_names() == ["premiumA 2.10.0", "premiumA 2.9.0", "premiumB 3.0.0"]


def test_filters_by_model(publish_release):
    publish_release(model="premiumA")
    publish_release(model="premiumB")

    assert list_release_names("--model", "premiumB") == ["premiumB 2.4.1"]


def test_marks_withdrawn_release(publish_release):
    publish_release()
    withdraw_release()

    assert "| withdrawn " in run_cli("release", "list").stdout
