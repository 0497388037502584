"""The match as an iCalendar event."""

import hashlib
from datetime import UTC, datetime, timedelta

from icalendar import Calendar, Event

# A poll has no end time.
EVENT_DURATION = timedelta(minutes=90)


def build_calendar(poll_id: str, title: str, starts_at: datetime) -> bytes:
    event = Event()
    # Calendars are often shared, and the poll id would give access to the roster.
    event.add("uid", hashlib.sha256(poll_id.encode()).hexdigest())
    event.add("dtstamp", datetime.now(UTC))
    event.add("dtstart", starts_at.astimezone(UTC))
    event.add("dtend", starts_at.astimezone(UTC) + EVENT_DURATION)
    event.add("summary", title)

    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Squadsheet//Family page//EN")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
