"""Release notes, which riders read in the app."""

import re

from voltdeck_server.errors import VoltdeckError

MAX_NOTES_LENGTH = 4000
BYTE_ORDER_MARK = "\ufeff"
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")
# Python decodes an argument's invalid UTF-8 bytes to surrogates.
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


def parse_notes(text: str) -> str:
    """Validate `text` and return it trimmed, with LF line endings and no byte order mark."""
    notes = "\n".join(text.removeprefix(BYTE_ORDER_MARK).strip().splitlines())
    if not 1 <= len(notes) <= MAX_NOTES_LENGTH:
        raise VoltdeckError(
            f"Invalid notes: expected 1 to {MAX_NOTES_LENGTH} characters, received {len(notes)}"
        )
    if match := CONTROL_CHARACTER_PATTERN.search(notes):
        raise VoltdeckError(f"Invalid notes: control character {match[0]!r} is not allowed")
    if SURROGATE_PATTERN.search(notes):
        raise VoltdeckError("Invalid notes: expected UTF-8 text")
    return notes
