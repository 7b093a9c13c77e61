"""The server's half of the faults that the phone's queue meets."""

from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
import httpx
import pytest

from porchnote.audit.models import AuditEntry
from porchnote.evv.models import EvvEvent
from tests.support.chart import ChartClient
from tests.support.schedule import edit_visit, list_notification_types
from tests.support.server import parse_success


@asynccontextmanager
async def fail_clock_event_commits(database_url):
    """Add a constraint that every new clock event violates, and that PostgreSQL checks at COMMIT."""
    connection = await asyncpg.connect(database_url)
    await connection.execute(
        "ALTER TABLE evv_events ADD CONSTRAINT fail_commit FOREIGN KEY (id) REFERENCES organisations"
        " DEFERRABLE INITIALLY DEFERRED NOT VALID"
    )
    try:
        yield
    finally:
        await connection.execute("ALTER TABLE evv_events DROP CONSTRAINT fail_commit")
        await connection.close()


async def test_resent_clock_in_succeeds_and_is_stored_once(agency, scheduled_chart):
    key = uuid4()
    await scheduled_chart.clock_in(idempotency_key=key)

    replay = await scheduled_chart.clock_in(idempotency_key=key)

    assert (replay.status_code, len(replay.json()["evvEvents"])) == (201, 1)
    assert len(await agency.list_rows(AuditEntry, action="clocked_in")) == 1


async def test_late_replay_does_not_undo_a_changed_task_result(open_chart):
    key = uuid4()
    await open_chart.record_task_result("bathing", idempotency_key=key)
    await open_chart.record_task_result("bathing", result="refused")

    replay = await open_chart.record_task_result("bathing", idempotency_key=key)

    assert parse_success(replay)["tasks"][0]["result"] == "refused"


async def test_failed_commit_answers_5xx_and_the_retry_is_applied(app, agency, clock, settings):
    client = httpx.AsyncClient(
        transport=httpx.ASGITransport(app, raise_app_exceptions=False),
        base_url="http://test",
        headers=agency.caregiver.headers,
        auth=agency.caregiver.auth,
    )
    chart = ChartClient(client, clock, await agency.create_visit())
    key = uuid4()

    async with fail_clock_event_commits(settings.database_url):
        response = await chart.clock_in(idempotency_key=key)

    assert response.is_server_error
    assert await agency.list_rows(EvvEvent) == []
    assert parse_success(await chart.clock_in(idempotency_key=key))["status"] == "in_progress"


@pytest.fixture
async def refusals(agency, scheduled_chart):
    """The replies to a visit that was worked offline while a manager reassigned it."""
    parse_success(await edit_visit(agency, scheduled_chart.visit, caregiverUid=agency.admin.uid))
    return [
        await scheduled_chart.clock_in(),
        await scheduled_chart.record_task_result("bathing"),
        await scheduled_chart.create_note(),
        await scheduled_chart.record_signature("staff"),
        await scheduled_chart.clock_out(),
    ]


async def test_previous_assignee_is_told_that_the_work_is_stored_and_gets_no_chart(refusals):
    for response in refusals:
        assert (response.status_code, response.json()["code"]) == (409, "visit_reassigned")
        assert response.json()["details"] == {"isStored": True}


@pytest.mark.usefixtures("refusals")
async def test_reassignment_stands_and_the_work_arrives_as_one_note(agency, scheduled_chart):
    visit = await agency.get_visit(scheduled_chart.visit_id)

    [note] = visit["notes"]
    kinds = [operation["kind"] for operation in note["refusedOperations"]]
    assert (visit["status"], visit["caregiverUid"]) == ("scheduled", agency.admin.uid)
    assert kinds == ["clock_event", "task_result", "note", "signature", "clock_event"]


@pytest.mark.usefixtures("refusals")
async def test_managers_get_one_alert_for_the_conflict(agency):
    assert await list_notification_types(agency, agency.manager) == ["sync_conflict"]
