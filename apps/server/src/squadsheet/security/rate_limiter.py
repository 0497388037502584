"""Rate limits per client address, counted in Redis when it is configured and reachable."""

import asyncio
import logging
import math
import time
from http import HTTPStatus

from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.errors import StorageError
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Receive, Scope, Send

from squadsheet.error_handlers import build_error_response
from squadsheet.errors import ApiError
from squadsheet.family_page.static_files import STATIC_PATH
from squadsheet.security.client_address import get_client_address
from squadsheet.security.request_counters import MemoryCounter, RedisCounter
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


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._is_enabled = settings.rate_limit_enabled
        self._is_proxy_configured = settings.forwarded_allow_ips is not None
        self._memory_counter = MemoryCounter()
        self._redis_counter = RedisCounter(str(settings.redis_url)) if settings.redis_url else None
        self._redis_retry_time = 0.0

    async def enforce_limit(self, scope: Scope, limit: RateLimitItem) -> None:
        """Count one request of the client in `scope`, or raise `RateLimitExceededError`."""
        if not self._is_enabled:
            return
        address = get_client_address(scope, is_proxy_configured=self._is_proxy_configured)
        retry_after_seconds = await self._count_request(limit, address)
        if retry_after_seconds is not None:
            raise RateLimitExceededError(max(1, math.ceil(retry_after_seconds)))

    async def _count_request(self, limit: RateLimitItem, address: str) -> float | None:
        if self._redis_counter and time.monotonic() >= self._redis_retry_time:
            try:
                async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                    return await self._redis_counter.count_request(limit, address)
            except (StorageError, TimeoutError):
                logger.warning("Redis unavailable: counting rate limits per worker")
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        return self._memory_counter.count_request(limit, address, time.monotonic())


def _select_limit(scope: Scope) -> RateLimitItem | None:
    if scope["type"] == "lifespan":
        return None
    # A 429 would make a load balancer remove a healthy worker, and leave the 429 page unstyled.
    if scope["path"] == "/health" or scope["path"].startswith(f"{STATIC_PATH}/"):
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
                await self._rate_limiter.enforce_limit(scope, limit)
        except RateLimitExceededError as error:
            response = build_error_response(HTTPConnection(scope), error)
            await response(scope, receive, send)
        else:
            await self._app(scope, receive, send)
