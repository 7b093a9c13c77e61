import pytest

from tests.support.adjustments import work_past_visit
from tests.support.server import parse_success
from tests.support.timesheets import (
    LAST_WEEK,
    THIS_WEEK,
    clock_out_before_clock_in,
    clock_out_days_later,
    confirm_all_travel,
    correct_times,
    create_worked_days,
    create_worked_visit,
    get_timesheet,
)


async def get_hours(agency, date=LAST_WEEK):
    """Return regular and overtime hours."""
    timesheet = await get_timesheet(agency, date)
    return timesheet["regularMinutes"] / 60, timesheet["overtimeMinutes"] / 60


async def test_weeks_are_never_averaged(agency):
    await create_worked_days(agency, "2026-12-28", [10] * 3)
    await create_worked_days(agency, "2027-01-04", [10] * 5)

    assert await get_hours(agency, "2026-12-28") == (30, 0)
    assert await get_hours(agency, "2027-01-04") == (40, 10)


async def test_confirmed_travel_counts_towards_overtime(agency):
    await create_worked_days(agency, "2027-01-04", [12] * 3)
    for start, end in [("08:00", "09:00"), ("10:00", "11:00"), ("12:00", "13:00")]:
        await create_worked_visit(agency, f"2027-01-08 {start}", f"2027-01-08 {end}")

    await confirm_all_travel(agency)

    assert await get_hours(agency) == (40, 1)


async def test_night_shift_is_split_at_the_start_of_the_workweek(agency):
    await create_worked_visit(agency, "2027-01-09 22:00", "2027-01-10 06:00")

    assert await get_hours(agency, LAST_WEEK) == (2, 0)
    assert await get_hours(agency, THIS_WEEK) == (6, 0)


@pytest.mark.parametrize(
    ("saturday", "sunday", "expected_hours"),
    [("2027-03-13", "2027-03-14", 7), ("2027-11-06", "2027-11-07", 9)],
)
async def test_night_shift_across_a_clock_change_pays_elapsed_time(
    agency, clock, saturday, sunday, expected_hours
):
    clock.advance_time(days=310)
    await create_worked_visit(agency, f"{saturday} 22:00", f"{sunday} 06:00")

    assert await get_hours(agency, saturday) == (2, 0)
    assert await get_hours(agency, sunday) == (expected_hours - 2, 0)


async def test_overlapping_visits_are_paid_once(agency):
    await create_worked_visit(agency, "2027-01-04 08:00", "2027-01-04 11:00")
    await create_worked_visit(agency, "2027-01-04 10:00", "2027-01-04 12:00")

    assert await get_hours(agency) == (4, 0)


async def test_seconds_are_added_up_before_rounding(agency):
    for day in ("04", "05", "06"):
        await create_worked_visit(agency, f"2027-01-{day} 08:00:00", f"2027-01-{day} 08:59:20")

    assert (await get_timesheet(agency))["regularMinutes"] == 178


async def test_returned_chart_is_paid(agency):
    visit_id = await work_past_visit(agency, start_minutes=-180, end_minutes=-60)

    parse_success(await agency.manager.post(f"/visits/{visit_id}/return", json={"comment": "Add a note."}))

    assert await get_hours(agency, THIS_WEEK) == (2, 0)


async def test_negative_duration_counts_as_zero(agency):
    await create_worked_visit(agency, "2027-01-11 08:00", "2027-01-11 10:00")
    await clock_out_before_clock_in(agency)

    assert await get_hours(agency, THIS_WEEK) == (2, 0)


async def test_clock_out_days_later_still_counts_in_the_week_of_the_clock_in(agency):
    await clock_out_days_later(agency, "2027-01-09 22:00")

    assert await get_hours(agency, LAST_WEEK) == (2, 0)


async def test_adjustment_replaces_the_clock_time(agency):
    visit_id = await work_past_visit(agency, start_minutes=-180, end_minutes=-60)

    await correct_times(agency, visit_id, actualEnd="2027-01-12 09:30")

    assert await get_hours(agency, THIS_WEEK) == (2.5, 0)


async def test_overtime_threshold_is_a_setting(agency):
    await create_worked_days(agency, "2027-01-04", [12] * 3)

    parse_success(await agency.admin.patch(f"/orgs/{agency.id}", json={"overtimeThresholdHours": 35}))

    assert await get_hours(agency) == (35, 1)


async def test_first_weekday_is_a_setting(agency):
    await create_worked_visit(agency, "2027-01-09 22:00", "2027-01-10 06:00")

    parse_success(await agency.admin.patch(f"/orgs/{agency.id}", json={"workweekStartWeekday": 1}))

    assert await get_hours(agency, "2027-01-04") == (8, 0)
