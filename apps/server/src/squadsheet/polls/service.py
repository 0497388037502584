"""The rules of a poll: who may do what, why an operation is refused, and which events follow."""

import hashlib
import hmac

from squadsheet.errors import ApiError
from squadsheet.polls.errors import (
    OwnerSecretMismatchError,
    PlayerNotFoundError,
    PollClosedError,
    PollNotFoundError,
    VoteChangedError,
)
from squadsheet.polls.events import PollEvents
from squadsheet.polls.identifiers import generate_poll_id, is_poll_id
from squadsheet.polls.repository import PollRepository
from squadsheet.polls.schemas import Poll, PollCreate, PollDetails, Vote, VoteCast, VoteWithdrawal


class PollService:
    """Every method raises `PollNotFoundError` for a malformed, unknown or expired `poll_id`."""

    def __init__(self, repository: PollRepository, events: PollEvents) -> None:
        self._repository = repository
        self._events = events

    async def create_poll(self, poll: PollCreate) -> str:
        """Store `poll` and return its id."""
        poll_id = generate_poll_id()
        await self._repository.insert_poll(poll_id, poll)
        return poll_id

    async def get_poll(self, poll_id: str) -> Poll:
        _require_poll_id(poll_id)
        poll = await self._repository.find_poll(poll_id)
        if poll is None:
            raise PollNotFoundError
        return poll

    async def authorize_owner(self, poll_id: str, owner_secret: str) -> None:
        _require_poll_id(poll_id)
        owner_hash = await self._repository.find_owner_hash(poll_id)
        if owner_hash is None:
            raise PollNotFoundError
        if not hmac.compare_digest(hashlib.sha256(owner_secret.encode()).hexdigest(), owner_hash):
            raise OwnerSecretMismatchError

    async def update_poll(self, poll_id: str, owner_secret: str, details: PollDetails) -> None:
        await self.authorize_owner(poll_id, owner_secret)
        if not await self._repository.update_open_poll(poll_id, details):
            is_present = await self._repository.find_owner_hash(poll_id) is not None
            raise PollClosedError if is_present else PollNotFoundError

    async def close_poll(self, poll_id: str, owner_secret: str) -> list[Vote]:
        """Close the poll and return its final votes, which include every acknowledged one."""
        await self.authorize_owner(poll_id, owner_secret)
        votes = await self._repository.close_poll(poll_id)
        if votes is None:
            raise PollNotFoundError
        self._events.publish_closed(poll_id)
        return votes

    async def delete_poll(self, poll_id: str, owner_secret: str) -> None:
        await self.authorize_owner(poll_id, owner_secret)
        await self._repository.delete_poll(poll_id)

    async def list_votes(self, poll_id: str, owner_secret: str) -> list[Vote]:
        await self.authorize_owner(poll_id, owner_secret)
        return await self._repository.list_votes(poll_id)

    async def submit_vote(self, poll_id: str, submission: VoteCast | VoteWithdrawal) -> Vote:
        _require_poll_id(poll_id)
        if isinstance(submission, VoteCast):
            vote = await self._repository.upsert_vote(poll_id, submission)
        else:
            vote = await self._repository.withdraw_vote(poll_id, submission)
        if vote is None:
            raise _diagnose_rejection(await self.get_poll(poll_id), submission)
        self._events.publish_vote(poll_id, vote)
        return vote


def _require_poll_id(poll_id: str) -> None:
    if not is_poll_id(poll_id):
        raise PollNotFoundError


def _diagnose_rejection(poll: Poll, submission: VoteCast | VoteWithdrawal) -> ApiError:
    if poll.closed:
        return PollClosedError()
    has_player = any(player.key == submission.player_key for player in poll.players)
    if has_player and isinstance(submission, VoteWithdrawal):
        return VoteChangedError()
    return PlayerNotFoundError()
