"""The repository's SQL. Building a statement costs more than running it, so each is built once.

Parameters are named `poll`, `player` and `new_answer` because SQLAlchemy reserves column names
in INSERT and UPDATE statements.
"""

from sqlalchemy import Text, bindparam, delete, func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from squadsheet.polls.models import Poll, PollPlayer, PollVote

PURGE_BATCH_SIZE = 200

# The purge is periodic, so every lookup filters on expiry itself.
_is_unexpired_poll = (Poll.id == bindparam("poll")) & (Poll.expires_at > func.now())
_is_open_poll = _is_unexpired_poll & ~Poll.closed

INSERT_POLL = insert(Poll)

SELECT_POLL = (
    select(
        Poll.match_label,
        Poll.starts_at,
        Poll.utc_offset_minutes,
        Poll.opponent,
        Poll.team_name,
        Poll.closed,
        func.array_agg(PollPlayer.player_key)
        .aggregate_order_by(PollPlayer.sort_index)
        .label("player_keys"),
        func.array_agg(PollPlayer.label).aggregate_order_by(PollPlayer.sort_index).label("labels"),
    )
    .join_from(Poll, PollPlayer)
    .where(_is_unexpired_poll)
    .group_by(Poll.id)
)

SELECT_OWNER_HASH = select(Poll.owner_hash).where(_is_unexpired_poll)

UPDATE_OPEN_POLL = update(Poll).where(_is_open_poll)

CLOSE_POLL = update(Poll).where(_is_unexpired_poll).values(closed=True)

DELETE_POLL = delete(Poll).where(Poll.id == bindparam("poll"))

# SKIP LOCKED lets several workers purge at once without waiting for each other.
DELETE_EXPIRED_POLLS = delete(Poll).where(
    Poll.id.in_(
        select(Poll.id)
        .where(Poll.expires_at <= func.now())
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
)

_insert_player = insert(PollPlayer)
UPSERT_PLAYER = _insert_player.on_conflict_do_update(
    index_elements=[PollPlayer.poll_id, PollPlayer.player_key],
    set_={
        "label": _insert_player.excluded["label"],
        "sort_index": _insert_player.excluded["sort_index"],
    },
)

DELETE_OTHER_PLAYERS = delete(PollPlayer).where(
    PollPlayer.poll_id == bindparam("poll"), PollPlayer.player_key.not_in(bindparam("players"))
)

_vote_columns = (PollVote.player_key, PollVote.answer, PollVote.updated_at)

SELECT_VOTES = (
    select(*_vote_columns)
    .join_from(PollVote, PollPlayer)
    .where(PollVote.poll_id == bindparam("poll"))
    .order_by(PollPlayer.sort_index)
)

# This row lock orders each vote against CLOSE_POLL: the vote either commits first or finds the
# poll closed. With FOR SHARE, overlapping votes would starve the close.
_lock_open_poll = select(Poll.id).where(_is_open_poll).with_for_update(key_share=True, of=Poll)

# Clients keep the vote with the greatest updated_at, so it must increase in commit order.
# now() is fixed before the statement waits for the lock.
_next_updated_at = func.greatest(
    func.clock_timestamp(), PollVote.updated_at + text("interval '1 millisecond'")
)

_insert_vote = insert(PollVote).from_select(
    [PollVote.poll_id, *_vote_columns],
    _lock_open_poll.join(PollPlayer)
    .where(PollPlayer.player_key == bindparam("player"))
    .add_columns(
        PollPlayer.player_key, bindparam("new_answer", type_=Text), func.clock_timestamp()
    ),
)
UPSERT_VOTE = _insert_vote.on_conflict_do_update(
    index_elements=[PollVote.poll_id, PollVote.player_key],
    set_={"answer": _insert_vote.excluded["answer"], "updated_at": _next_updated_at},
).returning(*_vote_columns)

WITHDRAW_VOTE = (
    update(PollVote)
    .where(
        PollVote.poll_id == _lock_open_poll.scalar_subquery(),
        PollVote.player_key == bindparam("player"),
        PollVote.updated_at == bindparam("expected_updated_at"),
    )
    .values(answer="none", updated_at=_next_updated_at)
    .returning(*_vote_columns)
)
