import pytest

from tests.guards.openapi import OPERATIONS, list_route_inputs
from tests.guards.route import Access
from tests.guards.routes import ROUTES


def test_table_has_an_entry_for_every_route():
    assert {route.name for route in ROUTES} == set(OPERATIONS)


@pytest.mark.parametrize("route_name", OPERATIONS)
def test_entries_send_every_id_that_the_route_accepts(route_name):
    entries = [route for route in ROUTES if route.name == route_name]

    missing_names = [
        route_input.name
        for route_input in list_route_inputs(route_name)
        if "uuid" in route_input.formats
        and route_input.name != "cursor"
        and not any(route.get_value(route_input.location, route_input.name) for route in entries)
    ]

    assert missing_names == []


def test_document_requires_a_token_for_all_but_the_public_routes():
    documented_names = {name for name, operation in OPERATIONS.items() if "security" not in operation}

    assert documented_names == {route.name for route in ROUTES if route.access is Access.PUBLIC}
