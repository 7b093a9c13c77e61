"""PostgreSQL engines."""

from typing import Any

import asyncpg
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

APPLICATION_ROLE = "porchnote_app"
POOL_SIZE = 16


def create_application_engine(database_url: str, *, is_pooled: bool) -> AsyncEngine:
    """Return an engine that runs as `APPLICATION_ROLE`, which is subject to row-level security."""
    pool_options = {"pool_size": POOL_SIZE, "max_overflow": 0} if is_pooled else {"poolclass": NullPool}
    return _create_engine(database_url, {"role": APPLICATION_ROLE}, **pool_options)


def create_owner_engine(database_url: str) -> AsyncEngine:
    """Return an engine that runs as the schema owner. The server uses it for migrations only."""
    return _create_engine(database_url, {}, poolclass=NullPool)


def _create_engine(database_url: str, server_settings: dict[str, str], **pool_options: Any) -> AsyncEngine:
    # asyncpg parses `database_url` itself, so libpq parameters such as `sslmode` apply.
    async def open_connection() -> asyncpg.Connection:
        return await asyncpg.connect(
            database_url, timeout=5, server_settings={"timezone": "UTC", "jit": "off", **server_settings}
        )

    return create_async_engine(
        "postgresql+asyncpg://", async_creator=open_connection, hide_parameters=True, **pool_options
    )
