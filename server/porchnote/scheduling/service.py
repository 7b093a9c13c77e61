"""A manager's changes to the schedule."""

from datetime import datetime, timedelta
from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.errors import FieldError
from porchnote.core.limits import MAX_VISIT_HOURS
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.records import get_record
from porchnote.core.schemas import Page
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import create_notification, publish_change
from porchnote.organisations.models import ServiceType
from porchnote.organisations.service import require_active_member
from porchnote.patients.access import build_patient_access_filter
from porchnote.patients.models import Patient, PatientStatus
from porchnote.scheduling.schemas import CreateVisitRequest
from porchnote.visits.documents import SELECT_VISIT_SUMMARIES
from porchnote.visits.models import Visit, VisitStatus
from porchnote.visits.schemas import VisitSummaryResponse
from porchnote.visits.tasks import build_task_item


async def list_visits(context: RequestContext, page: PageRequest) -> Page[VisitSummaryResponse]:
    return await fetch_page(
        context.session,
        SELECT_VISIT_SUMMARIES.where(build_patient_access_filter(context, Visit.patient_id)),
        page,
        schema=VisitSummaryResponse,
        sort_columns=(Visit.scheduled_start, Visit.id),
    )


async def create_visit(context: TenantContext, visit_id: UUID, body: CreateVisitRequest) -> None:
    await _require_active_patient(context, body.patient_id)
    await _require_active_service_type(context, body.service_type_id)
    await require_active_member(context, body.caregiver_uid, field="caregiverUid")
    validate_visit_period(body.scheduled_start, body.scheduled_end, end_field="scheduledEnd")

    visit = Visit(
        org_id=context.org_id,
        id=visit_id,
        status=VisitStatus.SCHEDULED,
        version=1,
        created_at=context.now,
        **body.model_dump(by_alias=False, exclude={"task_codes"}),
    )
    visit.set_tasks([build_task_item(code, visit.version) for code in body.task_codes])
    context.session.add(visit)
    record_audit_entry(context, AuditAction.VISIT_CREATED, visit)
    create_notification(context, visit.caregiver_uid, NotificationType.VISIT_ASSIGNED, visit.id)
    publish_change(context, visit, visit.caregiver_uid)


def validate_visit_period(start: datetime, end: datetime, *, end_field: str) -> None:
    if end <= start:
        raise FieldError(end_field, "end_before_start", f"{end_field} must be after the start")
    if end - start > timedelta(hours=MAX_VISIT_HOURS):
        raise FieldError(
            end_field,
            "visit_too_long",
            f"Visit duration exceeds limit_hours={MAX_VISIT_HOURS}",
            MAX_VISIT_HOURS,
        )


async def _require_active_patient(context: TenantContext, patient_id: UUID) -> None:
    patient = await get_record(context, Patient, patient_id)
    if patient.status is not PatientStatus.ACTIVE:
        raise FieldError("patientId", "patient_discharged", f"Patient is discharged: id={patient_id}")


async def _require_active_service_type(context: TenantContext, service_type_id: UUID) -> None:
    service_type = await get_record(context, ServiceType, service_type_id)
    if not service_type.is_active:
        raise FieldError(
            "serviceTypeId", "service_type_inactive", f"Service type is inactive: id={service_type_id}"
        )
