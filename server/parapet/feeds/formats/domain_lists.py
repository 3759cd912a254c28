"""Domain lists. Each line may have plain, hosts or AdGuard syntax."""

import re
from collections.abc import Iterator
from typing import TextIO

from parapet.feeds.domains import list_parent_domains, normalize_domain
from parapet.feeds.formats.lines import read_content_lines
from parapet.feeds.indicators import Indicator, ParsedValue, SkippedValue, SkipReason
from parapet.threatdb.models import TableName

BLOCKING_ADDRESSES = frozenset({"0", "0.0.0.0", "127.0.0.1", "::", "::0", "::1"})  # noqa: S104
# Every other modifier limits a rule to some requests or clients, or does not block at all.
UNCONDITIONAL_MODIFIERS = frozenset({"", "all", "doc", "document", "important"})

_BARE_NAME = re.compile(r"[\w.-]+")
_HOSTS_LINE = re.compile(r"(?P<address>[\d.]+|\S*:\S*:\S*)\s+(?P<names>[^#\s][^#]*)(?:#.*)?")
_ADGUARD_RULE = re.compile(
    r"(?P<exception>@@)?\|\|(?P<host>(?:\*\.)?[^\^$/|*]+)\^?\|?(?:\$(?P<modifiers>.*))?"
)
# Anchors, separators, modifiers, regular expressions, and cosmetic markers such as `##`.
_ADGUARD_SYNTAX = re.compile(r"^/|[|^$]|#[@?%]*#")
_TRAILING_COMMENT = re.compile(r"\s[#!;].*")


def read_domain_list(stream: TextIO) -> Iterator[ParsedValue]:
    """Reads `stream` twice, because an exception also cancels the rules that precede it."""
    excepted_domains = set(_read_excepted_domains(stream))
    stream.seek(0)
    for line_number, line in read_content_lines(stream):
        hosts = parse_line(line)
        if isinstance(hosts, SkipReason):
            yield SkippedValue(line_number, line, hosts)
            continue
        for host in hosts:
            if excepted_domains and not excepted_domains.isdisjoint(
                list_parent_domains(normalize_domain(host))
            ):
                yield SkippedValue(line_number, line, SkipReason.EXCEPTION_RULE)
            else:
                yield Indicator(line_number, host, TableName.DOMAINS)


def parse_line(line: str) -> list[str] | SkipReason:
    """Returns the hosts that `line` blocks, not yet validated."""
    if _BARE_NAME.fullmatch(line):
        return [line]
    if match := _HOSTS_LINE.fullmatch(line):
        is_blocking = match["address"] in BLOCKING_ADDRESSES
        return match["names"].split() if is_blocking else SkipReason.HOST_MAPPING
    rule = _remove_comment(line)
    if rule.startswith("@@") or "badfilter" in rule.partition("$")[2]:
        return SkipReason.EXCEPTION_RULE
    match = _ADGUARD_RULE.fullmatch(rule)
    if match and _get_modifiers(match) <= UNCONDITIONAL_MODIFIERS:
        return [match["host"]]
    if _ADGUARD_SYNTAX.search(rule):
        return SkipReason.PARTIAL_RULE
    # A spreadsheet quotes the value, and pads the row with delimiters.
    return [rule.rstrip(",;").strip("\"'")]


def _read_excepted_domains(stream: TextIO) -> Iterator[str]:
    candidate_lines = (line for line in stream if "@@" in line or "badfilter" in line)
    for _, line in read_content_lines(candidate_lines):
        match = _ADGUARD_RULE.fullmatch(_remove_comment(line))
        if match is None:
            continue
        modifiers = _get_modifiers(match)
        # `$badfilter` disables the same rule without that modifier, be it an exception or not.
        is_exception = bool(match["exception"]) != ("badfilter" in modifiers)
        if is_exception and modifiers - {"badfilter"} <= UNCONDITIONAL_MODIFIERS:
            domain = normalize_domain(match["host"])
            if not isinstance(domain, SkipReason):
                yield domain


def _remove_comment(line: str) -> str:
    return _TRAILING_COMMENT.sub("", line).rstrip()


def _get_modifiers(rule: re.Match[str]) -> set[str]:
    return set((rule["modifiers"] or "").lower().split(","))
