from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchnote.adjustments.schemas import VisitAdjustmentResponse
from porchnote.agency_tasks.schemas import AgencyTaskResponse
from porchnote.charting.schemas import NoteResponse, SignatureResponse
from porchnote.core.schemas import ApiModel
from porchnote.evv.schemas import EvvEventResponse, EvvExceptionResponse
from porchnote.organisations.schemas import OrganisationResponse
from porchnote.patients.schemas import PatientResponse
from porchnote.qa.schemas import QaCommentResponse
from porchnote.visits.models import VisitStatus
from porchnote.visits.tasks import TaskItem


class VisitSummaryResponse(ApiModel):
    id: UUID
    org_id: UUID
    patient_id: UUID
    patient_name: str
    caregiver_uid: UUID
    caregiver_name: str
    service_type_id: UUID
    service_type_name: str
    scheduled_start: datetime
    scheduled_end: datetime
    actual_start: datetime | None = Field(description="The effective clock-in time, or its adjustment.")
    actual_end: datetime | None = Field(description="The effective clock-out time, or its adjustment.")
    status: VisitStatus
    version: int
    series_id: UUID | None
    cancel_reason: str | None
    submission_count: int
    submitted_at: datetime | None
    evv_exceptions: list[EvvExceptionResponse]


class VisitResponse(VisitSummaryResponse):
    tasks: list[TaskItem]
    evv_events: list[EvvEventResponse]
    notes: list[NoteResponse]
    uploaded_photo_ids: list[UUID] = Field(
        description="Any other id in a note's photoIds is still uploading."
    )
    signatures: list[SignatureResponse]
    qa_comments: list[QaCommentResponse]
    adjustments: list[VisitAdjustmentResponse]


class OperationResponse(VisitResponse):
    """The visit after an operation. A stored refusal carries the same object as `details.visit`."""

    patient: PatientResponse | None = Field(default=None, description="Set for a diagnosis or a medication.")


class AgendaResponse(ApiModel):
    """Everything that the caller's phone caches for offline use."""

    organisation: OrganisationResponse
    visits: list[VisitResponse]
    patients: list[PatientResponse]
    tasks: list[AgencyTaskResponse]
