"""Creates a version and stores every payload that the API serves for it."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from sqlalchemy import SelectBase
from sqlmodel import Session, col, delete, func, insert, select

from parapet.threatdb.deltas import count_changes, open_deltas
from parapet.threatdb.encoding import (
    MAX_CHUNK_ROWS,
    ChunkDescriptor,
    Section,
    encode_chunks,
    encode_header,
)
from parapet.threatdb.entries import (
    configure_bulk_queries,
    count_entries,
    prune_entries,
    read_snapshot_sections,
    replace_entries,
)
from parapet.threatdb.models import Payload, PayloadPart, TableName, ThreatDb
from parapet.threatdb.versions import compute_next_version

# At one version every 6 hours, a client that was offline for a week still receives a delta.
MAX_DELTA_VERSIONS = 30
# A download that began before its version was superseded has this long to finish.
SUPERSEDED_PAYLOAD_RETENTION = timedelta(hours=24)
PUBLISH_LOCK_ID = int.from_bytes(b"PTDB")
# Receives each new version number when its transaction commits.
PUBLISHED_CHANNEL = "threat_db_published"


def publish_version(
    database: Session, entries: SelectBase, *, signing_key: Ed25519PrivateKey, now: datetime
) -> ThreatDb | None:
    """Publishes `entries` as the next version, or returns None if they equal the newest version.

    `entries` selects the complete content as `(table_name text, key text, value jsonb)`, one row
    per table and key. The caller commits, which makes the version and its payloads visible at once.
    """
    lock_publication(database)
    connection = database.connection()
    configure_bulk_queries(connection)
    recent_versions = _list_recent_versions(database)
    version = compute_next_version(max(recent_versions, default=None), now)
    if replace_entries(connection, entries, version) == 0 and recent_versions:
        return None

    entry_counts = count_entries(connection)
    signature_count = sum(entry_counts.values()) - entry_counts.get(TableName.SOURCES, 0)
    release = ThreatDb(
        version=version, released_at=now, signature_count=signature_count, size_bytes=0
    )
    database.add(release)
    database.flush()
    sections = read_snapshot_sections(connection)
    snapshot = _store_payload(database, release, None, sections, entry_counts, signing_key)
    release.size_bytes = snapshot.size_bytes

    # A larger delta saves little over the snapshot, and each later version would rebuild it.
    max_change_count = max(MAX_CHUNK_ROWS, signature_count // 2)
    from_versions = [
        from_version
        for from_version in recent_versions
        if count_changes(connection, from_version) <= max_change_count
    ]
    with open_deltas(connection, min(from_versions, default=version)) as deltas:
        for from_version in from_versions:
            sections = deltas.read_sections(from_version)
            _store_payload(database, release, from_version, sections, entry_counts, signing_key)

    prune_entries(connection, min(recent_versions, default=version))
    _prune_payloads(database, now)
    database.exec(select(func.pg_notify(PUBLISHED_CHANNEL, str(version))))
    return release


def lock_publication(database: Session) -> None:
    """Serializes publications until the end of the transaction."""
    database.exec(select(func.pg_advisory_xact_lock(PUBLISH_LOCK_ID)))


def _list_recent_versions(database: Session) -> Sequence[int]:
    """Returns the versions from which the next one can have a delta, newest first."""
    return database.exec(
        select(ThreatDb.version).order_by(col(ThreatDb.version).desc()).limit(MAX_DELTA_VERSIONS)
    ).all()


def _store_payload(
    database: Session,
    release: ThreatDb,
    from_version: int | None,
    sections: Iterable[Section],
    entry_counts: Mapping[TableName, int],
    signing_key: Ed25519PrivateKey,
) -> Payload:
    """Builds a payload with one chunk in memory at a time."""
    payload = Payload(
        version=release.version, from_version=from_version, part_count=0, size_bytes=0
    )
    database.add(payload)
    database.flush()

    def store_part(part_index: int, content: bytes) -> None:
        database.exec(
            insert(PayloadPart),
            params={"payload_id": payload.id, "part_index": part_index, "content": content},
        )

    chunks: list[ChunkDescriptor] = []
    for section in sections:
        for chunk, content in encode_chunks(section):
            chunks.append(chunk)
            store_part(len(chunks), content)
    header = encode_header(
        from_version=from_version,
        version=release.version,
        released_at=release.released_at,
        entry_counts=entry_counts,
        chunks=chunks,
        signing_key=signing_key,
    )
    store_part(0, header)
    payload.part_count = len(chunks) + 1
    payload.size_bytes = len(header) + sum(chunk.size_bytes for chunk in chunks)
    return payload


def _prune_payloads(database: Session, now: datetime) -> None:
    oldest_retained_version = select(func.max(ThreatDb.version)).where(
        ThreatDb.released_at <= now - SUPERSEDED_PAYLOAD_RETENTION
    )
    database.exec(
        delete(Payload).where(col(Payload.version) < oldest_retained_version.scalar_subquery())
    )
