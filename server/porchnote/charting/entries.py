"""Builds and adds the notes and signatures of a locked visit."""

from datetime import datetime
from uuid import UUID, uuid4

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.charting.models import URGENT_NOTE_TYPES, Note, NoteType, Signature
from porchnote.charting.schemas import (
    NoteRequest,
    SignatureRequest,
)
from porchnote.core.context import RequestContext
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import notify_managers
from porchnote.visits.models import Visit


def build_caregiver_note(visit: Visit, body: NoteRequest, server_time: datetime) -> Note:
    return Note(
        org_id=visit.org_id,
        id=body.id,
        visit_id=visit.id,
        patient_id=visit.patient_id,
        author_uid=visit.caregiver_uid,
        type=body.type,
        text=body.text,
        photo_ids=body.photo_ids,
        created_at=body.effective_time,
        server_time=server_time,
    )


def build_signature(visit: Visit, body: SignatureRequest, server_time: datetime) -> Signature:
    """Return a signature for the next submission of `visit`."""
    return Signature(
        org_id=visit.org_id,
        id=uuid4(),
        visit_id=visit.id,
        submission_number=visit.submission_count + 1,
        signer=body.signer,
        svg_path=body.svg_path,
        unable_reason=body.unable_reason,
        signed_at=body.effective_time,
        server_time=server_time,
    )


async def add_office_note(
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
    await add_note(context, note)
    await context.session.flush()


async def add_note(context: RequestContext, note: Note) -> None:
    context.session.add(note)
    record_audit_entry(context, AuditAction.NOTE_CREATED, note)
    if note.type in URGENT_NOTE_TYPES:
        await notify_managers(context, NotificationType.EVENT_REPORTED, note.visit_id)
