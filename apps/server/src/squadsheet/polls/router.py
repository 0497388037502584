"""The poll routes. Their docstrings become descriptions in openapi.json."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body, Path

from squadsheet.database import DatabaseUnavailableError
from squadsheet.errors import InvalidInputError, describe_errors
from squadsheet.polls.dependencies import OwnerSecret, PollServiceDependency
from squadsheet.polls.errors import (
    OwnerSecretMismatchError,
    OwnerSecretMissingError,
    PlayerNotFoundError,
    PollClosedError,
    PollNotFoundError,
    VoteChangedError,
)
from squadsheet.polls.schemas import (
    Poll,
    PollCreate,
    PollCreated,
    PollDetails,
    Vote,
    VoteCast,
    VoteWithdrawal,
)
from squadsheet.security.middleware import BODY_LIMIT_RESPONSE
from squadsheet.security.rate_limiter import RateLimitExceededError

PollId = Annotated[str, Path(alias="id", description="22 alphanumeric characters.")]
VoteSubmission = Annotated[VoteCast | VoteWithdrawal, Body(discriminator="answer")]

OWNER_ERRORS = (OwnerSecretMissingError, OwnerSecretMismatchError, PollNotFoundError)

router = APIRouter(
    prefix="/polls",
    tags=["polls"],
    responses=BODY_LIMIT_RESPONSE
    | describe_errors(InvalidInputError, RateLimitExceededError, DatabaseUnavailableError),
)


# Routes are matched in order, so the two that families call come first.
@router.post(
    "/{id}/votes",
    responses=describe_errors(
        PollNotFoundError, PlayerNotFoundError, PollClosedError, VoteChangedError
    ),
)
async def submit_vote(
    poll_id: PollId, submission: VoteSubmission, service: PollServiceDependency
) -> Vote:
    """Set or withdraw a player's answer. The last write wins."""
    return await service.submit_vote(poll_id, submission)


@router.get("/{id}", responses=describe_errors(PollNotFoundError))
async def get_poll(poll_id: PollId, service: PollServiceDependency) -> Poll:
    """Read a poll and its players, without the votes."""
    return await service.get_poll(poll_id)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_poll(poll: PollCreate, service: PollServiceDependency) -> PollCreated:
    """Create a poll, which expires 7 days after `startsAt`."""
    return PollCreated(id=await service.create_poll(poll))


@router.put(
    "/{id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(*OWNER_ERRORS, PollClosedError),
)
async def update_poll(
    poll_id: PollId, details: PollDetails, owner_secret: OwnerSecret, service: PollServiceDependency
) -> None:
    """Replace an open poll's details, keep the votes of remaining keys and recompute the expiry."""
    await service.update_poll(poll_id, owner_secret, details)


@router.get("/{id}/votes", responses=describe_errors(*OWNER_ERRORS))
async def list_votes(
    poll_id: PollId, owner_secret: OwnerSecret, service: PollServiceDependency
) -> list[Vote]:
    """List the current votes in player order, including withdrawn ones."""
    return await service.list_votes(poll_id, owner_secret)


@router.post("/{id}/close", responses=describe_errors(*OWNER_ERRORS))
async def close_poll(
    poll_id: PollId, owner_secret: OwnerSecret, service: PollServiceDependency
) -> list[Vote]:
    """Close a poll and return its final votes. Idempotent."""
    return await service.close_poll(poll_id, owner_secret)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(*OWNER_ERRORS))
async def delete_poll(
    poll_id: PollId, owner_secret: OwnerSecret, service: PollServiceDependency
) -> None:
    """Delete a poll with its players and votes."""
    await service.delete_poll(poll_id, owner_secret)
