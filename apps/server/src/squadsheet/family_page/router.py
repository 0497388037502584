"""The routes under `PAGE_PATH`."""

from fastapi import APIRouter, Request, Response

from squadsheet.family_page.calendar_event import build_calendar
from squadsheet.family_page.rendering import render_template
from squadsheet.polls.dependencies import PollServiceDependency
from squadsheet.polls.schemas import Poll

PAGE_PATH = "/p"

router = APIRouter()


@router.get("/{poll_id}/calendar.ics")
async def get_calendar(poll_id: str, service: PollServiceDependency) -> Response:
    poll = await service.get_poll(poll_id)
    return Response(
        build_calendar(poll.id, _format_match_title(poll), poll.starts_at),
        media_type="text/calendar",
        headers={"Content-Disposition": 'attachment; filename="match.ics"'},
    )


# `:path` gives a truncated or extended link the error page too. Link previews can start with HEAD.
@router.api_route("/{poll_id:path}", methods=["GET", "HEAD"])
async def get_page(poll_id: str, request: Request, service: PollServiceDependency) -> Response:
    poll = await service.get_poll(poll_id.removesuffix("/"))
    return render_template(
        request,
        "poll.html.jinja",
        poll=poll,
        match_title=_format_match_title(poll),
        page_path=f"{PAGE_PATH}/{poll.id}",
        public_url=request.app.state.settings.public_url,
    )


def _format_match_title(poll: Poll) -> str:
    return f"{poll.team_name} · {poll.match_label}"
