"""The in-process cache of each model's latest release."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from voltdeck_server.firmware.models import Release
from voltdeck_server.firmware.schemas import ModelCode


@dataclass(frozen=True)
class CacheEntry:
    query: asyncio.Future[Release | None]
    expires_at: float

    def is_valid(self, now: float) -> bool:
        has_failed = self.query.done() and self.query.exception() is not None
        return now < self.expires_at and not has_failed


class ReleaseCache:
    """Caches the query rather than its result, so that concurrent requests share one query.

    The TTL counts from the start of the query. A request that arrives `ttl_seconds` after a
    withdrawal therefore never receives the withdrawn release, however slow the query was.
    """

    def __init__(
        self,
        find_release: Callable[[ModelCode], Awaitable[Release | None]],
        ttl_seconds: float,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self._find_release = find_release
        self._ttl_seconds = ttl_seconds
        self._get_time = get_time
        self._entries: dict[ModelCode, CacheEntry] = {}

    async def get_release(self, model_code: ModelCode) -> Release | None:
        now = self._get_time()
        entry = self._entries.get(model_code)
        if entry is None or not entry.is_valid(now):
            query = asyncio.ensure_future(self._find_release(model_code))
            entry = self._entries[model_code] = CacheEntry(query, now + self._ttl_seconds)
        # A cancelled request must not cancel the query that other requests await.
        return await asyncio.shield(entry.query)
