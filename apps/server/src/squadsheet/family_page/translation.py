"""The page's texts and dates in the language that the browser asks for."""

import json
import re
from datetime import datetime
from pathlib import Path

from babel.dates import format_datetime

DEFAULT_LANGUAGE = "en"
TEXTS_BY_LANGUAGE: dict[str, dict[str, str]] = {
    path.stem: json.loads(path.read_bytes())
    for path in sorted((Path(__file__).parent / "translations").glob("*.json"))
}

# `es` or `es-419;q=0.9`
_LANGUAGE_RANGE = re.compile(
    r"(?P<language>[a-z]+)(?:-[a-z0-9-]+)?(?:\s*;\s*q=(?P<quality>[01](?:\.[0-9]{0,3})?))?"
)


def negotiate_language(accept_language: str) -> str:
    """Return the supported language with the highest quality value, the first one on a tie."""
    best_language, best_quality = DEFAULT_LANGUAGE, 0.0
    for language_range in accept_language.lower().split(","):
        match = _LANGUAGE_RANGE.fullmatch(language_range.strip())
        if match is None or match["language"] not in TEXTS_BY_LANGUAGE:
            continue
        quality = float(match["quality"] or 1)
        if quality > best_quality:
            best_language, best_quality = match["language"], quality
    return best_language


def format_kickoff(starts_at: datetime, language: str) -> str:
    """Format `starts_at` in its own UTC offset, which is the match's local time."""
    pattern = TEXTS_BY_LANGUAGE[language]["kickoff_pattern"]
    text = format_datetime(starts_at, pattern, locale=language)
    return text[0].upper() + text[1:]
