"""Dependency aliases. Each is a coroutine, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.devices import update_last_seen
from parapet.accounts.models import Device
from parapet.accounts.sessions import Principal, authenticate_token
from parapet.clock import Clock
from parapet.errors import ErrorCode, ServiceError
from parapet.mail import Mailer


@dataclass(frozen=True)
class AppContext:
    """The collaborators that the routes of one application share."""

    engine: AsyncEngine
    mailer: Mailer
    clock: Clock
    secret_key: str
    operator_token: SecretStr | None


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_current_time(context: ContextDep) -> datetime:
    return context.clock()


NowDep = Annotated[datetime, Depends(get_current_time)]


async def open_database(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(context.engine, expire_on_commit=False) as database:
        yield database


# The "function" scope releases the connection before the response body is sent.
DatabaseDep = Annotated[AsyncSession, Depends(open_database, scope="function")]

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_principal(
    bearer: BearerDep, context: ContextDep, database: DatabaseDep, now: NowDep
) -> Principal:
    if bearer is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token")
    principal = await authenticate_token(
        database, token=bearer.credentials, secret_key=context.secret_key, now=now
    )
    if principal.device is not None:
        await update_last_seen(database, principal.device, now)
    return principal


PrincipalDep = Annotated[Principal, Depends(get_principal)]


async def require_active_device(principal: PrincipalDep) -> Device:
    if principal.device is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The session has no active device")
    return principal.device
