from uuid import uuid4

from porchnote.audit.models import AuditEntry
from tests.support.downloads import parse_csv
from tests.support.schedule import set_member_status
from tests.support.server import parse_success
from tests.support.timesheets import (
    check_payroll,
    confirm_all_travel,
    correct_times,
    create_travel_gap,
    create_worked_days,
    create_worked_visit,
    export_payroll,
    get_timesheet,
    list_timesheets,
)


async def set_company_code(agency):
    parse_success(await agency.admin.patch("/export-settings", json={"adpCompanyCode": "XYZ"}))


async def set_payroll_number(agency):
    path = f"/worker-profiles/{agency.caregiver.uid}"
    parse_success(await agency.admin.patch(path, json={"payrollNumber": "001042"}))


async def create_exported_visit(agency):
    visit_id = await create_worked_visit(agency, "2027-01-04 08:00", "2027-01-04 10:00")
    parse_csv(await export_payroll(agency))
    return visit_id


async def list_regular_changes(agency):
    timesheets = (await list_timesheets(agency.manager))["items"]
    return {
        timesheet["caregiverName"]: timesheet["changeSinceExport"]["regularMinutes"]
        for timesheet in timesheets
        if timesheet["changeSinceExport"]
    }


async def test_plain_csv_has_decimal_hours(agency):
    await create_travel_gap(agency, second_start="10:20")
    await create_worked_visit(agency, "2027-01-05 08:00", "2027-01-05 08:10")
    await confirm_all_travel(agency)

    assert parse_csv(await export_payroll(agency)) == [
        {
            "Name": "Carla Caregiver",
            "E-mail": agency.caregiver.email,
            "Payroll number": "",
            "Week start": "2027-01-03",
            "Week end": "2027-01-09",
            "Regular hours": "6.17",
            "Overtime hours": "0.00",
            "Total hours": "6.17",
            "Travel hours (included)": "0.33",
        }
    ]


async def test_plain_csv_has_a_row_per_week(agency):
    await create_worked_visit(agency, "2027-01-09 22:00", "2027-01-10 06:00")

    rows = parse_csv(await export_payroll(agency, weekCount=2))

    assert [(row["Week start"], row["Total hours"]) for row in rows] == [
        ("2027-01-03", "2.00"),
        ("2027-01-10", "6.00"),
    ]


async def test_adp_file_adds_two_weeks_without_averaging(agency):
    await set_company_code(agency)
    await set_payroll_number(agency)
    await create_worked_days(agency, "2026-12-28", [10] * 3)
    await create_worked_days(agency, "2027-01-04", [10] * 5)

    response = await export_payroll(agency, "2026-12-28", weekCount=2, format="adp")

    assert response.headers["Content-Disposition"] == 'attachment; filename="PRXYZEPI.csv"'
    assert (
        response.content
        == b"Co Code,Batch ID,File #,Reg Hours,O/T Hours\r\nXYZ,20270109,001042,70.00,10.00\r\n"
    )


async def test_adp_needs_the_company_code(agency):
    await create_travel_gap(agency)

    response = await export_payroll(agency, format="adp")

    assert (response.status_code, response.json()["code"]) == (422, "company_code_missing")


async def test_adp_leaves_nobody_out_for_a_missing_payroll_number(agency):
    await set_company_code(agency)
    await create_travel_gap(agency)

    response = await export_payroll(agency, format="adp")

    assert (response.status_code, response.json()["code"]) == (422, "payroll_number_missing")


async def test_period_without_paid_time_is_refused(agency):
    response = await export_payroll(agency)

    assert (response.status_code, response.json()["code"]) == (422, "payroll_empty")


async def test_name_cannot_run_as_a_formula(agency):
    await create_travel_gap(agency, caregiver=await agency.add_member(display_name="=1+1"))

    [row] = parse_csv(await export_payroll(agency))

    assert row["Name"] == "'=1+1"


async def test_deactivated_caregiver_is_paid(agency):
    await create_worked_days(agency, "2027-01-04", [8])
    await set_member_status(agency, agency.caregiver, "deactivated")

    [row] = parse_csv(await export_payroll(agency))

    assert (row["Name"], row["Total hours"]) == ("Carla Caregiver", "8.00")


async def test_export_is_audited(agency):
    await create_exported_visit(agency)

    [entry] = await agency.list_rows(AuditEntry, action="payroll_exported")

    assert str(entry.uid) == agency.manager.uid


async def test_replay_returns_the_hours_of_the_first_request(agency):
    headers = {"Idempotency-Key": str(uuid4())}
    await create_worked_days(agency, "2027-01-04", [8])
    first_rows = parse_csv(await export_payroll(agency, headers=headers))
    await create_worked_days(agency, "2027-01-05", [8])

    assert parse_csv(await export_payroll(agency, headers=headers)) == first_rows


async def test_exported_week_is_marked_as_unchanged(agency):
    await create_exported_visit(agency)

    timesheet = await get_timesheet(agency)

    assert (timesheet["exportedAt"], timesheet["changeSinceExport"]) == ("2027-01-12T15:00:00Z", None)


async def test_later_adjustment_shows_as_a_difference(agency):
    visit_id = await create_exported_visit(agency)

    await correct_times(agency, visit_id, actualEnd="2027-01-04 10:45")

    [change] = (await check_payroll(agency))["changesSinceExport"]
    assert change["difference"] == {"regularMinutes": 45, "overtimeMinutes": 0, "travelMinutes": 0}


async def test_caregiver_who_was_not_in_the_export_shows_all_hours_as_a_difference(agency):
    await create_exported_visit(agency)

    await create_worked_days(agency, "2027-01-04", [3], caregiver=await agency.add_member())

    assert await list_regular_changes(agency) == {"Dana Reyes": 180}


async def test_caregiver_whose_hours_left_the_week_stays_listed(agency):
    visit_id = await create_exported_visit(agency)

    await correct_times(agency, visit_id, actualStart="2027-01-11 08:00", actualEnd="2027-01-11 10:00")

    assert await list_regular_changes(agency) == {"Carla Caregiver": -120}


async def test_second_week_of_an_export_is_compared_too(agency):
    await create_worked_days(agency, "2027-01-02", [4, 5])
    await export_payroll(agency, "2027-01-02", weekCount=2)

    await create_worked_days(agency, "2027-01-06", [1])

    assert await list_regular_changes(agency) == {"Carla Caregiver": 60}


async def test_next_export_clears_the_difference(agency):
    visit_id = await create_exported_visit(agency)
    await correct_times(agency, visit_id, actualEnd="2027-01-04 10:45")

    await export_payroll(agency)

    assert await list_regular_changes(agency) == {}


async def test_earlier_export_is_reported_after_the_first_weekday_changes(agency):
    await create_exported_visit(agency)

    parse_success(await agency.admin.patch(f"/orgs/{agency.id}", json={"workweekStartWeekday": 1}))

    check = await check_payroll(agency, "2027-01-04")
    assert (check["lastExport"]["firstDate"], check["changesSinceExport"]) == ("2027-01-03", [])
