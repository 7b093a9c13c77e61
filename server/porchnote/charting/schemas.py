from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from porchnote.charting.models import NoteType, OperationKind, Signer
from porchnote.charting.signature_path import SignaturePath
from porchnote.core.fields import BlankAsNone, LongText, OptionalLongText, OptionalShortText
from porchnote.core.limits import MAX_PHOTOS_PER_NOTE
from porchnote.core.operations import VisitOperationRequest
from porchnote.core.schemas import ApiModel
from porchnote.evv.schemas import EvvEventRequest
from porchnote.patients.schemas import (
    DiagnosisRequest,
    DiagnosisResponse,
    MedicationRequest,
    MedicationResponse,
    NoteSummaryResponse,
)
from porchnote.visits.tasks import TaskCode, TaskItem, TaskResult


class TaskResultRequest(VisitOperationRequest):
    result: TaskResult
    note: OptionalLongText = None


class NoteRequest(VisitOperationRequest):
    id: UUID
    type: NoteType
    text: LongText
    photo_ids: list[UUID] = Field(default_factory=list, max_length=MAX_PHOTOS_PER_NOTE)


class SignatureRequest(VisitOperationRequest):
    signer: Signer
    svg_path: Annotated[SignaturePath | None, BlankAsNone] = None
    unable_reason: OptionalShortText = None

    @model_validator(mode="after")
    def validate_signature(self) -> Self:
        if (self.svg_path is None) == (self.unable_reason is None):
            raise PydanticCustomError(
                "signature_required", "Exactly one of svgPath and unableReason is required"
            )
        if self.signer is Signer.STAFF and self.svg_path is None:
            raise PydanticCustomError("signature_required", 'svgPath is required for signer="staff"')
        return self


class DiagnosisOperationRequest(DiagnosisRequest, VisitOperationRequest):
    pass


class MedicationOperationRequest(MedicationRequest, VisitOperationRequest):
    pass


class RefusedOperationFields(ApiModel):
    id: UUID
    kind: OperationKind
    target: str | None
    body: VisitOperationRequest
    error_code: str
    effective_time: datetime


class RefusedClockEvent(RefusedOperationFields):
    kind: Literal[OperationKind.CLOCK_EVENT]
    body: EvvEventRequest


class RefusedTaskResult(RefusedOperationFields):
    kind: Literal[OperationKind.TASK_RESULT]
    target: TaskCode
    body: TaskResultRequest


class RefusedNote(RefusedOperationFields):
    kind: Literal[OperationKind.NOTE]
    body: NoteRequest


class RefusedNoteRetraction(RefusedOperationFields):
    kind: Literal[OperationKind.NOTE_RETRACTION]


class RefusedSignature(RefusedOperationFields):
    kind: Literal[OperationKind.SIGNATURE]
    body: SignatureRequest


class RefusedDiagnosis(RefusedOperationFields):
    kind: Literal[OperationKind.DIAGNOSIS]
    body: DiagnosisOperationRequest


class RefusedMedication(RefusedOperationFields):
    kind: Literal[OperationKind.MEDICATION]
    body: MedicationOperationRequest


class RefusedResubmission(RefusedOperationFields):
    kind: Literal[OperationKind.RESUBMISSION]


RefusedOperationResponse = Annotated[
    RefusedClockEvent
    | RefusedTaskResult
    | RefusedNote
    | RefusedNoteRetraction
    | RefusedSignature
    | RefusedDiagnosis
    | RefusedMedication
    | RefusedResubmission,
    Field(discriminator="kind"),
]


class NoteResponse(NoteSummaryResponse):
    patient_id: UUID
    author_uid: UUID
    photo_ids: list[UUID]
    is_conflict: bool
    is_entered_in_error: bool
    refused_operations: list[RefusedOperationResponse] = Field(description="Empty unless isConflict.")


class SignatureResponse(ApiModel):
    id: UUID
    visit_id: UUID
    submission_number: int
    signer: Signer
    svg_path: str | None
    unable_reason: str | None
    signed_at: datetime


class ChartContent(ApiModel):
    """A chart as it stood at one submission."""

    tasks: list[TaskItem]
    notes: list[NoteResponse]
    signatures: list[SignatureResponse]
    diagnoses: list[DiagnosisResponse]
    medications: list[MedicationResponse]
