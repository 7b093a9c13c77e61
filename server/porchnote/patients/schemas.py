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
from porchnote.core.schemas import ApiModel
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


class CreatePatientRequest(DemographicsRequest):
    lat: Latitude | None = None
    lng: Longitude | None = None
    emergency_contact: OptionalShortText = None
    allergies: OptionalShortText = None
    care_summary: OptionalLongText = None
    default_task_codes: TaskCodeList = Field(default_factory=list)
    medicaid_id: OptionalName = None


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
    is_entered_in_error: bool
    updated_by: UUID
    updated_by_name: str
    updated_at: datetime


class DiagnosisResponse(ClinicalRecordResponse):
    code: str
    description: str
    status: DiagnosisStatus


class MedicationResponse(ClinicalRecordResponse):
    name: str
    dose: str
    route: str
    frequency: str
    status: MedicationStatus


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
    default_task_codes: list[TaskCode]
    status: PatientStatus


class PatientResponse(PatientSummaryResponse):
    address_line1: str
    address_line2: str | None
    city: str
    state: str
    postal_code: str
    phone: str | None
    emergency_contact: str | None
    allergies: str | None
    care_summary: str | None
    medicaid_id: str | None
    diagnoses: list[DiagnosisResponse]
    medications: list[MedicationResponse]
    recent_notes: list[NoteSummaryResponse]
