"""Validates indicator values and converts them to the keys of the threat database."""

import hashlib
import re
from collections.abc import Callable

from parapet.feeds.domains import normalize_domain
from parapet.feeds.indicators import SkipReason
from parapet.feeds.public_certificates import PUBLIC_CERTIFICATE_DIGESTS
from parapet.threatdb.models import TableName

MD5_HEX_LENGTH = 32
SHA256_HEX_LENGTH = 64
MAX_PACKAGE_NAME_LENGTH = 255

_DIGEST = re.compile(r"[0-9a-f]{32}|[0-9a-f]{40}|[0-9a-f]{64}")
_PACKAGE_NAME = re.compile(r"[A-Za-z]\w*(?:\.[A-Za-z]\w*)+", re.ASCII)
_TRIVIAL_FILE_HASHES = frozenset(
    hashlib.sha256(content).hexdigest() for content in (b"", *(bytes([i]) for i in range(256)))
)


def normalize_file_hash(text: str) -> str | SkipReason:
    digest = text.lower()
    if not _DIGEST.fullmatch(digest):
        return SkipReason.MALFORMED
    if len(digest) != SHA256_HEX_LENGTH:
        return SkipReason.WEAK_HASH
    return SkipReason.TRIVIAL_FILE if digest in _TRIVIAL_FILE_HASHES else digest


def normalize_certificate_digest(text: str) -> str | SkipReason:
    # keytool and OpenSSL separate the bytes with colons.
    digest = text.lower().replace(":", "")
    if not _DIGEST.fullmatch(digest):
        return SkipReason.MALFORMED
    if len(digest) == MD5_HEX_LENGTH:
        return SkipReason.MD5_CERTIFICATE
    return SkipReason.TEST_CERTIFICATE if digest in PUBLIC_CERTIFICATE_DIGESTS else digest


def normalize_package_name(text: str) -> str | SkipReason:
    """Keeps the letter case, because Android compares package names case-sensitively."""
    is_valid = len(text) <= MAX_PACKAGE_NAME_LENGTH and _PACKAGE_NAME.fullmatch(text)
    return text if is_valid else SkipReason.MALFORMED


NORMALIZERS: dict[TableName, Callable[[str], str | SkipReason]] = {
    TableName.FILE_HASHES: normalize_file_hash,
    TableName.CERTIFICATES: normalize_certificate_digest,
    TableName.PACKAGES: normalize_package_name,
    TableName.DOMAINS: normalize_domain,
}
