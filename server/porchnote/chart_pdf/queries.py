"""Reads what a chart PDF shows."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, cast, func, select

from porchnote.auth.models import User, select_display_name
from porchnote.chart_pdf.schemas import DateRange, DocumentHeader, VisitRecord
from porchnote.charting.models import ChartSubmission
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.downloads import stream_row_batches
from porchnote.core.local_time import get_day_end, get_day_start
from porchnote.core.projection import build_json_array, build_json_object, select_fields
from porchnote.exports.models import ExportSettings, WorkerProfile
from porchnote.organisations.models import Organisation, ServiceType
from porchnote.patients.models import Patient
from porchnote.qa.models import QaDecision
from porchnote.qa.review_schemas import QaDecisionResponse, SubmissionSummaryResponse
from porchnote.visits.documents import VISIT_DOCUMENT
from porchnote.visits.models import Visit, VisitStatus

# Each row holds a whole chart, and is parsed on the event loop.
_RECORD_BATCH_SIZE = 20

_VISIT_START = func.coalesce(Visit.actual_start, Visit.scheduled_start)

_LATEST_CONTENT = select(ChartSubmission.content).where(
    ChartSubmission.visit_id == Visit.id, ChartSubmission.number == Visit.submission_count
)
_SUBMISSIONS = (
    select(
        build_json_object(
            SubmissionSummaryResponse,
            ChartSubmission,
            submitted_by_name=select_display_name(ChartSubmission.submitted_by),
        )
    )
    .where(ChartSubmission.visit_id == Visit.id)
    .order_by(ChartSubmission.number)
)
_DECISIONS = (
    select(
        build_json_object(
            QaDecisionResponse, QaDecision, reviewer_name=select_display_name(QaDecision.reviewer_uid)
        )
    )
    .where(QaDecision.visit_id == Visit.id)
    .order_by(QaDecision.submission_number)
)
_VISIT_RECORD = build_json_object(
    VisitRecord,
    ServiceType,
    visit=VISIT_DOCUMENT,
    content=_LATEST_CONTENT.scalar_subquery(),
    submissions=build_json_array(_SUBMISSIONS),
    decisions=build_json_array(_DECISIONS),
    worker_legal_name=WorkerProfile.legal_first_name + " " + WorkerProfile.legal_last_name,
    worker_state_id=WorkerProfile.state_id,
)
# One statement, so that a visit's status, snapshot and history belong to the same moment.
_SELECT_VISIT_RECORDS = (
    select(cast(_VISIT_RECORD, Text))
    .select_from(Visit)
    .join(ServiceType, ServiceType.id == Visit.service_type_id)
    .outerjoin(WorkerProfile, WorkerProfile.id == Visit.caregiver_uid)
    .order_by(_VISIT_START, Visit.id)
)


def build_range_filter(patient_id: UUID, date_range: DateRange, time_zone: str) -> ColumnElement[bool]:
    """Select the visits that start in `date_range`, except those that are still only scheduled."""
    start = get_day_start(date_range.start, time_zone)
    end = get_day_end(date_range.end, time_zone)
    return and_(
        Visit.patient_id == patient_id,
        Visit.status != VisitStatus.SCHEDULED,
        start <= _VISIT_START,
        end > _VISIT_START,
    )


async def list_visit_records(context: TenantContext, visit_filter: ColumnElement[bool]) -> list[VisitRecord]:
    statement = _SELECT_VISIT_RECORDS.where(visit_filter)
    return [
        VisitRecord.model_validate_json(record_json)
        async for rows in stream_row_batches(context.session, statement, _RECORD_BATCH_SIZE)
        for (record_json,) in rows
    ]


async def get_document_header(context: RequestContext, patient_id: UUID) -> DocumentHeader:
    statement = (
        select_fields(
            DocumentHeader,
            Patient,
            agency_name=Organisation.name,
            office_phone=Organisation.office_phone,
            provider_id=select(ExportSettings.provider_id).scalar_subquery(),
            patient_name=Patient.name,
            exported_by_name=select(User.display_name).where(User.uid == context.uid).scalar_subquery(),
        )
        .join_from(Patient, Organisation, Organisation.id == Patient.org_id)
        .where(Patient.id == patient_id)
    )
    return DocumentHeader.model_validate((await context.session.execute(statement)).one())
