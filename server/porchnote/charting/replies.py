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
    if context.is_replay and not await find_readable_visit(context, visit_id):
        return _remove_patient_data(reply)
    if kind in _PATIENT_OPERATION_KINDS:
        reply.patient = await get_patient_detail(context, reply.patient_id)
    return reply


def _remove_patient_data(reply: OperationResponse) -> OperationResponse:
    """Keep the ids, times and status, with which the phone acknowledges the operation."""
    empty_lists: dict[str, list[object]] = {name: [] for name, value in reply if isinstance(value, list)}
    return reply.model_copy(update={**empty_lists, "patient_name": "", "cancel_reason": None})
