from uuid import uuid4

import pytest

from tests.support.adjustments import FAR_POSITION, adjust_visit
from tests.support.chart_pdfs import export_visit_pdf, export_visit_text, submit_open_chart
from tests.support.downloads import parse_pdf
from tests.support.qa import approve_chart, resubmit_chart, return_chart
from tests.support.server import parse_success

MEDICATION = {"name": "Metformin", "dose": "500 mg", "route": "Oral", "frequency": "Twice daily"}


@pytest.mark.parametrize(
    "expected",
    [
        "1. Type of service Personal care T1019",
        "2. Person receiving the service Eleanor Whitfield Born Jan 1, 1938",
        "3. Date of service Jan 12, 2027",
        "4. Location of service Home Address on file: 12 Maple Street, Hartford, CT 06106",
        "5. Person providing the service Carla Caregiver",
        "6. Start and end time 10:00 AM to 11:00 AM EST 1 h 0 min",
    ],
)
async def test_chart_shows_federal_element(agency, submitted_visit, expected):
    assert expected in await export_visit_text(agency, submitted_visit["id"])


async def test_refused_task_shows_its_note(agency, open_chart):
    await open_chart.complete_chart()
    await open_chart.record_task_result("bathing", result="refused", note="Too tired.")
    await open_chart.clock_out()

    assert "Bathing ADL Refused Too tired." in await export_visit_text(agency, open_chart.visit_id)


async def test_medication_is_shown_as_it_stood_at_submission(agency, open_chart):
    path = f"medications/{uuid4()}"
    parse_success(await open_chart.send_operation("PUT", path, MEDICATION))
    await submit_open_chart(open_chart)
    changed_medication = MEDICATION | {"dose": "850 mg", "version": 1}
    parse_success(
        await agency.manager.put(f"/patients/{open_chart.visit['patientId']}/{path}", json=changed_medication)
    )

    assert "Metformin 500 mg Oral Twice daily Active" in await export_visit_text(agency, open_chart.visit_id)


async def test_diagnosis_entered_in_error_is_marked(agency, open_chart):
    diagnosis = {"code": "I10", "description": "Hypertension", "isEnteredInError": True}
    await open_chart.send_operation("PUT", f"diagnoses/{uuid4()}", diagnosis)
    await submit_open_chart(open_chart)

    assert "I10 Hypertension Entered in error" in await export_visit_text(agency, open_chart.visit_id)


async def test_both_signatures_are_drawn(agency, submitted_visit):
    pdf = parse_pdf(await export_visit_pdf(agency, submitted_visit["id"]))

    curves = [
        operands
        for page in pdf.pages
        for operands, operator in page.get_contents().operations
        if operator == b"c"
    ]

    # The cubic form of "M40 200 Q90 40 140 180".
    assert curves == [pytest.approx([73.33, 93.33, 106.67, 86.67, 140, 180], abs=0.01)] * 2


async def test_reason_replaces_the_signature_of_a_patient_who_cannot_sign(agency, open_chart):
    await open_chart.complete_chart()
    await open_chart.record_signature("patient", svgPath=None, unableReason="Asleep")
    await open_chart.clock_out()

    assert "Unable to sign: Asleep" in await export_visit_text(agency, open_chart.visit_id)


async def test_patient_signature_does_not_cover_a_resubmission(agency, scheduled_chart, submitted_visit):
    await return_chart(agency, submitted_visit["id"])
    await resubmit_chart(scheduled_chart)

    assert "Applies to submission 1, not to later" in await export_visit_text(agency, submitted_visit["id"])


async def test_review_history_lists_each_step_in_order(agency, scheduled_chart, submitted_visit):
    await return_chart(agency, submitted_visit["id"])
    await resubmit_chart(scheduled_chart)
    await approve_chart(agency, submitted_visit["id"])

    text = await export_visit_text(agency, submitted_visit["id"])

    steps = [
        "Carla Caregiver Submission 1",
        "Marcus Manager Comment: Please describe the meal.",
        "Marcus Manager Returned",
        "Carla Caregiver Submission 2",
        "Marcus Manager Approved",
    ]
    assert sorted(steps, key=text.index) == steps


async def test_unapproved_chart_is_marked(agency, submitted_visit):
    assert "Not approved: awaiting review." in await export_visit_text(agency, submitted_visit["id"])


async def test_approved_chart_has_no_warning(agency, submitted_visit):
    await approve_chart(agency, submitted_visit["id"])

    assert "Not approved" not in await export_visit_text(agency, submitted_visit["id"])


async def test_distant_clock_in_shows_an_open_exception(agency, scheduled_chart):
    await scheduled_chart.clock_in(**FAR_POSITION)
    await submit_open_chart(scheduled_chart)

    assert "Clock event away from the home Open" in await export_visit_text(agency, scheduled_chart.visit_id)


async def test_correction_is_shown_beside_the_original_time(agency, clock, submitted_visit):
    await adjust_visit(
        agency, submitted_visit["id"], "correction", actualStart=clock.format_time(minutes=-75)
    )

    text = await export_visit_text(agency, submitted_visit["id"])

    assert "9:45 AM to 11:00 AM EST 1 h 15 min Manually edited" in text
    assert "(was: Jan 12, 2027, 10:00 AM EST) Entry error Confirmed by phone. Marcus Manager" in text


async def test_chart_closed_by_the_office_is_marked_incomplete(agency, clock, open_chart):
    clock.advance_time(minutes=60)
    await adjust_visit(agency, open_chart.visit_id, "manual_clock_out", actualEnd=clock.format_time())

    assert "Submitted incomplete" in await export_visit_text(agency, open_chart.visit_id)


async def test_addendum_is_shown_apart_from_the_signed_chart(agency, submitted_visit):
    await approve_chart(agency, submitted_visit["id"])
    await adjust_visit(agency, submitted_visit["id"], "addendum", noteText="Nurse called the family.")

    text = await export_visit_text(agency, submitted_visit["id"])

    assert "Nurse called the family." in text.partition("Notes outside the submitted chart")[2]


async def test_visit_without_a_submission_is_rejected(agency, open_chart):
    response = await export_visit_pdf(agency, open_chart.visit_id)

    assert (response.status_code, response.json()["code"]) == (422, "chart_not_submitted")


async def test_file_name_has_only_the_date(agency, submitted_visit):
    response = await export_visit_pdf(agency, submitted_visit["id"])

    assert response.headers["Content-Disposition"] == 'attachment; filename="chart-2027-01-12.pdf"'
