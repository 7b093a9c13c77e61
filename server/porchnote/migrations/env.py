"""Alembic's entry point."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import porchnote.routers
import porchnote.worker  # noqa: F401  (together, the routers and the worker import every model)
from porchnote.core.database import create_owner_engine
from porchnote.core.models import Base
from porchnote.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    async with create_owner_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
