"""The socket's `join` event, which admits a poll's owner to its room."""

import socketio
from pydantic import ValidationError

from squadsheet.errors import ApiError
from squadsheet.polls.events import get_room_name
from squadsheet.polls.schemas import JoinRequest
from squadsheet.polls.service import PollService
from squadsheet.security.rate_limiter import REQUEST_LIMIT, RateLimiter

MAX_ROOMS_PER_SOCKET = 100


def register_join_handler(
    socket_server: socketio.AsyncServer, service: PollService, rate_limiter: RateLimiter
) -> None:
    async def join_room(socket_id: str, payload: object = None, *_: object) -> dict[str, bool]:
        scope = socket_server.get_environ(socket_id)["asgi.scope"]
        try:
            await rate_limiter.enforce_limit(scope, REQUEST_LIMIT)
            request = JoinRequest.model_validate(payload)
            await service.authorize_owner(request.poll_id, request.owner_secret)
        except (ApiError, ValidationError):
            return {"ok": False}

        # `socket_server.rooms` would scan the rooms of every socket.
        session = await socket_server.get_session(socket_id)
        poll_ids = {*session.get("poll_ids", ()), request.poll_id}
        if len(poll_ids) > MAX_ROOMS_PER_SOCKET:
            return {"ok": False}
        await socket_server.save_session(socket_id, {"poll_ids": poll_ids})
        await socket_server.enter_room(socket_id, get_room_name(request.poll_id))
        return {"ok": True}

    socket_server.on("join", join_room)
