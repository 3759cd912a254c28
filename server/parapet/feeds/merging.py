"""Merges all sources, the withdrawals and the built-in entries into the published content."""

import json
from datetime import datetime
from importlib.resources import files

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from pydantic import JsonValue
from sqlalchemy import bindparam, column, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Session, col, delete, select

from parapet.feeds.models import PendingChange
from parapet.threatdb.models import PublishedEntry, TableName, ThreatDb
from parapet.threatdb.publishing import lock_publication, publish_version

HEURISTIC_RULES_PATH = files("parapet.threatdb") / "heuristic_rules.json"
# Every installation detects the EICAR test file, so that a user can check the protection.
EICAR_SHA256 = "275a021bbfb6489e54d471899f7db9d1663fc695ec2fe2a2c4538aabf651fd0f"
EICAR_THREAT_NAME = "EICAR-Test-File"
DEFAULT_THREAT_NAME = "Generic"

# Of several listings, "malware" sorts before "suspicious" and a name before null.
_SELECT_CONTENT = text("""
    WITH listed AS NOT MATERIALIZED (
        SELECT table_name, key, category_bits, verdict, threat_name FROM feed_entry AS entry
        WHERE NOT EXISTS (
            SELECT FROM withdrawal
            WHERE (withdrawal.table_name, withdrawal.key) = (entry.table_name, entry.key)
        )
        UNION ALL
        SELECT 'file_hashes', :eicar_sha256, 0, 'malware', :eicar_threat_name
    )
    SELECT table_name, key,
        jsonb_build_array(verdict, coalesce(threat_name, :default_threat_name)) AS value
    FROM (
        SELECT DISTINCT ON (key, table_name) * FROM listed WHERE table_name <> 'domains'
        ORDER BY key, table_name, verdict, threat_name
    ) AS signature
    UNION ALL
    SELECT 'domains', key, to_jsonb(bit_or(category_bits))
    FROM listed WHERE table_name = 'domains' GROUP BY key
    UNION ALL
    SELECT 'heuristic_rules', key, value FROM jsonb_each(:heuristic_rules)
    UNION ALL
    SELECT 'sources', id, jsonb_build_object('title', title, 'license', license, 'url', url)
    FROM feed_source
""")


def load_heuristic_rules() -> dict[str, JsonValue]:
    rules: dict[str, JsonValue] = json.loads(HEURISTIC_RULES_PATH.read_bytes())
    return rules


def publish_changes(
    database: Session, *, signing_key: Ed25519PrivateKey, now: datetime
) -> ThreatDb | None:
    """Publishes the merged content if it changed, and otherwise returns None. The caller commits.

    Without a pending change or new heuristic rules, it reads no feed entry.
    """
    lock_publication(database)
    rules = load_heuristic_rules()
    # This precedes the content query, so an import that commits in between stays pending.
    pending_count = database.exec(delete(PendingChange)).rowcount
    if pending_count == 0 and rules == _get_published_rules(database):
        return None
    content = _SELECT_CONTENT.bindparams(
        bindparam("heuristic_rules", rules, type_=JSONB),
        eicar_sha256=EICAR_SHA256,
        eicar_threat_name=EICAR_THREAT_NAME,
        default_threat_name=DEFAULT_THREAT_NAME,
    ).columns(column("table_name"), column("key"), column("value"))
    return publish_version(database, content, signing_key=signing_key, now=now)


def _get_published_rules(database: Session) -> dict[str, JsonValue]:
    entries = database.exec(
        select(PublishedEntry).where(
            PublishedEntry.table_name == TableName.HEURISTIC_RULES,
            col(PublishedEntry.removed_version).is_(None),
        )
    )
    return {entry.key: entry.value for entry in entries}
