"""Publishing, withdrawing and querying firmware releases."""

import asyncio
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from voltdeck_server.database import Database
from voltdeck_server.errors import VoltdeckError
from voltdeck_server.firmware.images import FirmwareImage, store_image
from voltdeck_server.firmware.models import Release
from voltdeck_server.firmware.schemas import PREMIUM_MODEL_CODES, ModelCode
from voltdeck_server.firmware.versions import Version

DESCENDING_VERSION_ORDER = (
    Release.version_major.desc(),
    Release.version_minor.desc(),
    Release.version_patch.desc(),
)


class DuplicateReleaseError(VoltdeckError):
    def __init__(self, model_code: ModelCode, version: Version) -> None:
        super().__init__(
            f"Release {model_code} {version} already exists; "
            "a version cannot be reused, even after a withdrawal"
        )


async def find_latest_release(database: Database, model_code: ModelCode) -> Release | None:
    """Return the highest version of `model_code` that is not withdrawn."""
    async with database.begin_transaction() as session:
        releases = await session.scalars(
            select(Release)
            .where(Release.model_code == model_code, Release.withdrawn_at.is_(None))
            .order_by(*DESCENDING_VERSION_ORDER)
            .limit(1)
        )
        return releases.first()


async def list_releases(database: Database, model_code: ModelCode | None) -> Sequence[Release]:
    """Return the releases of `model_code`, or of all models, including the withdrawn ones."""
    query = select(Release).order_by(Release.model_code, *DESCENDING_VERSION_ORDER)
    if model_code is not None:
        query = query.where(Release.model_code == model_code)
    async with database.begin_transaction() as session:
        return (await session.scalars(query)).all()


async def publish_release(
    database: Database,
    *,
    firmware_directory: Path,
    model_code: ModelCode,
    version: Version,
    notes: str,
    image: FirmwareImage,
) -> None:
    """Publish atomically: the row is committed only after the complete image is on disk."""
    if model_code not in PREMIUM_MODEL_CODES:
        raise VoltdeckError(
            f"Model {model_code} does not support firmware updates: "
            f"expected one of {', '.join(PREMIUM_MODEL_CODES)}"
        )
    release = Release(
        model_code=model_code,
        version=version,
        notes=notes,
        size_bytes=len(image.content),
        sha256=image.sha256,
    )
    async with database.begin_transaction() as session:
        session.add(release)
        try:
            await session.flush()
        except IntegrityError as error:
            raise DuplicateReleaseError(model_code, version) from error
        await asyncio.to_thread(store_image, firmware_directory, image)


async def withdraw_release(database: Database, model_code: ModelCode, version: Version) -> None:
    """Stop offering a release. Its image stays, because other releases may share it."""
    async with database.begin_transaction() as session:
        release = await session.scalar(
            select(Release).where(Release.model_code == model_code, Release.version == version)
        )
        if release is None:
            raise VoltdeckError(f"Release {model_code} {version} does not exist")
        if release.withdrawn_at is None:
            release.withdrawn_at = func.now()
