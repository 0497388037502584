import socket
from contextlib import suppress

import httpx2
import pytest

from harness.server import HOST, find_free_port, run_server, wait_until
from tests.factories import build_join_request, build_vote
from tests.tcp_proxy import run_proxy


@pytest.fixture(scope="module", params=["down", "stalled"])
def worker_without_redis(request, database_url):
    # The kernel accepts connections to this listener, and nothing ever answers them.
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1] if request.param == "stalled" else find_free_port()
        variables = {"DATABASE_URL": database_url, "REDIS_URL": f"redis://{HOST}:{port}"}
        with run_server(variables) as server, httpx2.Client(base_url=server.url) as worker:
            yield worker


def test_stores_a_vote(worker_without_redis, poll_id, list_votes):
    response = worker_without_redis.post(f"/polls/{poll_id}/votes", json=build_vote())

    assert response.status_code == 200
    assert list_votes(poll_id) == [response.json()]


def test_emits_to_sockets_of_the_same_worker(worker_without_redis, connect_socket, poll_id):
    subscriber = connect_socket(worker_without_redis.base_url)
    subscriber.join_room(build_join_request(poll_id))

    vote = worker_without_redis.post(f"/polls/{poll_id}/votes", json=build_vote()).json()

    assert subscriber.receive_event() == ["vote", {"pollId": poll_id, **vote}]


def test_enforces_rate_limits_in_memory(worker_without_redis):
    status_codes = [worker_without_redis.post("/polls", json={}).status_code for _ in range(101)]

    assert status_codes == [422] * 100 + [429]


def test_resumes_fan_out_after_an_outage(database_url, redis_url, workers, connect_socket, poll_id):
    with (
        run_proxy(redis_url) as proxy,
        run_server({"DATABASE_URL": database_url, "REDIS_URL": proxy.url}) as server,
    ):
        subscriber = connect_socket(server.url)
        subscriber.join_room(build_join_request(poll_id))
        proxy.disconnect()
        wait_until(lambda: "Cannot receive from redis" in server.log_path.read_text())

        def relay_vote():
            workers[0].post(f"/polls/{poll_id}/votes", json=build_vote())
            with suppress(TimeoutError):
                return subscriber.receive_event(timeout_seconds=0.2)

        proxy.restore()
        event, payload = wait_until(relay_vote)

    assert (event, payload["pollId"]) == ("vote", poll_id)
