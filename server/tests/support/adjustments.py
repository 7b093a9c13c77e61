"""Sends a manager's adjustments, and reads a visit's exceptions."""

from tests.support.chart import ChartClient
from tests.support.server import parse_success

FAR_POSITION = {"lat": 41.7817, "lng": -72.6851}
"""2 km north of the patient's home."""


async def get_reason_code(agency, default_key="entry_error"):
    reason_codes = parse_success(await agency.manager.get("/reason-codes"))["items"]
    return next(reason_code for reason_code in reason_codes if reason_code["defaultKey"] == default_key)


async def build_attestation(agency, default_key="entry_error"):
    reason_code = await get_reason_code(agency, default_key)
    return {"reasonCodeId": reason_code["id"], "memo": "Confirmed by phone.", "isAttested": True}


async def adjust_visit(agency, visit_id, kind, *, headers=None, **fields):
    attestation = await build_attestation(agency, "no_cover" if kind == "missed_reason" else "entry_error")
    body = {"kind": kind, **attestation, **fields}
    return await agency.manager.post(f"/visits/{visit_id}/adjustments", json=body, headers=headers)


async def acknowledge_exception(agency, visit_id, code):
    return await adjust_visit(agency, visit_id, "acknowledgement", exceptionCodes=[code])


async def list_open_codes(agency, visit_id):
    exceptions = (await agency.get_visit(visit_id))["evvExceptions"]
    return [exception["code"] for exception in exceptions if not exception["isAcknowledged"]]


async def work_past_visit(agency, *, start_minutes, end_minutes, **patient_fields):
    """Work a visit for a new patient between two offsets from the current time. Returns the visit's id."""
    start = agency.clock.format_time(minutes=start_minutes)
    end = agency.clock.format_time(minutes=end_minutes)
    patient = await agency.create_patient(**patient_fields)
    visit = await agency.create_visit(patientId=patient["id"], scheduledStart=start, scheduledEnd=end)
    chart = ChartClient(agency.caregiver, agency.clock, visit)
    parse_success(await chart.clock_in(deviceTime=start))
    await chart.complete_chart()
    parse_success(await chart.clock_out(deviceTime=end))
    return visit["id"]
