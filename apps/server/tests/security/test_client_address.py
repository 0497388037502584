import httpx2
import pytest

from squadsheet.security.client_address import get_client_address


def post_from_distinct_forwarded_addresses(server):
    with httpx2.Client(base_url=server.url) as client:
        return [
            client.post("/polls", headers={"X-Forwarded-For": f"192.0.2.{index}"}).status_code
            for index in range(101)
        ]


def test_ignores_forwarded_addresses_by_default(default_server):
    assert post_from_distinct_forwarded_addresses(default_server) == [422] * 100 + [429]


def test_uses_forwarded_addresses_from_the_configured_proxy(proxied_server):
    assert post_from_distinct_forwarded_addresses(proxied_server) == [422] * 101


@pytest.mark.parametrize(
    ("peer", "expected_address"),
    [
        (("192.0.2.1", 1234), "192.0.2.1"),
        (("2001:db8:0:1:a:b:c:d", 1234), "2001:db8:0:1::/64"),
        (("::ffff:192.0.2.1", 1234), "192.0.2.1"),
        (("not:an:address", 0), "not:an:address"),
        (None, "127.0.0.1"),
    ],
)
def test_identifies_a_subscriber(peer, expected_address):
    scope = {"client": peer, "server": ("203.0.113.9", 8000)}

    assert get_client_address(scope, is_proxy_configured=False) == expected_address


@pytest.mark.parametrize("local_host", ["127.0.0.1", "127.0.1.1", "::1"])
def test_counts_all_clients_of_an_unconfigured_local_proxy_together(local_host):
    scope = {"client": ("192.0.2.1", 0), "server": (local_host, 8000)}

    assert get_client_address(scope, is_proxy_configured=False) == "127.0.0.1"
