"""One LISTEN connection for each API process, whose events go to that process's WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg

from kickstand.auth.models import Role
from kickstand.auth.sessions import AuthenticatedUser
from kickstand.core.database import DatabaseRole, build_connection_string
from kickstand.notifications.events import EVENT_CHANNEL, LiveEvent

APPLICATION_NAME = "kickstand_event_listener"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
MAX_QUEUED_EVENTS = 1_000
STAFF_AUDIENCE = "staff"

logger = logging.getLogger(__name__)


class EventsLostError(Exception):
    """The subscriber missed events, so its client must reconnect and refetch."""


class Subscription:
    def __init__(self) -> None:
        self._queue: asyncio.Queue[LiveEvent | None] = asyncio.Queue()

    def add_event(self, event: LiveEvent) -> None:
        if self._queue.qsize() < MAX_QUEUED_EVENTS:
            self._queue.put_nowait(event)
        else:
            self.mark_events_lost()

    def mark_events_lost(self) -> None:
        while not self._queue.empty():
            self._queue.get_nowait()
        self._queue.put_nowait(None)

    async def receive_event(self) -> LiveEvent:
        event = await self._queue.get()
        if event is None:
            raise EventsLostError
        return event


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._connection_string = build_connection_string(database_url)
        self._subscriptions_by_audience: dict[str, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                logger.warning("The LISTEN connection failed with %s; reconnecting", type(error).__name__)
            self._is_listening.clear()
            for subscription in set().union(*self._subscriptions_by_audience.values()):
                subscription.mark_events_lost()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def subscribe(self, user: AuthenticatedUser) -> AsyncIterator[Subscription]:
        """Wait until the listener is connected, then collect the events addressed to `user`."""
        await self._is_listening.wait()
        subscription = Subscription()
        audiences = [str(user.id), STAFF_AUDIENCE] if user.role == Role.STAFF else [str(user.id)]
        for audience in audiences:
            self._subscriptions_by_audience.setdefault(audience, set()).add(subscription)
        try:
            yield subscription
        finally:
            for audience in audiences:
                self._subscriptions_by_audience[audience].remove(subscription)
                if not self._subscriptions_by_audience[audience]:
                    del self._subscriptions_by_audience[audience]

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string,
            autocommit=True,
            application_name=APPLICATION_NAME,
            options=f"-c role={DatabaseRole.GUEST}",
            # The connection sends nothing, so only TCP keepalives detect a server that has gone away.
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                self._dispatch_event(LiveEvent.model_validate_json(notification.payload))

    def _dispatch_event(self, event: LiveEvent) -> None:
        subscriptions = self._subscriptions_by_audience.get(str(event.user_id), set())
        if event.to_staff:
            subscriptions = subscriptions | self._subscriptions_by_audience.get(STAFF_AUDIENCE, set())
        for subscription in subscriptions:
            subscription.add_event(event)
