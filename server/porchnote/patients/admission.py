"""Discharge and readmission. Repeating either changes nothing."""

from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.core.records import lock_record
from porchnote.patients.changes import publish_patient_change
from porchnote.patients.models import Patient, PatientStatus
from porchnote.scheduling.bulk import cancel_discharged_patient_visits


async def discharge_patient(context: RequestContext, patient_id: UUID) -> None:
    """A visit in progress continues, so that its caregiver can finish the chart."""
    await _set_status(context, patient_id, PatientStatus.DISCHARGED, AuditAction.PATIENT_DISCHARGED)
    await cancel_discharged_patient_visits(context, patient_id)


async def readmit_patient(context: RequestContext, patient_id: UUID) -> None:
    await _set_status(context, patient_id, PatientStatus.ACTIVE, AuditAction.PATIENT_READMITTED)


async def _set_status(
    context: RequestContext, patient_id: UUID, status: PatientStatus, action: AuditAction
) -> None:
    patient = await lock_record(context, Patient, patient_id)
    if patient.status is not status:
        patient.status = status
        record_audit_entry(context, action, patient)
        await publish_patient_change(context, patient)
