import re

import pytest

from tests.factories import UNKNOWN_POLL_ID, build_vote, build_withdrawal


@pytest.mark.parametrize("answer", ["available", "unavailable"])
def test_returns_the_stored_vote(client, poll_id, list_votes, answer):
    response = client.post(f"/polls/{poll_id}/votes", json=build_vote("mateo", answer))

    assert response.status_code == 200
    assert (response.json()["playerKey"], response.json()["answer"]) == ("mateo", answer)
    assert list_votes(poll_id) == [response.json()]


def test_formats_updated_at_as_utc_with_milliseconds(poll_id, cast_vote):
    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{3}Z", cast_vote(poll_id)["updatedAt"])


def test_keeps_the_last_answer_of_a_player(poll_id, cast_vote, list_votes):
    cast_vote(poll_id, "mateo", "available")

    cast_vote(poll_id, "mateo", "unavailable")

    assert [vote["answer"] for vote in list_votes(poll_id)] == ["unavailable"]


def test_increases_updated_at_when_the_clock_is_behind(poll_id, cast_vote, query_database):
    cast_vote(poll_id)
    query_database(
        "UPDATE poll_votes SET updated_at = '2999-01-01T00:00:00Z' WHERE poll_id = $1", poll_id
    )

    assert cast_vote(poll_id)["updatedAt"] == "2999-01-01T00:00:00.001Z"


def test_lists_votes_in_player_order(poll_id, cast_vote, list_votes):
    for player_key in ("mateo", "ada", "noah"):
        cast_vote(poll_id, player_key)

    assert [vote["playerKey"] for vote in list_votes(poll_id)] == ["noah", "mateo", "ada"]


def test_separates_polls_that_share_a_player_key(create_poll, cast_vote, list_votes):
    poll_id, other_poll_id = create_poll(), create_poll()

    cast_vote(poll_id)

    assert list_votes(other_poll_id) == []


def test_rejects_a_vote_for_an_unknown_player(client, poll_id):
    response = client.post(f"/polls/{poll_id}/votes", json=build_vote("unknown"))

    assert (response.status_code, response.json()["code"]) == (404, "player_not_found")


def test_rejects_a_vote_in_an_unknown_poll(client):
    response = client.post(f"/polls/{UNKNOWN_POLL_ID}/votes", json=build_vote())

    assert (response.status_code, response.json()["code"]) == (404, "poll_not_found")


def test_rejects_a_vote_after_the_poll_is_closed(client, poll_id, close_poll, list_votes):
    close_poll(poll_id)

    response = client.post(f"/polls/{poll_id}/votes", json=build_vote())

    assert (response.status_code, response.json()["code"]) == (409, "poll_closed")
    assert list_votes(poll_id) == []


def test_lists_a_withdrawn_vote_as_a_newer_none(client, poll_id, cast_vote, list_votes):
    vote = cast_vote(poll_id)

    response = client.post(f"/polls/{poll_id}/votes", json=build_withdrawal(vote))

    assert (response.status_code, response.json()["answer"]) == (200, "none")
    assert response.json()["updatedAt"] > vote["updatedAt"]
    assert list_votes(poll_id) == [response.json()]


def test_accepts_an_answer_after_a_withdrawal(client, poll_id, cast_vote):
    client.post(f"/polls/{poll_id}/votes", json=build_withdrawal(cast_vote(poll_id)))

    assert cast_vote(poll_id, answer="unavailable")["answer"] == "unavailable"


def test_rejects_the_withdrawal_of_a_changed_vote(client, poll_id, cast_vote, list_votes):
    older_vote = cast_vote(poll_id)
    newer_vote = cast_vote(poll_id)

    response = client.post(f"/polls/{poll_id}/votes", json=build_withdrawal(older_vote))

    assert (response.status_code, response.json()["code"]) == (412, "vote_changed")
    assert list_votes(poll_id) == [newer_vote]


@pytest.mark.parametrize(("player_key", "expected_status"), [("ada", 412), ("unknown", 404)])
def test_rejects_a_withdrawal_without_a_vote(
    client, poll_id, cast_vote, player_key, expected_status
):
    withdrawal = build_withdrawal({**cast_vote(poll_id, "mateo"), "playerKey": player_key})

    response = client.post(f"/polls/{poll_id}/votes", json=withdrawal)

    assert response.status_code == expected_status


def test_rejects_a_withdrawal_after_the_poll_is_closed(
    client, poll_id, cast_vote, close_poll, list_votes
):
    vote = cast_vote(poll_id)
    close_poll(poll_id)

    response = client.post(f"/polls/{poll_id}/votes", json=build_withdrawal(vote))

    assert response.status_code == 409
    assert list_votes(poll_id) == [vote]
