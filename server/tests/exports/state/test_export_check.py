import pytest

from porchnote.scheduling.jobs import mark_missed_visits
from tests.support.adjustments import FAR_POSITION, adjust_visit
from tests.support.server import parse_success
from tests.support.state_exports import (
    check_export,
    copy_visit,
    schedule_chart,
    set_reason_state_code,
    start_chart,
    update_caregiver_profile,
    update_coverage,
    update_export_settings,
    work_visit,
)


async def list_rejections(agency, file_format="sandata"):
    records = (await check_export(agency, file_format))["items"]
    return [(record["type"], *record["codes"]) for record in records]


async def get_visit_counts(agency):
    """Return the counts that are not zero."""
    counts = (await check_export(agency))["summary"]["visitCounts"]
    return {name: count for name, count in counts.items() if count}


async def test_complete_visit_is_ready(agency):
    await work_visit(agency)

    assert await get_visit_counts(agency) == {"ready": 1}


async def test_visits_of_another_organisation_are_not_counted(agency, other_agency):
    await work_visit(other_agency)

    assert await get_visit_counts(agency) == {}


@pytest.mark.parametrize(
    ("patient_fields", "expected_code"),
    [
        ({"medicaidId": None}, "medicaid_id_missing"),
        ({"lastName": "W" * 31}, "patient_name_invalid"),
        ({"lastName": "ß" * 16}, "patient_name_invalid"),
        ({"firstName": "Robert (Bob)"}, "patient_name_invalid"),
        ({"addressLine1": "1200 Martin Luther King Junior Boulevard"}, "address_too_long"),
    ],
)
async def test_patient_is_rejected(agency, patient_fields, expected_code):
    await work_visit(agency, **patient_fields)

    assert await list_rejections(agency) == [("patient", expected_code)]
    assert await get_visit_counts(agency) == {"rejected": 1}


@pytest.mark.parametrize(
    ("profile_fields", "expected_code"),
    [
        ({"legalLastName": None}, "legal_name_missing"),
        ({"legalLastName": "Smith 3rd"}, "legal_name_invalid"),
        ({"stateId": None}, "state_id_missing"),
    ],
)
async def test_worker_is_rejected(agency, profile_fields, expected_code):
    await update_caregiver_profile(agency, **profile_fields)
    await work_visit(agency)

    assert await list_rejections(agency) == [("worker", expected_code)]
    assert await get_visit_counts(agency) == {"rejected": 1}


async def test_two_people_with_one_medicaid_id_are_rejected(agency):
    await work_visit(agency, medicaidId="M1")
    await work_visit(agency, medicaidId="M1", firstName="Walter")

    assert await list_rejections(agency) == [("patient", "medicaid_id_shared")] * 2


async def test_missing_provider_id_rejects_every_visit(agency):
    await update_export_settings(agency, providerId=None)
    await work_visit(agency)

    assert await list_rejections(agency) == [("agency", "provider_id_missing")]
    assert await get_visit_counts(agency) == {"rejected": 1}


async def test_missing_payer_also_names_the_agency_default(agency):
    await update_export_settings(agency, defaultPayerId=None)
    await work_visit(agency)

    assert await list_rejections(agency) == [
        ("agency", "default_payer_missing"),
        ("patient", "payer_missing"),
    ]


async def test_zone_that_sandata_lacks_is_rejected(agency):
    parse_success(await agency.admin.patch(f"/orgs/{agency.id}", json={"timeZone": "America/Puerto_Rico"}))

    assert await list_rejections(agency) == [("agency", "time_zone_unsupported")]


async def test_reason_without_a_state_code_rejects_only_the_visit_that_used_it(agency, clock):
    await set_reason_state_code(agency, None)
    await work_visit(agency)
    visit = await work_visit(agency)
    parse_success(
        await adjust_visit(agency, visit["id"], "correction", actualEnd=clock.format_time(minutes=-5))
    )

    assert await list_rejections(agency) == [("reason_code", "state_code_missing")]
    assert await get_visit_counts(agency) == {"ready": 1, "rejected": 1}


async def test_csv_does_not_have_the_limits_of_sandata(agency):
    await update_export_settings(agency, providerId=None, defaultPayerId=None)
    await work_visit(agency, lastName="W" * 31)

    assert await list_rejections(agency, "csv") == []


async def test_visit_before_its_scheduled_end_is_counted_as_in_progress(agency):
    parse_success(await (await schedule_chart(agency)).clock_in())

    assert await get_visit_counts(agency) == {"inProgress": 1}


async def test_open_visit_after_its_scheduled_end_is_rejected(agency, clock):
    parse_success(await (await schedule_chart(agency)).clock_in())
    clock.advance_time(hours=3)

    assert await list_rejections(agency) == [("visit", "clock_out_missing")]


@pytest.mark.parametrize("duration_minutes", [-5, 0, 24 * 60 + 1])
async def test_impossible_duration_is_rejected(agency, duration_minutes):
    await work_visit(agency, duration_minutes)

    assert await list_rejections(agency) == [("visit", "duration_invalid")]


async def test_missing_position_without_a_reason_code_is_rejected(agency):
    chart = await start_chart(agency, lat=None, lng=None, locationMissingReason="No signal")
    parse_success(await chart.clock_out())

    assert await list_rejections(agency) == [("visit", "location_unexplained")]


async def test_other_open_exception_is_counted_and_does_not_reject(agency):
    chart = await start_chart(agency, **FAR_POSITION)
    parse_success(await chart.clock_out())

    assert await get_visit_counts(agency) == {"ready": 1, "openException": 1}


async def test_private_pay_visit_is_counted_and_needs_no_medicaid_id(agency):
    visit = await work_visit(agency, medicaidId=None)
    await update_coverage(agency, visit["patientId"], isPrivatePay=True)

    assert await get_visit_counts(agency) == {"privatePay": 1}


async def test_missed_visit_is_counted_until_it_has_a_reason(agency, clock):
    await schedule_chart(agency)
    explained_chart = await schedule_chart(agency)
    clock.advance_time(hours=3)
    await agency.run_job(mark_missed_visits)
    parse_success(await adjust_visit(agency, explained_chart.visit_id, "missed_reason"))

    assert (await check_export(agency))["summary"]["missedVisitCount"] == 1


async def test_charted_task_without_a_state_code_is_named(agency):
    await update_export_settings(agency, taskStateCodes={"bathing": None})
    await work_visit(agency)

    assert (await check_export(agency))["summary"]["unmappedTaskCodes"] == ["bathing"]


async def test_summary_names_the_admins(agency):
    assert (await check_export(agency))["summary"]["adminNames"] == ["Alice Admin"]


async def test_pages_hold_every_rejected_record(agency):
    visit = await work_visit(agency, duration_minutes=0)
    await copy_visit(agency, visit["id"], 50)

    first_page = await check_export(agency)
    last_page = await check_export(agency, params={"cursor": first_page["nextCursor"]})

    assert last_page["nextCursor"] is None
    assert len({record["id"] for record in first_page["items"] + last_page["items"]}) == 51
