import json
import math

import pytest

from tests.factories import (
    OWNER_HEADERS,
    build_players,
    build_poll_upload,
    build_starts_at,
    build_vote,
)

JSON_HEADERS = {"Content-Type": "application/json", **OWNER_HEADERS}

INVALID_DETAILS = {
    "empty text": {"opponent": ""},
    "201 characters": {"teamName": "a" * 201},
    "NUL": {"matchLabel": "a\0b"},
    "trailing newline": {"opponent": "a\n"},
    "C1 control character": {"opponent": "a\x85b"},
    "lone surrogate": {"opponent": "\ud800"},
    "NaN": {"opponent": math.nan},
    "null": {"opponent": None},
    "no players": {"players": []},
    "101 players": {"players": build_players(101)},
    "duplicate keys": {"players": build_players(1) * 2},
    "empty key": {"players": [{"key": "", "label": "A"}]},
    "65-character key": {"players": [{"key": "k" * 65, "label": "A"}]},
    "key that is not URL-safe": {"players": [{"key": "a/b", "label": "A"}]},
    "NUL in a label": {"players": [{"key": "a", "label": "\0"}]},
    "over 7 days ago": {"startsAt": build_starts_at(days=-7, hours=-1)},
    "over 2 years ahead": {"startsAt": build_starts_at(days=732)},
    "year 9999": {"startsAt": "9999-12-31T23:59:59-12:00"},
    "year 1": {"startsAt": "0001-01-01T00:00:00+14:00"},
    "no UTC offset": {"startsAt": build_starts_at(days=1).removesuffix("Z")},
    "NaN time": {"startsAt": math.nan},
}
INVALID_VOTES = {
    "unknown answer": build_vote(answer="maybe"),
    "lone surrogate answer": build_vote(answer="\ud800"),
    "NaN answer": build_vote(answer=math.nan),
    "no answer": {"playerKey": "mateo"},
    "snake_case": {"player_key": "mateo", "answer": "available"},
    "NUL in the key": build_vote("a\0"),
    "withdrawal without a time": build_vote(answer="none"),
    "Unix time": build_vote(answer="none") | {"expectedUpdatedAt": 1_800_000_000},
    "year 9999": build_vote(answer="none") | {"expectedUpdatedAt": "9999-12-31T23:59:59-12:00"},
    "year 1": build_vote(answer="none") | {"expectedUpdatedAt": "0001-01-01T00:00:00+14:00"},
}
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"opponent": ',
    "array": b"[]",
    "invalid UTF-8": b'{"opponent": "\xff"}',
    "deep nesting": b"[" * 50_000,
    "huge integer": b'{"opponent": ' + b"9" * 50_000 + b"}",
}
BOUNDARY_DETAILS = {
    "200 astral characters": {"opponent": "🥅" * 200},
    "64-character key": {"players": [{"key": "aZ09-_.~" * 8, "label": "A"}]},
    "under 7 days ago": {"startsAt": build_starts_at(days=-7, hours=1)},
    "2 years ahead": {"startsAt": build_starts_at(days=730)},
    "fractional seconds": {"startsAt": build_starts_at(days=1).replace("Z", ".000Z")},
}


@pytest.mark.parametrize(("method", "path"), [("POST", "/polls"), ("PUT", "/polls/{}")])
@pytest.mark.parametrize("case", INVALID_DETAILS)
def test_rejects_invalid_details(client, poll_id, method, path, case):
    content = json.dumps(build_poll_upload(**INVALID_DETAILS[case]))

    response = client.request(method, path.format(poll_id), content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize("owner_hash", ["a" * 63, "a" * 65, "g" * 64, None])
def test_rejects_an_invalid_owner_hash(client, owner_hash):
    assert client.post("/polls", json=build_poll_upload(ownerHash=owner_hash)).status_code == 422


@pytest.mark.parametrize("case", INVALID_VOTES)
def test_rejects_an_invalid_vote(client, poll_id, case):
    content = json.dumps(INVALID_VOTES[case])

    response = client.post(f"/polls/{poll_id}/votes", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize("case", MALFORMED_BODIES)
def test_rejects_a_malformed_body(client, case):
    response = client.post("/polls", content=MALFORMED_BODIES[case], headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize("case", BOUNDARY_DETAILS)
def test_accepts_values_at_the_limits(client, case):
    response = client.post("/polls", json=build_poll_upload(**BOUNDARY_DETAILS[case]))

    assert response.status_code == 201


def test_names_the_invalid_field_without_its_value(client):
    upload = build_poll_upload(players=[{"key": "a", "label": "Mateo" * 50}])

    assert client.post("/polls", json=upload).json() == {
        "code": "invalid_input",
        "detail": "body.players.0.label: String should have at most 200 characters",
    }
