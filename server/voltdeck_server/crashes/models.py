from datetime import datetime

from sqlalchemy import BigInteger, DateTime, Text
from sqlalchemy.orm import Mapped, mapped_column

from voltdeck_server.database import Base


class Crash(Base):
    """All reports with the same app version and error text."""

    __tablename__ = "crash_reports"

    # A hash is the key because error_text can exceed the size limit of an index entry.
    fingerprint: Mapped[bytes] = mapped_column(primary_key=True)
    app_version: Mapped[str] = mapped_column(Text)
    error_text: Mapped[str] = mapped_column(Text)
    occurrence_count: Mapped[int] = mapped_column(BigInteger)
    first_seen_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    last_seen_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)
