"""Delivers PostgreSQL notifications, sent by any process, to the WebSockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import URL

from parapet.accounts.notifications import ACCOUNT_CHANNEL, parse_notification
from parapet.database import CONNECT_OPTIONS, format_conninfo
from parapet.errors import ErrorCode, ServiceError
from parapet.threatdb.publishing import PUBLISHED_CHANNEL

logger = logging.getLogger(__name__)

READY_EVENT = "ready"
PUBLISHED_EVENT = "threat_db_published"
RECONNECT_DELAY_SECONDS = 1
MAX_SUBSCRIPTIONS_PER_ACCOUNT = 20


class Subscription:
    """Pending event types. Equal ones merge, so a slow client holds a bounded amount of memory."""

    def __init__(self) -> None:
        self._event_types: set[str] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: str) -> None:
        self._event_types.add(event_type)
        self._has_events.set()

    async def take_events(self) -> list[str]:
        await self._has_events.wait()
        self._has_events.clear()
        event_types, self._event_types = self._event_types, set()
        return sorted(event_types)


class EventHub:
    """Sends `ready` when delivery begins or resumes, since earlier events may be lost."""

    def __init__(self, database_url: URL) -> None:
        self._conninfo = format_conninfo(database_url)
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = False

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[Subscription]:
        subscriptions = self._subscriptions.setdefault(account_id, set())
        if len(subscriptions) >= MAX_SUBSCRIPTIONS_PER_ACCOUNT:
            raise ServiceError(
                ErrorCode.RATE_LIMITED, f"The account has {len(subscriptions)} open WebSockets"
            )
        subscription = Subscription()
        subscriptions.add(subscription)
        if self._is_listening:
            subscription.add_event(READY_EVENT)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[account_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_retries())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.error("Cannot listen for PostgreSQL notifications: %s", error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo, autocommit=True, **CONNECT_OPTIONS
        ) as connection:
            for channel in (ACCOUNT_CHANNEL, PUBLISHED_CHANNEL):
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            self._is_listening = True
            self._broadcast_event(READY_EVENT)
            async for notification in connection.notifies():
                if notification.channel == PUBLISHED_CHANNEL:
                    self._broadcast_event(PUBLISHED_EVENT)
                    continue
                account_id, change = parse_notification(notification.payload)
                for subscription in self._subscriptions.get(account_id, ()):
                    subscription.add_event(change)

    def _broadcast_event(self, event_type: str) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_event(event_type)
