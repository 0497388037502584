"""The address under which a client's requests are counted."""

from ipaddress import IPv6Address, IPv6Network

from starlette.types import Scope

LOOPBACK_ADDRESS = "127.0.0.1"
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(scope: Scope, *, is_proxy_configured: bool) -> str:
    """Return the client's IPv4 address or its IPv6 /64 network, which one subscriber controls."""
    # Without FORWARDED_ALLOW_IPS, Uvicorn still trusts loopback peers and has already replaced
    # their address with one from X-Forwarded-For.
    if not scope["client"] or (not is_proxy_configured and _is_loopback_connection(scope)):
        return LOOPBACK_ADDRESS
    host: str = scope["client"][0]
    return _get_ipv6_network(host) if ":" in host else host


def _is_loopback_connection(scope: Scope) -> bool:
    local_host: str = scope["server"][0]
    return local_host.startswith("127.") or local_host == "::1"


def _get_ipv6_network(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
