import asyncio
from datetime import datetime, timedelta

import pytest

from harness.server import wait_until
from squadsheet.polls.expiry import schedule_purge
from tests.factories import OWNER_HEADERS, build_poll_details, build_starts_at, build_vote

SELECT_EXPIRY = "SELECT expires_at FROM polls WHERE id = $1"


def test_expires_seven_days_after_kickoff(create_poll, query_database):
    starts_at = build_starts_at(days=3)

    [row] = query_database(SELECT_EXPIRY, create_poll(startsAt=starts_at))

    assert row["expires_at"] - datetime.fromisoformat(starts_at) == timedelta(days=7)


def test_recomputes_the_expiry_on_update(client, poll_id, query_database):
    details = build_poll_details(startsAt=build_starts_at(days=30))

    client.put(f"/polls/{poll_id}", json=details, headers=OWNER_HEADERS)

    [row] = query_database(SELECT_EXPIRY, poll_id)
    assert row["expires_at"] - datetime.fromisoformat(details["startsAt"]) == timedelta(days=7)


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", build_poll_details()),
        ("DELETE", "", None),
        ("GET", "/votes", None),
        ("POST", "/votes", build_vote()),
        ("POST", "/close", None),
    ],
)
def test_returns_404_before_the_purge(
    client, poll_id, expire_poll, count_rows, method, suffix, body
):
    expire_poll(poll_id)

    response = client.request(method, f"/polls/{poll_id}{suffix}", json=body, headers=OWNER_HEADERS)

    assert (response.status_code, response.json()["code"]) == (404, "poll_not_found")
    assert count_rows(poll_id) == {"polls": 1, "poll_players": 3, "poll_votes": 0}


def test_purges_only_expired_polls_at_startup(
    create_client, create_poll, cast_vote, expire_poll, count_rows
):
    expired_poll_id, current_poll_id = create_poll(), create_poll()
    cast_vote(expired_poll_id)
    cast_vote(current_poll_id)
    expire_poll(expired_poll_id)

    create_client()

    assert count_rows(expired_poll_id) == {"polls": 0, "poll_players": 0, "poll_votes": 0}
    assert count_rows(current_poll_id) == {"polls": 1, "poll_players": 3, "poll_votes": 1}


def test_purges_a_backlog_of_several_batches(create_client, query_database):
    query_database("""
        INSERT INTO polls
        SELECT 'backlog' || number, 'a', now(), 0, 'a', 'a', false, 'a', now()
        FROM generate_series(1, 450) AS number
    """)

    create_client()

    assert query_database("SELECT id FROM polls WHERE id LIKE 'backlog%'") == []


@pytest.mark.anyio
async def test_purges_again_after_each_interval(repository, poll_id, expire_poll, count_rows):
    def expire_poll_and_wait_for_purge():
        expire_poll(poll_id)
        wait_until(lambda: count_rows(poll_id)["polls"] == 0)
        return count_rows(poll_id)

    async with schedule_purge(repository, interval_seconds=0.5):
        row_counts = await asyncio.to_thread(expire_poll_and_wait_for_purge)

    assert row_counts == {"polls": 0, "poll_players": 0, "poll_votes": 0}
