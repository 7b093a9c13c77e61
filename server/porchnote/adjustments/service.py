"""A manager's corrections of a visit. Clock events and earlier submissions never change."""

from uuid import UUID, uuid4

from sqlalchemy import func, select

from porchnote.adjustments.conflict_conversion import convert_conflict_note
from porchnote.adjustments.models import AdjustmentKind, VisitAdjustment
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
    PaperChart,
    PaperVisitRequest,
    UnscheduledPaperVisitRequest,
)
from porchnote.adjustments.worked_visits import create_unscheduled_visit, set_actual_times, start_worked_visit
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.models import URGENT_NOTE_TYPES, Note, NoteType, RefusedOperation
from porchnote.charting.submissions import submit_chart
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, FieldError, RuleError
from porchnote.core.records import get_record
from porchnote.evv.exceptions import acknowledge_exceptions, list_open_exceptions
from porchnote.evv.models import EvvEvent, EvvExceptionCode
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import notify_managers
from porchnote.organisations.models import ServiceType
from porchnote.organisations.service import get_membership_status
from porchnote.patients.models import Patient
from porchnote.scheduling.queries import build_period_filter
from porchnote.visits.documents import get_visit_detail
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit, VisitStatus
from porchnote.visits.schemas import VisitResponse
from porchnote.visits.service import lock_visit
from porchnote.visits.tasks import TaskResult, build_task_item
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
                await _enter_paper_chart(context, visit, body)
            case ChartClosureRequest():
                require_visit_status(visit, VisitStatus.RETURNED)
                await _close_chart(context, visit)
            case AddendumRequest():
                require_visit_status(visit, VisitStatus.APPROVED)
                await _add_office_note(context, visit, record_id, body.note_type, body.note_text)
            case MissedReasonRequest():
                require_visit_status(visit, VisitStatus.MISSED)
                acknowledge_exceptions(visit, [EvvExceptionCode.MISSING_CLOCK_IN])
            case AcknowledgementRequest():
                _acknowledge_open_exceptions(visit, body.exception_codes)


async def create_paper_visit(context: RequestContext, body: UnscheduledPaperVisitRequest) -> None:
    await get_record(context, Patient, body.patient_id)
    await get_record(context, ServiceType, body.service_type_id)
    await get_membership_status(context, body.caregiver_uid)
    await _require_no_scheduled_visit(context, body)
    visit = await create_unscheduled_visit(
        context,
        body,
        patient_id=body.patient_id,
        caregiver_uid=body.caregiver_uid,
        service_type_id=body.service_type_id,
    )
    async with record_adjustment(
        context, visit, AdjustmentKind.PAPER_VISIT, body, adjustment_id=context.receipt.record_id
    ):
        await _enter_paper_chart(context, visit, body)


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


async def _require_no_scheduled_visit(context: RequestContext, body: UnscheduledPaperVisitRequest) -> None:
    """An offline phone could still complete such a visit, and the work would then be billed twice."""
    visit_id = await context.session.scalar(
        select(Visit.id).where(
            Visit.caregiver_uid == body.caregiver_uid,
            Visit.patient_id == body.patient_id,
            Visit.status.in_(NOT_STARTED_STATUSES),
            build_period_filter(body.actual_start, body.actual_end),
        )
    )
    if visit_id:
        raise RuleError(
            "visit_already_scheduled",
            f'A scheduled visit overlaps the period and needs kind="paper_visit": id={visit_id}',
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


async def _enter_paper_chart(context: RequestContext, visit: Visit, chart: PaperChart) -> None:
    await start_worked_visit(context, visit, chart)
    codes = dict.fromkeys([*(task.code for task in visit.get_tasks()), *chart.done_task_codes])
    tasks = [build_task_item(code, visit.version) for code in codes]
    for task in tasks:
        task.result = TaskResult.DONE if task.code in chart.done_task_codes else TaskResult.NOT_DONE
    visit.set_tasks(tasks)
    if chart.note_text:
        await _add_office_note(context, visit, uuid4(), chart.note_type, chart.note_text)
    await submit_chart(context, visit, is_incomplete=False)


async def _add_office_note(
    context: RequestContext, visit: Visit, note_id: UUID, note_type: NoteType, text: str
) -> None:
    note = Note(
        org_id=context.org_id,
        id=note_id,
        visit_id=visit.id,
        patient_id=visit.patient_id,
        author_uid=context.uid,
        type=note_type,
        text=text,
        photo_ids=[],
        created_at=context.now,
        server_time=context.now,
    )
    context.session.add(note)
    await context.session.flush()
    record_audit_entry(context, AuditAction.NOTE_CREATED, note)
    if note_type in URGENT_NOTE_TYPES:
        await notify_managers(context, NotificationType.EVENT_REPORTED, visit.id)


def _acknowledge_open_exceptions(visit: Visit, codes: list[EvvExceptionCode]) -> None:
    for code in codes:
        if code in _UNACKNOWLEDGEABLE_CODES:
            message = f'Exception cannot be acknowledged: code="{code}"'
            raise FieldError("exceptionCodes", "exception_needs_correction", message)
        if code not in list_open_exceptions(visit):
            raise FieldError("exceptionCodes", "exception_not_open", f'Exception is not open: code="{code}"')
    acknowledge_exceptions(visit, codes)
