import pytest

from porchnote.scheduling.jobs import extend_visit_series
from tests.support.schedule import (
    create_series_visits,
    edit_following_visits,
    edit_visit,
    list_notification_types,
    list_scheduled_dates,
    post_series,
)
from tests.support.server import parse_success


async def post_bulk_request(agency, action, **fields):
    """By default, selects the caregiver's visits from today onwards."""
    selection = {"caregiverUid": agency.caregiver.uid, "startDate": "2027-01-12", "reason": "No cover"}
    return await agency.manager.post(f"/schedule/bulk-{action}", json=selection | fields)


async def extend_series_after(agency, week_count):
    agency.clock.advance_time(weeks=week_count)
    await agency.run_job(extend_visit_series)


async def test_cancellation_covers_both_ends_of_the_local_date_range(agency):
    await post_series(agency, startTime="22:00", endTime="06:00", endDate="2027-02-03")

    await post_bulk_request(agency, "cancel", startDate="2027-01-20", endDate="2027-01-27")

    assert await list_scheduled_dates(agency) == ["01-13", "02-03"]


async def test_cancellation_for_a_patient_leaves_other_patients(agency):
    visit = await agency.create_visit()
    await post_series(agency, endDate="2027-01-13")

    await post_bulk_request(agency, "cancel", caregiverUid=None, patientId=visit["patientId"])

    assert await list_scheduled_dates(agency) == ["01-13"]


async def test_visit_in_progress_is_left_unchanged(agency, open_chart):
    response = await post_bulk_request(agency, "cancel")

    assert (response.status_code, (await agency.get_visit(open_chart.visit_id))["status"]) == (
        204,
        "in_progress",
    )


async def test_open_ended_cancellation_ends_the_series(agency):
    await post_series(agency)

    await post_bulk_request(agency, "cancel", startDate="2027-01-20")
    await extend_series_after(agency, 2)

    assert await list_scheduled_dates(agency) == ["01-13"]


async def test_cancellation_beyond_the_horizon_leaves_a_gap_in_the_series(agency):
    await post_series(agency)

    await post_bulk_request(agency, "cancel", startDate="2027-03-15", endDate="2027-03-21")
    await extend_series_after(agency, 3)

    assert (await list_scheduled_dates(agency))[-3:] == ["03-03", "03-10", "03-24"]


async def test_series_returns_to_its_caregiver_after_a_reassigned_range(agency):
    await post_series(agency)

    await post_bulk_request(agency, "reassign", endDate="2027-01-20", newCaregiverUid=agency.admin.uid)
    await extend_series_after(agency, 1)

    assert await list_scheduled_dates(agency, caregiverUid=agency.admin.uid) == ["01-13", "01-20"]


async def test_open_ended_reassignment_moves_the_series_from_its_start_date(agency):
    await post_series(agency)

    await post_bulk_request(agency, "reassign", startDate="2027-03-15", newCaregiverUid=agency.admin.uid)
    await extend_series_after(agency, 3)

    assert await list_scheduled_dates(agency, caregiverUid=agency.admin.uid) == ["03-17", "03-24"]


async def test_reassignment_notifies_the_new_caregiver_once(agency):
    await post_series(agency)
    await agency.create_visit()

    await post_bulk_request(agency, "reassign", newCaregiverUid=agency.admin.uid)

    assert await list_notification_types(agency, agency.admin) == ["schedule_changed"]


async def test_offline_clock_in_is_stored_after_a_bulk_reassignment(agency, scheduled_chart):
    await post_bulk_request(agency, "reassign", newCaregiverUid=agency.admin.uid)

    assert (await scheduled_chart.clock_in()).json()["details"]["isStored"]


async def test_substitute_keeps_a_visit_of_a_series_that_was_ended(agency):
    visits = await create_series_visits(agency)
    covered_visit = (await edit_visit(agency, visits[1], caregiverUid=agency.admin.uid)).json()
    await post_bulk_request(agency, "cancel")

    await edit_following_visits(agency, covered_visit, taskCodes=[])

    assert await list_scheduled_dates(agency) == ["01-20"]


@pytest.mark.usefixtures("open_chart")
async def test_preview_counts_what_a_change_would_affect(agency):
    await post_series(agency)
    await post_series(agency, caregiverUid=agency.admin.uid, endDate="2027-01-20")

    response = await post_bulk_request(agency, "preview", newCaregiverUid=agency.admin.uid)

    assert response.json() == {"visitCount": 8, "seriesCount": 1, "inProgressCount": 1, "overlapCount": 2}


async def test_preview_counts_visits_beyond_the_horizon(agency):
    await post_series(agency)

    response = await post_bulk_request(agency, "preview", startDate="2027-06-01", endDate="2027-06-14")

    assert response.json()["visitCount"] == 2


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"caregiverUid": None}, "selection_invalid"),
        ({"endDate": "2027-01-11"}, "last_day_before_first"),
        ({"endDate": "2127-01-11"}, "date_too_distant"),
    ],
)
async def test_invalid_selection_is_rejected(agency, fields, expected_code):
    assert (await post_bulk_request(agency, "cancel", **fields)).json()["code"] == expected_code


async def test_caregiver_of_another_organisation_is_forbidden(agency, other_agency):
    response = await post_bulk_request(agency, "preview", caregiverUid=other_agency.caregiver.uid)

    assert response.status_code == 403


async def test_discharge_ends_the_series_and_leaves_only_past_visits(agency, clock):
    visits = await create_series_visits(agency)
    clock.advance_time(days=2)

    parse_success(await agency.manager.post(f"/patients/{visits[0]['patientId']}/discharge"))
    await extend_series_after(agency, 2)

    assert await list_scheduled_dates(agency) == ["01-13"]


async def test_cancelled_range_stays_empty_after_the_series_is_shortened_and_extended(agency):
    visits = await create_series_visits(agency)
    await post_bulk_request(agency, "cancel", startDate="2027-03-15", endDate="2027-03-21")

    await edit_following_visits(agency, visits[0], endDate="2027-01-20")
    await edit_following_visits(agency, visits[0], endDate=None)
    await extend_series_after(agency, 3)

    assert (await list_scheduled_dates(agency))[-3:] == ["03-03", "03-10", "03-24"]
