from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from porchnote.charting.models import NoteType
from porchnote.core.schemas import ApiModel
from porchnote.evv.schemas import EvvExceptionResponse


class DashboardVisitState(StrEnum):
    LATE = auto()
    IN_PROGRESS = auto()


class DashboardVisitResponse(ApiModel):
    id: UUID
    patient_name: str
    caregiver_name: str
    caregiver_phone: str | None
    scheduled_start: datetime
    scheduled_end: datetime
    actual_start: datetime | None
    clock_in_distance_m: float | None
    evv_exceptions: list[EvvExceptionResponse]


class IncidentResponse(ApiModel):
    """A fall or incident note without its text, which is read, and audited, with the chart."""

    id: UUID
    visit_id: UUID
    type: NoteType
    patient_name: str
    author_name: str
    author_phone: str | None
    created_at: datetime


class DashboardResponse(ApiModel):
    """Each list holds its first few rows, and each count is exact."""

    new_referral_count: int
    qa_queue_count: int
    overdue_task_count: int
    open_exception_count: int
    late_visit_count: int
    late_visits: list[DashboardVisitResponse]
    in_progress_visit_count: int
    in_progress_visits: list[DashboardVisitResponse]
    incident_count: int
    incidents: list[IncidentResponse]
    has_staff: bool = Field(description="The organisation has more than one membership.")
    has_patients: bool
    has_visits: bool


class VerificationRateResponse(ApiModel):
    day_count: int
    finished_count: int
    verified_count: int = Field(description="The finished visits that no manager entered or corrected.")
