"""Firmware version numbers."""

import re
from dataclasses import dataclass

from voltdeck_server.errors import VoltdeckError

# Nine digits fit a PostgreSQL integer and keep the scooter's beginUpdate command within 182 bytes.
COMPONENT_PATTERN = "(0|[1-9][0-9]{0,8})"
VERSION_PATTERN = rf"^{COMPONENT_PATTERN}\.{COMPONENT_PATTERN}\.{COMPONENT_PATTERN}$"


@dataclass(frozen=True)
class Version:
    major: int
    minor: int
    patch: int

    def __str__(self) -> str:
        return f"{self.major}.{self.minor}.{self.patch}"


def parse_version(text: str) -> Version:
    """Parse MAJOR.MINOR.PATCH, ignoring surrounding whitespace and a "v" prefix."""
    match = re.fullmatch(VERSION_PATTERN, text.strip().lower().removeprefix("v").lstrip())
    if match is None:
        raise VoltdeckError(
            f"Invalid version {text!r}: expected MAJOR.MINOR.PATCH such as 2.4.1, "
            "each number with at most 9 digits and no leading zero"
        )
    return Version(*map(int, match.groups()))
