import json

import pytest

from tests.factories import build_poll_upload

JSON_HEADERS = {"Content-Type": "application/json"}


def build_padded_upload(byte_count):
    return json.dumps(build_poll_upload()).ljust(byte_count).encode()


@pytest.mark.parametrize(("byte_count", "expected_status"), [(65536, 201), (65537, 413)])
def test_limits_the_body_to_64_kib(client, byte_count, expected_status):
    response = client.post("/polls", content=build_padded_upload(byte_count), headers=JSON_HEADERS)

    assert response.status_code == expected_status


def test_limits_a_chunked_body(workers):
    chunks = iter([build_padded_upload(65537)])

    response = workers[0].post("/polls", content=chunks, headers=JSON_HEADERS)

    assert (response.status_code, response.text) == (413, "Content Too Large")


@pytest.mark.parametrize(
    ("cors_origins", "expected_origin"),
    [
        (["https://app.example"], "https://app.example"),
        (["https://other.example"], None),
        ([], None),
    ],
)
def test_allows_only_listed_origins(create_client, poll_id, cors_origins, expected_origin):
    preflight_headers = {
        "Origin": "https://app.example",
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "content-type, x-owner-secret",
    }
    client = create_client(cors_origins=cors_origins)

    response = client.options(f"/polls/{poll_id}", headers=preflight_headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_origin
    assert response.is_success == (expected_origin is not None)
