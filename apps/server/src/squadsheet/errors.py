"""Typed errors, their HTTP responses and their OpenAPI descriptions."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, ClassVar, Literal

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, PlainTextResponse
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

MAX_REPORTED_VALIDATION_ERRORS = 10


class ErrorResponse(BaseModel):
    """A stable `code` for programs and a `detail` for developers."""

    code: ErrorCode
    detail: str


class ApiError(Exception):
    """An error that the API reports to the client."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]
    description: ClassVar[str]
    headers: Mapping[str, str] | None = None

    def __init__(self, detail: str | None = None) -> None:
        super().__init__(detail or self.description)

    def build_response(self) -> Response:
        body = ErrorResponse(code=self.code, detail=str(self))
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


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


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.build_response()

    # FastAPI's own handler echoes the input, which fails on NaN and on lone surrogates.
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_body(_request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return InvalidInputError(detail).build_response()

    # FastAPI raises 400 for a body with invalid UTF-8 or excessive nesting.
    @app.exception_handler(HTTPStatus.BAD_REQUEST)
    async def handle_unparsable_body(_request: Request, _error: Exception) -> Response:
        return InvalidInputError().build_response()

    # A chunked body gets the response that Starlette sends for an excessive Content-Length.
    @app.exception_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    async def handle_oversized_body(_request: Request, _error: Exception) -> Response:
        return PlainTextResponse("Content Too Large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
