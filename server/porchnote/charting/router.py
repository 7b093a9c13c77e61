"""The routes that receive a caregiver's queued operations."""

from functools import partial
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header, Response

from porchnote.auth.dependencies import MemberContext
from porchnote.charting import service
from porchnote.charting.models import OperationKind
from porchnote.charting.operations import BodyT, Operation, run_clock_in, run_operation
from porchnote.charting.replies import get_operation_reply
from porchnote.charting.schemas import (
    DiagnosisOperationRequest,
    MedicationOperationRequest,
    NoteRequest,
    SignatureRequest,
    TaskResultRequest,
)
from porchnote.charting.submissions import resubmit_chart
from porchnote.core.context import RequestContext
from porchnote.core.error_handlers import build_error_response
from porchnote.core.fields import Instant
from porchnote.core.idempotency import Refusal
from porchnote.core.operations import VisitOperationRequest
from porchnote.evv.models import EvvEventType
from porchnote.evv.schemas import EvvEventRequest
from porchnote.evv.service import record_clock_out
from porchnote.patients.models import Diagnosis, Medication
from porchnote.visits.schemas import OperationResponse
from porchnote.visits.service import find_readable_visit
from porchnote.visits.tasks import TaskCode

router = APIRouter(prefix="/visits/{visit_id}", tags=["operations"])

OperationReply = OperationResponse | Response


@router.post("/evv", status_code=201, response_model=OperationResponse)
async def create_evv_event(
    visit_id: UUID,
    body: EvvEventRequest,
    context: MemberContext,
    x_device_sent_at: Annotated[Instant | None, Header(include_in_schema=False)] = None,
) -> OperationReply:
    if body.type is EvvEventType.CLOCK_IN:
        refusal = await run_clock_in(context, visit_id, body, x_device_sent_at)
        return await _build_reply(context, visit_id, OperationKind.CLOCK_EVENT, refusal)
    apply = partial(record_clock_out, device_sent_at=x_device_sent_at)
    return await _handle_operation(context, visit_id, Operation(OperationKind.CLOCK_EVENT, body, apply))


@router.put("/tasks/{code}", response_model=OperationResponse)
async def record_task_result(
    visit_id: UUID, code: TaskCode, body: TaskResultRequest, context: MemberContext
) -> OperationReply:
    apply = partial(service.record_task_result, code=code)
    return await _handle_operation(context, visit_id, Operation(OperationKind.TASK_RESULT, body, apply, code))


@router.post("/notes", status_code=201, response_model=OperationResponse)
async def create_note(visit_id: UUID, body: NoteRequest, context: MemberContext) -> OperationReply:
    return await _handle_operation(
        context, visit_id, Operation(OperationKind.NOTE, body, service.create_note)
    )


@router.post("/notes/{note_id}/entered-in-error", response_model=OperationResponse)
async def mark_note_in_error(
    visit_id: UUID, note_id: UUID, body: VisitOperationRequest, context: MemberContext
) -> OperationReply:
    apply = partial(service.mark_note_in_error, note_id=note_id)
    operation = Operation(OperationKind.NOTE_RETRACTION, body, apply, str(note_id))
    return await _handle_operation(context, visit_id, operation)


@router.put("/diagnoses/{diagnosis_id}", response_model=OperationResponse)
async def chart_diagnosis(
    visit_id: UUID, diagnosis_id: UUID, body: DiagnosisOperationRequest, context: MemberContext
) -> OperationReply:
    apply = partial(service.chart_clinical_record, model=Diagnosis, record_id=diagnosis_id)
    operation = Operation(OperationKind.DIAGNOSIS, body, apply, str(diagnosis_id))
    return await _handle_operation(context, visit_id, operation)


@router.put("/medications/{medication_id}", response_model=OperationResponse)
async def chart_medication(
    visit_id: UUID, medication_id: UUID, body: MedicationOperationRequest, context: MemberContext
) -> OperationReply:
    apply = partial(service.chart_clinical_record, model=Medication, record_id=medication_id)
    operation = Operation(OperationKind.MEDICATION, body, apply, str(medication_id))
    return await _handle_operation(context, visit_id, operation)


@router.post("/signatures", status_code=201, response_model=OperationResponse)
async def record_signature(visit_id: UUID, body: SignatureRequest, context: MemberContext) -> OperationReply:
    operation = Operation(OperationKind.SIGNATURE, body, service.record_signature)
    return await _handle_operation(context, visit_id, operation)


@router.post("/resubmit", response_model=OperationResponse)
async def resubmit_returned_chart(
    visit_id: UUID, body: VisitOperationRequest, context: MemberContext
) -> OperationReply:
    return await _handle_operation(
        context, visit_id, Operation(OperationKind.RESUBMISSION, body, resubmit_chart)
    )


async def _handle_operation(
    context: RequestContext, visit_id: UUID, operation: Operation[BodyT]
) -> OperationReply:
    refusal = await run_operation(context, visit_id, operation)
    return await _build_reply(context, visit_id, operation.kind, refusal)


async def _build_reply(
    context: RequestContext, visit_id: UUID, kind: OperationKind, refusal: Refusal | None
) -> OperationReply:
    """Return a refusal as a response. Raising it would roll back the stored operation."""
    if refusal is None:
        return await get_operation_reply(context, visit_id, kind)

    details: dict[str, Any] = {"isStored": True}
    if await find_readable_visit(context, visit_id):
        details["visit"] = (await get_operation_reply(context, visit_id, kind)).model_dump(mode="json")
    message = f'Operation was stored in a conflict note: kind="{kind}", reason="{refusal.code}"'
    return build_error_response(refusal.status, refusal.code, message, details)
