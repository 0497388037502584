import asyncio
import os
from contextlib import ExitStack

import httpx2
import pytest
from fastapi.testclient import TestClient

from harness.database import create_temporary_database, execute_sql
from harness.server import run_server
from squadsheet.main import create_app
from squadsheet.settings import Settings
from tests.factories import OWNER_HEADERS, build_poll_upload, build_vote
from tests.socket_client import open_socket


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("squadsheet_test") as url:
        yield url


@pytest.fixture(scope="session")
def build_settings(database_url):
    """Build settings that do not depend on the environment."""
    defaults = {
        "database_url": database_url,
        "public_url": "https://polls.example",
        "cors_origins": [],
        "redis_url": None,
        "rate_limit_enabled": False,
        "forwarded_allow_ips": None,
    }
    return lambda **overrides: Settings(**defaults | overrides)


@pytest.fixture(scope="session")
def client(build_settings):
    """A client of the whole application, running in this process."""
    with TestClient(create_app(build_settings())) as test_client:
        yield test_client


@pytest.fixture
def create_client(build_settings):
    """Like `client`, for a new application with the given settings."""
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(
            TestClient(create_app(build_settings(**overrides)))
        )


@pytest.fixture
def query_database(database_url):
    return lambda query, *arguments: asyncio.run(execute_sql(database_url, query, *arguments))


@pytest.fixture(scope="session")
def create_poll(client):
    """Create a poll that `OWNER_HEADERS` owns, and return its id. Overrides are camelCase."""

    def post_poll(**overrides):
        response = client.post("/polls", json=build_poll_upload(**overrides))
        return response.raise_for_status().json()["id"]

    return post_poll


@pytest.fixture
def poll_id(create_poll):
    return create_poll()


@pytest.fixture
def cast_vote(client):
    def post_vote(poll_id, player_key="mateo", answer="available"):
        response = client.post(f"/polls/{poll_id}/votes", json=build_vote(player_key, answer))
        return response.raise_for_status().json()

    return post_vote


@pytest.fixture
def list_votes(client):
    return lambda poll_id: (
        client.get(f"/polls/{poll_id}/votes", headers=OWNER_HEADERS).raise_for_status().json()
    )


@pytest.fixture
def close_poll(client):
    return lambda poll_id: (
        client.post(f"/polls/{poll_id}/close", headers=OWNER_HEADERS).raise_for_status().json()
    )


@pytest.fixture
def expire_poll(query_database):
    return lambda poll_id: query_database(
        "UPDATE polls SET expires_at = now() - interval '1 second' WHERE id = $1", poll_id
    )


@pytest.fixture(scope="session")
def redis_url():
    return os.environ.get("REDIS_URL") or pytest.skip("REDIS_URL is not set")


@pytest.fixture(scope="session")
def workers(database_url):
    """Clients of two server processes that share the database and, if it is set, REDIS_URL."""
    variables = {
        "DATABASE_URL": database_url,
        "REDIS_URL": os.environ.get("REDIS_URL", ""),
        "RATE_LIMIT_ENABLED": "false",
    }
    with ExitStack() as stack:
        servers = [stack.enter_context(run_server(variables)) for _ in range(2)]
        yield [stack.enter_context(httpx2.Client(base_url=server.url)) for server in servers]


@pytest.fixture
def connect_socket():
    with ExitStack() as stack:
        yield lambda url, headers=None: stack.enter_context(open_socket(url, headers))


@pytest.fixture
def anyio_backend():
    return "asyncio"
