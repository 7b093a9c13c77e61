"""Loading and changing one tenant record."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Row, Select, bindparam, select

from porchnote.core.context import BaseContext, TenantContext
from porchnote.core.errors import ForbiddenError
from porchnote.core.models import Base, TenantModel

ModelT = TypeVar("ModelT", bound=TenantModel)


def build_access_error(model: type[Base], record_id: UUID) -> ForbiddenError:
    """Return the one error for an id that is unknown, in another organisation or hidden from the caller."""
    return ForbiddenError(f"{model.__name__} is not accessible: id={record_id}")


async def get_record(context: TenantContext, model: type[ModelT], record_id: UUID) -> ModelT:
    record = await context.session.get(model, (context.org_id, record_id))
    if record is None:
        raise build_access_error(model, record_id)
    return record


async def fetch_record_row(
    context: BaseContext, statement: Select[*tuple[Any, ...]], model: type[Base], record_id: UUID
) -> Row[*tuple[Any, ...]]:
    """Return the row of `statement`, or raise the access error for `model` and `record_id`."""
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise build_access_error(model, record_id)
    return row


async def lock_record(context: TenantContext, model: type[ModelT], record_id: UUID) -> ModelT:
    """Return the current record, locked (FOR NO KEY UPDATE) until the transaction ends."""
    record: ModelT | None = await context.session.scalar(
        _build_lock_statement(model), {"record_id": record_id}
    )
    if record is None:
        raise build_access_error(model, record_id)
    return record


@cache
def _build_lock_statement(model: type[ModelT]) -> Select[ModelT]:
    statement = select(model).where(model.id == bindparam("record_id")).with_for_update(key_share=True)
    return statement.execution_options(populate_existing=True)


def apply_changes(record: Base, changes: dict[str, Any]) -> list[str]:
    """Assign `changes` to `record` and return the camelCase names of the fields that differed."""
    changed_fields = [name for name, value in changes.items() if getattr(record, name) != value]
    for name in changed_fields:
        setattr(record, name, changes[name])
    return [to_camel(name) for name in changed_fields]
