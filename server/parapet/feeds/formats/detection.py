import re
from collections import Counter
from enum import StrEnum
from pathlib import PurePath

from parapet.feeds.domains import normalize_domain
from parapet.feeds.formats.domain_lists import parse_line
from parapet.feeds.formats.echap import parse_csv_header
from parapet.feeds.formats.lines import CLAMAV_SIGNATURE, get_first_field
from parapet.feeds.indicators import FeedError, SkipReason
from parapet.feeds.keys import normalize_file_hash

_YAML_MAPPING_ITEM = re.compile(r"""-\s+\{?["']?\w+["']?\s*:(?:\s|$)|["']?name["']?:\s""")
_CLAMAV_ALLOW_LIST_SUFFIXES = frozenset({".fp", ".sfp"})


class FeedFormat(StrEnum):
    HASHES = "hashes"
    CLAMAV = "clamav"
    STIX2 = "stix2"
    ECHAP_YAML = "echap-yaml"
    ECHAP_CSV = "echap-csv"
    DOMAINS = "domains"
    # Never detected: their lines also parse as file hashes and as domains.
    CERTIFICATES = "certificates"
    PACKAGES = "packages"


def detect_format(file_name: str, lines: list[str]) -> FeedFormat:
    """Returns the format of a file whose first content lines are `lines`.

    `file_name` is used only to refuse content that would be imported with the wrong meaning.
    """
    if lines[0].startswith("{"):
        return FeedFormat.STIX2
    if lines[0].startswith("<"):
        raise FeedError("the content is HTML or XML; download the raw file")
    if any(map(parse_csv_header, lines)):
        return FeedFormat.ECHAP_CSV
    if any(map(_YAML_MAPPING_ITEM.match, lines)):
        return FeedFormat.ECHAP_YAML
    line_counts = Counter(filter(None, map(_classify_line, lines)))
    if not line_counts:
        raise FeedError("the format is not recognized")
    [(feed_format, _)] = line_counts.most_common(1)

    path = PurePath(file_name.lower())
    if feed_format is FeedFormat.CLAMAV and _CLAMAV_ALLOW_LIST_SUFFIXES.intersection(path.suffixes):
        raise FeedError("a ClamAV .fp or .sfp file lists benign files")
    if feed_format is FeedFormat.HASHES and "cert" in path.name:
        raise FeedError("the digests are ambiguous; set format to certificates or hashes")
    if feed_format is FeedFormat.DOMAINS and "package" in path.name:
        raise FeedError("the names are ambiguous; set format to packages or domains")
    return feed_format


def _classify_line(line: str) -> FeedFormat | None:
    if CLAMAV_SIGNATURE.fullmatch(line):
        return FeedFormat.CLAMAV
    if normalize_file_hash(get_first_field(line)) is not SkipReason.MALFORMED:
        return FeedFormat.HASHES
    hosts = parse_line(line)
    if isinstance(hosts, SkipReason) or normalize_domain(hosts[0]) is not SkipReason.MALFORMED:
        return FeedFormat.DOMAINS
    return None
