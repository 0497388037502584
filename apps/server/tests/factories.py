"""Request bodies with valid defaults."""

import hashlib
from datetime import UTC, datetime, timedelta

OWNER_SECRET = "5e" * 32
OWNER_HEADERS = {"X-Owner-Secret": OWNER_SECRET}
UNKNOWN_POLL_ID = "A" * 22


def build_starts_at(**offset):
    """Return the RFC 3339 time at `offset` (the arguments of timedelta) from now."""
    return (datetime.now(UTC) + timedelta(**offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


def build_players(player_count):
    return [
        {"key": f"key-{number}", "label": f"#{number} Player"}
        for number in range(1, player_count + 1)
    ]


def build_poll_details(**overrides):
    return {
        "matchLabel": "U12 A vs Rivals FC",
        "startsAt": build_starts_at(days=3),
        "opponent": "Rivals FC",
        "teamName": "U12 A",
        "players": [
            {"key": "noah", "label": "#1 Noah B."},
            {"key": "mateo", "label": "#7 Mateo R."},
            {"key": "ada", "label": "#10 Ada K."},
        ],
        **overrides,
    }


def build_poll_upload(**overrides):
    owner_hash = hashlib.sha256(OWNER_SECRET.encode()).hexdigest()
    return {"ownerHash": owner_hash, **build_poll_details(**overrides)}


def build_vote(player_key="mateo", answer="available"):
    return {"playerKey": player_key, "answer": answer}


def build_withdrawal(vote):
    return {**build_vote(vote["playerKey"], "none"), "expectedUpdatedAt": vote["updatedAt"]}


def build_join_request(poll_id, owner_secret=OWNER_SECRET):
    return {"pollId": poll_id, "ownerSecret": owner_secret}
