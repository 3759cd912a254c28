"""The byte layout of docs/threat-database-format.md."""

import gzip
import hashlib
import json
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum

from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey

from parapet.threatdb.models import TableName

FORMAT_VERSION = 1
MAGIC = b"PTDB"
MANIFEST_SIZE_FIELD_BYTES = 4
MAX_MANIFEST_BYTES = 1024 * 1024
MAX_CHUNK_ROWS = 20_000
MAX_CHUNK_BYTES = 8 * 1024 * 1024
COMPRESSION_LEVEL = 6


class Operation(StrEnum):
    DELETE = "delete"
    UPSERT = "upsert"


@dataclass(frozen=True)
class Section:
    """The rows of one table and operation, by key."""

    table_name: TableName
    operation: Operation
    rows: Iterable[bytes]
    """UTF-8 JSON: `"key":value` to upsert, `"key"` to delete."""


@dataclass(frozen=True)
class ChunkDescriptor:
    table_name: TableName
    operation: Operation
    row_count: int
    size_bytes: int
    sha256: str


def encode_chunks(section: Section) -> Iterator[tuple[ChunkDescriptor, bytes]]:
    """Yields compressed chunks."""
    table_name, operation = section.table_name, section.operation
    template = b"{%b}" if operation is Operation.UPSERT else b"[%b]"
    for batch in _batch_rows(section.rows):
        content = gzip.compress(template % b",".join(batch), COMPRESSION_LEVEL, mtime=0)
        sha256 = hashlib.sha256(content).hexdigest()
        yield ChunkDescriptor(table_name, operation, len(batch), len(content), sha256), content


def encode_header(
    *,
    from_version: int | None,
    version: int,
    released_at: datetime,
    entry_counts: Mapping[TableName, int],
    chunks: Sequence[ChunkDescriptor],
    signing_key: Ed25519PrivateKey,
) -> bytes:
    """Returns the bytes that precede the first chunk, the signed manifest included."""
    manifest = json.dumps(
        {
            "format": FORMAT_VERSION,
            "fromVersion": from_version,
            "version": version,
            "releasedAt": released_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
            "entryCounts": {name: entry_counts.get(name, 0) for name in TableName},
            "chunks": [
                {
                    "table": chunk.table_name,
                    "operation": chunk.operation,
                    "rowCount": chunk.row_count,
                    "sizeBytes": chunk.size_bytes,
                    "sha256": chunk.sha256,
                }
                for chunk in chunks
            ],
        },
        separators=(",", ":"),
    ).encode("ascii")
    if len(manifest) > MAX_MANIFEST_BYTES:
        raise ValueError(f"The manifest has {len(manifest)} bytes; limit: {MAX_MANIFEST_BYTES}")
    size_field = len(manifest).to_bytes(MANIFEST_SIZE_FIELD_BYTES, "big")
    return MAGIC + size_field + signing_key.sign(manifest) + manifest


def _batch_rows(rows: Iterable[bytes]) -> Iterator[list[bytes]]:
    # The opening bracket takes one byte, and each row one more for its comma or closing bracket.
    capacity_bytes = MAX_CHUNK_BYTES - 1
    batch: list[bytes] = []
    batch_bytes = 0
    for row in rows:
        row_bytes = len(row) + 1
        if row_bytes > capacity_bytes:
            raise ValueError(f"Row {row[:80]!r} exceeds the chunk limit of {MAX_CHUNK_BYTES} bytes")
        if len(batch) == MAX_CHUNK_ROWS or batch_bytes + row_bytes > capacity_bytes:
            yield batch
            batch, batch_bytes = [], 0
        batch.append(row)
        batch_bytes += row_bytes
    if batch:
        yield batch
