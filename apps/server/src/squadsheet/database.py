"""The PostgreSQL connection pool, with a deadline on every use."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from sqlalchemy import event
from sqlalchemy.engine.interfaces import AdaptedConnection
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from squadsheet.errors import ApiError
from squadsheet.settings import Settings

POOL_SIZE = 10
OPERATION_TIMEOUT_SECONDS = 3

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"
    description = "The database is unreachable or timed out."


def create_engine(settings: Settings, *, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL itself, because SQLAlchemy does not translate `sslmode`.
        connect_args={"dsn": str(settings.database_url)},
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
    )


def _reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a closed connection, without the round trip of `pool_pre_ping`."""
    if connection.driver_connection.is_closed():
        raise DisconnectionError


class Database:
    def __init__(self, settings: Settings) -> None:
        # Autocommit saves the BEGIN and COMMIT round trips of single-statement operations.
        self._engine = create_engine(settings, isolation_level="AUTOCOMMIT")
        event.listen(self._engine.sync_engine, "checkout", _reject_closed_connection)
        # The pool's own queue is not FIFO: under load, new requests starve the waiting ones.
        self._checkout_semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield an autocommit connection. An outage raises `DatabaseUnavailableError`."""
        connection = None
        try:
            async with (
                asyncio.timeout(OPERATION_TIMEOUT_SECONDS),
                self._checkout_semaphore,
                self._engine.connect() as connection,
            ):
                yield connection
        except (OSError, DBAPIError) as error:
            if connection and isinstance(error, DBAPIError) and not error.connection_invalidated:
                raise
            logger.warning("Database unavailable: %s", type(error).__name__)
            raise DatabaseUnavailableError from error

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncConnection]:
        """Like `connect`, in a transaction that commits when the block ends."""
        async with self.connect() as connection:
            await connection.execution_options(isolation_level="READ COMMITTED")
            async with connection.begin():
                yield connection

    async def close(self) -> None:
        await self._engine.dispose()
