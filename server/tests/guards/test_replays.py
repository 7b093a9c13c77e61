from uuid import uuid4

import pytest

from tests.guards.database_writes import WriteTracker
from tests.guards.routes import ROUTES

# The file is built from the current records, so each download is a new, audited export.
UNREPLAYABLE_ROUTE_NAMES = {"POST /state-exports"}

# Idempotency keys belong to an organisation, so the routes under /auth and /me take none.
REPLAYABLE_ROUTES = [
    route
    for route in ROUTES
    if route.is_write
    and route.name not in UNREPLAYABLE_ROUTE_NAMES
    and (route.requires_membership or "/orgs" in route.name)
]


@pytest.mark.parametrize("route", REPLAYABLE_ROUTES, ids=str)
async def test_replay_gets_the_first_status_and_writes_nothing(scenario, owner_connection, route):
    client = scenario.get_allowed_client(route)
    request = (await scenario.build_request(route)).replace_value("headers", "Idempotency-Key", str(uuid4()))
    first_response = await request.send_as(client)
    tracker = await WriteTracker.start(owner_connection)

    replay = await request.send_as(client)

    assert replay.is_success, replay.text
    assert (replay.status_code, await tracker.list_written_tables()) == (first_response.status_code, [])
