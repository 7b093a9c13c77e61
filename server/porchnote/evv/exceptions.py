"""Computes the reasons that a visit needs a manager's attention, and stores them on the visit."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from porchnote.core.context import TenantContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.core.records import get_record, lock_record
from porchnote.evv.models import EvvEvent, EvvExceptionCode
from porchnote.notifications.service import publish_change
from porchnote.organisations.locks import lock_member
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit, VisitStatus

MAX_CLOCK_SKEW = timedelta(minutes=5)
CLOCK_OUT_GRACE_PERIOD = timedelta(hours=2)

# The predicate of the partial index `ix_visits_open_exceptions`.
HAS_OPEN_EXCEPTION = ~Visit.exception_codes.contained_by(Visit.acknowledged_exception_codes)


def build_open_exception_filter(code: EvvExceptionCode) -> ColumnElement[bool]:
    """Return the condition that `code` is raised and not acknowledged."""
    return Visit.exception_codes.contains([code]) & ~Visit.acknowledged_exception_codes.contains([code])


def compute_evv_exceptions(
    visit: Visit, events: Sequence[EvvEvent], *, has_home_location: bool, has_overlap: bool, now: datetime
) -> list[str]:
    duration = (
        visit.actual_end - visit.actual_start if visit.actual_start and visit.actual_end else timedelta()
    )
    is_overdue = (
        visit.status is VisitStatus.IN_PROGRESS and now >= visit.scheduled_end + CLOCK_OUT_GRACE_PERIOD
    )
    is_raised = {
        EvvExceptionCode.CLOCK_SKEW: duration < timedelta(),
        EvvExceptionCode.MISSING_CLOCK_IN: visit.status is VisitStatus.MISSED,
        # A clock-out after more than `MAX_VISIT_HOURS` is recorded, but is not the real end of the visit.
        EvvExceptionCode.MISSING_CLOCK_OUT: is_overdue or duration > MAX_VISIT_DURATION,
        EvvExceptionCode.OVERLAPPING_VISIT: has_overlap,
        EvvExceptionCode.SYNC_CONFLICT: visit.has_sync_conflict,
    }
    event_codes = {
        code
        for event in events
        for code in compute_event_exceptions(event, has_home_location=has_home_location)
    }
    return [code for code in EvvExceptionCode if is_raised.get(code) or code in event_codes]


def compute_event_exceptions(event: EvvEvent, *, has_home_location: bool) -> list[str]:
    send_skew = timedelta(milliseconds=event.send_skew_ms or 0)
    clock_skew = max(abs(event.effective_time - event.device_time), abs(send_skew))
    is_raised = {
        EvvExceptionCode.OUTSIDE_GEOFENCE: event.outside_geofence,
        EvvExceptionCode.LOCATION_MISSING: event.lat is None,
        EvvExceptionCode.LOW_ACCURACY: (event.accuracy_m or 0) > event.geofence_meters,
        EvvExceptionCode.MOCK_LOCATION: event.is_mocked,
        EvvExceptionCode.HOME_LOCATION_UNSET: not has_home_location and event.distance_m is None,
        EvvExceptionCode.CLOCK_SKEW: clock_skew > MAX_CLOCK_SKEW,
    }
    return [code for code in is_raised if is_raised[code]]


def list_open_exceptions(visit: Visit) -> list[str]:
    return [code for code in visit.exception_codes if code not in visit.acknowledged_exception_codes]


def acknowledge_exceptions(visit: Visit, codes: Collection[str]) -> None:
    """Acknowledge those of `codes` that are open."""
    open_codes = [code for code in list_open_exceptions(visit) if code in codes]
    visit.acknowledged_exception_codes = [*visit.acknowledged_exception_codes, *open_codes]


def reopen_exceptions(visit: Visit, codes: Collection[str]) -> None:
    """Remove the acknowledgement of `codes`: it covers only the occurrences that preceded it."""
    visit.acknowledged_exception_codes = [
        code for code in visit.acknowledged_exception_codes if code not in codes
    ]


async def refresh_evv_exceptions(context: TenantContext, visit: Visit) -> None:
    """Store the exceptions of the locked `visit`, whose actual times have not changed."""
    has_overlap = bool(await find_overlapping_visit_ids(context, visit))
    await _store_exceptions(context, visit, has_overlap=has_overlap)


async def refresh_after_clock_out(context: TenantContext, visit: Visit, event: EvvEvent) -> None:
    patient = await get_record(context, Patient, visit.patient_id)
    reopen_exceptions(visit, compute_event_exceptions(event, has_home_location=patient.lat is not None))
    await refresh_after_time_change(context, visit, previous_overlap_ids=set())


async def refresh_after_time_change(
    context: TenantContext, visit: Visit, *, previous_overlap_ids: set[UUID]
) -> None:
    """Store the exceptions of the locked `visit`, and of the visits that it starts or stops overlapping."""
    await lock_member(context, visit.caregiver_uid)
    overlap_ids = await find_overlapping_visit_ids(context, visit)
    await _store_exceptions(context, visit, has_overlap=bool(overlap_ids))
    for other_visit_id in sorted(overlap_ids ^ previous_overlap_ids):
        other_visit = await lock_record(context, Visit, other_visit_id)
        if other_visit_id in overlap_ids:
            reopen_exceptions(visit, [EvvExceptionCode.OVERLAPPING_VISIT])
            reopen_exceptions(other_visit, [EvvExceptionCode.OVERLAPPING_VISIT])
        await refresh_evv_exceptions(context, other_visit)
        publish_change(context, other_visit)


async def find_overlapping_visit_ids(context: TenantContext, visit: Visit) -> set[UUID]:
    """Return the caregiver's other finished visits that share time with `visit` at another address."""
    if visit.actual_start is None or visit.actual_end is None or visit.actual_end <= visit.actual_start:
        return set()
    patient = await get_record(context, Patient, visit.patient_id)
    rows = await context.session.execute(
        select(Visit.id, Patient.address)
        .join(Patient, and_(Patient.org_id == Visit.org_id, Patient.id == Visit.patient_id))
        .where(
            Visit.caregiver_uid == visit.caregiver_uid,
            Visit.id != visit.id,
            Visit.actual_end > visit.actual_start,
            Visit.actual_start < visit.actual_end,
            Visit.actual_start < Visit.actual_end,
        )
    )
    return {other_visit_id for other_visit_id, address in rows if address.lower() != patient.address.lower()}


async def _store_exceptions(context: TenantContext, visit: Visit, *, has_overlap: bool) -> None:
    patient = await get_record(context, Patient, visit.patient_id)
    events = (await context.session.scalars(select(EvvEvent).where(EvvEvent.visit_id == visit.id))).all()
    codes = compute_evv_exceptions(
        visit, events, has_home_location=patient.lat is not None, has_overlap=has_overlap, now=context.now
    )
    visit.exception_codes = codes
    # A cleared exception loses its acknowledgement, so that it is open if it is raised again.
    reopen_exceptions(visit, set(visit.acknowledged_exception_codes) - set(codes))
