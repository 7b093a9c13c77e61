"""Reads for the exceptions list and for one visit's verification."""

from uuid import UUID

from porchnote.adjustments.conflict_conversion import get_worked_visit_ids
from porchnote.adjustments.verification_schemas import HomePosition, VisitVerificationResponse
from porchnote.core.context import RequestContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.records import get_record
from porchnote.core.schemas import Page
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION, find_overlapping_visit_ids
from porchnote.patients.models import Patient
from porchnote.visits.documents import SELECT_VISIT_SUMMARIES
from porchnote.visits.models import Visit
from porchnote.visits.schemas import VisitSummaryResponse
from porchnote.visits.service import read_visit


async def list_exception_visits(context: RequestContext, page: PageRequest) -> Page[VisitSummaryResponse]:
    return await fetch_page(
        context.session,
        SELECT_VISIT_SUMMARIES.where(HAS_OPEN_EXCEPTION),
        page,
        schema=VisitSummaryResponse,
        sort_columns=(Visit.scheduled_start, Visit.id),
        is_descending=True,
    )


async def read_visit_verification(context: RequestContext, visit_id: UUID) -> VisitVerificationResponse:
    visit = await get_record(context, Visit, visit_id)
    patient = await get_record(context, Patient, visit.patient_id)
    overlap_ids = await find_overlapping_visit_ids(context, visit)
    overlap_rows = await context.session.execute(
        SELECT_VISIT_SUMMARIES.where(Visit.id.in_(overlap_ids)).order_by(Visit.actual_start)
    )
    return VisitVerificationResponse(
        visit=await read_visit(context, visit_id),
        home=None if patient.lat is None else HomePosition.model_validate(patient),
        overlapping_visits=[VisitSummaryResponse.model_validate(row) for row in overlap_rows],
        worked_visit_ids=await get_worked_visit_ids(context, visit_id),
    )
