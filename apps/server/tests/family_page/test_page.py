import re
from datetime import UTC, datetime

import pytest

from squadsheet.database import DatabaseUnavailableError
from squadsheet.family_page.player_label import parse_label
from tests.factories import UNKNOWN_POLL_ID

NEXT_YEAR = datetime.now(UTC).year + 1


def parse_open_graph(html):
    return dict(re.findall(r'<meta property="og:([\w:]+)" content="([^"]*)">', html))


def test_shows_the_kickoff_in_the_match_offset(client, create_poll):
    poll_id = create_poll(startsAt=f"{NEXT_YEAR}-01-16T23:30:00-08:00")

    assert " 16 January, 23:30</time>" in client.get(f"/p/{poll_id}").text


def test_is_the_same_before_and_after_a_vote(client, poll_id, cast_vote):
    html_before_vote = client.get(f"/p/{poll_id}").raise_for_status().text

    cast_vote(poll_id)

    assert client.get(f"/p/{poll_id}").text == html_before_vote


def test_escapes_markup_in_every_uploaded_text(client, create_poll):
    text = '"><script>alert(1)</script>'
    poll_id = create_poll(
        teamName=text, matchLabel=text, opponent=text, players=[{"key": "a", "label": text}]
    )

    html = client.get(f"/p/{poll_id}").text

    assert "<script>alert" not in html
    assert "&#34;&gt;&lt;script&gt;alert(1)" in html


def test_link_preview_names_the_match_and_no_child(client, create_poll):
    poll_id = create_poll(matchLabel="vs Rivals FC")

    head = client.get(f"/p/{poll_id}").text.partition("</head>")[0]

    assert parse_open_graph(head)["title"] == "U12 A · vs Rivals FC"
    assert "Mateo" not in head


def test_link_preview_ignores_the_host_header(client, poll_id):
    html = client.get(f"/p/{poll_id}", headers={"Host": "other.example"}).text

    assert parse_open_graph(html)["url"] == f"https://polls.example/p/{poll_id}"
    assert "other.example" not in html


def test_serves_the_link_preview_image(client, poll_id):
    image_url = parse_open_graph(client.get(f"/p/{poll_id}").text)["image"]

    assert client.get(image_url).headers["Content-Type"] == "image/png"


def test_is_not_cached(client, poll_id):
    assert client.get(f"/p/{poll_id}").raise_for_status().headers["Cache-Control"] == "no-store"


def test_answers_a_head_request(client, poll_id):
    assert client.head(f"/p/{poll_id}").status_code == 200


@pytest.mark.parametrize("suffix", ["/", "?utm_source=chat"])
def test_accepts_a_link_with_a_suffix(client, poll_id, suffix):
    assert client.get(f"/p/{poll_id}{suffix}").status_code == 200


@pytest.mark.parametrize(
    "path", [UNKNOWN_POLL_ID, f"{UNKNOWN_POLL_ID}/calendar.ics", "", "short", "%00", "a/b"]
)
def test_explains_an_unknown_link(client, path):
    response = client.get(f"/p/{path}")

    assert response.status_code == 404
    assert "<h1>This link is not active</h1>" in response.text


def test_explains_an_expired_link(client, poll_id, expire_poll):
    expire_poll(poll_id)

    response = client.get(f"/p/{poll_id}")

    assert response.status_code == 404
    assert "<h1>This link is not active</h1>" in response.text


def test_offers_a_retry_when_the_database_is_unavailable(client, poll_id, monkeypatch):
    async def raise_unavailable_error(_poll_id):
        raise DatabaseUnavailableError

    monkeypatch.setattr(client.app.state.poll_service, "get_poll", raise_unavailable_error)

    response = client.get(f"/p/{poll_id}")

    assert response.status_code == 503
    assert ">Try again</a>" in response.text


def test_is_absent_from_the_openapi_schema(client):
    assert {path.split("/")[1] for path in client.app.openapi()["paths"]} == {"health", "polls"}


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("#7 Mateo R.", ("7", "Mateo R.")),
        ("#0 Noah B.", ("0", "Noah B.")),
        ("#99 #1 Fan", ("99", "#1 Fan")),
        ("Mateo R.", ("", "Mateo R.")),
        ("#100 Mateo R.", ("", "#100 Mateo R.")),
        ("#7", ("", "#7")),
    ],
)
def test_splits_a_label_into_shirt_number_and_name(label, expected):
    assert parse_label(label) == expected
