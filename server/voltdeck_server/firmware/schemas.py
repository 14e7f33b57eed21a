from enum import StrEnum
from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from voltdeck_server.firmware.images import MAX_IMAGE_BYTES, SHA256_PATTERN
from voltdeck_server.firmware.notes import MAX_NOTES_LENGTH
from voltdeck_server.firmware.versions import VERSION_PATTERN
from voltdeck_server.schemas import Schema


class ModelCode(StrEnum):
    """A scooter model. Only the premium models accept firmware updates."""

    STANDARD = "standard"
    PREMIUM_A = "premiumA"
    PREMIUM_A_PLUS = "premiumAPlus"
    PREMIUM_B = "premiumB"


PREMIUM_MODEL_CODES = tuple(code for code in ModelCode if code is not ModelCode.STANDARD)


class FirmwareRelease(Schema):
    """A firmware image that is available for one model."""

    model_config = ConfigDict(validate_by_name=True)

    model_code: ModelCode
    version: Annotated[str, Field(pattern=VERSION_PATTERN, examples=["2.4.1"])]
    notes: Annotated[str, Field(min_length=1, max_length=MAX_NOTES_LENGTH)]
    file_url: Annotated[str, Field(json_schema_extra={"format": "uri"})]
    size_bytes: Annotated[int, Field(ge=1, le=MAX_IMAGE_BYTES)]
    sha256: Annotated[str, Field(pattern=f"^{SHA256_PATTERN}$")]


class NoRelease(Schema):
    """Distinguishes a model without a release from the 404 of a proxy or a wrong path."""

    code: Literal["NO_RELEASE"]
