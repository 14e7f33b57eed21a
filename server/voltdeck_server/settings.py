"""Configuration from environment variables."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import AfterValidator, Field, HttpUrl, PlainValidator, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

from voltdeck_server.errors import VoltdeckError

POSTGRESQL_SCHEMES = {"postgresql", "postgres", "postgresql+asyncpg"}
EXPECTED_DATABASE_URL = "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE"


def parse_database_url(value: str) -> URL:
    """Parse a PostgreSQL URL. Errors never quote `value`, which may contain a password."""
    # make_url would parse the rest of the password as the host or the database name.
    if value.count("@") > 1:
        raise ValueError("an @ in the user name or password must be written as %40")
    try:
        url = make_url(value.strip())
    except (ArgumentError, ValueError):
        raise ValueError(EXPECTED_DATABASE_URL) from None
    # A surplus slash moves the credentials into the database name, which PostgreSQL would quote.
    if url.drivername not in POSTGRESQL_SCHEMES or "@" in (url.database or ""):
        raise ValueError(EXPECTED_DATABASE_URL)
    if url.port is not None and not 1 <= url.port <= 65535:
        raise ValueError("expected a port from 1 to 65535")
    return url.set(drivername="postgresql")


def parse_directory(value: str) -> Path:
    return Path(value.strip()).expanduser()


def validate_base_url(url: HttpUrl) -> HttpUrl:
    if url.username or url.password or url.query is not None or url.fragment is not None:
        raise ValueError("expected a URL without credentials, query or fragment")
    return url


class DatabaseSettings(BaseSettings):
    """The settings of commands that need only the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[URL, NoDecode, PlainValidator(parse_database_url)]

    @classmethod
    def from_environment(cls) -> Self:
        try:
            return cls()
        except ValidationError as error:
            raise VoltdeckError(format_validation_error(error)) from None


class Settings(DatabaseSettings):
    firmware_directory: Annotated[Path, PlainValidator(parse_directory)]
    public_base_url: Annotated[HttpUrl, AfterValidator(validate_base_url)] | None = None
    release_cache_ttl_seconds: Annotated[float, Field(ge=0, allow_inf_nan=False)] = 2


def format_validation_error(error: ValidationError) -> str:
    messages = []
    for detail in error.errors():
        variable_name = str(detail["loc"][0]).upper()
        if detail["type"] == "missing":
            messages.append(f"{variable_name} is not set")
        else:
            cause = detail["msg"].removeprefix("Value error, ")
            messages.append(f"Invalid {variable_name}: {cause}")
    return "; ".join(messages)
