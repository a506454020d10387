"""Delivery of socket events to members: directly within this process, and through Redis to the others."""

import asyncio
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID, uuid4

import structlog
from pydantic import BaseModel
from redis import ConnectionError as RedisConnectionError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from crewday.core.frames import ResyncFrame
from crewday.core.settings import Settings

logger = structlog.get_logger()

MAX_PENDING_EVENT_COUNT = 512
REDIS_TIMEOUT_SECONDS = 1
REDIS_HEALTH_CHECK_SECONDS = 15
RESUBSCRIBE_DELAY_SECONDS = 1


class Event(BaseModel):
    """A frame for the sockets of `recipient_ids`, which are ids of members or of a whole organization."""

    recipient_ids: list[UUID]
    frame_json: str | None = None
    requires_session_check: bool = False


class EventBatch(BaseModel):
    publisher_id: UUID
    events: Sequence[Event]


RESYNC_EVENT = Event(recipient_ids=[], frame_json=ResyncFrame().model_dump_json(), requires_session_check=True)


class Subscription:
    """The events that wait for one socket. Adding one never blocks, so a slow client cannot delay the others."""

    def __init__(self) -> None:
        self.events: asyncio.Queue[Event] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)

    def add_event(self, event: Event) -> None:
        if self.events.full():
            while not self.events.empty():
                self.events.get_nowait()
            self.events.put_nowait(RESYNC_EVENT)
        self.events.put_nowait(event)


class EventBus:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=REDIS_HEALTH_CHECK_SECONDS,
            # A pooled connection can be broken without this process knowing. Clients tolerate a repeated event.
            retry=Retry(NoBackoff(), retries=1, supported_errors=(RedisConnectionError,)),
        )
        self._channel = f"{settings.redis_namespace}:events"
        self._publisher_id = uuid4()
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, *recipient_ids: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        for recipient_id in recipient_ids:
            self._subscriptions.setdefault(recipient_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            for recipient_id in recipient_ids:
                self._subscriptions[recipient_id].remove(subscription)
                if not self._subscriptions[recipient_id]:
                    del self._subscriptions[recipient_id]

    async def publish_events(self, events: Sequence[Event]) -> None:
        """Publish `events`. A Redis failure is not raised, because the write that caused them has been committed."""
        if not events:
            return
        self._deliver_events(events)
        batch = EventBatch(publisher_id=self._publisher_id, events=events)
        try:
            await self.redis.publish(self._channel, batch.model_dump_json())
        except RedisError as error:
            logger.warning("event_publish_failed", event_count=len(events), error=str(error))

    async def relay_remote_events(self) -> None:
        """Deliver the events of other processes until cancelled."""
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                logger.warning("event_subscription_lost", error=str(error))
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self.redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=REDIS_HEALTH_CHECK_SECONDS):
                    case {"type": "subscribe"}:
                        # Redis confirms each reconnection too. Whatever was published before it has been lost.
                        for subscription in set[Subscription]().union(*self._subscriptions.values()):
                            subscription.add_event(RESYNC_EVENT)
                    case {"type": "message", "data": batch_json}:
                        batch = EventBatch.model_validate_json(batch_json)
                        if batch.publisher_id != self._publisher_id:
                            self._deliver_events(batch.events)

    def _deliver_events(self, events: Sequence[Event]) -> None:
        for event in events:
            for recipient_id in event.recipient_ids:
                for subscription in self._subscriptions.get(recipient_id, ()):
                    subscription.add_event(event)
