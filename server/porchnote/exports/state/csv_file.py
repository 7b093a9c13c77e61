"""One CSV row per visit: the six federal elements and the billing units."""

from collections.abc import AsyncIterator
from datetime import timedelta
from zoneinfo import ZoneInfo

from fastapi import Response

from porchnote.core.context import TenantContext
from porchnote.core.csv_files import CsvRow, build_csv_download
from porchnote.evv.models import EvvEventType
from porchnote.exports.agency_settings import get_export_settings
from porchnote.exports.state.history import record_exported_visits
from porchnote.exports.state.models import StateExport
from porchnote.exports.state.queries import AnyRow, VisitRecord, stream_visits
from porchnote.exports.state.selection import VisitCondition
from porchnote.organisations.models import UnitRounding

UNIT_MINUTES = 15

_COLUMN_NAMES = (
    *("Visit ID", "Provider ID"),
    *("Service", "Procedure code", "Modifiers"),
    *("Recipient last name", "Recipient first name", "Medicaid ID", "Payer", "Program"),
    *("Worker last name", "Worker first name", "Worker ID"),
    *("Date", "Start", "End", "Minutes", "Units"),
    "Home address",
    *("Start location", "Start latitude", "Start longitude"),
    *("End location", "End latitude", "End longitude"),
    *("Manually edited", "Reasons", "Chart status", "Export status"),
)


def compute_billing_units(minute_count: int, rounding: UnitRounding) -> int:
    if rounding is UnitRounding.EIGHT_MINUTE_RULE:
        return (minute_count + 7) // UNIT_MINUTES
    return minute_count // UNIT_MINUTES


async def build_visit_csv_download(
    context: TenantContext, export: StateExport, condition: VisitCondition
) -> Response:
    provider_id = (await get_export_settings(context)).provider_id

    async def generate_row_batches() -> AsyncIterator[list[CsvRow]]:
        async for records in stream_visits(context, condition, export.file_format):
            await record_exported_visits(context, export, records, calls_by_visit_id={})
            yield [_build_row(record, provider_id, ZoneInfo(context.time_zone)) for record in records]

    file_name = f"visits-{export.start_date}-to-{export.end_date}.csv"
    return await build_csv_download(context, file_name, _COLUMN_NAMES, generate_row_batches())


def _build_row(record: VisitRecord, provider_id: str | None, time_zone: ZoneInfo) -> CsvRow:
    visit = record.visit
    # Whole seconds, so that the minutes follow from the times in the file.
    start, end = visit.actual_start.replace(microsecond=0), visit.actual_end.replace(microsecond=0)
    minute_count = (end - start) // timedelta(minutes=1)
    local_start, local_end = start.astimezone(time_zone), end.astimezone(time_zone)
    reasons = dict.fromkeys(change.state_code or change.reason_name for change in record.adjustments)
    return (
        *(str(visit.id), provider_id),
        *(visit.service_name, visit.procedure_code, " ".join(visit.modifiers)),
        *(visit.last_name, visit.first_name, visit.medicaid_id, visit.payer_id, visit.payer_program),
        *(visit.legal_last_name, visit.legal_first_name, visit.state_id),
        *(local_start.date().isoformat(), local_start.isoformat(), local_end.isoformat()),
        *(minute_count, compute_billing_units(minute_count, visit.unit_rounding)),
        visit.address,
        *_build_location_cells(record.events.get(EvvEventType.CLOCK_IN)),
        *_build_location_cells(record.events.get(EvvEventType.CLOCK_OUT)),
        "yes" if visit.is_manually_edited else "no",
        "; ".join(reasons),
        visit.status,
        _get_export_status(visit),
    )


def _build_location_cells(event: AnyRow | None) -> CsvRow:
    return (event.location_type, event.lat, event.lng) if event else (None, None, None)


def _get_export_status(visit: AnyRow) -> str:
    if visit.exported_revision is None:
        return "new"
    return "unchanged" if visit.exported_revision == visit.revision else "changed"
