from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.local_time import get_local_date
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.schemas import Page
from porchnote.notifications.service import publish_change
from porchnote.patients.access import build_patient_access_filter, get_readable_patient
from porchnote.patients.documents import get_patient_detail
from porchnote.patients.models import Patient, PatientStatus
from porchnote.patients.schemas import CreatePatientRequest, PatientResponse, PatientSummaryResponse


async def create_patient(context: TenantContext, patient_id: UUID, body: CreatePatientRequest) -> None:
    patient = Patient(
        org_id=context.org_id,
        id=patient_id,
        status=PatientStatus.ACTIVE,
        created_at=context.now,
        **body.model_dump(by_alias=False),
    )
    _validate_patient(context, patient)
    context.session.add(patient)
    record_audit_entry(context, AuditAction.PATIENT_CREATED, patient)
    publish_change(context, patient)


async def read_patient(context: RequestContext, patient_id: UUID) -> PatientResponse:
    """Check access, audit the read and return the patient."""
    patient = await get_readable_patient(context, patient_id)
    record_audit_entry(context, AuditAction.PATIENT_VIEWED, patient)
    return await get_patient_detail(context, patient_id)


async def list_patients(context: RequestContext, page: PageRequest) -> Page[PatientSummaryResponse]:
    return await fetch_page(
        context.session,
        select_fields(PatientSummaryResponse, Patient).where(
            build_patient_access_filter(context, Patient.id)
        ),
        page,
        schema=PatientSummaryResponse,
        sort_columns=(Patient.sort_name, Patient.id),
    )


def _validate_patient(context: TenantContext, patient: Patient) -> None:
    if patient.dob > get_local_date(context.now, context.time_zone):
        raise FieldError("dob", "dob_in_future", "dob is after the current date")
    if (patient.lat is None) != (patient.lng is None):
        raise FieldError("lat", "coordinates_incomplete", "lat and lng must both be set or both be null")
