from http import HTTPStatus
from typing import Any

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

MAX_BODY_SIZE_BYTES = 16 * 1024
# These routes authenticate before they read an upload, and enforce their own limit.
UPLOAD_PATH_PREFIX = "/operator/"

BODY_LIMIT_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value: {
        "description": "The request body is too large",
        "content": {"text/plain": {"schema": {"type": "string"}}},
    }
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app
        self._limited_app = RequestBodyLimitMiddleware(app, MAX_BODY_SIZE_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        is_limited = (
            scope["type"] == "http"
            and scope["method"] != "GET"
            and not scope["path"].startswith(UPLOAD_PATH_PREFIX)
        )
        await (self._limited_app if is_limited else self._app)(scope, receive, send)
