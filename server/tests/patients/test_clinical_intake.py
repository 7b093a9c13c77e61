from uuid import uuid4

import pytest

from tests.support.server import parse_success

MEDICATION_BODY = {"name": "Metformin", "dose": "500 mg", "route": "By mouth", "frequency": "Twice a day"}


@pytest.fixture
async def medication(agency):
    patient = await agency.create_patient()
    response = await agency.manager.put(
        f"/patients/{patient['id']}/medications/{uuid4()}", json=MEDICATION_BODY
    )
    return parse_success(response)["medications"][0]


async def save_medication(client, medication, **changes):
    path = f"/patients/{medication['patientId']}/medications/{medication['id']}"
    return await client.put(path, json=MEDICATION_BODY | {"version": medication["version"], **changes})


async def test_history_lists_each_value_with_its_author_newest_first(agency, medication):
    parse_success(await save_medication(agency.admin, medication, dose="850 mg"))

    page = parse_success(await agency.manager.get(f"/patients/{medication['patientId']}/clinical-revisions"))

    assert [(item["content"]["dose"], item["updatedByName"]) for item in page["items"]] == [
        ("850 mg", "Alice Admin"),
        ("500 mg", "Marcus Manager"),
    ]


async def test_revision_includes_the_content_that_it_replaced(agency, medication):
    parse_success(await save_medication(agency.admin, medication, status="discontinued"))

    page = parse_success(await agency.manager.get(f"/patients/{medication['patientId']}/clinical-revisions"))

    assert [item["previousContent"] for item in page["items"]] == [page["items"][1]["content"], None]


async def test_edit_of_stale_version_conflicts(agency, medication):
    parse_success(await save_medication(agency.admin, medication, status="discontinued"))

    response = await save_medication(agency.manager, medication, dose="850 mg")

    assert (response.status_code, response.json()["code"]) == (409, "record_changed")


async def test_record_cannot_move_to_another_patient(agency, medication):
    other_patient = await agency.create_patient()

    response = await save_medication(agency.manager, medication | {"patientId": other_patient["id"]})

    assert response.status_code == 403
