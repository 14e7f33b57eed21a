import re
from typing import Annotated

from pydantic import Field, field_validator

from voltdeck_server.schemas import Schema

MAX_APP_VERSION_LENGTH = 64
# JSON can express NUL and unpaired surrogates, but PostgreSQL text cannot hold them.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class CrashReport(Schema):
    """An anonymous report of an uncaught error."""

    error_text: Annotated[str, Field(min_length=1)]
    app_version: Annotated[str, Field(min_length=1, max_length=MAX_APP_VERSION_LENGTH)]

    @field_validator("error_text", "app_version", mode="before")
    @classmethod
    def replace_unstorable_characters(cls, value: object) -> object:
        if isinstance(value, str):
            return UNSTORABLE_CHARACTER_PATTERN.sub("\N{REPLACEMENT CHARACTER}", value)
        return value
