"""Turns errors into responses: HTML for the family page and JSON for the API."""

from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse, PlainTextResponse

from squadsheet.errors import ApiError, ErrorResponse, InvalidInputError
from squadsheet.family_page.rendering import render_error_page
from squadsheet.family_page.router import PAGE_PATH

MAX_REPORTED_VALIDATION_ERRORS = 10


def build_error_response(request: HTTPConnection, error: ApiError) -> Response:
    if request.scope["path"].startswith(f"{PAGE_PATH}/"):
        return render_error_page(request, error)
    body = ErrorResponse(code=error.code, detail=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error)

    # FastAPI's own handler echoes the input, which fails on NaN and on lone surrogates.
    @app.exception_handler(RequestValidationError)
    async def handle_invalid_body(request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(request, InvalidInputError(detail))

    # FastAPI raises 400 for a body with invalid UTF-8 or excessive nesting.
    @app.exception_handler(HTTPStatus.BAD_REQUEST)
    async def handle_unparsable_body(request: Request, _error: Exception) -> Response:
        return build_error_response(request, InvalidInputError())

    # A chunked body gets the response that Starlette sends for an excessive Content-Length.
    @app.exception_handler(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
    async def handle_oversized_body(_request: Request, _error: Exception) -> Response:
        return PlainTextResponse("Content Too Large", HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
