"""Rate limits per client address, counted in Redis when it is configured and reachable."""

import asyncio
import logging
import math
import time
from http import HTTPStatus

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError
from starlette.types import ASGIApp, Receive, Scope, Send

from squadsheet.errors import ApiError
from squadsheet.security.client_address import get_client_address
from squadsheet.settings import Settings

POLL_CREATION_LIMIT = RateLimitItemPerHour(100, namespace="squadsheet")
REQUEST_LIMIT = RateLimitItemPerMinute(600, namespace="squadsheet")
REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL_SECONDS = 5

logger = logging.getLogger(__name__)


class RateLimitExceededError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limit_exceeded"
    description = "The client address exceeded a rate limit. Retry-After is the delay in seconds."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers = {"Retry-After": str(retry_after_seconds)}


async def _increment(counter: FixedWindowRateLimiter, limit: RateLimitItem, address: str) -> None:
    if not await counter.hit(limit, address):
        window = await counter.get_window_stats(limit, address)
        raise RateLimitExceededError(max(1, math.ceil(window.reset_time - time.time())))


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._is_enabled = settings.rate_limit_enabled
        self._is_proxy_configured = settings.forwarded_allow_ips is not None
        self._memory_counter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_counter: FixedWindowRateLimiter | None = None
        self._redis_retry_time = 0.0
        if settings.redis_url:
            storage = RedisStorage(
                f"async+{settings.redis_url}", implementation="redispy", wrap_exceptions=True
            )
            self._redis_counter = FixedWindowRateLimiter(storage)

    async def count_request(self, scope: Scope, limit: RateLimitItem) -> None:
        """Count one request of the client in `scope`, or raise `RateLimitExceededError`."""
        if not self._is_enabled:
            return
        address = get_client_address(scope, is_proxy_configured=self._is_proxy_configured)
        if self._redis_counter and time.monotonic() >= self._redis_retry_time:
            try:
                async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                    await _increment(self._redis_counter, limit, address)
                    return
            except (StorageError, TimeoutError):
                logger.warning("Redis unavailable: counting rate limits per worker")
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        await _increment(self._memory_counter, limit, address)


def _select_limit(scope: Scope) -> RateLimitItem | None:
    # A 429 from the health check would make a load balancer remove a healthy worker.
    if scope["type"] == "lifespan" or scope["path"] == "/health":
        return None
    if scope["path"] == "/polls" and scope.get("method") == "POST":
        return POLL_CREATION_LIMIT
    return REQUEST_LIMIT


class RateLimitMiddleware:
    """Counts HTTP requests and websocket handshakes."""

    def __init__(self, app: ASGIApp, rate_limiter: RateLimiter) -> None:
        self._app = app
        self._rate_limiter = rate_limiter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            if limit := _select_limit(scope):
                await self._rate_limiter.count_request(scope, limit)
        except RateLimitExceededError as error:
            await error.build_response()(scope, receive, send)
        else:
            await self._app(scope, receive, send)
