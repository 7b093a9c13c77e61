"""Temporary databases on the PostgreSQL server of `DATABASE_URL`. That database itself is not touched."""

import asyncio
import os
from contextlib import asynccontextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import asyncpg

from porchnote.migrations.runner import upgrade_database

SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost")


def build_database_url(database_name):
    return urlsplit(SERVER_URL)._replace(path=f"/{database_name}").geturl()


@asynccontextmanager
async def create_temporary_database():
    """Yield the address of a new, migrated database, and drop it afterwards."""
    database_name = f"porchnote_test_{uuid4().hex}"
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(f"CREATE DATABASE {database_name} ENCODING 'UTF8' TEMPLATE template0")
    try:
        await asyncio.to_thread(upgrade_database, build_database_url(database_name))
        yield build_database_url(database_name)
    finally:
        await connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
        await connection.close()
