"""Reads stored payloads for the API."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import cast

import psycopg
from anyio import CancelScope
from anyio.lowlevel import checkpoint
from psycopg.rows import scalar_row
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.models import Payload, ThreatDb
from parapet.threatdb.versions import is_version_current


async def find_update(
    database: AsyncSession, from_version: int | None, now: datetime
) -> Payload | None:
    """Returns the payload that updates `from_version`, or None if that version is current."""
    version: int | None = (await database.exec(select(func.max(ThreatDb.version)))).one()
    if version is None:
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "No threat database is published")
    if from_version is not None and is_version_current(from_version, version, now):
        return None
    payloads = await database.exec(select(Payload).where(Payload.version == version))
    payloads_by_from_version = {payload.from_version: payload for payload in payloads}
    return payloads_by_from_version.get(from_version, payloads_by_from_version[None])


async def stream_payload(engine: AsyncEngine, payload: Payload) -> AsyncIterator[bytes]:
    """Yields one part at a time, and holds no connection while a slow client receives it."""
    for part_index in range(payload.part_count):
        # A client disconnect cancels this task. Cancellation takes effect between the queries,
        # because an interrupted query would discard its pooled connection.
        await checkpoint()
        with CancelScope(shield=True):
            async with engine.connect() as connection:
                content = await _read_part(connection, payload, part_index)
        yield content


async def _read_part(connection: AsyncConnection, payload: Payload, part_index: int) -> bytes:
    # SQLAlchemy requests text results, in which a bytea is hexadecimal and twice as large.
    pooled_connection = await connection.get_raw_connection()
    driver_connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    async with driver_connection.cursor(binary=True, row_factory=scalar_row) as cursor:
        await cursor.execute(
            "SELECT content FROM payload_part WHERE payload_id = %s AND part_index = %s",
            (payload.id, part_index),
        )
        content: bytes | None = await cursor.fetchone()
    if content is None:
        raise LookupError(f"Part {part_index} of payload {payload.id} was pruned")
    return content
