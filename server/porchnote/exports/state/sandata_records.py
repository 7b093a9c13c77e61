"""Builds the client, employee and visit records of Sandata's generic alternate-EVV interface."""

from datetime import datetime
from uuid import UUID

from porchnote.core.models import JsonObject
from porchnote.evv.models import EvvEventType, LocationType
from porchnote.exports.state.queries import AnyRow, VisitRecord
from porchnote.exports.state.sandata_values import (
    format_address_part,
    format_instant,
    format_name,
    format_postal_code,
)
from porchnote.exports.state.selection import REPORTED_TASK_RESULTS
from porchnote.visits.tasks import TaskCode, TaskResult

_CLIENT_QUALIFIER = "ClientCustomID"
_EMPLOYEE_QUALIFIER = "EmployeeCustomID"
_MAX_LOGIN_LENGTH = 64


def build_client(patient: AnyRow, time_zone: str) -> JsonObject:
    address = {
        "ClientAddressType": "Home",
        "ClientAddressIsPrimary": True,
        "ClientAddressLine1": format_address_part(patient.address_line1),
        "ClientCity": format_address_part(patient.city),
        "ClientState": patient.state,
        "ClientZip": format_postal_code(patient.postal_code),
    }
    if patient.address_line2:
        address["ClientAddressLine2"] = format_address_part(patient.address_line2)
    return {
        "ClientQualifier": _CLIENT_QUALIFIER,
        "ClientIdentifier": patient.medicaid_id,
        "ClientCustomID": patient.medicaid_id,
        "ClientMedicaidID": patient.medicaid_id,
        "ClientFirstName": format_name(patient.first_name),
        "ClientLastName": format_name(patient.last_name),
        "ClientTimeZone": time_zone,
        "ClientAddress": [address],
    }


def build_employee(worker: AnyRow) -> JsonObject:
    return {
        "EmployeeQualifier": _EMPLOYEE_QUALIFIER,
        "EmployeeIdentifier": worker.state_id,
        "EmployeeOtherID": worker.uid.hex,
        "EmployeeFirstName": format_name(worker.legal_first_name),
        "EmployeeLastName": format_name(worker.legal_last_name),
    }


def build_visit(
    record: VisitRecord, *, time_zone: str, sequence_id: int, task_state_codes: dict[TaskCode, str]
) -> JsonObject:
    visit = record.visit
    call_in, call_out = visit.exported_calls or (
        _build_call(record, EvvEventType.CLOCK_IN, visit.actual_start),
        _build_call(record, EvvEventType.CLOCK_OUT, visit.actual_end),
    )
    start, end = format_instant(visit.actual_start), format_instant(visit.actual_end)
    is_adjusted = (start, end) != (call_in["CallDateTime"], call_out["CallDateTime"])
    is_signed = visit.signed_submission_number is not None
    return {
        "VisitOtherID": visit.id.hex,
        "EmployeeQualifier": _EMPLOYEE_QUALIFIER,
        "EmployeeIdentifier": visit.state_id,
        "ClientIDQualifier": _CLIENT_QUALIFIER,
        "ClientIdentifier": visit.medicaid_id,
        "ClientID": visit.medicaid_id,
        "PayerID": visit.payer_id,
        "PayerProgram": visit.payer_program,
        "ProcedureCode": visit.procedure_code,
        **{f"Modifier{number}": modifier for number, modifier in enumerate(visit.modifiers, start=1)},
        "VisitTimeZone": time_zone,
        **({"AdjInDateTime": start, "AdjOutDateTime": end} if is_adjusted else {}),
        "VisitCancelledIndicator": False,
        "BillVisit": True,
        # The patient's signature does not cover a later edit or resubmission.
        "ClientVerifiedTimes": is_signed and not visit.is_manually_edited,
        "ClientVerifiedTasks": visit.signed_submission_number == visit.submission_count,
        "ClientSignatureAvailable": is_signed,
        "Calls": [call_in, call_out],
        "VisitChanges": [_build_change(adjustment, sequence_id) for adjustment in record.adjustments],
        "Tasks": _build_tasks(visit.tasks, task_state_codes),
    }


def _build_call(record: VisitRecord, event_type: EvvEventType, actual_time: datetime) -> JsonObject:
    """A call is `Manual` if a manager entered its time, or if the phone had no position."""
    visit = record.visit
    event = record.events.get(event_type)
    is_clock_in = event_type is EvvEventType.CLOCK_IN
    call = {
        "CallExternalID": f"{1 if is_clock_in else 2}{visit.id.int % 10**15:015d}",
        "CallDateTime": format_instant(event.effective_time if event else actual_time),
        "CallAssignment": "Time In" if is_clock_in else "Time Out",
        "CallType": "Manual",
        "ProcedureCode": visit.procedure_code,
        "ClientIdentifierOnCall": visit.medicaid_id,
        "VisitLocationType": "2" if event and event.location_type is LocationType.COMMUNITY else "1",
    }
    if event and event.lat is not None:
        call |= {
            "CallType": "Mobile",
            "MobileLogin": _get_login(visit.caregiver_email, visit.caregiver_uid),
            "CallLatitude": event.lat,
            "CallLongitude": event.lng,
        }
    return call


def _build_change(adjustment: AnyRow, sequence_id: int) -> JsonObject:
    return {
        "SequenceID": sequence_id,
        "ChangeMadeBy": _get_login(adjustment.author_email, adjustment.author_uid),
        "ChangeDateTime": format_instant(adjustment.created_at),
        "ReasonCode": adjustment.state_code,
        "ChangeReasonMemo": adjustment.memo,
    }


def _build_tasks(tasks: list[JsonObject], task_state_codes: dict[TaskCode, str]) -> list[JsonObject]:
    """Tasks that share a state code become one entry, which is refused only if all of them were."""
    is_refused: dict[str, bool] = {}
    for task in tasks:
        state_code = task_state_codes.get(task["code"])
        if state_code and task["result"] in REPORTED_TASK_RESULTS:
            is_refused[state_code] = is_refused.get(state_code, True) and task["result"] == TaskResult.REFUSED
    return [{"TaskID": state_code, "TaskRefused": is_refused[state_code]} for state_code in is_refused]


def _get_login(email: str, uid: UUID) -> str:
    return email if len(email) <= _MAX_LOGIN_LENGTH else uid.hex
