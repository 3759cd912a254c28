"""The YAML and CSV files of https://github.com/AssoEchap/stalkerware-indicators."""

import csv
from collections.abc import Iterator
from typing import Annotated, Literal, TextIO

import yaml
from pydantic import BaseModel, BeforeValidator

from parapet.feeds.formats.documents import validate_document
from parapet.feeds.formats.lines import PADDING
from parapet.feeds.indicators import FeedError, Indicator, ParsedValue, SkippedValue, SkipReason
from parapet.feeds.models import Verdict
from parapet.threatdb.models import TableName

CSV_DELIMITERS = ",;\t|"
SAMPLES_COLUMNS = frozenset({"sha256", "app"})
NETWORK_COLUMNS = frozenset({"type", "indicator", "app"})
NETWORK_TYPES = frozenset({"domain", "ipv4", "ipv6"})


def _replace_null(value: object) -> object:
    return None if value in ("", "~", "null") else value


Values = Annotated[list[str] | None, BeforeValidator(_replace_null)]


class Family(BaseModel):
    name: str
    type: Annotated[
        Literal["stalkerware", "watchware"], BeforeValidator(lambda value: str(value).lower())
    ]
    packages: Values = None
    certificates: Values = None
    websites: Values = None
    distribution: Values = None
    c2: Annotated[dict[str, Values] | None, BeforeValidator(_replace_null)] = None


def read_echap_yaml(stream: TextIO) -> Iterator[ParsedValue]:
    try:
        # The base loader keeps every scalar a string, also a digest that has only digits.
        document = yaml.load(stream, yaml.CBaseLoader)  # noqa: S506
    except yaml.YAMLError as error:
        raise FeedError(f"invalid YAML: {' '.join(str(error).split())}") from None
    for family in validate_document(list[Family], document):
        yield from _read_family(family)


def read_echap_csv(stream: TextIO) -> Iterator[ParsedValue]:
    """Reads `samples.csv` or `network.csv`.

    Only the hash of a sample is an indicator: samples reuse the package names and the public
    certificates of benign apps.
    """
    header_line_number, delimiter, columns = _read_header(stream)
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for fields in reader:
            values = [field.strip(PADDING) for field in fields]
            if not any(values) or values[0].startswith("#"):
                continue
            line_number = header_line_number + reader.line_num
            yield _read_row(line_number, dict(zip(columns, values, strict=False)))
    except csv.Error as error:
        line_number = header_line_number + reader.line_num
        raise FeedError(f"invalid CSV at line {line_number}: {error}") from None


def parse_csv_header(line: str) -> tuple[str, list[str]] | None:
    """Returns the delimiter and the column names, or None if `line` is not a known header."""
    for delimiter in CSV_DELIMITERS:
        columns = [name.strip(PADDING + '"').lower() for name in line.split(delimiter)]
        if SAMPLES_COLUMNS.issubset(columns) or NETWORK_COLUMNS.issubset(columns):
            return delimiter, columns
    return None


def _read_family(family: Family) -> Iterator[ParsedValue]:
    name = family.name
    is_watchware = family.type == "watchware"
    verdict = Verdict.SUSPICIOUS if is_watchware else Verdict.MALWARE
    for package_name in family.packages or []:
        yield Indicator(name, package_name, TableName.PACKAGES, name, verdict)
    for digest in family.certificates or []:
        yield Indicator(name, digest, TableName.CERTIFICATES, name, verdict)
    for hosts in (family.websites, family.distribution, *(family.c2 or {}).values()):
        for host in hosts or []:
            # A domain has no "suspicious" verdict: it is either blocked or not.
            if is_watchware:
                yield SkippedValue(name, host, SkipReason.WATCHWARE_DOMAIN)
            else:
                yield Indicator(name, host, TableName.DOMAINS)


def _read_header(stream: TextIO) -> tuple[int, str, list[str]]:
    for line_number, line in enumerate(stream, start=1):
        if header := parse_csv_header(line):
            return line_number, *header
    raise FeedError("no header row has the columns SHA256 and App, or type, indicator and app")


def _read_row(line_number: int, row: dict[str, str]) -> ParsedValue:
    if "sha256" in row:
        return Indicator(line_number, row["sha256"], TableName.FILE_HASHES, row.get("app"))
    if "indicator" not in row:
        return SkippedValue(line_number, ",".join(row.values()), SkipReason.MALFORMED)
    if row.get("type", "").lower() in NETWORK_TYPES:
        return Indicator(line_number, row["indicator"], TableName.DOMAINS)
    return SkippedValue(line_number, row["indicator"], SkipReason.UNSUPPORTED_TYPE)
