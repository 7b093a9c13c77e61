from datetime import UTC, datetime

import pytest

from tests.support.server import parse_success


async def list_entries(agency, parameters):
    return parse_success(await agency.admin.get("/audit", params=parameters))["items"]


async def list_created_patient_names(agency, parameters):
    entries = await list_entries(agency, {"action": "patient_created", **parameters})
    return [entry["patientName"].split()[0] for entry in entries]


@pytest.fixture
async def patients_around_midnight(agency, clock):
    """In New York, Ada is created just before 2027-01-13 begins, and Bea as it begins."""
    clock.now = datetime(2027, 1, 13, 4, 59, 59, 999_999, tzinfo=UTC)
    await agency.create_patient(firstName="Ada")
    clock.now = datetime(2027, 1, 13, 5, 0, tzinfo=UTC)
    await agency.create_patient(firstName="Bea")


async def test_entry_names_the_user_patient_and_device(agency, scheduled_chart):
    agency.caregiver.headers["X-Device"] = "Pixel 8"
    await scheduled_chart.clock_in()

    [entry] = await list_entries(agency, {"action": "clocked_in"})

    assert entry["userName"] == "Carla Caregiver"
    assert entry["patientName"] == "Eleanor Whitfield"
    assert entry["device"] == "Pixel 8"


async def test_staff_entry_names_the_member(agency):
    await agency.admin.patch(f"/staff/{agency.caregiver.membership_id}", json={"role": "manager"})

    [entry] = await list_entries(agency, {"action": "staff_updated"})

    assert entry["entityName"] == "Carla Caregiver"


async def test_invitation_entry_names_the_address_and_not_its_account(agency, other_agency):
    await agency.admin.post("/staff", json={"email": other_agency.manager.email, "role": "manager"})

    [entry] = await list_entries(agency, {"action": "staff_invited"})

    assert entry["entityName"] == other_agency.manager.email


async def test_log_has_no_entry_of_another_organisation(agency, other_agency):
    assert {entry["orgId"] for entry in await list_entries(agency, {})} == {agency.id}


async def test_user_filter_accepts_a_deactivated_member(agency, submitted_visit):
    await agency.admin.patch(f"/staff/{agency.caregiver.membership_id}", json={"status": "deactivated"})

    entries = await list_entries(agency, {"uid": agency.caregiver.uid})

    assert {entry["uid"] for entry in entries} == {agency.caregiver.uid}


async def test_patient_filter_selects_the_entries_of_one_patient(agency):
    visit = await agency.create_visit()
    await agency.create_patient(firstName="Bea")

    entries = await list_entries(agency, {"patientId": visit["patientId"]})

    assert sorted(entry["action"] for entry in entries) == ["patient_created", "visit_created"]


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"to": "2027-01-12"}, ["Ada"]),
        ({"from": "2027-01-13", "to": "2027-01-13"}, ["Bea"]),
        ({"from": "2027-01-13T00:00:00Z"}, ["Bea", "Ada"]),
        ({"from": "2027-01-13T06:00:00+01:00"}, ["Bea"]),
        ({"to": "2027-01-13T00:00:00Z"}, []),
    ],
)
async def test_bounds_are_instants_or_local_dates(
    agency, patients_around_midnight, parameters, expected_names
):
    assert await list_created_patient_names(agency, parameters) == expected_names


async def test_reversed_range_is_rejected(agency):
    response = await agency.admin.get("/audit?from=2027-01-13&to=2027-01-12")

    assert response.json()["code"] == "date_range_reversed"


async def test_time_without_an_offset_is_rejected(agency):
    assert (await agency.admin.get("/audit?from=2027-01-13T09:00:00")).status_code == 422


async def test_user_of_another_organisation_is_forbidden_as_a_filter(agency, other_agency):
    assert (await agency.admin.get(f"/audit?uid={other_agency.admin.uid}")).status_code == 403


async def test_cursor_continues_among_entries_with_equal_times(agency, submitted_visit):
    first_page = parse_success(await agency.admin.get("/audit?limit=4"))

    remaining_entries = await list_entries(agency, {"cursor": first_page["nextCursor"]})

    assert first_page["items"] + remaining_entries == await list_entries(agency, {})


async def test_empty_filters_select_every_entry(agency):
    entries = await list_entries(agency, {"uid": "", "action": "", "patientId": "", "from": "", "to": ""})

    assert [entry["action"] for entry in entries] == ["organisation_created"]


async def test_date_without_separators_is_not_read_as_a_timestamp(agency):
    response = await agency.admin.get("/audit", params={"to": "20270112"})

    assert response.json()["details"]["fields"] == [
        {"field": "to", "code": "iso_8601_required", "limit": None}
    ]
