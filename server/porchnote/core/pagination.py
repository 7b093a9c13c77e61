"""Keyset pagination. A cursor is the id of the last row, so no patient text reaches a URL."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlalchemy import Select, SQLColumnExpression, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.fields import BlankAsNone
from porchnote.core.limits import MAX_PAGE_SIZE
from porchnote.core.schemas import ApiModel, Page

SchemaT = TypeVar("SchemaT", bound=ApiModel)


@dataclass(frozen=True)
class PageRequest:
    cursor: UUID | None
    limit: int


async def _parse_page_request(
    cursor: Annotated[UUID | None, BlankAsNone] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 50,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(_parse_page_request)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    schema: type[SchemaT],
    sort_columns: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
    is_global_table: bool = False,
) -> Page[SchemaT]:
    """Return one page of `statement`, whose column labels are the fields of `schema`.

    `sort_columns` are non-null columns of one table, and the last one is its id. Row-level security does
    not restrict the cursor of a global table, so with `is_global_table` it must be a row of `statement`.
    """
    id_column = sort_columns[-1]
    if page.cursor:
        sort_key = tuple_(*sort_columns)
        cursor_rows = statement.with_only_columns(*sort_columns) if is_global_table else select(*sort_columns)
        cursor_key = cursor_rows.where(id_column == page.cursor).correlate(None).scalar_subquery()
        statement = statement.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    statement = statement.add_columns(id_column.label("cursor")).order_by(*ordering).limit(page.limit + 1)

    rows = (await session.execute(statement)).mappings().all()
    return Page(
        items=[schema.model_validate(dict(row)) for row in rows[: page.limit]],
        next_cursor=str(rows[page.limit - 1]["cursor"]) if len(rows) > page.limit else None,
    )
