"""Finds the gaps between a caregiver's visits that can be paid as travel."""

from collections.abc import Iterable, Iterator, Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from porchnote.core.local_time import get_local_date
from porchnote.timesheets.calculation import round_to_minutes
from porchnote.timesheets.models import TravelStatus

MAX_PROPOSED_TRAVEL_MINUTES = 60


UNCONFIRMED_STATUSES = (TravelStatus.PROPOSED, TravelStatus.OUTDATED)


class WorkedVisit(NamedTuple):
    start: datetime
    end: datetime
    id: UUID
    address: str


class ConfirmedTravel(NamedTuple):
    gap_start: datetime
    gap_end: datetime
    minutes: int


class TravelGap(NamedTuple):
    """`minutes` is paid if `status` is `confirmed`, and is a proposal otherwise."""

    from_visit_id: UUID
    to_visit_id: UUID
    start: datetime
    end: datetime
    gap_minutes: int
    status: TravelStatus
    minutes: int


VisitIdPair = tuple[UUID, UUID]


def find_travel_gaps(
    visits: Iterable[WorkedVisit], confirmations: Mapping[VisitIdPair, ConfirmedTravel], time_zone: str
) -> list[TravelGap]:
    gaps = []
    for origin, destination in _pair_consecutive_visits(visits):
        start, end = origin.end, destination.start
        gap_minutes = round_to_minutes(end - start)
        confirmation = confirmations.get((origin.id, destination.id))
        # A confirmation outlasts a later change of a patient's address.
        has_moved = confirmation is not None or origin.address != destination.address
        is_same_workday = gap_minutes <= MAX_PROPOSED_TRAVEL_MINUTES or (
            get_local_date(start, time_zone) == get_local_date(end, time_zone)
        )
        if gap_minutes > 0 and has_moved and is_same_workday:
            status, minutes = _classify_gap(start, end, gap_minutes, confirmation)
            gaps.append(TravelGap(origin.id, destination.id, start, end, gap_minutes, status, minutes))
    return gaps


def _pair_consecutive_visits(visits: Iterable[WorkedVisit]) -> Iterator[tuple[WorkedVisit, WorkedVisit]]:
    """Yield the visits before and after each interval in which no visit is in progress."""
    origin: WorkedVisit | None = None
    for visit in sorted(visit for visit in visits if visit.start < visit.end):
        if origin and origin.end < visit.start:
            yield origin, visit
        if origin is None or visit.end > origin.end:
            origin = visit


def _classify_gap(
    start: datetime, end: datetime, gap_minutes: int, confirmation: ConfirmedTravel | None
) -> tuple[TravelStatus, int]:
    is_proposable = gap_minutes <= MAX_PROPOSED_TRAVEL_MINUTES
    if confirmation is None:
        return (TravelStatus.PROPOSED, gap_minutes) if is_proposable else (TravelStatus.NOT_PROPOSED, 0)
    if (confirmation.gap_start, confirmation.gap_end) == (start, end):
        return TravelStatus.CONFIRMED, confirmation.minutes
    was_whole_gap = confirmation.minutes == round_to_minutes(confirmation.gap_end - confirmation.gap_start)
    if was_whole_gap and is_proposable:
        return TravelStatus.OUTDATED, gap_minutes
    return TravelStatus.OUTDATED, min(confirmation.minutes, gap_minutes)
