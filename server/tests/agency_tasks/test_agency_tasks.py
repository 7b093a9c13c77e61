from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from porchnote.agency_tasks.models import AgencyTask
from porchnote.audit.models import AuditEntry
from porchnote.notifications.models import Notification
from tests.support.server import parse_success


def build_task_body(agency, **fields):
    return {
        "title": "Renew CPR certificate",
        "assigneeUid": agency.caregiver.uid,
        "dueAt": agency.clock.format_time(days=1),
        **fields,
    }


async def create_task(agency, **fields):
    return parse_success(await agency.manager.post("/tasks", json=build_task_body(agency, **fields)))


async def complete_task(client, task, device_time):
    return await client.post(f"/tasks/{task['id']}/complete", json={"deviceTime": device_time})


async def list_task_ids(client, **parameters):
    return [task["id"] for task in parse_success(await client.get("/tasks", params=parameters))["items"]]


async def list_notified_uids(agency):
    return {str(row.uid) for row in await agency.list_rows(Notification, type="task_assigned")}


@pytest.fixture
async def task(agency):
    return await create_task(agency)


async def test_new_task_is_in_the_agenda_of_its_assignee(agency, task):
    agenda = parse_success(await agency.caregiver.get("/visits/agenda"))

    assert [item["id"] for item in agenda["tasks"]] == [task["id"]]


async def test_new_task_notifies_its_assignee(agency, task):
    assert await list_notified_uids(agency) == {agency.caregiver.uid}


async def test_self_assigned_task_notifies_nobody(agency):
    await create_task(agency, assigneeUid=agency.manager.uid)

    assert await list_notified_uids(agency) == set()


async def test_replayed_creation_stores_one_task(agency):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        parse_success(await agency.manager.post("/tasks", json=build_task_body(agency), headers=headers))

    assert len(await agency.list_rows(AgencyTask)) == 1


async def test_task_cannot_be_assigned_to_deactivated_member(agency):
    member = await agency.add_member(status="deactivated")

    response = await agency.manager.post("/tasks", json=build_task_body(agency, assigneeUid=member.uid))

    assert response.json()["code"] == "member_inactive"


async def test_task_cannot_link_visit_of_another_organisation(agency, other_agency):
    visit = await other_agency.create_visit()

    response = await agency.manager.post("/tasks", json=build_task_body(agency, visitId=visit["id"]))

    assert response.status_code == 403


async def test_caregiver_lists_only_own_tasks(agency, task):
    await create_task(agency, assigneeUid=agency.admin.uid)

    assert await list_task_ids(agency.caregiver) == [task["id"]]


async def test_status_filter(agency, task, clock):
    await create_task(agency)
    await complete_task(agency.caregiver, task, clock.format_time())

    assert await list_task_ids(agency.manager, status="done") == [task["id"]]


async def test_overdue_filter_omits_future_and_done_tasks(agency, task, clock):
    overdue_task = await create_task(agency, dueAt=clock.format_time(minutes=-1))
    done_task = await create_task(agency, dueAt=clock.format_time(minutes=-1))
    await complete_task(agency.caregiver, done_task, clock.format_time())

    assert await list_task_ids(agency.manager, isOverdue=True) == [overdue_task["id"]]


async def test_update_changes_only_the_submitted_fields(agency, task):
    response = await agency.manager.patch(f"/tasks/{task['id']}", json={"title": "Renew TB test"})

    assert response.json() == task | {"title": "Renew TB test"}


async def test_update_can_unlink_the_visit(agency):
    task = await create_task(agency, visitId=(await agency.create_visit())["id"])

    response = await agency.manager.patch(f"/tasks/{task['id']}", json={"visitId": None})

    assert response.json()["visitId"] is None


@pytest.mark.parametrize("body", [{"title": " "}, {"title": None}, {"assigneeUid": None}, {"dueAt": None}])
async def test_update_cannot_clear_a_required_field(agency, task, body):
    response = await agency.manager.patch(f"/tasks/{task['id']}", json=body)

    assert response.status_code == 422


async def test_reassignment_notifies_the_new_assignee(agency, task):
    await agency.manager.patch(f"/tasks/{task['id']}", json={"assigneeUid": agency.admin.uid})

    assert agency.admin.uid in await list_notified_uids(agency)


async def test_offline_completion_keeps_the_time_of_the_tap(agency, task, clock):
    clock.advance_time(hours=3)

    response = await complete_task(agency.caregiver, task, clock.format_time(hours=-2))

    assert datetime.fromisoformat(response.json()["completedAt"]) == clock.now - timedelta(hours=2)


async def test_completion_time_is_never_in_the_future(agency, task, clock):
    response = await complete_task(agency.caregiver, task, clock.format_time(days=400))

    assert datetime.fromisoformat(response.json()["completedAt"]) == clock.now


async def test_second_completion_succeeds_and_changes_nothing(agency, task, clock):
    first_reply = parse_success(await complete_task(agency.manager, task, clock.format_time()))
    clock.advance_time(hours=1)

    response = await complete_task(agency.caregiver, task, clock.format_time())

    assert response.json() == first_reply
    assert len(await agency.list_rows(AuditEntry, action="agency_task_completed")) == 1


async def test_earlier_assignee_can_complete_a_reassigned_task(agency, task, clock):
    await agency.manager.patch(f"/tasks/{task['id']}", json={"assigneeUid": agency.admin.uid})

    response = await complete_task(agency.caregiver, task, clock.format_time())

    assert response.json()["status"] == "done"


async def test_unrelated_caregiver_cannot_complete_a_task(agency, task, clock):
    response = await complete_task(await agency.add_member(), task, clock.format_time())

    assert response.status_code == 403


async def test_manager_can_reopen_a_task(agency, task, clock):
    await complete_task(agency.caregiver, task, clock.format_time())

    response = await agency.manager.post(f"/tasks/{task['id']}/reopen")

    assert response.json() == task
