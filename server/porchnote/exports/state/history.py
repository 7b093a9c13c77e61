"""Records each export, and the revision of each visit in it."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.models import JsonObject
from porchnote.exports.state.models import ExportedVisit, StateExport
from porchnote.exports.state.queries import VisitRecord
from porchnote.exports.state.schemas import CheckStateExportRequest, StateExportVisitCounts

_INSERT_EXPORTED_VISIT = insert(ExportedVisit)
# `calls` is not updated, so it keeps the value of the first export.
_UPSERT_EXPORTED_VISIT = _INSERT_EXPORTED_VISIT.on_conflict_do_update(
    constraint="pk_exported_visits",
    set_={name: _INSERT_EXPORTED_VISIT.excluded[name] for name in ("export_id", "revision")},
)


async def record_export(
    context: RequestContext, body: CheckStateExportRequest, visit_counts: StateExportVisitCounts
) -> StateExport:
    previous_sequence_id = await context.session.scalar(select(func.max(StateExport.sequence_id))) or 0
    export = StateExport(
        org_id=context.org_id,
        id=uuid4(),
        file_format=body.file_format,
        start_date=body.start_date,
        end_date=body.end_date,
        # A timestamp keeps rising even after the database is restored from a backup.
        sequence_id=max(previous_sequence_id + 1, int(f"{context.now:%Y%m%d%H%M%S}")),
        visit_count=visit_counts.ready,
        rejected_visit_count=visit_counts.rejected,
        author_uid=context.uid,
        created_at=context.now,
    )
    context.session.add(export)
    record_audit_entry(context, AuditAction.STATE_DATA_EXPORTED, export)
    await context.session.flush()
    return export


async def record_exported_visits(
    context: TenantContext,
    export: StateExport,
    records: list[VisitRecord],
    calls_by_visit_id: Mapping[UUID, list[JsonObject]],
) -> None:
    await context.session.execute(
        _UPSERT_EXPORTED_VISIT,
        [
            {
                "org_id": export.org_id,
                "id": record.visit.id,
                "file_format": export.file_format,
                "export_id": export.id,
                "revision": record.visit.revision,
                "calls": calls_by_visit_id.get(record.visit.id, []),
            }
            for record in records
        ],
    )
