from tests.guards.factories.exports import create_exportable_visit
from tests.guards.factories.patients import create_patient
from tests.guards.factories.visits import get_assignee_uid
from tests.guards.route import Access, Route
from tests.support.state_exports import JANUARY

SEARCH_BODY = {"query": "a", "isIncomplete": True}

ROUTES = [
    Route("GET /export-settings", Access.ADMIN),
    Route(
        "PATCH /export-settings",
        Access.ADMIN,
        audit_action="export_settings_updated",
        body={
            "providerId": "008123457",
            "defaultPayerId": "CTDSS",
            "defaultPayerProgram": "CHC",
            "adpCompanyCode": "X7Z",
            "taskStateCodes": {"bathing": "0010"},
        },
    ),
    Route("POST /worker-profiles/search", Access.ADMIN, body=SEARCH_BODY),
    Route("GET /worker-profiles/{uid}", Access.ADMIN, path={"uid": get_assignee_uid}),
    Route(
        "PATCH /worker-profiles/{uid}",
        Access.ADMIN,
        audit_action="staff_updated",
        path={"uid": get_assignee_uid},
        body={"legalFirstName": "Carla", "legalLastName": "Díaz", "stateId": "W1", "payrollNumber": "42"},
    ),
    Route("POST /patient-coverages/search", Access.ADMIN, setup=create_patient, body=SEARCH_BODY),
    Route(
        "GET /patient-coverages/{patient_id}",
        Access.ADMIN,
        audit_action="patient_viewed",
        path={"patient_id": create_patient},
    ),
    Route(
        "PATCH /patient-coverages/{patient_id}",
        Access.ADMIN,
        audit_action="patient_updated",
        path={"patient_id": create_patient},
        body={"medicaidId": "M1", "payerId": "AETNA", "payerProgram": "PCA", "isPrivatePay": False},
    ),
    Route(
        "POST /state-exports/check",
        Access.MANAGER,
        setup=create_exportable_visit,
        body={"fileFormat": "sandata", **JANUARY},
    ),
    *(
        Route(
            "POST /state-exports",
            Access.MANAGER,
            audit_action="state_data_exported",
            setup=create_exportable_visit,
            body={"fileFormat": file_format, **JANUARY, "maxRejectedVisitCount": 100},
            variant=file_format,
        )
        for file_format in ("csv", "sandata")
    ),
]
