from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import TenantModel, build_member_foreign_key, build_tenant_foreign_key


class PayrollFormat(StrEnum):
    CSV = auto()
    ADP = auto()


class TravelStatus(StrEnum):
    PROPOSED = auto()
    CONFIRMED = auto()
    # A visit's time changed after the confirmation.
    OUTDATED = auto()
    # The gap exceeds `MAX_PROPOSED_TRAVEL_MINUTES`. A manager can still enter the part that was travel.
    NOT_PROPOSED = auto()


class TravelConfirmation(TenantModel):
    """A manager's immutable decision on the gap between two visits. A pair's last `sequence` counts."""

    __tablename__ = "travel_confirmations"
    __table_args__ = (
        build_member_foreign_key("caregiver_uid"),
        build_tenant_foreign_key("from_visit_id", "visits"),
        build_tenant_foreign_key("to_visit_id", "visits"),
        Index(None, "org_id", "caregiver_uid", "gap_start"),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    caregiver_uid: Mapped[UUID]
    from_visit_id: Mapped[UUID]
    to_visit_id: Mapped[UUID]
    # The gap that the manager saw. The confirmation counts only while the visits still have these times.
    gap_start: Mapped[datetime]
    gap_end: Mapped[datetime]
    minutes: Mapped[int]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class TimeReport(TenantModel):
    """A caregiver's immutable report of a wrong time. It shares its id with the task that it created."""

    __tablename__ = "time_reports"
    __table_args__ = (
        build_tenant_foreign_key("id", "agency_tasks"),
        build_member_foreign_key("caregiver_uid"),
        build_tenant_foreign_key("visit_id", "visits"),
        Index(None, "org_id", "work_date", "caregiver_uid"),
    )

    caregiver_uid: Mapped[UUID]
    work_date: Mapped[date]
    visit_id: Mapped[UUID | None]
    text: Mapped[str]
    created_at: Mapped[datetime]


class PayrollExport(TenantModel):
    __tablename__ = "payroll_exports"
    __table_args__ = (build_member_foreign_key("created_by"), Index(None, "org_id", "last_date"))

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    first_date: Mapped[date]
    last_date: Mapped[date]
    format: Mapped[PayrollFormat]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]


class PayrollLine(TenantModel):
    """One caregiver's workweek as it was exported."""

    __tablename__ = "payroll_lines"
    __table_args__ = (
        build_tenant_foreign_key("export_id", "payroll_exports"),
        build_member_foreign_key("caregiver_uid"),
        UniqueConstraint("org_id", "export_id", "caregiver_uid", "week_start_date"),
    )

    export_id: Mapped[UUID]
    caregiver_uid: Mapped[UUID]
    week_start_date: Mapped[date]
    regular_minutes: Mapped[int]
    overtime_minutes: Mapped[int]
    travel_minutes: Mapped[int]
