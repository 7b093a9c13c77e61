"""A manager's changes to one visit."""

from typing import Any
from uuid import UUID

from porchnote.core.context import TenantContext
from porchnote.notifications.models import NotificationType
from porchnote.scheduling.changes import add_visit, apply_cancellation, apply_visit_changes, notify_caregiver
from porchnote.scheduling.schemas import CancelVisitRequest, CreateVisitRequest, UpdateVisitRequest
from porchnote.scheduling.validation import (
    require_visit_version,
    validate_assignment,
    validate_assignment_changes,
    validate_visit_period,
)
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit, VisitStatus
from porchnote.visits.service import lock_visit
from porchnote.visits.transitions import require_visit_status

PATIENT_CHANGED_REASON = "Moved to another patient"


async def create_visit(context: TenantContext, visit_id: UUID, body: CreateVisitRequest) -> None:
    await validate_assignment(context, body)
    validate_visit_period(body.scheduled_start, body.scheduled_end, end_field="scheduledEnd")
    visit = add_visit(context, visit_id, body)
    notify_caregiver(context, visit.caregiver_uid, NotificationType.VISIT_ASSIGNED, visit)


async def update_visit(
    context: TenantContext, visit_id: UUID, body: UpdateVisitRequest, *, replacement_id: UUID
) -> None:
    """Edit the visit. A change of patient cancels it and creates the visit `replacement_id`."""
    visit = await lock_visit(context, visit_id)
    require_visit_version(visit, body.version)
    require_visit_status(visit, *NOT_STARTED_STATUSES, VisitStatus.IN_PROGRESS)
    changes = body.model_dump(by_alias=False, exclude_unset=True, exclude={"version"})
    if changes.get("patient_id", visit.patient_id) == visit.patient_id:
        await _edit_visit(context, visit, changes)
    else:
        await _replace_visit(context, visit, changes, replacement_id)


async def cancel_visit(context: TenantContext, visit_id: UUID, body: CancelVisitRequest) -> None:
    visit = await lock_visit(context, visit_id)
    require_visit_version(visit, body.version)
    await apply_cancellation(context, visit, body.reason)
    notify_caregiver(context, visit.caregiver_uid, NotificationType.VISIT_CANCELLED, visit)


async def get_updated_visit_id(context: TenantContext, visit_id: UUID, *, replacement_id: UUID) -> UUID:
    """Return `replacement_id` if `update_visit` created that visit, and otherwise `visit_id`."""
    replacement = await context.session.get(Visit, (context.org_id, replacement_id))
    return replacement_id if replacement else visit_id


async def _edit_visit(context: TenantContext, visit: Visit, changes: dict[str, Any]) -> None:
    await validate_assignment_changes(context, visit, changes)
    validate_visit_period(
        changes.get("scheduled_start", visit.scheduled_start),
        changes.get("scheduled_end", visit.scheduled_end),
        end_field="scheduledEnd",
    )
    previous_uid = visit.caregiver_uid
    is_changed = await apply_visit_changes(context, visit, changes)
    if visit.caregiver_uid != previous_uid:
        notify_caregiver(context, previous_uid, NotificationType.VISIT_UNASSIGNED, visit)
        notify_caregiver(context, visit.caregiver_uid, NotificationType.VISIT_ASSIGNED, visit)
    elif is_changed:
        notify_caregiver(context, visit.caregiver_uid, NotificationType.VISIT_CHANGED, visit)


async def _replace_visit(
    context: TenantContext, visit: Visit, changes: dict[str, Any], replacement_id: UUID
) -> None:
    """A new id keeps the operations that a phone has queued out of the other patient's record."""
    await cancel_visit(context, visit.id, CancelVisitRequest(reason=PATIENT_CHANGED_REASON))
    current_values = CreateVisitRequest(
        patient_id=visit.patient_id,
        caregiver_uid=visit.caregiver_uid,
        service_type_id=visit.service_type_id,
        scheduled_start=visit.scheduled_start,
        scheduled_end=visit.scheduled_end,
        task_codes=[task.code for task in visit.get_tasks()],
    )
    await create_visit(context, replacement_id, current_values.model_copy(update=changes))
