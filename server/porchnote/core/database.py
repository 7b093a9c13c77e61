"""PostgreSQL engines."""

from typing import Any

import asyncpg
from sqlalchemy import NullPool, event, exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

APPLICATION_ROLE = "porchnote_app"
POOL_SIZE = 16
POOL_TIMEOUT_SECONDS = 10  # The app abandons a request after 15 seconds.

_TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # connection_exception
    "25P03",  # idle_in_transaction_session_timeout
    "40",  # transaction_rollback, which includes deadlock_detected
    "53",  # insufficient_resources
    "55P03",  # lock_not_available
    "57",  # operator_intervention, which includes a shutdown
)


class DatabaseConnectError(Exception):
    """A connection could not be opened. asyncpg's own `OSError` would not say which resource failed."""


def is_transient_database_error(error: BaseException) -> bool:
    """Return whether `error`, from SQLAlchemy or straight from asyncpg, can go away on a retry."""
    if isinstance(error, exc.DBAPIError) and error.orig:
        return error.connection_invalidated or is_transient_database_error(error.orig)
    if isinstance(error, asyncpg.InterfaceError):
        return "connection is closed" in str(error)
    sqlstate: str = getattr(error, "sqlstate", None) or ""
    return isinstance(error, DatabaseConnectError | exc.TimeoutError) or sqlstate.startswith(
        _TRANSIENT_SQLSTATE_PREFIXES
    )


def create_application_engine(database_url: str, *, is_pooled: bool) -> AsyncEngine:
    """Return an engine that runs as `APPLICATION_ROLE`, which is subject to row-level security."""
    server_settings = {
        "role": APPLICATION_ROLE,
        # A lost host cannot hold its locks for ever, and requests that wait for them cannot fill the pool.
        "idle_in_transaction_session_timeout": "5min",
        "lock_timeout": "10s",
    }
    if not is_pooled:
        return _create_engine(database_url, server_settings, poolclass=NullPool)
    engine = _create_engine(
        database_url, server_settings, pool_size=POOL_SIZE, max_overflow=0, pool_timeout=POOL_TIMEOUT_SECONDS
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def create_owner_engine(database_url: str) -> AsyncEngine:
    """Return an engine that runs as the schema owner. The server uses it for migrations only."""
    return _create_engine(database_url, {}, poolclass=NullPool)


def _reject_closed_connection(_connection: object, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without `pool_pre_ping`'s round trips."""
    connection: asyncpg.Connection = entry.driver_connection
    if connection.is_closed():
        raise exc.DisconnectionError


def _create_engine(database_url: str, server_settings: dict[str, str], **pool_options: Any) -> AsyncEngine:
    # asyncpg parses `database_url` itself, so libpq parameters such as `sslmode` apply.
    async def open_connection() -> asyncpg.Connection:
        try:
            return await asyncpg.connect(
                database_url, timeout=5, server_settings={"timezone": "UTC", "jit": "off", **server_settings}
            )
        except (OSError, asyncpg.PostgresError) as error:
            raise DatabaseConnectError(str(error) or type(error).__name__) from error

    return create_async_engine(
        "postgresql+asyncpg://", async_creator=open_connection, hide_parameters=True, **pool_options
    )
