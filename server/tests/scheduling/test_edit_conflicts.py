"""Operations that a phone queued before it learned of a manager's edit."""

from uuid import uuid4

import pytest

from tests.support.chart import ChartClient
from tests.support.schedule import cancel_visit, edit_visit, list_notification_types
from tests.support.server import parse_success


def get_refusal(response):
    return response.status_code, response.json()["code"], response.json()["details"]["isStored"]


@pytest.fixture
async def reassigned_chart(agency, scheduled_chart):
    parse_success(await edit_visit(agency, scheduled_chart.visit, caregiverUid=agency.admin.uid))
    return scheduled_chart


async def test_chart_is_submitted_after_the_visit_moved_by_ten_minutes(agency, scheduled_chart, clock):
    parse_success(
        await edit_visit(agency, scheduled_chart.visit, scheduledStart=clock.format_time(minutes=20))
    )

    visit = await scheduled_chart.work_visit()

    assert (visit["status"], visit["evvExceptions"]) == ("submitted", [])


async def test_chart_is_submitted_after_the_service_changed(agency, scheduled_chart):
    service_type = (await agency.manager.get("/service-types")).json()["items"][1]
    parse_success(await edit_visit(agency, scheduled_chart.visit, serviceTypeId=service_type["id"]))

    assert (await scheduled_chart.work_visit())["status"] == "submitted"


async def test_clock_in_conflicts_after_the_visit_moved_out_of_the_window(agency, scheduled_chart, clock):
    await edit_visit(agency, scheduled_chart.visit, scheduledStart=clock.format_time(hours=1))

    assert get_refusal(await scheduled_chart.clock_in()) == (409, "clock_in_too_early", True)


async def test_clock_in_conflicts_after_cancellation(agency, scheduled_chart):
    await cancel_visit(agency, scheduled_chart.visit)

    assert get_refusal(await scheduled_chart.clock_in()) == (409, "visit_cancelled", True)


async def test_clock_in_conflicts_after_reassignment(reassigned_chart):
    assert get_refusal(await reassigned_chart.clock_in()) == (409, "visit_reassigned", True)


async def test_first_caregivers_operation_is_stored_after_a_second_reassignment(agency, reassigned_chart):
    parse_success(
        await edit_visit(agency, reassigned_chart.visit, version=2, caregiverUid=agency.manager.uid)
    )

    assert get_refusal(await reassigned_chart.clock_in()) == (409, "visit_reassigned", True)


async def test_chart_is_submitted_after_the_visit_was_assigned_back(agency, reassigned_chart):
    await edit_visit(agency, reassigned_chart.visit, version=2, caregiverUid=agency.caregiver.uid)

    assert (await reassigned_chart.work_visit())["status"] == "submitted"


async def test_member_who_was_never_assigned_is_forbidden(agency, reassigned_chart, clock):
    chart = ChartClient(await agency.add_member(), clock, reassigned_chart.visit)

    assert (await chart.clock_in()).status_code == 403


async def test_conflict_flags_the_visit_and_keeps_the_reassignment(agency, reassigned_chart):
    await reassigned_chart.clock_in()

    visit = await agency.get_visit(reassigned_chart.visit_id)
    assert (visit["caregiverUid"], visit["status"]) == (agency.admin.uid, "scheduled")
    assert [exception["code"] for exception in visit["evvExceptions"]] == ["sync_conflict"]


async def test_fall_in_a_conflict_note_notifies_managers(agency, reassigned_chart):
    await reassigned_chart.clock_in()
    await reassigned_chart.create_note(type="fall")

    assert await list_notification_types(agency, agency.manager) == ["event_reported", "sync_conflict"]


async def test_fall_in_an_old_conflict_note_is_a_recent_incident(agency, reassigned_chart, clock):
    await reassigned_chart.clock_in()
    clock.advance_time(days=4)

    await reassigned_chart.create_note(type="fall")

    assert (await agency.manager.get("/dashboard")).json()["incidentCount"] == 1


async def test_replayed_refusal_is_stored_once(agency, reassigned_chart):
    key = uuid4()
    await reassigned_chart.clock_in(idempotency_key=key)

    response = await reassigned_chart.clock_in(idempotency_key=key)

    [note] = (await agency.get_visit(reassigned_chart.visit_id))["notes"]
    assert (response.status_code, len(note["refusedOperations"])) == (409, 1)


async def test_refusal_carries_a_visit_that_the_caregiver_may_still_read(agency, reassigned_chart):
    await agency.create_visit(patientId=reassigned_chart.visit["patientId"])

    response = await reassigned_chart.clock_in()

    assert response.json()["details"]["visit"]["caregiverUid"] == agency.admin.uid


async def test_offline_note_stays_with_the_original_patient(agency, scheduled_chart):
    patient = await agency.create_patient(firstName="Walter")
    replacement = parse_success(await edit_visit(agency, scheduled_chart.visit, patientId=patient["id"]))

    await scheduled_chart.create_note(text="Slept well.")

    assert (await agency.get_visit(replacement["id"]))["notes"] == []
    assert (await agency.get_visit(scheduled_chart.visit_id))["notes"][0]["text"] == "Slept well."


async def test_result_of_a_removed_task_conflicts(agency, open_chart):
    await edit_visit(agency, open_chart.visit, taskCodes=["meal_preparation"])

    assert get_refusal(await open_chart.record_task_result("bathing")) == (409, "task_removed", True)


async def test_task_added_meanwhile_records_the_clock_out_and_returns_the_chart(agency, open_chart):
    await edit_visit(agency, open_chart.visit, taskCodes=["bathing", "meal_preparation", "laundry"])
    await open_chart.complete_chart()

    visit = (await open_chart.clock_out()).json()

    assert visit["status"] == "returned"
    assert [event["type"] for event in visit["evvEvents"]] == ["clock_in", "clock_out"]


async def test_added_task_blocks_the_clock_out_of_a_phone_that_has_it(agency, open_chart):
    await edit_visit(agency, open_chart.visit, taskCodes=["bathing", "meal_preparation", "laundry"])
    await open_chart.complete_chart()

    assert get_refusal(await open_chart.clock_out(visitVersion=2)) == (422, "tasks_incomplete", True)


async def test_diagnosis_that_another_user_changed_conflicts(agency, open_chart, clock):
    other_visit = await agency.create_visit(
        patientId=open_chart.visit["patientId"], caregiverUid=agency.admin.uid
    )
    other_chart = ChartClient(agency.admin, clock, other_visit)
    await other_chart.clock_in()
    path, diagnosis = f"diagnoses/{uuid4()}", {"code": "I10", "description": "Hypertension"}
    await open_chart.send_operation("PUT", path, diagnosis)
    await other_chart.send_operation("PUT", path, diagnosis | {"version": 1, "status": "resolved"})

    response = await open_chart.send_operation("PUT", path, diagnosis | {"version": 1, "code": "I15.9"})

    assert get_refusal(response) == (409, "record_changed", True)
