import asyncio

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.scheduling.jobs import mark_missed_visits
from tests.support.schedule import cancel_visit, edit_visit


async def test_visit_without_a_clock_in_becomes_missed_with_the_same_version(missed_visit):
    assert (missed_visit["status"], missed_visit["version"]) == ("missed", 1)


async def test_missed_visit_is_flagged(missed_visit):
    assert [exception["code"] for exception in missed_visit["evvExceptions"]] == ["missing_clock_in"]


async def test_visit_is_not_missed_at_its_scheduled_end(agency, scheduled_chart, clock):
    clock.advance_time(minutes=130)

    await agency.run_job(mark_missed_visits)

    assert (await agency.get_visit(scheduled_chart.visit_id))["status"] == "scheduled"


async def test_concurrent_runs_mark_a_visit_once(agency, clock):
    await agency.create_visit()
    clock.advance_time(hours=3)

    await asyncio.gather(agency.run_job(mark_missed_visits), agency.run_job(mark_missed_visits))

    assert len(await agency.list_rows(AuditEntry, action="visit_missed")) == 1


async def test_job_does_not_overwrite_a_concurrent_clock_in(agency, scheduled_chart, clock):
    clock.advance_time(hours=3)

    await asyncio.gather(
        scheduled_chart.clock_in(deviceTime=clock.format_time(hours=-3)), agency.run_job(mark_missed_visits)
    )

    assert (await agency.get_visit(scheduled_chart.visit_id))["status"] == "in_progress"


async def test_offline_clock_in_inside_the_window_starts_a_missed_visit(missed_visit, scheduled_chart):
    visit = (await scheduled_chart.clock_in(deviceTime=missed_visit["scheduledStart"])).json()

    assert (visit["status"], visit["evvExceptions"]) == ("in_progress", [])


@pytest.mark.usefixtures("missed_visit")
async def test_clock_in_after_the_window_is_stored_as_a_broken_rule(scheduled_chart):
    response = await scheduled_chart.clock_in()

    assert (response.status_code, response.json()["details"]["isStored"]) == (422, True)


async def test_rescheduling_restores_a_missed_visit(agency, missed_visit, clock):
    response = await edit_visit(
        agency,
        missed_visit,
        scheduledStart=clock.format_time(hours=1),
        scheduledEnd=clock.format_time(hours=2),
    )

    assert (response.json()["status"], response.json()["evvExceptions"]) == ("scheduled", [])


async def test_missed_visit_of_a_discharged_patient_cannot_be_rescheduled(agency, missed_visit, clock):
    await agency.manager.post(f"/patients/{missed_visit['patientId']}/discharge")

    response = await edit_visit(agency, missed_visit, scheduledEnd=clock.format_time(hours=2))

    assert (response.status_code, response.json().get("code")) == (422, "patient_discharged")


async def test_visit_that_is_moved_to_another_past_time_stays_missed(agency, missed_visit, clock):
    response = await edit_visit(agency, missed_visit, scheduledEnd=clock.format_time(minutes=-5))

    assert response.json()["status"] == "missed"


async def test_cancelling_a_missed_visit_clears_its_flag(agency, missed_visit):
    assert (await cancel_visit(agency, missed_visit)).json()["evvExceptions"] == []
