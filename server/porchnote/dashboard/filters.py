"""Conditions that depend on the current time, and are therefore computed on read."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_

from porchnote.adjustments.models import IS_CONVERTED_NOTE
from porchnote.agency_tasks.models import AgencyTask, AgencyTaskStatus
from porchnote.charting.models import URGENT_NOTE_TYPES, Note
from porchnote.core.filters import build_status_filter
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.visits.models import Visit, VisitStatus

LATE_THRESHOLD = timedelta(minutes=15)
INCIDENT_PERIOD = timedelta(days=3)

CurrentTime = datetime | ColumnElement[datetime]


def build_late_visit_filter(now: CurrentTime) -> ColumnElement[bool]:
    """Match visits without a clock-in after `LATE_THRESHOLD`. Past its end, a visit is missed instead."""
    return and_(
        build_status_filter(Visit.status, VisitStatus.SCHEDULED),
        Visit.scheduled_start.between(now - MAX_VISIT_DURATION, now - LATE_THRESHOLD),
        Visit.scheduled_end >= now,
    )


def build_overdue_task_filter(now: CurrentTime) -> ColumnElement[bool]:
    return and_(build_status_filter(AgencyTask.status, AgencyTaskStatus.OPEN), AgencyTask.due_at < now)


def build_recent_incident_filter(now: CurrentTime) -> ColumnElement[bool]:
    """Match on `server_time`, so that a report which was queued offline for days still appears."""
    return and_(
        Note.type.in_(URGENT_NOTE_TYPES),
        Note.server_time >= now - INCIDENT_PERIOD,
        ~Note.is_entered_in_error,
        ~IS_CONVERTED_NOTE,
    )
