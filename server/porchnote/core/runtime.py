"""The process-wide resources of the API server, the worker and the CLI."""

from collections.abc import AsyncIterator, Callable
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from porchnote.core.context import BaseContext
from porchnote.core.database import create_application_engine
from porchnote.core.live_events import LiveEventPublisher
from porchnote.core.settings import Settings

Clock = Callable[[], datetime]


def get_utc_time() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    get_time: Clock
    create_session: async_sessionmaker[AsyncSession]
    publisher: LiveEventPublisher

    async def commit_transaction(self, context: BaseContext) -> None:
        await context.session.commit()
        self.publisher.publish_events(context.live_events)


@asynccontextmanager
async def open_runtime(
    settings: Settings, clock: Clock = get_utc_time, *, is_pooled: bool = False
) -> AsyncIterator[Runtime]:
    engine = create_application_engine(settings.database_url, is_pooled=is_pooled)
    try:
        async with aclosing(LiveEventPublisher(settings.redis_url)) as publisher:
            yield Runtime(settings, clock, async_sessionmaker(engine, expire_on_commit=False), publisher)
    finally:
        await engine.dispose()
