import asyncio
from uuid import uuid4

import pytest

from tests.support.adjustments import FAR_POSITION, adjust_visit, list_open_codes
from tests.support.qa import get_chart_review
from tests.support.server import parse_success

PHOTO_ID = str(uuid4())


async def convert_conflict_note(agency, visit_id):
    """Convert the visit's latest conflict note into a visit over the last hour."""
    note = [note for note in (await agency.get_visit(visit_id))["notes"] if note["isConflict"]][-1]
    period = {"actualStart": agency.clock.format_time(hours=-1), "actualEnd": agency.clock.format_time()}
    return await adjust_visit(agency, visit_id, "conflict_conversion", noteId=note["id"], **period)


@pytest.fixture
async def refused_chart(agency, scheduled_chart, clock):
    """A visit that its first caregiver worked offline after it was reassigned."""
    body = {"version": 1, "caregiverUid": (await agency.add_member()).uid}
    parse_success(await agency.manager.patch(f"/visits/{scheduled_chart.visit_id}", json=body))
    await scheduled_chart.clock_in(**FAR_POSITION)
    await scheduled_chart.record_task_result("bathing")
    await scheduled_chart.record_task_result("meal_preparation", result="refused", note="Not hungry.")
    await scheduled_chart.create_note(text="Bruise on the left arm.", photoIds=[PHOTO_ID])
    await scheduled_chart.record_signature("patient")
    await scheduled_chart.record_signature("staff")
    clock.advance_time(hours=1)
    await scheduled_chart.clock_out()
    return scheduled_chart


@pytest.fixture
async def worked_visit(agency, refused_chart):
    return parse_success(await convert_conflict_note(agency, refused_chart.visit_id))


async def test_conversion_creates_a_submitted_visit_for_the_author(agency, refused_chart, worked_visit):
    assert worked_visit["id"] != refused_chart.visit_id
    assert (worked_visit["caregiverUid"], worked_visit["status"]) == (agency.caregiver.uid, "submitted")


async def test_conversion_submits_the_refused_chart(agency, worked_visit):
    review = await get_chart_review(agency, worked_visit["id"])

    content = review["content"]
    assert [task["result"] for task in content["tasks"]] == ["done", "refused"]
    assert [(note["text"], note["photoIds"]) for note in content["notes"]] == [
        ("Bruise on the left arm.", [PHOTO_ID])
    ]
    assert [signature["signer"] for signature in content["signatures"]] == ["patient", "staff"]
    assert not review["submissions"][0]["isIncomplete"]


async def test_converted_clock_events_belong_to_the_caregiver(agency, worked_visit):
    events = [(event["type"], event["uid"]) for event in worked_visit["evvEvents"]]

    assert events == [("clock_in", agency.caregiver.uid), ("clock_out", agency.caregiver.uid)]


async def test_converted_clock_events_raise_their_exceptions(agency, worked_visit):
    assert await list_open_codes(agency, worked_visit["id"]) == ["outside_geofence"]


async def test_conversion_closes_the_conflict_and_keeps_the_reassignment(agency, refused_chart, worked_visit):
    source_visit = await agency.get_visit(refused_chart.visit_id)

    assert (source_visit["status"], source_visit["caregiverName"]) == ("scheduled", "Dana Reyes")
    assert await list_open_codes(agency, refused_chart.visit_id) == []


async def test_operation_after_the_conversion_reopens_the_conflict(agency, refused_chart, worked_visit):
    await refused_chart.create_note()

    assert await list_open_codes(agency, refused_chart.visit_id) == ["sync_conflict"]


async def test_concurrent_conversions_create_one_visit(agency, refused_chart):
    responses = await asyncio.gather(
        *(convert_conflict_note(agency, refused_chart.visit_id) for _ in range(2))
    )

    assert {response.json().get("code") for response in responses} == {None, "conflict_already_converted"}


async def test_clock_in_after_the_window_converts_onto_the_same_visit(agency, scheduled_chart, clock):
    clock.advance_time(hours=3)
    await scheduled_chart.clock_in()
    clock.advance_time(hours=1)

    parse_success(await convert_conflict_note(agency, scheduled_chart.visit_id))

    [item] = (await agency.manager.get("/qa-queue")).json()["items"]
    assert (item["id"], item["isIncomplete"]) == (scheduled_chart.visit_id, True)


async def test_conversion_that_duplicates_a_worked_visit_is_refused(agency, scheduled_chart, submitted_visit):
    await scheduled_chart.create_note()

    response = await convert_conflict_note(agency, submitted_visit["id"])

    assert response.json()["code"] == "visit_already_recorded"


@pytest.mark.usefixtures("worked_visit")
async def test_work_refused_after_the_conversion_is_in_the_payroll_check(agency, refused_chart, clock):
    clock.advance_time(hours=2)
    await refused_chart.clock_out()

    check = parse_success(await agency.manager.get("/payroll/check", params={"date": clock.now.date()}))

    assert [conflict["visitId"] for conflict in check["conflicts"]] == [refused_chart.visit_id]


async def test_work_refused_after_the_conversion_is_converted_separately(
    agency, refused_chart, worked_visit, clock
):
    clock.advance_time(days=1)
    await refused_chart.clock_in()
    await refused_chart.create_note(text="Second day.")
    clock.advance_time(hours=1)

    second_visit = parse_success(await convert_conflict_note(agency, refused_chart.visit_id))

    assert second_visit["id"] != worked_visit["id"]
    assert [note["text"] for note in second_visit["notes"]] == ["Second day."]


async def test_converted_note_is_once_in_the_patients_recent_notes(agency, worked_visit):
    patient = parse_success(await agency.manager.get(f"/patients/{worked_visit['patientId']}"))

    assert [note["visitId"] for note in patient["recentNotes"]] == [worked_visit["id"]]


async def test_converted_fall_is_one_incident(agency, refused_chart):
    await refused_chart.create_note(type="fall")

    parse_success(await convert_conflict_note(agency, refused_chart.visit_id))

    assert (await agency.manager.get("/dashboard")).json()["incidentCount"] == 1
