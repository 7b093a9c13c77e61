import asyncio
from datetime import date, time, timedelta

import pytest

from porchnote.scheduling.jobs import extend_visit_series
from porchnote.scheduling.recurrence import compute_occurrence_period
from tests.support.schedule import (
    create_series_visits,
    format_local_time,
    list_notification_types,
    list_scheduled_dates,
    post_series,
    set_member_status,
)


async def list_inactive_assignee_uids(agency):
    return [
        item["uid"] for item in (await agency.manager.get("/schedule/inactive-assignees")).json()["items"]
    ]


async def test_series_creates_visits_on_its_weekdays_through_its_end_date(agency):
    await post_series(agency, weekdays=[1, 3], endDate="2027-01-25")

    assert await list_scheduled_dates(agency) == ["01-13", "01-18", "01-20", "01-25"]


async def test_open_ended_series_covers_eight_weeks(agency):
    assert len(await create_series_visits(agency)) == 8


async def test_series_that_starts_beyond_the_horizon_has_visits_at_once(agency):
    await post_series(agency, startDate="2027-06-01", endDate="2027-06-10")

    assert await list_scheduled_dates(agency) == ["06-02", "06-09"]


async def test_series_notifies_its_caregiver_once(agency):
    await post_series(agency)

    assert await list_notification_types(agency, agency.caregiver) == ["schedule_changed"]


async def test_series_keeps_its_local_time_across_dst(agency):
    visits = await create_series_visits(
        agency, weekdays=[7], startDate="2027-03-07", endDate="2027-03-14", startTime="06:00"
    )

    assert [format_local_time(visit["scheduledStart"]) for visit in visits] == ["03-07 06:00", "03-14 06:00"]


@pytest.mark.parametrize(
    ("local_date", "start_time", "end_time", "expected_minutes"),
    [
        (date(2027, 1, 12), time(22), time(6), 480),
        (date(2027, 3, 13), time(22), time(6), 420),
        (date(2027, 11, 6), time(22), time(6), 540),
        (date(2027, 3, 14), time(2, 30), time(3), 30),
        (date(2027, 11, 6), time(8), time(8), 1440),
    ],
)
def test_occurrence_duration(local_date, start_time, end_time, expected_minutes):
    start, end = compute_occurrence_period(local_date, start_time, end_time, "America/New_York")

    assert end - start == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"weekdays": []}, "too_short"),
        ({"weekdays": [0]}, "greater_than_equal"),
        ({"endDate": "2027-01-12"}, "last_day_before_first"),
        ({"weekdays": [1], "endDate": "2027-01-14"}, "series_empty"),
        ({"startDate": "2017-01-13"}, "date_too_distant"),
        ({"startTime": "09:00Z"}, "time_has_offset"),
    ],
)
async def test_invalid_series_is_rejected(agency, fields, expected_code):
    response = await post_series(agency, **fields)

    assert response.json()["details"]["fields"][0]["code"] == expected_code


async def test_repeated_job_runs_add_each_visit_once(agency, clock):
    await post_series(agency)
    clock.advance_time(weeks=1)

    await asyncio.gather(agency.run_job(extend_visit_series), agency.run_job(extend_visit_series))
    await agency.run_job(extend_visit_series)

    assert (await list_scheduled_dates(agency))[7:] == ["03-03", "03-10"]


async def test_job_stops_at_the_end_date(agency, clock):
    await post_series(agency, endDate="2027-03-17")
    clock.advance_time(weeks=5)

    await agency.run_job(extend_visit_series)

    assert (await list_scheduled_dates(agency))[-1] == "03-17"


async def test_job_adds_no_visit_for_a_deactivated_caregiver(agency, clock):
    await post_series(agency)
    await set_member_status(agency, agency.caregiver, "deactivated")
    clock.advance_time(weeks=1)

    await agency.run_job(extend_visit_series)

    assert (await list_scheduled_dates(agency))[-1] == "03-03"


async def test_job_does_not_fill_in_past_dates(agency, clock):
    await post_series(agency)
    clock.advance_time(weeks=10)

    await agency.run_job(extend_visit_series)

    assert (await list_scheduled_dates(agency))[7:9] == ["03-03", "03-24"]


async def test_deactivated_caregiver_is_reported_while_their_series_waits(agency, clock):
    await post_series(agency)
    await set_member_status(agency, agency.caregiver, "deactivated")
    clock.advance_time(weeks=10)

    assert await list_inactive_assignee_uids(agency) == [agency.caregiver.uid]


async def test_only_deactivated_members_with_upcoming_visits_are_reported(agency):
    await agency.add_member(status="deactivated")
    await agency.create_visit(caregiverUid=agency.manager.uid)
    await agency.create_visit()
    await set_member_status(agency, agency.caregiver, "deactivated")

    assert await list_inactive_assignee_uids(agency) == [agency.caregiver.uid]
