"""An acknowledged vote survives races between server processes, and a killed process."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest

from harness.server import run_server
from tests.factories import OWNER_HEADERS, build_players, build_vote

RACE_COUNT = 30


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=16) as thread_pool:
        yield thread_pool


def post_vote(worker, poll_id, *vote_fields):
    return worker.post(f"/polls/{poll_id}/votes", json=build_vote(*vote_fields))


def test_close_returns_exactly_the_acknowledged_votes(workers, create_poll, executor):
    players = build_players(24)
    status_codes = set()

    for race_index in range(RACE_COUNT):
        poll_id = create_poll(players=players)
        pending_votes = []
        for index, player in enumerate(players):
            if index == len(players) // 2:
                pending_close = executor.submit(
                    workers[race_index % 2].post, f"/polls/{poll_id}/close", headers=OWNER_HEADERS
                )
            pending_votes.append(
                executor.submit(post_vote, workers[index % 2], poll_id, player["key"])
            )

        responses = [future.result() for future in pending_votes]
        acknowledged_votes = [response.json() for response in responses if response.is_success]
        assert pending_close.result().json() == acknowledged_votes
        status_codes.update(response.status_code for response in responses)

    assert status_codes == {200, 409}


def test_stores_the_concurrent_answer_with_the_greatest_updated_at(
    workers, poll_id, list_votes, executor
):
    pending_votes = [
        executor.submit(post_vote, worker, poll_id, "mateo", answer)
        for _ in range(50)
        for worker, answer in zip(workers, ["available", "unavailable"], strict=True)
    ]

    votes = [future.result().json() for future in pending_votes]

    assert len({vote["updatedAt"] for vote in votes}) == 100
    assert list_votes(poll_id) == [max(votes, key=lambda vote: vote["updatedAt"])]


def test_keeps_acknowledged_votes_when_the_server_is_killed(
    database_url, create_poll, list_votes, executor
):
    players = build_players(100)
    poll_id = create_poll(players=players)
    acknowledged_votes = []

    with (
        run_server({"DATABASE_URL": database_url}) as server,
        httpx2.Client(base_url=server.url) as worker,
    ):

        def vote_until_killed(player):
            with suppress(httpx2.TransportError):
                acknowledged_votes.append(post_vote(worker, poll_id, player["key"]).json())
            if len(acknowledged_votes) >= 40:
                server.process.kill()

        list(executor.map(vote_until_killed, players))

    stored_votes = list_votes(poll_id)
    assert 40 <= len(acknowledged_votes) < 100
    assert [vote for vote in acknowledged_votes if vote not in stored_votes] == []
