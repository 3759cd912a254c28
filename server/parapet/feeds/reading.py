"""Streams a feed file of any format as validated entries."""

import gzip
import io
import json
import zlib
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from functools import lru_cache
from itertools import islice
from typing import BinaryIO, NamedTuple, TextIO, cast

from parapet.feeds.formats.detection import FeedFormat, detect_format
from parapet.feeds.formats.domain_lists import read_domain_list
from parapet.feeds.formats.echap import read_echap_csv, read_echap_yaml
from parapet.feeds.formats.lines import read_clamav_signatures, read_content_lines, read_list
from parapet.feeds.formats.stix import read_stix_bundle
from parapet.feeds.indicators import FeedError, Indicator, ParsedValue, SkippedValue, SkipReason
from parapet.feeds.keys import NORMALIZERS
from parapet.feeds.models import Verdict
from parapet.threatdb.models import TableName

MAX_CONTENT_BYTES = 512 * 1024 * 1024
MAX_THREAT_NAME_LENGTH = 100
MAX_EXAMPLE_COUNT = 3
MAX_EXAMPLE_LENGTH = 100
DETECTION_LINE_COUNT = 200
READ_BLOCK_BYTES = 1024 * 1024
GZIP_MAGIC = b"\x1f\x8b"


class Category(StrEnum):
    DRUGS = "drugs"
    VIOLENCE = "violence"
    ADULT = "adult"
    GAMBLING = "gambling"
    WEAPONS = "weapons"
    MALWARE = "malware"


CATEGORY_BITS = {
    Category.DRUGS: 1,
    Category.VIOLENCE: 2,
    Category.ADULT: 4,
    Category.GAMBLING: 8,
    Category.WEAPONS: 16,
    Category.MALWARE: 32,
}


@dataclass(frozen=True)
class FeedFile:
    name: str
    content: BinaryIO
    """Must be seekable."""


@dataclass(frozen=True)
class ReadOptions:
    feed_format: FeedFormat | None = None
    category: Category | None = None
    threat_name: str | None = None
    """For entries that the file does not name."""
    max_verdict: Verdict = Verdict.MALWARE


class Entry(NamedTuple):
    table_name: TableName
    key: str
    category_bits: int
    verdict: Verdict | None
    threat_name: str | None


@dataclass
class SkipLog:
    counts: Counter[SkipReason] = field(default_factory=Counter)
    examples: dict[SkipReason, list[str]] = field(default_factory=lambda: defaultdict(list))

    def record_value(self, file_name: str, value: SkippedValue) -> None:
        self.counts[value.reason] += 1
        examples = self.examples[value.reason]
        if len(examples) < MAX_EXAMPLE_COUNT:
            # `repr` escapes the control characters that a terminal would interpret.
            location = repr(value.location).strip("'")[:MAX_EXAMPLE_LENGTH]
            examples.append(f"{file_name}:{location}: {value.text[:MAX_EXAMPLE_LENGTH]!r}")


def read_entries(
    file: FeedFile, options: ReadOptions, skip_log: SkipLog, now: datetime
) -> Iterator[Entry]:
    """Yields the entries of `file`. Raises FeedError, possibly after the last one, to refuse it."""
    try:
        stream = _open_text(file.content)
        values = _parse_values(stream, _select_format(file.name, stream, options), now)
        yield from _validate_values(file.name, values, options, skip_log)
    except FeedError as error:
        raise FeedError(f"{file.name}: {error.message}") from None
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise FeedError(f"{file.name}: invalid gzip data: {error}") from None


def _open_text(content: BinaryIO) -> TextIO:
    if _peek_bytes(content).startswith(GZIP_MAGIC):
        content = cast(BinaryIO, gzip.GzipFile(fileobj=content, mode="rb"))
    while content.read(READ_BLOCK_BYTES):
        if content.tell() > MAX_CONTENT_BYTES:
            raise FeedError(f"the content exceeds {MAX_CONTENT_BYTES} bytes")
    # An undecodable byte is harmless in a comment. In a value, its U+FFFD fails validation.
    return io.TextIOWrapper(content, json.detect_encoding(_peek_bytes(content)), errors="replace")


def _peek_bytes(content: BinaryIO) -> bytes:
    content.seek(0)
    first_bytes = content.read(4)
    content.seek(0)
    return first_bytes


def _select_format(file_name: str, stream: TextIO, options: ReadOptions) -> FeedFormat:
    lines = [line for _, line in islice(read_content_lines(stream), DETECTION_LINE_COUNT)]
    stream.seek(0)
    if not lines:
        raise FeedError("the file is empty, or has only comments")
    if any("\0" in line for line in lines):
        raise FeedError("the content is not text")
    feed_format = options.feed_format or detect_format(file_name, lines)
    if feed_format is FeedFormat.DOMAINS and options.category is None:
        raise FeedError(f"a domain list needs a category: {', '.join(Category)}")
    return feed_format


def _parse_values(stream: TextIO, feed_format: FeedFormat, now: datetime) -> Iterator[ParsedValue]:
    match feed_format:
        case FeedFormat.HASHES:
            return read_list(stream, TableName.FILE_HASHES)
        case FeedFormat.CERTIFICATES:
            return read_list(stream, TableName.CERTIFICATES)
        case FeedFormat.PACKAGES:
            return read_list(stream, TableName.PACKAGES)
        case FeedFormat.CLAMAV:
            return read_clamav_signatures(stream)
        case FeedFormat.STIX2:
            return read_stix_bundle(stream, now)
        case FeedFormat.ECHAP_YAML:
            return read_echap_yaml(stream)
        case FeedFormat.ECHAP_CSV:
            return read_echap_csv(stream)
        case FeedFormat.DOMAINS:
            return read_domain_list(stream)


def _validate_values(
    file_name: str, values: Iterator[ParsedValue], options: ReadOptions, skip_log: SkipLog
) -> Iterator[Entry]:
    previous_counts = skip_log.counts.copy()
    entry_count = 0
    for value in values:
        result = _create_entry(value, options) if isinstance(value, Indicator) else value
        if isinstance(result, SkippedValue):
            skip_log.record_value(file_name, result)
        else:
            entry_count += 1
            yield result

    skip_counts = skip_log.counts - previous_counts
    if entry_count == 0:
        summary = ", ".join(f"{count} {reason}" for reason, count in skip_counts.most_common())
        examples = "".join(f"; {skip_log.examples[reason][-1]}" for reason in skip_counts)
        raise FeedError(f"no usable entry (skipped: {summary or 'none'}){examples}")
    value_count = entry_count + skip_counts.total()
    if skip_counts[SkipReason.MALFORMED] > value_count / 2:
        raise FeedError(
            f"{skip_counts[SkipReason.MALFORMED]} of {value_count} values are malformed, "
            f"such as {skip_log.examples[SkipReason.MALFORMED][-1]}"
        )


def _create_entry(indicator: Indicator, options: ReadOptions) -> Entry | SkippedValue:
    location, text, table_name, threat_name, verdict = indicator
    key = NORMALIZERS[table_name](text.strip())
    if isinstance(key, SkipReason):
        return SkippedValue(location, text, key)
    if table_name is TableName.DOMAINS:
        return Entry(
            table_name, key, CATEGORY_BITS[options.category or Category.MALWARE], None, None
        )
    # Any app can declare any package name.
    if table_name is TableName.PACKAGES or options.max_verdict is Verdict.SUSPICIOUS:
        verdict = Verdict.SUSPICIOUS
    return Entry(table_name, key, 0, verdict, _clean_name(threat_name or options.threat_name or ""))


@lru_cache(maxsize=1024)
def _clean_name(text: str) -> str | None:
    if "\ufffd" in text:
        raise FeedError(f"the name {text[:MAX_EXAMPLE_LENGTH]!r} is not UTF-8; save it as UTF-8")
    name = "".join(filter(str.isprintable, " ".join(text.split())))
    return name[:MAX_THREAT_NAME_LENGTH] or None
