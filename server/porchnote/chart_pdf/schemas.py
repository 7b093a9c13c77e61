from dataclasses import dataclass
from datetime import date, datetime
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field

from porchnote.charting.schemas import ChartContent
from porchnote.core.schemas import ApiModel
from porchnote.qa.review_schemas import QaDecisionResponse, SubmissionSummaryResponse
from porchnote.visits.schemas import VisitResponse


class ChartPdfSummaryResponse(ApiModel):
    """What the PDF of a patient and date range would contain."""

    visit_count: int = Field(description="Includes missed, cancelled and open visits, which have no chart.")
    chart_count: int
    unapproved_chart_count: int
    max_visit_count: int


@dataclass(frozen=True)
class DateRange:
    """Inclusive dates in the organisation's time zone."""

    start: date
    end: date


class VisitRecord(ApiModel):
    """A visit with everything that its pages show. `content` is None before the first submission."""

    visit: VisitResponse
    content: ChartContent | None
    submissions: list[SubmissionSummaryResponse]
    decisions: list[QaDecisionResponse]
    procedure_code: str
    modifiers: list[str]
    worker_legal_name: str | None
    worker_state_id: str | None

    @property
    def start(self) -> datetime:
        return self.visit.actual_start or self.visit.scheduled_start


class DocumentHeader(ApiModel):
    agency_name: str
    office_phone: str | None
    provider_id: str | None
    patient_name: str
    dob: date
    address: str
    medicaid_id: str | None
    exported_by_name: str


@dataclass(frozen=True, kw_only=True)
class ChartDocument:
    """The input of the renderer, which runs in another thread and has no database session."""

    header: DocumentHeader
    records: list[VisitRecord]
    # None for the PDF of one visit, which has no visit index.
    date_range: DateRange | None
    # Empty unless the user asked for photos.
    photo_paths: dict[UUID, Path]
    time_zone: ZoneInfo
    exported_at: datetime
