import httpx2
import pytest
from websockets.exceptions import InvalidStatus

from harness.server import run_server
from squadsheet.family_page.static_files import STATIC_PATH
from tests.factories import build_join_request, build_poll_upload, build_vote


@pytest.fixture
def limited_client(create_client):
    return create_client(rate_limit_enabled=True)


def send_requests(client, method, path, request_count):
    return {client.request(method, path).status_code for _ in range(request_count)}


def test_allows_100_new_polls_an_hour(limited_client):
    *allowed, refused = [
        limited_client.post("/polls", json=build_poll_upload()) for _ in range(101)
    ]

    assert {response.status_code for response in allowed} == {201}
    assert (refused.status_code, refused.json()["code"]) == (429, "rate_limit_exceeded")
    assert 60 < int(refused.headers["Retry-After"]) <= 3600


def test_allows_600_other_requests_a_minute(limited_client, poll_id):
    assert send_requests(limited_client, "GET", "/polls/unknown", 600) == {404}

    response = limited_client.post(f"/polls/{poll_id}/votes", json=build_vote())

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_asks_a_family_to_wait_on_the_page(limited_client, poll_id):
    send_requests(limited_client, "GET", "/polls/unknown", 600)

    response = limited_client.get(f"/p/{poll_id}")

    assert (response.status_code, "Retry-After" in response.headers) == (429, True)
    assert "<h1>Too many visits from this network</h1>" in response.text


def test_accepts_votes_after_the_poll_limit_is_reached(limited_client, poll_id):
    assert send_requests(limited_client, "POST", "/polls", 101) == {422, 429}

    assert limited_client.post(f"/polls/{poll_id}/votes", json=build_vote()).status_code == 200


@pytest.mark.parametrize("path", ["/health", f"{STATIC_PATH}/page.css"], ids=["health", "static"])
def test_exempts_the_health_check_and_static_files(limited_client, path):
    assert send_requests(limited_client, "GET", "/polls/unknown", 601) == {404, 429}

    assert limited_client.get(path).status_code == 200


def test_counts_nothing_when_disabled(client):
    assert send_requests(client, "POST", "/polls", 101) == {422}


def test_counts_socket_handshakes_and_joins(
    proxied_server, forwarded_headers, connect_socket, poll_id
):
    socket = connect_socket(proxied_server.url, forwarded_headers)

    results = [socket.join_room(build_join_request(poll_id))["ok"] for _ in range(600)]

    assert results == [True] * 599 + [False]
    with pytest.raises(InvalidStatus, match="429"):
        connect_socket(proxied_server.url, forwarded_headers)


@pytest.mark.usefixtures("redis_url")
def test_shares_the_count_between_workers(proxied_server, proxied_variables, forwarded_headers):
    with httpx2.Client(base_url=proxied_server.url, headers=forwarded_headers) as worker:
        assert send_requests(worker, "POST", "/polls", 100) == {422}

    with run_server(proxied_variables) as other_server:
        response = httpx2.post(f"{other_server.url}/polls", headers=forwarded_headers)

    assert response.status_code == 429
