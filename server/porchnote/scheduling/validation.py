"""Checks that are shared by single visits, series and bulk changes."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from porchnote.core.context import TenantContext
from porchnote.core.errors import ConflictError, FieldError
from porchnote.core.limits import MAX_VISIT_DURATION, MAX_VISIT_HOURS
from porchnote.core.local_time import get_local_date
from porchnote.core.records import get_record, lock_record
from porchnote.organisations.members import require_active_member
from porchnote.organisations.models import ServiceType
from porchnote.patients.models import Patient, PatientStatus
from porchnote.scheduling.schemas import VisitAssignment
from porchnote.visits.models import Visit, VisitSeries

MAX_DATE_OFFSET_DAYS = 366


def validate_visit_period(start: datetime, end: datetime, *, end_field: str) -> None:
    if end <= start:
        raise FieldError(end_field, "end_before_start", f"{end_field} must be after the start")
    if end - start > MAX_VISIT_DURATION:
        raise FieldError(
            end_field,
            "visit_too_long",
            f"Visit duration exceeds limit_hours={MAX_VISIT_HOURS}",
            MAX_VISIT_HOURS,
        )


def validate_date_order(start_date: date, end_date: date | None) -> None:
    if end_date and end_date < start_date:
        raise FieldError("endDate", "last_day_before_first", "endDate must not be before the first date")


def validate_date_offset(context: TenantContext, local_date: date, *, field: str) -> None:
    """Bound the distance of `local_date` from today, and with it the visits that one request generates."""
    if abs((local_date - get_local_date(context.now, context.time_zone)).days) > MAX_DATE_OFFSET_DAYS:
        raise FieldError(
            field,
            "date_too_distant",
            f"{field} is more than limit_days={MAX_DATE_OFFSET_DAYS} from the current date",
            MAX_DATE_OFFSET_DAYS,
        )


def require_visit_version(visit: Visit, version: int | None) -> None:
    if version is not None and version != visit.version:
        raise ConflictError(
            "visit_changed", f"Visit was edited since it was read: version={version}, current={visit.version}"
        )


async def validate_assignment(context: TenantContext, assignment: VisitAssignment) -> None:
    await lock_active_patient(context, assignment.patient_id)
    await _require_active_service_type(context, assignment.service_type_id)
    await require_active_member(context, assignment.caregiver_uid, field="caregiverUid")


async def validate_assignment_changes(
    context: TenantContext, record: Visit | VisitSeries, changes: dict[str, Any]
) -> None:
    """Check a new caregiver or service type. The current ones stay valid even if they are inactive."""
    if changes.get("caregiver_uid", record.caregiver_uid) != record.caregiver_uid:
        await require_active_member(context, changes["caregiver_uid"], field="caregiverUid")
    if changes.get("service_type_id", record.service_type_id) != record.service_type_id:
        await _require_active_service_type(context, changes["service_type_id"])


async def lock_active_patient(context: TenantContext, patient_id: UUID) -> None:
    """The lock makes a concurrent discharge wait, so that it sees the new visits."""
    require_active_patient(await lock_record(context, Patient, patient_id))


def require_active_patient(patient: Patient) -> None:
    if patient.status is not PatientStatus.ACTIVE:
        raise FieldError("patientId", "patient_discharged", f"Patient is discharged: id={patient.id}")


async def _require_active_service_type(context: TenantContext, service_type_id: UUID) -> None:
    service_type = await get_record(context, ServiceType, service_type_id)
    if not service_type.is_active:
        raise FieldError(
            "serviceTypeId", "service_type_inactive", f"Service type is inactive: id={service_type_id}"
        )
