"""Calls every route as each kind of caller."""

import pytest

from tests.guards.route import Access
from tests.guards.routes import ROUTES
from tests.guards.scenario import Scenario
from tests.support.agency import Agency
from tests.support.server import create_user_client, parse_success

ROLES = ("caregiver", "manager", "admin")

# The roles that may call a route for their own records, and for those of another member.
ROLES_FOR_OWN_RECORDS = {Access.OWNER: ROLES, Access.OWNER_OR_MANAGER: ("caregiver",)}
ROLES_FOR_OTHER_RECORDS = {
    Access.MEMBER: ROLES,
    Access.OWNER: (),
    Access.OWNER_OR_MANAGER: ("manager", "admin"),
    Access.MANAGER: ("manager", "admin"),
    Access.ADMIN: ("admin",),
}

PRIVATE_ROUTES = [route for route in ROUTES if route.access is not Access.PUBLIC]
MEMBER_ROUTES = [route for route in ROUTES if route.requires_membership]


def list_routes(*access_levels):
    return [route for route in ROUTES if route.access in access_levels]


def list_role_cases(roles_by_access):
    return [(route, role) for route in ROUTES for role in roles_by_access.get(route.access, ())]


@pytest.fixture(scope="module")
async def callers(app, session_clock, shared_scenario):
    """Clients that select the scenario's organisation and own none of its records."""
    agency = shared_scenario.agency
    clients = {
        **{role: await agency.add_member(role) for role in ROLES},
        "no_membership": await create_user_client(app),
        "admin_elsewhere": (await Agency.create(app, session_clock)).admin,
        "invited": await agency.add_member("admin", status="invited"),
        "deactivated": await agency.add_member("admin", status="deactivated"),
    }
    for client in clients.values():
        client.headers["X-Org-Id"] = agency.id
    return clients


@pytest.fixture(scope="module")
async def signed_out_admin(shared_scenario):
    client = await shared_scenario.agency.add_member("admin")
    (session,) = parse_success(await client.get("/me/sessions"))["items"]
    await client.post(f"/me/sessions/{session['id']}/revoke")
    return client


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
async def test_request_without_a_token_gets_401(shared_scenario, anonymous_client, route):
    response = await shared_scenario.call_route(route, anonymous_client)

    assert response.status_code == 401


@pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=str)
async def test_token_of_a_revoked_session_gets_401(shared_scenario, signed_out_admin, route):
    response = await shared_scenario.call_route(route, signed_out_admin)

    assert response.status_code == 401


@pytest.mark.parametrize("caller", ["no_membership", "admin_elsewhere", "invited", "deactivated"])
@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=str)
async def test_caller_without_an_active_membership_gets_403(shared_scenario, callers, route, caller):
    response = await shared_scenario.call_route(route, callers[caller])

    assert response.status_code == 403
    assert response.json()["message"].startswith("No active membership")


@pytest.mark.parametrize(
    ("route", "role"),
    [
        (route, role)
        for route in MEMBER_ROUTES
        for role in ROLES
        if role not in ROLES_FOR_OTHER_RECORDS[route.access]
    ],
    ids=str,
)
async def test_unassigned_member_without_the_role_gets_403(shared_scenario, callers, route, role):
    response = await shared_scenario.call_route(route, callers[role])

    assert response.status_code == 403


@pytest.mark.parametrize("route", list_routes(Access.MANAGER, Access.ADMIN), ids=str)
async def test_assigned_caregiver_gets_403_from_an_office_route(shared_scenario, route):
    response = await shared_scenario.call_route(route, shared_scenario.owner)

    assert response.status_code == 403


@pytest.mark.parametrize(("route", "role"), list_role_cases(ROLES_FOR_OTHER_RECORDS), ids=str)
async def test_unassigned_member_with_the_role_succeeds(route_scenario, route, role):
    member = await route_scenario.agency.add_member(role)

    response = await route_scenario.call_route(route, member)

    assert response.is_success, response.text


@pytest.mark.parametrize(("route", "role"), list_role_cases(ROLES_FOR_OWN_RECORDS), ids=str)
async def test_assigned_member_succeeds(agency, route, role):
    member = await agency.add_member(role)

    response = await Scenario(agency, owner=member).call_route(route, member)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", list_routes(Access.SIGNED_IN), ids=str)
async def test_account_route_needs_no_membership(app, shared_scenario, route):
    user = await create_user_client(app)

    response = await Scenario(shared_scenario.agency, owner=user).call_route(route, user)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", list_routes(Access.PUBLIC), ids=str)
async def test_public_route_needs_no_token(route_scenario, anonymous_client, route):
    response = await route_scenario.call_route(route, anonymous_client)

    assert response.is_success, response.text
