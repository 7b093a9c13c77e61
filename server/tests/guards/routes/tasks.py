from tests.guards.factories.accounts import create_colleague
from tests.guards.factories.tasks import create_completed_task, create_notification, create_task
from tests.guards.factories.values import offset_time
from tests.guards.factories.visits import create_scheduled_visit
from tests.guards.route import Access, Route

TASK_PATH = {"task_id": create_task}
TASK_BODY = {
    "title": "Call the pharmacy",
    "assigneeUid": create_colleague,
    "dueAt": offset_time(days=2),
    "visitId": create_scheduled_visit,
}

ROUTES = [
    Route("GET /tasks", Access.MEMBER),
    Route("POST /tasks", Access.MANAGER, audit_action="agency_task_created", body=TASK_BODY),
    Route("GET /tasks/{task_id}", Access.MANAGER, path=TASK_PATH),
    Route(
        "PATCH /tasks/{task_id}",
        Access.MANAGER,
        audit_action="agency_task_updated",
        path=TASK_PATH,
        body=TASK_BODY,
    ),
    Route(
        "POST /tasks/{task_id}/complete",
        Access.OWNER_OR_MANAGER,
        audit_action="agency_task_completed",
        path=TASK_PATH,
        body={"deviceTime": offset_time()},
    ),
    Route(
        "POST /tasks/{task_id}/reopen",
        Access.MANAGER,
        audit_action="agency_task_updated",
        path={"task_id": create_completed_task},
    ),
    Route("GET /notifications", Access.MEMBER),
    Route("GET /notifications/unread-count", Access.MEMBER),
    Route(
        "POST /notifications/read",
        Access.MEMBER,
        audit_action="notifications_read",
        setup=create_notification,
        body={"createdUntil": offset_time(minutes=1)},
    ),
    Route(
        "POST /notifications/{notification_id}/read",
        Access.OWNER,
        audit_action="notifications_read",
        path={"notification_id": create_notification},
    ),
]
