from tests.guards.factories.accounts import get_owner_uid
from tests.guards.factories.patients import create_patient
from tests.guards.factories.values import offset_time
from tests.guards.factories.visits import (
    create_approved_visit,
    create_cancelled_visit,
    create_conflict_note,
    create_open_visit,
    create_reason_code,
    create_submitted_visit,
    get_reason_code_id,
    get_service_type_id,
)
from tests.guards.route import Access, Route

ATTESTATION = {"reasonCodeId": get_reason_code_id, "memo": "Confirmed by phone.", "isAttested": True}
WORKED_PERIOD = {"actualStart": offset_time(minutes=-50), "actualEnd": offset_time(minutes=-5)}


def build_adjustment_route(kind, create_visit, fields):
    return Route(
        "POST /visits/{visit_id}/adjustments",
        Access.MANAGER,
        variant=kind,
        audit_action="visit_adjusted",
        path={"visit_id": create_visit},
        body=ATTESTATION | {"kind": kind} | fields,
    )


ROUTES = [
    Route("GET /evv-exceptions", Access.MANAGER),
    Route(
        "GET /visits/{visit_id}/verification",
        Access.MANAGER,
        audit_action="chart_viewed",
        path={"visit_id": create_submitted_visit},
    ),
    build_adjustment_route(
        "correction", create_submitted_visit, WORKED_PERIOD | {"serviceTypeId": get_service_type_id}
    ),
    build_adjustment_route("manual_clock_out", create_open_visit, {"actualEnd": offset_time(minutes=-5)}),
    build_adjustment_route("addendum", create_approved_visit, {"noteText": "The daughter called later."}),
    build_adjustment_route(
        "conflict_conversion", create_cancelled_visit, WORKED_PERIOD | {"noteId": create_conflict_note}
    ),
    Route(
        "POST /paper-visits",
        Access.MANAGER,
        audit_action="visit_adjusted",
        body={
            **ATTESTATION,
            **WORKED_PERIOD,
            "patientId": create_patient,
            "caregiverUid": get_owner_uid,
            "serviceTypeId": get_service_type_id,
            "doneTaskCodes": ["bathing"],
        },
    ),
    Route("GET /reason-codes", Access.MANAGER),
    Route(
        "POST /reason-codes",
        Access.ADMIN,
        audit_action="reason_code_created",
        body={"category": "edit", "name": "Power outage"},
    ),
    Route(
        "PATCH /reason-codes/{reason_code_id}",
        Access.ADMIN,
        audit_action="reason_code_updated",
        path={"reason_code_id": create_reason_code},
        body={"stateCode": "208"},
    ),
]
