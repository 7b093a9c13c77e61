from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from porchnote.charting.models import NoteType
from porchnote.core.fields import (
    CalendarDate,
    Latitude,
    Longitude,
    Name,
    OptionalLongText,
    OptionalName,
    OptionalPhone,
    OptionalShortText,
    ShortText,
    Version,
)
from porchnote.core.identifiers import OptionalMedicaidId
from porchnote.core.schemas import OMITTED, ApiModel
from porchnote.patients.fields import DiagnosisCode, PostalCode, State
from porchnote.patients.models import DiagnosisStatus, MedicationStatus, PatientStatus
from porchnote.visits.tasks import TaskCode, TaskCodeList


class DemographicsRequest(ApiModel):
    first_name: Name
    last_name: Name
    dob: CalendarDate
    address_line1: Name
    address_line2: OptionalName = None
    city: Name
    state: State
    postal_code: PostalCode
    phone: OptionalPhone = None


class PatientDetailsRequest(ApiModel):
    lat: Latitude | None = None
    lng: Longitude | None = None
    emergency_contact: OptionalShortText = None
    emergency_contact_phone: OptionalPhone = None
    allergies: OptionalShortText = None
    care_summary: OptionalLongText = None
    default_task_codes: TaskCodeList = Field(default_factory=list)
    medicaid_id: OptionalMedicaidId = None


class CreatePatientRequest(PatientDetailsRequest, DemographicsRequest):
    pass


class UpdatePatientRequest(PatientDetailsRequest):
    """An absent field keeps its value."""

    first_name: Name = OMITTED
    last_name: Name = OMITTED
    dob: CalendarDate = OMITTED
    address_line1: Name = OMITTED
    address_line2: OptionalName = None
    city: Name = OMITTED
    state: State = OMITTED
    postal_code: PostalCode = OMITTED
    phone: OptionalPhone = None


class SearchPatientsRequest(ApiModel):
    query: OptionalName = None
    status: PatientStatus | None = None


class AdoptClockInPositionRequest(ApiModel):
    visit_id: UUID


class ClockInPositionResponse(ApiModel):
    visit_id: UUID
    caregiver_name: str
    effective_time: datetime
    lat: float
    lng: float
    accuracy_m: float | None


class ClinicalRecordRequest(ApiModel):
    version: Version = Field(default=0, description="The version that the client had; 0 for a new record.")
    is_entered_in_error: bool = False


class DiagnosisRequest(ClinicalRecordRequest):
    code: DiagnosisCode
    description: ShortText
    status: DiagnosisStatus = DiagnosisStatus.ACTIVE


class MedicationRequest(ClinicalRecordRequest):
    name: Name
    dose: Name
    route: Name
    frequency: Name
    status: MedicationStatus = MedicationStatus.ACTIVE


class ClinicalRecordResponse(ApiModel):
    id: UUID
    patient_id: UUID
    version: int
    updated_by: UUID
    updated_by_name: str
    updated_at: datetime


class DiagnosisContent(ApiModel):
    code: str
    description: str
    status: DiagnosisStatus
    is_entered_in_error: bool


class MedicationContent(ApiModel):
    name: str
    dose: str
    route: str
    frequency: str
    status: MedicationStatus
    is_entered_in_error: bool


class DiagnosisResponse(DiagnosisContent, ClinicalRecordResponse):
    pass


class MedicationResponse(MedicationContent, ClinicalRecordResponse):
    pass


class ClinicalRevisionResponse(ApiModel):
    id: UUID
    record_id: UUID
    version: int
    content: DiagnosisContent | MedicationContent
    previous_content: DiagnosisContent | MedicationContent | None
    updated_by_name: str
    updated_at: datetime


class NoteSummaryResponse(ApiModel):
    id: UUID
    visit_id: UUID
    type: NoteType
    text: str
    author_name: str
    created_at: datetime


class PatientSummaryResponse(ApiModel):
    id: UUID
    org_id: UUID
    name: str
    first_name: str
    last_name: str
    dob: date
    address: str
    lat: float | None
    lng: float | None
    emergency_contact: str | None
    default_task_codes: list[TaskCode]
    status: PatientStatus


class PatientResponse(PatientSummaryResponse):
    address_line1: str
    address_line2: str | None
    city: str
    state: str
    postal_code: str
    phone: str | None
    emergency_contact_phone: str | None
    allergies: str | None
    care_summary: str | None
    medicaid_id: str | None
    diagnoses: list[DiagnosisResponse]
    medications: list[MedicationResponse]
    recent_notes: list[NoteSummaryResponse]
