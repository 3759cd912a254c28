from datetime import datetime
from enum import StrEnum

from pydantic import JsonValue
from sqlalchemy import BigInteger, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, UniqueConstraint

from parapet.database import Table, create_enum_type


class TableName(StrEnum):
    """The tables of docs/threat-database-format.md, in payload order."""

    FILE_HASHES = "file_hashes"
    CERTIFICATES = "certificates"
    PACKAGES = "packages"
    DOMAINS = "domains"
    HEURISTIC_RULES = "heuristic_rules"
    SOURCES = "sources"


class ThreatDb(Table, table=True):
    """A published version. `size_bytes` is the size of its snapshot. Version numbers have gaps."""

    __tablename__ = "threat_db"

    version: int = Field(
        primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False}
    )
    released_at: datetime
    signature_count: int
    size_bytes: int = Field(sa_type=BigInteger)


class PublishedEntry(Table, table=True):
    """The value of a key in the versions `added_version <= version < removed_version`.

    A key has at most one row whose `removed_version` is null, and that row is its current value.
    """

    __tablename__ = "published_entry"
    __table_args__ = (
        Index(None, "removed_version", postgresql_where=text("removed_version IS NOT NULL")),
    )

    table_name: TableName = Field(primary_key=True, sa_type=create_enum_type(TableName))
    # The "C" collation is byte order, which is also the order of the app's SQLite indexes.
    key: str = Field(primary_key=True, sa_type=Text(collation="C"))
    added_version: int = Field(primary_key=True, index=True, sa_type=BigInteger)
    removed_version: int | None = Field(default=None, sa_type=BigInteger)
    value: JsonValue = Field(sa_type=JSONB, nullable=False)


class Payload(Table, table=True):
    """A signed response body: a snapshot if `from_version` is null, otherwise a delta."""

    __table_args__ = (UniqueConstraint("version", "from_version"),)

    id: int | None = Field(default=None, primary_key=True)
    version: int = Field(foreign_key="threat_db.version", ondelete="CASCADE", sa_type=BigInteger)
    from_version: int | None = Field(sa_type=BigInteger)
    part_count: int
    size_bytes: int = Field(sa_type=BigInteger)


class PayloadPart(Table, table=True):
    """Part 0 holds the header and the manifest. Each further part holds one chunk."""

    __tablename__ = "payload_part"

    payload_id: int = Field(foreign_key="payload.id", ondelete="CASCADE", primary_key=True)
    part_index: int = Field(primary_key=True)
    content: bytes
