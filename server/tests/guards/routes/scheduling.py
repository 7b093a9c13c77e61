from tests.guards.factories.accounts import create_colleague, get_owner_uid
from tests.guards.factories.patients import create_other_patient, create_patient
from tests.guards.factories.values import offset_date, offset_time
from tests.guards.factories.visits import (
    create_assigned_patient,
    create_scheduled_visit,
    create_series,
    create_series_visit,
    get_assignee_uid,
    get_service_type_id,
)
from tests.guards.route import Access, Route

PARTICIPANTS = {"patientId": create_patient, "caregiverUid": get_owner_uid}
SERVICE = {"serviceTypeId": get_service_type_id, "taskCodes": ["bathing"]}
PERIOD = {"scheduledStart": offset_time(hours=3), "scheduledEnd": offset_time(hours=5)}
RECURRENCE = {"weekdays": [3], "startDate": offset_date(days=1), "startTime": "09:00", "endTime": "11:00"}
REASSIGNMENT = SERVICE | {"version": 1, "caregiverUid": create_colleague}
SELECTIONS = {
    "by_caregiver": {"caregiverUid": get_assignee_uid, "startDate": offset_date()},
    "by_patient": {"patientId": create_assigned_patient, "startDate": offset_date()},
}

ROUTES = [
    Route("GET /visits", Access.MEMBER),
    Route(
        "GET /visits",
        Access.OWNER_OR_MANAGER,
        variant="filtered",
        query={"patientId": create_assigned_patient, "caregiverUid": get_owner_uid},
    ),
    Route("POST /visits", Access.MANAGER, audit_action="visit_created", body=PARTICIPANTS | SERVICE | PERIOD),
    Route(
        "PATCH /visits/{visit_id}",
        Access.MANAGER,
        audit_action="visit_updated",
        path={"visit_id": create_scheduled_visit},
        body=REASSIGNMENT,
    ),
    Route(
        "PATCH /visits/{visit_id}",
        Access.MANAGER,
        variant="other_patient",
        audit_action="visit_cancelled",
        path={"visit_id": create_scheduled_visit},
        body=REASSIGNMENT | {"patientId": create_other_patient},
    ),
    Route(
        "POST /visits/{visit_id}/cancel",
        Access.MANAGER,
        audit_action="visit_cancelled",
        path={"visit_id": create_scheduled_visit},
        body={"reason": "Hospital stay"},
    ),
    Route(
        "POST /visit-series",
        Access.MANAGER,
        audit_action="visit_series_created",
        body=PARTICIPANTS | SERVICE | RECURRENCE,
    ),
    Route("GET /visit-series/{series_id}", Access.MANAGER, path={"series_id": create_series}),
    Route(
        "PATCH /visits/{visit_id}/following",
        Access.MANAGER,
        audit_action="visit_series_updated",
        path={"visit_id": create_series_visit},
        body=REASSIGNMENT,
    ),
    Route(
        "POST /visits/{visit_id}/following/cancel",
        Access.MANAGER,
        audit_action="visit_series_ended",
        path={"visit_id": create_series_visit},
        body={"reason": "Moved away"},
    ),
    Route(
        "POST /schedule/caregivers/search",
        Access.MANAGER,
        body=PERIOD | {"excludedVisitId": create_scheduled_visit},
    ),
    Route(
        "POST /schedule/overlaps/search",
        Access.MANAGER,
        body={
            **PARTICIPANTS,
            **RECURRENCE,
            "excludedVisitId": create_scheduled_visit,
            "excludedSeriesId": create_series,
        },
    ),
    Route("GET /schedule/inactive-assignees", Access.MANAGER),
]

for variant, selection in SELECTIONS.items():
    ROUTES += [
        Route(
            "POST /schedule/bulk-preview",
            Access.MANAGER,
            variant=variant,
            body=selection | {"newCaregiverUid": create_colleague},
        ),
        Route(
            "POST /schedule/bulk-cancel",
            Access.MANAGER,
            variant=variant,
            audit_action="visit_cancelled",
            body=selection | {"reason": "Hospital stay"},
        ),
        Route(
            "POST /schedule/bulk-reassign",
            Access.MANAGER,
            variant=variant,
            audit_action="visit_updated",
            body=selection | {"newCaregiverUid": create_colleague},
        ),
    ]
