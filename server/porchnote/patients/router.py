from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.patients import service
from porchnote.patients.documents import get_patient_detail
from porchnote.patients.schemas import CreatePatientRequest, PatientResponse, PatientSummaryResponse

router = APIRouter(tags=["patients"])


@router.get("/patients")
async def list_patients(page: PageQuery, context: MemberContext) -> Page[PatientSummaryResponse]:
    return await service.list_patients(context, page)


@router.post("/patients", status_code=201)
async def create_patient(body: CreatePatientRequest, context: ManagerContext) -> PatientResponse:
    patient_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_patient(context, patient_id, body)
    return await get_patient_detail(context, patient_id)


@router.get("/patients/{patient_id}")
async def get_patient(patient_id: UUID, context: MemberContext) -> PatientResponse:
    return await service.read_patient(context, patient_id)
