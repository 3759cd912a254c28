import hashlib
import io
from datetime import UTC, datetime

from sqlmodel import Session, col, select

from dev.seed import load_signing_key
from parapet.feeds.importing import SourceDetails, import_feed
from parapet.feeds.merging import publish_changes
from parapet.feeds.reading import Category, FeedFile, ReadOptions, SkipLog, read_entries
from parapet.threatdb.models import Payload, PayloadPart
from tests.support.payloads import decode_payload

NOW = datetime(2027, 1, 10, 6, tzinfo=UTC)
FILE_HASH = hashlib.sha256(b"first sample").hexdigest()
OTHER_FILE_HASH = hashlib.sha256(b"second sample").hexdigest()
CERTIFICATE = "ab" * 20


def create_file(content, name="feed"):
    return FeedFile(name, io.BytesIO(content.encode() if isinstance(content, str) else content))


def read_feed(content, name="feed", category=Category.MALWARE, **options):
    """Returns the entries of a file, and the count of each skip reason."""
    skip_log = SkipLog()
    read_options = ReadOptions(category=category, **options)
    entries = list(read_entries(create_file(content, name), read_options, skip_log, NOW))
    return entries, dict(skip_log.counts)


def read_keys(content, **options):
    entries, _ = read_feed(content, **options)
    return {entry.key for entry in entries}


class Operator:
    """Runs each operation in its own transaction."""

    def __init__(self, engine):
        self.engine = engine

    def run_operation(self, operation, *arguments, **options):
        with Session(self.engine, expire_on_commit=False) as database, database.begin():
            return operation(database, *arguments, **options)

    def import_files(self, source, *contents, allow_shrink=False, **options):
        return self.run_operation(
            import_feed,
            SourceDetails(source=source, license="CC0-1.0"),
            [create_file(content) for content in contents],
            ReadOptions(**{"category": Category.MALWARE} | options),
            allow_shrink=allow_shrink,
            now=NOW,
        )

    def publish_changes(self):
        return self.run_operation(publish_changes, signing_key=load_signing_key(), now=NOW)

    def publish_tables(self):
        """Publishes the pending changes and returns the content of the newest snapshot."""
        self.publish_changes()
        return self.read_payload().apply_to({})

    def read_payload(self, from_version=None):
        with Session(self.engine) as database:
            payload_id = database.exec(
                select(Payload.id)
                .where(col(Payload.from_version).is_not_distinct_from(from_version))
                .order_by(col(Payload.version).desc())
            ).first()
            parts = database.exec(
                select(PayloadPart.content)
                .where(PayloadPart.payload_id == payload_id)
                .order_by(PayloadPart.part_index)
            )
            return decode_payload(b"".join(parts))
