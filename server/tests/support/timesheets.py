"""Creates worked visits and reads timesheets. Times without an offset are New York's."""

from datetime import datetime, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from tests.support.adjustments import adjust_visit, build_attestation
from tests.support.chart import ChartClient
from tests.support.server import parse_success

LAST_WEEK = "2027-01-03"
"""The Sunday that starts the week before the test clock's."""
THIS_WEEK = "2027-01-10"

_house_numbers = count(1)


def parse_local_time(local_time):
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo("America/New_York"))


async def create_worked_visit(agency, start, end, *, caregiver=None, address=None):
    """Enter a paper visit for a new patient, by default at a new address. Returns the visit's id."""
    patient = await agency.create_patient(addressLine1=address or f"{next(_house_numbers)} Elm Street")
    body = {
        **await build_attestation(agency),
        "patientId": patient["id"],
        "caregiverUid": (caregiver or agency.caregiver).uid,
        "serviceTypeId": agency.service_type_id,
        "actualStart": parse_local_time(start).isoformat(),
        "actualEnd": parse_local_time(end).isoformat(),
        "doneTaskCodes": ["bathing"],
    }
    return parse_success(await agency.manager.post("/paper-visits", json=body))["id"]


async def create_worked_days(agency, first_date, daily_hours, **options):
    """Enter one visit from 08:00 on each of several consecutive dates."""
    for day_index, hours in enumerate(daily_hours):
        start = datetime.fromisoformat(first_date) + timedelta(days=day_index, hours=8)
        await create_worked_visit(agency, str(start), str(start + timedelta(hours=hours)), **options)


async def create_travel_gap(agency, *, second_start="10:30", **options):
    """Enter visits from 08:00 to 10:00 and from `second_start` to 14:00 last Monday. Returns their ids."""
    return (
        await create_worked_visit(agency, "2027-01-04 08:00", "2027-01-04 10:00", **options),
        await create_worked_visit(agency, f"2027-01-04 {second_start}", "2027-01-04 14:00", **options),
    )


async def clock_out_before_clock_in(agency):
    await _clock_visit(agency, agency.clock.now, agency.clock.now - timedelta(hours=1))


async def clock_out_days_later(agency, start):
    """Clock in at `start`, and out at the current time."""
    await _clock_visit(agency, parse_local_time(start), agency.clock.now)


async def _clock_visit(agency, start, end):
    scheduled_end = start + timedelta(hours=1)
    visit = await agency.create_visit(
        scheduledStart=start.isoformat(), scheduledEnd=scheduled_end.isoformat()
    )
    chart = ChartClient(agency.caregiver, agency.clock, visit)
    parse_success(await chart.clock_in(deviceTime=start.isoformat()))
    await chart.complete_chart()
    parse_success(await chart.clock_out(deviceTime=end.isoformat()))


async def correct_times(agency, visit_id, **local_times):
    fields = {name: parse_local_time(value).isoformat() for name, value in local_times.items()}
    parse_success(await adjust_visit(agency, visit_id, "correction", **fields))


async def list_timesheets(client, date=LAST_WEEK, **params):
    return parse_success(await client.get("/timesheets", params={"date": date, **params}))


async def get_timesheet(agency, date=LAST_WEEK, client=None):
    path = f"/timesheets/{agency.caregiver.uid}"
    return parse_success(await (client or agency.manager).get(path, params={"date": date}))


async def confirm_travel(agency, gap, minutes):
    body = {"start": gap["start"], "end": gap["end"], "minutes": minutes}
    return await agency.manager.put(f"/timesheets/{agency.caregiver.uid}/travel", json=body)


async def confirm_all_travel(agency, date=LAST_WEEK, **fields):
    response = await agency.manager.post("/travel-confirmations", json={"date": date, **fields})
    assert response.status_code == 204, response.text


async def check_payroll(agency, date=LAST_WEEK, **params):
    return parse_success(await agency.manager.get("/payroll/check", params={"date": date, **params}))


async def export_payroll(agency, date=LAST_WEEK, *, headers=None, **fields):
    body = {"date": date, "format": "csv", **fields}
    return await agency.manager.post("/payroll/exports", json=body, headers=headers)


async def report_wrong_time(agency, client=None, *, headers=None, **fields):
    body = {
        "deviceTime": agency.clock.format_time(),
        "workDate": "2027-01-04",
        "text": "I left at 11.",
        **fields,
    }
    return await (client or agency.caregiver).post("/time-reports", json=body, headers=headers)
