"""Pure date arithmetic for weekly recurrences."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from porchnote.core.limits import MAX_VISIT_DURATION

ONE_DAY = timedelta(days=1)
GENERATION_HORIZON = timedelta(weeks=8)


def list_occurrence_dates(weekdays: Sequence[int], first_date: date, last_date: date) -> list[date]:
    """Return the dates on the ISO `weekdays` from `first_date` to `last_date` inclusive."""
    dates = (first_date + timedelta(days=offset) for offset in range((last_date - first_date).days + 1))
    return [local_date for local_date in dates if local_date.isoweekday() in weekdays]


def clamp_date(local_date: date, end_date: date | None) -> date:
    return min(local_date, end_date or date.max)


def compute_occurrence_period(
    local_date: date, start_time: time, end_time: time, time_zone: str
) -> tuple[datetime, datetime]:
    """Return the start and end in UTC. Both keep their local time across a DST change, with two limits.

    A visit that a skipped hour would leave empty keeps its usual duration, and a repeated hour does not
    extend a visit past `MAX_VISIT_HOURS`.
    """
    local_start = datetime.combine(local_date, start_time, ZoneInfo(time_zone))
    local_end = datetime.combine(local_date, end_time, ZoneInfo(time_zone))
    if end_time <= start_time:
        local_end += ONE_DAY
    start, end = local_start.astimezone(UTC), local_end.astimezone(UTC)
    if end <= start:
        end = start + (local_end - local_start)
    return start, min(end, start + MAX_VISIT_DURATION)
