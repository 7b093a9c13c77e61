"""Base classes for request and response bodies."""

from typing import Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

OMITTED: Any = None
"""Default for a PATCH field that may be absent but not null. Read the body with `exclude_unset=True`."""


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class FieldErrorResponse(ApiModel):
    field: str
    code: str
    limit: float | None


class ErrorDetails(ApiModel):
    model_config = ConfigDict(extra="allow")

    fields: list[FieldErrorResponse] | None = None
    is_stored: bool | None = None


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: ErrorDetails | None = None
