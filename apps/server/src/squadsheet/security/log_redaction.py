"""Keeps owner secrets, player labels and full poll ids out of the logs."""

import logging
import re
import traceback

# A poll id has 22 alphanumeric characters and an owner secret 64. A link that a chat app
# truncated is still easy to complete, so shorter runs match too.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9]{12,}")
VISIBLE_PREFIX_LENGTH = 4


def _redact_path(value: object) -> object:
    if not (isinstance(value, str) and value.startswith("/")):
        return value
    path, _, _query = value.partition("?")
    return TOKEN_PATTERN.sub(lambda token: f"{token[0][:VISIBLE_PREFIX_LENGTH]}...", path)


def _format_traceback(error: BaseException) -> str:
    """Format `error` without its message, where PostgreSQL and Pydantic quote the data."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{type(error).__qualname__}"
    return f"{_format_traceback(error.__cause__)}\n\n{text}" if error.__cause__ else text


def redact_record(record: logging.LogRecord) -> bool:
    """A logging filter that redacts the request paths and the exception of `record`."""
    if isinstance(record.args, tuple):
        record.args = tuple(map(_redact_path, record.args))
    if record.exc_info and record.exc_info[1]:
        record.exc_text = _format_traceback(record.exc_info[1])
        record.exc_info = None
    return True


def configure_logging() -> None:
    """Log warnings to standard error, and redact that output and Uvicorn's."""
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    # At INFO level these log every packet, including the owner secret in `join`.
    for logger_name in ("engineio", "socketio"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    for logger_name in ("root", "uvicorn", "uvicorn.error", "uvicorn.access"):
        for handler in logging.getLogger(logger_name).handlers:
            handler.addFilter(redact_record)
