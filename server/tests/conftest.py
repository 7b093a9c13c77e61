"""Tests share one migrated database per process. Each test creates its own organisation in it."""

import os

import pytest

from porchnote.core.settings import Settings
from porchnote.main import create_app
from porchnote.scheduling.jobs import mark_missed_visits
from tests.support.agency import Agency
from tests.support.chart import ChartClient
from tests.support.clock import START_TIME, FakeClock
from tests.support.database import create_temporary_database
from tests.support.server import ApiClient, parse_success
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="session")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379"),
            secret_key="a secret key that only the tests use",
            storage_directory=tmp_path_factory.mktemp("storage"),
            smtp_host="127.0.0.1",
            smtp_security="none",
            mail_from="porchnote@example.com",
        )


@pytest.fixture(scope="session")
def session_clock():
    return FakeClock()


@pytest.fixture(autouse=True)
def clock(session_clock):
    session_clock.now = START_TIME
    return session_clock


@pytest.fixture(scope="session")
async def app(settings, session_clock):
    app = create_app(settings, session_clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
async def agency(app, clock):
    return await Agency.create(app, clock)


@pytest.fixture
async def other_agency(app, clock):
    return await Agency.create(app, clock)


@pytest.fixture
async def scheduled_chart(agency, clock):
    return ChartClient(agency.caregiver, clock, await agency.create_visit())


@pytest.fixture
async def open_chart(scheduled_chart):
    parse_success(await scheduled_chart.clock_in())
    return scheduled_chart


@pytest.fixture
async def submitted_visit(scheduled_chart):
    return await scheduled_chart.work_visit()


@pytest.fixture
async def missed_visit(agency, scheduled_chart, clock):
    clock.advance_time(hours=3)
    await agency.run_job(mark_missed_visits)
    return await agency.get_visit(scheduled_chart.visit_id)


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server
