"""Conversions between instants and calendar dates in an organisation's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(local_date: date, time_zone: str) -> datetime:
    """Return the first instant of `local_date` in UTC, so that subtraction gives elapsed time."""
    return datetime.combine(local_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_end(local_date: date, time_zone: str) -> datetime:
    """Return the exclusive end of `local_date`, which is the start of the next date."""
    return get_day_start(local_date + timedelta(days=1), time_zone)
