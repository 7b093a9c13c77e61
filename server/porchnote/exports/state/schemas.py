from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from porchnote.adjustments.models import DefaultReasonKey
from porchnote.core.fields import CalendarDate
from porchnote.core.schemas import ApiModel, Page
from porchnote.exports.state.models import StateExportFormat
from porchnote.visits.tasks import TaskCode


class RejectedRecordType(StrEnum):
    AGENCY = auto()
    REASON_CODE = auto()
    WORKER = auto()
    PATIENT = auto()
    VISIT = auto()


class RejectionCode(StrEnum):
    PROVIDER_ID_MISSING = auto()
    DEFAULT_PAYER_MISSING = auto()
    TIME_ZONE_UNSUPPORTED = auto()
    STATE_CODE_MISSING = auto()
    LEGAL_NAME_MISSING = auto()
    LEGAL_NAME_INVALID = auto()
    STATE_ID_MISSING = auto()
    MEDICAID_ID_MISSING = auto()
    MEDICAID_ID_SHARED = auto()
    PAYER_MISSING = auto()
    PATIENT_NAME_INVALID = auto()
    ADDRESS_TOO_LONG = auto()
    CLOCK_OUT_MISSING = auto()
    DURATION_INVALID = auto()
    LOCATION_UNEXPLAINED = auto()


class CheckStateExportRequest(ApiModel):
    file_format: StateExportFormat
    start_date: CalendarDate
    end_date: CalendarDate
    includes_changed_visits: bool = Field(
        default=False, description="Adds the visits on other dates that changed after their export."
    )


class CreateStateExportRequest(CheckStateExportRequest):
    max_rejected_visit_count: int = Field(
        default=0, ge=0, description="How many rejected visits the caller agrees to leave out."
    )


class RejectedRecord(ApiModel):
    id: UUID
    type: RejectedRecordType
    name: str = Field(description="For a visit, its patient's name.")
    codes: list[RejectionCode]
    visit_start: datetime | None = None
    default_reason_key: DefaultReasonKey | None = None


class StateExportVisitCounts(ApiModel):
    """Each selected visit is in exactly one of the first four counts."""

    ready: int
    rejected: int
    private_pay: int
    in_progress: int
    open_exception: int = Field(description="Ready visits with an open exception.")
    exported: int = Field(description="Ready visits that were in an earlier file of this format.")
    changed: int = Field(description="Exported visits that have changed since.")


class StateExportResponse(ApiModel):
    start_date: date
    end_date: date
    visit_count: int
    rejected_visit_count: int
    author_name: str
    created_at: datetime


class StateExportSummary(ApiModel):
    visit_counts: StateExportVisitCounts
    rejected_record_count: int
    other_date_visit_count: int = Field(description="The visits that `includesChangedVisits` adds.")
    missed_visit_count: int = Field(description="Missed visits in the range that have an open exception.")
    unmapped_task_codes: list[TaskCode] = Field(description="Charted tasks that have no state code.")
    admin_names: list[str]
    last_export: StateExportResponse | None


class StateExportCheckResponse(Page[RejectedRecord]):
    summary: StateExportSummary
