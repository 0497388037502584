"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/squadsheet"
PROJECT_DIRECTORY = Path(__file__).parent.parent


async def execute_sql(database_url: str, query: str, *arguments: object) -> list[asyncpg.Record]:
    connection = await asyncpg.connect(database_url)
    try:
        return list(await connection.fetch(query, *arguments))
    finally:
        await connection.close()


@contextmanager
def create_temporary_database(prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database. The one that DATABASE_URL names is never opened."""
    server_url = urlsplit(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    maintenance_url = server_url._replace(path="/postgres").geturl()
    name = f"{prefix}_{secrets.token_hex(6)}"
    asyncio.run(execute_sql(maintenance_url, f"CREATE DATABASE {name}"))
    try:
        yield server_url._replace(path=f"/{name}").geturl()
    finally:
        asyncio.run(execute_sql(maintenance_url, f"DROP DATABASE {name} WITH (FORCE)"))


def run_alembic(database_url: str, *arguments: str) -> None:
    result = subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=PROJECT_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
        check=False,
    )
    if result.returncode != 0:
        raise RuntimeError(f"alembic {' '.join(arguments)} failed:\n{result.stdout}{result.stderr}")
