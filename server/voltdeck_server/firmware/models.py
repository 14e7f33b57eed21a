from datetime import datetime

from sqlalchemy import DateTime, String, Text, func
from sqlalchemy.orm import Mapped, composite, mapped_column

from voltdeck_server.database import Base
from voltdeck_server.firmware.versions import Version


class Release(Base):
    """A published release. A withdrawn one keeps its row, so its version is never reused."""

    __tablename__ = "firmware_releases"

    # The primary key's index also serves the query for a model's highest version.
    model_code: Mapped[str] = mapped_column(Text, primary_key=True)
    version_major: Mapped[int] = mapped_column(primary_key=True)
    version_minor: Mapped[int] = mapped_column(primary_key=True)
    version_patch: Mapped[int] = mapped_column(primary_key=True)
    notes: Mapped[str] = mapped_column(Text)
    size_bytes: Mapped[int]
    sha256: Mapped[str] = mapped_column(String(64))
    published_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), default=func.now())
    withdrawn_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))

    version: Mapped[Version] = composite("version_major", "version_minor", "version_patch")
