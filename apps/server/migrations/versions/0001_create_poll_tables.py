"""Create the poll tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "polls",
        sa.Column("id", sa.Text(collation="C"), primary_key=True),
        sa.Column("match_label", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("opponent", sa.Text(), nullable=False),
        sa.Column("team_name", sa.Text(), nullable=False),
        sa.Column("closed", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("owner_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "poll_players",
        sa.Column("poll_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("player_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(["poll_id"], ["polls.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "poll_votes",
        sa.Column("poll_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("player_key", sa.Text(collation="C"), primary_key=True),
        sa.Column("answer", sa.Text(), nullable=False),
        sa.Column("updated_at", postgresql.TIMESTAMP(timezone=True, precision=3), nullable=False),
        sa.CheckConstraint("answer IN ('available', 'unavailable', 'none')", name="answer"),
        sa.ForeignKeyConstraint(
            ["poll_id", "player_key"],
            ["poll_players.poll_id", "poll_players.player_key"],
            ondelete="CASCADE",
        ),
    )


def downgrade() -> None:
    op.drop_table("poll_votes")
    op.drop_table("poll_players")
    op.drop_table("polls")
