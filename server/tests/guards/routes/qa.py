from tests.guards.factories.visits import create_submitted_visit
from tests.guards.route import Access, Route

SUBMITTED_VISIT_PATH = {"visit_id": create_submitted_visit}

ROUTES = [
    Route("GET /qa-queue", Access.MANAGER),
    Route(
        "GET /visits/{visit_id}/review",
        Access.MANAGER,
        audit_action="chart_viewed",
        path=SUBMITTED_VISIT_PATH,
    ),
    Route(
        "POST /visits/{visit_id}/qa-comments",
        Access.MANAGER,
        audit_action="qa_comment_created",
        path=SUBMITTED_VISIT_PATH,
        body={"section": "tasks", "text": "Thorough."},
    ),
    Route(
        "POST /visits/{visit_id}/approve",
        Access.MANAGER,
        audit_action="chart_approved",
        path=SUBMITTED_VISIT_PATH,
        body={},
    ),
    Route(
        "POST /visits/{visit_id}/return",
        Access.MANAGER,
        audit_action="chart_returned",
        path=SUBMITTED_VISIT_PATH,
        body={"comment": "Please describe the meal."},
    ),
]
