"""Reads for the QA queue and for the review of one chart."""

from uuid import UUID

from sqlalchemy import select, tuple_

from porchnote.auth.models import select_display_name
from porchnote.charting.models import URGENT_NOTE_TYPES, ChartSubmission, Note
from porchnote.charting.schemas import ChartContent
from porchnote.core.context import RequestContext
from porchnote.core.errors import RuleError
from porchnote.core.filters import build_status_filter
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import build_json_array, select_fields
from porchnote.core.schemas import Page
from porchnote.qa.models import QaDecision
from porchnote.qa.review_schemas import (
    ChartReviewResponse,
    QaDecisionResponse,
    QaQueueItemResponse,
    SubmissionSummaryResponse,
)
from porchnote.visits.documents import VISIT_SUMMARY_EXPRESSIONS
from porchnote.visits.models import Visit, VisitStatus
from porchnote.visits.schemas import VisitResponse
from porchnote.visits.service import read_visit

IS_IN_QA_QUEUE = build_status_filter(Visit.status, VisitStatus.SUBMITTED)

_QUEUE_SORT_COLUMNS = (Visit.submitted_at, Visit.id)

_SELECT_QUEUE_ITEMS = select_fields(
    QaQueueItemResponse,
    Visit,
    **VISIT_SUMMARY_EXPRESSIONS,
    is_incomplete=select(ChartSubmission.is_incomplete)
    .where(ChartSubmission.visit_id == Visit.id, ChartSubmission.number == Visit.submission_count)
    .scalar_subquery(),
    urgent_note_types=build_json_array(
        select(Note.type)
        .where(Note.visit_id == Visit.id, Note.type.in_(URGENT_NOTE_TYPES), ~Note.is_entered_in_error)
        .distinct()
        .order_by(Note.type)
    ),
).where(IS_IN_QA_QUEUE)

_SELECT_SUBMISSION_SUMMARIES = select_fields(
    SubmissionSummaryResponse,
    ChartSubmission,
    submitted_by_name=select_display_name(ChartSubmission.submitted_by),
).order_by(ChartSubmission.number)

_SELECT_QA_DECISIONS = select_fields(
    QaDecisionResponse, QaDecision, reviewer_name=select_display_name(QaDecision.reviewer_uid)
).order_by(QaDecision.submission_number)


async def list_qa_queue(context: RequestContext, page: PageRequest) -> Page[QaQueueItemResponse]:
    return await fetch_page(
        context.session,
        _SELECT_QUEUE_ITEMS,
        page,
        schema=QaQueueItemResponse,
        sort_columns=_QUEUE_SORT_COLUMNS,
    )


async def read_chart_review(context: RequestContext, visit_id: UUID) -> ChartReviewResponse:
    visit = await read_visit(context, visit_id)
    if visit.submission_count == 0:
        raise RuleError("chart_not_submitted", f'Visit has no submission: status="{visit.status}"')

    # The bound excludes a submission that commits between these statements.
    is_submission = (ChartSubmission.visit_id == visit_id) & (
        ChartSubmission.number <= visit.submission_count
    )
    snapshots = await context.session.scalars(
        select(ChartSubmission.content).where(is_submission).order_by(ChartSubmission.number.desc()).limit(2)
    )
    content, *previous_contents = (ChartContent.model_validate(snapshot) for snapshot in snapshots)
    submission_rows = await context.session.execute(_SELECT_SUBMISSION_SUMMARIES.where(is_submission))
    decision_rows = await context.session.execute(_SELECT_QA_DECISIONS.where(QaDecision.visit_id == visit_id))
    return ChartReviewResponse(
        visit=visit,
        content=content,
        previous_content=previous_contents[0] if previous_contents else None,
        submissions=[SubmissionSummaryResponse.model_validate(row) for row in submission_rows],
        decisions=[QaDecisionResponse.model_validate(row) for row in decision_rows],
        next_visit_id=await _find_next_visit_id(context, visit),
    )


async def _find_next_visit_id(context: RequestContext, visit: VisitResponse) -> UUID | None:
    first_other_chart = (
        select(Visit.id).where(IS_IN_QA_QUEUE, Visit.id != visit.id).order_by(*_QUEUE_SORT_COLUMNS).limit(1)
    )
    following_chart = first_other_chart.where(tuple_(*_QUEUE_SORT_COLUMNS) > (visit.submitted_at, visit.id))
    return await context.session.scalar(following_chart) or await context.session.scalar(first_other_chart)
