"""Creates, migrates and drops the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL

from parapet.database import CONNECT_OPTIONS, format_conninfo, parse_database_url

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/parapet_dev"
PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def get_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


@contextmanager
def reserve_database_url(name_prefix: str) -> Iterator[URL]:
    """Yields a unique URL on the server of DATABASE_URL, and drops that database afterwards."""
    url = get_database_url().set(database=f"{name_prefix}_{uuid4().hex}")
    try:
        yield url
    finally:
        drop_database(url)


def create_database_if_missing(database_url: URL) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_url.database]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(_quote_name(database_url)))


def drop_database(database_url: URL) -> None:
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(_quote_name(database_url))
        )


def create_alembic_config(database_url: URL) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def _quote_name(database_url: URL) -> sql.Identifier:
    return sql.Identifier(str(database_url.database))


def _connect_to_maintenance_database(database_url: URL) -> psycopg.Connection:
    return psycopg.connect(
        format_conninfo(database_url.set(database="postgres")), autocommit=True, **CONNECT_OPTIONS
    )
