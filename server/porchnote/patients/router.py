from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.patients import admission, clinical_history, home_location, service
from porchnote.patients.clinical_records import save_clinical_record
from porchnote.patients.documents import get_patient_detail
from porchnote.patients.models import Diagnosis, Medication, PatientStatus
from porchnote.patients.schemas import (
    AdoptClockInPositionRequest,
    ClinicalRevisionResponse,
    ClockInPositionResponse,
    CreatePatientRequest,
    DiagnosisRequest,
    MedicationRequest,
    PatientResponse,
    PatientSummaryResponse,
    SearchPatientsRequest,
    UpdatePatientRequest,
)

router = APIRouter(prefix="/patients", tags=["patients"])


@router.get("")
async def list_patients(
    page: PageQuery, context: MemberContext, status: PatientStatus | None = None
) -> Page[PatientSummaryResponse]:
    return await service.search_patients(context, SearchPatientsRequest(status=status), page)


@router.post("/search")
async def search_patients(
    body: SearchPatientsRequest, page: PageQuery, context: MemberContext
) -> Page[PatientSummaryResponse]:
    return await service.search_patients(context, body, page)


@router.post("", status_code=201)
async def create_patient(body: CreatePatientRequest, context: ManagerContext) -> PatientResponse:
    patient_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_patient(context, patient_id, body)
    return await get_patient_detail(context, patient_id)


@router.get("/{patient_id}")
async def get_patient(patient_id: UUID, context: MemberContext) -> PatientResponse:
    return await service.read_patient(context, patient_id)


@router.patch("/{patient_id}")
async def update_patient(
    patient_id: UUID, body: UpdatePatientRequest, context: ManagerContext
) -> PatientResponse:
    if not context.is_replay:
        await service.update_patient(context, patient_id, body)
    return await get_patient_detail(context, patient_id)


@router.post("/{patient_id}/discharge")
async def discharge_patient(patient_id: UUID, context: ManagerContext) -> PatientResponse:
    if not context.is_replay:
        await admission.discharge_patient(context, patient_id)
    return await get_patient_detail(context, patient_id)


@router.post("/{patient_id}/readmit")
async def readmit_patient(patient_id: UUID, context: ManagerContext) -> PatientResponse:
    if not context.is_replay:
        await admission.readmit_patient(context, patient_id)
    return await get_patient_detail(context, patient_id)


@router.get("/{patient_id}/clock-in-positions")
async def list_clock_in_positions(
    patient_id: UUID, page: PageQuery, context: ManagerContext
) -> Page[ClockInPositionResponse]:
    return await home_location.list_clock_in_positions(context, patient_id, page)


@router.post("/{patient_id}/adopt-clock-in-position")
async def adopt_clock_in_position(
    patient_id: UUID, body: AdoptClockInPositionRequest, context: ManagerContext
) -> PatientResponse:
    if not context.is_replay:
        await service.adopt_clock_in_position(context, patient_id, visit_id=body.visit_id)
    return await get_patient_detail(context, patient_id)


@router.put("/{patient_id}/diagnoses/{diagnosis_id}")
async def save_diagnosis(
    patient_id: UUID, diagnosis_id: UUID, body: DiagnosisRequest, context: ManagerContext
) -> PatientResponse:
    if not context.is_replay:
        await save_clinical_record(
            context, Diagnosis, patient_id=patient_id, record_id=diagnosis_id, body=body
        )
    return await get_patient_detail(context, patient_id)


@router.put("/{patient_id}/medications/{medication_id}")
async def save_medication(
    patient_id: UUID, medication_id: UUID, body: MedicationRequest, context: ManagerContext
) -> PatientResponse:
    if not context.is_replay:
        await save_clinical_record(
            context, Medication, patient_id=patient_id, record_id=medication_id, body=body
        )
    return await get_patient_detail(context, patient_id)


@router.get("/{patient_id}/clinical-revisions")
async def list_clinical_revisions(
    patient_id: UUID, page: PageQuery, context: MemberContext
) -> Page[ClinicalRevisionResponse]:
    return await clinical_history.list_clinical_revisions(context, patient_id, page)
