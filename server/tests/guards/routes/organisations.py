from tests.guards.factories.accounts import (
    create_invitation,
    create_inviting_organisation,
    create_membership,
    get_org_id,
    get_owner_uid,
)
from tests.guards.factories.patients import create_patient
from tests.guards.factories.values import generate_email
from tests.guards.factories.visits import create_service_type
from tests.guards.route import Access, Route

AUDIT_FILTER = {"uid": get_owner_uid, "patientId": create_patient}

ROUTES = [
    Route("GET /orgs", Access.SIGNED_IN),
    Route(
        "POST /orgs",
        Access.SIGNED_IN,
        audit_action="organisation_created",
        body={"name": "Elm Care", "timeZone": "America/Chicago"},
    ),
    Route(
        "PATCH /orgs/{org_id}",
        Access.ADMIN,
        audit_action="organisation_updated",
        path={"org_id": get_org_id},
        body={"geofenceMeters": 200},
    ),
    Route(
        "POST /orgs/{org_id}/accept-invitation",
        Access.SIGNED_IN,
        audit_action="invitation_accepted",
        path={"org_id": create_inviting_organisation},
    ),
    Route("GET /service-types", Access.MEMBER),
    Route(
        "POST /service-types",
        Access.ADMIN,
        audit_action="service_type_created",
        body={"name": "Overnight care", "procedureCode": "T1020"},
    ),
    Route(
        "PATCH /service-types/{service_type_id}",
        Access.ADMIN,
        audit_action="service_type_updated",
        path={"service_type_id": create_service_type},
        body={"modifiers": ["U2"]},
    ),
    Route("POST /members/search", Access.MANAGER, body={"query": "carla"}),
    Route("GET /staff", Access.ADMIN),
    Route("POST /staff/search", Access.ADMIN, body={"query": "carla"}),
    Route(
        "POST /staff",
        Access.ADMIN,
        audit_action="staff_invited",
        body={"email": generate_email, "role": "caregiver"},
    ),
    Route("GET /staff/{membership_id}", Access.ADMIN, path={"membership_id": create_membership}),
    Route(
        "PATCH /staff/{membership_id}",
        Access.ADMIN,
        audit_action="staff_updated",
        path={"membership_id": create_membership},
        body={"role": "manager"},
    ),
    Route(
        "POST /staff/{membership_id}/resend-invitation",
        Access.ADMIN,
        audit_action="invitation_resent",
        path={"membership_id": create_invitation},
    ),
    Route("GET /audit", Access.ADMIN, query=AUDIT_FILTER),
    Route("GET /audit/export", Access.ADMIN, audit_action="audit_log_exported", query=AUDIT_FILTER),
]
