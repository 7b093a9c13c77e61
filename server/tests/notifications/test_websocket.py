"""HTTP requests go to one application and sockets to another, so every event crosses Redis."""

import json

import pytest

from porchnote.core.database import POOL_SIZE
from porchnote.notifications import websocket_router
from porchnote.notifications.connection import CloseCode
from tests.support.live import EventClient, serve_app
from tests.support.server import PASSWORD, parse_success


@pytest.fixture(scope="module")
async def events_url(settings, session_clock):
    async with serve_app(settings, session_clock) as url:
        yield url


@pytest.fixture
async def open_socket(events_url):
    event_clients = []

    async def open_socket(member=None):
        event_client = await EventClient.connect(events_url)
        event_clients.append(event_client)
        if member:
            await event_client.register_member(member)
        return event_client

    yield open_socket
    for event_client in event_clients:
        await event_client.websocket.close()


@pytest.fixture
async def second_session(agency, anonymous_client, open_socket):
    """The tokens and the socket of another device of the caregiver."""
    credentials = {"email": agency.caregiver.email, "password": PASSWORD}
    tokens = parse_success(await anonymous_client.post("/auth/login", json=credentials))
    socket = await open_socket()
    await socket.send_registration(tokens["accessToken"], agency.id)
    await socket.receive_message()
    return tokens, socket


async def test_first_message_requests_a_resync(agency, open_socket):
    socket = await open_socket()

    message = await socket.register_member(agency.caregiver)

    assert message == {"changes": [], "notifications": [], "requiresResync": True}


async def test_manager_receives_change_from_another_process(agency, open_socket):
    socket = await open_socket(agency.admin)

    patient = await agency.create_patient()

    changes = await socket.receive_changes_until(patient["id"])
    assert {"entity": "Patient", "entityId": patient["id"], "isRecipient": False} in changes


async def test_manager_receives_nothing_from_another_organisation(agency, other_agency, open_socket):
    socket = await open_socket(agency.manager)

    foreign_patient = await other_agency.create_patient()
    own_patient = await agency.create_patient()

    assert foreign_patient["id"] not in json.dumps(await socket.receive_changes_until(own_patient["id"]))


async def test_caregiver_receives_only_changes_that_name_them(agency, open_socket):
    socket = await open_socket(agency.caregiver)

    await agency.create_visit(caregiverUid=agency.manager.uid)
    own_visit = await agency.create_visit()

    changes = await socket.receive_changes_until(own_visit["id"])
    assert sorted((change["entity"], change["isRecipient"]) for change in changes) == [
        ("Notification", True),
        ("Visit", True),
    ]


async def test_notification_carries_only_a_type_and_ids(agency, open_socket):
    socket = await open_socket(agency.caregiver)

    visit = await agency.create_visit()

    messages = await socket.receive_until(lambda message: message["notifications"])
    [stored] = parse_success(await agency.caregiver.get("/notifications"))["items"]
    assert messages[-1]["notifications"] == [
        {"id": stored["id"], "type": "visit_assigned", "subjectId": visit["id"]}
    ]


async def test_manager_does_not_receive_notification_of_another_member(agency, open_socket):
    socket = await open_socket(agency.admin)

    visit = await agency.create_visit()

    assert "Notification" not in json.dumps(await socket.receive_changes_until(visit["id"]))


async def test_sockets_hold_no_database_connection(agency, open_socket):
    sockets = [await open_socket(agency.manager) for _ in range(POOL_SIZE + 1)]

    patient = await agency.create_patient()

    assert all([await socket.receive_changes_until(patient["id"]) for socket in sockets])


@pytest.mark.parametrize("message", ["", "not json", "[]", '{"accessToken": "a"}', b"\x00\xff"])
async def test_malformed_registration_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.websocket.send(message)

    assert await socket.wait_for_close_code() == CloseCode.REGISTRATION_INVALID


async def test_missing_registration_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(websocket_router, "REGISTRATION_TIMEOUT_SECONDS", 0.05)

    socket = await open_socket()

    assert await socket.wait_for_close_code() == CloseCode.TIMEOUT


async def test_expired_token_is_refused(agency, open_socket, clock):
    access_token = agency.caregiver.create_access_token()
    clock.advance_time(minutes=16)
    socket = await open_socket()

    await socket.send_registration(access_token, agency.id)

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_registration_for_another_organisation_is_refused(agency, other_agency, open_socket):
    socket = await open_socket()

    await socket.send_registration(agency.admin.create_access_token(), other_agency.id)

    assert await socket.wait_for_close_code() == CloseCode.MEMBERSHIP_CHANGED


async def test_sign_out_closes_the_socket(second_session, anonymous_client):
    tokens, socket = second_session

    await anonymous_client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert await socket.wait_for_close_code() == CloseCode.UNAUTHENTICATED


async def test_sign_out_keeps_the_socket_of_another_device(agency, second_session, open_socket):
    tokens, signed_out_socket = second_session
    socket = await open_socket(agency.caregiver)
    await agency.caregiver.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})
    await signed_out_socket.wait_for_close_code()

    visit = await agency.create_visit()

    assert await socket.receive_changes_until(visit["id"])


@pytest.mark.parametrize("changes", [{"status": "deactivated"}, {"role": "caregiver"}])
async def test_membership_change_closes_the_socket(agency, open_socket, changes):
    socket = await open_socket(agency.manager)

    parse_success(await agency.admin.patch(f"/staff/{agency.manager.membership_id}", json=changes))

    assert await socket.wait_for_close_code() == CloseCode.MEMBERSHIP_CHANGED
