"""A ZIP archive of JSON files. Each file is one array, the body of one request to Sandata."""

import asyncio
from collections.abc import AsyncIterator
from itertools import count
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi import Response
from pydantic_core import to_json

from porchnote.core.context import TenantContext
from porchnote.core.downloads import MediaType, build_file_download
from porchnote.core.models import JsonObject
from porchnote.exports.agency_settings import get_export_settings
from porchnote.exports.state.history import record_exported_visits
from porchnote.exports.state.models import StateExport
from porchnote.exports.state.queries import stream_patients, stream_visits, stream_workers
from porchnote.exports.state.sandata_records import build_client, build_employee, build_visit
from porchnote.exports.state.sandata_values import SANDATA_ZONES
from porchnote.exports.state.selection import VisitCondition

MAX_RECORDS_PER_FILE = 5000


async def build_sandata_download(
    context: TenantContext, export: StateExport, condition: VisitCondition
) -> Response:
    settings = await get_export_settings(context)
    common_fields = {
        "ProviderIdentification": {"ProviderQualifier": "MedicaidID", "ProviderID": settings.provider_id},
        "SequenceID": export.sequence_id,
    }

    async def write_archive(file: IO[bytes]) -> None:
        with ZipFile(file, "w", ZIP_DEFLATED) as archive:
            await _write_arrays(archive, "clients", common_fields, _generate_clients(context, condition))
            await _write_arrays(archive, "employees", common_fields, _generate_employees(context, condition))
            await _write_arrays(
                archive, "visits", common_fields, _generate_visits(context, export, condition)
            )

    file_name = f"sandata-{export.start_date}-to-{export.end_date}.zip"
    return await build_file_download(context, file_name, MediaType.ZIP, write_archive)


async def _write_arrays(
    archive: ZipFile, name_prefix: str, common_fields: JsonObject, records: AsyncIterator[JsonObject]
) -> None:
    """Write `records`, one to a line, to numbered files of 1 to `MAX_RECORDS_PER_FILE` records."""
    file_names = (f"{name_prefix}-{number:03d}.json" for number in count(1))
    lines: list[bytes] = []

    async def flush_lines() -> None:
        await asyncio.to_thread(archive.writestr, next(file_names), b"[\n%b\n]\n" % b",\n".join(lines))
        lines.clear()

    async for record in records:
        lines.append(to_json(common_fields | record))
        if len(lines) == MAX_RECORDS_PER_FILE:
            await flush_lines()
    if lines:
        await flush_lines()


async def _generate_clients(context: TenantContext, condition: VisitCondition) -> AsyncIterator[JsonObject]:
    """One person can have two patient records. The newer one describes the client."""
    exported_medicaid_ids = set()
    async for patients in stream_patients(context, condition):
        for patient in patients:
            if patient.medicaid_id not in exported_medicaid_ids:
                exported_medicaid_ids.add(patient.medicaid_id)
                yield build_client(patient, SANDATA_ZONES[context.time_zone])


async def _generate_employees(context: TenantContext, condition: VisitCondition) -> AsyncIterator[JsonObject]:
    async for workers in stream_workers(context, condition):
        for worker in workers:
            yield build_employee(worker)


async def _generate_visits(
    context: TenantContext, export: StateExport, condition: VisitCondition
) -> AsyncIterator[JsonObject]:
    settings = await get_export_settings(context)
    async for records in stream_visits(context, condition, export.file_format):
        calls_by_visit_id = {}
        for record in records:
            visit = build_visit(
                record,
                time_zone=SANDATA_ZONES[context.time_zone],
                sequence_id=export.sequence_id,
                task_state_codes=settings.task_state_codes,
            )
            calls_by_visit_id[record.visit.id] = visit["Calls"]
            yield visit
        await record_exported_visits(context, export, records, calls_by_visit_id)
