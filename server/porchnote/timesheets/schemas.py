from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchnote.adjustments.schemas import VisitAdjustmentResponse
from porchnote.agency_tasks.models import AgencyTaskStatus
from porchnote.core.fields import CalendarDate, Instant, build_text_constraints
from porchnote.core.operations import OperationRequest
from porchnote.core.schemas import ApiModel, Page
from porchnote.timesheets.models import PayrollFormat, TravelStatus

# With the caregiver's name and the date, the text fits in a task's title.
MAX_TIME_REPORT_LENGTH = 300

WeekCount = Annotated[int, Field(ge=1, le=2)]


class PayPeriodRequest(ApiModel):
    date: CalendarDate = Field(description="Any date of the first workweek.")
    week_count: WeekCount = 1


class ConfirmAllTravelRequest(PayPeriodRequest):
    caregiver_uid: UUID | None = Field(default=None, description="Null confirms every caregiver's travel.")


class PayrollExportRequest(PayPeriodRequest):
    format: PayrollFormat


class ConfirmTravelRequest(ApiModel):
    start: Instant = Field(description="The start of the gap that the manager saw.")
    end: Instant = Field(description="The end of the gap that the manager saw.")
    minutes: int = Field(ge=0, description="The paid part of the gap.")


class TimeReportRequest(OperationRequest):
    work_date: CalendarDate
    visit_id: UUID | None = None
    text: Annotated[str, build_text_constraints(MAX_TIME_REPORT_LENGTH)]


class TimeReportResponse(ApiModel):
    id: UUID = Field(description="Also the id of the manager's task.")
    caregiver_uid: UUID
    caregiver_name: str
    work_date: date
    visit_id: UUID | None
    text: str
    status: AgencyTaskStatus


class TimesheetTotals(ApiModel):
    regular_minutes: int
    overtime_minutes: int
    travel_minutes: int = Field(description="Confirmed travel. Regular and overtime minutes include it.")


class TimesheetCaregiver(ApiModel):
    caregiver_uid: UUID
    caregiver_name: str


class TimesheetResponse(TimesheetCaregiver, TimesheetTotals):
    week_start_date: date
    unconfirmed_travel_count: int
    open_visit_count: int
    change_since_export: TimesheetTotals | None = Field(
        description="Current minutes less those in the week's last export. Null if equal or never exported."
    )


class TimesheetPage(Page[TimesheetResponse]):
    exported_at: datetime | None


class TimesheetDay(ApiModel):
    date: date
    visit_minutes: int
    travel_minutes: int


class TimesheetVisit(ApiModel):
    id: UUID
    patient_name: str | None = Field(description="Null once the caregiver may no longer read the patient.")
    service_type_name: str
    actual_start: datetime
    actual_end: datetime | None
    adjustments: list[VisitAdjustmentResponse] = Field(description="Those that changed a time.")
    minutes: int = Field(description="The part of the visit that lies in the workweek.")
    is_partly_outside_week: bool
    has_overlap: bool


class TravelGapResponse(ApiModel):
    start: datetime
    end: datetime
    gap_minutes: int
    status: TravelStatus
    minutes: int = Field(description="Paid if the status is `confirmed`, and a proposal otherwise.")


class TimesheetDetailResponse(TimesheetResponse):
    overtime_threshold_minutes: int
    exported_at: datetime | None
    days: list[TimesheetDay]
    visits: list[TimesheetVisit]
    travel_gaps: list[TravelGapResponse]
    time_reports: list[TimeReportResponse]


class VisitIssueCode(StrEnum):
    NO_CLOCK_IN = auto()
    NO_CLOCK_OUT = auto()
    INVALID_DURATION = auto()
    SYNC_CONFLICT = auto()


class PayrollVisitIssue(TimesheetCaregiver):
    code: VisitIssueCode
    visit_id: UUID
    patient_name: str
    start: datetime


class UnconfirmedTravel(TimesheetCaregiver):
    week_start_date: date
    gap_count: int
    minutes: int


class PayrollChange(TimesheetCaregiver):
    week_start_date: date
    difference: TimesheetTotals


class PayrollExportSummary(ApiModel):
    first_date: date
    last_date: date
    created_at: datetime


class PayrollCheckResponse(TimesheetTotals):
    first_date: date
    last_date: date
    caregiver_count: int = Field(description="The number of people with paid time.")
    open_visits: list[PayrollVisitIssue]
    conflicts: list[PayrollVisitIssue]
    unconfirmed_travel: list[UnconfirmedTravel]
    open_time_reports: list[TimeReportResponse]
    is_company_code_missing: bool
    missing_payroll_numbers: list[TimesheetCaregiver]
    last_export: PayrollExportSummary | None = Field(description="The last one with any of these dates.")
    changes_since_export: list[PayrollChange]
