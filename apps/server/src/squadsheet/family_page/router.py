"""The routes under `PAGE_PATH`."""

from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from squadsheet.database import DatabaseUnavailableError
from squadsheet.errors import ApiError
from squadsheet.family_page.calendar_event import build_calendar
from squadsheet.family_page.player_label import parse_label
from squadsheet.family_page.static_files import STATIC_PATH
from squadsheet.family_page.translation import TEXTS_BY_LANGUAGE, format_kickoff, negotiate_language
from squadsheet.polls.dependencies import PollServiceDependency
from squadsheet.polls.errors import PollNotFoundError
from squadsheet.polls.schemas import Poll

PAGE_PATH = "/p"

router = APIRouter()
_templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(format_kickoff=format_kickoff, parse_label=parse_label)


@router.get("/{poll_id}/calendar.ics")
async def get_calendar(poll_id: str, request: Request, service: PollServiceDependency) -> Response:
    try:
        poll = await service.get_poll(poll_id)
    except (PollNotFoundError, DatabaseUnavailableError) as error:
        return _render_error(request, error)
    return Response(
        build_calendar(poll.id, _format_match_title(poll), poll.starts_at),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="match.ics"'},
    )


# `:path` gives a truncated or extended link the error page too. Link previews can start with HEAD.
@router.api_route("/{poll_id:path}", methods=["GET", "HEAD"])
async def get_page(poll_id: str, request: Request, service: PollServiceDependency) -> Response:
    try:
        poll = await service.get_poll(poll_id.removesuffix("/"))
    except (PollNotFoundError, DatabaseUnavailableError) as error:
        return _render_error(request, error)
    return _render_template(
        request,
        "poll.html.jinja",
        HTTPStatus.OK,
        poll=poll,
        match_title=_format_match_title(poll),
        page_path=f"{PAGE_PATH}/{poll.id}",
        public_url=request.app.state.settings.public_url,
    )


def _format_match_title(poll: Poll) -> str:
    return f"{poll.team_name} · {poll.match_label}"


def _render_error(request: Request, error: ApiError) -> Response:
    return _render_template(request, "error.html.jinja", error.status_code, error_code=error.code)


def _render_template(
    request: Request, template_name: str, status_code: int, **context: object
) -> Response:
    language = negotiate_language(request.headers.get("Accept-Language", ""))
    html = _templates.get_template(template_name).render(
        context, language=language, texts=TEXTS_BY_LANGUAGE[language], static_path=STATIC_PATH
    )
    return HTMLResponse(
        html, status_code, {"Content-Language": language, "Vary": "Accept-Language"}
    )
