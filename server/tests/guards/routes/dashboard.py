from tests.guards.route import Access, Route

ROUTES = [
    Route("GET /dashboard", Access.MANAGER),
    Route("GET /dashboard/visits", Access.MANAGER, query={"state": "in_progress"}),
    Route("GET /dashboard/incidents", Access.MANAGER),
    Route("GET /dashboard/verification-rate", Access.MANAGER),
]
