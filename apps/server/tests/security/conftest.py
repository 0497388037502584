import os
import secrets

import pytest

from harness.server import run_server


@pytest.fixture(scope="session")
def default_server(database_url):
    """A server process with default settings."""
    with run_server({"DATABASE_URL": database_url}) as server:
        yield server


@pytest.fixture(scope="session")
def proxied_variables(database_url):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": os.environ.get("REDIS_URL", ""),
        "FORWARDED_ALLOW_IPS": "127.0.0.1",
    }


@pytest.fixture(scope="session")
def proxied_server(proxied_variables):
    """A server process that trusts the tests as its proxy."""
    with run_server(proxied_variables) as server:
        yield server


@pytest.fixture
def forwarded_headers():
    """A random client address, because Redis keeps the counts of earlier runs for an hour."""
    return {"X-Forwarded-For": f"2001:db8:{secrets.token_hex(2)}:{secrets.token_hex(2)}::1"}
