"""Runs the server as an operator does, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress

import httpx2

UVICORN_COMMAND = [
    sys.executable,
    "-m",
    "uvicorn",
    "voltdeck_server.main:create_app",
    "--factory",
    "--host=127.0.0.1",
]
STARTUP_TIMEOUT_SECONDS = 60


@contextmanager
def start_server(
    environment: Mapping[str, str] | None = None,
    arguments: Sequence[str] = (),
    command: Sequence[str] = UVICORN_COMMAND,
) -> Iterator[httpx2.Client]:
    """Start `command` on a free loopback port and yield a client for it."""
    port = find_free_port()
    command_line = [*command, "--port", str(port), *arguments]
    with (
        subprocess.Popen(command_line, env={**os.environ, **(environment or {})}) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
    ):
        try:
            wait_until_listening(process, port)
            yield client
        finally:
            process.terminate()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(ConnectionRefusedError), socket.create_connection(("127.0.0.1", port)):
            return
        time.sleep(0.05)
    raise RuntimeError(
        f"The server did not listen on port {port} (exit status {process.returncode})"
    )
