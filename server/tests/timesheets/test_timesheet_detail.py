from tests.support.adjustments import work_past_visit
from tests.support.timesheets import LAST_WEEK, THIS_WEEK, correct_times, create_worked_visit, get_timesheet


async def test_night_shift_is_split_between_its_days(agency):
    await create_worked_visit(agency, "2027-01-04 22:00", "2027-01-05 06:00")

    days = (await get_timesheet(agency))["days"]

    assert [day["visitMinutes"] for day in days] == [0, 120, 360, 0, 0, 0, 0]


async def test_visit_shows_the_part_that_lies_in_the_week(agency):
    await create_worked_visit(agency, "2027-01-09 22:00", "2027-01-10 06:00")

    [visit] = (await get_timesheet(agency, THIS_WEEK))["visits"]

    assert (visit["minutes"], visit["isPartlyOutsideWeek"]) == (360, True)


async def test_visit_just_before_the_week_is_not_listed(agency):
    await create_worked_visit(agency, "2027-01-09 22:00", "2027-01-10 00:00")

    assert (await get_timesheet(agency, THIS_WEEK))["visits"] == []


async def test_overlapping_visits_are_marked(agency):
    for start, end in [("08:00", "11:00"), ("10:00", "12:00"), ("12:00", "13:00")]:
        await create_worked_visit(agency, f"2027-01-04 {start}", f"2027-01-04 {end}")

    visits = (await get_timesheet(agency))["visits"]

    assert [visit["hasOverlap"] for visit in visits] == [True, True, False]


async def test_open_visit_is_listed_without_minutes(agency, open_chart):
    [visit] = (await get_timesheet(agency, THIS_WEEK))["visits"]

    assert (visit["actualEnd"], visit["minutes"]) == (None, 0)


async def test_caregiver_sees_each_adjustment_of_their_time(agency):
    visit_id = await work_past_visit(agency, start_minutes=-180, end_minutes=-60)
    await correct_times(agency, visit_id, actualEnd="2027-01-12 09:30")
    await correct_times(agency, visit_id, actualEnd="2027-01-12 09:15")

    [visit] = (await get_timesheet(agency, THIS_WEEK, agency.caregiver))["visits"]

    assert [(item["previousEnd"], item["newEnd"]) for item in visit["adjustments"]] == [
        ("2027-01-12T14:00:00Z", "2027-01-12T14:30:00Z"),
        ("2027-01-12T14:30:00Z", "2027-01-12T14:15:00Z"),
    ]


async def test_visit_that_was_moved_to_another_week_stays_listed(agency):
    visit_id = await create_worked_visit(agency, "2027-01-08 08:00", "2027-01-08 10:00")

    await correct_times(agency, visit_id, actualStart="2027-01-11 08:00", actualEnd="2027-01-11 10:00")

    [visit] = (await get_timesheet(agency, LAST_WEEK))["visits"]
    assert (visit["id"], visit["minutes"]) == (visit_id, 0)


async def test_patient_name_is_withheld_once_the_caregiver_has_no_access(agency):
    await create_worked_visit(agency, "2026-11-02 08:00", "2026-11-02 10:00")

    [visit] = (await get_timesheet(agency, "2026-11-02", agency.caregiver))["visits"]

    assert (visit["patientName"], visit["minutes"]) == (None, 120)


async def test_caregiver_cannot_read_a_colleague(agency):
    colleague = await agency.add_member()

    response = await colleague.get(f"/timesheets/{agency.caregiver.uid}", params={"date": LAST_WEEK})

    assert response.status_code == 403


async def test_manager_cannot_read_a_member_of_another_organisation(agency, other_agency):
    response = await other_agency.manager.get(
        f"/timesheets/{agency.caregiver.uid}", params={"date": LAST_WEEK}
    )

    assert response.status_code == 403
