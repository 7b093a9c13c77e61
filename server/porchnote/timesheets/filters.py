"""SQL conditions that select the visits of a pay period."""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    and_,
    func,
    text,
    union_all,
)

from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.timesheets.calculation import (
    PayPeriod,
)
from porchnote.visits.models import INVALID_DURATION_CONDITION, Visit, VisitStatus


def filter_worked_visits(
    statement: Select[*tuple[Any, ...]], start: datetime, end: datetime
) -> CompoundSelect[*tuple[Any, ...]]:
    """Restrict `statement` to the finished visits that overlap the time from `start` to `end`.

    The first branch bounds `actual_end` on both sides, so its cost is independent of later history. The
    second finds the visits that this bound excludes, through `ix_visits_invalid_duration`.
    """
    overlapping = statement.where(Visit.actual_start < end, Visit.actual_end > start)
    return union_all(
        overlapping.where(Visit.actual_end <= end + MAX_VISIT_DURATION),
        overlapping.where(Visit.actual_end > end + MAX_VISIT_DURATION, text(INVALID_DURATION_CONDITION)),
    )


def build_open_visit_filter(period: PayPeriod) -> ColumnElement[bool]:
    """Return the condition that a visit has no clock-out yet and can have time in `period`."""
    return and_(
        Visit.status == VisitStatus.IN_PROGRESS,
        Visit.actual_start < period.end,
        func.greatest(Visit.actual_start, Visit.scheduled_end) > period.start,
    )
