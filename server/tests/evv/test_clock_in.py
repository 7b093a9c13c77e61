import asyncio
from datetime import datetime, timedelta

import pytest

from porchnote.audit.models import AuditEntry
from tests.support.agency import HOME_POSITION
from tests.support.chart import ChartClient

METERS_PER_DEGREE_OF_LATITUDE = 111_195


async def test_clock_in_starts_the_visit(agency, scheduled_chart, clock):
    await scheduled_chart.clock_in()

    visit = await agency.get_visit(scheduled_chart.visit_id)
    assert (visit["status"], datetime.fromisoformat(visit["actualStart"])) == ("in_progress", clock.now)


async def test_clock_in_is_audited_with_caregiver_and_patient(agency, open_chart):
    [entry] = await agency.list_rows(AuditEntry, action="clocked_in")

    assert (str(entry.uid), str(entry.patient_id)) == (agency.caregiver.uid, open_chart.visit["patientId"])


@pytest.mark.parametrize(("distance_m", "is_outside"), [(50, False), (2000, True)])
async def test_distance_is_recorded_and_never_blocks(scheduled_chart, distance_m, is_outside):
    response = await scheduled_chart.clock_in(
        lat=HOME_POSITION["lat"] + distance_m / METERS_PER_DEGREE_OF_LATITUDE
    )

    [event] = response.json()["evvEvents"]
    assert (round(event["distanceM"]), event["outsideGeofence"]) == (distance_m, is_outside)


async def test_missing_location_requires_a_reason(scheduled_chart):
    response = await scheduled_chart.clock_in(lat=None, lng=None, locationMissingReason=" ")

    assert response.json()["details"]["fields"][0]["code"] == "location_reason_required"


@pytest.mark.parametrize(
    ("offset_minutes", "code"), [(-21, "clock_in_too_early"), (131, "clock_in_too_late")]
)
async def test_clock_in_outside_the_window_is_refused_and_stored(
    scheduled_chart, clock, offset_minutes, code
):
    response = await scheduled_chart.clock_in(deviceTime=clock.format_time(minutes=offset_minutes))

    assert (response.status_code, response.json()["code"], response.json()["details"]["isStored"]) == (
        422,
        code,
        True,
    )


async def test_window_is_judged_on_effective_time(scheduled_chart, clock):
    response = await scheduled_chart.clock_in(
        deviceTime=clock.format_time(hours=-5), clockOffsetMs=5 * 3_600_000
    )

    [event] = response.json()["evvEvents"]
    assert datetime.fromisoformat(event["effectiveTime"]) == clock.now
    assert datetime.fromisoformat(event["deviceTime"]) == clock.now - timedelta(hours=5)


async def test_concurrent_clock_ins_record_one_event(agency, scheduled_chart):
    await asyncio.gather(*(scheduled_chart.clock_in() for _ in range(3)))

    assert len((await agency.get_visit(scheduled_chart.visit_id))["evvEvents"]) == 1


async def test_member_who_was_never_assigned_cannot_clock_in(agency, scheduled_chart, clock):
    response = await ChartClient(agency.manager, clock, scheduled_chart.visit).clock_in()

    assert response.status_code == 403
