from tests.guards.factories.values import generate_id, offset_time
from tests.guards.factories.visits import (
    PHOTO_FILES,
    create_corrected_visit,
    create_note,
    create_open_visit,
    create_photo,
    create_scheduled_visit,
    create_signed_visit,
)
from tests.guards.route import Access, Route
from tests.guards.routes.patients import DIAGNOSIS_BODY, MEDICATION_BODY
from tests.support.agency import HOME_POSITION
from tests.support.chart import SIGNATURE_PATH

OPEN_VISIT_PATH = {"visit_id": create_open_visit}
OPERATION_BODY = {"deviceTime": offset_time(), "visitVersion": 1}

ROUTES = [
    Route(
        "GET /visits/agenda", Access.MEMBER, audit_action="patient_downloaded", setup=create_scheduled_visit
    ),
    Route(
        "GET /visits/{visit_id}", Access.OWNER_OR_MANAGER, audit_action="chart_viewed", path=OPEN_VISIT_PATH
    ),
    Route(
        "POST /visits/{visit_id}/evv",
        Access.OWNER,
        variant="clock_in",
        audit_action="clocked_in",
        path={"visit_id": create_scheduled_visit},
        body=OPERATION_BODY | HOME_POSITION | {"type": "clock_in"},
    ),
    Route(
        "POST /visits/{visit_id}/evv",
        Access.OWNER,
        variant="clock_out",
        audit_action="clocked_out",
        path={"visit_id": create_signed_visit},
        body=OPERATION_BODY | HOME_POSITION | {"type": "clock_out"},
    ),
    Route(
        "PUT /visits/{visit_id}/tasks/{code}",
        Access.OWNER,
        audit_action="task_result_recorded",
        path=OPEN_VISIT_PATH | {"code": "bathing"},
        body=OPERATION_BODY | {"result": "done"},
    ),
    Route(
        "POST /visits/{visit_id}/notes",
        Access.OWNER,
        audit_action="note_created",
        path=OPEN_VISIT_PATH,
        body=OPERATION_BODY
        | {"id": generate_id, "type": "fall", "text": "Slipped.", "photoIds": [generate_id]},
    ),
    Route(
        "POST /visits/{visit_id}/notes/{note_id}/entered-in-error",
        Access.OWNER,
        audit_action="note_marked_in_error",
        path=OPEN_VISIT_PATH | {"note_id": create_note},
        body=OPERATION_BODY,
    ),
    Route(
        "PUT /visits/{visit_id}/diagnoses/{diagnosis_id}",
        Access.OWNER,
        audit_action="diagnosis_created",
        path=OPEN_VISIT_PATH | {"diagnosis_id": generate_id},
        body=OPERATION_BODY | DIAGNOSIS_BODY,
    ),
    Route(
        "PUT /visits/{visit_id}/medications/{medication_id}",
        Access.OWNER,
        audit_action="medication_created",
        path=OPEN_VISIT_PATH | {"medication_id": generate_id},
        body=OPERATION_BODY | MEDICATION_BODY,
    ),
    Route(
        "POST /visits/{visit_id}/signatures",
        Access.OWNER,
        audit_action="signature_recorded",
        path=OPEN_VISIT_PATH,
        body=OPERATION_BODY | {"signer": "patient", "svgPath": SIGNATURE_PATH},
    ),
    Route(
        "POST /visits/{visit_id}/resubmit",
        Access.OWNER,
        audit_action="chart_submitted",
        path={"visit_id": create_corrected_visit},
        body=OPERATION_BODY,
    ),
    Route(
        "PUT /visits/{visit_id}/photos/{photo_id}",
        Access.OWNER,
        audit_action="photo_uploaded",
        path=OPEN_VISIT_PATH | {"photo_id": generate_id},
        files=PHOTO_FILES,
    ),
    Route(
        "GET /visits/{visit_id}/photos/{photo_id}",
        Access.OWNER_OR_MANAGER,
        audit_action="photo_viewed",
        path=OPEN_VISIT_PATH | {"photo_id": create_photo},
    ),
]
