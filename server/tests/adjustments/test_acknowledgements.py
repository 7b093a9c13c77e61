import pytest

from porchnote.evv.jobs import flag_missing_clock_outs
from porchnote.notifications.models import Notification
from porchnote.scheduling.jobs import mark_missed_visits
from porchnote.visits.models import Visit
from tests.support.adjustments import (
    FAR_POSITION,
    acknowledge_exception,
    adjust_visit,
    get_reason_code,
    list_open_codes,
    work_past_visit,
)
from tests.support.server import parse_success


@pytest.fixture
async def acknowledged_chart(agency, scheduled_chart):
    """A complete chart in progress whose far clock-in is acknowledged."""
    await scheduled_chart.clock_in(**FAR_POSITION)
    await scheduled_chart.complete_chart()
    parse_success(await acknowledge_exception(agency, scheduled_chart.visit_id, "outside_geofence"))
    return scheduled_chart


async def test_acknowledged_exception_stays_on_the_visit(agency, acknowledged_chart):
    visit = await agency.get_visit(acknowledged_chart.visit_id)

    assert visit["evvExceptions"] == [{"code": "outside_geofence", "isAcknowledged": True}]
    assert visit["adjustments"][0]["acknowledgedExceptionCodes"] == ["outside_geofence"]


async def test_acknowledgement_is_not_an_edit(agency, acknowledged_chart):
    [visit] = await agency.list_rows(Visit)

    assert (visit.version, visit.is_manually_edited) == (1, False)
    assert await agency.list_rows(Notification, type="time_adjusted") == []


@pytest.mark.parametrize(("position", "expected_codes"), [(FAR_POSITION, ["outside_geofence"]), ({}, [])])
async def test_only_a_later_occurrence_reopens_an_exception(
    agency, acknowledged_chart, position, expected_codes
):
    parse_success(await acknowledged_chart.clock_out(**position))

    assert await list_open_codes(agency, acknowledged_chart.visit_id) == expected_codes


async def test_overlap_with_another_visit_reopens_the_exception(agency):
    visit_id = await work_past_visit(agency, start_minutes=-120, end_minutes=-60)
    await work_past_visit(agency, start_minutes=-150, end_minutes=-110, addressLine1="7 Oak Avenue")
    parse_success(await acknowledge_exception(agency, visit_id, "overlapping_visit"))

    await work_past_visit(agency, start_minutes=-70, end_minutes=0, addressLine1="9 Elm Road")

    assert await list_open_codes(agency, visit_id) == ["overlapping_visit"]


async def test_acknowledgement_made_before_a_clock_event_arrived_is_refused(agency, scheduled_chart):
    await scheduled_chart.clock_in(**FAR_POSITION)
    await scheduled_chart.complete_chart()
    await scheduled_chart.clock_out(**FAR_POSITION)

    response = await adjust_visit(
        agency,
        scheduled_chart.visit_id,
        "acknowledgement",
        exceptionCodes=["outside_geofence"],
        phoneRecordCount=1,
    )

    assert response.status_code == 409


async def test_exception_that_is_not_raised_cannot_be_acknowledged(agency, open_chart):
    response = await acknowledge_exception(agency, open_chart.visit_id, "mock_location")

    assert response.json()["code"] == "exception_not_open"


async def test_missing_clock_out_cannot_be_acknowledged(agency, open_chart, clock):
    clock.advance_time(hours=5)
    await agency.run_job(flag_missing_clock_outs)

    response = await acknowledge_exception(agency, open_chart.visit_id, "missing_clock_out")

    assert response.json()["code"] == "exception_needs_correction"


async def test_missed_reason_closes_the_exception(agency, missed_visit):
    response = await adjust_visit(agency, missed_visit["id"], "missed_reason")

    assert response.json()["status"] == "missed"
    assert await list_open_codes(agency, missed_visit["id"]) == []


async def test_missed_reason_requires_a_missed_visit_reason_code(agency, missed_visit):
    edit_reason = await get_reason_code(agency, "entry_error")

    response = await adjust_visit(agency, missed_visit["id"], "missed_reason", reasonCodeId=edit_reason["id"])

    assert response.json()["code"] == "reason_code_unusable"


async def test_rescheduled_visit_that_is_missed_again_needs_a_new_reason(agency, missed_visit, clock):
    parse_success(await adjust_visit(agency, missed_visit["id"], "missed_reason"))
    period = {"scheduledStart": clock.format_time(hours=1), "scheduledEnd": clock.format_time(hours=2)}
    body = {"version": missed_visit["version"], **period}
    parse_success(await agency.manager.patch(f"/visits/{missed_visit['id']}", json=body))
    clock.advance_time(hours=3)

    await agency.run_job(mark_missed_visits)

    assert await list_open_codes(agency, missed_visit["id"]) == ["missing_clock_in"]
