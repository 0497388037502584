"""Request and response bodies. Their docstrings become descriptions in openapi.json."""

import re
from datetime import MAXYEAR, MINYEAR, UTC, datetime, timedelta
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    field_serializer,
    field_validator,
)
from pydantic.alias_generators import to_camel

RETENTION_PERIOD = timedelta(days=7)
# Two years, one of which may be a leap year.
MAX_LEAD_TIME = timedelta(days=731)
MAX_PLAYER_COUNT = 100
# `2027-01-16T10:30:00+01:00`
RFC_3339_PATTERN = re.compile(
    r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)", re.ASCII | re.IGNORECASE
)


def _require_rfc_3339(value: object) -> object:
    # Pydantic alone also accepts numbers and numeric strings, as Unix times.
    if isinstance(value, datetime) or RFC_3339_PATTERN.fullmatch(str(value)):
        return value
    raise ValueError("must be an RFC 3339 date-time with a UTC offset")


def _require_utc_range(value: datetime) -> datetime:
    # In the first and last years, an offset can overflow the conversion to UTC.
    if not MINYEAR < value.year < MAXYEAR:
        raise ValueError(f"year {value.year} is out of range")
    return value


Timestamp = Annotated[
    AwareDatetime, BeforeValidator(_require_rfc_3339), AfterValidator(_require_utc_range)
]
Text = Annotated[
    str, Field(min_length=1, max_length=200, pattern=r"^[^\u0000-\u001f\u007f-\u009f]*$")
]
PlayerKey = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[A-Za-z0-9._~-]*$")]
Answer = Literal["available", "unavailable", "none"]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)


class PollPlayer(Schema):
    """A player as families see them, under a key that is random per poll."""

    key: PlayerKey
    label: Text


class PollContent(Schema):
    match_label: Text
    starts_at: Timestamp = Field(description="Kick-off, with the match's UTC offset.")
    opponent: Text
    team_name: Text
    players: list[PollPlayer] = Field(min_length=1, max_length=MAX_PLAYER_COUNT)


class PollDetails(PollContent):
    """An upload. Player keys are unique, and `startsAt` is from 7 days ago to 2 years ahead."""

    @field_validator("starts_at")
    @classmethod
    def require_current_match(cls, starts_at: datetime) -> datetime:
        if not -RETENTION_PERIOD <= starts_at - datetime.now(UTC) <= MAX_LEAD_TIME:
            raise ValueError("must be from 7 days ago to 2 years ahead")
        return starts_at

    @field_validator("players")
    @classmethod
    def require_unique_keys(cls, players: list[PollPlayer]) -> list[PollPlayer]:
        if len({player.key for player in players}) < len(players):
            raise ValueError("each key must be unique")
        return players


class PollCreate(PollDetails):
    """`PollDetails` and the hash that identifies the poll's owner."""

    owner_hash: str = Field(
        pattern=r"^[0-9a-fA-F]{64}$", description="The hex SHA-256 of the owner secret."
    )


class PollCreated(Schema):
    id: str


class Poll(PollContent, validate_by_name=True):
    """What anyone with the link can read. Players are in upload order."""

    id: str
    closed: bool


class VoteCast(Schema):
    """A family's answer, which replaces the player's current vote."""

    player_key: PlayerKey
    answer: Literal["available", "unavailable"]


class VoteWithdrawal(Schema):
    """Withdraws the player's vote, provided that it has not changed since `expectedUpdatedAt`."""

    player_key: PlayerKey
    answer: Literal["none"]
    expected_updated_at: Timestamp


class Vote(Schema, validate_by_name=True):
    """A player's current answer. Each change increases `updatedAt` by at least 1 ms."""

    player_key: str
    answer: Answer
    updated_at: datetime

    @field_serializer("updated_at")
    def format_updated_at(self, updated_at: datetime) -> str:
        # The fixed-width format of JavaScript's toISOString(), so the strings sort by time.
        return updated_at.isoformat(timespec="milliseconds").replace("+00:00", "Z")


class JoinRequest(Schema):
    """The payload of the socket's `join` event."""

    poll_id: Text
    owner_secret: Text
