"""Finds the visits of a pay period whose time is absent or cannot be right."""

from sqlalchemy import and_, func, literal, text, union_all

from porchnote.adjustments.models import IS_CONVERTED_NOTE
from porchnote.auth.models import select_display_name
from porchnote.charting.models import Note, RefusedOperation
from porchnote.core.context import RequestContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.core.projection import select_fields
from porchnote.evv.exceptions import HAS_OPEN_EXCEPTION, build_open_exception_filter
from porchnote.evv.models import EvvExceptionCode
from porchnote.patients.models import Patient
from porchnote.timesheets.calculation import PayPeriod
from porchnote.timesheets.filters import build_open_visit_filter
from porchnote.timesheets.schemas import PayrollVisitIssue, VisitIssueCode
from porchnote.visits.models import INVALID_DURATION_CONDITION, NOT_STARTED_STATUSES, Visit, VisitStatus


async def list_open_visits(context: RequestContext, period: PayPeriod) -> list[PayrollVisitIssue]:
    """A missed visit is open until it has a reason: its work may be on paper or on an offline phone."""
    conditions = {
        VisitIssueCode.NO_CLOCK_OUT: build_open_visit_filter(period),
        VisitIssueCode.NO_CLOCK_IN: and_(
            Visit.status.in_(NOT_STARTED_STATUSES),
            Visit.scheduled_start > period.start - MAX_VISIT_DURATION,
            Visit.scheduled_start < period.end,
            Visit.scheduled_end > period.start,
            Visit.scheduled_end < context.now,
            (Visit.status == VisitStatus.SCHEDULED)
            | build_open_exception_filter(EvvExceptionCode.MISSING_CLOCK_IN),
        ),
        VisitIssueCode.INVALID_DURATION: and_(
            text(INVALID_DURATION_CONDITION),
            Visit.actual_start < period.end,
            func.greatest(Visit.actual_start, Visit.actual_end) >= period.start,
            (Visit.actual_end < Visit.actual_start)
            | build_open_exception_filter(EvvExceptionCode.MISSING_CLOCK_OUT),
        ),
    }
    statements = [
        select_fields(
            PayrollVisitIssue,
            Visit,
            code=literal(code.value),
            visit_id=Visit.id,
            caregiver_name=select_display_name(Visit.caregiver_uid),
            patient_name=Patient.name,
            start=func.coalesce(Visit.actual_start, Visit.scheduled_start),
        )
        .join(Patient)
        .where(condition)
        for code, condition in conditions.items()
    ]
    rows = await context.session.execute(union_all(*statements).order_by("start", "visit_id"))
    return [PayrollVisitIssue.model_validate(row) for row in rows]


async def list_conflicts(context: RequestContext, period: PayPeriod) -> list[PayrollVisitIssue]:
    """Select unconverted conflict notes by the time of their work, because the visit may have been moved."""
    rows = await context.session.execute(
        select_fields(
            PayrollVisitIssue,
            Note,
            code=literal(VisitIssueCode.SYNC_CONFLICT.value),
            caregiver_uid=Note.author_uid,
            caregiver_name=select_display_name(Note.author_uid),
            patient_name=Patient.name,
            start=func.min(RefusedOperation.effective_time),
        )
        .join(RefusedOperation)
        .join(Visit, Visit.id == Note.visit_id)
        .join(Patient, Patient.id == Visit.patient_id)
        .where(
            HAS_OPEN_EXCEPTION,
            build_open_exception_filter(EvvExceptionCode.SYNC_CONFLICT),
            ~IS_CONVERTED_NOTE,
            RefusedOperation.effective_time.between(period.start, period.end),
        )
        .group_by(Note.org_id, Note.id, Patient.name)
        .order_by("start")
    )
    return [PayrollVisitIssue.model_validate(row) for row in rows]
