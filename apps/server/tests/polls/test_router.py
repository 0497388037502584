import re

import pytest

from tests.factories import (
    OWNER_HEADERS,
    UNKNOWN_POLL_ID,
    build_players,
    build_poll_details,
    build_poll_upload,
    build_starts_at,
    build_vote,
)

OWNER_ROUTES = [("PUT", ""), ("DELETE", ""), ("GET", "/votes"), ("POST", "/close")]


class TestCreatePoll:
    def test_returns_an_alphanumeric_id(self, client):
        response = client.post("/polls", json=build_poll_upload())

        assert response.status_code == 201
        assert re.fullmatch(r"[A-Za-z0-9]{22}", response.json()["id"])

    def test_accepts_an_uppercase_owner_hash(self, create_poll, list_votes):
        poll_id = create_poll(ownerHash=build_poll_upload()["ownerHash"].upper())

        assert list_votes(poll_id) == []


class TestGetPoll:
    def test_returns_the_details_without_votes_or_owner_hash(self, client, create_poll, cast_vote):
        details = build_poll_details()
        poll_id = create_poll(**details)
        cast_vote(poll_id)

        assert client.get(f"/polls/{poll_id}").json() == {**details, "id": poll_id, "closed": False}

    def test_returns_players_in_upload_order(self, client, create_poll):
        players = build_players(100)[::-1]

        assert client.get(f"/polls/{create_poll(players=players)}").json()["players"] == players

    @pytest.mark.parametrize("offset", ["Z", "+02:00", "-03:30", "+05:45", "+14:00"])
    def test_keeps_the_utc_offset(self, client, create_poll, offset):
        starts_at = build_starts_at(days=3).replace("Z", offset)
        poll_id = create_poll(startsAt=starts_at)

        assert client.get(f"/polls/{poll_id}").json()["startsAt"] == starts_at

    @pytest.mark.parametrize(
        "text", ["'); DROP TABLE polls; --", '<b>"Zoë"</b> \\ {a,b} %s $1', "NULL", "👨‍👩‍👧 محمد"]
    )
    def test_returns_text_unchanged(self, client, create_poll, text):
        poll_id = create_poll(opponent=text, players=[{"key": "a", "label": text}])

        poll = client.get(f"/polls/{poll_id}").json()

        assert (poll["opponent"], poll["players"][0]["label"]) == (text, text)


class TestUpdatePoll:
    def test_replaces_the_details_and_the_player_order(self, client, poll_id):
        details = build_poll_details(
            matchLabel="Cup final",
            startsAt=build_starts_at(days=10).replace("Z", "+01:00"),
            opponent="United",
            teamName="U13",
            players=[
                {"key": "ada", "label": "#9 Ada K."},
                {"key": "luca", "label": "Luca"},
                {"key": "noah", "label": "#1 Noah B."},
            ],
        )

        response = client.put(f"/polls/{poll_id}", json=details, headers=OWNER_HEADERS)

        assert (response.status_code, response.content) == (204, b"")
        assert client.get(f"/polls/{poll_id}").json() == {**details, "id": poll_id, "closed": False}

    def test_keeps_only_the_votes_of_remaining_keys(self, client, poll_id, cast_vote, list_votes):
        remaining_vote = cast_vote(poll_id, "mateo")
        cast_vote(poll_id, "noah")
        details = build_poll_details(players=[{"key": "mateo", "label": "#8 Mateo R."}])

        client.put(f"/polls/{poll_id}", json=details, headers=OWNER_HEADERS)

        assert list_votes(poll_id) == [remaining_vote]

    def test_rejects_an_update_of_a_closed_poll(self, client, poll_id, close_poll):
        close_poll(poll_id)
        details = build_poll_details(opponent="United")

        response = client.put(f"/polls/{poll_id}", json=details, headers=OWNER_HEADERS)

        assert (response.status_code, response.json()["code"]) == (409, "poll_closed")
        assert client.get(f"/polls/{poll_id}").json()["opponent"] == "Rivals FC"


class TestClosePoll:
    def test_returns_the_final_votes_each_time(self, poll_id, cast_vote, close_poll):
        votes = [cast_vote(poll_id, "noah"), cast_vote(poll_id, "ada", "unavailable")]

        assert [close_poll(poll_id), close_poll(poll_id)] == [votes, votes]

    def test_marks_the_poll_closed(self, client, poll_id, close_poll):
        close_poll(poll_id)

        assert client.get(f"/polls/{poll_id}").json()["closed"] is True


class TestDeletePoll:
    def test_deletes_the_poll_with_its_players_and_votes(
        self, client, poll_id, cast_vote, count_rows
    ):
        cast_vote(poll_id)

        response = client.delete(f"/polls/{poll_id}", headers=OWNER_HEADERS)

        assert response.status_code == 204
        assert count_rows(poll_id) == {"polls": 0, "poll_players": 0, "poll_votes": 0}


@pytest.mark.parametrize(("method", "suffix"), OWNER_ROUTES)
@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        pytest.param({}, 401, id="missing"),
        pytest.param({"X-Owner-Secret": ""}, 401, id="empty"),
        pytest.param({"X-Owner-Secret": "00" * 32}, 403, id="wrong"),
        pytest.param({"X-Owner-Secret": "not hex é".encode()}, 403, id="malformed"),
        pytest.param({"X-Owner-Secret": build_poll_upload()["ownerHash"]}, 403, id="hash"),
    ],
)
def test_requires_the_owner_secret(client, poll_id, method, suffix, headers, expected_status):
    original_poll = client.get(f"/polls/{poll_id}").json()
    details = build_poll_details(opponent="United")

    response = client.request(method, f"/polls/{poll_id}{suffix}", json=details, headers=headers)

    assert response.status_code == expected_status
    assert client.get(f"/polls/{poll_id}").json() == original_poll


@pytest.mark.parametrize(("method", "suffix"), [*OWNER_ROUTES, ("GET", ""), ("POST", "/votes")])
@pytest.mark.parametrize("invalid_id", [UNKNOWN_POLL_ID, "short", "A" * 21 + "%00", "%ED%A0%80"])
def test_returns_404_for_an_unknown_or_malformed_id(client, method, suffix, invalid_id):
    body = build_poll_details() | build_vote()

    response = client.request(
        method, f"/polls/{invalid_id}{suffix}", json=body, headers=OWNER_HEADERS
    )

    assert (response.status_code, response.json()["code"]) == (404, "poll_not_found")
