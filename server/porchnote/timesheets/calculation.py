"""Turns worked intervals into the minutes of a workweek. Instants are UTC, so differences are elapsed."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from functools import cached_property
from itertools import pairwise
from typing import NamedTuple

from porchnote.core.local_time import get_day_end, get_day_start

DAYS_PER_WEEK = 7
MINUTE = timedelta(minutes=1)


class Interval(NamedTuple):
    start: datetime
    end: datetime


class Totals(NamedTuple):
    """`travel_minutes` is a part of the other two, not an addition to them."""

    regular_minutes: int = 0
    overtime_minutes: int = 0
    travel_minutes: int = 0


@dataclass(frozen=True)
class PayPeriod:
    """One or more consecutive workweeks, from local midnight to local midnight."""

    first_date: date
    week_count: int
    time_zone: str
    overtime_threshold_minutes: int

    @cached_property
    def dates(self) -> list[date]:
        return [self.first_date + timedelta(days=index) for index in range(self.week_count * DAYS_PER_WEEK)]

    @property
    def last_date(self) -> date:
        return self.dates[-1]

    @cached_property
    def start(self) -> datetime:
        return get_day_start(self.first_date, self.time_zone)

    @cached_property
    def end(self) -> datetime:
        return get_day_end(self.last_date, self.time_zone)

    @cached_property
    def weeks(self) -> list["PayPeriod"]:
        return [
            replace(self, first_date=first_date, week_count=1) for first_date in self.dates[::DAYS_PER_WEEK]
        ]

    def overlaps_interval(self, start: datetime, end: datetime) -> bool:
        return start < self.end and end > self.start


def round_to_minutes(duration: timedelta) -> int:
    """Round half a minute up."""
    return (duration + MINUTE / 2) // MINUTE


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return the union of `intervals` as disjoint intervals. A negative duration counts as zero."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        elif interval.start < interval.end:
            merged.append(interval)
    return merged


def count_minutes(intervals: Iterable[Interval], start: datetime, end: datetime) -> int:
    """Return the time of the disjoint `intervals` between `start` and `end`, rounded once."""
    durations = (
        min(interval.end, end) - max(interval.start, start)
        for interval in intervals
        if interval.start < end and interval.end > start
    )
    return round_to_minutes(sum(durations, timedelta()))


def count_daily_minutes(intervals: Sequence[Interval], week: PayPeriod) -> list[int]:
    """Return the minutes of each date. Rounding the running total makes them add up to the week's."""
    boundaries = [*(get_day_start(local_date, week.time_zone) for local_date in week.dates), week.end]
    running_totals = [count_minutes(intervals, week.start, boundary) for boundary in boundaries]
    return [total - previous_total for previous_total, total in pairwise(running_totals)]


def compute_totals(
    week: PayPeriod, visit_intervals: Iterable[Interval], travel_intervals: Iterable[Interval]
) -> Totals:
    travel_minutes = count_minutes(travel_intervals, week.start, week.end)
    total_minutes = count_minutes(visit_intervals, week.start, week.end) + travel_minutes
    regular_minutes = min(total_minutes, week.overtime_threshold_minutes)
    return Totals(regular_minutes, total_minutes - regular_minutes, travel_minutes)


def compute_difference(totals: Totals, exported_totals: Totals) -> Totals | None:
    if totals == exported_totals:
        return None
    return Totals(*(value - exported for value, exported in zip(totals, exported_totals, strict=True)))
