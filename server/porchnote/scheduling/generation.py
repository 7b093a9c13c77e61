"""Creates the visits of a locked series."""

from collections.abc import Sequence
from datetime import date
from uuid import uuid4

from porchnote.core.context import TenantContext
from porchnote.core.local_time import get_local_date
from porchnote.scheduling.changes import add_visit
from porchnote.scheduling.recurrence import (
    GENERATION_HORIZON,
    ONE_DAY,
    clamp_date,
    compute_occurrence_period,
    list_occurrence_dates,
)
from porchnote.scheduling.schemas import CreateVisitRequest, VisitAssignment
from porchnote.visits.models import Visit, VisitSeries


def get_horizon_date(context: TenantContext, first_date: date = date.min) -> date:
    """Return the last date to generate: `GENERATION_HORIZON` after today, or from a later `first_date`."""
    today = get_local_date(context.now, context.time_zone)
    return max(today + GENERATION_HORIZON, first_date + GENERATION_HORIZON - ONE_DAY)


def list_ungenerated_dates(context: TenantContext, series: VisitSeries, last_date: date) -> list[date]:
    """Return the occurrences up to `last_date` that have no visit yet. Past dates are never filled in."""
    first_date = max(series.generated_through + ONE_DAY, get_local_date(context.now, context.time_zone))
    return list_occurrence_dates(series.weekdays, first_date, clamp_date(last_date, series.end_date))


def extend_series(context: TenantContext, series: VisitSeries, last_date: date) -> list[Visit]:
    visits = add_series_visits(context, series, list_ungenerated_dates(context, series, last_date))
    series.generated_through = max(series.generated_through, clamp_date(last_date, series.end_date))
    return visits


def add_series_visits(context: TenantContext, series: VisitSeries, dates: Sequence[date]) -> list[Visit]:
    assignment = VisitAssignment.model_validate(series).model_dump(by_alias=False)
    visits = []
    for local_date in dates:
        start, end = compute_occurrence_period(
            local_date, series.start_time, series.end_time, context.time_zone
        )
        visit = add_visit(
            context, uuid4(), CreateVisitRequest(**assignment, scheduled_start=start, scheduled_end=end)
        )
        visit.series_id = series.id
        visit.series_date = local_date
        visits.append(visit)
    return visits
