import pytest

from tests.support.server import parse_success


async def get_read_status(client, visit, suffix=""):
    return (await client.get(f"/patients/{visit['patientId']}{suffix}")).status_code


async def test_caregiver_reads_patient_of_future_visit(agency, clock):
    visit = await agency.create_visit(
        scheduledStart=clock.format_time(days=60), scheduledEnd=clock.format_time(days=60, hours=1)
    )

    assert await get_read_status(agency.caregiver, visit) == 200


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 200), (1, 403)])
async def test_caregiver_access_ends_30_days_after_last_visit(agency, clock, extra_seconds, expected_status):
    visit = await agency.create_visit(
        scheduledStart=clock.format_time(days=-30, hours=-2),
        scheduledEnd=clock.format_time(days=-30, seconds=-extra_seconds),
    )

    assert await get_read_status(agency.caregiver, visit) == expected_status


async def test_returned_chart_keeps_access_after_30_days(agency, clock, submitted_visit):
    parse_success(
        await agency.manager.post(f"/visits/{submitted_visit['id']}/return", json={"comment": "Add a note."})
    )
    clock.advance_time(days=31)

    assert await get_read_status(agency.caregiver, submitted_visit) == 200


async def test_cancelled_visit_gives_no_access(agency):
    visit = await agency.create_visit()
    parse_success(await agency.manager.post(f"/patients/{visit['patientId']}/discharge"))

    assert await get_read_status(agency.caregiver, visit) == 403


@pytest.mark.parametrize("suffix", ["", "/clinical-revisions"])
async def test_unassigned_caregiver_cannot_read_patient(agency, suffix):
    visit = await agency.create_visit()

    assert await get_read_status(await agency.add_member("caregiver"), visit, suffix) == 403


@pytest.mark.parametrize("suffix", ["", "/clinical-revisions", "/clock-in-positions"])
async def test_other_organisation_cannot_read_patient(agency, other_agency, suffix):
    assert await get_read_status(other_agency.admin, await agency.create_visit(), suffix) == 403


async def test_caregiver_search_finds_only_assigned_patients(agency):
    await agency.create_patient()
    visit = await agency.create_visit()

    page = parse_success(await agency.caregiver.post("/patients/search", json={"query": "whitfield"}))

    assert [patient["id"] for patient in page["items"]] == [visit["patientId"]]


async def test_assigned_caregiver_cannot_edit_patient(agency):
    visit = await agency.create_visit()

    response = await agency.caregiver.patch(f"/patients/{visit['patientId']}", json={"lat": 40, "lng": -70})

    assert response.status_code == 403
