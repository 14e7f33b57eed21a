"""Logging that keeps client addresses and request headers out of the output."""

import logging


def is_anonymous_record(record: logging.LogRecord) -> bool:
    # uvicorn names the client in its trace records and in WebSocket handshake records.
    return record.levelno >= logging.INFO and '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    """Override uvicorn's logging options, which it applies before it calls the app factory."""
    logging.basicConfig(format="%(levelname)s: %(message)s")
    logging.getLogger("voltdeck_server").setLevel(logging.INFO)
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.asgi").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_anonymous_record)
