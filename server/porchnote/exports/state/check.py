"""The report that a manager reads before an export."""

from itertools import dropwhile
from uuid import UUID

from sqlalchemy import column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB

from porchnote.auth.models import select_display_name
from porchnote.core.context import TenantContext
from porchnote.core.pagination import PageRequest
from porchnote.core.projection import select_fields
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION
from porchnote.exports.agency_settings import get_export_settings
from porchnote.exports.state.models import StateExport, StateExportFormat
from porchnote.exports.state.plan import plan_export
from porchnote.exports.state.schemas import (
    CheckStateExportRequest,
    RejectedRecord,
    StateExportCheckResponse,
    StateExportResponse,
    StateExportSummary,
)
from porchnote.exports.state.selection import (
    IS_PRIVATE_PAY,
    REPORTED_TASK_RESULTS,
    VisitCondition,
    build_range_condition,
)
from porchnote.organisations.members import list_active_admins
from porchnote.visits.models import Visit, VisitStatus
from porchnote.visits.tasks import TaskCode


async def check_state_export(
    context: TenantContext, body: CheckStateExportRequest, page: PageRequest
) -> StateExportCheckResponse:
    """Return the summary, and one page of the rejected records."""
    plan = await plan_export(context, body)
    is_sandata = body.file_format is StateExportFormat.SANDATA
    records = _list_records_after(plan.rejected_records, page.cursor)
    return StateExportCheckResponse(
        items=records[: page.limit],
        next_cursor=str(records[page.limit - 1].id) if len(records) > page.limit else None,
        summary=StateExportSummary(
            visit_counts=plan.visit_counts,
            rejected_record_count=len(plan.rejected_records),
            other_date_visit_count=plan.other_date_visit_count,
            missed_visit_count=await _count_unexplained_missed_visits(context, body),
            unmapped_task_codes=await _list_unmapped_task_codes(context, plan.is_ready) if is_sandata else [],
            admin_names=sorted(admin.display_name for admin in await list_active_admins(context)),
            last_export=await _get_last_export(context, body.file_format),
        ),
    )


def _list_records_after(records: list[RejectedRecord], cursor: UUID | None) -> list[RejectedRecord]:
    if cursor is None:
        return records
    return list(dropwhile(lambda record: record.id != cursor, records))[1:]


async def _count_unexplained_missed_visits(context: TenantContext, body: CheckStateExportRequest) -> int:
    """Such a visit may have been worked without a clock-in."""
    result = await context.session.execute(
        select(func.count()).where(
            build_range_condition(context, body, Visit.scheduled_start),
            Visit.status == VisitStatus.MISSED,
            HAS_OPEN_EXCEPTION,
            ~IS_PRIVATE_PAY,
        )
    )
    return result.scalar_one()


async def _list_unmapped_task_codes(context: TenantContext, condition: VisitCondition) -> list[TaskCode]:
    tasks = func.jsonb_array_elements(Visit.tasks).table_valued(column("value", JSONB))
    charted_codes = await context.session.scalars(
        select(tasks.c.value["code"].astext)
        .distinct()
        .select_from(Visit)
        .join(tasks, true())
        .where(condition, tasks.c.value["result"].astext.in_(REPORTED_TASK_RESULTS))
    )
    unmapped_codes = set(charted_codes) - set((await get_export_settings(context)).task_state_codes)
    return [code for code in TaskCode if code in unmapped_codes]


async def _get_last_export(
    context: TenantContext, file_format: StateExportFormat
) -> StateExportResponse | None:
    result = await context.session.execute(
        select_fields(
            StateExportResponse, StateExport, author_name=select_display_name(StateExport.author_uid)
        )
        .where(StateExport.file_format == file_format)
        .order_by(StateExport.sequence_id.desc())
        .limit(1)
    )
    row = result.first()
    return StateExportResponse.model_validate(row) if row else None
