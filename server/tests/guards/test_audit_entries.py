"""A route either leaves an audit entry or writes nothing."""

from dataclasses import replace

import pytest

from tests.guards.database_writes import WriteTracker
from tests.guards.openapi import OPERATIONS, list_reply_schema_names, returns_file
from tests.guards.routes import ROUTES

RECORD_SCHEMA_NAMES = {
    "PatientResponse",
    "PatientCoverageResponse",
    "ReferralResponse",
    "ClinicalRevisionResponse",
    "ClockInPositionResponse",
    "NoteResponse",
    "SignatureResponse",
}


def returns_patient_record(route):
    return returns_file(route.name) or not RECORD_SCHEMA_NAMES.isdisjoint(list_reply_schema_names(route.name))


RECORD_ROUTES = [route for route in ROUTES if route.name in OPERATIONS and returns_patient_record(route)]


@pytest.mark.parametrize("route", [route for route in ROUTES if route.audit_action], ids=str)
async def test_route_leaves_its_audit_entry(scenario, owner_connection, route):
    request = (await scenario.build_request(route)).replace_value("headers", "X-Device", "Pixel 9")
    tracker = await WriteTracker.start(owner_connection)

    await request.send_as(scenario.get_allowed_client(route))

    entries = await tracker.list_audit_entries()
    assert (route.audit_action, "Pixel 9") in [(entry["action"], entry["device"]) for entry in entries]


@pytest.mark.parametrize("route", [route for route in ROUTES if not route.audit_action], ids=str)
async def test_route_without_an_audit_action_writes_nothing(shared_scenario, owner_connection, route):
    request = await shared_scenario.build_request(route)
    tracker = await WriteTracker.start(owner_connection)

    response = await request.send_as(shared_scenario.get_allowed_client(route))

    assert response.is_success, response.text
    assert await tracker.list_written_tables() == []


def test_every_route_that_returns_a_patient_record_or_a_file_is_audited():
    assert [str(route) for route in RECORD_ROUTES if not route.audit_action] == []


@pytest.mark.parametrize("route", [route for route in RECORD_ROUTES if route.method != "GET"], ids=str)
async def test_repeated_write_is_not_an_unaudited_read(scenario, owner_connection, route):
    await scenario.call_route(route, scenario.get_allowed_client(route))
    tracker = await WriteTracker.start(owner_connection)

    response = await scenario.call_route(route, scenario.get_allowed_client(route))

    assert response.is_client_error or await tracker.list_audit_entries()


@pytest.mark.parametrize("route", [route for route in RECORD_ROUTES if route.method == "PATCH"], ids=str)
async def test_patch_without_changes_is_not_an_unaudited_read(scenario, owner_connection, route):
    request = replace(await scenario.build_request(route), body={"version": 1})
    tracker = await WriteTracker.start(owner_connection)

    response = await request.send_as(scenario.get_allowed_client(route))

    assert response.is_client_error or await tracker.list_audit_entries()
