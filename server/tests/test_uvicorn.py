"""Behaviour that depends on uvicorn, tested over a real socket."""

import logging
import re
import subprocess
from contextlib import closing
from http.client import HTTPConnection

import pytest
from uvicorn.config import STARTUP_FAILURE

from tests.support.databases import format_database_url
from tests.support.server_process import UVICORN_COMMAND, start_server


@pytest.fixture(scope="module")
def server_port(database_url, tmp_path_factory):
    environment = {
        "DATABASE_URL": format_database_url(database_url),
        "FIRMWARE_DIRECTORY": str(tmp_path_factory.mktemp("firmware")),
    }
    with start_server(environment, ["--log-level", "warning"]) as client:
        yield client.base_url.port


@pytest.mark.parametrize(
    ("length_header", "partial_body"),
    [
        pytest.param(("Content-Length", "1000000000"), b"", id="declared length"),
        pytest.param(("Transfer-Encoding", "chunked"), b"8001\r\n" + b" " * 0x8001, id="chunked"),
    ],
)
def test_returns_413_before_oversized_body_is_complete(server_port, length_header, partial_body):
    with closing(HTTPConnection("127.0.0.1", server_port, timeout=30)) as connection:
        connection.putrequest("POST", "/crash")
        connection.putheader("Content-Type", "application/json")
        connection.putheader(*length_header)

        connection.endheaders(partial_body)

        assert connection.getresponse().status == 413


def test_logs_no_client_address_or_header_at_any_log_level(capfd):
    headers = {"User-Agent": "RiderPhone", "X-Forwarded-For": "203.0.113.7"}

    with start_server(arguments=["--access-log", "--log-level", "trace"]) as client:
        client.post("/crash", json={"errorText": "Error", "appVersion": "1.0.0"}, headers=headers)
        client.post("/crash", json={}, headers=headers)
        client.get("/firmware/latest?model=premiumA")

    output = "".join(capfd.readouterr())
    assert re.findall(r"127\.0\.0\.1\S*", output) == [f"127.0.0.1:{client.base_url.port}"]
    assert [value for value in headers.values() if value in output] == []


# uvicorn emits this record when the environment also has a WebSocket library.
def test_drops_websocket_handshake_record(client, caplog):
    caplog.set_level(logging.INFO)

    logging.getLogger("uvicorn.error").info('%s - "WebSocket %s" 403', "203.0.113.7:50000", "/")

    assert caplog.messages == []


def test_exits_with_one_line_for_malformed_database_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql//voltdeck:s3cret@db.test/voltdeck")

    result = subprocess.run(
        [*UVICORN_COMMAND, "--port", "0"], capture_output=True, text=True, timeout=60
    )

    assert result.returncode == STARTUP_FAILURE
    assert (result.stdout + result.stderr).splitlines() == [
        "ERROR: Invalid DATABASE_URL: expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE"
    ]
