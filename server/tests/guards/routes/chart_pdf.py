from tests.guards.factories.patients import create_patient
from tests.guards.factories.visits import create_submitted_visit
from tests.guards.route import Access, Route

PATIENT_PATH = {"patient_id": create_patient}
DATE_RANGE = {"from": "2020-01-01", "to": "2090-12-31"}

ROUTES = [
    Route(
        "GET /visits/{visit_id}/chart-pdf",
        Access.MANAGER,
        audit_action="chart_exported",
        path={"visit_id": create_submitted_visit},
    ),
    Route(
        "GET /patients/{patient_id}/chart-pdf",
        Access.MANAGER,
        audit_action="chart_exported",
        setup=create_submitted_visit,
        path=PATIENT_PATH,
        query=DATE_RANGE,
    ),
    Route(
        "GET /patients/{patient_id}/chart-pdf/summary", Access.MANAGER, path=PATIENT_PATH, query=DATE_RANGE
    ),
]
