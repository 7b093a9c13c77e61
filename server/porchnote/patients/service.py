from datetime import date
from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.local_time import get_local_date
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import apply_changes, lock_record
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter
from porchnote.evv.exceptions import refresh_evv_exceptions
from porchnote.notifications.service import publish_change
from porchnote.patients.access import build_patient_access_filter, get_readable_patient
from porchnote.patients.changes import publish_patient_change
from porchnote.patients.documents import get_patient_detail
from porchnote.patients.home_location import get_clock_in_position, lock_visits_without_home_location
from porchnote.patients.models import Patient, PatientStatus
from porchnote.patients.schemas import (
    CreatePatientRequest,
    PatientResponse,
    PatientSummaryResponse,
    SearchPatientsRequest,
    UpdatePatientRequest,
)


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
    await get_readable_patient(context, patient_id)
    return await get_patient_detail(context, patient_id)


async def search_patients(
    context: RequestContext, filters: SearchPatientsRequest, page: PageRequest
) -> Page[PatientSummaryResponse]:
    statement = select_fields(PatientSummaryResponse, Patient).where(
        build_patient_access_filter(context, Patient.id),
        build_search_filter(Patient.sort_name, filters.query),
    )
    if filters.status:
        statement = statement.where(Patient.status == filters.status)
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=PatientSummaryResponse,
        sort_columns=(Patient.sort_name, Patient.id),
    )


async def update_patient(context: TenantContext, patient_id: UUID, body: UpdatePatientRequest) -> None:
    """Apply the fields that `body` sets. A new address clears the coordinates, unless they are new too."""
    # Operations lock a visit before its patient. The same order here prevents a deadlock.
    flagged_visits = [] if body.lat is None else await lock_visits_without_home_location(context, patient_id)
    patient = await lock_record(context, Patient, patient_id)
    previous_address = _get_address_key(patient)
    changed_fields = apply_changes(patient, body.model_dump(by_alias=False, exclude_unset=True))
    if not changed_fields:
        return
    if _get_address_key(patient) != previous_address and {"lat", "lng"}.isdisjoint(changed_fields):
        changed_fields += apply_changes(patient, {"lat": None, "lng": None})
    _validate_patient(context, patient)

    record_audit_entry(context, AuditAction.PATIENT_UPDATED, patient, changed_fields)
    await publish_patient_change(context, patient)
    for visit in flagged_visits:
        await refresh_evv_exceptions(context, visit)
        publish_change(context, visit)


async def adopt_clock_in_position(context: TenantContext, patient_id: UUID, *, visit_id: UUID) -> None:
    position = await get_clock_in_position(context, patient_id, visit_id=visit_id)
    await update_patient(context, patient_id, UpdatePatientRequest(lat=position.lat, lng=position.lng))


def validate_birth_date(context: TenantContext, dob: date) -> None:
    if dob > get_local_date(context.now, context.time_zone):
        raise FieldError("dob", "dob_in_future", "dob is after the current date")


def _validate_patient(context: TenantContext, patient: Patient) -> None:
    validate_birth_date(context, patient.dob)
    if (patient.lat is None) != (patient.lng is None):
        raise FieldError("lat", "coordinates_incomplete", "lat and lng must both be set or both be null")


def _get_address_key(patient: Patient) -> list[str]:
    """Return a value that differs between two addresses, and not between two spellings of letter case."""
    parts = (patient.address_line1, patient.address_line2, patient.city, patient.state, patient.postal_code)
    return [(part or "").casefold() for part in parts]
