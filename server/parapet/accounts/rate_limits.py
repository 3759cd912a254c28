"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from math import ceil

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import compute_keyed_hash
from parapet.errors import ErrorCode, ServiceError

# Both statements lock counters in key order, which prevents a deadlock. A window also restarts if
# it ends more than two windows from now: the clock was set back by more than hosts can differ.
CHARGE_COUNTERS = text("""
    INSERT INTO rate_limit_counter AS counter (key_hash, event_count, expires_at)
    SELECT key_hash, 1, expires_at
    FROM unnest(CAST(:keys AS bytea[]), CAST(:window_ends AS timestamptz[]))
        AS new_counter (key_hash, expires_at)
    ORDER BY key_hash
    ON CONFLICT (key_hash) DO UPDATE SET (event_count, expires_at) = (
        SELECT CASE WHEN is_open THEN counter.event_count + 1 ELSE 1 END,
            CASE WHEN is_open THEN counter.expires_at ELSE excluded.expires_at END
        FROM (
            SELECT counter.expires_at > :now
                AND counter.expires_at - excluded.expires_at <= excluded.expires_at - :now
        ) AS counter_window (is_open)
    )
    RETURNING key_hash, event_count, expires_at
""")
REFUND_COUNTERS = text("""
    UPDATE rate_limit_counter SET event_count = greatest(event_count - 1, 0)
    WHERE key_hash = ANY(ARRAY(
        SELECT key_hash FROM rate_limit_counter WHERE key_hash = ANY(:keys)
        ORDER BY key_hash FOR UPDATE
    ))
""")


class Scope(Enum):
    ADDRESS_AND_CLIENT = auto()
    ADDRESS = auto()
    CLIENT = auto()


@dataclass(frozen=True)
class Limit:
    scope: Scope
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimits:
    """The default limits.

    Other clients can exhaust the limit of an address, so its window is short. Two windows of a pair
    can overlap one window of its address: two clients can request at most 40 codes in 15 minutes.
    """

    code_requests: Sequence[Limit] = (
        Limit(Scope.ADDRESS_AND_CLIENT, 10, timedelta(minutes=15)),
        Limit(Scope.ADDRESS_AND_CLIENT, 20, timedelta(days=1)),
        Limit(Scope.ADDRESS, 45, timedelta(minutes=15)),
        Limit(Scope.CLIENT, 100, timedelta(hours=1)),
    )
    code_failures: Sequence[Limit] = (
        Limit(Scope.ADDRESS_AND_CLIENT, 5, timedelta(minutes=15)),
        Limit(Scope.ADDRESS_AND_CLIENT, 10, timedelta(days=1)),
        Limit(Scope.CLIENT, 100, timedelta(hours=1)),
    )
    short_code_failures: Sequence[Limit] = (Limit(Scope.ADDRESS, 30, timedelta(days=1)),)
    """Past this limit, an address is not blocked: only long codes are mailed and accepted."""
    license_failures: Sequence[Limit] = (
        Limit(Scope.ADDRESS, 10, timedelta(hours=1)),
        Limit(Scope.CLIENT, 50, timedelta(hours=1)),
    )


DEFAULT_RATE_LIMITS = RateLimits()


@dataclass(frozen=True)
class Requester:
    email: str
    client_network: str


class RateLimitError(ServiceError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"Too many requests; retry after {retry_after_seconds} seconds",
            headers={"Retry-After": str(retry_after_seconds)},
        )


class Quota:
    """The counters that one `action` of `requester` is charged to."""

    def __init__(
        self, action: str, limits: Sequence[Limit], requester: Requester, secret_key: str
    ) -> None:
        subjects = {
            Scope.ADDRESS_AND_CLIENT: (requester.email, requester.client_network),
            Scope.ADDRESS: (requester.email,),
            Scope.CLIENT: (requester.client_network,),
        }
        self._limits_by_key = {
            compute_keyed_hash(
                secret_key, action, limit.scope.name, str(limit.window), *subjects[limit.scope]
            ): limit
            for limit in limits
        }

    async def charge_event(self, database: AsyncSession, now: datetime) -> None:
        """Counts one event and locks the counters until the caller commits.

        Past a limit, rolls back and raises RateLimitError. A refused request therefore counts
        toward no limit, which keeps one client from exhausting the limit of an address.
        """
        parameters = {
            "keys": list(self._limits_by_key),
            "window_ends": [now + limit.window for limit in self._limits_by_key.values()],
            "now": now,
        }
        result = await (await database.connection()).execute(CHARGE_COUNTERS, parameters)
        window_ends = [
            expires_at
            for key, event_count, expires_at in result
            if event_count > self._limits_by_key[key].max_count
        ]
        if window_ends:
            await database.rollback()
            raise RateLimitError(ceil((max(window_ends) - now).total_seconds()))

    @asynccontextmanager
    async def charge_attempt(self, database: AsyncSession, now: datetime) -> AsyncIterator[None]:
        """Commits one event before the block, which frees the connection during a slow exchange.

        Refunds it if a service is unavailable, so that retries do not block the user afterwards.
        """
        await self.charge_event(database, now)
        await database.commit()
        try:
            yield
        except ServiceError as error:
            if error.code is ErrorCode.SERVICE_UNAVAILABLE:
                await database.rollback()
                await self.refund_event(database)
                await database.commit()
            raise

    async def is_exhausted(self, database: AsyncSession, now: datetime) -> bool:
        """Returns whether `charge_event` would raise. Rolls the transaction back."""
        try:
            await self.charge_event(database, now)
        except RateLimitError:
            return True
        await database.rollback()
        return False

    async def refund_event(self, database: AsyncSession) -> None:
        """Reverts the event of `charge_event`. The caller commits."""
        connection = await database.connection()
        await connection.execute(REFUND_COUNTERS, {"keys": list(self._limits_by_key)})
