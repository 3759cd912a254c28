from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from typing import Any

from psycopg.conninfo import make_conninfo
from sqlalchemy import URL, Engine, Enum, create_engine, make_url
from sqlalchemy.exc import ArgumentError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import Session, SQLModel

DRIVER_NAME = "postgresql+psycopg"
CONNECT_TIMEOUT_SECONDS = 5

CONNECT_OPTIONS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    # Detects a host that stopped answering without closing the connection.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "tcp_user_timeout": 10_000,
}

ENGINE_OPTIONS: dict[str, Any] = {
    # Keeps e-mail addresses and hashes out of logged exceptions.
    "hide_parameters": True,
    # Replaces the pooled connections that a PostgreSQL restart has closed.
    "pool_pre_ping": True,
}


class Table(SQLModel):
    """Base class of the table models. Migrations refer to constraints by these names."""


Table.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_N_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Returns a VARCHAR type that stores the enum's values, so a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def parse_database_url(text: str) -> URL:
    """Parses a PostgreSQL URL and selects the psycopg driver. Errors omit the URL's password."""
    message = "expected the form postgresql://user:password@host:port/database"
    try:
        url = make_url(text.strip())
    except (ArgumentError, ValueError):
        raise ValueError(message) from None
    if url.get_backend_name() not in ("postgres", "postgresql") or not url.database:
        raise ValueError(message)
    return url.set(drivername=DRIVER_NAME)


def create_sync_engine(database_url: URL) -> Engine:
    """Returns an engine for commands, migrations and background jobs."""
    return create_engine(database_url, connect_args=CONNECT_OPTIONS, **ENGINE_OPTIONS)


@contextmanager
def run_transaction(database_url: URL) -> Iterator[Session]:
    """Opens a connection for one transaction, which commits unless the block raises."""
    engine = create_sync_engine(database_url)
    try:
        with Session(engine, expire_on_commit=False) as database, database.begin():
            yield database
    finally:
        engine.dispose()


def create_api_engine(database_url: URL) -> AsyncEngine:
    return create_async_engine(
        database_url,
        connect_args=CONNECT_OPTIONS,
        pool_size=10,
        max_overflow=5,
        # Shorter than the app's 10 s request timeout, so that the app receives the 503.
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        **ENGINE_OPTIONS,
    )


def format_conninfo(database_url: URL) -> str:
    """Returns the libpq string, with its password, for a connection that bypasses SQLAlchemy."""
    url = database_url.set(drivername="postgresql", password="")
    return make_conninfo(url.render_as_string(hide_password=False), password=database_url.password)
