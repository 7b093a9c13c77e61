"""Reads visits as summary rows, or with their chart as one JSON document."""

from uuid import UUID

from sqlalchemy import Text, any_, bindparam, cast, func, select, union

from porchnote.adjustments.documents import VISIT_ADJUSTMENTS
from porchnote.auth.models import select_display_name
from porchnote.charting.models import Note, Photo, RefusedOperation, Signature
from porchnote.charting.schemas import NoteResponse, RefusedOperationFields, SignatureResponse
from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.context import TenantContext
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
_NOTES = (
    select(
        build_json_object(
            NoteResponse,
            Note,
            author_name=select_display_name(Note.author_uid),
            refused_operations=build_json_array(_REFUSED_OPERATIONS),
        )
    )
    .where(Note.visit_id == Visit.id)
    .order_by(Note.created_at, Note.id)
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

VISIT_DOCUMENT = build_json_object(
    VisitResponse,
    Visit,
    **VISIT_SUMMARY_EXPRESSIONS,
    evv_events=build_json_array(_EVV_EVENTS),
    notes=build_json_array(_NOTES),
    uploaded_photo_ids=func.array(_UPLOADED_PHOTO_IDS.scalar_subquery()),
    signatures=build_json_array(_SIGNATURES),
    qa_comments=build_json_array(_QA_COMMENTS),
    adjustments=VISIT_ADJUSTMENTS,
)

_SELECT_VISIT = CompiledStatement(select(cast(VISIT_DOCUMENT, Text)).where(Visit.id == bindparam("visit_id")))


async def fetch_visit_json(context: TenantContext, visit_id: UUID) -> str:
    await context.session.flush()
    (visit_json,) = await _SELECT_VISIT.fetch_row(context.session, visit_id=visit_id)
    return str(visit_json)


async def get_visit_detail(context: TenantContext, visit_id: UUID) -> VisitResponse:
    """Return an existing visit with its chart. The caller has checked access."""
    return VisitResponse.model_validate_json(await fetch_visit_json(context, visit_id))
