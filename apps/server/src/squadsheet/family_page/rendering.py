"""The page's HTML, in the language of the request."""

from pathlib import Path

from fastapi import Response
from fastapi.requests import HTTPConnection
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from squadsheet.errors import ApiError
from squadsheet.family_page.player_label import parse_label
from squadsheet.family_page.static_files import STATIC_PATH
from squadsheet.family_page.translation import TEXTS_BY_LANGUAGE, format_kickoff, negotiate_language

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(format_kickoff=format_kickoff, parse_label=parse_label)


def render_template(request: HTTPConnection, template_name: str, **context: object) -> Response:
    language = negotiate_language(request.headers.get("Accept-Language", ""))
    html = _templates.get_template(template_name).render(
        context, language=language, texts=TEXTS_BY_LANGUAGE[language], static_path=STATIC_PATH
    )
    return HTMLResponse(html, headers={"Content-Language": language, "Vary": "Accept-Language"})


def render_error_page(request: HTTPConnection, error: ApiError) -> Response:
    response = render_template(request, "error.html.jinja", error_code=error.code)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response
