import hashlib
import re

from squadsheet.family_page.static_files import STATIC_DIRECTORY, STATIC_PATH, compute_fingerprint
from tests.factories import build_players


def find_static_paths(html):
    return re.findall(r'(?:href|src)="(/static/[^"]+)"', html)


def test_every_linked_file_is_cached_for_a_year(client, poll_id):
    paths = find_static_paths(client.get(f"/p/{poll_id}").text)

    cache_policies = {client.get(path).headers["Cache-Control"] for path in paths}

    assert cache_policies == {"public, max-age=31536000, immutable"}


def test_a_missing_file_is_not_cached(client):
    response = client.get(f"{STATIC_PATH}/missing.css")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


def test_the_fingerprint_changes_with_a_nested_file(tmp_path):
    script_path = tmp_path / "scripts" / "main.js"
    script_path.parent.mkdir()
    script_path.write_text("1")
    original_fingerprint = compute_fingerprint(tmp_path)

    script_path.write_text("2")

    assert compute_fingerprint(tmp_path) != original_fingerprint


def test_the_page_links_every_module_so_that_they_load_in_parallel(client, poll_id):
    paths = find_static_paths(client.get(f"/p/{poll_id}").text)

    linked_modules = {path.rpartition("/")[2] for path in paths if path.endswith(".js")}

    assert linked_modules == {path.name for path in STATIC_DIRECTORY.rglob("*.js")}


def test_html_css_and_scripts_for_100_players_fit_in_14_kb(client, create_poll):
    players = [
        {"key": hashlib.sha256(bytes(number)).hexdigest()[:24], "label": f"#{number} Mateo R."}
        for number in range(100)
    ]
    page = client.get(f"/p/{create_poll(players=players)}").raise_for_status()

    files = [
        client.get(path) for path in find_static_paths(page.text) if path.endswith((".css", ".js"))
    ]

    assert sum(response.num_bytes_downloaded for response in [page, *files]) <= 14_000


def test_fonts_fit_in_40_kb():
    assert 0 < sum(path.stat().st_size for path in STATIC_DIRECTORY.rglob("*.woff2")) <= 40_000


def test_the_json_api_is_not_compressed(client, create_poll):
    poll_id = create_poll(players=build_players(100))

    assert "Content-Encoding" not in client.get(f"/polls/{poll_id}").headers
