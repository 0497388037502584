from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from tests.factories import OWNER_HEADERS, build_poll_details, build_starts_at


@pytest.fixture
def get_event(client):
    return lambda poll_id: Calendar.from_ical(
        client.get(f"/p/{poll_id}/calendar.ics").content
    ).events[0]


def test_starts_at_the_kickoff_instant(create_poll, get_event):
    year = datetime.now(UTC).year + 1

    event = get_event(create_poll(startsAt=f"{year}-03-28T10:00:00+02:00"))

    assert event.start == datetime(year, 3, 28, 8, 0, tzinfo=UTC)
    assert event.end == datetime(year, 3, 28, 9, 30, tzinfo=UTC)


def test_keeps_calendar_syntax_in_names_as_text(create_poll, get_event):
    event = get_event(create_poll(teamName="A;B,C\\n", matchLabel="vs END:VEVENT Müller"))

    assert event["summary"] == "A;B,C\\n · vs END:VEVENT Müller"


def test_keeps_its_uid_when_the_match_moves(client, poll_id, get_event):
    original_uid = get_event(poll_id)["uid"]

    details = build_poll_details(startsAt=build_starts_at(days=17))
    client.put(f"/polls/{poll_id}", json=details, headers=OWNER_HEADERS).raise_for_status()

    assert get_event(poll_id)["uid"] == original_uid


def test_has_the_calendar_content_type(client, poll_id):
    response = client.get(f"/p/{poll_id}/calendar.ics")

    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"


def test_contains_no_player_and_no_poll_id(client, poll_id):
    response = client.get(f"/p/{poll_id}/calendar.ics").raise_for_status()

    assert "Mateo" not in response.text
    assert poll_id not in response.text
