"""The audit log as a CSV file."""

from collections.abc import AsyncIterator
from datetime import UTC
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import Response
from sqlalchemy import Row, Select

from porchnote.audit.filters import AuditFilter
from porchnote.audit.models import AuditAction, AuditEntry
from porchnote.audit.queries import build_audit_statement
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.csv_files import CsvRow, build_csv_download
from porchnote.core.downloads import stream_row_batches
from porchnote.core.errors import FieldError
from porchnote.core.local_time import get_local_date
from porchnote.organisations.models import Organisation

# About 50 MB. The phone holds a download in memory.
MAX_ENTRY_COUNT = 200_000

_COLUMN_NAMES = (
    "Time (UTC)",
    "Time (agency)",
    "User",
    "Action",
    "Record type",
    "Record name",
    "Patient",
    "Changed fields",
    "Device",
    "User ID",
    "Record ID",
    "Patient ID",
    "Entry ID",
)


async def export_audit_log(context: TenantContext, audit_filter: AuditFilter) -> Response:
    """Return every entry that matches `audit_filter`, newest first."""
    statement = await build_audit_statement(context, audit_filter)
    if await context.session.scalar(
        statement.with_only_columns(AuditEntry.id).offset(MAX_ENTRY_COUNT).limit(1)
    ):
        message = f"Filter matches too many entries: limit={MAX_ENTRY_COUNT}"
        raise FieldError("from", "audit_export_limit", message, MAX_ENTRY_COUNT)
    response = await build_csv_download(
        context,
        f"audit-log-{get_local_date(context.now, context.time_zone)}.csv",
        _COLUMN_NAMES,
        _generate_row_batches(context, statement.order_by(AuditEntry.at.desc(), AuditEntry.id.desc())),
    )
    organisation = await context.session.get_one(Organisation, context.org_id)
    record_audit_entry(context, AuditAction.AUDIT_LOG_EXPORTED, organisation)
    return response


async def _generate_row_batches(
    context: TenantContext, statement: Select[*tuple[Any, ...]]
) -> AsyncIterator[list[CsvRow]]:
    time_zone = ZoneInfo(context.time_zone)
    async for entries in stream_row_batches(context.session, statement):
        yield [_build_row(entry, time_zone) for entry in entries]


def _build_row(entry: Row[*tuple[Any, ...]], time_zone: ZoneInfo) -> CsvRow:
    record_ids = (entry.uid, entry.entity_id, entry.patient_id, entry.id)
    return (
        f"{entry.at.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}",
        f"{entry.at.astimezone(time_zone):%Y-%m-%d %H:%M:%S}",
        entry.user_name,
        entry.action,
        entry.entity,
        entry.entity_name,
        entry.patient_name,
        " ".join(entry.changed_fields),
        entry.device,
        *(str(record_id) if record_id else None for record_id in record_ids),
    )
