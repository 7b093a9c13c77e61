"""Applies a caregiver's operation, or stores it in a conflict note when a rule refuses it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from typing import Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.models import URGENT_NOTE_TYPES, Note, NoteType, OperationKind, RefusedOperation
from porchnote.charting.schemas import NoteRequest
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, RuleError
from porchnote.core.idempotency import Refusal, save_refusal
from porchnote.core.operations import VisitOperationRequest
from porchnote.core.records import build_access_error, get_record
from porchnote.evv.exceptions import refresh_evv_exceptions
from porchnote.evv.models import EvvExceptionCode
from porchnote.evv.schemas import EvvEventRequest
from porchnote.evv.service import record_clock_in
from porchnote.evv.statements import lock_visit_for_clock_in
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import notify_managers, publish_change
from porchnote.visits.models import Visit
from porchnote.visits.service import lock_visit

BodyT = TypeVar("BodyT", bound=VisitOperationRequest)


@dataclass(frozen=True)
class Operation(Generic[BodyT]):
    """`apply` must raise `RuleError` or `ConflictError` before its first change: a refusal commits."""

    kind: OperationKind
    body: BodyT
    apply: Callable[[RequestContext, Visit, BodyT], Awaitable[None]]
    target: str | None = None


def require_current_or_previous_assignee(context: RequestContext, visit: Visit) -> None:
    if context.uid != visit.caregiver_uid and context.uid not in visit.previous_caregiver_uids:
        raise build_access_error(Visit, visit.id)


async def run_operation(
    context: RequestContext, visit_id: UUID, operation: Operation[BodyT]
) -> Refusal | None:
    """Return None if `operation` was applied, and the refusal if it was stored instead."""
    if context.is_replay:
        return context.receipt.refusal
    return await _apply_or_store_operation(context, await lock_visit(context, visit_id), operation)


async def run_clock_in(
    context: RequestContext, visit_id: UUID, body: EvvEventRequest, device_sent_at: datetime | None
) -> Refusal | None:
    """As `run_operation`, with one statement that locks the visit and reads the patient's coordinates."""
    if context.is_replay:
        return context.receipt.refusal
    visit, home = await lock_visit_for_clock_in(context.session, visit_id)
    apply = partial(record_clock_in, home=home, device_sent_at=device_sent_at)
    return await _apply_or_store_operation(context, visit, Operation(OperationKind.CLOCK_EVENT, body, apply))


async def _apply_or_store_operation(
    context: RequestContext, visit: Visit, operation: Operation[BodyT]
) -> Refusal | None:
    require_current_or_previous_assignee(context, visit)
    publish_change(context, visit)
    refusal = await _try_operation(context, visit, operation)
    if refusal:
        await _store_refused_operation(context, visit.id, operation, refusal)
    return refusal


async def _try_operation(
    context: RequestContext, visit: Visit, operation: Operation[BodyT]
) -> Refusal | None:
    if context.uid != visit.caregiver_uid:
        return Refusal(ConflictError.status, "visit_reassigned")
    try:
        await operation.apply(context, visit, operation.body)
    except (RuleError, ConflictError) as error:
        is_edited_since = operation.body.visit_version < visit.version
        return Refusal(ConflictError.status if is_edited_since else error.status, error.code)
    return None


async def _store_refused_operation(
    context: RequestContext, visit_id: UUID, operation: Operation[BodyT], refusal: Refusal
) -> None:
    visit = await get_record(context, Visit, visit_id)
    conflict_note = await _get_or_create_conflict_note(context, visit, operation.body)
    context.session.add(
        RefusedOperation(
            org_id=context.org_id,
            id=uuid4(),
            note_id=conflict_note.id,
            kind=operation.kind,
            target=operation.target,
            body=operation.body.model_dump(mode="json"),
            error_code=refusal.code,
            effective_time=operation.body.effective_time,
            server_time=context.now,
        )
    )
    if isinstance(operation.body, NoteRequest):
        await _append_refused_note(context, conflict_note, operation.body)
    if context.receipt.key:
        await save_refusal(context.session, context.receipt.key, refusal)
    await _flag_sync_conflict(context, visit)
    record_audit_entry(context, AuditAction.OPERATION_REFUSED, visit)


async def _get_or_create_conflict_note(
    context: RequestContext, visit: Visit, body: VisitOperationRequest
) -> Note:
    note = await context.session.scalar(
        select(Note).where(Note.visit_id == visit.id, Note.author_uid == context.uid, Note.is_conflict)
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
        await notify_managers(context, NotificationType.EVENT_REPORTED, conflict_note.visit_id)


async def _flag_sync_conflict(context: RequestContext, visit: Visit) -> None:
    """Open the `sync_conflict` exception and alert the managers, unless it is open already."""
    code = EvvExceptionCode.SYNC_CONFLICT
    if visit.has_sync_conflict and code not in visit.acknowledged_exception_codes:
        return
    visit.has_sync_conflict = True
    visit.acknowledged_exception_codes = [
        other for other in visit.acknowledged_exception_codes if other != code
    ]
    await refresh_evv_exceptions(context, visit)
    await notify_managers(context, NotificationType.SYNC_CONFLICT, visit.id)
