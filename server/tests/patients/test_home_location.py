import asyncio
from uuid import uuid4

import pytest

from tests.support.agency import HOME_POSITION
from tests.support.chart import ChartClient
from tests.support.server import parse_success

UNUSABLE_CLOCK_INS = [
    {"lat": None, "lng": None, "locationMissingReason": "Location is off"},
    {"isMocked": True},
    {"accuracyM": 2000},
    {"locationType": "community"},
]


@pytest.fixture
async def chart(agency, clock):
    """A scheduled visit of a patient without coordinates."""
    patient = await agency.create_patient(lat=None, lng=None)
    return ChartClient(agency.caregiver, clock, await agency.create_visit(patientId=patient["id"]))


@pytest.fixture
def patient_path(chart):
    return f"/patients/{chart.visit['patientId']}"


async def adopt_position(agency, patient_path, visit_id):
    return await agency.manager.post(f"{patient_path}/adopt-clock-in-position", json={"visitId": visit_id})


async def list_exception_codes(agency, chart):
    return [exception["code"] for exception in (await agency.get_visit(chart.visit_id))["evvExceptions"]]


async def test_adopting_sets_the_clock_in_coordinates(agency, chart, patient_path):
    parse_success(await chart.clock_in(accuracyM=10))

    patient = parse_success(await adopt_position(agency, patient_path, chart.visit_id))

    assert {"lat": patient["lat"], "lng": patient["lng"]} == HOME_POSITION


async def test_setting_coordinates_clears_only_home_location_unset(agency, chart, patient_path):
    parse_success(await chart.clock_in(isMocked=True))
    assert await list_exception_codes(agency, chart) == ["mock_location", "home_location_unset"]

    parse_success(await agency.manager.patch(patient_path, json=HOME_POSITION))

    assert await list_exception_codes(agency, chart) == ["mock_location"]


async def test_setting_coordinates_during_charting_does_not_deadlock(agency, chart, patient_path):
    parse_success(await chart.clock_in())

    responses = await asyncio.gather(
        chart.send_operation("PUT", f"diagnoses/{uuid4()}", {"code": "I10", "description": "Hypertension"}),
        agency.manager.patch(patient_path, json=HOME_POSITION),
    )

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize("clock_in_fields", UNUSABLE_CLOCK_INS)
async def test_unusable_position_cannot_be_adopted(agency, chart, patient_path, clock_in_fields):
    parse_success(await chart.clock_in(**clock_in_fields))

    response = await adopt_position(agency, patient_path, chart.visit_id)

    assert (response.status_code, response.json()["code"]) == (422, "clock_in_position_unusable")


async def test_position_at_another_patient_cannot_be_adopted(agency, patient_path, open_chart):
    assert (await adopt_position(agency, patient_path, open_chart.visit_id)).status_code == 403


async def test_position_list_has_the_clock_in_and_not_the_clock_out(agency, chart, patient_path):
    await chart.work_visit()

    page = parse_success(await agency.manager.get(f"{patient_path}/clock-in-positions"))

    assert [(item["visitId"], item["caregiverName"]) for item in page["items"]] == [
        (chart.visit_id, "Carla Caregiver")
    ]
