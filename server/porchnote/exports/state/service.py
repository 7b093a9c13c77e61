"""Runs a state export."""

from fastapi import Response
from sqlalchemy import func, select

from porchnote.core.context import RequestContext
from porchnote.core.errors import ConflictError, RuleError
from porchnote.exports.state.csv_file import build_visit_csv_download
from porchnote.exports.state.history import record_export
from porchnote.exports.state.models import StateExportFormat
from porchnote.exports.state.plan import plan_export
from porchnote.exports.state.sandata_file import build_sandata_download
from porchnote.exports.state.schemas import CreateStateExportRequest
from porchnote.organisations.tenancy import set_current_org_id


async def export_state_data(context: RequestContext, body: CreateStateExportRequest) -> Response:
    await _begin_snapshot_transaction(context)
    plan = await plan_export(context, body)
    if plan.visit_counts.rejected > body.max_rejected_visit_count:
        raise RuleError(
            "export_has_rejected_visits",
            f"Rejected visit count={plan.visit_counts.rejected} exceeds maxRejectedVisitCount",
        )
    if plan.visit_counts.ready == 0:
        raise RuleError("export_has_no_visits", "No visit in the range is ready")

    export = await record_export(context, body, plan.visit_counts)
    if body.file_format is StateExportFormat.SANDATA:
        return await build_sandata_download(context, export, plan.is_ready)
    return await build_visit_csv_download(context, export, plan.is_ready)


async def _begin_snapshot_transaction(context: RequestContext) -> None:
    """Restart the transaction as REPEATABLE READ, so that the file holds exactly the rows that were checked.

    The rollback also releases the idempotency key: a repeated request is a new, audited export.
    """
    await context.session.rollback()
    await context.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    lock_key = func.hashtextextended(f"state_export:{context.org_id}", 0)
    if not await context.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise ConflictError("export_in_progress", "Another state export of the organisation is running")
    await set_current_org_id(context.session, context.org_id)
