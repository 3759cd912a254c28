"""The versioned entries. PostgreSQL computes every difference; Python only streams the rows."""

from collections.abc import Iterator

from sqlalchemy import (
    Column,
    Connection,
    MetaData,
    SelectBase,
    Table,
    Text,
    TextClause,
    func,
    insert,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import col

from parapet.threatdb.encoding import MAX_CHUNK_ROWS, Operation, Section
from parapet.threatdb.models import PublishedEntry, TableName

# A null value stands for a removed key.
_CHANGED_ENTRY = Table(
    "changed_entry",
    MetaData(),
    Column("table_name", Text, nullable=False),
    Column("key", Text(collation="C"), nullable=False),
    Column("value", JSONB),
    prefixes=["TEMPORARY"],
)

_REMOVE_ENTRIES = text("""
    UPDATE published_entry AS entry SET removed_version = :version
    FROM changed_entry AS changed
    WHERE (entry.table_name, entry.key) = (changed.table_name, changed.key)
        AND entry.removed_version IS NULL
""")

# Inserting in key order lets a snapshot read the heap almost sequentially.
_ADD_ENTRIES = text("""
    INSERT INTO published_entry (table_name, key, value, added_version)
    SELECT table_name, key, value, :version FROM changed_entry WHERE value IS NOT NULL
    ORDER BY table_name, key
""")

_SELECT_SNAPSHOT_ROWS = text("""
    SELECT to_json(key)::text || ':' || value::text FROM published_entry
    WHERE table_name = :table_name AND removed_version IS NULL
    ORDER BY key
""")


def configure_bulk_queries(connection: Connection) -> None:
    """Tunes the current transaction for joins and sorts of millions of rows."""
    # The default of 4 MB spills them to disk. JIT compilation costs more than it saves.
    connection.execute(text("SET LOCAL work_mem = '128MB'; SET LOCAL jit = off"))


def replace_entries(connection: Connection, entries: SelectBase, version: int) -> int:
    """Makes `entries` the content of `version`, and returns the number of rows that changed."""
    _CHANGED_ENTRY.create(connection)
    connection.execute(
        insert(_CHANGED_ENTRY).from_select(_CHANGED_ENTRY.columns.keys(), _select_changes(entries))
    )
    # Autovacuum sees neither temporary tables nor uncommitted rows. Without statistics the planner
    # can choose a quadratic nested loop.
    connection.execute(text("ANALYZE changed_entry"))
    removed_count = connection.execute(_REMOVE_ENTRIES, {"version": version}).rowcount
    added_count = connection.execute(_ADD_ENTRIES, {"version": version}).rowcount
    connection.execute(text("ANALYZE published_entry"))
    _CHANGED_ENTRY.drop(connection)
    return removed_count + added_count


def _select_changes(entries: SelectBase) -> SelectBase:
    """Compares `entries` with the current content in one pass over both."""
    new = entries.subquery()
    table_name, key, value = new.c
    current = select(PublishedEntry).where(col(PublishedEntry.removed_version).is_(None)).subquery()
    return (
        select(
            func.coalesce(table_name, current.c.table_name),
            func.coalesce(key, current.c.key),
            value,
        )
        .join_from(
            new, current, (table_name == current.c.table_name) & (key == current.c.key), full=True
        )
        .where(value.is_distinct_from(current.c.value))
    )


def count_entries(connection: Connection) -> dict[TableName, int]:
    rows = connection.execute(
        text("""
            SELECT table_name, count(*) FROM published_entry
            WHERE removed_version IS NULL GROUP BY table_name
        """)
    )
    return {TableName(table_name): entry_count for table_name, entry_count in rows}


def read_snapshot_sections(connection: Connection) -> Iterator[Section]:
    for table_name in TableName:
        query = _SELECT_SNAPSHOT_ROWS.bindparams(table_name=table_name.value)
        yield Section(table_name, Operation.UPSERT, stream_rows(connection, query))


def stream_rows(connection: Connection, query: TextClause) -> Iterator[bytes]:
    """Yields the text column of `query` as UTF-8, through a server-side cursor."""
    with connection.execute(query, execution_options={"stream_results": True}) as result:
        # Without a size, the partition of a textual query is the whole result.
        for rows in result.scalars().partitions(MAX_CHUNK_ROWS):
            yield from map(str.encode, rows)


def prune_entries(connection: Connection, oldest_version: int) -> None:
    """Deletes the rows that belong only to versions before `oldest_version`."""
    connection.execute(
        text("DELETE FROM published_entry WHERE removed_version <= :oldest_version"),
        {"oldest_version": oldest_version},
    )
