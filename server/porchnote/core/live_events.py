"""Change events, published to Redis after a commit for delivery over WebSockets."""

import asyncio
from uuid import UUID

import structlog
from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from porchnote.core.schemas import ApiModel

LIVE_EVENT_CHANNEL = "porchnote:live-events"
BATCH_INTERVAL_SECONDS = 0.05
REDIS_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class LiveEvent(ApiModel):
    """Says that a record changed. It carries ids only, never patient data.

    Managers of `org_id` receive it, and so do `recipient_uids`.
    """

    org_id: UUID | None
    entity: str
    entity_id: UUID
    recipient_uids: list[UUID]


LIVE_EVENT_BATCH = TypeAdapter(list[LiveEvent])


class LiveEventPublisher:
    """Publishes in a background task, so that a request neither waits for Redis nor fails with it."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )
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
