import pytest

from porchnote.scheduling.jobs import extend_visit_series
from tests.support.chart import ChartClient
from tests.support.schedule import (
    cancel_visit,
    create_series_visits,
    edit_following_visits,
    edit_visit,
    format_local_time,
    list_notification_types,
    list_scheduled_dates,
    list_visits,
)
from tests.support.server import parse_success


@pytest.fixture
async def visits(agency):
    """A series on January 13, 20 and 27."""
    return await create_series_visits(agency, endDate="2027-01-28")


async def cancel_following_visits(agency, visit):
    parse_success(
        await agency.manager.post(f"/visits/{visit['id']}/following/cancel", json={"reason": "Moved away"})
    )


async def list_start_times(agency):
    return [format_local_time(visit["scheduledStart"]) for visit in await list_visits(agency.manager)]


async def test_edit_applies_from_the_selected_visit(agency, visits):
    await edit_following_visits(agency, visits[1], startTime="09:30")

    assert await list_start_times(agency) == ["01-13 09:00", "01-20 09:30", "01-27 09:30"]


async def test_visit_that_a_phone_holds_offline_can_be_worked_after_the_edit(agency, visits, clock):
    parse_success(await edit_following_visits(agency, visits[0], startTime="09:10", weekdays=[1, 3]))
    clock.advance_time(hours=23)

    visit = await ChartClient(
        agency.caregiver, clock, await agency.get_visit(visits[0]["id"]) | {"version": 1}
    ).work_visit()

    assert visit["status"] == "submitted"


async def test_edit_keeps_a_substitute_on_a_later_visit(agency, visits):
    await edit_visit(agency, visits[2], caregiverUid=agency.admin.uid)

    parse_success(await edit_following_visits(agency, visits[0], startTime="09:30"))

    assert (await agency.get_visit(visits[2]["id"]))["caregiverUid"] == agency.admin.uid


async def test_edit_keeps_a_moved_visit_on_its_day(agency, visits):
    await edit_visit(
        agency, visits[1], scheduledStart="2027-01-21T14:00:00Z", scheduledEnd="2027-01-21T16:00:00Z"
    )

    await edit_following_visits(agency, visits[0], startTime="09:30", weekdays=[3])

    assert await list_start_times(agency) == ["01-13 09:30", "01-21 09:30", "01-27 09:30"]


async def test_edit_skips_a_later_visit_that_has_started(agency, visits, clock):
    clock.advance_time(days=8)
    parse_success(await ChartClient(agency.caregiver, clock, visits[1]).clock_in())

    await edit_following_visits(agency, visits[0], caregiverUid=agency.admin.uid)

    assert [visit["version"] for visit in await list_visits(agency.manager)] == [2, 1, 2]


async def test_edit_applies_to_visits_that_are_generated_later(agency, clock):
    await edit_following_visits(agency, (await create_series_visits(agency))[1], startTime="09:30")
    clock.advance_time(weeks=1)

    await agency.run_job(extend_visit_series)

    assert (await list_start_times(agency))[-1] == "03-10 09:30"


async def test_reassignment_notifies_each_caregiver_once(agency, visits):
    await edit_following_visits(agency, visits[0], caregiverUid=agency.admin.uid)

    assert await list_notification_types(agency, agency.admin) == ["schedule_changed"]
    assert await list_notification_types(agency, agency.caregiver) == ["schedule_changed"] * 2


async def test_new_weekdays_replace_the_following_visits(agency, visits):
    await edit_following_visits(agency, visits[1], weekdays=[4])

    assert await list_scheduled_dates(agency) == ["01-13", "01-21", "01-28"]


async def test_removed_weekday_can_be_added_again(agency, visits):
    await edit_following_visits(agency, visits[1], weekdays=[4])

    await edit_following_visits(agency, visits[0], weekdays=[3])

    assert await list_scheduled_dates(agency) == ["01-13", "01-20", "01-27"]


async def test_new_weekdays_do_not_restore_a_cancelled_visit(agency, visits):
    await cancel_visit(agency, visits[2])

    await edit_following_visits(agency, visits[1], weekdays=[3, 4])

    assert await list_scheduled_dates(agency) == ["01-13", "01-20", "01-21", "01-28"]


@pytest.mark.parametrize(("end_date", "expected_count"), [("2027-01-20", 2), ("2027-02-03", 4), (None, 8)])
async def test_new_end_date_shortens_or_extends_the_series(agency, visits, end_date, expected_count):
    await edit_following_visits(agency, visits[0], endDate=end_date)

    assert len(await list_scheduled_dates(agency)) == expected_count


async def test_edit_with_a_stale_version_gets_a_conflict(agency, visits):
    await edit_visit(agency, visits[0], taskCodes=[])

    assert (await edit_following_visits(agency, visits[0], startTime="09:30")).status_code == 409


async def test_single_visit_has_no_following_visits(agency):
    response = await edit_following_visits(agency, await agency.create_visit(), startTime="09:30")

    assert response.json()["code"] == "visit_not_recurring"


async def test_cancelling_the_following_visits_ends_the_series(agency, clock):
    await cancel_following_visits(agency, (await create_series_visits(agency))[2])
    clock.advance_time(weeks=1)

    await agency.run_job(extend_visit_series)

    assert await list_scheduled_dates(agency) == ["01-13", "01-20"]


async def test_ended_series_can_be_extended_from_an_earlier_visit(agency, visits):
    await cancel_following_visits(agency, visits[1])

    await edit_following_visits(agency, visits[0], endDate="2027-01-20")

    assert await list_scheduled_dates(agency) == ["01-13", "01-20"]
