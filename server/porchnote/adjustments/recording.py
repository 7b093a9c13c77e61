"""Records an adjustment of a visit, with its audit entry, exceptions and notification."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from porchnote.adjustments.models import MANUAL_EDIT_KINDS, AdjustmentKind, ReasonCategory, VisitAdjustment
from porchnote.adjustments.reason_codes import get_usable_reason_code
from porchnote.adjustments.schemas import AttestedRequest
from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext
from porchnote.evv.exceptions import (
    find_overlapping_visit_ids,
    list_open_exceptions,
    refresh_after_time_change,
)
from porchnote.notifications.models import NotificationType
from porchnote.notifications.service import create_notification, publish_change
from porchnote.visits.models import Visit


@asynccontextmanager
async def record_adjustment(
    context: RequestContext,
    visit: Visit,
    kind: AdjustmentKind,
    body: AttestedRequest,
    *,
    adjustment_id: UUID,
    note_id: UUID | None = None,
) -> AsyncIterator[None]:
    """Store the values of the locked `visit` before and after the `async with` block that changes it."""
    category = ReasonCategory.MISSED_VISIT if kind is AdjustmentKind.MISSED_REASON else ReasonCategory.EDIT
    reason_code = await get_usable_reason_code(context, body.reason_code_id, category)
    previous_overlap_ids = await find_overlapping_visit_ids(context, visit)
    previous_open_codes = list_open_exceptions(visit)
    adjustment = VisitAdjustment(
        org_id=context.org_id,
        id=adjustment_id,
        visit_id=visit.id,
        kind=kind,
        reason_code_id=reason_code.id,
        reason_name=reason_code.name,
        reason_default_key=reason_code.default_key,
        memo=body.memo,
        is_attested=body.is_attested,
        previous_start=visit.actual_start,
        previous_end=visit.actual_end,
        previous_service_type_id=visit.service_type_id,
        note_id=note_id,
        author_uid=context.uid,
        created_at=context.now,
    )

    yield

    await refresh_after_time_change(context, visit, previous_overlap_ids=previous_overlap_ids)
    if kind in MANUAL_EDIT_KINDS:
        visit.is_manually_edited = True
    adjustment.new_start = visit.actual_start
    adjustment.new_end = visit.actual_end
    adjustment.new_service_type_id = visit.service_type_id
    adjustment.acknowledged_exception_codes = [
        code for code in previous_open_codes if code in visit.acknowledged_exception_codes
    ]
    context.session.add(adjustment)
    _report_adjustment(context, visit, adjustment)


def _report_adjustment(context: RequestContext, visit: Visit, adjustment: VisitAdjustment) -> None:
    is_changed = {
        "actualStart": adjustment.previous_start != adjustment.new_start,
        "actualEnd": adjustment.previous_end != adjustment.new_end,
        "serviceTypeId": adjustment.previous_service_type_id != adjustment.new_service_type_id,
    }
    changed_fields = [name for name in is_changed if is_changed[name]]
    record_audit_entry(context, AuditAction.VISIT_ADJUSTED, visit, changed_fields)
    publish_change(context, visit, visit.caregiver_uid)
    if is_changed["actualStart"] or is_changed["actualEnd"]:
        create_notification(context, visit.caregiver_uid, NotificationType.TIME_ADJUSTED, visit.id)
