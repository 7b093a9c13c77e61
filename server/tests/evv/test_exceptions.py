import pytest

from porchnote.evv.jobs import flag_missing_clock_outs
from porchnote.scheduling.jobs import mark_missed_visits
from tests.support.adjustments import FAR_POSITION, acknowledge_exception, list_open_codes, work_past_visit
from tests.support.chart import ChartClient

NO_POSITION = {"lat": None, "lng": None, "locationMissingReason": "Location is off."}


@pytest.mark.parametrize(
    ("event_fields", "expected_codes"),
    [
        ({}, []),
        (FAR_POSITION, ["outside_geofence"]),
        (NO_POSITION, ["location_missing"]),
        ({"accuracyM": 150}, []),
        ({"accuracyM": 151}, ["low_accuracy"]),
        ({"isMocked": True}, ["mock_location"]),
        ({"clockOffsetMs": 300_000}, []),
        ({"clockOffsetMs": -300_001}, ["clock_skew"]),
    ],
)
async def test_clock_in_raises_exceptions(agency, scheduled_chart, event_fields, expected_codes):
    await scheduled_chart.clock_in(**event_fields)

    assert await list_open_codes(agency, scheduled_chart.visit_id) == expected_codes


async def test_wrong_device_sent_at_raises_clock_skew(agency, scheduled_chart, clock):
    agency.caregiver.headers["X-Device-Sent-At"] = clock.format_time(minutes=6)

    await scheduled_chart.clock_in()

    assert await list_open_codes(agency, scheduled_chart.visit_id) == ["clock_skew"]


async def test_negative_duration_raises_clock_skew(agency, open_chart, clock):
    await open_chart.complete_chart()

    await open_chart.clock_out(deviceTime=clock.format_time(minutes=-1))

    assert await list_open_codes(agency, open_chart.visit_id) == ["clock_skew"]


async def test_patient_without_coordinates_raises_home_location_unset(agency, clock):
    patient = await agency.create_patient(lat=None, lng=None)
    chart = ChartClient(agency.caregiver, clock, await agency.create_visit(patientId=patient["id"]))

    await chart.clock_in()

    assert await list_open_codes(agency, chart.visit_id) == ["home_location_unset"]


async def test_missed_visit_raises_missing_clock_in(agency, scheduled_chart, clock):
    clock.advance_time(hours=3)

    await agency.run_job(mark_missed_visits)

    assert await list_open_codes(agency, scheduled_chart.visit_id) == ["missing_clock_in"]


async def test_refused_operation_raises_sync_conflict(agency, scheduled_chart):
    await scheduled_chart.create_note()

    assert await list_open_codes(agency, scheduled_chart.visit_id) == ["sync_conflict"]


@pytest.mark.parametrize(("minutes_after_end", "expected_codes"), [(119, []), (120, ["missing_clock_out"])])
async def test_job_raises_missing_clock_out(agency, open_chart, clock, minutes_after_end, expected_codes):
    clock.advance_time(minutes=130 + minutes_after_end)

    await agency.run_job(flag_missing_clock_outs)

    assert await list_open_codes(agency, open_chart.visit_id) == expected_codes


async def test_late_synced_clock_out_clears_missing_clock_out(agency, open_chart, clock):
    await open_chart.complete_chart()
    clock.advance_time(hours=5)
    await agency.run_job(flag_missing_clock_outs)

    await open_chart.clock_out(deviceTime=clock.format_time(hours=-3))

    assert await list_open_codes(agency, open_chart.visit_id) == []


async def test_clock_out_after_24_hours_raises_missing_clock_out(agency, scheduled_chart):
    await scheduled_chart.work_visit(duration_minutes=25 * 60)

    assert await list_open_codes(agency, scheduled_chart.visit_id) == ["missing_clock_out"]


@pytest.mark.parametrize(
    ("start_minutes", "address_line1", "expected_codes"),
    [(-90, "7 Oak Avenue", ["overlapping_visit"]), (-90, "12 MAPLE STREET", []), (-60, "7 Oak Avenue", [])],
)
async def test_shared_time_at_different_addresses_flags_both_visits(
    agency, start_minutes, address_line1, expected_codes
):
    first_id = await work_past_visit(agency, start_minutes=-120, end_minutes=-60)

    second_id = await work_past_visit(
        agency, start_minutes=start_minutes, end_minutes=0, addressLine1=address_line1
    )

    assert await list_open_codes(agency, first_id) == expected_codes
    assert await list_open_codes(agency, second_id) == expected_codes


async def test_list_holds_only_visits_with_an_open_exception(agency, clock):
    charts = [ChartClient(agency.caregiver, clock, await agency.create_visit()) for _ in range(3)]
    clean_chart, flagged_chart, acknowledged_chart = charts
    await clean_chart.clock_in()
    await flagged_chart.clock_in(**FAR_POSITION)
    await acknowledged_chart.clock_in(**FAR_POSITION)
    await acknowledge_exception(agency, acknowledged_chart.visit_id, "outside_geofence")

    response = await agency.manager.get("/evv-exceptions")

    assert [visit["id"] for visit in response.json()["items"]] == [flagged_chart.visit_id]


async def test_verification_names_the_overlapping_visit(agency):
    first_id = await work_past_visit(agency, start_minutes=-120, end_minutes=-60)
    second_id = await work_past_visit(agency, start_minutes=-90, end_minutes=0, addressLine1="7 Oak Avenue")

    response = await agency.manager.get(f"/visits/{first_id}/verification")

    assert [visit["id"] for visit in response.json()["overlappingVisits"]] == [second_id]
