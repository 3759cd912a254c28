from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import derive_key
from parapet.accounts.models import AuthSession, Device
from parapet.errors import ErrorCode, ServiceError

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"  # noqa: S105


@dataclass(frozen=True)
class Principal:
    """An authenticated client. `device` is null unless the session has an active device."""

    session: AuthSession
    device: Device | None


async def create_session(
    database: AsyncSession, *, account_id: UUID, secret_key: str, now: datetime
) -> str:
    """Commits a new session and returns its bearer token."""
    session = AuthSession(account_id=account_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    database.add(session)
    await database.commit()
    # The token has no `exp` claim: the row alone decides whether the session is valid.
    return jwt.encode({"sid": str(session.id)}, _create_token_key(secret_key), TOKEN_ALGORITHM)


async def authenticate_token(
    database: AsyncSession, *, token: str, secret_key: str, now: datetime
) -> Principal:
    try:
        claims = jwt.decode(
            token,
            _create_token_key(secret_key),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The bearer token is invalid") from error
    result = await database.exec(
        select(AuthSession, Device)
        .outerjoin(Device, and_(col(Device.id) == AuthSession.device_id, col(Device.active)))
        .where(AuthSession.id == UUID(claims["sid"]), AuthSession.expires_at > now)
    )
    row = result.one_or_none()
    if row is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "The session has expired or was revoked")
    return Principal(*row)


def _create_token_key(secret_key: str) -> jwt.Key:
    return jwt.Key.from_secret(derive_key(secret_key, "session-token"), TOKEN_ALGORITHM)
