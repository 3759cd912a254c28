from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, status
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.licenses import STATUSES_WITH_UPDATES
from parapet.api.dependencies import PrincipalDep, get_context
from parapet.api.errors import describe_errors
from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.downloads import find_update, stream_payload

PAYLOAD_MEDIA_TYPE = "application/octet-stream"
# The answer to one URL changes with every published version.
CACHE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(
    prefix="/threatdb",
    tags=["threatdb"],
    responses=describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.LICENSE_REQUIRED),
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
    request: Request,
    principal: PrincipalDep,
    from_version: Annotated[
        int | None, Query(alias="from", description="The client's version")
    ] = None,
) -> Response:
    """Returns the delta since `from`, or a snapshot if `from` is absent or has no delta."""
    principal.require_active_device()
    if principal.license_status not in STATUSES_WITH_UPDATES:
        raise ServiceError(
            ErrorCode.LICENSE_REQUIRED, f"The license status is {principal.license_status}"
        )
    context = await get_context(request)
    payload = None
    # A current client, which is most of the traffic, needs no second query.
    if from_version is None or from_version != principal.newest_threat_db_version:
        async with AsyncSession(context.engine) as database:
            payload = await find_update(database, from_version)
    if payload is None:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=CACHE_HEADERS)
    return StreamingResponse(
        stream_payload(context.engine, payload),
        media_type=PAYLOAD_MEDIA_TYPE,
        headers={**CACHE_HEADERS, "Content-Length": str(payload.size_bytes)},
    )
