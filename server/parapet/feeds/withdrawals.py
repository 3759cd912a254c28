"""False positives. A withdrawal is independent of the sources, so it outlasts every import."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session, col, select, tuple_

from parapet.feeds.domains import list_parent_domains
from parapet.feeds.indicators import FeedError, SkipReason
from parapet.feeds.keys import NORMALIZERS
from parapet.feeds.models import FeedEntry, PendingChange, Withdrawal
from parapet.feeds.sources import get_sources
from parapet.threatdb.models import TableName

TableKey = tuple[TableName, str]


def find_entries(database: Session, value: str) -> Sequence[FeedEntry]:
    """Returns every source's entries that match `value`, the parents of a domain included."""
    keys = _parse_keys(value)
    domains = [key for table_name, key in keys if table_name is TableName.DOMAINS]
    keys += [(TableName.DOMAINS, key) for domain in domains for key in list_parent_domains(domain)]
    return database.exec(
        select(FeedEntry)
        # The primary key starts with the source, so this condition avoids a table scan.
        .where(col(FeedEntry.source_id).in_([source.id for source in get_sources(database)]))
        .where(tuple_(FeedEntry.table_name, FeedEntry.key).in_(keys))
        .order_by(FeedEntry.table_name, FeedEntry.key, FeedEntry.source_id)
    ).all()


def is_withdrawn(database: Session, entry: FeedEntry) -> bool:
    return database.get(Withdrawal, (entry.table_name, entry.key)) is not None


def create_withdrawals(database: Session, value: str, *, reason: str, now: datetime) -> None:
    """Withdraws `value` from each table that lists it."""
    matching_keys = {(entry.table_name, entry.key) for entry in find_entries(database, value)}
    keys = matching_keys.intersection(_parse_keys(value))
    if not keys:
        parents = ", ".join(sorted(key for _, key in matching_keys))
        hint = f", but a parent domain is listed: {parents}" if parents else ""
        raise FeedError(f"no source lists {value!r}{hint}")
    for table_name, key in keys:
        database.merge(Withdrawal(table_name=table_name, key=key, reason=reason, withdrawn_at=now))
    database.add(PendingChange())


def delete_withdrawals(database: Session, value: str) -> None:
    withdrawals = [
        withdrawal for key in _parse_keys(value) if (withdrawal := database.get(Withdrawal, key))
    ]
    if not withdrawals:
        raise FeedError(f"{value!r} is not withdrawn")
    for withdrawal in withdrawals:
        database.delete(withdrawal)
    database.add(PendingChange())


def get_withdrawals(database: Session) -> Sequence[Withdrawal]:
    return database.exec(select(Withdrawal).order_by(col(Withdrawal.withdrawn_at))).all()


def _parse_keys(value: str) -> list[TableKey]:
    """Returns the key that `value` has in each table for which it is valid."""
    results = {
        table_name: normalize(value.strip()) for table_name, normalize in NORMALIZERS.items()
    }
    if results[TableName.DOMAINS] is SkipReason.PARTIAL_RULE:
        raise FeedError(f"{value!r} has a path or a port; pass the domain alone")
    return [(name, key) for name, key in results.items() if not isinstance(key, SkipReason)]
