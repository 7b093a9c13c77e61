from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.limits import MAX_VISIT_HOURS
from porchnote.core.models import JsonObject, TenantModel, build_member_foreign_key, build_tenant_foreign_key
from porchnote.visits.tasks import TaskItem


class VisitStatus(StrEnum):
    SCHEDULED = auto()
    IN_PROGRESS = auto()
    SUBMITTED = auto()
    RETURNED = auto()
    APPROVED = auto()
    MISSED = auto()
    CANCELLED = auto()


NOT_STARTED_STATUSES = (VisitStatus.SCHEDULED, VisitStatus.MISSED)
OPEN_CHART_STATUSES = (VisitStatus.IN_PROGRESS, VisitStatus.RETURNED)

# The predicate of `ix_visits_invalid_duration`. A query must repeat it without bound parameters.
INVALID_DURATION_CONDITION = (
    f"actual_end - actual_start NOT BETWEEN interval '0' AND interval '{MAX_VISIT_HOURS} hours'"
)


class VisitSeries(TenantModel):
    """A weekly recurrence. Its columns are the template for the dates after `generated_through`."""

    __tablename__ = "visit_series"
    __table_args__ = (
        build_tenant_foreign_key("patient_id", "patients"),
        build_tenant_foreign_key("service_type_id", "service_types"),
        build_member_foreign_key("caregiver_uid"),
        Index(None, "org_id", "patient_id"),
        Index(None, "org_id", "caregiver_uid"),
        Index(
            None,
            "org_id",
            "generated_through",
            postgresql_where="end_date IS NULL OR generated_through < end_date",
        ),
    )

    patient_id: Mapped[UUID]
    caregiver_uid: Mapped[UUID]
    service_type_id: Mapped[UUID]
    task_codes: Mapped[list[str]]
    # ISO weekday numbers: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    # Local to the organisation. An `end_time` that is not after `start_time` is on the next day.
    start_time: Mapped[time]
    end_time: Mapped[time]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    generated_through: Mapped[date]
    created_at: Mapped[datetime]


class Visit(TenantModel):
    __tablename__ = "visits"
    __table_args__ = (
        build_tenant_foreign_key("patient_id", "patients"),
        build_tenant_foreign_key("service_type_id", "service_types"),
        build_member_foreign_key("caregiver_uid"),
        build_tenant_foreign_key("series_id", "visit_series"),
        Index(
            None, "org_id", "series_id", "series_date", unique=True, postgresql_where="series_id IS NOT NULL"
        ),
        Index(None, "org_id", "scheduled_start", "id"),
        Index(None, "org_id", "caregiver_uid", "scheduled_start", "id"),
        Index(None, "org_id", "patient_id", "scheduled_start", "id"),
        Index(None, "org_id", "status", "scheduled_start", "id"),
        Index(None, "org_id", "caregiver_uid", "status"),
        Index(None, "org_id", "caregiver_uid", "actual_end", postgresql_where="actual_end IS NOT NULL"),
        Index(None, "org_id", "actual_start", postgresql_where="actual_start IS NOT NULL"),
        Index(
            "ix_visits_revised", "org_id", "id", postgresql_where="is_manually_edited OR submission_count > 1"
        ),
        Index(
            "ix_visits_open_exceptions",
            "org_id",
            "scheduled_start",
            "id",
            postgresql_where="NOT (exception_codes <@ acknowledged_exception_codes)",
        ),
        Index(
            "ix_visits_invalid_duration", "org_id", "actual_end", postgresql_where=INVALID_DURATION_CONDITION
        ),
        Index(
            "ix_visits_in_progress",
            "org_id",
            text("(NOT exception_codes <@ acknowledged_exception_codes)"),
            "actual_start",
            "id",
            postgresql_where="status = 'in_progress'",
        ),
        Index("ix_visits_qa_queue", "org_id", "submitted_at", "id", postgresql_where="status = 'submitted'"),
    )

    patient_id: Mapped[UUID]
    caregiver_uid: Mapped[UUID]
    # Earlier assignees. Their queued operations are stored as a conflict note instead of getting 403.
    previous_caregiver_uids: Mapped[list[UUID]] = mapped_column(default=list)
    service_type_id: Mapped[UUID]
    series_id: Mapped[UUID | None]
    # The occurrence that this visit fills, even if it is moved or cancelled. None once the series drops it.
    series_date: Mapped[date | None]
    scheduled_start: Mapped[datetime]
    scheduled_end: Mapped[datetime]
    # The effective clock times, or a manager's adjustment of them. Pay and exports read these.
    actual_start: Mapped[datetime | None]
    actual_end: Mapped[datetime | None]
    is_manually_edited: Mapped[bool] = mapped_column(default=False, server_default="false")
    status: Mapped[VisitStatus]
    # Rises with each manager edit, and not with a caregiver's operations.
    version: Mapped[int]
    tasks: Mapped[list[JsonObject]]
    cancel_reason: Mapped[str | None]
    submission_count: Mapped[int] = mapped_column(default=0)
    submitted_at: Mapped[datetime | None]
    has_sync_conflict: Mapped[bool] = mapped_column(default=False)
    # The stored result of `compute_evv_exceptions`, and the codes that a manager has acknowledged.
    exception_codes: Mapped[list[str]] = mapped_column(default=list)
    acknowledged_exception_codes: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime]

    def get_tasks(self) -> list[TaskItem]:
        return [TaskItem.model_validate(task) for task in self.tasks]

    def set_tasks(self, tasks: list[TaskItem]) -> None:
        self.tasks = [task.model_dump(mode="json") for task in tasks]
