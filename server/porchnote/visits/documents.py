"""Reads visits as summary rows, or with their chart as one JSON document."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, any_, bindparam, cast, func, select, true, union

from porchnote.adjustments.documents import SELECT_VISIT_ADJUSTMENTS
from porchnote.audit.models import AuditAction
from porchnote.audit.service import ensure_read_is_audited
from porchnote.auth.models import select_display_name
from porchnote.charting.models import Note, Photo, RefusedOperation, Signature
from porchnote.charting.schemas import NoteResponse, RefusedOperationFields, SignatureResponse
from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.context import RequestContext
from porchnote.core.projection import Expression, build_json_array, build_json_object, select_fields
from porchnote.evv.models import EvvEvent
from porchnote.evv.schemas import EvvEventResponse, EvvExceptionResponse
from porchnote.organisations.models import ServiceType
from porchnote.patients.models import Patient
from porchnote.qa.models import QaComment
from porchnote.qa.schemas import QaCommentResponse
from porchnote.visits.models import Visit
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse

_EXCEPTION_CODE = func.unnest(Visit.exception_codes).column_valued("code")
_EVV_EXCEPTIONS = select(
    build_json_object(
        EvvExceptionResponse,
        Visit,
        code=_EXCEPTION_CODE,
        is_acknowledged=any_(Visit.acknowledged_exception_codes) == _EXCEPTION_CODE,
    )
).correlate(Visit)

_PATIENT_NAME = select(Patient.name).where(Patient.id == Visit.patient_id).correlate(Visit)
_SERVICE_TYPE_NAME = select(ServiceType.name).where(ServiceType.id == Visit.service_type_id).correlate(Visit)

VISIT_SUMMARY_EXPRESSIONS: dict[str, Expression] = {
    "patient_name": _PATIENT_NAME.scalar_subquery(),
    "caregiver_name": select_display_name(Visit.caregiver_uid),
    "service_type_name": _SERVICE_TYPE_NAME.scalar_subquery(),
    "evv_exceptions": build_json_array(_EVV_EXCEPTIONS),
}

SELECT_VISIT_SUMMARIES = select_fields(VisitSummaryResponse, Visit, **VISIT_SUMMARY_EXPRESSIONS)

_EVV_EVENTS = (
    select(build_json_object(EvvEventResponse, EvvEvent))
    .where(EvvEvent.visit_id == Visit.id)
    .order_by(EvvEvent.type)
)
_REFUSED_OPERATIONS = (
    select(build_json_object(RefusedOperationFields, RefusedOperation))
    .where(RefusedOperation.note_id == Note.id)
    .order_by(RefusedOperation.sequence)
)
# The notes of a visit made from a conflict note list photos that were uploaded to the original visit.
_LISTED_PHOTO_IDS = select(Photo.id).where(
    Note.visit_id == Visit.id, Photo.id == any_(Note.photo_ids), Photo.patient_id == Visit.patient_id
)
_OWN_PHOTO_IDS = select(Photo.id).where(Photo.visit_id == Visit.id)
_UPLOADED_PHOTO_IDS = union(_OWN_PHOTO_IDS.correlate(Visit), _LISTED_PHOTO_IDS.correlate(Visit))
_SIGNATURES = (
    select(build_json_object(SignatureResponse, Signature))
    .where(Signature.visit_id == Visit.id)
    .order_by(Signature.sequence)
)
_QA_COMMENTS = (
    select(
        build_json_object(QaCommentResponse, QaComment, author_name=select_display_name(QaComment.author_uid))
    )
    .where(QaComment.visit_id == Visit.id)
    .order_by(QaComment.created_at, QaComment.id)
)


def _build_visit_document(
    *, is_own_visit: ColumnElement[bool], is_own_note: ColumnElement[bool]
) -> ColumnElement[Any]:
    """The conditions select the parts that describe the worker rather than the patient's care."""
    note_document = build_json_object(
        NoteResponse,
        Note,
        author_name=select_display_name(Note.author_uid),
        refused_operations=build_json_array(_REFUSED_OPERATIONS.where(is_own_note)),
    )
    notes = select(note_document).where(Note.visit_id == Visit.id).order_by(Note.created_at, Note.id)
    evv_exceptions = build_json_array(_EVV_EXCEPTIONS.where(is_own_visit))
    return build_json_object(
        VisitResponse,
        Visit,
        **VISIT_SUMMARY_EXPRESSIONS | {"evv_exceptions": evv_exceptions},
        evv_events=build_json_array(_EVV_EVENTS.where(is_own_visit)),
        notes=build_json_array(notes),
        uploaded_photo_ids=func.array(_UPLOADED_PHOTO_IDS.scalar_subquery()),
        signatures=build_json_array(_SIGNATURES.where(is_own_visit)),
        qa_comments=build_json_array(_QA_COMMENTS.where(is_own_visit)),
        adjustments=build_json_array(SELECT_VISIT_ADJUSTMENTS.where(is_own_visit)),
    )


CALLER_UID = bindparam("caller_uid", type_=Uuid)

VISIT_DOCUMENT = _build_visit_document(is_own_visit=true(), is_own_note=true())
# A caregiver reads a colleague's tasks, notes and photos, but not their positions, signatures or reviews.
CAREGIVER_VISIT_DOCUMENT = _build_visit_document(
    is_own_visit=Visit.caregiver_uid == CALLER_UID, is_own_note=Note.author_uid == CALLER_UID
)

_IS_REQUESTED_VISIT = Visit.id == bindparam("visit_id")
_SELECT_VISIT = CompiledStatement(select(cast(VISIT_DOCUMENT, Text)).where(_IS_REQUESTED_VISIT))
_SELECT_CAREGIVER_VISIT = CompiledStatement(
    select(cast(CAREGIVER_VISIT_DOCUMENT, Text)).where(_IS_REQUESTED_VISIT)
)


async def fetch_visit_json(context: RequestContext, visit_id: UUID) -> str:
    await context.session.flush()
    statement = _SELECT_VISIT if context.is_manager else _SELECT_CAREGIVER_VISIT
    (visit_json,) = await statement.fetch_row(context.session, visit_id=visit_id, caller_uid=context.uid)
    return str(visit_json)


async def get_visit_detail(context: RequestContext, visit_id: UUID) -> VisitResponse:
    """Audit the read and return the visit with its chart. The caller has checked access."""
    await ensure_read_is_audited(context, AuditAction.CHART_VIEWED, Visit, visit_id)
    return VisitResponse.model_validate_json(await fetch_visit_json(context, visit_id))
