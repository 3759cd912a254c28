"""The collaborators of a command."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from parapet.database import run_transaction
from parapet.errors import ServiceError
from parapet.settings import DatabaseSettings, PublisherSettings, load_settings


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commits at the end of the block. An expected failure rolls back and exits with status 1."""
    try:
        with run_transaction(load_settings(DatabaseSettings).database_url) as database:
            yield database
    except ServiceError as error:
        raise SystemExit(f"Refused: {error.message}") from None
    except OperationalError as error:
        raise SystemExit(f"PostgreSQL failed: {str(error.orig).splitlines()[0]}") from None


def get_signing_key(context: typer.Context) -> Ed25519PrivateKey:
    """Returns the key that the entry point passed as `obj`, or else THREATDB_SIGNING_KEY."""
    signing_key: Ed25519PrivateKey | None = context.obj
    return signing_key or load_settings(PublisherSettings).threatdb_signing_key
