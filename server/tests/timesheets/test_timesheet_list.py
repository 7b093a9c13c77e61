from sqlalchemy import Engine, event

from tests.support.schedule import set_member_status
from tests.support.timesheets import (
    THIS_WEEK,
    check_payroll,
    confirm_all_travel,
    create_travel_gap,
    create_worked_days,
    export_payroll,
    list_timesheets,
)


async def add_working_caregivers(agency, *names):
    for name in names:
        await create_travel_gap(agency, caregiver=await agency.add_member(display_name=name))


def list_names(page):
    return [timesheet["caregiverName"] for timesheet in page["items"]]


async def count_payroll_statements(agency):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        await confirm_all_travel(agency)
        await export_payroll(agency)
        await check_payroll(agency)
        await list_timesheets(agency.manager)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_any_date_selects_its_workweek(agency):
    await create_worked_days(agency, "2027-01-04", [9] * 5)

    [timesheet] = (await list_timesheets(agency.manager, "2027-01-09"))["items"]

    assert timesheet == {
        "caregiverUid": agency.caregiver.uid,
        "caregiverName": "Carla Caregiver",
        "weekStartDate": "2027-01-03",
        "regularMinutes": 2400,
        "overtimeMinutes": 300,
        "travelMinutes": 0,
        "unconfirmedTravelCount": 0,
        "openVisitCount": 0,
        "changeSinceExport": None,
    }


async def test_pages_follow_name_order(agency):
    await add_working_caregivers(agency, "Zoe Park", "Álvaro Ruiz", "bea Cole")

    first_page = await list_timesheets(agency.manager, limit=2)
    second_page = await list_timesheets(agency.manager, limit=2, cursor=first_page["nextCursor"])

    assert list_names(first_page) == ["Álvaro Ruiz", "bea Cole"]
    assert (list_names(second_page), second_page["nextCursor"]) == (["Zoe Park"], None)


async def test_caregiver_lists_only_their_own_timesheet(agency):
    await create_travel_gap(agency)
    await add_working_caregivers(agency, "Zoe Park")
    await export_payroll(agency)

    assert list_names(await list_timesheets(agency.caregiver)) == ["Carla Caregiver"]


async def test_other_organisation_is_not_listed(agency, other_agency):
    await create_travel_gap(other_agency)

    assert list_names(await list_timesheets(agency.manager)) == []


async def test_deactivated_caregiver_is_listed(agency):
    await create_travel_gap(agency)

    await set_member_status(agency, agency.caregiver, "deactivated")

    assert list_names(await list_timesheets(agency.manager)) == ["Carla Caregiver"]


async def test_caregiver_with_only_an_open_visit_is_listed(agency, open_chart):
    [timesheet] = (await list_timesheets(agency.manager, THIS_WEEK))["items"]

    assert (timesheet["regularMinutes"], timesheet["openVisitCount"]) == (0, 1)


async def test_statement_count_is_independent_of_the_caregiver_count(agency, other_agency):
    await add_working_caregivers(agency, "Zoe Park")
    await add_working_caregivers(other_agency, "Ann Lee", "Bea Cole", "Cy Dunn", "Di Fox")

    assert await count_payroll_statements(other_agency) == await count_payroll_statements(agency) > 0
