from datetime import date, datetime, time
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from porchnote.core.context import Role
from porchnote.core.fields import CalendarDate, Instant, OptionalName, ShortText, Version
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.visits.models import VisitStatus
from porchnote.visits.tasks import TaskCode, TaskCodeList


def _reject_utc_offset(value: time) -> time:
    if value.tzinfo:
        raise PydanticCustomError("time_has_offset", "Value must be a local time without a UTC offset")
    return value


def _sort_unique_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


LocalTime = Annotated[time, AfterValidator(_reject_utc_offset)]
WeekdayList = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekday numbers: Monday is 1."),
    AfterValidator(_sort_unique_weekdays),
]
VisitOrder = Literal["oldest_first", "newest_first"]


class VisitFilter(ApiModel):
    period_start: datetime | None
    period_end: datetime | None
    caregiver_uid: UUID | None
    patient_id: UUID | None
    statuses: list[VisitStatus] | None
    order: VisitOrder


class VisitAssignment(ApiModel):
    patient_id: UUID
    caregiver_uid: UUID
    service_type_id: UUID
    task_codes: TaskCodeList


class CreateVisitRequest(VisitAssignment):
    scheduled_start: Instant
    scheduled_end: Instant


class AssignmentChanges(ApiModel):
    caregiver_uid: UUID = OMITTED
    service_type_id: UUID = OMITTED
    task_codes: TaskCodeList = OMITTED


class UpdateVisitRequest(AssignmentChanges):
    version: Version
    patient_id: UUID = OMITTED
    scheduled_start: Instant = OMITTED
    scheduled_end: Instant = OMITTED


class CancelVisitRequest(ApiModel):
    reason: ShortText
    version: Version | None = None


class WeeklyRecurrence(ApiModel):
    """Dates and times in the organisation's zone. An endTime that is not after startTime is the next day."""

    weekdays: WeekdayList
    start_time: LocalTime
    end_time: LocalTime
    start_date: CalendarDate
    end_date: CalendarDate | None = None


class CreateVisitSeriesRequest(VisitAssignment, WeeklyRecurrence):
    pass


class UpdateFollowingVisitsRequest(AssignmentChanges):
    """Only the fields that are present are applied, so other edits of single visits remain."""

    version: Version
    weekdays: WeekdayList = OMITTED
    start_time: LocalTime = OMITTED
    end_time: LocalTime = OMITTED
    end_date: CalendarDate | None = None


class VisitSeriesResponse(ApiModel):
    id: UUID
    patient_id: UUID
    caregiver_uid: UUID
    service_type_id: UUID
    task_codes: list[TaskCode]
    weekdays: list[int]
    start_time: time
    end_time: time
    start_date: date
    end_date: date | None


class VisitSelection(ApiModel):
    """The scheduled visits of one caregiver or one patient that start on the given local dates."""

    caregiver_uid: UUID | None = None
    patient_id: UUID | None = None
    start_date: CalendarDate
    end_date: CalendarDate | None = Field(default=None, description="Null also selects the person's series.")


class BulkPreviewRequest(VisitSelection):
    new_caregiver_uid: UUID | None = None


class BulkCancelRequest(VisitSelection):
    reason: ShortText


class BulkReassignRequest(VisitSelection):
    new_caregiver_uid: UUID


class BulkPreviewResponse(ApiModel):
    visit_count: int
    series_count: int = Field(description="The series that the change ends or reassigns.")
    in_progress_count: int = Field(description="Visits on these dates that have started, and stay unchanged.")
    overlap_count: int = Field(description="Selected visits during which newCaregiverUid is already booked.")


class CaregiverSearchRequest(ApiModel):
    query: OptionalName = None
    scheduled_start: Instant
    scheduled_end: Instant
    excluded_visit_id: UUID | None = None


class CaregiverAvailabilityResponse(ApiModel):
    uid: UUID
    display_name: str
    role: Role
    booked_start: datetime | None = Field(description="The earliest start of the visits that overlap.")
    booked_end: datetime | None = Field(description="The latest end of the visits that overlap.")
    workweek_minutes: int = Field(description="Worked and scheduled in the workweek of scheduledStart.")
    causes_overtime: bool = Field(description="Whether the visit takes that workweek past the threshold.")


class OverlapSearchRequest(WeeklyRecurrence):
    caregiver_uid: UUID
    patient_id: UUID
    excluded_visit_id: UUID | None = None
    excluded_series_id: UUID | None = None


class InactiveAssigneeResponse(ApiModel):
    uid: UUID
    display_name: str
