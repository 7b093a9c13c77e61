"""No input makes a route answer 5xx or repeat submitted text. The client raises a server's exception.

`MALFORMED_EXAMPLES_PER_INPUT=30 pytest tests/guards/test_malformed_input.py` searches for longer.
"""

import asyncio
import os
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, Phase, example, given, seed, settings, strategies

from porchnote.core.limits import MAX_JSON_BYTES, MAX_PHOTO_BYTES
from tests.guards.malformed_values import (
    HEADER_NAMES,
    HEADER_VALUES,
    MARKER,
    RAW_BODIES,
    build_value_strategy,
    list_required_values,
)
from tests.guards.openapi import OPERATIONS, list_route_inputs
from tests.guards.routes import ROUTES
from tests.guards.scenario import Scenario

EXAMPLES_PER_INPUT = int(os.environ.get("MALFORMED_EXAMPLES_PER_INPUT", "1"))

ROUTES_WITH_INPUTS = [route for route in ROUTES if route.name in OPERATIONS and list_route_inputs(route.name)]
ROUTES_WITH_BODY = [route for route in ROUTES if route.body is not None or route.files]
COLLECTION_ROUTES = [
    route for route in ROUTES if route.method == "GET" and route.requires_membership and not route.path
]


def assert_safe_response(response):
    assert not response.is_server_error, response.text
    if response.is_client_error:
        error = response.json()
        # A stored refusal returns the visit, whose conflict note holds the operation.
        error.get("details", {}).pop("visit", None)
        assert {"code", "message"} <= error.keys()
        assert MARKER not in f"{error} {response.headers}".lower()


async def check_property(strategy, check_example, *, example_count, required_examples=()):
    """Await `check_example` for examples seeded by the test's name. Hypothesis runs in a thread."""
    loop = asyncio.get_running_loop()

    @settings(
        max_examples=example_count,
        database=None,
        deadline=None,
        phases=[Phase.explicit, Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )
    @seed(os.environ["PYTEST_CURRENT_TEST"].partition("::")[2])
    @given(strategy)
    def run_example(arguments):
        asyncio.run_coroutine_threadsafe(check_example(*arguments), loop).result()

    for arguments in required_examples:
        run_example = example(arguments)(run_example)
    await asyncio.to_thread(run_example)


@pytest.mark.parametrize("route", ROUTES_WITH_INPUTS, ids=str)
async def test_malformed_value_is_refused_or_stored_readably(agency, route):
    inputs = list_route_inputs(route.name, route.body)
    scenario = Scenario(agency)
    accepted_write_count = 0

    async def send_value(route_input, value):
        nonlocal scenario, accepted_write_count
        request = await scenario.build_request(route)
        request = request.replace_value(route_input.location, route_input.name, value)
        response = await request.send_as(scenario.get_allowed_client(route))
        assert_safe_response(response)
        if response.is_success and route.is_write:
            # The repetition meets the changed records, and the next example needs new ones.
            assert_safe_response(await request.send_as(scenario.get_allowed_client(route)))
            scenario = Scenario(agency, owner=await agency.add_member())
            accepted_write_count += 1

    examples = strategies.sampled_from(inputs).flatmap(
        lambda route_input: strategies.tuples(strategies.just(route_input), build_value_strategy(route_input))
    )
    await check_property(
        examples,
        send_value,
        example_count=1 + EXAMPLES_PER_INPUT * len(inputs),
        required_examples=[
            (route_input, value) for route_input in inputs for value in list_required_values(route_input)
        ],
    )

    for read_route in COLLECTION_ROUTES if accepted_write_count else ():
        assert_safe_response(await scenario.call_route(read_route, agency.admin))


@pytest.mark.parametrize("route", ROUTES, ids=str)
async def test_malformed_header_is_refused_or_ignored(route_scenario, anonymous_client, route):
    client = route_scenario.get_allowed_client(route)
    headers = {
        "Authorization": f"Bearer {client.create_access_token()}",
        "X-Org-Id": route_scenario.agency.id,
    }
    request = replace(await route_scenario.build_request(route), headers=headers)

    async def send_header(name, value):
        assert_safe_response(await request.replace_value("headers", name, value).send_as(anonymous_client))

    examples = strategies.tuples(strategies.sampled_from(HEADER_NAMES), HEADER_VALUES)
    await check_property(examples, send_header, example_count=4 + EXAMPLES_PER_INPUT)


@pytest.mark.parametrize("route", ROUTES_WITH_BODY, ids=str)
async def test_malformed_body_is_refused_or_ignored(route_scenario, route):
    request = await route_scenario.build_request(route)

    for content in RAW_BODIES.values():
        changes = {"files": {"file": (MARKER, content)}} if route.files else {"body": content}
        assert_safe_response(
            await replace(request, **changes).send_as(route_scenario.get_allowed_client(route))
        )


@pytest.mark.parametrize("route", ROUTES_WITH_BODY, ids=str)
async def test_oversize_body_gets_413_with_the_limit(shared_scenario, route):
    limit_bytes = MAX_PHOTO_BYTES if route.files else MAX_JSON_BYTES
    content = b" " * (limit_bytes + 1)
    changes = {"files": {"file": (MARKER, content)}} if route.files else {"body": content}
    request = replace(await shared_scenario.build_request(route), **changes)

    response = await request.send_as(shared_scenario.get_allowed_client(route))

    assert response.status_code == 413
    assert f"limit_bytes={limit_bytes}" in response.json()["message"]
