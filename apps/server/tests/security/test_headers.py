import pytest

PATHS = ["/polls/{}", "/polls/{}/votes", "/p/{}", "/p/{}/calendar.ics", "/unknown"]


@pytest.mark.parametrize("path", PATHS)
def test_forbids_caching_indexing_and_referrers(client, poll_id, path):
    headers = client.get(path.format(poll_id)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "no-referrer"


def test_forbids_content_type_sniffing(client, poll_id):
    assert client.get(f"/p/{poll_id}").headers["X-Content-Type-Options"] == "nosniff"


def test_allows_only_same_origin_resources(client, poll_id):
    headers = client.get(f"/p/{poll_id}").headers

    assert headers["Content-Security-Policy"].split("; ") == [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
