"""`export_sandata` validates every file against the schema."""

from zoneinfo import ZoneInfo

import pytest

from porchnote.exports.state.sandata_values import SANDATA_ZONES, format_name
from tests.support.adjustments import acknowledge_exception, adjust_visit
from tests.support.clock import START_TIME
from tests.support.server import parse_success
from tests.support.state_exports import (
    SANDATA_VALIDATOR,
    copy_visit,
    export_sandata,
    read_archive,
    request_export,
    start_chart,
    update_coverage,
    update_export_settings,
    work_visit,
)


async def export_visit(agency):
    [visit] = (await export_sandata(agency))["visits"]
    return visit


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("José", "Jose"),
        ("Nguye\u0302\u0303n", "Nguyen"),
        ("Łukasz", "Lukasz"),
        ("O\u2019Brien", "O'Brien"),
        ("Ka\u02bbiulani", "Ka'iulani"),
        ("de la Peña", "de-la-Pena"),
        ("Smith, Jr.", "Smith-Jr."),
    ],
)
def test_name_is_transliterated(name, expected):
    assert format_name(name) == expected


@pytest.mark.parametrize("month", [1, 7])
def test_each_zone_has_the_offset_of_its_sandata_zone(month):
    instant = START_TIME.replace(month=month)
    offsets = {name: instant.astimezone(ZoneInfo(name)).utcoffset() for name in SANDATA_ZONES}

    assert offsets == {name: offsets[sandata_zone] for name, sandata_zone in SANDATA_ZONES.items()}


async def test_client_has_sandata_spellings(agency):
    await work_visit(agency, firstName="María José", city="Española")

    [client] = (await export_sandata(agency))["clients"]

    assert (client["ClientFirstName"], client["ClientTimeZone"]) == ("Maria-Jose", "US/Eastern")
    assert client["ClientAddress"][0].items() >= {"ClientCity": "Espanola", "ClientZip": "061060000"}.items()


async def test_visit_refers_to_its_client_and_employee(agency):
    await work_visit(agency, medicaidId="M1")

    [client], [employee], [visit] = (await export_sandata(agency)).values()

    assert visit["ClientID"] == client["ClientIdentifier"] == "M1"
    assert visit["EmployeeIdentifier"] == employee["EmployeeIdentifier"] == "W1001"


async def test_two_records_of_one_person_are_one_client(agency):
    await work_visit(agency, medicaidId="M1")
    await work_visit(agency, medicaidId="M1", city="Bristol")

    [client] = (await export_sandata(agency))["clients"]

    assert client["ClientAddress"][0]["ClientCity"] == "Bristol"


async def test_clock_events_are_mobile_calls(agency):
    chart = await start_chart(agency)
    parse_success(await chart.clock_out(locationType="community"))

    calls = (await export_visit(agency))["Calls"]

    assert [(call["CallType"], call["CallDateTime"], call["VisitLocationType"]) for call in calls] == [
        ("Mobile", "2027-01-12T15:00:00Z", "1"),
        ("Mobile", "2027-01-12T16:00:00Z", "2"),
    ]


async def test_patient_payer_replaces_the_default(agency):
    visit = await work_visit(agency)
    await update_coverage(agency, visit["patientId"], payerId="AETNA", payerProgram="PCA")

    assert (await export_visit(agency)).items() >= {"PayerID": "AETNA", "PayerProgram": "PCA"}.items()


async def test_modifiers_keep_their_order(agency):
    await agency.admin.patch(f"/service-types/{agency.service_type_id}", json={"modifiers": ["U2", "TT"]})
    await work_visit(agency)

    assert (await export_visit(agency)).items() >= {"Modifier1": "U2", "Modifier2": "TT"}.items()


async def test_forgotten_clock_out_is_a_manual_call_with_its_reason(agency, clock):
    chart = await start_chart(agency)
    parse_success(
        await adjust_visit(agency, chart.visit_id, "manual_clock_out", actualEnd=clock.format_time())
    )

    visit = await export_visit(agency)

    assert [call["CallType"] for call in visit["Calls"]] == ["Mobile", "Manual"]
    assert visit["VisitChanges"] == [
        {
            "SequenceID": visit["SequenceID"],
            "ChangeMadeBy": agency.manager.email,
            "ChangeDateTime": "2027-01-12T16:00:00Z",
            "ReasonCode": "06",
            "ChangeReasonMemo": "Confirmed by phone.",
        }
    ]


async def test_clock_in_without_a_position_is_a_manual_call(agency):
    chart = await start_chart(agency, lat=None, lng=None, locationMissingReason="No signal")
    parse_success(await chart.clock_out())
    parse_success(await acknowledge_exception(agency, chart.visit_id, "location_missing"))

    visit = await export_visit(agency)

    assert [call["CallType"] for call in visit["Calls"]] == ["Manual", "Mobile"]


async def test_correction_keeps_the_call_and_adds_adjusted_times(agency, clock):
    visit_id = (await work_visit(agency))["id"]
    parse_success(
        await adjust_visit(agency, visit_id, "correction", actualEnd=clock.format_time(minutes=-15))
    )

    visit = await export_visit(agency)

    assert visit["Calls"][1]["CallDateTime"] == "2027-01-12T16:00:00Z"
    assert (visit["AdjOutDateTime"], visit["ClientVerifiedTimes"]) == ("2027-01-12T15:45:00Z", False)


async def test_calls_never_change_once_exported(agency, clock):
    chart = await start_chart(agency)
    parse_success(
        await adjust_visit(agency, chart.visit_id, "manual_clock_out", actualEnd=clock.format_time())
    )
    first_visit = await export_visit(agency)
    other_service = parse_success(await agency.manager.get("/service-types"))["items"][1]
    changes = {"actualEnd": clock.format_time(minutes=-15), "serviceTypeId": other_service["id"]}
    parse_success(await adjust_visit(agency, chart.visit_id, "correction", **changes))

    second_visit = await export_visit(agency)

    assert second_visit["Calls"] == first_visit["Calls"]
    assert (second_visit["AdjOutDateTime"], second_visit["ProcedureCode"]) == (
        "2027-01-12T15:45:00Z",
        "S5125",
    )


async def test_sequence_id_rises_even_if_the_clock_goes_back(agency, clock):
    await work_visit(agency)
    first_export = await export_sandata(agency)
    clock.advance_time(minutes=-1)

    second_export = await export_sandata(agency)

    for kind in ("clients", "employees", "visits"):
        assert second_export[kind][0]["SequenceID"] > first_export[kind][0]["SequenceID"]


async def test_refused_task_is_marked_and_a_task_not_done_is_absent(agency):
    chart = await start_chart(agency)
    await chart.record_task_result("bathing", result="refused", note="Too tired")
    await chart.record_task_result("meal_preparation", result="not_done", note="No time")
    parse_success(await chart.clock_out())

    assert (await export_visit(agency))["Tasks"] == [{"TaskID": "0010", "TaskRefused": True}]


async def test_tasks_that_share_a_state_code_are_one_entry(agency):
    await update_export_settings(agency, taskStateCodes={"meal_preparation": "0010"})
    chart = await start_chart(agency)
    await chart.record_task_result("meal_preparation", result="refused", note="Not hungry")
    parse_success(await chart.clock_out())

    assert (await export_visit(agency))["Tasks"] == [{"TaskID": "0010", "TaskRefused": False}]


@pytest.mark.parametrize(
    ("fields", "expected"), [({}, True), ({"svgPath": None, "unableReason": "Asleep"}, False)]
)
async def test_only_a_drawn_signature_verifies_the_visit(agency, fields, expected):
    chart = await start_chart(agency)
    parse_success(await chart.record_signature("patient", **fields))
    parse_success(await chart.clock_out())

    visit = await export_visit(agency)

    flag_names = ("ClientSignatureAvailable", "ClientVerifiedTimes", "ClientVerifiedTasks")
    assert {visit[name] for name in flag_names} == {expected}


@pytest.mark.parametrize(("visit_count", "expected_sizes"), [(5000, [5000]), (5001, [5000, 1])])
async def test_visits_are_split_into_files_of_at_most_5000(agency, visit_count, expected_sizes):
    visit = await work_visit(agency)
    await copy_visit(agency, visit["id"], visit_count - 1)

    files = read_archive(await request_export(agency))

    arrays = [records for name, records in files.items() if name.startswith("visits")]
    assert [len(records) for records in arrays] == expected_sizes
    assert len({record["VisitOtherID"] for records in arrays for record in records}) == visit_count


@pytest.mark.parametrize(
    "fields",
    [
        {"VisitTimeZone": "America/New_York"},
        {"VisitOtherID": "with-hyphen"},
        {"AdjInDateTime": "2027-01-12T15:00:00Z"},
    ],
)
async def test_schema_rejects_an_invalid_visit(agency, fields):
    await work_visit(agency)
    files = read_archive(await request_export(agency))

    files["visits-001.json"][0] |= fields

    assert not SANDATA_VALIDATOR.is_valid(files)
