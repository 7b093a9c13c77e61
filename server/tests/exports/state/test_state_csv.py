import pytest

from porchnote.exports.state.csv_file import compute_billing_units
from porchnote.organisations.models import UnitRounding
from tests.support.adjustments import adjust_visit, build_attestation
from tests.support.server import parse_success
from tests.support.state_exports import export_csv, work_visit


async def enter_paper_visit(agency, start, end):
    patient = await agency.create_patient(medicaidId="M1")
    body = {
        **await build_attestation(agency),
        "patientId": patient["id"],
        "caregiverUid": agency.caregiver.uid,
        "serviceTypeId": agency.service_type_id,
        "actualStart": start,
        "actualEnd": end,
        "doneTaskCodes": [],
    }
    parse_success(await agency.manager.post("/paper-visits", json=body))


@pytest.mark.parametrize(
    ("minute_count", "expected"), [(0, 0), (7, 0), (8, 1), (22, 1), (23, 2), (52, 3), (53, 4), (1440, 96)]
)
def test_eight_minute_rule(minute_count, expected):
    assert compute_billing_units(minute_count, UnitRounding.EIGHT_MINUTE_RULE) == expected


@pytest.mark.parametrize(("minute_count", "expected"), [(14, 0), (15, 1), (29, 1), (59, 3), (60, 4)])
def test_whole_units(minute_count, expected):
    assert compute_billing_units(minute_count, UnitRounding.WHOLE_UNITS) == expected


async def test_row_has_the_six_federal_elements_and_units(agency):
    visit = await work_visit(agency, duration_minutes=53, medicaidId="001234567")

    assert await export_csv(agency) == [
        {
            "Visit ID": visit["id"],
            "Provider ID": "008123456",
            "Service": "Personal care",
            "Procedure code": "T1019",
            "Modifiers": "",
            "Recipient last name": "Whitfield",
            "Recipient first name": "Eleanor",
            "Medicaid ID": "001234567",
            "Payer": "CTDSS",
            "Program": "CHC",
            "Worker last name": "Díaz",
            "Worker first name": "Carla",
            "Worker ID": "W1001",
            "Date": "2027-01-12",
            "Start": "2027-01-12T10:00:00-05:00",
            "End": "2027-01-12T10:53:00-05:00",
            "Minutes": "53",
            "Units": "4",
            "Home address": "12 Maple Street, Hartford, CT 06106",
            "Start location": "home",
            "Start latitude": "41.7637",
            "Start longitude": "-72.6851",
            "End location": "home",
            "End latitude": "41.7637",
            "End longitude": "-72.6851",
            "Manually edited": "no",
            "Reasons": "",
            "Chart status": "submitted",
            "Export status": "new",
        }
    ]


async def test_units_follow_the_rounding_of_the_service_type(agency):
    await agency.admin.patch(f"/service-types/{agency.service_type_id}", json={"unitRounding": "whole_units"})
    await work_visit(agency, duration_minutes=53)

    [row] = await export_csv(agency)

    assert row["Units"] == "3"


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)"])
async def test_formula_in_a_name_stays_text(agency, text):
    await work_visit(agency, lastName=text)

    [row] = await export_csv(agency)

    assert row["Recipient last name"] == f"'{text}"


async def test_night_shift_over_a_clock_change_bills_elapsed_time_on_its_start_date(agency, clock):
    clock.advance_time(days=70)
    await enter_paper_visit(agency, "2027-03-13T22:00:00-05:00", "2027-03-14T06:00:00-04:00")

    [row] = await export_csv(agency, startDate="2027-03-13", endDate="2027-03-13")

    assert (row["Date"], row["Minutes"], row["Units"]) == ("2027-03-13", "420", "28")


async def test_row_marks_a_visit_that_was_corrected_after_its_export(agency, clock):
    visit = await work_visit(agency)
    await export_csv(agency)
    parse_success(
        await adjust_visit(agency, visit["id"], "correction", actualEnd=clock.format_time(minutes=-30))
    )

    [row] = await export_csv(agency)

    assert row.items() >= {"Minutes": "30", "Manually edited": "yes", "Export status": "changed"}.items()


async def test_row_marks_a_visit_that_was_exported_before(agency):
    await work_visit(agency)
    await export_csv(agency)

    [row] = await export_csv(agency)

    assert row["Export status"] == "unchanged"
