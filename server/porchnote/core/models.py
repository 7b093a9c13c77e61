"""Declarative base classes for global and tenant tables."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Enum, ForeignKeyConstraint, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=64,
            values_callable=lambda members: [member.value for member in members],
        ),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
    }


class TenantModel(Base):
    """A row that belongs to one organisation. Its migration must call `secure_tenant_table`."""

    __abstract__ = True

    org_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


def build_tenant_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that accepts only a `table_name` row of the same organisation."""
    return ForeignKeyConstraint(["org_id", column_name], [f"{table_name}.org_id", f"{table_name}.id"])


def build_member_foreign_key(column_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that accepts only the uid of a member of the same organisation."""
    return ForeignKeyConstraint(["org_id", column_name], ["memberships.org_id", "memberships.uid"])
