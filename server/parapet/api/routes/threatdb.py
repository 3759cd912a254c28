from typing import Annotated

from fastapi import APIRouter, Depends, Query, Response, status
from fastapi.responses import StreamingResponse

from parapet.api.dependencies import ContextDep, DatabaseDep, require_active_device
from parapet.api.errors import describe_errors
from parapet.errors import ErrorCode
from parapet.threatdb.downloads import find_update, stream_payload

PAYLOAD_MEDIA_TYPE = "application/octet-stream"
# The answer to one URL changes with every published version.
CACHE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(
    prefix="/threatdb",
    tags=["threatdb"],
    dependencies=[Depends(require_active_device)],
    responses=describe_errors(ErrorCode.UNAUTHORIZED),
)


@router.get(
    "",
    response_class=Response,
    responses={
        status.HTTP_200_OK: {
            "description": "A signed snapshot or delta",
            "content": {PAYLOAD_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
        },
        status.HTTP_304_NOT_MODIFIED: {"description": "`from` is the newest version"},
    },
)
async def download_threat_db(
    context: ContextDep,
    database: DatabaseDep,
    from_version: Annotated[
        int | None, Query(alias="from", description="The client's version")
    ] = None,
) -> Response:
    """Returns the delta since `from`, or a snapshot if `from` is absent or has no delta."""
    payload = await find_update(database, from_version)
    if payload is None:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=CACHE_HEADERS)
    return StreamingResponse(
        stream_payload(context.engine, payload),
        media_type=PAYLOAD_MEDIA_TYPE,
        headers={**CACHE_HEADERS, "Content-Length": str(payload.size_bytes)},
    )
