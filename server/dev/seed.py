import json
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from sqlalchemy import URL
from sqlmodel import Session

from parapet.clock import get_system_time
from parapet.database import create_sync_engine
from parapet.threatdb.entries import select_literal_entries
from parapet.threatdb.publishing import get_newest_version, publish_version
from parapet.threatdb.signing import parse_signing_key

SEED_PATH = Path(__file__).with_name("seed.json")
SIGNING_KEY_PATH = Path(__file__).with_name("signing-key.json")


def load_signing_key() -> Ed25519PrivateKey:
    return parse_signing_key(json.loads(SIGNING_KEY_PATH.read_bytes())["privateKey"])


def seed_database(database_url: URL) -> None:
    """Publishes seed.json as the first version. A database that has a version is left as it is."""
    engine = create_sync_engine(database_url)
    with Session(engine) as database, database.begin():
        if get_newest_version(database) is None:
            publish_version(
                database,
                select_literal_entries(json.loads(SEED_PATH.read_bytes())),
                signing_key=load_signing_key(),
                now=get_system_time(),
            )
    engine.dispose()
