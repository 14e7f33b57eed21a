import hashlib

from typer.testing import CliRunner

from voltdeck_server.cli import app

IMAGE_CONTENT = bytes(range(256)) * 4
IMAGE_SHA256 = hashlib.sha256(IMAGE_CONTENT).hexdigest()


def run_cli(*arguments):
    # With color=False the runner would strip the ANSI sequences that tests look for.
    return CliRunner().invoke(app, arguments, catch_exceptions=False, color=True)


def withdraw_release(version="2.4.1", model="premiumA"):
    return run_cli("release", "withdraw", "--model", model, "--version", version)


def assert_error_line(result, expected_text):
    assert result.exit_code == 1
    assert result.stdout == ""
    assert len(result.stderr.splitlines()) == 1
    assert expected_text in result.stderr
