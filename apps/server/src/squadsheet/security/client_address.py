"""The address under which a client's requests are counted."""

from ipaddress import IPv6Address, IPv6Network

from starlette.datastructures import Headers
from starlette.types import Scope

LOOPBACK_ADDRESS = "127.0.0.1"
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(scope: Scope, *, is_proxy_configured: bool) -> str:
    """Return the client's IPv4 address or its IPv6 /64 network, which one subscriber controls."""
    host: str = scope["client"][0] if scope.get("client") else LOOPBACK_ADDRESS
    # Without FORWARDED_ALLOW_IPS, Uvicorn still trusts loopback peers and has already replaced
    # their address with one from X-Forwarded-For.
    if not is_proxy_configured and _is_forwarded(host, scope):
        return LOOPBACK_ADDRESS
    return _get_ipv6_network(host) if ":" in host else host


def _is_forwarded(host: str, scope: Scope) -> bool:
    return any(host in value for value in Headers(scope=scope).getlist("x-forwarded-for"))


def _get_ipv6_network(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
