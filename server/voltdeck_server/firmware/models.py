from datetime import datetime

from sqlalchemy import DateTime, Index, String, Text, func
from sqlalchemy.orm import Mapped, composite, mapped_column

from voltdeck_server.database import Base
from voltdeck_server.firmware.versions import Version


class Release(Base):
    """A published release. A withdrawn one keeps its row, so its version is never reused."""

    __tablename__ = "firmware_releases"
    __table_args__ = (
        Index(
            "ix_firmware_releases_not_withdrawn",
            "model_code",
            "version_major",
            "version_minor",
            "version_patch",
            postgresql_where="withdrawn_at IS NULL",
        ),
    )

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
