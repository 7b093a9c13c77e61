"""SQL conditions that keep a cached query plan efficient."""

from collections.abc import Iterable
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Uuid,
    any_,
    literal,
    literal_column,
)
from sqlalchemy.dialects.postgresql import ARRAY

from porchnote.core.projection import Expression


def build_status_filter(column: Expression, status: StrEnum) -> ColumnElement[bool]:
    """Compare with a literal, so that a cached query plan can use partial indexes and column statistics."""
    return column == literal_column(f"'{status}'")


def build_uid_filter(column: SQLColumnExpression[UUID | None], uids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike IN, this binds one parameter for any number of `uids`."""
    return column == any_(literal(list(uids), ARRAY(Uuid)))
