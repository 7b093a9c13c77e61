"""A cursor that names an inaccessible row must not reveal where that row sorts."""

from uuid import uuid4

import pytest

from tests.guards.openapi import OPERATIONS, list_route_inputs
from tests.guards.routes import ROUTES
from tests.support.server import create_user_client, parse_success

PAGED_ROUTES = [
    route
    for route in ROUTES
    if route.name in OPERATIONS
    and any(
        route_input.name == "cursor" and "uuid" in route_input.formats
        for route_input in list_route_inputs(route.name)
    )
]


@pytest.fixture(scope="module")
async def global_row_ids(app, session_clock):
    """A user, session, organisation and membership, each of which sorts before those of a scenario."""
    session_clock.advance_time(days=1)
    non_member = await create_user_client(app, "Aaron Aaronson")
    organisation = parse_success(await non_member.post("/orgs", json={"name": "AAA Care", "timeZone": "UTC"}))
    non_member.headers["X-Org-Id"] = organisation["id"]
    (membership,) = parse_success(await non_member.get("/staff"))["items"]
    (session,) = parse_success(await non_member.get("/me/sessions"))["items"]
    return [non_member.uid, session["id"], organisation["id"], membership["id"]]


@pytest.mark.parametrize("route", PAGED_ROUTES, ids=str)
async def test_foreign_or_unknown_cursor_gives_an_empty_page(shared_scenario, global_row_ids, route):
    request = await shared_scenario.build_request(route)
    client = shared_scenario.get_allowed_client(route)

    for cursor in [*global_row_ids, uuid4()]:
        response = await request.replace_value("query", "cursor", cursor).send_as(client)

        assert parse_success(response)["items"] == []


@pytest.mark.parametrize("route", PAGED_ROUTES, ids=str)
async def test_own_cursor_gives_the_following_rows(shared_scenario, route):
    request = await shared_scenario.build_request(route)
    client = shared_scenario.get_allowed_client(route)
    expected_items = parse_success(await request.replace_value("query", "limit", 2).send_as(client))["items"]

    request = request.replace_value("query", "limit", 1)
    pages = [parse_success(await request.send_as(client))]
    if cursor := pages[0]["nextCursor"]:
        pages.append(parse_success(await request.replace_value("query", "cursor", cursor).send_as(client)))

    assert [item for page in pages for item in page["items"]] == expected_items
