from datetime import datetime
from enum import StrEnum

from sqlalchemy import SmallInteger, Text
from sqlmodel import Field

from parapet.database import Table, create_enum_type
from parapet.threatdb.models import TableName


class Verdict(StrEnum):
    MALWARE = "malware"
    SUSPICIOUS = "suspicious"


class FeedSource(Table, table=True):
    """A set of feed files that is imported, replaced and credited as one."""

    __tablename__ = "feed_source"

    id: str = Field(primary_key=True)
    title: str
    license: str
    url: str | None
    imported_at: datetime
    entry_count: int


class FeedEntry(Table, table=True):
    """A source's listing of a key: a domain's category bits, or else a verdict and a name."""

    __tablename__ = "feed_entry"

    # Not a foreign key, because PostgreSQL would run a trigger for each of millions of rows.
    source_id: str = Field(primary_key=True, sa_type=Text(collation="C"))
    table_name: TableName = Field(primary_key=True, sa_type=create_enum_type(TableName))
    key: str = Field(primary_key=True, sa_type=Text(collation="C"))
    category_bits: int = Field(sa_type=SmallInteger)
    verdict: Verdict | None = Field(default=None, sa_type=create_enum_type(Verdict))
    threat_name: str | None = None


class Withdrawal(Table, table=True):
    """A false positive. Its key is not published, whichever sources list it."""

    table_name: TableName = Field(primary_key=True, sa_type=create_enum_type(TableName))
    key: str = Field(primary_key=True, sa_type=Text(collation="C"))
    reason: str
    withdrawn_at: datetime


class PendingChange(Table, table=True):
    """Marks a committed change to sources or withdrawals that no publication has read yet."""

    __tablename__ = "pending_change"

    id: int | None = Field(default=None, primary_key=True)
