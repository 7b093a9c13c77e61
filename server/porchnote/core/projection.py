"""Builds SELECT lists and JSON documents from response schemas, so that SQL and OpenAPI cannot diverge.

Each schema field is read from the keyword argument of that name, or else from the model's column.
"""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, literal_column, select

from porchnote.core.models import Base
from porchnote.core.schemas import ApiModel

Expression = SQLColumnExpression[Any]


def select_fields(
    schema: type[ApiModel], model: type[Base], /, **expressions: Expression
) -> Select[*tuple[Any, ...]]:
    """Return a SELECT from `model` with one labelled column per field of `schema`."""
    columns = _resolve_fields(schema, model, expressions)
    return select(*(column.label(name) for name, column in columns.items())).select_from(model)


def build_json_object(
    schema: type[ApiModel], model: type[Base], /, **expressions: Expression
) -> ColumnElement[Any]:
    """Return a SQL expression for the JSON form of `schema`."""
    arguments: list[Expression] = []
    for name, column in _resolve_fields(schema, model, expressions).items():
        arguments += [literal_column(f"'{schema.model_fields[name].alias}'"), column]
    return func.json_build_object(*arguments)


def build_json_array(statement: Select[Any]) -> ColumnElement[Any]:
    """Return a SQL expression for the rows of the one-column `statement` as a JSON array, in order."""
    return func.array_to_json(func.array(statement.scalar_subquery()))


def _resolve_fields(
    schema: type[ApiModel], model: type[Base], expressions: dict[str, Expression]
) -> dict[str, Expression]:
    return {
        name: expressions[name] if name in expressions else getattr(model, name)
        for name in schema.model_fields
    }
