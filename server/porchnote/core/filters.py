"""SQL conditions that keep a cached query plan efficient."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY


def build_uid_filter(column: SQLColumnExpression[UUID | None], uids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike IN, this binds one parameter for any number of `uids`."""
    return column == any_(literal(list(uids), ARRAY(Uuid)))
