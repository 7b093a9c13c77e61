"""Untimed checks on a small copy of the benchmark's data, which also exercise its generator."""

import pytest
from sqlalchemy import text

from benchmarks.dataset.access import open_dataset
from benchmarks.dataset.generation import generate_dataset
from benchmarks.routes.client import open_measured_app
from benchmarks.routes.read_cases import ReadCase
from benchmarks.routes.table_cases import TableCase
from tests.guards.routes import ROUTES
from tests.support.database import create_temporary_database

# PostgreSQL considers a cached plan from the sixth execution.
EXECUTION_COUNT = 6
LIST_PATHS = ["visits", "patients", "referrals", "staff", "tasks", "qa-queue", "evv-exceptions", "audit"]


@pytest.fixture(scope="module")
async def measured_app():
    async with create_temporary_database() as database_url:
        await generate_dataset(database_url, visit_count=30_000)
        async with open_dataset(database_url) as dataset, open_measured_app(dataset) as app:
            yield app


async def count_statements(app, case):
    return (await case.take_sample(app, 0)).statement_count


async def count_list_statements(app, limit):
    return {path: await count_statements(app, ReadCase(f"GET /{path}?limit={limit}")) for path in LIST_PATHS}


async def test_statement_count_of_a_list_is_independent_of_its_row_count(measured_app):
    assert await count_list_statements(measured_app, 100) == await count_list_statements(measured_app, 1)


async def test_clock_in_runs_five_statements(measured_app):
    route = next(route for route in ROUTES if route.variant == "clock_in")

    assert await count_statements(measured_app, TableCase(route)) == 5


async def test_agenda_runs_two_statements(measured_app):
    assert await count_statements(measured_app, ReadCase("GET /visits/agenda", is_caregiver=True)) == 2


async def test_agenda_reuses_its_query_plan(measured_app):
    for sample_index in range(EXECUTION_COUNT):
        await ReadCase("GET /visits/agenda", is_caregiver=True).take_sample(measured_app, sample_index)

    async with measured_app.app.state.runtime.create_session() as session:
        cached_plan_count = await session.scalar(
            text("SELECT generic_plans FROM pg_prepared_statements ORDER BY length(statement) DESC LIMIT 1")
        )

    assert cached_plan_count > 0
