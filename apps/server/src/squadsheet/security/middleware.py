"""The middleware stack that guards every route."""

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from squadsheet.errors import ResponseDescriptions
from squadsheet.security.headers import SecurityHeadersMiddleware
from squadsheet.security.rate_limiter import RateLimiter, RateLimitMiddleware
from squadsheet.settings import Settings

MAX_BODY_BYTES = 64 * 1024
BODY_LIMIT_RESPONSE: ResponseDescriptions = {
    413: {
        "description": f"The request body exceeds {MAX_BODY_BYTES} bytes.",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    }
}


def register_middleware(app: FastAPI, settings: Settings, rate_limiter: RateLimiter) -> None:
    # The last one added is the outermost, so a 413 or 429 also gets CORS and security headers.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(RateLimitMiddleware, rate_limiter=rate_limiter)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "PUT", "DELETE"],
            allow_headers=["X-Owner-Secret"],
            expose_headers=["Retry-After"],
        )
    app.add_middleware(SecurityHeadersMiddleware)
