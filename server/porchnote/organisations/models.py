from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.context import Role
from porchnote.core.models import Base, TenantModel

DEFAULT_GEOFENCE_METERS = 150
DEFAULT_OVERTIME_THRESHOLD_HOURS = 40
ISO_WEEKDAY_SUNDAY = 7


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    DEACTIVATED = "deactivated"


class UnitRounding(StrEnum):
    """How minutes become 15-minute billing units."""

    EIGHT_MINUTE_RULE = "eight_minute_rule"
    WHOLE_UNITS = "whole_units"


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    geofence_meters: Mapped[int] = mapped_column(default=DEFAULT_GEOFENCE_METERS)
    office_phone: Mapped[str | None]
    workweek_start_weekday: Mapped[int] = mapped_column(default=ISO_WEEKDAY_SUNDAY)
    overtime_threshold_hours: Mapped[int] = mapped_column(default=DEFAULT_OVERTIME_THRESHOLD_HOURS)
    created_at: Mapped[datetime]


class Membership(Base):
    """A global table, filtered in code. `uid` is None until the owner of `email` accepts the invitation."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("org_id", "uid"), UniqueConstraint("email", "org_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    uid: Mapped[UUID | None] = mapped_column(ForeignKey("users.uid"), index=True)
    email: Mapped[str]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    created_at: Mapped[datetime]


class ServiceType(TenantModel):
    __tablename__ = "service_types"
    __table_args__ = (ForeignKeyConstraint(["org_id"], ["organisations.id"]),)

    name: Mapped[str]
    procedure_code: Mapped[str]
    modifiers: Mapped[list[str]] = mapped_column(default=list)
    unit_rounding: Mapped[UnitRounding] = mapped_column(default=UnitRounding.EIGHT_MINUTE_RULE)
    is_active: Mapped[bool] = mapped_column(default=True)
    sort_index: Mapped[int]
