"""Agency tasks and notifications."""

from tests.support.server import parse_success


async def create_task(scenario):
    due_at = scenario.agency.clock.format_time(days=1)
    body = {"title": "Renew CPR card", "assigneeUid": scenario.owner.uid, "dueAt": due_at}
    return parse_success(await scenario.agency.manager.post("/tasks", json=body))["id"]


async def create_completed_task(scenario):
    url = f"/tasks/{await create_task(scenario)}/complete"
    body = {"deviceTime": scenario.agency.clock.format_time()}
    return parse_success(await scenario.owner.post(url, json=body))["id"]


async def create_notification(scenario):
    await create_task(scenario)
    return parse_success(await scenario.owner.get("/notifications"))["items"][0]["id"]
