import pytest

from harness.server import HOST, find_free_port, wait_until
from tests.factories import OWNER_HEADERS, UNKNOWN_POLL_ID, build_poll_upload, build_vote
from tests.tcp_proxy import TcpProxy, run_proxy


@pytest.fixture
def proxy(database_url):
    with run_proxy(database_url) as database_proxy:
        yield database_proxy


def test_reports_a_healthy_database(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/health", None),
        ("POST", "/polls", build_poll_upload()),
        ("GET", f"/polls/{UNKNOWN_POLL_ID}", None),
        ("POST", f"/polls/{UNKNOWN_POLL_ID}/votes", build_vote()),
        ("POST", f"/polls/{UNKNOWN_POLL_ID}/close", None),
    ],
)
def test_returns_503_when_started_without_a_database(create_client, method, path, body):
    client = create_client(database_url=f"postgresql://postgres@{HOST}:{find_free_port()}/absent")

    response = client.request(method, path, json=body, headers=OWNER_HEADERS)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize("start_outage", [TcpProxy.disconnect, TcpProxy.stall])
def test_returns_503_only_during_an_outage(proxy, create_client, poll_id, start_outage):
    client = create_client(database_url=proxy.url)

    start_outage(proxy)
    response_during_outage = client.post(f"/polls/{poll_id}/votes", json=build_vote())
    proxy.restore()
    response_after_outage = client.post(f"/polls/{poll_id}/votes", json=build_vote())

    assert (response_during_outage.status_code, response_after_outage.status_code) == (503, 200)


def test_replaces_a_connection_that_postgresql_closed_while_idle(
    create_client, database_url, query_database
):
    separator = "&" if "?" in database_url else "?"
    client = create_client(database_url=f"{database_url}{separator}application_name=idle")
    terminate_connections = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'idle'
    """
    assert query_database(terminate_connections) != []
    wait_until(lambda: query_database(terminate_connections) == [])

    assert client.get("/health").status_code == 200
