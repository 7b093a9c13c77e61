"""Checks, audits and renders a chart PDF."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import IO
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Response
from sqlalchemy import func, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.chart_pdf.document import render_document
from porchnote.chart_pdf.queries import build_range_filter, get_document_header, list_visit_records
from porchnote.chart_pdf.schemas import ChartDocument, ChartPdfSummaryResponse, DateRange, VisitRecord
from porchnote.charting.models import Photo
from porchnote.core.context import RequestContext
from porchnote.core.downloads import MediaType, build_file_download
from porchnote.core.errors import FieldError, RuleError
from porchnote.core.local_time import get_local_date
from porchnote.core.records import get_record
from porchnote.patients.models import Patient
from porchnote.photos.storage import get_photo_path
from porchnote.visits.models import Visit, VisitStatus

# ReportLab holds a document in memory until it is saved, so these limits bound a process's memory.
MAX_VISIT_COUNT = 200
MAX_PHOTO_COUNT = 100

# One thread, because documents share the font objects and ReportLab's font subsetting is not thread-safe.
_RENDERER_POOL = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf-renderer")


async def get_range_summary(
    context: RequestContext, patient_id: UUID, date_range: DateRange
) -> ChartPdfSummaryResponse:
    await get_record(context, Patient, patient_id)
    if date_range.end < date_range.start:
        raise FieldError("to", "date_range_reversed", "Parameter to is before parameter from")
    has_chart = Visit.submission_count > 0
    statement = select(
        func.count(),
        func.count().filter(has_chart),
        func.count().filter(has_chart, Visit.status != VisitStatus.APPROVED),
    ).where(build_range_filter(patient_id, date_range, context.time_zone))
    visit_count, chart_count, unapproved_chart_count = (await context.session.execute(statement)).one()
    return ChartPdfSummaryResponse(
        visit_count=visit_count,
        chart_count=chart_count,
        unapproved_chart_count=unapproved_chart_count,
        max_visit_count=MAX_VISIT_COUNT,
    )


async def export_visit_chart(context: RequestContext, visit_id: UUID, *, includes_photos: bool) -> Response:
    visit = await get_record(context, Visit, visit_id)
    if visit.submission_count == 0:
        raise RuleError("chart_not_submitted", f'Visit has no submission: status="{visit.status}"')
    record_audit_entry(context, AuditAction.CHART_EXPORTED, visit)
    records = await list_visit_records(context, Visit.id == visit_id)
    service_date = get_local_date(records[0].start, context.time_zone)
    return await _build_pdf_download(
        context, f"chart-{service_date}.pdf", records, date_range=None, includes_photos=includes_photos
    )


async def export_patient_charts(
    context: RequestContext, patient_id: UUID, date_range: DateRange, *, includes_photos: bool
) -> Response:
    summary = await get_range_summary(context, patient_id, date_range)
    if summary.visit_count > MAX_VISIT_COUNT:
        message = f"Range has visit_count={summary.visit_count}: limit={MAX_VISIT_COUNT}"
        raise FieldError("to", "chart_pdf_visit_limit", message, MAX_VISIT_COUNT)
    records = await list_visit_records(context, build_range_filter(patient_id, date_range, context.time_zone))
    if not records:
        raise RuleError("chart_pdf_empty", "Range has no started, missed or cancelled visit")
    record_audit_entry(context, AuditAction.CHART_EXPORTED, await get_record(context, Patient, patient_id))
    file_name = f"charts-{date_range.start}-to-{date_range.end}.pdf"
    return await _build_pdf_download(
        context, file_name, records, date_range=date_range, includes_photos=includes_photos
    )


async def _build_pdf_download(
    context: RequestContext,
    file_name: str,
    records: list[VisitRecord],
    *,
    date_range: DateRange | None,
    includes_photos: bool,
) -> Response:
    document = ChartDocument(
        header=await get_document_header(context, records[0].visit.patient_id),
        records=records,
        date_range=date_range,
        photo_paths=await _read_photo_paths(context, records) if includes_photos else {},
        time_zone=ZoneInfo(context.time_zone),
        exported_at=context.now,
    )

    async def write_document(file: IO[bytes]) -> None:
        await asyncio.get_running_loop().run_in_executor(_RENDERER_POOL, render_document, document, file)

    return await build_file_download(context, file_name, MediaType.PDF, write_document)


async def _read_photo_paths(context: RequestContext, records: list[VisitRecord]) -> dict[UUID, Path]:
    """Audit the read of each uploaded photo in the notes of `records`, and return its file's path by id."""
    photo_ids = {photo_id for record in records for note in record.visit.notes for photo_id in note.photo_ids}
    photo_ids &= {photo_id for record in records for photo_id in record.visit.uploaded_photo_ids}
    if len(photo_ids) > MAX_PHOTO_COUNT:
        message = f"Charts have photo_count={len(photo_ids)}: limit={MAX_PHOTO_COUNT}"
        raise FieldError("includesPhotos", "chart_pdf_photo_limit", message, MAX_PHOTO_COUNT)
    for photo in await context.session.scalars(select(Photo).where(Photo.id.in_(photo_ids))):
        record_audit_entry(context, AuditAction.PHOTO_VIEWED, photo)
    return {photo_id: get_photo_path(context.settings, context.org_id, photo_id) for photo_id in photo_ids}
