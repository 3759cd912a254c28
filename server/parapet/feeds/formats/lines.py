"""Formats that have one hash, certificate digest or package name on each line."""

import re
from collections.abc import Iterable, Iterator
from typing import TextIO

from parapet.feeds.indicators import Indicator, ParsedValue, SkippedValue, SkipReason
from parapet.feeds.models import Verdict
from parapet.threatdb.models import TableName

COMMENT_PREFIXES = ("#", "!", ";", "//", "[Adblock")
# Concatenated files have a byte order mark at the start of each part.
PADDING = " \t\r\n\x1a\xa0\u200b\ufeff"

# Hash:FileSize:MalwareName, optionally followed by functionality levels.
CLAMAV_SIGNATURE = re.compile(r"(?P<hash>[0-9a-fA-F]+):(?:\d+|\*):(?P<name>[^:]+)(?::\d*)*")
# Further fields, such as the file name that sha256sum prints, are ignored.
_FIRST_FIELD = re.compile(r"""["']?([^\s,;#"']*)""")


def read_content_lines(lines: Iterable[str]) -> Iterator[tuple[int, str]]:
    """Yields the line number and stripped text of each line that is not blank or a comment."""
    for line_number, line in enumerate(lines, start=1):
        text = line.strip(PADDING)
        if text and not text.startswith(COMMENT_PREFIXES):
            yield line_number, text


def get_first_field(line: str) -> str:
    match = _FIRST_FIELD.match(line)
    return match[1] if match else line


def read_list(stream: TextIO, table_name: TableName) -> Iterator[ParsedValue]:
    for line_number, line in read_content_lines(stream):
        yield Indicator(line_number, get_first_field(line), table_name)


def read_clamav_signatures(stream: TextIO) -> Iterator[ParsedValue]:
    """Reads `.hsb` and `.hdb` files. ClamAV prefixes potentially unwanted apps with `PUA.`."""
    for line_number, line in read_content_lines(stream):
        if match := CLAMAV_SIGNATURE.fullmatch(line):
            name = match["name"]
            verdict = Verdict.SUSPICIOUS if name.upper().startswith("PUA.") else Verdict.MALWARE
            yield Indicator(line_number, match["hash"], TableName.FILE_HASHES, name, verdict)
        else:
            yield SkippedValue(line_number, line, SkipReason.MALFORMED)
