"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from unittest.mock import patch
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/squadsheet"
PROJECT_DIRECTORY = Path(__file__).parent.parent


async def execute_sql(database_url: str, query: str, *arguments: object) -> list[asyncpg.Record]:
    connection = await asyncpg.connect(database_url)
    try:
        return list(await connection.fetch(query, *arguments))
    finally:
        await connection.close()


@contextmanager
def create_temporary_database(prefix: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database at `revision`. The one in DATABASE_URL is never opened."""
    server_url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    maintenance_url = server_url._replace(path="/postgres").geturl()
    name = f"{prefix}_{secrets.token_hex(6)}"
    database_url = server_url._replace(path=f"/{name}").geturl()
    asyncio.run(execute_sql(maintenance_url, f"CREATE DATABASE {name}"))
    try:
        with configure_alembic(database_url) as config:
            command.upgrade(config, revision)
        yield database_url
    finally:
        asyncio.run(execute_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def configure_alembic(database_url: str) -> Iterator[Config]:
    with patch.dict(os.environ, DATABASE_URL=database_url):
        yield Config(PROJECT_DIRECTORY / "alembic.ini", stdout=sys.stdout)
