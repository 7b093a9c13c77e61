"""Statements that are compiled once and sent straight to asyncpg, for the requests of a shift change.

SQLAlchemy spends more Python time on executing a statement than asyncpg does. Use this only where a profile
shows that cost: values and results get no type conversion, and pending ORM changes are not flushed first.
"""

from typing import Any

import asyncpg
from sqlalchemy import BindParameter, ClauseElement, bindparam
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.dialects.postgresql.asyncpg import PGCompiler_asyncpg, PGDialect_asyncpg
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.models import Base

_DIALECT = PGDialect_asyncpg(paramstyle="numeric_dollar")  # type: ignore[no-untyped-call]


class _InlineConstantCompiler(PGCompiler_asyncpg):
    """With a status or a LIMIT as a parameter, PostgreSQL would plan the statement again on each call."""

    def visit_bindparam(self, bindparam: BindParameter[Any], *arguments: Any, **options: Any) -> Any:
        options["literal_binds"] = not bindparam.required
        return super().visit_bindparam(bindparam, *arguments, **options)  # type: ignore[no-untyped-call]


class CompiledStatement:
    def __init__(self, statement: ClauseElement) -> None:
        compiled = _InlineConstantCompiler(_DIALECT, statement)
        self._sql = compiled.string
        self._parameter_names = compiled.positiontup or []

    async def fetch_row(self, session: AsyncSession, /, **values: Any) -> asyncpg.Record:
        """Return the first row, or None. `values` are the statement's bind parameters."""
        connection = _get_driver_connection(session)
        return await connection.fetchrow(self._sql, *[values[name] for name in self._parameter_names])


def build_insert(model: type[Base]) -> Insert:
    """Return an INSERT of one `model` row, whose bind parameters come from `get_insert_values`."""
    columns = model.__table__.columns
    return insert(model).values(
        {column: bindparam(f"{model.__tablename__}_{column.key}") for column in columns}
    )


def get_insert_values(record: Base) -> dict[str, Any]:
    """Column defaults do not apply, so every non-null attribute of `record` must be set."""
    return {
        f"{record.__tablename__}_{column.key}": getattr(record, column.name)
        for column in record.__table__.columns
    }


def _get_driver_connection(session: AsyncSession) -> asyncpg.Connection:
    connection: asyncpg.Connection = session.sync_session.connection().connection.driver_connection
    # SQLAlchemy sends BEGIN with its first statement. Before that, asyncpg would commit at once.
    if not connection.is_in_transaction():
        raise RuntimeError("CompiledStatement needs a session that has already executed a statement")
    return connection
