"""Saves diagnoses and medications, and keeps every earlier value."""

from uuid import UUID, uuid4

from sqlalchemy import exists, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError
from porchnote.core.records import apply_changes, build_access_error, lock_record
from porchnote.patients.changes import publish_patient_change
from porchnote.patients.models import ClinicalRecord, ClinicalRevision, Diagnosis, Medication, Patient
from porchnote.patients.schemas import ClinicalRecordRequest, DiagnosisRequest, MedicationRequest

_CONTENT_FIELDS = {
    Diagnosis: DiagnosisRequest.model_fields.keys() - {"version"},
    Medication: MedicationRequest.model_fields.keys() - {"version"},
}
_CREATE_ACTIONS = {Diagnosis: AuditAction.DIAGNOSIS_CREATED, Medication: AuditAction.MEDICATION_CREATED}
_UPDATE_ACTIONS = {Diagnosis: AuditAction.DIAGNOSIS_UPDATED, Medication: AuditAction.MEDICATION_UPDATED}


async def save_clinical_record(
    context: RequestContext,
    model: type[ClinicalRecord],
    *,
    patient_id: UUID,
    record_id: UUID,
    body: ClinicalRecordRequest,
) -> None:
    """Create or replace a record. Raises `ConflictError`, before any change, if `body.version` is stale."""
    patient = await lock_record(context, Patient, patient_id)
    record = await context.session.get(model, (context.org_id, record_id))
    if record is None:
        record = model(
            org_id=context.org_id, id=record_id, patient_id=patient_id, version=0, created_at=context.now
        )
    elif record.patient_id != patient_id:
        raise build_access_error(model, record_id)
    else:
        await _check_no_change_by_other_user(context, record, since_version=body.version)

    changed_fields = apply_changes(record, body.model_dump(include=_CONTENT_FIELDS[model], by_alias=False))
    record.version += 1
    record.updated_by = context.uid
    record.updated_at = context.now
    revision = ClinicalRevision(
        org_id=context.org_id,
        id=uuid4(),
        patient_id=patient_id,
        entity=model.__name__,
        record_id=record_id,
        version=record.version,
        content=body.model_dump(include=_CONTENT_FIELDS[model], mode="json"),
        updated_by=context.uid,
        updated_at=context.now,
    )
    context.session.add_all([record, revision])
    if record.version == 1:
        record_audit_entry(context, _CREATE_ACTIONS[model], record)
    else:
        record_audit_entry(context, _UPDATE_ACTIONS[model], record, changed_fields)
    await publish_patient_change(context, patient)


async def _check_no_change_by_other_user(
    context: RequestContext, record: ClinicalRecord, *, since_version: int
) -> None:
    """The caller's own later versions do not conflict: a phone queues several edits against one version."""
    has_other_revision = exists().where(
        ClinicalRevision.record_id == record.id,
        ClinicalRevision.entity == type(record).__name__,
        ClinicalRevision.version > since_version,
        ClinicalRevision.updated_by != context.uid,
    )
    if await context.session.scalar(select(has_other_revision)):
        raise ConflictError(
            "record_changed",
            f"Another user changed the record: version={since_version}, current_version={record.version}",
        )
