"""Tries each service that the settings name. A check raises if its service is unusable."""

import tempfile
from collections.abc import Awaitable, Callable

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from fastapi_mail.connection import Connection as SmtpConnection
from redis.asyncio import Redis

from porchnote.core.database import create_application_engine, create_owner_engine
from porchnote.core.settings import DatabaseSettings, Settings
from porchnote.mail.smtp import build_smtp_config
from porchnote.migrations.runner import build_alembic_config

REDIS_TIMEOUT_SECONDS = 5


async def check_database(settings: DatabaseSettings) -> None:
    async with create_owner_engine(settings.database_url).connect():
        pass


async def check_migrations(settings: DatabaseSettings) -> None:
    head = ScriptDirectory.from_config(build_alembic_config(settings.database_url)).get_current_head()
    async with create_owner_engine(settings.database_url).connect() as connection:
        revision = await connection.run_sync(
            lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
        )
    if revision != head:
        raise RuntimeError(f"revision={revision}, expected={head}. Run `porchnote migrate`.")
    # This fails if the database user cannot assume the role that the migrations create.
    async with create_application_engine(settings.database_url, is_pooled=False).connect():
        pass


async def check_redis(settings: Settings) -> None:
    async with Redis.from_url(
        settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
    ) as redis:
        await redis.ping()


async def check_storage(settings: Settings) -> None:
    with tempfile.TemporaryFile(dir=settings.storage_directory) as file:
        file.write(b"porchnote")


async def check_mail(settings: Settings) -> None:
    """Connect, authenticate and offer the sender's address. No message is sent."""
    async with SmtpConnection(build_smtp_config(settings)) as connection:
        await connection.session.mail(settings.mail_from)


CHECKS: dict[str, Callable[[Settings], Awaitable[None]]] = {
    "Database (DATABASE_URL)": check_database,
    "Migrations": check_migrations,
    "Redis (REDIS_URL)": check_redis,
    "Storage (STORAGE_DIRECTORY)": check_storage,
    "Mail (SMTP_*, MAIL_FROM)": check_mail,
}


async def describe_failure(check: Awaitable[None]) -> str | None:
    """Return the error of `check` on one line, or None if it passes."""
    try:
        await check
    except Exception as error:
        return " ".join(str(error).split()) or type(error).__name__
    return None
