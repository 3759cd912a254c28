"""Dependency aliases. Each is a coroutine, because FastAPI runs a plain function in a thread."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.codes import CodeService
from parapet.accounts.rate_limits import RateLimits, Requester
from parapet.accounts.receipts import ReceiptVerifier
from parapet.accounts.sessions import Principal, SessionManager
from parapet.api.event_hub import EventHub
from parapet.clock import Clock
from parapet.errors import ErrorCode, ServiceError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class AppContext:
    """The collaborators that the routes of one application share."""

    engine: AsyncEngine
    clock: Clock
    secret_key: str
    operator_token: SecretStr | None
    rate_limits: RateLimits
    receipt_verifier: ReceiptVerifier
    sessions: SessionManager
    sign_in_codes: CodeService
    pin_reset_codes: CodeService
    event_hub: EventHub


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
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


async def get_principal(connection: HTTPConnection) -> Principal:
    scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    if scheme.lower() != "bearer":
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token")
    context = await get_context(connection)
    return await context.sessions.authenticate_token(token)


class SessionBearer(HTTPBearer):
    """Makes `get_principal` a dependency that OpenAPI describes as a security scheme."""

    async def __call__(self, request: HTTPConnection) -> Principal:  # type: ignore[override]
        return await get_principal(request)


PrincipalDep = Annotated[Principal, Depends(SessionBearer())]


async def get_client_network(connection: HTTPConnection) -> str:
    """Identifies a client for rate limits. An IPv6 subscriber can use any address of a prefix."""
    host = connection.client.host if connection.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        # A Unix socket, or a proxy that forwards an opaque identifier.
        return host
    if isinstance(address, IPv6Address):
        prefix = ip_network((address.packed, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or prefix)
    return host


ClientNetworkDep = Annotated[str, Depends(get_client_network)]


async def get_requester(principal: PrincipalDep, client_network: ClientNetworkDep) -> Requester:
    return Requester(principal.email, client_network)


RequesterDep = Annotated[Requester, Depends(get_requester)]
