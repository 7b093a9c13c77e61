"""Reads the output of a real uvicorn process, because logging is configured per process."""

import json
import sys
from pathlib import Path

import httpx
import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import InvalidStatus

from tests.support.processes import ServerProcess, build_server_environment, find_free_port, wait_until

PATIENT_NAME = "Whitfield"


@pytest.fixture(scope="module")
async def server(settings, tmp_path_factory):
    port = find_free_port()
    script = f"import uvicorn; uvicorn.run('failing_app:app', port={port}, log_config=None)"
    async with ServerProcess(
        [sys.executable, "-c", script],
        tmp_path_factory.mktemp("logs") / "api.log",
        port,
        cwd=Path(__file__).parent,
        env=build_server_environment(settings) | {"LOG_LEVEL": "debug"},
    ) as server:
        yield server


async def send_request(server, path):
    async with httpx.AsyncClient(trust_env=False, timeout=30) as client:
        return await client.get(f"http://127.0.0.1:{server.port}{path}")


async def find_log_event(server, response, field):
    """Wait for the first event of the request of `response` that has `field`."""

    def list_events():
        events = [json.loads(line) for line in server.read_log().split("\n")[:-1]]
        request_id = response.headers["X-Request-Id"]
        return [event for event in events if event.get("request_id") == request_id and field in event]

    await wait_until(list_events, f"a log event with field={field}")
    return list_events()[0]


async def read_complete_log(server):
    """A later request's log line shows that the earlier requests have written theirs."""
    await find_log_event(server, await send_request(server, "/health"), "status")
    return server.read_log()


@pytest.mark.parametrize(
    "path",
    ["/exception/", "/constraint/", "/log-line/", "/task/", "/job/", "/patients/", "/unknown/", "/health?q="],
)
async def test_patient_name_reaches_no_log(server, path):
    await send_request(server, path + PATIENT_NAME)

    assert PATIENT_NAME not in await read_complete_log(server)


async def test_websocket_path_reaches_no_log(server):
    with pytest.raises(InvalidStatus):
        await connect(f"ws://127.0.0.1:{server.port}/{PATIENT_NAME}", proxy=None)

    assert PATIENT_NAME not in await read_complete_log(server)


async def test_request_is_logged_with_its_route_template(server):
    response = await send_request(server, f"/patients/{PATIENT_NAME}")

    event = await find_log_event(server, response, "route")
    assert (event["method"], event["route"], event["status"]) == ("GET", "/patients/{patient_id}", 401)


async def test_traceback_names_the_type_and_the_source_line(server):
    response = await send_request(server, f"/exception/{PATIENT_NAME}")

    exception = (await find_log_event(server, response, "exception"))["exception"]
    assert exception["type"] == "builtins.ValueError"
    assert exception["frames"][-1].endswith('raise_exception: raise ValueError(f"Invalid patient: {name}")')


async def test_database_error_names_the_sqlstate_and_the_column(server):
    response = await send_request(server, f"/constraint/{PATIENT_NAME}")

    exception = (await find_log_event(server, response, "exception"))["exception"]
    cause = exception["causes"][0]["causes"][0]
    assert (cause["sqlstate"], cause["table_name"], cause["column_name"]) == ("23502", "users", "uid")


async def test_unexpected_exception_answers_in_the_error_format(server):
    response = await send_request(server, f"/exception/{PATIENT_NAME}")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": f"Unexpected error: request_id={response.headers['X-Request-Id']}",
    }
    assert {"x-server-time", "cache-control"} <= set(response.headers)


async def test_failed_stream_does_not_look_complete(server):
    with pytest.raises(httpx.RemoteProtocolError):
        await send_request(server, f"/stream/{PATIENT_NAME}")
