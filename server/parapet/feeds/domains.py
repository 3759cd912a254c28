"""Converts a listed host to the form in which a browser requests it."""

import re
from functools import cache
from ipaddress import ip_address, ip_network

import idna
from publicsuffixlist import PublicSuffixList

from parapet.feeds.indicators import SkipReason

MAX_DOMAIN_LENGTH = 253

# Browsers accept underscores and outer hyphens. They parse a numeric last label as IPv4.
_DOMAIN = re.compile(r"(?:[a-z0-9_-]{1,63}\.)*(?!\d+$)[a-z0-9_-]{1,63}", re.ASCII)
_URL = re.compile(
    r"(?:h(?:tt|xx)ps?://)?(?:\*?\.)?(?P<host>\[[^\]]+\]|[^/:?\s]+)(?P<rest>(?:[/?]|:\d+).*)?",
    re.IGNORECASE,
)
_BARE_IPV6_ADDRESS = re.compile(r"(?:[0-9a-f]*:){2,}[0-9a-f.]*", re.IGNORECASE)
_LOCAL_NAME = re.compile(r"(?:.+\.)?(?:localhost|localdomain|local)|broadcasthost|ip6-[a-z]+")
_PRIVATE_NETWORKS = [
    ip_network(network)
    for network in ("0.0.0.0/8", "10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16", "fc00::/7")
]


def normalize_domain(text: str) -> str | SkipReason:
    """Returns the key of a domain, an IP address or a URL without a path."""
    if _DOMAIN.fullmatch(text):
        return _validate_domain(text)
    # Threat reports write `example[.]com` so that the name is not a link.
    text = text.replace("[.]", ".")
    if _BARE_IPV6_ADDRESS.fullmatch(text):
        return _normalize_address(text)
    match = _URL.fullmatch(text)
    if match is None:
        return SkipReason.MALFORMED
    key = _normalize_host(match["host"])
    if key is not SkipReason.MALFORMED and match["rest"] not in (None, "/"):
        return SkipReason.PARTIAL_RULE
    return key


def list_parent_domains(domain: str) -> list[str]:
    """Returns `domain` and its parents, longest first."""
    labels = domain.split(".")
    return [".".join(labels[index:]) for index in range(len(labels))]


def _normalize_host(host: str) -> str | SkipReason:
    try:
        domain = _encode_labels(host).removesuffix(".")
    except idna.IDNAError:
        return SkipReason.MALFORMED
    if _DOMAIN.fullmatch(domain):
        return _validate_domain(domain)
    return _normalize_address(domain.removeprefix("[").removesuffix("]"))


def _encode_labels(host: str) -> str:
    # `idna.encode` would also apply IDNA 2008, which rejects emoji and underscores.
    if host.isascii():
        return host.lower()
    labels = idna.uts46_remap(host, std3_rules=False).split(".")
    return ".".join(
        label if label.isascii() else f"xn--{label.encode('punycode').decode()}" for label in labels
    )


def _validate_domain(domain: str) -> str | SkipReason:
    if len(domain) > MAX_DOMAIN_LENGTH:
        return SkipReason.MALFORMED
    if _LOCAL_NAME.fullmatch(domain):
        return SkipReason.LOCAL_HOST
    if _load_public_suffixes().is_public(domain):
        return SkipReason.PUBLIC_SUFFIX
    return domain if "." in domain else SkipReason.MALFORMED


def _normalize_address(text: str) -> str | SkipReason:
    try:
        address = ip_address(text)
    except ValueError:
        return SkipReason.MALFORMED
    if (
        address.is_loopback
        or address.is_link_local
        or address.is_multicast
        or address.is_reserved
        or any(address in network for network in _PRIVATE_NETWORKS)
    ):
        return SkipReason.LOCAL_HOST
    return SkipReason.MALFORMED if "%" in text else address.compressed


@cache
def _load_public_suffixes() -> PublicSuffixList:
    """Returns the packaged list, which includes private suffixes such as `github.io`."""
    return PublicSuffixList(accept_unknown=False)
