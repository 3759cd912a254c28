"""Fixed-window rate limits. The counters are in PostgreSQL, so all processes share them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from parapet.accounts.keys import compute_keyed_hash
from parapet.accounts.models import RateLimitCounter
from parapet.errors import ErrorCode, ServiceError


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

    Two windows of a pair can overlap one window of its address. So a daily address limit exceeds
    twice the daily pair limit, and one client cannot exhaust it.
    """

    code_requests: Sequence[Limit] = (
        Limit(Scope.ADDRESS_AND_CLIENT, 10, timedelta(minutes=15)),
        Limit(Scope.ADDRESS_AND_CLIENT, 20, timedelta(days=1)),
        Limit(Scope.ADDRESS, 60, timedelta(days=1)),
        Limit(Scope.CLIENT, 100, timedelta(hours=1)),
    )
    code_failures: Sequence[Limit] = (
        Limit(Scope.ADDRESS_AND_CLIENT, 5, timedelta(minutes=15)),
        Limit(Scope.ADDRESS_AND_CLIENT, 10, timedelta(days=1)),
        Limit(Scope.ADDRESS, 30, timedelta(days=1)),
        Limit(Scope.CLIENT, 100, timedelta(hours=1)),
    )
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
        statement = insert(RateLimitCounter).values(
            [
                {"key_hash": key, "event_count": 1, "expires_at": now + limit.window}
                # Key order is the lock order of both methods, which prevents a deadlock.
                for key, limit in sorted(self._limits_by_key.items())
            ]
        )
        is_open = col(RateLimitCounter.expires_at) > now
        result = await database.exec(
            statement.on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "event_count": case((is_open, RateLimitCounter.event_count + 1), else_=1),
                    "expires_at": case(
                        (is_open, RateLimitCounter.expires_at), else_=statement.excluded.expires_at
                    ),
                },
            ).returning(
                col(RateLimitCounter.key_hash),
                col(RateLimitCounter.event_count),
                col(RateLimitCounter.expires_at),
            )
        )
        window_ends = [
            expires_at
            for key, event_count, expires_at in result
            if event_count > self._limits_by_key[key].max_count
        ]
        if window_ends:
            await database.rollback()
            raise RateLimitError(ceil((max(window_ends) - now).total_seconds()))

    async def refund_event(self, database: AsyncSession) -> None:
        """Takes back the event of `charge_event`. The caller commits."""
        locked_keys = (
            select(RateLimitCounter.key_hash)
            .where(col(RateLimitCounter.key_hash).in_(self._limits_by_key))
            .order_by(col(RateLimitCounter.key_hash))
            .with_for_update()
        )
        await database.exec(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key_hash).in_(locked_keys))
            .values(event_count=func.greatest(RateLimitCounter.event_count - 1, 0))
        )
