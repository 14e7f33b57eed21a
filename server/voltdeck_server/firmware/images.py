"""Firmware images and their content-addressed storage."""

import hashlib
import os
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from tempfile import TemporaryDirectory

from voltdeck_server.errors import VoltdeckError

MAX_IMAGE_BYTES = 4 * 1024 * 1024
SHA256_PATTERN = "[0-9a-f]{64}"
# Images are public, and the server may run as another user than the operator who publishes.
IMAGE_FILE_MODE = 0o644


@dataclass(frozen=True)
class FirmwareImage:
    content: bytes

    @cached_property
    def sha256(self) -> str:
        return hashlib.sha256(self.content).hexdigest()


def get_image_file_name(sha256: str) -> str:
    return f"{sha256}.bin"


def read_image(path: Path) -> FirmwareImage:
    try:
        with path.open("rb") as file:
            content = file.read(MAX_IMAGE_BYTES + 1)
    except OSError as error:
        raise VoltdeckError(f"Cannot read firmware file {path}: {error.strerror}") from error
    if not content:
        raise VoltdeckError(f"Firmware file {path} is empty")
    if len(content) > MAX_IMAGE_BYTES:
        raise VoltdeckError(f"Firmware file {path} exceeds 4 MiB ({MAX_IMAGE_BYTES} bytes)")
    return FirmwareImage(content)


def create_firmware_directory(directory: Path) -> None:
    try:
        directory.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        message = f"Cannot create FIRMWARE_DIRECTORY {directory}: {error.strerror}"
        raise VoltdeckError(message) from error


def store_image(directory: Path, image: FirmwareImage) -> None:
    """Store `image` under its hash. An intact copy is left untouched."""
    create_firmware_directory(directory)
    path = directory / get_image_file_name(image.sha256)
    try:
        if not path.exists() or path.read_bytes() != image.content:
            write_file_atomically(path, image.content)
    except OSError as error:
        message = f"Cannot write to FIRMWARE_DIRECTORY {directory}: {error.strerror}"
        raise VoltdeckError(message) from error


def write_file_atomically(path: Path, content: bytes) -> None:
    """Write `content` so that `path` is never a partial file, even after a power failure."""
    with TemporaryDirectory(dir=path.parent, prefix=".partial-") as temporary_directory:
        temporary_path = Path(temporary_directory, path.name)
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.chmod(IMAGE_FILE_MODE)
        temporary_path.replace(path)
    # Windows cannot open a directory.
    if os.name == "posix":
        sync_directory(path.parent)


def sync_directory(directory: Path) -> None:
    file_descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)
