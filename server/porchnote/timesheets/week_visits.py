"""Lists the visits behind one timesheet."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select, union_all

from porchnote.adjustments.documents import VISIT_ADJUSTMENTS
from porchnote.adjustments.schemas import VisitAdjustmentResponse
from porchnote.core.context import RequestContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.organisations.models import ServiceType
from porchnote.patients.access import build_patient_access_filter
from porchnote.patients.models import Patient
from porchnote.timesheets.calculation import Interval, PayPeriod, count_minutes
from porchnote.timesheets.filters import build_open_visit_filter, filter_worked_visits
from porchnote.timesheets.schemas import TimesheetVisit
from porchnote.visits.models import Visit


async def list_week_visits(context: RequestContext, uid: UUID, week: PayPeriod) -> list[TimesheetVisit]:
    """Return the visits with time in `week`, the open ones, and those that an adjustment moved out of it."""
    visit_ids = select(Visit.id).where(Visit.caregiver_uid == uid, Visit.actual_start.is_not(None))
    candidate_ids = union_all(
        filter_worked_visits(visit_ids, week.start, week.end),
        visit_ids.where(build_open_visit_filter(week)),
        visit_ids.where(
            Visit.scheduled_start.between(week.start - MAX_VISIT_DURATION, week.end + MAX_VISIT_DURATION)
        ),
    )
    result = await context.session.execute(
        select(
            Visit.id,
            Visit.actual_start,
            Visit.actual_end,
            case((build_patient_access_filter(context, Patient.id), Patient.name)).label("patient_name"),
            ServiceType.name.label("service_type_name"),
            VISIT_ADJUSTMENTS.label("adjustments"),
            build_open_visit_filter(week).label("is_open"),
        )
        .select_from(Visit)
        .join(Patient)
        .join(ServiceType)
        .where(Visit.id.in_(candidate_ids))
        .order_by(Visit.actual_start, Visit.id)
    )
    rows = result.all()
    intervals = {
        row.id: Interval(row.actual_start, max(row.actual_start, row.actual_end or row.actual_start))
        for row in rows
    }

    visits = []
    for row in rows:
        start, end = intervals[row.id]
        adjustments = _list_time_adjustments(row.adjustments)
        periods = [(start, end), *((item.previous_start, item.previous_end) for item in adjustments)]
        if row.is_open or any(_is_in_week(week, *period) for period in periods):
            visits.append(
                TimesheetVisit(
                    id=row.id,
                    patient_name=row.patient_name,
                    service_type_name=row.service_type_name,
                    actual_start=row.actual_start,
                    actual_end=row.actual_end,
                    adjustments=adjustments,
                    minutes=count_minutes([intervals[row.id]], week.start, week.end),
                    is_partly_outside_week=start < week.start or end > week.end,
                    has_overlap=_has_overlap(intervals, row.id),
                )
            )
    return visits


def _is_in_week(week: PayPeriod, start: datetime | None, end: datetime | None) -> bool:
    if start is None:
        return False
    return week.start <= start < week.end or week.overlaps_interval(start, end or start)


def _has_overlap(intervals: dict[UUID, Interval], visit_id: UUID) -> bool:
    other_intervals = (interval for other_id, interval in intervals.items() if other_id != visit_id)
    return count_minutes(other_intervals, *intervals[visit_id]) > 0


def _list_time_adjustments(documents: list[object]) -> list[VisitAdjustmentResponse]:
    return [
        adjustment
        for adjustment in map(VisitAdjustmentResponse.model_validate, documents)
        if (adjustment.previous_start, adjustment.previous_end) != (adjustment.new_start, adjustment.new_end)
    ]
