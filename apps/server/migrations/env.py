"""Alembic's entry point. It migrates the database that DATABASE_URL names."""

import asyncio
import logging

from alembic import context
from sqlalchemy import Connection

from squadsheet.database import create_engine
from squadsheet.polls.models import Base
from squadsheet.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(Settings(), isolation_level="READ COMMITTED")
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


# Only the command line reports progress.
if context.config.cmd_opts:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
asyncio.run(migrate_database())
