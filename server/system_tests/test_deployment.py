"""`npm run test:deployment`: follows docs/deployment.md with the wheel, outside the checkout."""

import signal
import sys
from types import SimpleNamespace
from uuid import uuid4

import asyncpg
import httpx
import pytest

from porchnote.core.limits import MAX_PHOTO_BYTES
from system_tests.support.client import AdminClient, build_jpeg
from system_tests.support.installation import Installation
from system_tests.support.postgresql import find_postgresql_program, run_sql
from system_tests.support.proxy import SERVER_DIRECTORY, ReverseProxy
from tests.support.processes import run_command, wait_until
from tests.support.server import parse_success

CLIENT_ADDRESS = "127.0.0.2"
FORGED_HEADERS = {"X-Forwarded-For": "127.0.0.3"}


@pytest.fixture(scope="module")
def cli_path(work_directory):
    pip_path = work_directory / "venv/bin/pip"
    run_command(sys.executable, "-m", "venv", work_directory / "venv")
    run_command(pip_path, "wheel", "--no-deps", "--wheel-dir", work_directory, SERVER_DIRECTORY)
    [wheel_path] = work_directory.glob("porchnote-*.whl")
    run_command(pip_path, "install", "--requirement", SERVER_DIRECTORY / "requirements.lock", wheel_path)
    return pip_path.with_name("porchnote")


@pytest.fixture(scope="module")
async def installation(work_directory, cli_path):
    installation = Installation(work_directory / "original", cli_path=cli_path)
    async with installation.run_services(), installation.run_server():
        yield installation


@pytest.fixture(scope="module")
async def proxy(work_directory, installation):
    async with ReverseProxy(work_directory / "nginx", installation.api.port) as proxy:
        yield proxy


@pytest.fixture(scope="module")
async def proxied_admin(installation, proxy):
    async with AdminClient(proxy.url, proxy.ssl_context) as admin:
        await admin.register_agency(installation.smtp)
        yield admin


@pytest.fixture(scope="module")
async def backup(work_directory, installation, proxied_admin):
    backup = SimpleNamespace(
        dump_path=work_directory / "database.dump", tar_path=work_directory / "storage.tar"
    )
    backup.photo_path = await proxied_admin.work_visit()
    backup.visit_path = backup.photo_path.partition("/photos")[0]
    database_url = installation.postgresql.database_url
    run_command(
        find_postgresql_program("pg_dump"), "--format=custom", "--file", backup.dump_path, database_url
    )
    run_command("tar", "-cf", backup.tar_path, "-C", installation.storage_directory, ".")
    return backup


@pytest.fixture(scope="module")
async def restored_installation(work_directory, cli_path, backup):
    installation = Installation(work_directory / "restored", cli_path=cli_path)
    database_url = installation.postgresql.database_url
    async with installation.run_services():
        run_sql(database_url, "CREATE ROLE porchnote_app NOLOGIN; GRANT porchnote_app TO CURRENT_USER")
        restore_arguments = ["--no-owner", "--single-transaction", "--dbname", database_url, backup.dump_path]
        run_command(find_postgresql_program("pg_restore"), *restore_arguments)
        run_command("tar", "-xf", backup.tar_path, "-C", installation.storage_directory)
        async with installation.run_server():
            yield installation


@pytest.fixture(scope="module")
async def restored_admin(restored_installation, proxied_admin):
    async with AdminClient(restored_installation.api_url) as admin:
        await admin.sign_in(proxied_admin.email, proxied_admin.org_id)
        yield admin


@pytest.fixture
async def restored_connection(restored_installation):
    """A connection with the role that requests run as."""
    database_url = restored_installation.postgresql.database_url
    connection = await asyncpg.connect(database_url, server_settings={"role": "porchnote_app"})
    yield connection
    await connection.close()


async def get_logged_client_ip(installation, url, ssl_context=True):
    """Request `url` from `CLIENT_ADDRESS`, which is not a trusted proxy, with `FORGED_HEADERS`."""
    transport = httpx.AsyncHTTPTransport(local_address=CLIENT_ADDRESS, verify=ssl_context)
    async with httpx.AsyncClient(transport=transport, trust_env=False) as client:
        request_id = (await client.get(f"{url}/health", headers=FORGED_HEADERS)).headers["X-Request-Id"]
    await wait_until(lambda: request_id in installation.api.read_log(), "the request's log line")
    [event] = [event for event in installation.list_log_events() if event.get("request_id") == request_id]
    return event["client_ip"]


async def test_installed_wheel_passes_check_config(installation):
    assert "FAILED" not in installation.run_cli("check-config")


async def test_proxy_passes_the_largest_photo(proxied_admin):
    chart = await proxied_admin.schedule_visit()
    photo = build_jpeg().ljust(MAX_PHOTO_BYTES, b"\0")

    response = await proxied_admin.put(f"/visits/{chart.visit_id}/photos/{uuid4()}", files={"file": photo})

    assert response.status_code == 200


async def test_proxy_passes_live_events(proxied_admin):
    async with proxied_admin.open_event_client() as events:
        chart = await proxied_admin.schedule_visit()

        assert await events.receive_changes_until(chart.visit_id)


async def test_proxy_reports_the_real_client_address(installation, proxy):
    assert await get_logged_client_ip(installation, proxy.url, proxy.ssl_context) == CLIENT_ADDRESS


async def test_forwarded_header_from_an_untrusted_address_is_ignored(installation):
    assert await get_logged_client_ip(installation, installation.api_url) == CLIENT_ADDRESS


async def test_proxy_limits_sign_in_attempts(proxied_admin):
    statuses = {(await proxied_admin.post("/auth/login", json={})).status_code for _ in range(100)}

    assert statuses == {422, 429}


async def test_restored_chart_equals_the_original(backup, proxied_admin, restored_admin):
    restored_visit = parse_success(await restored_admin.get(backup.visit_path))

    assert restored_visit == parse_success(await proxied_admin.get(backup.visit_path))


async def test_restored_photo_equals_the_original(backup, proxied_admin, restored_admin):
    restored_photo = (await restored_admin.get(backup.photo_path)).raise_for_status()

    assert restored_photo.content == (await proxied_admin.get(backup.photo_path)).content


async def test_restored_database_isolates_tenants(restored_connection, proxied_admin):
    async def count_patients(org_id):
        await restored_connection.execute("SELECT set_config('app.org_id', $1, false)", org_id)
        return await restored_connection.fetchval("SELECT count(*) FROM patients")

    assert await count_patients(proxied_admin.org_id) > 0
    assert await count_patients(str(uuid4())) == 0


@pytest.mark.parametrize("statement", ["DELETE FROM patients", "UPDATE audit_entries SET device = ''"])
async def test_restored_database_keeps_records_immutable(restored_connection, statement):
    with pytest.raises(asyncpg.InsufficientPrivilegeError):
        await restored_connection.execute(statement)


@pytest.mark.parametrize("server_name", ["api", "worker"])
async def test_sigterm_stops_the_server_cleanly(installation, server_name):
    server = getattr(installation, server_name)

    server.process.send_signal(signal.SIGTERM)

    await wait_until(lambda: not server.is_running(), f"the exit of {server_name}")
    assert server.process.returncode == 0
    await server.start_process()
