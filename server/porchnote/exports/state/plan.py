"""Sorts the visits of a range into those that an export holds and those that it leaves out."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, or_, select, true

from porchnote.adjustments.models import VisitAdjustment
from porchnote.core.context import TenantContext
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION
from porchnote.exports.state.models import ExportedVisit
from porchnote.exports.state.rejections import list_rejected_records
from porchnote.exports.state.schemas import (
    CheckStateExportRequest,
    RejectedRecord,
    RejectedRecordType,
    RejectionCode,
    StateExportVisitCounts,
)
from porchnote.exports.state.selection import (
    IS_PRIVATE_PAY,
    REPORTED_ADJUSTMENT_KINDS,
    VISIT_REVISION,
    VisitCondition,
    build_exported_visit_join,
    build_range_condition,
    list_other_date_visit_ids,
    select_ids,
)
from porchnote.visits.models import Visit

_CODES_THAT_REJECT_EVERY_VISIT = {RejectionCode.PROVIDER_ID_MISSING, RejectionCode.TIME_ZONE_UNSUPPORTED}


@dataclass(frozen=True)
class ExportPlan:
    is_ready: VisitCondition
    rejected_records: list[RejectedRecord]
    visit_counts: StateExportVisitCounts
    other_date_visit_count: int


async def plan_export(context: TenantContext, body: CheckStateExportRequest) -> ExportPlan:
    is_selected = build_range_condition(context, body)
    other_date_visit_ids = await list_other_date_visit_ids(context, body)
    if body.includes_changed_visits and other_date_visit_ids:
        # Unlike an OR of the two conditions, the union lets PostgreSQL use an index for each.
        range_visit_ids = select(Visit.id).where(is_selected).correlate(None)
        is_selected = Visit.id.in_(range_visit_ids.union_all(select_ids(other_date_visit_ids)))

    is_in_progress = Visit.actual_end.is_(None) & (Visit.scheduled_end > context.now)
    is_reportable = ~IS_PRIVATE_PAY & ~is_in_progress
    rejected_records = await list_rejected_records(context, is_selected & is_reportable, body.file_format)
    is_rejected = _build_rejection_condition(rejected_records)
    is_ready = is_reportable & ~is_rejected

    count_conditions = {
        "ready": is_ready,
        "rejected": is_reportable & is_rejected,
        "private_pay": IS_PRIVATE_PAY,
        "in_progress": ~IS_PRIVATE_PAY & is_in_progress,
        "open_exception": HAS_OPEN_EXCEPTION & is_ready,
        "exported": ExportedVisit.id.is_not(None) & is_ready,
        "changed": (ExportedVisit.revision != VISIT_REVISION) & is_ready,
    }
    counts = await context.session.execute(
        select(*(func.count().filter(condition).label(name) for name, condition in count_conditions.items()))
        .select_from(Visit)
        .outerjoin(ExportedVisit, build_exported_visit_join(body.file_format))
        .where(is_selected)
    )
    return ExportPlan(
        is_ready=is_selected & is_ready,
        rejected_records=rejected_records,
        visit_counts=StateExportVisitCounts.model_validate(counts.one()),
        other_date_visit_count=len(other_date_visit_ids),
    )


def _build_rejection_condition(records: list[RejectedRecord]) -> VisitCondition:
    """Return the condition that a visit is one of `records`, or depends on one."""
    if any(_CODES_THAT_REJECT_EVERY_VISIT.intersection(record.codes) for record in records):
        return true()

    def select_record_ids(record_type: RejectedRecordType) -> Select[UUID]:
        return select_ids(record.id for record in records if record.type is record_type)

    unmapped_reason_visit_ids = select(VisitAdjustment.visit_id).where(
        VisitAdjustment.reason_code_id.in_(select_record_ids(RejectedRecordType.REASON_CODE)),
        VisitAdjustment.kind.in_(REPORTED_ADJUSTMENT_KINDS),
    )
    return or_(
        Visit.id.in_(select_record_ids(RejectedRecordType.VISIT)),
        Visit.patient_id.in_(select_record_ids(RejectedRecordType.PATIENT)),
        Visit.caregiver_uid.in_(select_record_ids(RejectedRecordType.WORKER)),
        Visit.id.in_(unmapped_reason_visit_ids),
    )
