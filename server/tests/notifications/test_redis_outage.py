"""Each test stops a Redis server of its own, and most start it again."""

import asyncio
from uuid import UUID

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.core.live_events import REDIS_TIMEOUT_SECONDS
from porchnote.mail.jobs import send_outbox_mail
from porchnote.main import create_app
from porchnote.notifications.connection import CloseCode
from porchnote.notifications.jobs import notify_late_visits
from porchnote.notifications.models import Notification
from tests.support.database import create_temporary_database
from tests.support.live import EventClient, serve_app
from tests.support.processes import ServerProcess, find_free_port
from tests.support.server import parse_success

INVITATION = {"email": "new.hire@example.com", "role": "caregiver"}


@pytest.fixture
async def redis_server(tmp_path):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    async with ServerProcess(command, tmp_path / "redis.log", port, cwd=tmp_path) as server:
        yield server


@pytest.fixture(scope="module")
async def database_url():
    """A separate database, because the mail job sends the outbox of every organisation."""
    async with create_temporary_database() as url:
        yield url


@pytest.fixture
async def app(settings, database_url, redis_server, smtp_server, clock):
    overrides = {
        "database_url": database_url,
        "redis_url": f"redis://127.0.0.1:{redis_server.port}",
        "smtp_port": smtp_server.port,
    }
    app = create_app(settings.model_copy(update=overrides), clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def manager_socket(agency, runtime, clock):
    """A socket that has received one event, so its process is known to be subscribed."""
    async with serve_app(runtime.settings, clock) as events_url:
        event_client = await EventClient.connect(events_url)
        await event_client.register_member(agency.manager)
        await event_client.receive_changes_until((await agency.create_patient())["id"])
        yield event_client
        await event_client.websocket.close()


async def test_requests_do_not_wait_for_redis(agency, scheduled_chart, redis_server):
    await redis_server.stop_process()

    async with asyncio.timeout(2 * REDIS_TIMEOUT_SECONDS):
        responses = [await scheduled_chart.clock_in(), await agency.admin.post("/staff", json=INVITATION)]

    assert [response.is_success for response in responses] == [True, True]


async def test_writes_during_the_outage_are_audited(agency, scheduled_chart, redis_server):
    await redis_server.stop_process()

    await scheduled_chart.clock_in()
    await agency.admin.post("/staff", json=INVITATION)

    assert {"clocked_in", "staff_invited"} <= {entry.action for entry in await agency.list_rows(AuditEntry)}


async def test_invitation_from_the_outage_is_mailed_afterwards(agency, runtime, redis_server, smtp_server):
    email = f"{agency.id}@example.com"
    await redis_server.stop_process()
    parse_success(await agency.admin.post("/staff", json=INVITATION | {"email": email}))

    await redis_server.start_process()
    await send_outbox_mail(runtime)

    assert [message["To"] for message in smtp_server.handler.messages].count(email) == 1


async def test_visit_that_became_late_in_the_outage_gets_one_alert(agency, scheduled_chart, redis_server):
    await redis_server.stop_process()
    agency.clock.advance_time(minutes=40)

    await redis_server.start_process()
    await agency.run_job(notify_late_visits)
    await agency.run_job(notify_late_visits)

    assert len(await agency.list_rows(Notification, type="visit_late", uid=UUID(agency.manager.uid))) == 1


async def test_socket_gets_a_resync_and_then_new_events(agency, manager_socket, redis_server):
    await redis_server.stop_process()

    await redis_server.start_process()
    await manager_socket.receive_until(lambda message: message["requiresResync"])
    patient = await agency.create_patient()

    assert await manager_socket.receive_changes_until(patient["id"])


async def test_deactivation_in_the_outage_closes_the_socket(agency, manager_socket, redis_server):
    await redis_server.stop_process()
    path = f"/staff/{agency.manager.membership_id}"
    parse_success(await agency.admin.patch(path, json={"status": "deactivated"}))

    await redis_server.start_process()

    assert await manager_socket.wait_for_close_code() == CloseCode.MEMBERSHIP_CHANGED
