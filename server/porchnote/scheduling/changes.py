"""Adds, edits and cancels visits that the caller has validated and locked.

Changes to many visits lock in this order: patient, series, visits.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.records import apply_changes, get_record
from porchnote.evv.exceptions import refresh_evv_exceptions
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import create_notification, publish_change
from porchnote.patients.models import Patient
from porchnote.scheduling.schemas import CreateVisitRequest
from porchnote.scheduling.validation import require_active_patient
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit, VisitStatus
from porchnote.visits.tasks import build_task_item, merge_task_items
from porchnote.visits.transitions import require_visit_status, transition_visit


def add_visit(context: TenantContext, visit_id: UUID, values: CreateVisitRequest) -> Visit:
    visit = Visit(
        org_id=context.org_id,
        id=visit_id,
        status=VisitStatus.SCHEDULED,
        version=1,
        created_at=context.now,
        **values.model_dump(by_alias=False, exclude={"task_codes"}),
    )
    visit.set_tasks([build_task_item(code, visit.version) for code in values.task_codes])
    context.session.add(visit)
    record_audit_entry(context, AuditAction.VISIT_CREATED, visit)
    return visit


async def apply_visit_changes(context: TenantContext, visit: Visit, changes: dict[str, Any]) -> bool:
    """Apply `changes`, which holds column values and `task_codes`. Return whether anything differed."""
    previous_uid, previous_end = visit.caregiver_uid, visit.scheduled_end
    column_values = dict(changes)
    if "task_codes" in column_values:
        tasks = merge_task_items(visit.get_tasks(), column_values.pop("task_codes"), visit.version + 1)
        column_values["tasks"] = [task.model_dump(mode="json") for task in tasks]
    changed_fields = apply_changes(visit, column_values)
    if not changed_fields:
        return False

    visit.version += 1
    if visit.caregiver_uid != previous_uid:
        require_visit_status(visit, *NOT_STARTED_STATUSES)
        visit.previous_caregiver_uids = list(dict.fromkeys([*visit.previous_caregiver_uids, previous_uid]))
    if visit.status is VisitStatus.MISSED and visit.scheduled_end > context.now:
        await _restore_missed_visit(context, visit)
        changed_fields.append("status")
    elif visit.status is VisitStatus.IN_PROGRESS and visit.scheduled_end != previous_end:
        await refresh_evv_exceptions(context, visit)
    record_audit_entry(context, AuditAction.VISIT_UPDATED, visit, changed_fields)
    return True


async def apply_cancellation(context: TenantContext, visit: Visit, reason: str) -> None:
    was_missed = visit.status is VisitStatus.MISSED
    transition_visit(visit, VisitStatus.CANCELLED)
    visit.cancel_reason = reason
    visit.version += 1
    if was_missed:
        await refresh_evv_exceptions(context, visit)
    record_audit_entry(context, AuditAction.VISIT_CANCELLED, visit)


def notify_caregiver(
    context: TenantContext, uid: UUID, notification_type: NotificationType, visit: Visit
) -> None:
    """Refresh the apps that show `visit`, and alert `uid` unless they made the change."""
    publish_change(context, visit, uid)
    if uid != context.uid:
        create_notification(context, uid, notification_type, visit.id)


class ScheduleChange:
    """A change to many visits, about which each affected caregiver is notified once."""

    def __init__(self, context: TenantContext) -> None:
        self._context = context
        self._notified_uids: set[UUID] = set()

    def announce_visits(self, new_visits: Sequence[Visit]) -> None:
        for visit in new_visits:
            self._notify_once(visit.caregiver_uid, visit)

    async def edit_visit(self, visit: Visit, changes: dict[str, Any]) -> None:
        previous_uid = visit.caregiver_uid
        if await apply_visit_changes(self._context, visit, changes):
            publish_change(self._context, visit)
            self._notify_once(previous_uid, visit)
            self._notify_once(visit.caregiver_uid, visit)

    async def cancel_visit(self, visit: Visit, reason: str) -> None:
        await apply_cancellation(self._context, visit, reason)
        publish_change(self._context, visit)
        self._notify_once(visit.caregiver_uid, visit)

    async def drop_occurrence(self, visit: Visit, reason: str) -> None:
        """Cancel `visit` and release its date, which a later edit of its series can fill again."""
        await self.cancel_visit(visit, reason)
        visit.series_date = None

    def _notify_once(self, uid: UUID, visit: Visit) -> None:
        if uid not in self._notified_uids:
            self._notified_uids.add(uid)
            notify_caregiver(self._context, uid, NotificationType.SCHEDULE_CHANGED, visit)


async def _restore_missed_visit(context: TenantContext, visit: Visit) -> None:
    require_active_patient(await get_record(context, Patient, visit.patient_id))
    transition_visit(visit, VisitStatus.SCHEDULED)
    await refresh_evv_exceptions(context, visit)
