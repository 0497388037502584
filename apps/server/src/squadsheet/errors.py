"""Typed errors and their OpenAPI descriptions."""

from collections.abc import Mapping
from http import HTTPStatus
from types import MappingProxyType
from typing import Any, ClassVar, Literal

from pydantic import BaseModel

ErrorCode = Literal[
    "database_unavailable",
    "invalid_input",
    "owner_secret_missing",
    "owner_secret_mismatch",
    "player_not_found",
    "poll_closed",
    "poll_not_found",
    "rate_limit_exceeded",
    "vote_changed",
]
ResponseDescriptions = dict[int | str, dict[str, Any]]


class ErrorResponse(BaseModel):
    """A stable `code` for programs and a `detail` for developers."""

    code: ErrorCode
    detail: str


class ApiError(Exception):
    """An error that the API reports to the client."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]
    description: ClassVar[str]
    headers: Mapping[str, str] = MappingProxyType({})

    def __init__(self, detail: str | None = None) -> None:
        super().__init__(detail or self.description)


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    description = "The request body is not valid JSON or violates its schema."


def describe_errors(*error_types: type[ApiError]) -> ResponseDescriptions:
    """Return a route's OpenAPI `responses` for `error_types`."""
    descriptions: dict[int, list[str]] = {}
    for error_type in error_types:
        descriptions.setdefault(error_type.status_code.value, []).append(error_type.description)
    return {
        status_code: {"model": ErrorResponse, "description": " ".join(sentences)}
        for status_code, sentences in descriptions.items()
    }
