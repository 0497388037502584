"""Reads and writes polls in PostgreSQL. An expired poll is treated as absent."""

from datetime import datetime, timedelta, timezone

from sqlalchemy import Row
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection

from squadsheet.database import Database
from squadsheet.polls import statements
from squadsheet.polls.schemas import (
    RETENTION_PERIOD,
    Poll,
    PollCreate,
    PollDetails,
    PollPlayer,
    Vote,
    VoteCast,
    VoteWithdrawal,
)


class PollRepository:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def insert_poll(self, poll_id: str, poll: PollCreate) -> None:
        values = {"id": poll_id, "owner_hash": poll.owner_hash.lower(), **_build_poll_values(poll)}
        async with self._database.begin() as connection:
            await connection.execute(statements.INSERT_POLL, values)
            await _upsert_players(connection, poll_id, poll.players)

    async def find_poll(self, poll_id: str) -> Poll | None:
        async with self._database.connect() as connection:
            result = await connection.execute(statements.SELECT_POLL, {"poll": poll_id})
        row = result.first()
        if row is None:
            return None
        players = zip(row.player_keys, row.labels, strict=True)
        return Poll(
            id=poll_id,
            match_label=row.match_label,
            starts_at=row.starts_at.astimezone(timezone(timedelta(minutes=row.utc_offset_minutes))),
            opponent=row.opponent,
            team_name=row.team_name,
            players=[{"key": key, "label": label} for key, label in players],
            closed=row.closed,
        )

    async def find_owner_hash(self, poll_id: str) -> str | None:
        async with self._database.connect() as connection:
            return await connection.scalar(statements.SELECT_OWNER_HASH, {"poll": poll_id})

    async def update_open_poll(self, poll_id: str, details: PollDetails) -> bool:
        """Replace the details and the players. Return False if the poll is absent or closed."""
        async with self._database.begin() as connection:
            result = await connection.execute(
                statements.UPDATE_OPEN_POLL, {"poll": poll_id, **_build_poll_values(details)}
            )
            if result.rowcount == 0:
                return False
            await connection.execute(
                statements.DELETE_OTHER_PLAYERS,
                {"poll": poll_id, "players": [player.key for player in details.players]},
            )
            await _upsert_players(connection, poll_id, details.players)
        return True

    async def close_poll(self, poll_id: str) -> list[Vote] | None:
        """Close the poll and return its final votes, or None if it is absent."""
        async with self._database.begin() as connection:
            result = await connection.execute(statements.CLOSE_POLL, {"poll": poll_id})
            # A separate statement: the UPDATE's snapshot lacks any vote whose lock it waited for.
            return await _select_votes(connection, poll_id) if result.rowcount else None

    async def delete_poll(self, poll_id: str) -> None:
        async with self._database.connect() as connection:
            await connection.execute(statements.DELETE_POLL, {"poll": poll_id})

    async def delete_expired_batch(self) -> int:
        """Delete up to `PURGE_BATCH_SIZE` expired polls and return their count."""
        async with self._database.connect() as connection:
            result = await connection.execute(statements.DELETE_EXPIRED_POLLS)
        return result.rowcount

    async def list_votes(self, poll_id: str) -> list[Vote]:
        async with self._database.connect() as connection:
            return await _select_votes(connection, poll_id)

    async def upsert_vote(self, poll_id: str, vote: VoteCast) -> Vote | None:
        """Store the vote. Return None unless the poll is open and has the player."""
        parameters = {"poll": poll_id, "player": vote.player_key, "new_answer": vote.answer}
        try:
            async with self._database.connect() as connection:
                result = await connection.execute(statements.UPSERT_VOTE, parameters)
        except IntegrityError:
            # An update removed the player while the vote waited for the poll's lock.
            return None
        row = result.first()
        return _parse_vote(row) if row else None

    async def withdraw_vote(self, poll_id: str, withdrawal: VoteWithdrawal) -> Vote | None:
        """Set the answer to `none`. Return None unless the poll is open and the vote unchanged."""
        parameters = {
            "poll": poll_id,
            "player": withdrawal.player_key,
            "expected_updated_at": withdrawal.expected_updated_at,
        }
        async with self._database.connect() as connection:
            result = await connection.execute(statements.WITHDRAW_VOTE, parameters)
        row = result.first()
        return _parse_vote(row) if row else None


def _build_poll_values(details: PollDetails) -> dict[str, object]:
    utc_offset = details.starts_at.utcoffset() or timedelta()
    return {
        "match_label": details.match_label,
        "starts_at": details.starts_at,
        "utc_offset_minutes": utc_offset // timedelta(minutes=1),
        "opponent": details.opponent,
        "team_name": details.team_name,
        "expires_at": details.starts_at + RETENTION_PERIOD,
    }


def _parse_vote(row: Row[str, str, datetime]) -> Vote:
    return Vote(player_key=row.player_key, answer=row.answer, updated_at=row.updated_at)


async def _select_votes(connection: AsyncConnection, poll_id: str) -> list[Vote]:
    result = await connection.execute(statements.SELECT_VOTES, {"poll": poll_id})
    return [_parse_vote(row) for row in result]


async def _upsert_players(
    connection: AsyncConnection, poll_id: str, players: list[PollPlayer]
) -> None:
    rows = [
        {"poll_id": poll_id, "player_key": player.key, "label": player.label, "sort_index": index}
        for index, player in enumerate(players)
    ]
    await connection.execute(statements.UPSERT_PLAYER, rows)
