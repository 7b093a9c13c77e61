"""Clock-in and clock-out."""

from datetime import datetime, timedelta
from uuid import uuid4

from porchnote.audit.models import AuditAction
from porchnote.audit.service import build_audit_entry, record_audit_entry
from porchnote.charting.submissions import check_chart_complete, submit_caregiver_chart
from porchnote.core.context import RequestContext
from porchnote.core.errors import RuleError
from porchnote.core.records import get_record
from porchnote.evv.exceptions import compute_evv_exceptions, refresh_after_clock_out
from porchnote.evv.models import EvvEvent
from porchnote.evv.rules import compute_distance_m, get_clock_in_window_state
from porchnote.evv.schemas import EvvEventRequest
from porchnote.evv.statements import HomeLocation, save_clock_in
from porchnote.patients.models import Patient
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit, VisitStatus
from porchnote.visits.transitions import require_visit_status, transition_visit


async def record_clock_in(
    context: RequestContext,
    visit: Visit,
    body: EvvEventRequest,
    *,
    home: HomeLocation,
    device_sent_at: datetime | None,
) -> None:
    event = build_evv_event(context, visit, home, body, device_sent_at)
    require_visit_status(visit, *NOT_STARTED_STATUSES)
    window_state = get_clock_in_window_state(visit.scheduled_start, visit.scheduled_end, event.effective_time)
    if window_state != "open":
        raise RuleError(
            f"clock_in_{window_state}",
            f"Clock-in is outside the visit's window: effectiveTime={event.effective_time.isoformat()}",
        )
    transition_visit(visit, VisitStatus.IN_PROGRESS)
    visit.actual_start = event.effective_time
    visit.exception_codes = compute_evv_exceptions(
        visit, [event], has_home_location=home.lat is not None, has_overlap=False, now=context.now
    )
    await save_clock_in(
        context.session, visit, event, build_audit_entry(context, AuditAction.CLOCKED_IN, visit)
    )


async def record_clock_out(
    context: RequestContext, visit: Visit, body: EvvEventRequest, *, device_sent_at: datetime | None
) -> None:
    require_visit_status(visit, VisitStatus.IN_PROGRESS)
    await check_chart_complete(context, visit, body.visit_version)
    patient = await get_record(context, Patient, visit.patient_id)
    event = build_evv_event(context, visit, patient, body, device_sent_at)
    visit.actual_end = event.effective_time
    context.session.add(event)
    record_audit_entry(context, AuditAction.CLOCKED_OUT, visit)
    await submit_caregiver_chart(context, visit)
    await refresh_after_clock_out(context, visit, event)


def build_evv_event(
    context: RequestContext,
    visit: Visit,
    home: HomeLocation | Patient,
    body: EvvEventRequest,
    device_sent_at: datetime | None,
) -> EvvEvent:
    distance_m = None
    if body.lat is not None and body.lng is not None and home.lat is not None and home.lng is not None:
        distance_m = compute_distance_m(body.lat, body.lng, home.lat, home.lng)
    return EvvEvent(
        org_id=context.org_id,
        id=uuid4(),
        visit_id=visit.id,
        uid=context.uid,
        type=body.type,
        device_time=body.device_time,
        effective_time=body.effective_time,
        server_time=context.now,
        send_skew_ms=(context.now - device_sent_at) // timedelta(milliseconds=1) if device_sent_at else None,
        lat=body.lat,
        lng=body.lng,
        accuracy_m=body.accuracy_m,
        distance_m=distance_m,
        geofence_meters=context.geofence_meters,
        outside_geofence=distance_m is not None and distance_m > context.geofence_meters,
        location_missing_reason=body.location_missing_reason,
        location_type=body.location_type,
        is_mocked=body.is_mocked,
    )
