"""Chart operations. Each checks every rule before it changes anything; see `run_operation`."""

from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.entries import add_note, build_caregiver_note, build_signature
from porchnote.charting.models import Note, Signer
from porchnote.charting.schemas import (
    DiagnosisOperationRequest,
    MedicationOperationRequest,
    NoteRequest,
    SignatureRequest,
    TaskResultRequest,
)
from porchnote.core.context import RequestContext
from porchnote.core.errors import RuleError
from porchnote.core.operations import VisitOperationRequest
from porchnote.patients.clinical_records import save_clinical_record
from porchnote.patients.models import ClinicalRecord
from porchnote.visits.models import OPEN_CHART_STATUSES, Visit, VisitStatus
from porchnote.visits.tasks import TaskCode
from porchnote.visits.transitions import require_visit_status


async def record_task_result(
    context: RequestContext, visit: Visit, body: TaskResultRequest, *, code: TaskCode
) -> None:
    require_visit_status(visit, *OPEN_CHART_STATUSES)
    tasks = visit.get_tasks()
    task = next((task for task in tasks if task.code is code), None)
    if task is None:
        raise RuleError("task_removed", f'Task is not on the visit: code="{code}"')
    task.result = body.result
    task.note = body.note
    visit.set_tasks(tasks)
    record_audit_entry(context, AuditAction.TASK_RESULT_RECORDED, visit, [f"tasks.{code}"])


async def create_note(context: RequestContext, visit: Visit, body: NoteRequest) -> None:
    """`body.id` identifies the note, so a repeat changes nothing even under another idempotency key."""
    saved_note = await context.session.get(Note, (context.org_id, body.id))
    if saved_note and saved_note.visit_id == visit.id and _has_same_content(saved_note, body):
        record_audit_entry(context, AuditAction.CHART_VIEWED, visit)
        return
    require_visit_status(visit, *OPEN_CHART_STATUSES)
    if saved_note:
        raise RuleError("note_exists", f"A saved note is immutable: id={body.id}")
    await add_note(context, build_caregiver_note(visit, body, context.now))


async def mark_note_in_error(
    context: RequestContext, visit: Visit, _body: VisitOperationRequest, *, note_id: UUID
) -> None:
    require_visit_status(visit, *OPEN_CHART_STATUSES)
    note = await context.session.get(Note, (context.org_id, note_id))
    if note is None or note.visit_id != visit.id or note.author_uid != context.uid or note.is_conflict:
        raise RuleError("note_not_found", f"The caller has no such note on the visit: id={note_id}")
    note.is_entered_in_error = True
    record_audit_entry(context, AuditAction.NOTE_MARKED_IN_ERROR, note)


async def record_signature(context: RequestContext, visit: Visit, body: SignatureRequest) -> None:
    require_visit_status(visit, *OPEN_CHART_STATUSES)
    if body.signer is Signer.PATIENT:
        require_visit_status(visit, VisitStatus.IN_PROGRESS)
    context.session.add(build_signature(visit, body, context.now))
    record_audit_entry(context, AuditAction.SIGNATURE_RECORDED, visit)


async def chart_clinical_record(
    context: RequestContext,
    visit: Visit,
    body: DiagnosisOperationRequest | MedicationOperationRequest,
    *,
    model: type[ClinicalRecord],
    record_id: UUID,
) -> None:
    require_visit_status(visit, *OPEN_CHART_STATUSES)
    await save_clinical_record(context, model, patient_id=visit.patient_id, record_id=record_id, body=body)


def _has_same_content(note: Note, body: NoteRequest) -> bool:
    return (note.type, note.text, note.photo_ids) == (body.type, body.text, body.photo_ids)
