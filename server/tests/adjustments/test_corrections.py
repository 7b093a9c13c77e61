from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.evv.jobs import flag_missing_clock_outs
from porchnote.notifications.models import Notification
from porchnote.visits.models import Visit
from tests.support.adjustments import adjust_visit, list_open_codes, work_past_visit
from tests.support.qa import approve_chart, get_chart_review, return_chart
from tests.support.server import parse_success


@pytest.fixture
async def corrected_visit(agency, submitted_visit, clock):
    end = clock.format_time(minutes=-15)
    return parse_success(await adjust_visit(agency, submitted_visit["id"], "correction", actualEnd=end))


@pytest.fixture
async def closed_visit(agency, open_chart, clock):
    clock.advance_time(hours=5)
    await agency.run_job(flag_missing_clock_outs)
    end = clock.format_time(hours=-3)
    return parse_success(await adjust_visit(agency, open_chart.visit_id, "manual_clock_out", actualEnd=end))


async def test_correction_changes_only_the_given_time(submitted_visit, corrected_visit, clock):
    assert corrected_visit["actualStart"] == submitted_visit["actualStart"]
    assert datetime.fromisoformat(corrected_visit["actualEnd"]) == clock.now - timedelta(minutes=15)


async def test_correction_keeps_the_clock_events(submitted_visit, corrected_visit):
    assert corrected_visit["evvEvents"] == submitted_visit["evvEvents"]


async def test_caregiver_reads_the_previous_and_new_time(agency, submitted_visit, corrected_visit):
    response = await agency.caregiver.get(f"/visits/{corrected_visit['id']}")

    [adjustment] = response.json()["adjustments"]
    assert adjustment["previousEnd"] == submitted_visit["actualEnd"]
    assert adjustment["newEnd"] == corrected_visit["actualEnd"]
    assert adjustment["authorName"] == "Marcus Manager"


async def test_time_correction_notifies_the_caregiver(agency, corrected_visit):
    [notification] = await agency.list_rows(Notification, type="time_adjusted")

    assert str(notification.uid) == agency.caregiver.uid


async def test_correction_is_audited(agency, corrected_visit):
    [entry] = await agency.list_rows(AuditEntry, action="visit_adjusted")

    assert entry.changed_fields == ["actualEnd"]


async def test_correction_counts_as_a_manual_edit(agency, corrected_visit):
    [visit] = await agency.list_rows(Visit)

    assert visit.is_manually_edited


async def test_correction_of_an_outdated_version_is_refused(agency, corrected_visit, clock):
    response = await adjust_visit(
        agency, corrected_visit["id"], "correction", actualEnd=clock.format_time(), version=1
    )

    assert response.status_code == 409


async def test_service_correction_records_both_services(agency, submitted_visit):
    homemaker = (await agency.manager.get("/service-types")).json()["items"][2]

    response = await adjust_visit(agency, submitted_visit["id"], "correction", serviceTypeId=homemaker["id"])

    [adjustment] = response.json()["adjustments"]
    assert adjustment["previousServiceTypeName"] == "Personal care"
    assert adjustment["newServiceTypeName"] == response.json()["serviceTypeName"] == "Homemaker"


async def test_replayed_adjustment_is_stored_once(agency, submitted_visit, clock):
    fields = {"actualEnd": clock.format_time(minutes=-5), "headers": {"Idempotency-Key": str(uuid4())}}
    await adjust_visit(agency, submitted_visit["id"], "correction", **fields)

    response = await adjust_visit(agency, submitted_visit["id"], "correction", **fields)

    assert len(response.json()["adjustments"]) == 1


@pytest.mark.parametrize(
    ("field", "offset_minutes", "expected_code"),
    [
        ("actualEnd", 1, "time_in_future"),
        ("actualEnd", -60, "end_before_start"),
        ("actualStart", -24 * 60 - 1, "visit_too_long"),
        ("actualEnd", 0, "nothing_changed"),
    ],
)
async def test_invalid_time_is_refused(agency, submitted_visit, clock, field, offset_minutes, expected_code):
    fields = {field: clock.format_time(minutes=offset_minutes)}

    response = await adjust_visit(agency, submitted_visit["id"], "correction", **fields)

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    "fields", [{"isAttested": False}, {"memo": " "}, {"memo": "x" * 257}, {"reasonCodeId": None}]
)
async def test_adjustment_requires_reason_memo_and_attestation(agency, submitted_visit, clock, fields):
    end = clock.format_time(minutes=-5)

    response = await adjust_visit(agency, submitted_visit["id"], "correction", actualEnd=end, **fields)

    assert response.json()["code"] == "validation_failed"


async def test_correction_cannot_end_a_visit_in_progress(agency, open_chart, clock):
    clock.advance_time(hours=1)

    response = await adjust_visit(agency, open_chart.visit_id, "correction", actualEnd=clock.format_time())

    assert response.json()["code"] == "visit_in_progress"


async def test_correction_that_ends_an_overlap_clears_both_visits(agency, clock):
    first_id = await work_past_visit(agency, start_minutes=-120, end_minutes=-60)
    second_id = await work_past_visit(agency, start_minutes=-90, end_minutes=0, addressLine1="7 Oak Avenue")

    await adjust_visit(agency, first_id, "correction", actualEnd=clock.format_time(minutes=-100))

    assert await list_open_codes(agency, first_id) == []
    assert await list_open_codes(agency, second_id) == []


async def test_correction_that_creates_an_overlap_flags_the_other_visit(agency, clock):
    first_id = await work_past_visit(agency, start_minutes=-120, end_minutes=-60)
    second_id = await work_past_visit(agency, start_minutes=-50, end_minutes=0, addressLine1="7 Oak Avenue")

    await adjust_visit(agency, first_id, "correction", actualEnd=clock.format_time(minutes=-40))

    assert await list_open_codes(agency, second_id) == ["overlapping_visit"]


async def test_time_correction_closes_clock_skew(agency, scheduled_chart, clock):
    await scheduled_chart.clock_in(clockOffsetMs=-600_000)

    await adjust_visit(agency, scheduled_chart.visit_id, "correction", actualStart=clock.format_time())

    assert await list_open_codes(agency, scheduled_chart.visit_id) == []


async def test_manual_clock_out_sends_an_incomplete_chart_to_qa(agency, closed_visit):
    [item] = (await agency.manager.get("/qa-queue")).json()["items"]

    assert (item["id"], item["isIncomplete"]) == (closed_visit["id"], True)


async def test_manual_clock_out_clears_the_exception(closed_visit):
    assert closed_visit["evvExceptions"] == []


async def test_manual_clock_out_creates_no_clock_event(closed_visit):
    assert [event["type"] for event in closed_visit["evvEvents"]] == ["clock_in"]


async def test_clock_out_after_a_manual_clock_out_becomes_a_conflict_note(agency, open_chart, closed_visit):
    response = await open_chart.clock_out()

    [note] = (await agency.get_visit(closed_visit["id"]))["notes"]
    assert response.status_code == 409
    assert note["refusedOperations"][0]["body"]["type"] == "clock_out"


async def test_closed_returned_chart_is_incomplete_and_has_no_staff_signature(agency, submitted_visit):
    await return_chart(agency, submitted_visit["id"])

    parse_success(await adjust_visit(agency, submitted_visit["id"], "chart_closure"))

    review = await get_chart_review(agency, submitted_visit["id"])
    assert [submission["isIncomplete"] for submission in review["submissions"]] == [False, True]
    assert [signature["signer"] for signature in review["content"]["signatures"]] == ["patient"]


async def test_addendum_adds_a_note_outside_the_approved_snapshot(agency, submitted_visit):
    await approve_chart(agency, submitted_visit["id"])

    await adjust_visit(agency, submitted_visit["id"], "addendum", noteText="Her daughter called.")

    review = await get_chart_review(agency, submitted_visit["id"])
    assert [note["text"] for note in review["visit"]["notes"]] == ["Her daughter called."]
    assert review["content"]["notes"] == []


@pytest.mark.parametrize(
    "kind", ["manual_clock_out", "paper_visit", "chart_closure", "addendum", "missed_reason"]
)
async def test_adjustment_for_another_status_is_refused(agency, submitted_visit, clock, kind):
    period = {"actualStart": clock.format_time(hours=-1), "actualEnd": clock.format_time()}

    response = await adjust_visit(
        agency, submitted_visit["id"], kind, noteText="Note", doneTaskCodes=[], **period
    )

    assert response.json()["code"] == "visit_submitted"
