import asyncio

import pytest

from porchnote.notifications.models import Notification
from porchnote.scheduling.jobs import mark_missed_visits
from porchnote.visits.models import Visit
from tests.support.adjustments import adjust_visit, build_attestation
from tests.support.server import parse_success


def build_paper_chart(clock):
    return {
        "actualStart": clock.format_time(hours=-3),
        "actualEnd": clock.format_time(hours=-1),
        "doneTaskCodes": ["bathing", "laundry"],
    }


@pytest.fixture
async def paper_visit(agency, scheduled_chart, clock):
    clock.advance_time(hours=3)
    await agency.run_job(mark_missed_visits)
    return parse_success(
        await adjust_visit(agency, scheduled_chart.visit_id, "paper_visit", **build_paper_chart(clock))
    )


@pytest.fixture
async def unscheduled_body(agency, clock):
    return {
        "patientId": (await agency.create_patient())["id"],
        "caregiverUid": agency.caregiver.uid,
        "serviceTypeId": agency.service_type_id,
        **build_paper_chart(clock),
        **await build_attestation(agency),
    }


async def test_missed_visit_entered_from_paper_is_submitted_without_exceptions(paper_visit):
    assert (paper_visit["status"], paper_visit["evvExceptions"]) == ("submitted", [])


async def test_planned_task_that_is_not_on_paper_is_not_done(paper_visit):
    results = {task["code"]: task["result"] for task in paper_visit["tasks"]}

    assert results == {"bathing": "done", "meal_preparation": "not_done", "laundry": "done"}


async def test_offline_clock_in_after_paper_entry_is_a_stored_conflict(scheduled_chart, paper_visit, clock):
    response = await scheduled_chart.clock_in(deviceTime=clock.format_time(hours=-3))

    assert (response.status_code, response.json()["details"]["isStored"]) == (409, True)


async def test_unscheduled_paper_visit_is_submitted_with_its_adjustment(agency, unscheduled_body):
    visit = parse_success(await agency.manager.post("/paper-visits", json=unscheduled_body))

    assert visit["status"] == "submitted"
    assert [adjustment["kind"] for adjustment in visit["adjustments"]] == ["paper_visit"]


async def test_deactivated_caregiver_can_be_credited_with_a_paper_visit(agency, unscheduled_body):
    caregiver = await agency.add_member(status="deactivated")

    response = await agency.manager.post(
        "/paper-visits", json=unscheduled_body | {"caregiverUid": caregiver.uid}
    )

    assert response.status_code == 201


async def test_caregiver_of_another_organisation_is_refused(agency, other_agency, unscheduled_body):
    body = unscheduled_body | {"caregiverUid": other_agency.caregiver.uid}

    response = await agency.manager.post("/paper-visits", json=body)

    assert response.status_code == 403


async def test_paper_visit_entered_twice_is_stored_once(agency, unscheduled_body):
    await agency.manager.post("/paper-visits", json=unscheduled_body)

    response = await agency.admin.post("/paper-visits", json=unscheduled_body)

    assert response.json()["code"] == "visit_already_recorded"
    assert len(await agency.list_rows(Visit)) == 1


async def test_paper_visit_entered_by_two_managers_at_once_is_stored_once(agency, unscheduled_body):
    await asyncio.gather(
        *(
            client.post("/paper-visits", json=unscheduled_body)
            for client in [agency.manager, agency.admin] * 2
        )
    )

    assert len(await agency.list_rows(Visit)) == 1


async def test_unscheduled_paper_visit_cannot_duplicate_a_scheduled_visit(agency, unscheduled_body):
    await agency.create_visit(
        patientId=unscheduled_body["patientId"],
        scheduledStart=unscheduled_body["actualStart"],
        scheduledEnd=unscheduled_body["actualEnd"],
    )

    response = await agency.manager.post("/paper-visits", json=unscheduled_body)

    assert (response.status_code, response.json().get("code")) == (422, "visit_already_scheduled")


async def test_fall_on_paper_notifies_the_other_managers(agency, unscheduled_body):
    body = unscheduled_body | {"noteType": "fall", "noteText": "Slipped in the hall."}

    await agency.manager.post("/paper-visits", json=body)

    [notification] = await agency.list_rows(Notification, type="event_reported")
    assert str(notification.uid) == agency.admin.uid
