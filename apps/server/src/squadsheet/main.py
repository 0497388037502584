"""The application factory: `uvicorn squadsheet.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI

from squadsheet.api import create_api
from squadsheet.database import Database
from squadsheet.family_page import register_family_page
from squadsheet.polls.events import PollEvents, create_socket_server
from squadsheet.polls.expiry import schedule_purge
from squadsheet.polls.repository import PollRepository
from squadsheet.polls.service import PollService
from squadsheet.polls.subscriptions import register_join_handler
from squadsheet.security.log_redaction import configure_logging
from squadsheet.security.middleware import register_middleware
from squadsheet.security.rate_limiter import RateLimiter
from squadsheet.settings import Settings

# The objects of concurrent requests exceed Python's default of 700 allocations, so the collector
# would keep scanning live objects.
GARBAGE_COLLECTION_THRESHOLD = 20_000


def create_app(settings: Settings | None = None) -> FastAPI:
    """Assemble the server. `settings` defaults to the environment's."""
    settings = settings or Settings()
    configure_logging()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)

    database = Database(settings)
    rate_limiter = RateLimiter(settings)
    socket_server = create_socket_server(settings)
    repository = PollRepository(database)
    events = PollEvents(socket_server)
    service = PollService(repository, events)
    register_join_handler(socket_server, service, rate_limiter)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with schedule_purge(repository):
            yield
        await events.close()
        await database.close()

    app = create_api(manage_lifespan)
    app.state.settings = settings
    app.state.database = database
    app.state.poll_service = service
    register_family_page(app)
    app.mount("/socket.io", socketio.ASGIApp(socket_server))
    register_middleware(app, settings, rate_limiter)
    return app
