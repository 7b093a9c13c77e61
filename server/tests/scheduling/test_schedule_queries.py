from tests.support.schedule import (
    cancel_visit,
    create_series_visits,
    list_scheduled_dates,
    list_visits,
    post_series,
)
from tests.support.server import parse_success

WEDNESDAY_PERIOD = {"scheduledStart": "2027-01-13T15:00:00Z", "scheduledEnd": "2027-01-13T17:00:00Z"}


async def search_caregivers(agency, **fields):
    response = await agency.manager.post("/schedule/caregivers/search", json=WEDNESDAY_PERIOD | fields)
    return parse_success(response)["items"]


async def get_availability(agency, **fields):
    [caregiver] = await search_caregivers(agency, query=" CARLA ", **fields)
    return caregiver


async def search_overlapping_ids(agency, **fields):
    recurrence = {"weekdays": [3], "startDate": "2027-01-06", "startTime": "09:00", "endTime": "11:00"}
    body = await agency.build_visit_body(**recurrence | fields)
    response = await agency.manager.post("/schedule/overlaps/search", json=body)
    return [visit["id"] for visit in parse_success(response)["items"]]


async def test_period_includes_a_night_shift_from_the_day_before(agency):
    await post_series(agency, weekdays=[3, 4, 5], startTime="22:00", endTime="06:00")
    period = {"from": "2027-01-14T00:00:00-05:00", "to": "2027-01-15T00:00:00-05:00"}

    assert await list_scheduled_dates(agency, **period) == ["01-13", "01-14"]


async def test_newest_first_order_continues_from_its_cursor(agency):
    visits = await create_series_visits(agency)

    assert await list_scheduled_dates(agency, order="newest_first", cursor=visits[2]["id"]) == [
        "01-20",
        "01-13",
    ]


async def test_caregiver_cannot_list_the_visits_of_other_patients(agency):
    await agency.create_visit()

    assert await list_visits(await agency.add_member(), caregiverUid=agency.caregiver.uid) == []


async def test_caregiver_search_lists_active_members_of_every_role(agency, other_agency):
    await other_agency.add_member()
    await agency.add_member(status="deactivated")
    await agency.add_member(status="invited")

    assert [item["role"] for item in await search_caregivers(agency)] == ["admin", "caregiver", "manager"]


async def test_caregiver_search_continues_from_its_cursor(agency):
    response = await agency.manager.post(
        "/schedule/caregivers/search", params={"cursor": agency.caregiver.uid}, json=WEDNESDAY_PERIOD
    )

    assert [item["uid"] for item in response.json()["items"]] == [agency.manager.uid]


async def test_overlapping_visit_shows_as_a_booking(agency):
    await post_series(agency)

    caregiver = await get_availability(agency)

    assert (caregiver["bookedStart"], caregiver["bookedEnd"]) == (
        "2027-01-13T14:00:00Z",
        "2027-01-13T16:00:00Z",
    )


async def test_adjacent_visit_is_no_booking(agency):
    await post_series(agency, endTime="10:00")

    assert (await get_availability(agency))["bookedStart"] is None


async def test_cancelled_and_excluded_visits_do_not_count(agency):
    await cancel_visit(agency, await agency.create_visit(**WEDNESDAY_PERIOD))
    visit = await agency.create_visit(**WEDNESDAY_PERIOD)

    caregiver = await get_availability(agency, excludedVisitId=visit["id"])

    assert (caregiver["bookedStart"], caregiver["workweekMinutes"]) == (None, 0)


async def test_hours_belong_to_the_assigned_member_only(agency):
    await agency.create_visit()

    assert [item["workweekMinutes"] for item in await search_caregivers(agency)] == [0, 120, 0]


async def test_hours_end_at_the_workweek_boundary(agency):
    await post_series(agency, weekdays=[6], startTime="22:00", endTime="06:00")

    assert (await get_availability(agency))["workweekMinutes"] == 120


async def test_finished_visit_counts_with_its_clock_times(agency, scheduled_chart):
    await scheduled_chart.work_visit(duration_minutes=45)

    assert (await get_availability(agency))["workweekMinutes"] == 45


async def test_overtime_starts_above_the_threshold(agency):
    await post_series(agency, weekdays=[4, 5], startTime="01:00", endTime="20:00")

    assert not (await get_availability(agency))["causesOvertime"]
    assert (await get_availability(agency, scheduledEnd="2027-01-13T17:01:00Z"))["causesOvertime"]


async def test_overlap_search_finds_the_caregivers_visit_in_a_later_week(agency):
    visit = await agency.create_visit(**WEDNESDAY_PERIOD)
    await agency.create_visit()

    assert await search_overlapping_ids(agency) == [visit["id"]]


async def test_overlap_search_finds_the_patients_visit_with_another_caregiver(agency):
    visit = await agency.create_visit(**WEDNESDAY_PERIOD, caregiverUid=agency.admin.uid)
    await agency.create_visit(**WEDNESDAY_PERIOD, caregiverUid=agency.admin.uid)

    assert await search_overlapping_ids(agency, patientId=visit["patientId"]) == [visit["id"]]


async def test_overlap_search_ignores_the_series_that_is_being_edited(agency):
    series = parse_success(await post_series(agency))
    visit = await agency.create_visit(**WEDNESDAY_PERIOD)

    assert await search_overlapping_ids(agency, excludedSeriesId=series["id"]) == [visit["id"]]
