"""The health check for load balancers and monitors."""

from typing import Literal

from fastapi import APIRouter, Request
from pydantic import BaseModel
from sqlalchemy import select

from squadsheet.database import Database, DatabaseUnavailableError
from squadsheet.errors import describe_errors

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors(DatabaseUnavailableError))
async def get_health(request: Request) -> Health:
    """Check that the database answers."""
    database: Database = request.app.state.database
    async with database.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
