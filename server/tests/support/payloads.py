"""A payload reader that follows docs/threat-database-format.md, independent of the encoder."""

import gzip
import hashlib
import io
import json
from dataclasses import dataclass

from dev.seed import load_signing_key


@dataclass
class DecodedPayload:
    manifest: dict
    chunks: list

    def apply_to(self, tables):
        """Returns the non-empty tables of a client that had `tables` before the payload."""
        is_snapshot = self.manifest["fromVersion"] is None
        result = {
            name: {} if is_snapshot else dict(tables.get(name, {}))
            for name in self.manifest["entryCounts"]
        }
        for descriptor, rows in zip(self.manifest["chunks"], self.chunks, strict=True):
            table = result[descriptor["table"]]
            if descriptor["operation"] == "upsert":
                table.update(rows)
            else:
                for key in rows:
                    del table[key]
        assert {name: len(table) for name, table in result.items()} == self.manifest["entryCounts"]
        return {name: table for name, table in result.items() if table}


def decode_payload(content):
    stream = io.BytesIO(content)
    assert stream.read(4) == b"PTDB"
    manifest_size = int.from_bytes(stream.read(4), "big")
    signature = stream.read(64)
    manifest_bytes = stream.read(manifest_size)
    load_signing_key().public_key().verify(signature, manifest_bytes)
    manifest = json.loads(manifest_bytes.decode("ascii"))

    chunks = []
    for descriptor in manifest["chunks"]:
        compressed = stream.read(descriptor["sizeBytes"])
        assert hashlib.sha256(compressed).hexdigest() == descriptor["sha256"]
        rows = json.loads(gzip.decompress(compressed))
        assert len(rows) == descriptor["rowCount"]
        chunks.append(rows)
    assert stream.read() == b""
    return DecodedPayload(manifest, chunks)
