"""`npm run test:faults`: breaks each part of an installation under write load."""

import asyncio
import os
import shutil
import signal
import time
from uuid import uuid4

import pytest

from system_tests.support.client import build_jpeg
from system_tests.support.installation import Installation
from system_tests.support.volume import fill_volume, mount_volume
from system_tests.support.write_load import WRITER_COUNT, WriteLoad
from tests.support.agency import PATIENT_BODY
from tests.support.processes import wait_until

OUTAGE_SECONDS = 6
PARTIAL_PHOTO_BYTES = 8192


@pytest.fixture(scope="module")
async def installation(work_directory):
    with mount_volume(work_directory / "volume") as volume_path:
        installation = Installation(work_directory / "installation", storage_directory=volume_path)
        async with installation.run_services(), installation.run_server():
            yield installation


@pytest.fixture(autouse=True)
def delete_earlier_photos(installation):
    """On a fast machine, the photos of several tests would fill the volume."""
    shutil.rmtree(installation.storage_directory / "photos", ignore_errors=True)


async def restart_after_outage(server, signal_number):
    await server.stop_process(signal_number)
    await asyncio.sleep(OUTAGE_SECONDS)
    await server.start_process()


async def kill_one_api_process(installation):
    pids = installation.list_api_pids()
    os.kill(pids[-1], signal.SIGKILL)
    await wait_until(lambda: installation.list_api_pids() != pids, "a replacement API process")


async def kill_api(installation):
    await restart_after_outage(installation.api, signal.SIGKILL)


async def kill_worker(installation):
    await restart_after_outage(installation.worker, signal.SIGKILL)


async def restart_postgresql(installation):
    await restart_after_outage(installation.postgresql, signal.SIGINT)


async def crash_postgresql(installation):
    await restart_after_outage(installation.postgresql, signal.SIGQUIT)


async def stop_redis(installation):
    await restart_after_outage(installation.redis, signal.SIGKILL)


async def stop_smtp(installation):
    installation.smtp.stop_server()
    await asyncio.sleep(OUTAGE_SECONDS)
    installation.smtp.start_server()


async def fill_photo_volume(installation):
    with fill_volume(installation.storage_directory, PARTIAL_PHOTO_BYTES):
        await asyncio.sleep(OUTAGE_SECONDS)


ALLOWED_FAILURES_BY_FAULT = {
    kill_one_api_process: {"network_error"},
    kill_api: {"network_error"},
    kill_worker: set(),
    restart_postgresql: {"database_unavailable"},
    crash_postgresql: {"database_unavailable"},
    stop_redis: set(),
    stop_smtp: set(),
    fill_photo_volume: {"storage_unavailable"},
}


@pytest.mark.parametrize("cause_fault", ALLOWED_FAILURES_BY_FAULT)
async def test_server_recovers_and_loses_nothing(installation, admin, cause_fault, record_property):
    load = WriteLoad(admin)

    async with load.run_writers():
        await cause_fault(installation)
        fault_end_time = time.monotonic()
        await load.wait_for_cycles(WRITER_COUNT)
        record_property("recovery_seconds", round(time.monotonic() - fault_end_time, 1))

    record_property("writes", admin.write_count)
    record_property("failures", dict(admin.failures))
    assert set(admin.failures) <= ALLOWED_FAILURES_BY_FAULT[cause_fault]
    await load.assert_stored_exactly_once(installation.postgresql.database_url)
    await wait_until(
        lambda: set(load.invited_emails) <= installation.smtp.get_recipients(), "the invitations"
    )
    async with admin.open_event_client() as events:
        assert await events.receive_changes_until((await admin.schedule_visit()).visit_id)


async def test_open_websocket_is_told_to_resync_when_redis_returns(installation, admin):
    async with admin.open_event_client() as events:
        await stop_redis(installation)

        assert await events.receive_until(lambda message: message["requiresResync"])


async def test_full_volume_leaves_no_partial_file(installation, admin):
    chart = await admin.schedule_visit()
    photo_id = uuid4()
    request = admin.build_request(
        "PUT", f"/visits/{chart.visit_id}/photos/{photo_id}", files={"file": build_jpeg()}
    )

    with fill_volume(installation.storage_directory, PARTIAL_PHOTO_BYTES):
        response = await admin.send(request)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list(installation.storage_directory.rglob(f"{photo_id}*")) == []


async def test_logs_of_the_faults_are_json_without_patient_data(installation):
    events = installation.list_log_events()

    assert events
    assert PATIENT_BODY["lastName"] not in str(events)
