"""The WebSocket that tells an open app of changes. docs/accounts.md describes its messages."""

import asyncio
from contextlib import suppress

from anyio import CancelScope, create_task_group
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from parapet.accounts.sessions import Principal
from parapet.api.dependencies import AppContext, ContextDep
from parapet.api.schemas import Schema
from parapet.errors import ErrorCode, ServiceError

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(Schema):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: ContextDep) -> None:
    """The first message carries the token, because proxies log URLs."""
    await websocket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            return
        token = AuthenticationMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    async with create_task_group() as tasks:
        tasks.start_soon(_cancel_on_disconnect, websocket, tasks.cancel_scope)
        with suppress(WebSocketDisconnect):
            await websocket.close(await _send_events(websocket, context, token))
        tasks.cancel_scope.cancel()


async def _cancel_on_disconnect(websocket: WebSocket, scope: CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    scope.cancel()


async def _send_events(websocket: WebSocket, context: AppContext, token: str) -> int:
    """Sends events for as long as the session has an active device, then returns the close code."""
    try:
        principal = await _authenticate_device(context, token)
        with context.event_hub.subscribe(principal.account_id) as subscription:
            while True:
                event_types = await subscription.take_events()
                # The change may have revoked this session.
                version = (await _authenticate_device(context, token)).newest_threat_db_version
                for event_type in event_types:
                    await websocket.send_json({"type": event_type, "threatDbVersion": version})
    except ServiceError as error:
        is_unauthorized = error.code is ErrorCode.UNAUTHORIZED
        return UNAUTHORIZED_CLOSE_CODE if is_unauthorized else status.WS_1013_TRY_AGAIN_LATER


async def _authenticate_device(context: AppContext, token: str) -> Principal:
    principal = await context.sessions.authenticate_token(token)
    principal.require_active_device()
    return principal
