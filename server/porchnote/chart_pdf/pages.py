"""The content of the pages: the visit index of a date range, and each visit's chart."""

from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable, Spacer

from porchnote.adjustments.models import AdjustmentKind
from porchnote.chart_pdf import care_sections, verification_sections
from porchnote.chart_pdf.formatting import (
    format_count,
    format_date,
    format_period,
    format_status,
    format_time,
    join_parts,
)
from porchnote.chart_pdf.layout import build_field, build_grid, build_section, build_table
from porchnote.chart_pdf.review_section import build_review_section
from porchnote.chart_pdf.schemas import ChartDocument, DateRange, DocumentHeader, VisitRecord
from porchnote.chart_pdf.text import CAPTION, NOTICE, TITLE, build_paragraph
from porchnote.charting.schemas import ChartContent
from porchnote.visits.models import VisitStatus
from porchnote.visits.schemas import VisitResponse


def build_index_pages(document: ChartDocument, date_range: DateRange) -> list[Flowable]:
    header, time_zone = document.header, document.time_zone
    visits = [record.visit for record in document.records]
    chart_count = sum(record.content is not None for record in document.records)
    fields = [
        verification_sections.build_patient_field("Patient", header),
        build_field("Address on file", header.address),
        build_field(
            "Period",
            f"{format_date(date_range.start)} to {format_date(date_range.end)}",
            f"{format_count(len(visits), 'visit')}, {format_count(chart_count, 'chart')}",
        ),
    ]
    rows = [
        (
            _describe_times(visit, time_zone),
            visit.caregiver_name,
            visit.service_type_name,
            _describe_outcome(visit),
        )
        for visit in visits
    ]
    columns = {"Date and time": 0.32, "Caregiver": 0.22, "Service": 0.18, "Status": 0.28}
    return [
        build_paragraph("Patient visit record", TITLE),
        build_paragraph(_describe_agency(header)),
        Spacer(0, 12),
        build_grid([fields]),
        *build_section("Visits", build_table(columns, rows)),
    ]


def build_chart_pages(document: ChartDocument, record: VisitRecord, content: ChartContent) -> list[Flowable]:
    visit, time_zone = record.visit, document.time_zone
    submission = record.submissions[-1]
    reference = (
        f"{format_status(visit.status)} · Submission {submission.number} · Visit {visit.id}\n"
        f"SHA-256 of the submission: {submission.content_sha256}"
    )
    return [
        build_paragraph(f"Visit chart, {format_date(record.start.astimezone(time_zone))}", TITLE),
        build_paragraph(_describe_agency(document.header)),
        build_paragraph(reference, CAPTION),
        *_build_notice(visit.status, is_incomplete=submission.is_incomplete),
        *verification_sections.build_elements_section(record, document.header, time_zone),
        *verification_sections.build_clock_event_section(visit, time_zone),
        *verification_sections.build_exception_section(visit),
        *verification_sections.build_adjustment_section(visit, time_zone),
        *care_sections.build_task_section(content),
        *care_sections.build_diagnosis_section(content),
        *care_sections.build_medication_section(content),
        *care_sections.build_note_section(visit, content, document),
        *care_sections.build_signature_section(visit, content, time_zone),
        *care_sections.build_unsigned_note_section(visit, content, document),
        *build_review_section(record, time_zone),
    ]


def _build_notice(status: VisitStatus, *, is_incomplete: bool) -> list[Flowable]:
    text = join_parts(
        None if status is VisitStatus.APPROVED else f"Not approved: {format_status(status).lower()}.",
        "Submitted incomplete: tasks or signatures may be missing." if is_incomplete else None,
    )
    return [build_paragraph(text, NOTICE)] if text else []


def _describe_agency(header: DocumentHeader) -> str:
    provider_text = header.provider_id and f"Provider ID {header.provider_id}"
    return join_parts(header.agency_name, provider_text, header.office_phone, separator=" · ")


def _describe_times(visit: VisitResponse, time_zone: ZoneInfo) -> str:
    if visit.actual_start is None:
        scheduled_date = format_date(visit.scheduled_start.astimezone(time_zone))
        scheduled_period = format_period(visit.scheduled_start, visit.scheduled_end, time_zone)
        return f"{scheduled_date} (scheduled)\n{scheduled_period}"
    service_date = format_date(visit.actual_start.astimezone(time_zone))
    if visit.actual_end is None:
        return f"{service_date}\nFrom {format_time(visit.actual_start, time_zone)}"
    return f"{service_date}\n{format_period(visit.actual_start, visit.actual_end, time_zone)}"


def _describe_outcome(visit: VisitResponse) -> str:
    if visit.submission_count > 0:
        return format_status(visit.status)
    missed_reasons = [
        f"{adjustment.reason_name}: {adjustment.memo}"
        for adjustment in visit.adjustments
        if adjustment.kind is AdjustmentKind.MISSED_REASON
    ]
    return join_parts(f"{format_status(visit.status)}, no chart", visit.cancel_reason, *missed_reasons)
