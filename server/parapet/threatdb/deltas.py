"""The rows of a version's deltas. They mostly overlap, so one pass computes them all."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, text

from parapet.threatdb.encoding import Operation, Section
from parapet.threatdb.entries import stream_rows
from parapet.threatdb.models import TableName

# A row belongs to the delta since each version that is in `from_versions` and in no range of
# `equal_versions`, in which the key already had its current value.
_CREATE_DELTA_ROWS = text("""
    CREATE TEMPORARY TABLE delta_row AS
    WITH recent_entry AS (
        SELECT table_name, key, added_version, removed_version, value,
            max(value::text) FILTER (WHERE removed_version IS NULL)
                OVER (PARTITION BY table_name, key) AS current_value
        FROM published_entry
        WHERE added_version > :oldest_version OR removed_version > :oldest_version
    )
    SELECT table_name, 'delete' AS operation, key, to_json(key)::text AS content,
        int8range(added_version, removed_version) AS from_versions,
        CAST('{}' AS int8range[]) AS equal_versions
    FROM recent_entry WHERE current_value IS NULL
    UNION ALL
    SELECT table_name, 'upsert', key, to_json(key)::text || ':' || current_value,
        int8range(NULL, NULL), array_agg(int8range(added_version, removed_version))
    FROM recent_entry WHERE value::text = current_value
    GROUP BY table_name, key, current_value
    ORDER BY key
""")

_SELECT_DELTA_ROWS = text("""
    SELECT content FROM delta_row
    WHERE table_name = :table_name AND operation = :operation
        AND from_versions @> CAST(:from_version AS bigint)
        AND NOT CAST(:from_version AS bigint) <@ ANY(equal_versions)
    ORDER BY key
""")


def count_changes(connection: Connection, from_version: int) -> int:
    """Returns an upper bound of the row count of the delta since `from_version`."""
    change_count: int = connection.execute(
        text("""
            SELECT count(*) FROM published_entry
            WHERE (added_version > :from_version AND removed_version IS NULL)
                OR (added_version <= :from_version AND removed_version > :from_version)
        """),
        {"from_version": from_version},
    ).scalar_one()
    return change_count


class DeltaReader:
    def __init__(self, connection: Connection) -> None:
        self._connection = connection
        rows = connection.execute(text("SELECT DISTINCT table_name, operation FROM delta_row"))
        self._section_keys = {tuple(row) for row in rows}

    def read_sections(self, from_version: int) -> Iterator[Section]:
        for table_name in TableName:
            for operation in Operation:
                if (table_name, operation) in self._section_keys:
                    query = _SELECT_DELTA_ROWS.bindparams(
                        table_name=table_name.value,
                        operation=operation.value,
                        from_version=from_version,
                    )
                    yield Section(table_name, operation, stream_rows(self._connection, query))


@contextmanager
def open_deltas(connection: Connection, oldest_version: int) -> Iterator[DeltaReader]:
    """Yields a reader of the deltas since `oldest_version` and later versions."""
    connection.execute(_CREATE_DELTA_ROWS, {"oldest_version": oldest_version})
    yield DeltaReader(connection)
    connection.execute(text("DROP TABLE delta_row"))
