"""STIX 2.0 and 2.1 bundles, with the `app:` object paths of the Mobile Verification Toolkit."""

import json
import re
from collections.abc import Iterator
from datetime import datetime
from typing import Literal, TextIO

from pydantic import AwareDatetime, BaseModel

from parapet.feeds.formats.documents import validate_document
from parapet.feeds.indicators import FeedError, Indicator, ParsedValue, SkippedValue, SkipReason
from parapet.feeds.models import Verdict
from parapet.threatdb.models import TableName

# Object paths in lower case, without quotes and hyphens.
TABLE_BY_OBJECT_PATH = {
    "file:hashes.sha256": TableName.FILE_HASHES,
    "file:hashes.sha1": TableName.FILE_HASHES,
    "file:hashes.md5": TableName.FILE_HASHES,
    "app:cert.sha256": TableName.CERTIFICATES,
    "app:cert.sha1": TableName.CERTIFICATES,
    "app:cert.md5": TableName.CERTIFICATES,
    "app:id": TableName.PACKAGES,
    "domainname:value": TableName.DOMAINS,
    "ipv4addr:value": TableName.DOMAINS,
    "ipv6addr:value": TableName.DOMAINS,
    "url:value": TableName.DOMAINS,
}

_COMPARISON = re.compile(r"(?<![\w-])([\w-]+:[\w.'-]+)\s*=\s*'((?:[^'\\]|\\.)*)'")
_SINGLE_HOST_PREFIX_LENGTH = re.compile(r"^([\d.]+)/32$|^([\da-fA-F:]+)/128$")


class StixObject(BaseModel):
    type: str
    id: str
    name: str | None = None
    modified: AwareDatetime | None = None
    revoked: bool | None = None
    pattern: str | None = None
    pattern_type: str | None = None
    valid_until: AwareDatetime | None = None
    indicator_types: list[str] | None = None
    labels: list[str] | None = None
    relationship_type: str | None = None
    source_ref: str | None = None
    target_ref: str | None = None


class Bundle(BaseModel):
    type: Literal["bundle"]
    objects: list[StixObject]


def read_stix_bundle(stream: TextIO, now: datetime) -> Iterator[ParsedValue]:
    try:
        document = json.load(stream)
    except (ValueError, RecursionError) as error:
        raise FeedError(f"invalid JSON: {error}") from None
    versions = validate_document(Bundle, document).objects
    # A bundle can hold several versions of an object, of which the newest counts.
    versions.sort(key=lambda version: version.modified or now)
    objects = {version.id: version for version in versions}
    threat_names = {
        item.source_ref: objects[item.target_ref].name
        for item in objects.values()
        if item.relationship_type == "indicates" and item.target_ref in objects
    }
    for item in objects.values():
        if item.type == "indicator" or item.pattern is not None:
            yield from _read_indicator(item, threat_names.get(item.id), now)


def _read_indicator(
    indicator: StixObject, threat_name: str | None, now: datetime
) -> Iterator[ParsedValue]:
    pattern = indicator.pattern or ""
    # STIX 2.0 has the indicator types in `labels`.
    types = indicator.indicator_types or indicator.labels or []
    is_expired = indicator.valid_until is not None and indicator.valid_until <= now
    if indicator.revoked or is_expired or "benign" in types:
        yield SkippedValue(indicator.id, pattern, SkipReason.INACTIVE)
        return
    comparisons = _parse_pattern(pattern) if indicator.pattern_type in (None, "stix") else []
    if not comparisons:
        yield SkippedValue(indicator.id, pattern, SkipReason.UNSUPPORTED_TYPE)
    verdict = Verdict.SUSPICIOUS if types == ["anomalous-activity"] else Verdict.MALWARE
    for path, value in comparisons:
        if table_name := TABLE_BY_OBJECT_PATH.get(path):
            text = _SINGLE_HOST_PREFIX_LENGTH.sub(r"\1\2", value)
            yield Indicator(indicator.id, text, table_name, threat_name, verdict)
        else:
            yield SkippedValue(indicator.id, f"{path} = {value}", SkipReason.UNSUPPORTED_TYPE)


def _parse_pattern(pattern: str) -> list[tuple[str, str]]:
    """Returns the equality comparisons of which each one alone implies a match of `pattern`."""
    comparisons = [
        (re.sub("['-]", "", path).lower(), value) for path, value in _COMPARISON.findall(pattern)
    ]
    operators = set(re.findall(r"[^\s\[\]()]+", _COMPARISON.sub(" ", pattern)))
    if operators <= {"OR"}:
        return comparisons
    # A SHA-256 identifies the file, whatever else a conjunction states about that file.
    if operators == {"AND"} and all(path.startswith("file:") for path, _ in comparisons):
        hashes = [(path, value) for path, value in comparisons if path == "file:hashes.sha256"]
        return hashes if len(hashes) == 1 else []
    return []
