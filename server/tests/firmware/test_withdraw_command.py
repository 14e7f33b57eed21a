from tests.support.cli import assert_error_line, withdraw_release
from tests.support.databases import execute_sql


def test_reports_release_that_becomes_latest(publish_release):
    publish_release("2.4.1")
    publish_release("2.5.0")

    assert withdraw_release("v2.5.0").stdout.splitlines() == [
        "Withdrew premiumA 2.5.0",
        "Latest release for premiumA: 2.4.1",
    ]


def test_reports_that_no_release_remains(publish_release):
    publish_release()

    assert "Latest release for premiumA: none" in withdraw_release().stdout


def test_keeps_same_version_of_other_model(client, publish_release):
    publish_release(model="premiumA")
    publish_release(model="premiumB")

    withdraw_release(model="premiumB")

    assert client.get("/firmware/latest?model=premiumA").status_code == 200


def test_rejects_unknown_release(publish_release):
    publish_release("2.4.1")

    assert_error_line(withdraw_release("2.4.2"), "Release premiumA 2.4.2 does not exist")


def test_is_idempotent(publish_release, database_url):
    publish_release()
    withdraw_release()
    expected_rows = execute_sql(database_url, "SELECT * FROM firmware_releases")

    assert withdraw_release().exit_code == 0
    assert execute_sql(database_url, "SELECT * FROM firmware_releases") == expected_rows
