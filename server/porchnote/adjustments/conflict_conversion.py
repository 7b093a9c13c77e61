"""Turns the refused operations of a conflict note into a worked visit for their author."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.adjustments.models import AdjustmentKind, VisitAdjustment
from porchnote.adjustments.recording import record_adjustment
from porchnote.adjustments.schemas import ConflictConversionRequest
from porchnote.adjustments.worked_visits import create_unscheduled_visit, start_worked_visit
from porchnote.charting.entries import build_caregiver_note, build_signature
from porchnote.charting.models import Note, OperationKind, RefusedOperation
from porchnote.charting.schemas import NoteRequest, SignatureRequest, TaskResultRequest
from porchnote.charting.submissions import find_missing_signers, submit_chart
from porchnote.core.context import RequestContext
from porchnote.core.errors import RuleError
from porchnote.core.records import build_access_error, get_record
from porchnote.evv.exceptions import acknowledge_exceptions, list_open_exceptions
from porchnote.evv.models import EvvEvent, EvvEventType, EvvExceptionCode
from porchnote.evv.schemas import EvvEventRequest
from porchnote.evv.service import build_evv_event
from porchnote.notifications.service import publish_change
from porchnote.patients.models import Patient
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit
from porchnote.visits.tasks import TaskCode, build_task_item


async def get_worked_visit_ids(context: RequestContext, visit_id: UUID) -> dict[UUID, UUID | None]:
    """Map the id of each conflict note on the visit to the id of the visit that it became, if any."""
    rows = await context.session.execute(
        select(Note.id, VisitAdjustment.visit_id)
        .outerjoin(VisitAdjustment, VisitAdjustment.note_id == Note.id)
        .where(Note.visit_id == visit_id, Note.is_conflict)
    )
    return {row.id: row.visit_id for row in rows}


async def convert_conflict_note(
    context: RequestContext, source_visit: Visit, body: ConflictConversionRequest
) -> None:
    worked_visit_ids = await get_worked_visit_ids(context, source_visit.id)
    if body.note_id not in worked_visit_ids:
        raise build_access_error(Note, body.note_id)
    if worked_visit_ids.pop(body.note_id):
        raise RuleError("conflict_already_converted", f"Conflict note is converted: id={body.note_id}")

    note = await get_record(context, Note, body.note_id)
    visit = await _get_or_create_target_visit(context, source_visit, note.author_uid, body)
    async with record_adjustment(
        context, visit, body.kind, body, adjustment_id=context.receipt.record_id, note_id=note.id
    ):
        await start_worked_visit(context, visit, body)
        await _submit_refused_operations(context, visit, note)

    code = EvvExceptionCode.SYNC_CONFLICT
    if all(worked_visit_ids.values()) and code in list_open_exceptions(source_visit):
        async with record_adjustment(
            context, source_visit, AdjustmentKind.ACKNOWLEDGEMENT, body, adjustment_id=uuid4()
        ):
            acknowledge_exceptions(source_visit, [code])
    publish_change(context, source_visit)


async def _get_or_create_target_visit(
    context: RequestContext, source_visit: Visit, caregiver_uid: UUID, body: ConflictConversionRequest
) -> Visit:
    """Return `source_visit` unless it was reassigned, cancelled, worked or moved to a later time."""
    if (
        source_visit.caregiver_uid == caregiver_uid
        and source_visit.status in NOT_STARTED_STATUSES
        and source_visit.scheduled_start < body.actual_end
    ):
        return source_visit
    visit = await create_unscheduled_visit(
        context,
        body,
        patient_id=source_visit.patient_id,
        caregiver_uid=caregiver_uid,
        service_type_id=source_visit.service_type_id,
    )
    visit.set_tasks([build_task_item(task.code, visit.version) for task in source_visit.get_tasks()])
    return visit


async def _submit_refused_operations(context: RequestContext, visit: Visit, note: Note) -> None:
    """Diagnoses and medications stay in `note`, because the patient's record may have changed since."""
    operations_by_kind: dict[OperationKind, list[RefusedOperation]] = {kind: [] for kind in OperationKind}
    for operation in await context.session.scalars(
        select(RefusedOperation)
        .where(RefusedOperation.note_id == note.id)
        .order_by(RefusedOperation.sequence)
    ):
        operations_by_kind[operation.kind].append(operation)

    await _copy_clock_events(context, visit, operations_by_kind[OperationKind.CLOCK_EVENT])
    _copy_task_results(visit, operations_by_kind[OperationKind.TASK_RESULT])
    retracted_note_ids = {operation.target for operation in operations_by_kind[OperationKind.NOTE_RETRACTION]}
    for operation in operations_by_kind[OperationKind.NOTE]:
        context.session.add(_build_note_copy(visit, operation, retracted_note_ids))
    for operation in operations_by_kind[OperationKind.SIGNATURE]:
        body = SignatureRequest.model_validate(operation.body)
        context.session.add(build_signature(visit, body, operation.server_time))
    has_incomplete_task = not all(task.is_complete for task in visit.get_tasks())
    missing_signers = await find_missing_signers(context, visit)
    await submit_chart(context, visit, is_incomplete=has_incomplete_task or bool(missing_signers))


async def _copy_clock_events(
    context: RequestContext, visit: Visit, operations: list[RefusedOperation]
) -> None:
    """Store the first clock-in and the last clock-out."""
    patient = await get_record(context, Patient, visit.patient_id)
    events: dict[EvvEventType, EvvEvent] = {}
    for operation in operations:
        event = build_evv_event(context, visit, patient, EvvEventRequest.model_validate(operation.body), None)
        event.uid = visit.caregiver_uid
        event.server_time = operation.server_time
        if event.type is EvvEventType.CLOCK_OUT or event.type not in events:
            events[event.type] = event
    context.session.add_all(events.values())


def _copy_task_results(visit: Visit, operations: list[RefusedOperation]) -> None:
    tasks = {task.code: task for task in visit.get_tasks()}
    for operation in operations:
        code = TaskCode(str(operation.target))
        body = TaskResultRequest.model_validate(operation.body)
        task = tasks.setdefault(code, build_task_item(code, visit.version))
        task.result = body.result
        task.note = body.note
    visit.set_tasks(list(tasks.values()))


def _build_note_copy(visit: Visit, operation: RefusedOperation, retracted_note_ids: set[str | None]) -> Note:
    """The copy gets a new id, because a note can have been refused for an id that exists."""
    note = build_caregiver_note(visit, NoteRequest.model_validate(operation.body), operation.server_time)
    note.is_entered_in_error = str(note.id) in retracted_note_ids
    note.id = uuid4()
    return note
