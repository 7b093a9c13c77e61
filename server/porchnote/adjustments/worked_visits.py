"""Rules for a visit whose actual times come from a manager."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.adjustments.schemas import WorkedPeriod
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.core.errors import FieldError, RuleError
from porchnote.organisations.locks import lock_member
from porchnote.scheduling.validation import validate_visit_period
from porchnote.visits.models import Visit, VisitStatus
from porchnote.visits.transitions import transition_visit


def set_actual_times(
    context: RequestContext, visit: Visit, *, start: datetime | None = None, end: datetime | None = None
) -> None:
    """Validate and store a manager's times. None keeps the current value."""
    for field, instant in (("actualStart", start), ("actualEnd", end)):
        if instant and instant > context.now:
            raise FieldError(field, "time_in_future", f"{field} is after now={context.now.isoformat()}")
    visit.actual_start = start or visit.actual_start
    visit.actual_end = end or visit.actual_end
    if visit.actual_start and visit.actual_end:
        validate_visit_period(visit.actual_start, visit.actual_end, end_field="actualEnd")


async def create_unscheduled_visit(
    context: RequestContext,
    period: WorkedPeriod,
    *,
    patient_id: UUID,
    caregiver_uid: UUID,
    service_type_id: UUID,
) -> Visit:
    """Add a visit for past work. The patient may be discharged and the caregiver deactivated since."""
    visit = Visit(
        org_id=context.org_id,
        id=uuid4(),
        patient_id=patient_id,
        caregiver_uid=caregiver_uid,
        service_type_id=service_type_id,
        scheduled_start=period.actual_start,
        scheduled_end=period.actual_end,
        status=VisitStatus.SCHEDULED,
        version=1,
        tasks=[],
        created_at=context.now,
    )
    context.session.add(visit)
    await context.session.flush()
    record_audit_entry(context, AuditAction.VISIT_CREATED, visit)
    return visit


async def start_worked_visit(context: RequestContext, visit: Visit, period: WorkedPeriod) -> None:
    """Move a visit that has not started to `in_progress`, with both times. The caller submits its chart."""
    transition_visit(visit, VisitStatus.IN_PROGRESS)
    set_actual_times(context, visit, start=period.actual_start, end=period.actual_end)
    visit.version += 1
    await lock_member(context, visit.caregiver_uid)
    duplicate_visit_id = await context.session.scalar(
        select(Visit.id).where(
            Visit.caregiver_uid == visit.caregiver_uid,
            Visit.patient_id == visit.patient_id,
            Visit.id != visit.id,
            Visit.actual_start < period.actual_end,
            (Visit.actual_end > period.actual_start)
            | ((Visit.status == VisitStatus.IN_PROGRESS) & (Visit.scheduled_end > period.actual_start)),
        )
    )
    if duplicate_visit_id:
        raise RuleError(
            "visit_already_recorded",
            f"The caregiver has a worked visit with this patient in the period: id={duplicate_visit_id}",
        )
