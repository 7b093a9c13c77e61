"""Reads a patient with diagnoses, medications and recent notes as one JSON document."""

from uuid import UUID

from sqlalchemy import Text, bindparam, cast, select

from porchnote.adjustments.models import IS_CONVERTED_NOTE
from porchnote.audit.models import AuditAction
from porchnote.audit.service import ensure_read_is_audited
from porchnote.auth.models import select_display_name
from porchnote.charting.models import Note
from porchnote.core.context import TenantContext
from porchnote.core.projection import build_json_array, build_json_object
from porchnote.patients.models import Diagnosis, Medication, Patient
from porchnote.patients.schemas import (
    DiagnosisResponse,
    MedicationResponse,
    NoteSummaryResponse,
    PatientResponse,
)

RECENT_NOTE_COUNT = 5

_DIAGNOSES = (
    select(
        build_json_object(
            DiagnosisResponse, Diagnosis, updated_by_name=select_display_name(Diagnosis.updated_by)
        )
    )
    .where(Diagnosis.patient_id == Patient.id)
    .order_by(Diagnosis.created_at, Diagnosis.id)
)
_MEDICATIONS = (
    select(
        build_json_object(
            MedicationResponse, Medication, updated_by_name=select_display_name(Medication.updated_by)
        )
    )
    .where(Medication.patient_id == Patient.id)
    .order_by(Medication.created_at, Medication.id)
)
_RECENT_NOTES = (
    select(build_json_object(NoteSummaryResponse, Note, author_name=select_display_name(Note.author_uid)))
    .where(Note.patient_id == Patient.id, ~Note.is_entered_in_error, Note.text != "", ~IS_CONVERTED_NOTE)
    .order_by(Note.created_at.desc())
    .limit(RECENT_NOTE_COUNT)
)

PATIENT_DOCUMENT = build_json_object(
    PatientResponse,
    Patient,
    diagnoses=build_json_array(_DIAGNOSES),
    medications=build_json_array(_MEDICATIONS),
    recent_notes=build_json_array(_RECENT_NOTES),
)

_SELECT_PATIENT = select(cast(PATIENT_DOCUMENT, Text)).where(Patient.id == bindparam("patient_id"))


async def get_patient_detail(context: TenantContext, patient_id: UUID) -> PatientResponse:
    """Audit the read and return the patient. The caller has checked access."""
    await ensure_read_is_audited(context, AuditAction.PATIENT_VIEWED, Patient, patient_id)
    result = await context.session.execute(_SELECT_PATIENT, {"patient_id": patient_id})
    return PatientResponse.model_validate_json(result.scalar_one())
