"""The ways in which a poll operation is refused."""

from http import HTTPStatus
from types import MappingProxyType

from squadsheet.errors import ApiError


class OwnerSecretMissingError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "owner_secret_missing"
    description = "The X-Owner-Secret header is missing."
    headers = MappingProxyType({"WWW-Authenticate": "APIKey"})


class OwnerSecretMismatchError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "owner_secret_mismatch"
    description = "X-Owner-Secret does not match the poll's ownerHash."


class PollNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "poll_not_found"
    description = "The poll is unknown or has expired."


class PlayerNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "player_not_found"
    description = "The poll has no player with this playerKey."


class PollClosedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "poll_closed"
    description = "The poll is closed."


class VoteChangedError(ApiError):
    status_code = HTTPStatus.PRECONDITION_FAILED
    code = "vote_changed"
    description = "expectedUpdatedAt is not the updatedAt of the player's current vote."
