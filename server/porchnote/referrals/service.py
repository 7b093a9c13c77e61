from uuid import UUID, uuid4

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, FieldError
from porchnote.core.records import get_record, lock_record
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import notify_managers, publish_change
from porchnote.patients.admission import readmit_patient
from porchnote.patients.models import Patient
from porchnote.patients.schemas import CreatePatientRequest
from porchnote.patients.service import create_patient, validate_birth_date
from porchnote.referrals.models import Referral, ReferralStatus
from porchnote.referrals.queries import find_matching_patients
from porchnote.referrals.schemas import CreateReferralRequest


async def create_referral(context: RequestContext, referral_id: UUID, body: CreateReferralRequest) -> None:
    validate_birth_date(context, body.dob)
    referral = Referral(
        org_id=context.org_id,
        id=referral_id,
        status=ReferralStatus.NEW,
        received_at=context.now,
        **body.model_dump(by_alias=False),
    )
    context.session.add(referral)
    record_audit_entry(context, AuditAction.REFERRAL_CREATED, referral)
    await notify_managers(context, NotificationType.REFERRAL_RECEIVED, referral_id)
    publish_change(context, referral)


async def accept_referral(context: RequestContext, referral_id: UUID, *, patient_id: UUID | None) -> None:
    """Link the referral to `patient_id`, or to a new patient. Accepting it again changes nothing."""
    referral = await lock_record(context, Referral, referral_id)
    if referral.status is ReferralStatus.ACCEPTED and patient_id in (None, referral.patient_id):
        return
    _require_new_referral(referral)

    if patient_id:
        await _require_matching_patient(context, referral_id, patient_id)
        await readmit_patient(context, patient_id)
    else:
        patient_id = uuid4()
        await create_patient(context, patient_id, CreatePatientRequest.model_validate(referral))
        await context.session.flush()
    referral.patient_id = patient_id
    _record_decision(context, referral, ReferralStatus.ACCEPTED, AuditAction.REFERRAL_ACCEPTED)


async def decline_referral(context: RequestContext, referral_id: UUID, *, decline_reason: str) -> None:
    referral = await lock_record(context, Referral, referral_id)
    _require_new_referral(referral)
    referral.decline_reason = decline_reason
    _record_decision(context, referral, ReferralStatus.DECLINED, AuditAction.REFERRAL_DECLINED)


def _require_new_referral(referral: Referral) -> None:
    if referral.status is not ReferralStatus.NEW:
        raise ConflictError(
            f"referral_{referral.status}", f'Referral is already decided: status="{referral.status}"'
        )


async def _require_matching_patient(context: RequestContext, referral_id: UUID, patient_id: UUID) -> None:
    await get_record(context, Patient, patient_id)
    if patient_id not in {patient.id for patient in await find_matching_patients(context, referral_id)}:
        raise FieldError(
            "patientId", "patient_mismatch", f"Patient name or dob differs from the referral: id={patient_id}"
        )


def _record_decision(
    context: RequestContext, referral: Referral, status: ReferralStatus, action: AuditAction
) -> None:
    referral.status = status
    referral.decided_by = context.uid
    referral.decided_at = context.now
    record_audit_entry(context, action, referral)
    publish_change(context, referral)
