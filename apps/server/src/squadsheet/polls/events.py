"""The Socket.IO server, and the events that it sends to a poll's room."""

import asyncio
import logging

import socketio

from squadsheet.polls.schemas import Vote
from squadsheet.settings import Settings

MAX_MESSAGE_LENGTH = 1024
EMIT_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


def get_room_name(poll_id: str) -> str:
    return f"poll:{poll_id}"


def create_socket_server(settings: Settings) -> socketio.AsyncServer:
    client_manager = None
    if settings.redis_url:
        # A read timeout would end the subscription whenever the channel is idle.
        client_manager = socketio.AsyncRedisManager(
            str(settings.redis_url), channel="squadsheet", redis_options={"socket_timeout": None}
        )
    return socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        client_manager=client_manager,
        # Android sends the server's own URL as Origin.
        cors_allowed_origins=[settings.public_url, *settings.cors_origins],
        max_http_buffer_size=MAX_MESSAGE_LENGTH,
        # One event at a time per socket, so that concurrent joins cannot exceed the room limit.
        async_handlers=False,
        # By default both libraries install their own handlers, which would bypass redaction.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )


class PollEvents:
    """Emits in background tasks, so that a stalled Redis never delays a response."""

    def __init__(self, socket_server: socketio.AsyncServer) -> None:
        self._socket_server = socket_server
        self._pending_tasks: set[asyncio.Task[None]] = set()

    def publish_vote(self, poll_id: str, vote: Vote) -> None:
        self._schedule_emit("vote", poll_id, vote.model_dump())

    def publish_closed(self, poll_id: str) -> None:
        self._schedule_emit("closed", poll_id, {})

    async def close(self) -> None:
        await asyncio.gather(*self._pending_tasks)
        await self._socket_server.shutdown()

    def _schedule_emit(self, event: str, poll_id: str, payload: dict[str, str]) -> None:
        task = asyncio.create_task(self._emit_event(event, poll_id, payload))
        self._pending_tasks.add(task)
        task.add_done_callback(self._pending_tasks.discard)

    async def _emit_event(self, event: str, poll_id: str, payload: dict[str, str]) -> None:
        try:
            async with asyncio.timeout(EMIT_TIMEOUT_SECONDS):
                await self._socket_server.emit(
                    event, {"pollId": poll_id, **payload}, to=get_room_name(poll_id)
                )
        except TimeoutError:
            logger.warning("Redis timed out: a %s event did not reach other workers", event)
