"""Computes the reasons that a visit needs a manager's attention, and stores them on the visit."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import and_, select

from porchnote.core.context import TenantContext
from porchnote.core.records import get_record, lock_record
from porchnote.evv.models import EvvEvent, EvvExceptionCode
from porchnote.organisations.models import Membership
from porchnote.patients.models import Patient
from porchnote.visits.models import Visit, VisitStatus

MAX_CLOCK_SKEW = timedelta(minutes=5)
CLOCK_OUT_GRACE_PERIOD = timedelta(hours=2)


def compute_evv_exceptions(
    visit: Visit, patient: Patient, events: Sequence[EvvEvent], *, has_overlap: bool, now: datetime
) -> list[str]:
    has_negative_duration = bool(
        visit.actual_start and visit.actual_end and visit.actual_end < visit.actual_start
    )
    is_raised = {
        EvvExceptionCode.OUTSIDE_GEOFENCE: any(event.outside_geofence for event in events),
        EvvExceptionCode.LOCATION_MISSING: any(event.lat is None for event in events),
        EvvExceptionCode.LOW_ACCURACY: any(
            (event.accuracy_m or 0) > event.geofence_meters for event in events
        ),
        EvvExceptionCode.MOCK_LOCATION: any(event.is_mocked for event in events),
        EvvExceptionCode.HOME_LOCATION_UNSET: (
            patient.lat is None and any(event.distance_m is None for event in events)
        ),
        EvvExceptionCode.CLOCK_SKEW: has_negative_duration or any(_has_clock_skew(event) for event in events),
        EvvExceptionCode.MISSING_CLOCK_IN: visit.status is VisitStatus.MISSED,
        EvvExceptionCode.MISSING_CLOCK_OUT: (
            visit.status is VisitStatus.IN_PROGRESS and now >= visit.scheduled_end + CLOCK_OUT_GRACE_PERIOD
        ),
        EvvExceptionCode.OVERLAPPING_VISIT: has_overlap,
        EvvExceptionCode.SYNC_CONFLICT: visit.has_sync_conflict,
    }
    return [code for code in EvvExceptionCode if is_raised[code]]


async def refresh_evv_exceptions(context: TenantContext, visit: Visit) -> None:
    """Store the exceptions of the locked `visit`, and flag the visits that it newly overlaps."""
    patient = await get_record(context, Patient, visit.patient_id)
    events = (await context.session.scalars(select(EvvEvent).where(EvvEvent.visit_id == visit.id))).all()
    overlapping_visits = await find_overlapping_visits(context, visit, patient)
    visit.exception_codes = compute_evv_exceptions(
        visit, patient, events, has_overlap=bool(overlapping_visits), now=context.now
    )
    for other_visit in overlapping_visits:
        if EvvExceptionCode.OVERLAPPING_VISIT not in other_visit.exception_codes:
            await refresh_evv_exceptions(context, await lock_record(context, Visit, other_visit.id))


async def find_overlapping_visits(context: TenantContext, visit: Visit, patient: Patient) -> list[Visit]:
    """Return the caregiver's other finished visits that share time with `visit` at another address."""
    if visit.actual_start is None or visit.actual_end is None:
        return []
    # The membership lock serialises a caregiver's concurrent clock-outs, so that the second sees the first.
    await context.session.execute(
        select(Membership.id)
        .where(Membership.org_id == context.org_id, Membership.uid == visit.caregiver_uid)
        .with_for_update(key_share=True)
    )
    rows = await context.session.execute(
        select(Visit, Patient.address)
        .join(Patient, and_(Patient.org_id == Visit.org_id, Patient.id == Visit.patient_id))
        .where(
            Visit.caregiver_uid == visit.caregiver_uid,
            Visit.id != visit.id,
            Visit.actual_end > visit.actual_start,
            Visit.actual_start < visit.actual_end,
        )
    )
    return [other_visit for other_visit, address in rows if address.lower() != patient.address.lower()]


def _has_clock_skew(event: EvvEvent) -> bool:
    send_skew = timedelta(milliseconds=event.send_skew_ms or 0)
    return max(abs(event.effective_time - event.device_time), abs(send_skew)) > MAX_CLOCK_SKEW
