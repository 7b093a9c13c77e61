"""The report that a manager reads before an export."""

from sqlalchemy import column, func, select, true
from sqlalchemy.dialects.postgresql import JSONB

from porchnote.auth.models import select_display_name
from porchnote.core.context import TenantContext
from porchnote.core.limits import MAX_PAGE_SIZE
from porchnote.core.projection import select_fields
from porchnote.exports.agency_settings import get_export_settings
from porchnote.exports.state.models import StateExport, StateExportFormat
from porchnote.exports.state.plan import plan_export
from porchnote.exports.state.schemas import (
    CheckStateExportRequest,
    StateExportCheckResponse,
    StateExportResponse,
    StateExportSummary,
)
from porchnote.exports.state.selection import REPORTED_TASK_RESULTS, VisitCondition
from porchnote.staff.queries import list_active_admins
from porchnote.visits.models import Visit
from porchnote.visits.tasks import TaskCode


async def check_state_export(
    context: TenantContext, body: CheckStateExportRequest, start_index: int
) -> StateExportCheckResponse:
    """Return the summary, and one page of the rejected records from `start_index`."""
    plan = await plan_export(context, body)
    is_sandata = body.file_format is StateExportFormat.SANDATA
    end_index = start_index + MAX_PAGE_SIZE
    return StateExportCheckResponse(
        items=plan.rejected_records[start_index:end_index],
        next_cursor=str(end_index) if end_index < len(plan.rejected_records) else None,
        summary=StateExportSummary(
            visit_counts=plan.visit_counts,
            rejected_record_count=len(plan.rejected_records),
            other_date_visit_count=plan.other_date_visit_count,
            unmapped_task_codes=await _list_unmapped_task_codes(context, plan.is_ready) if is_sandata else [],
            admin_names=sorted(admin.display_name for admin in await list_active_admins(context)),
            last_export=await _get_last_export(context, body.file_format),
        ),
    )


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
