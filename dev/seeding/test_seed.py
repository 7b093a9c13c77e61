"""Seeds one database at each of `RUN_TIMES` in turn, and checks it after every run."""

import os
from datetime import datetime, timedelta

import pytest

from dev.seeding.clients import SeedClock, UserClient
from dev.seeding.demo_database import seed_database
from porchnote.core.settings import Settings
from porchnote.main import create_app
from tests.support.database import create_temporary_database

RUN_TIMES = {
    "first run, on a Sunday night": "2027-03-07T23:52:00-05:00",
    "five minutes later": "2027-03-07T23:57:00-05:00",
    "nine days later": "2027-03-16T10:20:00-04:00",
}


@pytest.fixture(scope="module")
async def settings(tmp_path_factory):
    async with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL", "redis://localhost:6379"),
            secret_key="a secret key that only the tests use",
            storage_directory=tmp_path_factory.mktemp("storage"),
            smtp_host="127.0.0.1",
            mail_from="porchnote@example.com",
        )


@pytest.fixture(scope="module", params=RUN_TIMES)
def now(request):
    return datetime.fromisoformat(RUN_TIMES[request.param])


@pytest.fixture(scope="module")
async def manager(settings, now):
    assert await seed_database(settings, now, "America/New_York") == []
    app = create_app(settings, SeedClock(now))
    async with app.router.lifespan_context(app):
        [organisation] = await UserClient(app, "marcus@example.com").list_items("/orgs")
        yield UserClient(app, "marcus@example.com", organisation["id"])


async def test_caregiver_has_one_visit_to_clock_in_to(manager, now):
    caregiver = UserClient(manager.app, "carla@example.com", manager.org_id)

    agenda = await caregiver.send_request("GET", "/visits/agenda")

    assert [
        visit["patientName"]
        for visit in agenda["visits"]
        if visit["status"] == "scheduled"
        and datetime.fromisoformat(visit["scheduledStart"]) <= now + timedelta(minutes=30)
    ] == ["Eleanor Whitfield"]


async def test_dashboard_has_one_visit_in_progress_and_one_late(manager):
    dashboard = await manager.send_request("GET", "/dashboard")

    assert (dashboard["inProgressVisitCount"], dashboard["lateVisitCount"]) == (1, 1)


async def test_only_the_distant_clock_in_is_an_open_exception(manager):
    [visit] = await manager.list_items("/evv-exceptions")

    assert visit["evvExceptions"] == [{"code": "outside_geofence", "isAcknowledged": False}]


@pytest.mark.parametrize("status", ["missed", "returned"])
async def test_history_has_one_visit_with_status(manager, status):
    assert len(await manager.list_items("/visits", status=status)) == 1


@pytest.mark.parametrize(("path", "expected_count"), [("/patients", 6), ("/referrals", 3), ("/tasks", 4)])
async def test_records_are_created_once(manager, path, expected_count):
    assert len(await manager.list_items(path)) == expected_count


async def test_state_export_rejects_no_record(manager, now):
    admin = UserClient(manager.app, "alice@example.com", manager.org_id)
    period = {"startDate": str(now.date() - timedelta(days=28)), "endDate": str(now.date())}

    check = await admin.send_request("POST", "/state-exports/check", {"fileFormat": "sandata", **period})

    assert check["items"] == []
    assert check["summary"]["visitCounts"]["ready"] > 0


async def test_payroll_export_has_its_identifiers(manager, now):
    last_week_date = str(now.date() - timedelta(weeks=1))

    check = await manager.send_request("GET", "/payroll/check", query={"date": last_week_date})

    assert (check["isCompanyCodeMissing"], check["missingPayrollNumbers"]) == (False, [])
