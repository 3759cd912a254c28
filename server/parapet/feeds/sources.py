from collections.abc import Sequence

from sqlmodel import Session, col, delete, func, select

from parapet.feeds.indicators import FeedError
from parapet.feeds.models import FeedEntry, FeedSource, PendingChange

SOURCES_LOCK_ID = int.from_bytes(b"FEED")


def lock_sources(database: Session) -> None:
    """Serializes imports and removals until the end of the transaction."""
    database.exec(select(func.pg_advisory_xact_lock(SOURCES_LOCK_ID)))


def get_sources(database: Session) -> Sequence[FeedSource]:
    return database.exec(select(FeedSource).order_by(FeedSource.id)).all()


def delete_source(database: Session, source_id: str) -> FeedSource:
    lock_sources(database)
    source = database.get(FeedSource, source_id.strip().lower())
    if source is None:
        raise FeedError(f"no source has the id {source_id!r}")
    database.exec(delete(FeedEntry).where(col(FeedEntry.source_id) == source.id))
    database.delete(source)
    database.add(PendingChange())
    return source
