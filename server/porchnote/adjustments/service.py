"""A manager's corrections of a visit. Clock events and earlier submissions never change."""

from uuid import UUID

from sqlalchemy import func, select

from porchnote.adjustments.conflict_conversion import convert_conflict_note
from porchnote.adjustments.models import VisitAdjustment
from porchnote.adjustments.paper_visits import enter_paper_chart
from porchnote.adjustments.recording import record_adjustment
from porchnote.adjustments.schemas import (
    AcknowledgementRequest,
    AddendumRequest,
    AdjustmentFields,
    AdjustmentRequest,
    ChartClosureRequest,
    ConflictConversionRequest,
    CorrectionRequest,
    ManualClockOutRequest,
    MissedReasonRequest,
    PaperVisitRequest,
)
from porchnote.adjustments.worked_visits import set_actual_times
from porchnote.charting.entries import add_office_note
from porchnote.charting.models import Note, RefusedOperation
from porchnote.charting.submissions import submit_chart
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, FieldError, RuleError
from porchnote.core.records import get_record
from porchnote.evv.exceptions import acknowledge_exceptions, list_open_exceptions
from porchnote.evv.models import EvvEvent, EvvExceptionCode
from porchnote.organisations.models import ServiceType
from porchnote.visits.documents import get_visit_detail
from porchnote.visits.models import Visit, VisitStatus
from porchnote.visits.schemas import VisitResponse
from porchnote.visits.service import lock_visit
from porchnote.visits.transitions import require_visit_status

_STARTED_STATUSES = (
    VisitStatus.IN_PROGRESS,
    VisitStatus.SUBMITTED,
    VisitStatus.RETURNED,
    VisitStatus.APPROVED,
)

# These mean that time may be unpaid, so they need times or a missed-visit reason.
_UNACKNOWLEDGEABLE_CODES = {EvvExceptionCode.MISSING_CLOCK_IN, EvvExceptionCode.MISSING_CLOCK_OUT}


async def adjust_visit(context: RequestContext, visit_id: UUID, body: AdjustmentRequest) -> None:
    visit = await lock_visit(context, visit_id)
    await _require_unchanged_visit(context, visit, body)
    if isinstance(body, ConflictConversionRequest):
        await convert_conflict_note(context, visit, body)
        return

    record_id = context.receipt.record_id
    note_id = record_id if isinstance(body, AddendumRequest) else None
    async with record_adjustment(context, visit, body.kind, body, adjustment_id=record_id, note_id=note_id):
        match body:
            case CorrectionRequest():
                await _correct_visit(context, visit, body)
            case ManualClockOutRequest():
                require_visit_status(visit, VisitStatus.IN_PROGRESS)
                set_actual_times(context, visit, end=body.actual_end)
                await _close_chart(context, visit)
            case PaperVisitRequest():
                await enter_paper_chart(context, visit, body)
            case ChartClosureRequest():
                require_visit_status(visit, VisitStatus.RETURNED)
                await _close_chart(context, visit)
            case AddendumRequest():
                require_visit_status(visit, VisitStatus.APPROVED)
                await add_office_note(context, visit, record_id, body.note_type, body.note_text)
            case MissedReasonRequest():
                require_visit_status(visit, VisitStatus.MISSED)
                acknowledge_exceptions(visit, [EvvExceptionCode.MISSING_CLOCK_IN])
            case AcknowledgementRequest():
                _acknowledge_open_exceptions(visit, body.exception_codes)


async def get_adjusted_visit(context: RequestContext, adjustment_id: UUID) -> VisitResponse:
    adjustment = await get_record(context, VisitAdjustment, adjustment_id)
    return await get_visit_detail(context, adjustment.visit_id)


async def _require_unchanged_visit(context: RequestContext, visit: Visit, body: AdjustmentFields) -> None:
    """Refuse a request, such as a queued one, that was made before another edit or clock event arrived."""
    event_count = select(func.count()).where(EvvEvent.visit_id == visit.id)
    refusal_count = select(func.count()).where(RefusedOperation.note_id == Note.id, Note.visit_id == visit.id)
    record_count = await context.session.scalar(
        select(event_count.scalar_subquery() + refusal_count.scalar_subquery())
    )
    if body.version not in (None, visit.version) or body.phone_record_count not in (None, record_count):
        raise ConflictError(
            "record_changed", f"Visit has changed: version={visit.version}, phoneRecordCount={record_count}"
        )


async def _correct_visit(context: RequestContext, visit: Visit, body: CorrectionRequest) -> None:
    require_visit_status(visit, *_STARTED_STATUSES)
    if body.actual_end and visit.actual_end is None:
        raise RuleError("visit_in_progress", 'actualEnd of a visit in progress needs kind="manual_clock_out"')
    is_start_changed = body.actual_start not in (None, visit.actual_start)
    is_end_changed = body.actual_end not in (None, visit.actual_end)
    if is_start_changed or is_end_changed:
        set_actual_times(context, visit, start=body.actual_start, end=body.actual_end)
        acknowledge_exceptions(visit, [EvvExceptionCode.CLOCK_SKEW])
    elif body.service_type_id in (None, visit.service_type_id):
        raise RuleError("nothing_changed", "actualStart, actualEnd and serviceTypeId are unchanged")
    if body.service_type_id:
        visit.service_type_id = (await get_record(context, ServiceType, body.service_type_id)).id
    visit.version += 1


async def _close_chart(context: RequestContext, visit: Visit) -> None:
    """Submit the chart as it stands. The new version makes the phone's later operations a conflict."""
    visit.version += 1
    await submit_chart(context, visit, is_incomplete=True)


def _acknowledge_open_exceptions(visit: Visit, codes: list[EvvExceptionCode]) -> None:
    for code in codes:
        if code in _UNACKNOWLEDGEABLE_CODES:
            message = f'Exception cannot be acknowledged: code="{code}"'
            raise FieldError("exceptionCodes", "exception_needs_correction", message)
        if code not in list_open_exceptions(visit):
            raise FieldError("exceptionCodes", "exception_not_open", f'Exception is not open: code="{code}"')
    acknowledge_exceptions(visit, codes)
