"""Poll ids: 22 alphanumeric characters, because chat apps drop a trailing `-` from a link."""

import re
import secrets
import string

POLL_ID_LENGTH = 22
POLL_ID_ALPHABET = string.ascii_letters + string.digits
POLL_ID_PATTERN = re.compile(f"[{POLL_ID_ALPHABET}]{{{POLL_ID_LENGTH}}}")


def generate_poll_id() -> str:
    return "".join(secrets.choice(POLL_ID_ALPHABET) for _ in range(POLL_ID_LENGTH))


def is_poll_id(value: str) -> bool:
    return POLL_ID_PATTERN.fullmatch(value) is not None
