"""Stores a refused operation in its author's conflict note, and flags the visit."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.adjustments.models import IS_CONVERTED_NOTE
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.models import URGENT_NOTE_TYPES, Note, NoteType, OperationKind, RefusedOperation
from porchnote.charting.schemas import NoteRequest
from porchnote.core.context import RequestContext
from porchnote.core.idempotency import Refusal, save_refusal
from porchnote.core.operations import VisitOperationRequest
from porchnote.core.records import get_record
from porchnote.evv.exceptions import list_open_exceptions, refresh_evv_exceptions, reopen_exceptions
from porchnote.evv.models import EvvExceptionCode
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import notify_managers
from porchnote.visits.models import Visit


async def store_refused_operation(
    context: RequestContext,
    visit_id: UUID,
    refusal: Refusal,
    *,
    kind: OperationKind,
    target: str | None,
    body: VisitOperationRequest,
) -> None:
    visit = await get_record(context, Visit, visit_id)
    conflict_note = await _get_or_create_conflict_note(context, visit, body)
    context.session.add(
        RefusedOperation(
            org_id=context.org_id,
            id=uuid4(),
            note_id=conflict_note.id,
            kind=kind,
            target=target,
            body=body.model_dump(mode="json"),
            error_code=refusal.code,
            effective_time=body.effective_time,
            server_time=context.now,
        )
    )
    if isinstance(body, NoteRequest):
        await _append_refused_note(context, conflict_note, body)
    if context.receipt.key:
        await save_refusal(context.session, context.receipt.key, refusal)
    await _flag_sync_conflict(context, visit)
    record_audit_entry(context, AuditAction.OPERATION_REFUSED, visit)


async def _get_or_create_conflict_note(
    context: RequestContext, visit: Visit, body: VisitOperationRequest
) -> Note:
    """A note is converted only once, so an operation that arrives after that starts another note."""
    note = await context.session.scalar(
        select(Note).where(
            Note.visit_id == visit.id, Note.author_uid == context.uid, Note.is_conflict, ~IS_CONVERTED_NOTE
        )
    )
    if note is None:
        note = Note(
            org_id=context.org_id,
            id=uuid4(),
            visit_id=visit.id,
            patient_id=visit.patient_id,
            author_uid=context.uid,
            is_conflict=True,
            type=NoteType.NOTE,
            text="",
            photo_ids=[],
            created_at=body.effective_time,
            server_time=context.now,
        )
        context.session.add(note)
        await context.session.flush()
    return note


async def _append_refused_note(context: RequestContext, conflict_note: Note, body: NoteRequest) -> None:
    conflict_note.text = f"{conflict_note.text}\n\n{body.text}".strip()
    conflict_note.photo_ids = [*conflict_note.photo_ids, *body.photo_ids]
    if body.type in URGENT_NOTE_TYPES:
        conflict_note.type = body.type
        conflict_note.server_time = context.now
        await notify_managers(context, NotificationType.EVENT_REPORTED, conflict_note.visit_id)


async def _flag_sync_conflict(context: RequestContext, visit: Visit) -> None:
    """Open the `sync_conflict` exception and alert the managers, unless it is open already."""
    if EvvExceptionCode.SYNC_CONFLICT in list_open_exceptions(visit):
        return
    visit.has_sync_conflict = True
    reopen_exceptions(visit, [EvvExceptionCode.SYNC_CONFLICT])
    await refresh_evv_exceptions(context, visit)
    await notify_managers(context, NotificationType.SYNC_CONFLICT, visit.id)
