from uuid import uuid4

import pytest

from tests.support.server import parse_success

MEDICATION = {"name": "Metformin", "dose": "500 mg", "route": "By mouth", "frequency": "Twice a day"}


async def test_pending_task_blocks_clock_out(open_chart):
    await open_chart.complete_chart()
    await open_chart.record_task_result("bathing", result="pending")

    assert (await open_chart.clock_out()).json()["code"] == "tasks_incomplete"


async def test_missing_signature_blocks_clock_out(open_chart):
    await open_chart.record_task_result("bathing")
    await open_chart.record_task_result("meal_preparation")
    await open_chart.record_signature("staff")

    assert (await open_chart.clock_out()).json()["code"] == "signatures_missing"


@pytest.mark.parametrize(
    ("signer", "reason", "expected_status"),
    [("patient", "Asleep", 201), ("patient", " ", 422), ("staff", "Busy", 422)],
)
async def test_only_a_patient_with_a_reason_may_skip_signing(open_chart, signer, reason, expected_status):
    response = await open_chart.record_signature(signer, svgPath=None, unableReason=reason)

    assert response.status_code == expected_status


@pytest.mark.parametrize("svg_path", ["M10 10\nL200 150", "M10 10 L20 20 300 200", "M10 10 200 150"])
async def test_signature_path_may_use_the_short_forms_of_svg(open_chart, svg_path):
    assert (await open_chart.record_signature("staff", svgPath=svg_path)).status_code == 201


async def test_submitted_chart_is_read_only(agency, scheduled_chart):
    await scheduled_chart.work_visit()

    response = await scheduled_chart.record_task_result("bathing", result="refused", note="Too tired")

    assert response.json()["code"] == "visit_submitted"
    assert (await agency.get_visit(scheduled_chart.visit_id))["tasks"][0]["result"] == "done"


async def test_saved_note_cannot_be_overwritten(agency, open_chart):
    note_id = str(uuid4())
    await open_chart.create_note(id=note_id, text="Original")

    await open_chart.create_note(id=note_id, text="Changed")

    notes = (await agency.get_visit(open_chart.visit_id))["notes"]
    assert [note["text"] for note in notes if note["id"] == note_id] == ["Original"]


async def test_note_resent_under_another_key_is_saved_once(open_chart):
    note_id = str(uuid4())
    await open_chart.create_note(id=note_id)

    visit = parse_success(await open_chart.create_note(id=note_id))

    assert ([note["id"] for note in visit["notes"]], visit["evvExceptions"]) == ([note_id], [])


async def test_note_entered_in_error_keeps_its_text(open_chart):
    note_id = str(uuid4())
    await open_chart.create_note(id=note_id, text="Wrong patient")

    response = await open_chart.send_operation("POST", f"notes/{note_id}/entered-in-error", {})

    [note] = response.json()["notes"]
    assert (note["text"], note["isEnteredInError"]) == ("Wrong patient", True)


async def test_note_past_the_limit_is_rejected_with_the_limit(open_chart):
    response = await open_chart.create_note(text="x" * 10_001)

    assert response.json()["details"]["fields"] == [
        {"field": "text", "code": "string_too_long", "limit": 10_000}
    ]


async def test_diagnosis_reply_carries_the_patient_with_the_normalised_code(open_chart):
    response = await open_chart.send_operation(
        "PUT", f"diagnoses/{uuid4()}", {"code": "e119", "description": "Diabetes"}
    )

    assert [diagnosis["code"] for diagnosis in response.json()["patient"]["diagnoses"]] == ["E11.9"]


async def test_own_queued_medication_edits_do_not_conflict(open_chart):
    path = f"medications/{uuid4()}"
    await open_chart.send_operation("PUT", path, MEDICATION | {"version": 0})

    response = await open_chart.send_operation(
        "PUT", path, MEDICATION | {"version": 0, "status": "discontinued"}
    )

    [medication] = response.json()["patient"]["medications"]
    assert (medication["status"], medication["version"]) == ("discontinued", 2)
