"""Loads the worked time of any number of caregivers with a fixed number of statements."""

import asyncio
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    func,
    select,
)

from porchnote.core.context import TenantContext
from porchnote.core.filters import build_uid_filter
from porchnote.organisations.models import Membership, Organisation
from porchnote.organisations.workweek import get_workweek_start_date
from porchnote.patients.models import Patient
from porchnote.timesheets.calculation import (
    MINUTE,
    Interval,
    PayPeriod,
    Totals,
    compute_totals,
    merge_intervals,
)
from porchnote.timesheets.filters import filter_worked_visits
from porchnote.timesheets.models import TravelConfirmation, TravelStatus
from porchnote.timesheets.travel_gaps import (
    UNCONFIRMED_STATUSES,
    ConfirmedTravel,
    TravelGap,
    VisitIdPair,
    WorkedVisit,
    find_travel_gaps,
)
from porchnote.visits.models import Visit

# Exceeds the longest gap that can cross midnight, so that both of its visits are loaded.
VISIT_MARGIN = timedelta(hours=2)
# An outdated confirmation has the times from before the adjustment.
CONFIRMATION_MARGIN = timedelta(days=1)

# The key is a caregiver's uid and the first date of a workweek.
WeeklyTotals = dict[tuple[UUID, date], Totals]


@dataclass(frozen=True)
class WorkedTime:
    """One caregiver's time. The intervals are disjoint and can extend beyond the period."""

    visit_intervals: list[Interval]
    travel_gaps: list[TravelGap]

    @property
    def travel_intervals(self) -> list[Interval]:
        return [
            Interval(gap.start, gap.start + gap.minutes * MINUTE)
            for gap in self.travel_gaps
            if gap.status is TravelStatus.CONFIRMED
        ]

    @property
    def unconfirmed_gaps(self) -> list[TravelGap]:
        return [gap for gap in self.travel_gaps if gap.status in UNCONFIRMED_STATUSES]

    def compute_totals(self, week: PayPeriod) -> Totals:
        return compute_totals(week, self.visit_intervals, self.travel_intervals)


async def get_pay_period(context: TenantContext, local_date: date, week_count: int = 1) -> PayPeriod:
    """Return `week_count` workweeks, starting with the one that contains `local_date`."""
    organisation = await context.session.get_one(Organisation, context.org_id)
    return PayPeriod(
        first_date=get_workweek_start_date(local_date, organisation.workweek_start_weekday),
        week_count=week_count,
        time_zone=organisation.time_zone,
        overtime_threshold_minutes=organisation.overtime_threshold_hours * 60,
    )


def compute_weekly_totals(period: PayPeriod, worked_times: dict[UUID, WorkedTime]) -> WeeklyTotals:
    """Leave out the weeks without paid time."""
    return {
        (uid, week.first_date): totals
        for uid, worked_time in worked_times.items()
        for week in period.weeks
        if any(totals := worked_time.compute_totals(week))
    }


async def list_member_uids(context: TenantContext) -> list[UUID]:
    """Include deactivated members, whose work is still paid."""
    uids = await context.session.scalars(select(Membership.uid).where(Membership.org_id == context.org_id))
    return list(filter(None, uids))


async def load_worked_time(
    context: TenantContext, period: PayPeriod, uids: Sequence[UUID]
) -> dict[UUID, WorkedTime]:
    visit_statement = (
        select(
            Visit.caregiver_uid, Visit.actual_start, Visit.actual_end, Visit.id, func.lower(Patient.address)
        )
        .join(Patient)
        .where(build_uid_filter(Visit.caregiver_uid, uids))
    )
    visit_rows = await context.session.execute(
        filter_worked_visits(visit_statement, period.start - VISIT_MARGIN, period.end + VISIT_MARGIN)
    )
    confirmation_rows = await context.session.execute(
        select(
            TravelConfirmation.caregiver_uid,
            TravelConfirmation.from_visit_id,
            TravelConfirmation.to_visit_id,
            TravelConfirmation.gap_start,
            TravelConfirmation.gap_end,
            TravelConfirmation.minutes,
        )
        .where(
            build_uid_filter(TravelConfirmation.caregiver_uid, uids),
            TravelConfirmation.gap_start.between(
                period.start - CONFIRMATION_MARGIN, period.end + CONFIRMATION_MARGIN
            ),
        )
        .order_by(TravelConfirmation.sequence)
    )
    # A whole agency's rows would block the event loop.
    return await asyncio.to_thread(_group_worked_time, period, uids, visit_rows, confirmation_rows)


def _group_worked_time(
    period: PayPeriod,
    uids: Sequence[UUID],
    visit_rows: Iterable[Sequence[Any]],
    confirmation_rows: Iterable[Sequence[Any]],
) -> dict[UUID, WorkedTime]:
    visits: dict[UUID, list[WorkedVisit]] = defaultdict(list)
    for uid, *values in visit_rows:
        visits[uid].append(WorkedVisit(*values))
    confirmations: dict[UUID, dict[VisitIdPair, ConfirmedTravel]] = defaultdict(dict)
    for uid, from_visit_id, to_visit_id, *values in confirmation_rows:
        confirmations[uid][from_visit_id, to_visit_id] = ConfirmedTravel(*values)
    return {
        uid: WorkedTime(
            visit_intervals=merge_intervals(Interval(visit.start, visit.end) for visit in visits[uid]),
            travel_gaps=[
                gap
                for gap in find_travel_gaps(visits[uid], confirmations[uid], period.time_zone)
                if period.overlaps_interval(gap.start, gap.end)
            ],
        )
        for uid in uids
    }
