"""Each test holds a poll's row lock in a transaction, to force one interleaving of a race."""

import asyncio

import asyncpg
import pytest
from sqlalchemy.exc import DBAPIError

from squadsheet.database import DatabaseUnavailableError
from squadsheet.polls.schemas import PollDetails, VoteCast, VoteWithdrawal
from tests.factories import build_poll_details, build_vote, build_withdrawal

pytestmark = pytest.mark.anyio

CLOSE_POLL = "UPDATE polls SET closed = true WHERE id = $1"
SELECT_IS_BLOCKING = "SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
VOTE = VoteCast.model_validate(build_vote("mateo"))


@pytest.fixture
async def run_blocked_operation(database_url, poll_id):
    """Start `operation`, commit `query` while it waits for the lock, and return its result."""
    connection = await asyncpg.connect(database_url)

    async def run_operation(operation, query):
        async with connection.transaction():
            await connection.execute("SELECT FROM polls WHERE id = $1 FOR NO KEY UPDATE", poll_id)
            task = asyncio.create_task(operation)
            while not (task.done() or await connection.fetchval(SELECT_IS_BLOCKING)):
                pass
            await connection.execute(query, poll_id)
        return await task

    yield run_operation
    await connection.close()


async def test_refuses_a_vote_that_waited_for_a_close(repository, poll_id, run_blocked_operation):
    assert await run_blocked_operation(repository.upsert_vote(poll_id, VOTE), CLOSE_POLL) is None


async def test_refuses_a_withdrawal_that_waited_for_a_close(
    repository, poll_id, cast_vote, run_blocked_operation
):
    withdrawal = VoteWithdrawal.model_validate(build_withdrawal(cast_vote(poll_id)))

    assert (
        await run_blocked_operation(repository.withdraw_vote(poll_id, withdrawal), CLOSE_POLL)
        is None
    )


async def test_refuses_a_vote_that_waited_for_its_players_removal(
    repository, poll_id, run_blocked_operation
):
    delete_player = "DELETE FROM poll_players WHERE poll_id = $1 AND player_key = 'mateo'"

    assert await run_blocked_operation(repository.upsert_vote(poll_id, VOTE), delete_player) is None


async def test_close_returns_the_vote_that_it_waited_for(
    repository, poll_id, run_blocked_operation
):
    insert_vote = "INSERT INTO poll_votes VALUES ($1, 'ada', 'available', now())"

    votes = await run_blocked_operation(repository.close_poll(poll_id), insert_vote)

    assert [(vote.player_key, vote.answer) for vote in votes] == [("ada", "available")]


async def test_reports_an_outage_when_the_connection_ends_during_a_vote(
    repository, poll_id, run_blocked_operation
):
    terminate_blocked_connection = """
        SELECT pg_terminate_backend(pid) FROM pg_locks, polls
        WHERE polls.id = $1 AND NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
    """

    with pytest.raises(DatabaseUnavailableError):
        await run_blocked_operation(
            repository.upsert_vote(poll_id, VOTE), terminate_blocked_connection
        )


async def test_rolls_back_an_update_whose_last_statement_fails(repository, poll_id):
    original_poll = await repository.find_poll(poll_id)
    details = PollDetails.model_validate(build_poll_details(opponent="United"))
    details.players[0].label = "PostgreSQL rejects \0"

    with pytest.raises(DBAPIError):
        await repository.update_open_poll(poll_id, details)

    assert await repository.find_poll(poll_id) == original_poll
