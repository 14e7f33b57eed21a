"""Recording, listing and pruning crash reports."""

import hashlib
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from voltdeck_server.crashes.models import Crash
from voltdeck_server.crashes.schemas import CrashReport
from voltdeck_server.database import AdvisoryLock, Database, acquire_advisory_lock

MAX_CRASH_ROW_COUNT = 10_000


def compute_fingerprint(report: CrashReport) -> bytes:
    # The separator is unambiguous because a validated report contains no NUL.
    return hashlib.sha256(f"{report.app_version}\0{report.error_text}".encode()).digest()


async def record_crash(database: Database, report: CrashReport) -> None:
    """Count `report`. In a full table, a new report replaces the least recently seen one."""
    fingerprint = compute_fingerprint(report)
    async with database.begin_transaction() as session:
        if await increment_occurrence_count(session, fingerprint):
            return
        # Insertions run in sequence, which makes the row limit exact across all replicas.
        await acquire_advisory_lock(session, AdvisoryLock.CRASH_INSERTION)
        # The previous holder of the lock may have inserted the same report.
        if not await increment_occurrence_count(session, fingerprint):
            await insert_crash(session, fingerprint, report)
            await evict_excess_crashes(session)


async def increment_occurrence_count(session: AsyncSession, fingerprint: bytes) -> bool:
    """Return False if no row has `fingerprint`."""
    occurrence_count = await session.scalar(
        update(Crash)
        .where(Crash.fingerprint == fingerprint)
        .values(occurrence_count=Crash.occurrence_count + 1, last_seen_at=func.clock_timestamp())
        .returning(Crash.occurrence_count)
    )
    return occurrence_count is not None


async def insert_crash(session: AsyncSession, fingerprint: bytes, report: CrashReport) -> None:
    await session.execute(
        insert(Crash).values(
            fingerprint=fingerprint,
            app_version=report.app_version,
            error_text=report.error_text,
            occurrence_count=1,
            first_seen_at=func.statement_timestamp(),
            last_seen_at=func.statement_timestamp(),
        )
    )


async def evict_excess_crashes(session: AsyncSession) -> None:
    excess_fingerprints = (
        select(Crash.fingerprint).order_by(Crash.last_seen_at.desc()).offset(MAX_CRASH_ROW_COUNT)
    )
    await session.execute(delete(Crash).where(Crash.fingerprint.in_(excess_fingerprints)))


async def list_crashes(database: Database, limit: int) -> tuple[Sequence[Crash], int]:
    """Return the `limit` most recently seen crashes and the total row count."""
    async with database.begin_transaction() as session:
        crashes = await session.scalars(
            select(Crash).order_by(Crash.last_seen_at.desc()).limit(limit)
        )
        row_count = await session.execute(select(func.count()).select_from(Crash))
        return crashes.all(), row_count.scalar_one()


async def prune_crashes(database: Database, max_age: timedelta) -> int:
    """Delete the crashes last seen more than `max_age` ago and return their number."""
    async with database.begin_transaction() as session:
        fingerprints = await session.scalars(
            delete(Crash)
            .where(Crash.last_seen_at < func.now() - max_age)
            .returning(Crash.fingerprint)
        )
        return len(fingerprints.all())
