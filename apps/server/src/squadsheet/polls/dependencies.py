"""What routes receive through dependency injection."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import APIKeyHeader

from squadsheet.polls.errors import OwnerSecretMissingError
from squadsheet.polls.service import PollService

_owner_secret_header = APIKeyHeader(
    name="X-Owner-Secret",
    scheme_name="OwnerSecret",
    description="The 64 hex characters whose SHA-256 is the poll's `ownerHash`.",
    auto_error=False,
)


# Both are coroutines because FastAPI runs a plain function in a thread.
async def get_poll_service(request: Request) -> PollService:
    service: PollService = request.app.state.poll_service
    return service


async def get_owner_secret(secret: Annotated[str | None, Depends(_owner_secret_header)]) -> str:
    if secret is None:
        raise OwnerSecretMissingError
    return secret


PollServiceDependency = Annotated[PollService, Depends(get_poll_service)]
OwnerSecret = Annotated[str, Depends(get_owner_secret)]
