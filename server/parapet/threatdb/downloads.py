"""Reads stored payloads for the API."""

from collections.abc import AsyncIterator

from anyio import CancelScope
from anyio.lowlevel import checkpoint
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.models import Payload, PayloadPart, ThreatDb


async def find_update(database: AsyncSession, from_version: int | None) -> Payload | None:
    """Returns the payload that updates `from_version`, or None if that version is the newest."""
    version: int | None = (await database.exec(select(func.max(ThreatDb.version)))).one()
    if version is None:
        raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "No threat database is published")
    if from_version == version:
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
                result = await connection.execute(
                    select(PayloadPart.content).where(
                        PayloadPart.payload_id == payload.id, PayloadPart.part_index == part_index
                    )
                )
        yield result.scalar_one()
