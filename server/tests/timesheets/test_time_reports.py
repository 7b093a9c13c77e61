from uuid import uuid4

from tests.support.schedule import list_notification_types, set_member_status
from tests.support.server import parse_success
from tests.support.timesheets import create_worked_visit, get_timesheet, report_wrong_time


async def list_tasks(agency):
    return parse_success(await agency.admin.get("/tasks"))["items"]


async def test_report_becomes_a_task_for_the_manager(agency):
    visit_id = await create_worked_visit(agency, "2027-01-04 08:00", "2027-01-04 10:00")

    parse_success(await report_wrong_time(agency, visitId=visit_id))

    [task] = await list_tasks(agency)
    assert task["title"] == "Carla Caregiver reports a wrong time on 01/04/2027: I left at 11."
    assert (task["assigneeUid"], task["visitId"]) == (agency.manager.uid, visit_id)


async def test_manager_is_alerted(agency):
    await report_wrong_time(agency)

    assert await list_notification_types(agency, agency.manager) == ["task_assigned"]


async def test_admin_gets_the_task_when_no_manager_is_active(agency):
    await set_member_status(agency, agency.manager, "deactivated")

    await report_wrong_time(agency)

    assert [task["assigneeUid"] for task in await list_tasks(agency)] == [agency.admin.uid]


async def test_report_by_a_manager_goes_to_somebody_else(agency):
    await report_wrong_time(agency, agency.manager)

    assert [task["assigneeUid"] for task in await list_tasks(agency)] == [agency.admin.uid]


async def test_resent_report_creates_one_task(agency):
    headers = {"Idempotency-Key": str(uuid4())}

    first_reply = parse_success(await report_wrong_time(agency, headers=headers))
    second_reply = parse_success(await report_wrong_time(agency, headers=headers))

    assert second_reply == first_reply
    assert len(await list_tasks(agency)) == 1


async def test_longest_name_and_text_fit_in_the_task(agency):
    caregiver = await agency.add_member(display_name="N" * 100)

    parse_success(await report_wrong_time(agency, caregiver, text="t" * 300))

    [task] = await list_tasks(agency)
    assert task["title"].endswith("t" * 300)


async def test_visit_of_a_colleague_is_refused(agency):
    visit_id = await create_worked_visit(agency, "2027-01-04 08:00", "2027-01-04 10:00")

    response = await report_wrong_time(agency, await agency.add_member(), visitId=visit_id)

    assert response.status_code == 403


async def test_caregiver_sees_that_the_report_was_handled(agency):
    report = parse_success(await report_wrong_time(agency))

    await agency.manager.post(
        f"/tasks/{report['id']}/complete", json={"deviceTime": agency.clock.format_time()}
    )

    timesheet = await get_timesheet(agency, client=agency.caregiver)
    assert timesheet["timeReports"] == [report | {"status": "done"}]
