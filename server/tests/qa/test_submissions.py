import hashlib
import json
from uuid import uuid4

import pytest

from tests.support.chart import ChartClient
from tests.support.qa import get_chart_review, resubmit_chart, return_chart
from tests.support.server import parse_success

MEDICATION = {"name": "Lisinopril", "dose": "10 mg", "route": "Oral", "frequency": "Daily"}


@pytest.fixture
async def returned_chart(agency, scheduled_chart, submitted_visit):
    await return_chart(agency, submitted_visit["id"])
    return scheduled_chart


async def test_snapshot_keeps_a_medication_as_it_stood(agency, open_chart, clock):
    path = f"medications/{uuid4()}"
    await open_chart.send_operation("PUT", path, MEDICATION)
    await open_chart.complete_chart()
    await open_chart.clock_out()
    later_visit = await agency.create_visit(patientId=open_chart.visit["patientId"])
    later_chart = ChartClient(agency.caregiver, clock, later_visit)
    await later_chart.clock_in()

    parse_success(await later_chart.send_operation("PUT", path, MEDICATION | {"dose": "20 mg", "version": 1}))

    [medication] = (await get_chart_review(agency, open_chart.visit_id))["content"]["medications"]
    assert medication["dose"] == "10 mg"


async def test_hash_can_be_recomputed_from_the_served_content(agency, open_chart):
    await open_chart.create_note(text="Comió bien.")
    await open_chart.complete_chart()
    await open_chart.clock_out()

    review = await get_chart_review(agency, open_chart.visit_id)

    canonical_json = json.dumps(review["content"], sort_keys=True, separators=(",", ":"), ensure_ascii=False)
    assert review["submissions"][0]["contentSha256"] == hashlib.sha256(canonical_json.encode()).hexdigest()


async def test_snapshot_omits_conflict_notes(agency, scheduled_chart):
    await scheduled_chart.create_note(text="Sent before the clock-in.")

    visit = await scheduled_chart.work_visit()

    assert (await get_chart_review(agency, visit["id"]))["content"]["notes"] == []


async def test_resubmission_requires_a_new_staff_signature(returned_chart):
    response = await returned_chart.send_operation("POST", "resubmit", {})

    assert response.json()["code"] == "signatures_missing"


async def test_resubmission_requires_complete_tasks(returned_chart):
    await returned_chart.record_task_result("bathing", result="refused")
    await returned_chart.record_signature("staff")

    response = await returned_chart.send_operation("POST", "resubmit", {})

    assert response.json()["code"] == "tasks_incomplete"


async def test_resubmission_changes_no_clock_time(returned_chart, submitted_visit, clock):
    clock.advance_time(hours=5)

    visit = await resubmit_chart(returned_chart)

    assert (visit["actualEnd"], visit["evvEvents"]) == (
        submitted_visit["actualEnd"],
        submitted_visit["evvEvents"],
    )


async def test_review_of_a_resubmission_holds_both_snapshots(agency, returned_chart):
    await returned_chart.record_task_result("bathing", result="refused", note="Too tired.")
    await resubmit_chart(returned_chart)

    review = await get_chart_review(agency, returned_chart.visit_id)

    assert review["previousContent"]["tasks"][0]["result"] == "done"
    assert review["content"]["tasks"][0]["result"] == "refused"


async def test_patient_signature_stays_with_the_first_submission(agency, returned_chart):
    await resubmit_chart(returned_chart)

    signatures = (await get_chart_review(agency, returned_chart.visit_id))["content"]["signatures"]

    assert {signature["signer"]: signature["submissionNumber"] for signature in signatures} == {
        "patient": 1,
        "staff": 2,
    }
