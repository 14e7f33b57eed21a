"""Schemas that all domains share."""

from typing import Any, Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A JSON object with camelCase keys and no additional properties."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class DatabaseUnavailable(Schema):
    code: Literal["DATABASE_UNAVAILABLE"]


DATABASE_UNAVAILABLE_RESPONSES: dict[int | str, dict[str, Any]] = {
    503: {"model": DatabaseUnavailable, "description": "The database is unavailable."}
}
