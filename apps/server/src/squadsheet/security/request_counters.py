"""Fixed-window request counters. A window opens with the first request of an address.

`count_request` returns None within the limit, and otherwise the seconds left in the window.
"""

import time
from collections import OrderedDict, defaultdict
from dataclasses import dataclass

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter


class RedisCounter:
    """Counts across workers. An outage raises `limits.errors.StorageError`."""

    def __init__(self, redis_url: str) -> None:
        storage = RedisStorage(f"async+{redis_url}", implementation="redispy", wrap_exceptions=True)
        self._limiter = FixedWindowRateLimiter(storage)

    async def count_request(self, limit: RateLimitItem, address: str) -> float | None:
        if await self._limiter.hit(limit, address):
            return None
        window = await self._limiter.get_window_stats(limit, address)
        return window.reset_time - time.time()


@dataclass(slots=True)
class _Window:
    end_time: float
    request_count: int = 0


class MemoryCounter:
    """Counts in this worker. The MemoryStorage of `limits` scans every address on each request."""

    def __init__(self) -> None:
        self._windows: dict[RateLimitItem, OrderedDict[str, _Window]] = defaultdict(OrderedDict)

    def count_request(self, limit: RateLimitItem, address: str, now: float) -> float | None:
        windows = self._windows[limit]
        # The windows of one limit are equally long, so they end in insertion order.
        while windows and next(iter(windows.values())).end_time <= now:
            windows.popitem(last=False)
        window = windows.setdefault(address, _Window(end_time=now + limit.get_expiry()))
        window.request_count += 1
        return window.end_time - now if window.request_count > limit.amount else None
