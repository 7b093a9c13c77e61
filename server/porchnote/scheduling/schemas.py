from uuid import UUID

from porchnote.core.fields import Instant
from porchnote.core.schemas import ApiModel
from porchnote.visits.tasks import TaskCodeList


class CreateVisitRequest(ApiModel):
    patient_id: UUID
    caregiver_uid: UUID
    service_type_id: UUID
    scheduled_start: Instant
    scheduled_end: Instant
    task_codes: TaskCodeList
