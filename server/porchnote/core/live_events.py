"""Change events, published to Redis after a commit for delivery over WebSockets."""

import asyncio
from collections.abc import Callable
from uuid import UUID

import structlog
from pydantic import TypeAdapter, ValidationError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from porchnote.core.schemas import ApiModel

LIVE_EVENT_CHANNEL = "porchnote:live-events"
BATCH_INTERVAL_SECONDS = 0.05
REDIS_TIMEOUT_SECONDS = 2
PING_INTERVAL_SECONDS = 15
RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class NotificationSummary(ApiModel):
    id: UUID
    type: str
    subject_id: UUID


class LiveEvent(ApiModel):
    """Says that a record changed. It carries ids only, never patient data.

    Managers of `org_id` receive it, and so do `recipient_uids`. A change to a `Notification` goes to
    `recipient_uids` only, and has `notification` if it is new.
    """

    org_id: UUID | None
    entity: str
    entity_id: UUID
    recipient_uids: list[UUID]
    notification: NotificationSummary | None = None


LIVE_EVENT_BATCH = TypeAdapter(list[LiveEvent])


def _create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # After Redis restarts, the first command fails on the pooled connection.
        retry=Retry(NoBackoff(), retries=1),
    )


class LiveEventPublisher:
    """Publishes in a background task, so that a request neither waits for Redis nor fails with it."""

    def __init__(self, redis_url: str) -> None:
        self._redis = _create_redis_client(redis_url)
        self._pending_events: list[LiveEvent] = []
        self._send_task: asyncio.Task[None] | None = None

    def publish_events(self, events: list[LiveEvent]) -> None:
        self._pending_events.extend(events)
        if self._pending_events and (self._send_task is None or self._send_task.done()):
            self._send_task = asyncio.create_task(self._send_pending_events())

    async def aclose(self) -> None:
        if self._send_task:
            await self._send_task
        await self._redis.aclose()

    async def _send_pending_events(self) -> None:
        while self._pending_events:
            batch, self._pending_events = self._pending_events, []
            try:
                await self._redis.publish(LIVE_EVENT_CHANNEL, LIVE_EVENT_BATCH.dump_json(batch))
            except RedisError as error:
                logger.warning("live_events_dropped", event_count=len(batch), error=type(error).__name__)
            await asyncio.sleep(BATCH_INTERVAL_SECONDS)


class LiveEventSubscriber:
    """Receives the events of every process. Redis stores none, so events before `on_subscribe` are lost."""

    def __init__(
        self, redis_url: str, *, on_event: Callable[[LiveEvent], None], on_subscribe: Callable[[], None]
    ) -> None:
        self._redis_url = redis_url
        self._on_event = on_event
        self._on_subscribe = on_subscribe

    async def receive_events(self) -> None:
        """Run until cancelled, and subscribe again whenever the connection is lost."""
        while True:
            try:
                async with _create_redis_client(self._redis_url) as redis, redis.pubsub() as subscription:
                    await subscription.subscribe(LIVE_EVENT_CHANNEL)
                    while True:
                        await self._receive_message(subscription)
            except (RedisError, OSError, ValidationError) as error:
                logger.warning("live_event_subscription_lost", error=type(error).__name__)
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _receive_message(self, subscription: PubSub) -> None:
        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
        if message is None:
            # A half-open connection, as after a failover, raises no error by itself.
            await subscription.ping()
            message = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
        if message is None:
            raise TimeoutError(f"Redis did not answer PING: timeout_seconds={REDIS_TIMEOUT_SECONDS}")
        if message["type"] == "subscribe":
            self._on_subscribe()
        elif message["type"] == "message":
            for event in LIVE_EVENT_BATCH.validate_json(message["data"]):
                self._on_event(event)
