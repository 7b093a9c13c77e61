"""The sections that verify a visit: the six federal elements, clock events, exceptions and adjustments."""

from zoneinfo import ZoneInfo

from reportlab.platypus import Flowable

from porchnote.adjustments.models import MANUAL_EDIT_KINDS, AdjustmentKind
from porchnote.adjustments.schemas import VisitAdjustmentResponse
from porchnote.chart_pdf.formatting import (
    NOT_RECORDED,
    format_date,
    format_duration,
    format_enum,
    format_instant,
    format_period,
    join_parts,
)
from porchnote.chart_pdf.layout import build_field, build_grid, build_section, build_table
from porchnote.chart_pdf.schemas import DocumentHeader, VisitRecord
from porchnote.chart_pdf.text import STRONG, build_paragraph
from porchnote.evv.models import EvvEventType, EvvExceptionCode, LocationType
from porchnote.evv.schemas import EvvEventResponse
from porchnote.visits.schemas import VisitResponse

_EVENT_LABELS = {EvvEventType.CLOCK_IN: "Clock-in", EvvEventType.CLOCK_OUT: "Clock-out"}

_EXCEPTION_LABELS = {
    EvvExceptionCode.OUTSIDE_GEOFENCE: "Clock event away from the home",
    EvvExceptionCode.LOCATION_MISSING: "Clock event without a location",
    EvvExceptionCode.LOW_ACCURACY: "Imprecise location",
    EvvExceptionCode.MOCK_LOCATION: "Simulated location",
    EvvExceptionCode.HOME_LOCATION_UNSET: "Home location not set",
    EvvExceptionCode.CLOCK_SKEW: "Phone clock wrong",
    EvvExceptionCode.MISSING_CLOCK_IN: "No clock-in",
    EvvExceptionCode.MISSING_CLOCK_OUT: "No clock-out",
    EvvExceptionCode.OVERLAPPING_VISIT: "Overlaps a visit at another address",
    EvvExceptionCode.SYNC_CONFLICT: "Entries from a phone arrived after the visit had changed",
}

_ADJUSTMENT_LABELS = {
    AdjustmentKind.CORRECTION: "Corrected by the office",
    AdjustmentKind.MANUAL_CLOCK_OUT: "Clock-out entered by the office",
    AdjustmentKind.PAPER_VISIT: "Entered from paper",
    AdjustmentKind.CONFLICT_CONVERSION: "Recorded from a conflict note",
    AdjustmentKind.CHART_CLOSURE: "Chart closed by the office",
    AdjustmentKind.ADDENDUM: "Note added after approval",
    AdjustmentKind.MISSED_REASON: "Reason for the missed visit",
    AdjustmentKind.ACKNOWLEDGEMENT: "Exception acknowledged",
}


def build_patient_field(label: str, header: DocumentHeader) -> list[Flowable]:
    medicaid_text = header.medicaid_id and f"Medicaid ID {header.medicaid_id}"
    return build_field(
        label, header.patient_name, join_parts(f"Born {format_date(header.dob)}", medicaid_text)
    )


def build_elements_section(
    record: VisitRecord, header: DocumentHeader, time_zone: ZoneInfo
) -> list[Flowable]:
    visit = record.visit
    service_codes = " ".join([record.procedure_code, *record.modifiers])
    service_date = format_date(record.start.astimezone(time_zone))
    schedule = f"Scheduled for\n{format_period(visit.scheduled_start, visit.scheduled_end, time_zone)}"
    grid = build_grid(
        [
            [
                build_field("1. Type of service", visit.service_type_name, service_codes),
                build_patient_field("2. Person receiving the service", header),
                build_field("3. Date of service", service_date, schedule),
            ],
            [
                _build_location_field("4. Location of service", visit, header.address),
                _build_worker_field("5. Person providing the service", record),
                _build_times_field("6. Start and end time", visit, time_zone),
            ],
        ]
    )
    return build_section("Electronic visit verification", [grid])


def _build_location_field(label: str, visit: VisitResponse, address: str) -> list[Flowable]:
    location_types = dict.fromkeys(event.location_type for event in visit.evv_events)
    value = ", then ".join(location_types).capitalize() or "Not recorded by a phone"
    is_home_only = list(location_types) == [LocationType.HOME]
    return build_field(label, value, f"{'Address' if is_home_only else 'Home address'} on file: {address}")


def _build_worker_field(label: str, record: VisitRecord) -> list[Flowable]:
    display_name = record.visit.caregiver_name
    name = record.worker_legal_name or display_name
    detail = join_parts(
        f"Charts as {display_name}" if name != display_name else None,
        record.worker_state_id and f"State ID {record.worker_state_id}",
    )
    return build_field(label, name, detail)


def _build_times_field(label: str, visit: VisitResponse, time_zone: ZoneInfo) -> list[Flowable]:
    if visit.actual_start is None or visit.actual_end is None:
        return build_field(label, NOT_RECORDED)
    is_edited = any(adjustment.kind in MANUAL_EDIT_KINDS for adjustment in visit.adjustments)
    detail = join_parts(
        format_duration(visit.actual_end - visit.actual_start),
        "Manually edited; see Adjustments" if is_edited else None,
    )
    return build_field(label, format_period(visit.actual_start, visit.actual_end, time_zone), detail)


def build_clock_event_section(visit: VisitResponse, time_zone: ZoneInfo) -> list[Flowable]:
    rows = [
        (
            _EVENT_LABELS[event.type],
            format_instant(event.effective_time, time_zone),
            format_enum(event.location_type),
            _describe_position(event),
        )
        for event in visit.evv_events
    ]
    columns = {"Event": 0.13, "Time": 0.28, "Place": 0.13, "Phone position": 0.46}
    return build_section("Original clock events", build_table(columns, rows))


def _describe_position(event: EvvEventResponse) -> str:
    if event.lat is None:
        return f"No location: {event.location_missing_reason}"
    accuracy = "" if event.accuracy_m is None else f" (±{event.accuracy_m:,.0f} m)"
    side = "outside" if event.outside_geofence else "inside"
    distance = (
        None
        if event.distance_m is None
        else f"{event.distance_m:,.0f} m from home, {side} the {event.geofence_meters:,} m limit"
    )
    return join_parts(f"{event.lat:.5f}, {event.lng:.5f}{accuracy}", distance)


def build_exception_section(visit: VisitResponse) -> list[Flowable]:
    rows = [
        (_EXCEPTION_LABELS[exception.code], "Acknowledged" if exception.is_acknowledged else "Open")
        for exception in visit.evv_exceptions
    ]
    return build_section("Exceptions", build_table({"Exception": 0.8, "Status": 0.2}, rows))


def build_adjustment_section(visit: VisitResponse, time_zone: ZoneInfo) -> list[Flowable]:
    rows = [
        (
            [
                build_paragraph(_ADJUSTMENT_LABELS[adjustment.kind], STRONG),
                build_paragraph(_describe_changes(adjustment, time_zone)),
            ],
            [build_paragraph(adjustment.reason_name, STRONG), build_paragraph(adjustment.memo)],
            join_parts(adjustment.author_name, format_instant(adjustment.created_at, time_zone)),
        )
        for adjustment in visit.adjustments
    ]
    return build_section(
        "Adjustments", build_table({"Change": 0.36, "Reason": 0.36, "Attested by": 0.28}, rows)
    )


def _describe_changes(adjustment: VisitAdjustmentResponse, time_zone: ZoneInfo) -> str:
    lines = [
        f"{label}: {format_instant(new, time_zone)}\n(was: {format_instant(previous, time_zone)})"
        for label, previous, new in (
            ("Start", adjustment.previous_start, adjustment.new_start),
            ("End", adjustment.previous_end, adjustment.new_end),
        )
        if new != previous
    ]
    if adjustment.new_service_type_name != adjustment.previous_service_type_name:
        lines.append(
            f"Service: {adjustment.new_service_type_name}\n(was: {adjustment.previous_service_type_name})"
        )
    lines += [f"Acknowledged: {_EXCEPTION_LABELS[code]}" for code in adjustment.acknowledged_exception_codes]
    return join_parts(*lines)
