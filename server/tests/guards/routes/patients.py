from tests.guards.factories.patients import (
    REFERRAL_BODY,
    create_discharged_patient,
    create_patient,
    create_referral,
)
from tests.guards.factories.values import generate_id
from tests.guards.factories.visits import create_assigned_patient, create_open_visit
from tests.guards.route import Access, Route
from tests.support.agency import PATIENT_BODY

PATIENT_PATH = {"patient_id": create_assigned_patient}
REFERRAL_PATH = {"referral_id": create_referral}
DIAGNOSIS_BODY = {"code": "I10", "description": "Essential hypertension"}
MEDICATION_BODY = {"name": "Lisinopril", "dose": "10 mg", "route": "Oral", "frequency": "Daily"}

ROUTES = [
    Route("GET /patients", Access.MEMBER),
    Route("POST /patients/search", Access.MEMBER, body={"query": "whit"}),
    Route("POST /patients", Access.MANAGER, audit_action="patient_created", body=PATIENT_BODY),
    Route(
        "GET /patients/{patient_id}",
        Access.OWNER_OR_MANAGER,
        audit_action="patient_viewed",
        path=PATIENT_PATH,
    ),
    Route(
        "PATCH /patients/{patient_id}",
        Access.MANAGER,
        audit_action="patient_updated",
        path=PATIENT_PATH,
        body={"allergies": "Penicillin"},
    ),
    Route(
        "POST /patients/{patient_id}/discharge",
        Access.MANAGER,
        audit_action="patient_discharged",
        path=PATIENT_PATH,
    ),
    Route(
        "POST /patients/{patient_id}/readmit",
        Access.MANAGER,
        audit_action="patient_readmitted",
        path={"patient_id": create_discharged_patient},
    ),
    Route(
        "GET /patients/{patient_id}/clock-in-positions",
        Access.MANAGER,
        audit_action="patient_viewed",
        path=PATIENT_PATH,
    ),
    Route(
        "POST /patients/{patient_id}/adopt-clock-in-position",
        Access.MANAGER,
        audit_action="patient_updated",
        path={"patient_id": create_patient},
        body={"visitId": create_open_visit},
    ),
    Route(
        "PUT /patients/{patient_id}/diagnoses/{diagnosis_id}",
        Access.MANAGER,
        audit_action="diagnosis_created",
        path=PATIENT_PATH | {"diagnosis_id": generate_id},
        body=DIAGNOSIS_BODY,
    ),
    Route(
        "PUT /patients/{patient_id}/medications/{medication_id}",
        Access.MANAGER,
        audit_action="medication_created",
        path=PATIENT_PATH | {"medication_id": generate_id},
        body=MEDICATION_BODY,
    ),
    Route(
        "GET /patients/{patient_id}/clinical-revisions",
        Access.OWNER_OR_MANAGER,
        audit_action="patient_viewed",
        path=PATIENT_PATH,
    ),
    Route("POST /diagnosis-codes/search", Access.MEMBER, body={"query": "hypertension"}),
    Route("GET /referrals", Access.MANAGER),
    Route("POST /referrals/search", Access.MANAGER, body={"query": "whit"}),
    Route("POST /referrals", Access.MANAGER, audit_action="referral_created", body=REFERRAL_BODY),
    Route("GET /referrals/{referral_id}", Access.MANAGER, audit_action="referral_viewed", path=REFERRAL_PATH),
    Route(
        "POST /referrals/{referral_id}/accept",
        Access.MANAGER,
        audit_action="referral_accepted",
        path=REFERRAL_PATH,
        body={"patientId": create_patient},
    ),
    Route(
        "POST /referrals/{referral_id}/decline",
        Access.MANAGER,
        audit_action="referral_declined",
        path=REFERRAL_PATH,
        body={"declineReason": "Outside the service area"},
    ),
]
