from sqlalchemy import bindparam, column, func, select, text
from sqlalchemy.dialects.postgresql import JSONB

from parapet.metadata import metadata


def terminate_connections(engine):
    """Ends every other connection to the database, as a PostgreSQL restart does."""
    with engine.connect() as connection:
        connection.execute(
            text("""
                SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                WHERE datname = current_database() AND pid <> pg_backend_pid()
                    AND backend_type = 'client backend'
            """)
        )


def count_rows(engine, *table_names):
    """Counts with one statement, so that all counts are of the same transaction snapshot."""
    counts = [
        select(func.count()).select_from(metadata.tables[name]).scalar_subquery()
        for name in table_names
    ]
    with engine.connect() as connection:
        return list(connection.execute(select(*counts)).one())


def delete_rows(engine):
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())


def create_backup(engine):
    with engine.connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in metadata.sorted_tables
        }


def restore_backup(engine, backup):
    delete_rows(engine)
    with engine.begin() as connection:
        for table, rows in backup.items():
            if rows:
                connection.execute(table.insert(), rows)


def select_literal_entries(tables):
    """Returns the entries query of `publish_version` for `{table name: {key: value}}`."""
    return (
        text("""
            SELECT tables.key AS table_name, entries.key, entries.value
            FROM jsonb_each(:document) AS tables, jsonb_each(tables.value) AS entries
        """)
        .bindparams(bindparam("document", tables, type_=JSONB))
        .columns(column("table_name"), column("key"), column("value"))
    )
