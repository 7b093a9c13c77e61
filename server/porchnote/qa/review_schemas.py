"""Responses that embed a visit. They are apart from `schemas`, which the visit's own schema imports."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchnote.charting.models import NoteType
from porchnote.charting.schemas import ChartContent
from porchnote.core.schemas import ApiModel
from porchnote.qa.models import QaOutcome
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse


class QaQueueItemResponse(VisitSummaryResponse):
    is_incomplete: bool
    is_manually_edited: bool
    urgent_note_types: list[NoteType]


class SubmissionSummaryResponse(ApiModel):
    number: int
    content_sha256: str
    is_incomplete: bool
    submitted_by_name: str
    submitted_at: datetime


class QaDecisionResponse(ApiModel):
    submission_number: int
    outcome: QaOutcome
    is_own_chart: bool
    reviewer_name: str
    created_at: datetime


class ChartReviewResponse(ApiModel):
    visit: VisitResponse
    content: ChartContent = Field(description="The snapshot of the latest submission.")
    previous_content: ChartContent | None = Field(description="The snapshot of the submission before it.")
    submissions: list[SubmissionSummaryResponse]
    decisions: list[QaDecisionResponse]
    next_visit_id: UUID | None = Field(description="The next chart in the queue, wrapping to its start.")
