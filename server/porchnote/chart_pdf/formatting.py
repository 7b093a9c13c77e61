"""Values as a chart PDF prints them, in US English."""

from datetime import date, datetime, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from porchnote.visits.models import VisitStatus

NOT_RECORDED = "Not recorded"

_STATUS_LABELS = {VisitStatus.SUBMITTED: "Awaiting review", VisitStatus.RETURNED: "Returned for correction"}


def format_enum(value: StrEnum) -> str:
    return value.replace("_", " ").capitalize()


def format_status(status: VisitStatus) -> str:
    return _STATUS_LABELS.get(status, format_enum(status))


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_time(instant: datetime, time_zone: ZoneInfo) -> str:
    """The zone's abbreviation tells apart the two occurrences of an hour that a DST change repeats."""
    return f"{instant.astimezone(time_zone):%I:%M %p %Z}".removeprefix("0")


def format_instant(instant: datetime | None, time_zone: ZoneInfo) -> str:
    if instant is None:
        return NOT_RECORDED
    return f"{format_date(instant.astimezone(time_zone))}, {format_time(instant, time_zone)}"


def format_period(start: datetime, end: datetime, time_zone: ZoneInfo) -> str:
    """Return both times. The date of `end` and the zone of `start` appear only where they differ."""
    local_start, local_end = start.astimezone(time_zone), end.astimezone(time_zone)
    start_text = format_time(start, time_zone).removesuffix(f" {local_end:%Z}")
    is_same_date = local_start.date() == local_end.date()
    end_text = format_time(end, time_zone) if is_same_date else format_instant(end, time_zone)
    return f"{start_text} to {end_text}"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(max(0, duration // timedelta(minutes=1)), 60)
    return f"{hours} h {minutes} min"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def join_parts(*parts: str | None, separator: str = "\n") -> str:
    """Join the parts that are neither None nor empty."""
    return separator.join(part for part in parts if part)
