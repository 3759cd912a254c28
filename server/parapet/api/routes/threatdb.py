"""The update check, which is nearly all of the traffic.

FastAPI's parameter resolution and router nesting cost more than the check itself. So this route is
added to the application directly, reads the request, and declares its OpenAPI inputs by hand.
"""

from fastapi import FastAPI, Request, Response, status
from fastapi.responses import StreamingResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.licenses import STATUSES_WITH_UPDATES
from parapet.api.dependencies import SessionBearer, get_context, get_principal
from parapet.api.errors import describe_errors
from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.downloads import find_update, stream_payload

PAYLOAD_MEDIA_TYPE = "application/octet-stream"
# The answer to one URL changes with every published version.
CACHE_HEADERS = {"Cache-Control": "no-store"}
FROM_PARAMETER = {
    "name": "from",
    "in": "query",
    "description": "The client's version",
    "schema": {"type": "integer"},
}


def add_route(app: FastAPI) -> None:
    app.add_api_route(
        "/threatdb",
        download_threat_db,
        tags=["threatdb"],
        operation_id="downloadThreatDb",
        response_class=Response,
        responses={
            status.HTTP_200_OK: {
                "description": "A signed snapshot or delta",
                "content": {PAYLOAD_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}},
            },
            status.HTTP_304_NOT_MODIFIED: {"description": "`from` is the newest version"},
            **describe_errors(ErrorCode.UNAUTHORIZED, ErrorCode.LICENSE_REQUIRED),
        },
        openapi_extra={"parameters": [FROM_PARAMETER], "security": [{SessionBearer.__name__: []}]},
    )


async def download_threat_db(request: Request) -> Response:
    """Returns the delta since `from`, or a snapshot if `from` is absent or has no delta."""
    principal = await get_principal(request)
    principal.require_active_device()
    if principal.license_status not in STATUSES_WITH_UPDATES:
        raise ServiceError(
            ErrorCode.LICENSE_REQUIRED, f"The license status is {principal.license_status}"
        )
    from_version = _parse_version(request.query_params.get("from"))
    # A current client needs no second query.
    if from_version is None or from_version != principal.newest_threat_db_version:
        context = await get_context(request)
        async with AsyncSession(context.engine) as database:
            payload = await find_update(database, from_version, context.clock())
        if payload is not None:
            return StreamingResponse(
                stream_payload(context.engine, payload),
                media_type=PAYLOAD_MEDIA_TYPE,
                headers={**CACHE_HEADERS, "Content-Length": str(payload.size_bytes)},
            )
    return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=CACHE_HEADERS)


def _parse_version(text: str | None) -> int | None:
    try:
        return None if text is None else int(text)
    except ValueError:
        raise ServiceError(ErrorCode.INVALID_REQUEST, "query.from: expected an integer") from None
