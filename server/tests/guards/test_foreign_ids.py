"""Replaces one id at a time with an id from another organisation, where the caller is an admin."""

from uuid import uuid4

import pytest

from tests.guards.factories.values import generate_id
from tests.guards.openapi import OPERATIONS, list_route_inputs
from tests.guards.routes import ROUTES
from tests.guards.scenario import Scenario
from tests.support.agency import Agency
from tests.support.server import parse_success

STATUS_EXCEPTIONS = {
    # The note may be one that the server refused, so the retraction is stored beside it.
    ("POST /visits/{visit_id}/notes/{note_id}/entered-in-error", "note_id"): 422,
}


def list_id_cases():
    """Return each id of an existing record. A new record's id is unique within its organisation only."""
    return [
        pytest.param(route, route_input.location, route_input.name, id=f"{route} {route_input.name}")
        for route in ROUTES
        if route.name in OPERATIONS
        for route_input in list_route_inputs(route.name)
        if "uuid" in route_input.formats
        and route.get_value(route_input.location, route_input.name) not in (None, generate_id, [generate_id])
    ]


@pytest.fixture(scope="module")
async def foreign_scenario(app, session_clock, shared_scenario):
    agency = await Agency.create(app, session_clock)
    for client in (shared_scenario.agency.admin, shared_scenario.owner):
        parse_success(await agency.admin.post("/staff", json={"email": client.email, "role": "admin"}))
        parse_success(await client.post(f"/orgs/{agency.id}/accept-invitation"))
    return Scenario(agency)


async def send_with_value(scenario, route, location, name, value):
    request = (await scenario.build_request(route)).replace_value(location, name, value)
    return await request.send_as(scenario.get_allowed_client(route))


@pytest.mark.parametrize(("route", "location", "name"), list_id_cases())
async def test_id_of_another_organisation_is_refused(
    shared_scenario, foreign_scenario, route, location, name
):
    foreign_value = await foreign_scenario.resolve_value(route.get_value(location, name))

    response = await send_with_value(shared_scenario, route, location, name, foreign_value)

    assert response.status_code == STATUS_EXCEPTIONS.get((route.name, name), 403), response.text


@pytest.mark.parametrize(("route", "location", "name"), list_id_cases())
async def test_unknown_id_is_refused_in_the_same_way(shared_scenario, route, location, name):
    unknown_value = [str(uuid4())] if isinstance(route.get_value(location, name), list) else str(uuid4())

    response = await send_with_value(shared_scenario, route, location, name, unknown_value)

    assert response.status_code == STATUS_EXCEPTIONS.get((route.name, name), 403), response.text
