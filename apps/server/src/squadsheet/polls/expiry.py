"""The scheduled job that deletes expired polls."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from squadsheet.database import DatabaseUnavailableError
from squadsheet.polls.repository import PollRepository

PURGE_INTERVAL_SECONDS = 3600


async def purge_expired_polls(repository: PollRepository) -> None:
    # `Database` logs the outage, and the next run deletes what this one left.
    with suppress(DatabaseUnavailableError):
        while await repository.delete_expired_batch():
            pass


@asynccontextmanager
async def schedule_purge(
    repository: PollRepository, interval_seconds: float = PURGE_INTERVAL_SECONDS
) -> AsyncIterator[None]:
    """Purge now, and then every `interval_seconds` until the block ends."""
    await purge_expired_polls(repository)
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_polls,
        "interval",
        args=[repository],
        seconds=interval_seconds,
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
