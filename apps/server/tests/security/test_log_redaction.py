import logging

import httpx2

from harness.server import wait_until
from squadsheet.security.log_redaction import redact_record
from tests.factories import (
    OWNER_HEADERS,
    OWNER_SECRET,
    build_join_request,
    build_poll_details,
    build_vote,
)


def format_record(**attributes):
    record = logging.makeLogRecord(attributes)
    redact_record(record)
    return logging.Formatter().format(record)


def test_logs_requests_without_secret_label_or_full_poll_id(
    default_server, connect_socket, poll_id
):
    with httpx2.Client(base_url=default_server.url, headers=OWNER_HEADERS) as client:
        client.put(f"/polls/{poll_id}", json=build_poll_details())
        connect_socket(default_server.url).join_room(build_join_request(poll_id))
        client.get(f"/p/{poll_id}?name=Mateo&secret={OWNER_SECRET}")
        client.post(f"/polls/{poll_id}/votes", json=build_vote())
        client.post(f"/polls/{poll_id}/close")

    log = default_server.log_path.read_text()

    assert f'"POST /polls/{poll_id[:4]}.../votes HTTP/1.1" 200' in log
    assert [text for text in (poll_id, OWNER_SECRET, "Mateo") if text in log] == []


def test_logs_a_database_error_without_the_failing_row(default_server, query_database, poll_id):
    details = build_poll_details(players=[{"key": "a", "label": "Rejected Name"}])
    query_database("ALTER TABLE poll_players ADD CONSTRAINT fail CHECK (label <> 'Rejected Name')")
    try:
        response = httpx2.put(
            f"{default_server.url}/polls/{poll_id}", json=details, headers=OWNER_HEADERS
        )
    finally:
        query_database("ALTER TABLE poll_players DROP CONSTRAINT fail")

    wait_until(lambda: "CheckViolationError" in default_server.log_path.read_text())

    assert response.status_code == 500
    assert "Rejected Name" not in default_server.log_path.read_text()


def test_redacts_a_truncated_poll_id():
    assert format_record(msg="GET %s", args=("/p/0123456789abcdefghijk",)) == "GET /p/0123..."
