from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchnote.adjustments.models import AdjustmentKind, DefaultReasonKey, ReasonCategory
from porchnote.charting.models import NoteType
from porchnote.core.fields import (
    BlankAsNone,
    Instant,
    LongText,
    Name,
    OptionalLongText,
    Version,
    build_text_constraints,
)
from porchnote.core.identifiers import build_identifier_validator
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.evv.models import EvvExceptionCode
from porchnote.visits.tasks import TaskCodeList

# The lengths that Sandata accepts, so that an export never has to truncate.
MAX_MEMO_LENGTH = 256
MAX_STATE_CODE_LENGTH = 4

StateCode = Annotated[Name, build_identifier_validator(MAX_STATE_CODE_LENGTH)]
OptionalStateCode = Annotated[StateCode | None, BlankAsNone]


class CreateReasonCodeRequest(ApiModel):
    category: ReasonCategory
    name: Name
    state_code: OptionalStateCode = None


class UpdateReasonCodeRequest(ApiModel):
    name: Name = OMITTED
    state_code: OptionalStateCode = None
    is_active: bool = OMITTED


class ReasonCodeResponse(ApiModel):
    id: UUID
    category: ReasonCategory
    name: str
    default_key: DefaultReasonKey | None = Field(description="Set while the reason has its default name.")
    state_code: str | None
    is_active: bool


class AttestedRequest(ApiModel):
    reason_code_id: UUID
    memo: Annotated[str, build_text_constraints(MAX_MEMO_LENGTH)]
    is_attested: Literal[True]


class AdjustmentFields(AttestedRequest):
    version: Version | None = Field(default=None, description="The visit version that the manager saw.")
    phone_record_count: Version | None = Field(
        default=None, description="The number of clock events and refused operations that the manager saw."
    )


class WorkedPeriod(ApiModel):
    actual_start: Instant
    actual_end: Instant


class PaperChart(WorkedPeriod):
    done_task_codes: TaskCodeList = Field(description="Any other task of the visit becomes not_done.")
    note_type: NoteType = NoteType.NOTE
    note_text: OptionalLongText = None


class CorrectionRequest(AdjustmentFields):
    """An absent field keeps its value."""

    kind: Literal[AdjustmentKind.CORRECTION]
    actual_start: Instant | None = None
    actual_end: Instant | None = None
    service_type_id: UUID | None = None


class ManualClockOutRequest(AdjustmentFields):
    kind: Literal[AdjustmentKind.MANUAL_CLOCK_OUT]
    actual_end: Instant


class PaperVisitRequest(AdjustmentFields, PaperChart):
    kind: Literal[AdjustmentKind.PAPER_VISIT]


class ConflictConversionRequest(AdjustmentFields, WorkedPeriod):
    kind: Literal[AdjustmentKind.CONFLICT_CONVERSION]
    note_id: UUID


class ChartClosureRequest(AdjustmentFields):
    kind: Literal[AdjustmentKind.CHART_CLOSURE]


class AddendumRequest(AdjustmentFields):
    kind: Literal[AdjustmentKind.ADDENDUM]
    note_type: NoteType = NoteType.NOTE
    note_text: LongText


class MissedReasonRequest(AdjustmentFields):
    kind: Literal[AdjustmentKind.MISSED_REASON]


class AcknowledgementRequest(AdjustmentFields):
    kind: Literal[AdjustmentKind.ACKNOWLEDGEMENT]
    exception_codes: list[EvvExceptionCode] = Field(min_length=1, max_length=len(EvvExceptionCode))


AdjustmentRequest = Annotated[
    CorrectionRequest
    | ManualClockOutRequest
    | PaperVisitRequest
    | ConflictConversionRequest
    | ChartClosureRequest
    | AddendumRequest
    | MissedReasonRequest
    | AcknowledgementRequest,
    Field(discriminator="kind"),
]


class UnscheduledPaperVisitRequest(AttestedRequest, PaperChart):
    patient_id: UUID
    caregiver_uid: UUID
    service_type_id: UUID


class VisitAdjustmentResponse(ApiModel):
    id: UUID
    visit_id: UUID
    kind: AdjustmentKind
    reason_code_id: UUID
    reason_name: str
    reason_default_key: DefaultReasonKey | None
    memo: str
    is_attested: bool
    previous_start: datetime | None
    previous_end: datetime | None
    previous_service_type_name: str
    new_start: datetime | None
    new_end: datetime | None
    new_service_type_name: str
    acknowledged_exception_codes: list[EvvExceptionCode]
    note_id: UUID | None
    author_uid: UUID
    author_name: str
    created_at: datetime
