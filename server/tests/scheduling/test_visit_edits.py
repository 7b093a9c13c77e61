import asyncio
from uuid import uuid4

import pytest

from porchnote.audit.models import AuditEntry
from tests.support.schedule import (
    cancel_visit,
    edit_visit,
    list_notification_types,
    list_visits,
    set_member_status,
)


async def test_new_visit_notifies_its_caregiver(agency):
    await agency.create_visit()

    assert await list_notification_types(agency, agency.caregiver) == ["visit_assigned"]


async def test_manager_is_not_notified_of_their_own_changes(agency):
    visit = await agency.create_visit(caregiverUid=agency.manager.uid)
    await edit_visit(agency, visit, taskCodes=["laundry"])
    await cancel_visit(agency, visit)

    assert await list_notification_types(agency, agency.manager) == []


async def test_edit_raises_the_version(agency, clock):
    response = await edit_visit(agency, await agency.create_visit(), scheduledEnd=clock.format_time(hours=3))

    assert response.json()["version"] == 2


async def test_edit_notifies_the_caregiver(agency):
    await edit_visit(agency, await agency.create_visit(), taskCodes=["laundry"])

    assert await list_notification_types(agency, agency.caregiver) == ["visit_assigned", "visit_changed"]


async def test_edit_audits_the_changed_fields(agency, clock):
    visit = await agency.create_visit()

    await edit_visit(
        agency, visit, caregiverUid=visit["caregiverUid"], scheduledEnd=clock.format_time(hours=3)
    )

    [entry] = await agency.list_rows(AuditEntry, action="visit_updated")
    assert entry.changed_fields == ["scheduledEnd"]


async def test_edit_without_a_difference_keeps_the_version(agency):
    response = await edit_visit(
        agency, await agency.create_visit(), taskCodes=["meal_preparation", "bathing"]
    )

    assert response.json()["version"] == 1


async def test_one_of_two_concurrent_edits_gets_a_conflict(agency):
    visit = await agency.create_visit()

    responses = await asyncio.gather(
        edit_visit(agency, visit, taskCodes=["laundry"]), edit_visit(agency, visit, taskCodes=["shopping"])
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("end_minutes", "expected_code"), [(10, "end_before_start"), (1451, "visit_too_long")]
)
async def test_edit_validates_the_end_against_the_stored_start(agency, clock, end_minutes, expected_code):
    visit = await agency.create_visit()

    response = await edit_visit(agency, visit, scheduledEnd=clock.format_time(minutes=end_minutes))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


@pytest.mark.parametrize("field", ["patientId", "caregiverUid", "serviceTypeId"])
async def test_edit_rejects_an_id_of_another_organisation(agency, other_agency, field):
    foreign_visit = await other_agency.create_visit()

    response = await edit_visit(agency, await agency.create_visit(), **{field: foreign_visit[field]})

    assert response.status_code == 403


async def test_submitted_visit_cannot_be_edited(agency, submitted_visit):
    response = await edit_visit(agency, submitted_visit, taskCodes=[])

    assert (response.status_code, response.json()["code"]) == (422, "visit_submitted")


async def test_reassignment_notifies_both_caregivers(agency):
    substitute = await agency.add_member()

    await edit_visit(agency, await agency.create_visit(), caregiverUid=substitute.uid)

    assert await list_notification_types(agency, substitute) == ["visit_assigned"]
    assert await list_notification_types(agency, agency.caregiver) == ["visit_assigned", "visit_unassigned"]


async def test_visit_cannot_be_reassigned_to_a_deactivated_member(agency):
    former_member = await agency.add_member(status="deactivated")

    response = await edit_visit(agency, await agency.create_visit(), caregiverUid=former_member.uid)

    assert response.json()["code"] == "member_inactive"


async def test_visit_of_a_deactivated_member_accepts_other_edits(agency):
    visit = await agency.create_visit()
    await set_member_status(agency, agency.caregiver, "deactivated")

    response = await edit_visit(agency, visit, caregiverUid=visit["caregiverUid"], taskCodes=["laundry"])

    assert response.status_code == 200


async def test_visit_in_progress_cannot_be_reassigned(agency, open_chart):
    response = await edit_visit(agency, open_chart.visit, caregiverUid=agency.admin.uid)

    assert (response.status_code, response.json()["code"]) == (422, "visit_in_progress")


async def test_visit_in_progress_cannot_be_cancelled(agency, open_chart):
    response = await cancel_visit(agency, open_chart.visit)

    assert (response.status_code, response.json()["code"]) == (422, "visit_in_progress")


async def test_visit_in_progress_cannot_change_its_patient(agency, open_chart):
    response = await edit_visit(agency, open_chart.visit, patientId=(await agency.create_patient())["id"])

    assert response.json()["code"] == "visit_in_progress"


async def test_added_task_records_the_version_that_added_it(agency):
    response = await edit_visit(agency, await agency.create_visit(), taskCodes=["bathing", "laundry"])

    assert {task["code"]: task["addedInVersion"] for task in response.json()["tasks"]} == {
        "bathing": 1,
        "laundry": 2,
    }


async def test_removing_tasks_keeps_those_with_a_result(agency, open_chart):
    await open_chart.record_task_result("bathing")

    response = await edit_visit(agency, open_chart.visit, taskCodes=[])

    assert {task["code"]: task["result"] for task in response.json()["tasks"]} == {"bathing": "done"}


async def test_changing_the_patient_cancels_the_visit_and_returns_another(agency):
    visit = await agency.create_visit()
    patient = await agency.create_patient(firstName="Walter")

    replacement = (await edit_visit(agency, visit, patientId=patient["id"])).json()

    assert {
        item["id"]: (item["patientId"], item["status"]) for item in await list_visits(agency.manager)
    } == {
        visit["id"]: (visit["patientId"], "cancelled"),
        replacement["id"]: (patient["id"], "scheduled"),
    }


async def test_replayed_patient_change_returns_the_same_replacement(agency):
    visit = await agency.create_visit()
    patient = await agency.create_patient(firstName="Walter")
    agency.manager.headers["Idempotency-Key"] = str(uuid4())

    first_response = await edit_visit(agency, visit, patientId=patient["id"])
    second_response = await edit_visit(agency, visit, patientId=patient["id"])

    assert second_response.json()["id"] == first_response.json()["id"] != visit["id"]


async def test_cancellation_stores_its_reason(agency):
    visit = (await cancel_visit(agency, await agency.create_visit())).json()

    assert (visit["status"], visit["cancelReason"], visit["version"]) == ("cancelled", "Hospital stay", 2)


async def test_cancellation_notifies_the_caregiver(agency):
    await cancel_visit(agency, await agency.create_visit())

    assert await list_notification_types(agency, agency.caregiver) == ["visit_assigned", "visit_cancelled"]


async def test_cancellation_requires_a_reason(agency):
    response = await cancel_visit(agency, await agency.create_visit(), reason=" ")

    assert response.status_code == 422


async def test_cancellation_with_a_stale_version_gets_a_conflict(agency):
    visit = await agency.create_visit()
    await edit_visit(agency, visit, taskCodes=["laundry"])

    response = await cancel_visit(agency, visit, version=visit["version"])

    assert response.status_code == 409
