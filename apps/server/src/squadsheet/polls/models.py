"""The tables. A change here needs a migration."""

from datetime import datetime

from sqlalchemy import (
    CheckConstraint,
    DateTime,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    SmallInteger,
    Text,
    false,
)
from sqlalchemy.dialects.postgresql import TIMESTAMP
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# Random identifiers need no linguistic order, and bytewise comparison makes their indexes faster.
IDENTIFIER = Text(collation="C")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


class Poll(Base):
    __tablename__ = "polls"

    id: Mapped[str] = mapped_column(IDENTIFIER, primary_key=True)
    match_label: Mapped[str] = mapped_column(Text)
    starts_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    # timestamptz discards the offset, and families read the match's local time.
    utc_offset_minutes: Mapped[int] = mapped_column(SmallInteger)
    opponent: Mapped[str] = mapped_column(Text)
    team_name: Mapped[str] = mapped_column(Text)
    closed: Mapped[bool] = mapped_column(server_default=false())
    owner_hash: Mapped[str] = mapped_column(Text)
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), index=True)


class PollPlayer(Base):
    __tablename__ = "poll_players"

    poll_id: Mapped[str] = mapped_column(
        IDENTIFIER, ForeignKey(Poll.id, ondelete="CASCADE"), primary_key=True
    )
    player_key: Mapped[str] = mapped_column(IDENTIFIER, primary_key=True)
    label: Mapped[str] = mapped_column(Text)
    sort_index: Mapped[int] = mapped_column(SmallInteger)


class PollVote(Base):
    __tablename__ = "poll_votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["poll_id", "player_key"],
            [PollPlayer.poll_id, PollPlayer.player_key],
            ondelete="CASCADE",
        ),
        CheckConstraint("answer IN ('available', 'unavailable', 'none')", name="answer"),
    )

    poll_id: Mapped[str] = mapped_column(IDENTIFIER, primary_key=True)
    player_key: Mapped[str] = mapped_column(IDENTIFIER, primary_key=True)
    answer: Mapped[str] = mapped_column(Text)
    # Milliseconds, so that the value survives a round trip through a JavaScript Date.
    updated_at: Mapped[datetime] = mapped_column(TIMESTAMP(timezone=True, precision=3))
