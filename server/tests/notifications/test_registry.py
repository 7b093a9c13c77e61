import asyncio
from uuid import uuid4

from porchnote.core.context import Role
from porchnote.core.live_events import LiveEvent
from porchnote.notifications.connection import MAX_PENDING_CHANGES, CloseCode, LiveConnection
from porchnote.notifications.registry import ConnectionRegistry

ORG_ID = uuid4()


def create_connection(role=Role.MANAGER):
    return LiveConnection(uid=uuid4(), auth_session_id=uuid4(), org_id=ORG_ID, role=role)


def build_event(**fields):
    defaults = {"org_id": ORG_ID, "entity": "Visit", "entity_id": uuid4(), "recipient_uids": []}
    return LiveEvent(**defaults | fields)


async def test_changes_of_one_record_are_coalesced():
    connection = create_connection()
    visit_id = uuid4()

    connection.add_event(build_event(entity_id=visit_id, recipient_uids=[connection.uid]))
    connection.add_event(build_event(entity_id=visit_id))

    [change] = (await connection.take_message()).changes
    assert (change.entity_id, change.is_recipient) == (visit_id, True)


async def test_backlog_of_slow_client_is_bounded_and_ends_in_a_resync():
    connection = create_connection()

    for _ in range(2 * MAX_PENDING_CHANGES):
        connection.add_event(build_event())

    message = await connection.take_message()
    assert (len(message.changes), message.requires_resync) == (MAX_PENDING_CHANGES, True)


async def test_recipient_receives_nothing_from_an_organisation_that_is_not_selected(runtime):
    registry = ConnectionRegistry(runtime)
    connection = create_connection(Role.CAREGIVER)

    with registry.register_connection(connection):
        registry.dispatch_event(build_event(org_id=uuid4(), recipient_uids=[connection.uid]))

    connection.request_resync()
    assert (await connection.take_message()).changes == []


async def test_periodic_check_closes_ended_session_without_an_event(runtime):
    registry = ConnectionRegistry(runtime)
    connection = create_connection()

    with registry.register_connection(connection):
        monitor_task = asyncio.create_task(registry.monitor_access(interval_seconds=0.01))
        close_code = await asyncio.wait_for(connection.close_code, 10)
        monitor_task.cancel()

    assert close_code is CloseCode.UNAUTHENTICATED
