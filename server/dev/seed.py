import json
from datetime import datetime
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from sqlalchemy import URL
from sqlmodel import Session

from parapet.clock import get_system_time
from parapet.database import run_transaction
from parapet.feeds.merging import publish_changes
from parapet.feeds.models import FeedEntry, FeedSource, PendingChange
from parapet.threatdb.models import TableName
from parapet.threatdb.signing import parse_signing_key

SEED_PATH = Path(__file__).with_name("seed.json")
SIGNING_KEY_PATH = Path(__file__).with_name("signing-key.json")
SOURCE_ID = "development"


def load_signing_key() -> Ed25519PrivateKey:
    return parse_signing_key(json.loads(SIGNING_KEY_PATH.read_bytes())["privateKey"])


def seed_database(database_url: URL) -> None:
    """Adds seed.json as a source if it is missing, and publishes any pending change."""
    now = get_system_time()
    with run_transaction(database_url) as database:
        if database.get(FeedSource, SOURCE_ID) is None:
            _add_source(database, now)
        publish_changes(database, signing_key=load_signing_key(), now=now)


def _add_source(database: Session, now: datetime) -> None:
    seed = json.loads(SEED_PATH.read_bytes())
    entries = [
        FeedEntry(source_id=SOURCE_ID, table_name=TableName.DOMAINS, key=key, category_bits=bits)
        for key, bits in seed[TableName.DOMAINS].items()
    ] + [
        FeedEntry(
            source_id=SOURCE_ID,
            table_name=table_name,
            key=key,
            category_bits=0,
            verdict=verdict,
            threat_name=threat_name,
        )
        for table_name in (TableName.FILE_HASHES, TableName.CERTIFICATES, TableName.PACKAGES)
        for key, (verdict, threat_name) in seed[table_name].items()
    ]
    credit = seed[TableName.SOURCES][SOURCE_ID]
    source = FeedSource(id=SOURCE_ID, imported_at=now, entry_count=len(entries), **credit)
    database.add_all([source, *entries, PendingChange()])
