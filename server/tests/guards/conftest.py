import asyncpg
import pytest

from tests.guards.scenario import Scenario
from tests.support.agency import Agency
from tests.support.clock import START_TIME


@pytest.fixture
def scenario(agency):
    return Scenario(agency)


@pytest.fixture(scope="module")
async def shared_scenario(app, session_clock):
    """For requests that change no record."""
    session_clock.now = START_TIME
    return Scenario(await Agency.create(app, session_clock))


@pytest.fixture
async def route_scenario(app, clock, shared_scenario, route):
    """A scenario in which `route` may succeed: a new one if the route writes."""
    return Scenario(await Agency.create(app, clock)) if route.audit_action else shared_scenario


@pytest.fixture(scope="session")
async def owner_connection(settings):
    """A connection as the schema owner, to which row-level security does not apply."""
    connection = await asyncpg.connect(settings.database_url)
    yield connection
    await connection.close()
