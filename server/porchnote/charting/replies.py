"""The current record that answers an operation."""

from uuid import UUID

from porchnote.charting.models import OperationKind
from porchnote.core.context import RequestContext
from porchnote.patients.documents import get_patient_detail
from porchnote.visits.documents import fetch_visit_json
from porchnote.visits.schemas import OperationResponse
from porchnote.visits.service import find_readable_visit

_PATIENT_OPERATION_KINDS = (OperationKind.DIAGNOSIS, OperationKind.MEDICATION)


async def get_operation_reply(
    context: RequestContext, visit_id: UUID, kind: OperationKind
) -> OperationResponse:
    reply = OperationResponse.model_validate_json(await fetch_visit_json(context, visit_id))
    # A replay can arrive after the caller's access to the patient has ended.
    if kind in _PATIENT_OPERATION_KINDS and await find_readable_visit(context, visit_id):
        reply.patient = await get_patient_detail(context, reply.patient_id)
    return reply
