import asyncio
from functools import partial
from unittest.mock import AsyncMock, Mock, sentinel

import pytest

from voltdeck_server.database import Database, DatabaseUnavailableError
from voltdeck_server.firmware.cache import ReleaseCache
from voltdeck_server.firmware.schemas import ModelCode
from voltdeck_server.firmware.service import find_latest_release, withdraw_release
from voltdeck_server.settings import Settings

pytestmark = pytest.mark.anyio

MODEL_CODE = ModelCode.PREMIUM_A


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def get_time():
    return Mock(return_value=0)


@pytest.fixture
def find_release():
    return AsyncMock(side_effect=[sentinel.first_release, sentinel.second_release])


@pytest.fixture
def cache(find_release, get_time):
    return ReleaseCache(find_release, ttl_seconds=2, get_time=get_time)


async def test_reuses_release_until_ttl_expires(cache, get_time):
    await cache.get_release(MODEL_CODE)

    get_time.return_value = 1.999

    assert await cache.get_release(MODEL_CODE) is sentinel.first_release


async def test_counts_ttl_from_start_of_query(cache, get_time):
    pending_request = asyncio.create_task(cache.get_release(MODEL_CODE))
    await asyncio.sleep(0)
    get_time.return_value = 1.5
    await pending_request

    get_time.return_value = 2

    assert await cache.get_release(MODEL_CODE) is sentinel.second_release


async def test_caches_absence_of_release(cache, find_release):
    find_release.side_effect = [None, sentinel.second_release]
    await cache.get_release(MODEL_CODE)

    assert await cache.get_release(MODEL_CODE) is None


async def test_shares_one_query_between_concurrent_requests(cache):
    releases = await asyncio.gather(*(cache.get_release(MODEL_CODE) for _ in range(256)))

    assert releases == [sentinel.first_release] * 256


async def test_does_not_cache_failure(cache, find_release):
    find_release.side_effect = [DatabaseUnavailableError("timed out"), sentinel.second_release]
    with pytest.raises(DatabaseUnavailableError):
        await cache.get_release(MODEL_CODE)

    assert await cache.get_release(MODEL_CODE) is sentinel.second_release


async def test_completes_shared_query_when_first_request_is_cancelled(cache):
    cancelled_request = asyncio.create_task(cache.get_release(MODEL_CODE))
    await asyncio.sleep(0)

    cancelled_request.cancel()

    assert await cache.get_release(MODEL_CODE) is sentinel.first_release


async def test_withdrawal_takes_effect_within_2_seconds_by_default(
    database_url, publish_release, get_time
):
    await asyncio.to_thread(publish_release)
    default_ttl_seconds = Settings.from_environment().release_cache_ttl_seconds
    async with Database(database_url) as database:
        cache = ReleaseCache(partial(find_latest_release, database), default_ttl_seconds, get_time)
        release = await cache.get_release(MODEL_CODE)

        await withdraw_release(database, MODEL_CODE, release.version)
        get_time.return_value = 2

        assert await cache.get_release(MODEL_CODE) is None
