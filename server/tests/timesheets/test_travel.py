import pytest

from porchnote.audit.models import AuditEntry
from tests.support.server import parse_success
from tests.support.timesheets import (
    LAST_WEEK,
    THIS_WEEK,
    check_payroll,
    confirm_all_travel,
    confirm_travel,
    correct_times,
    create_travel_gap,
    create_worked_visit,
    get_timesheet,
)


async def list_gap_states(agency):
    return [(gap["status"], gap["minutes"]) for gap in (await get_timesheet(agency))["travelGaps"]]


async def get_travel_minutes(agency, date=LAST_WEEK):
    return (await get_timesheet(agency, date))["travelMinutes"]


async def confirm_only_gap(agency, minutes):
    [gap] = (await get_timesheet(agency))["travelGaps"]
    return await confirm_travel(agency, gap, minutes)


@pytest.mark.parametrize(
    ("second_start", "expected_states"),
    [
        ("10:00", []),
        ("10:30", [("proposed", 30)]),
        ("11:00", [("proposed", 60)]),
        ("11:01", [("not_proposed", 0)]),
    ],
)
async def test_gap_of_up_to_an_hour_is_proposed(agency, second_start, expected_states):
    await create_travel_gap(agency, second_start=second_start)

    assert await list_gap_states(agency) == expected_states


async def test_gap_at_one_address_is_not_travel(agency):
    await create_travel_gap(agency, address="12 Maple Street")

    assert await list_gap_states(agency) == []


async def test_commute_between_two_days_is_not_travel(agency):
    await create_worked_visit(agency, "2027-01-04 18:00", "2027-01-04 22:00")
    await create_worked_visit(agency, "2027-01-05 06:00", "2027-01-05 08:00")

    assert await list_gap_states(agency) == []


async def test_gap_inside_a_longer_visit_is_not_travel(agency):
    await create_travel_gap(agency)
    await create_worked_visit(agency, "2027-01-04 07:00", "2027-01-04 15:00")

    assert await list_gap_states(agency) == []


async def test_proposed_travel_is_not_paid(agency):
    await create_travel_gap(agency)

    assert await get_travel_minutes(agency) == 0


async def test_last_edit_is_paid(agency):
    await create_travel_gap(agency)

    await confirm_only_gap(agency, 30)
    await confirm_only_gap(agency, 20)

    assert await get_travel_minutes(agency) == 20


async def test_part_of_a_long_gap_can_be_paid(agency):
    await create_travel_gap(agency, second_start="13:00")

    await confirm_only_gap(agency, 25)

    assert await get_travel_minutes(agency) == 25


async def test_minutes_cannot_exceed_the_gap(agency):
    await create_travel_gap(agency)

    response = await confirm_only_gap(agency, 31)

    assert response.json()["details"]["fields"] == [
        {"field": "minutes", "code": "less_than_equal", "limit": 30}
    ]


async def test_gap_that_changed_while_the_manager_looked_is_a_conflict(agency):
    first_visit_id, _ = await create_travel_gap(agency)
    [gap] = (await get_timesheet(agency))["travelGaps"]
    await correct_times(agency, first_visit_id, actualEnd="2027-01-04 10:10")

    response = await confirm_travel(agency, gap, 20)

    assert (response.status_code, response.json()["code"]) == (409, "travel_gap_changed")


async def test_confirm_all_keeps_an_edit(agency):
    await create_travel_gap(agency)
    await confirm_only_gap(agency, 0)
    await create_worked_visit(agency, "2027-01-04 14:15", "2027-01-04 15:00")

    await confirm_all_travel(agency)

    assert await list_gap_states(agency) == [("confirmed", 0), ("confirmed", 15)]


async def test_confirm_all_skips_a_long_gap(agency):
    await create_travel_gap(agency, second_start="13:00")

    await confirm_all_travel(agency)

    assert await list_gap_states(agency) == [("not_proposed", 0)]


async def test_confirm_all_can_be_limited_to_one_caregiver(agency):
    colleague = await agency.add_member()
    await create_travel_gap(agency)
    await create_travel_gap(agency, caregiver=colleague)

    await confirm_all_travel(agency, caregiverUid=colleague.uid)

    [travel] = (await check_payroll(agency))["unconfirmedTravel"]
    assert travel["caregiverUid"] == agency.caregiver.uid


@pytest.mark.parametrize(
    ("confirmed_minutes", "new_end", "expected_proposal"),
    [(30, "10:10", 20), (30, "09:50", 40), (30, "09:00", 30), (15, "09:50", 15), (15, "10:20", 10)],
)
async def test_adjustment_outdates_a_confirmation(agency, confirmed_minutes, new_end, expected_proposal):
    first_visit_id, _ = await create_travel_gap(agency)
    await confirm_only_gap(agency, confirmed_minutes)

    await correct_times(agency, first_visit_id, actualEnd=f"2027-01-04 {new_end}")

    assert await list_gap_states(agency) == [("outdated", expected_proposal)]


async def test_outdated_travel_is_unpaid_and_listed_before_export(agency):
    first_visit_id, _ = await create_travel_gap(agency)
    await confirm_all_travel(agency)

    await correct_times(agency, first_visit_id, actualEnd="2027-01-04 10:10")

    check = await check_payroll(agency)
    assert (check["travelMinutes"], len(check["unconfirmedTravel"])) == (0, 1)


async def test_visit_entered_inside_confirmed_travel_is_not_paid_twice(agency):
    await create_travel_gap(agency, second_start="11:00")
    await confirm_all_travel(agency)

    await create_worked_visit(agency, "2027-01-04 10:10", "2027-01-04 10:45")

    assert await list_gap_states(agency) == [("proposed", 10), ("proposed", 15)]


async def test_confirmed_travel_survives_a_change_of_address(agency):
    visit_ids = await create_travel_gap(agency)
    await confirm_all_travel(agency)

    for visit_id in visit_ids:
        patient_id = (await agency.get_visit(visit_id))["patientId"]
        parse_success(
            await agency.manager.patch(f"/patients/{patient_id}", json={"addressLine1": "1 Oak Court"})
        )

    assert await get_travel_minutes(agency) == 30


async def test_travel_across_the_end_of_the_week_is_split(agency):
    await create_worked_visit(agency, "2027-01-09 20:00", "2027-01-09 23:50")
    await create_worked_visit(agency, "2027-01-10 00:20", "2027-01-10 06:00")

    await confirm_all_travel(agency, THIS_WEEK)

    assert await get_travel_minutes(agency, LAST_WEEK) == 10
    assert await get_travel_minutes(agency, THIS_WEEK) == 20


async def test_confirmation_is_audited_with_the_caregiver(agency):
    await create_travel_gap(agency)

    await confirm_all_travel(agency)

    [entry] = await agency.list_rows(AuditEntry, action="travel_confirmed")
    assert (str(entry.uid), str(entry.entity_id)) == (agency.manager.uid, agency.caregiver.membership_id)
