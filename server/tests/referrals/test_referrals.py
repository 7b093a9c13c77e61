import asyncio

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.notifications.models import Notification
from porchnote.patients.models import Patient
from tests.support.server import parse_success

REFERRAL_BODY = {
    "firstName": "José",
    "lastName": "De la Cruz",
    "dob": "1941-03-25",
    "addressLine1": "8 Oak Avenue",
    "addressLine2": "Apt 2",
    "city": "Hartford",
    "state": "CT",
    "postalCode": "06106",
    "phone": "(860) 555-0142",
    "source": "Hospital",
    "servicesRequested": ["Personal care"],
}
MATCHING_IDENTITY = {"firstName": "jose", "lastName": "DELACRUZ", "dob": "1941-03-25"}


@pytest.fixture
async def referral_path(agency):
    referral = parse_success(await agency.manager.post("/referrals", json=REFERRAL_BODY))
    return f"/referrals/{referral['id']}"


async def test_new_referral_notifies_the_other_managers(agency, referral_path):
    [notification] = await agency.list_rows(Notification, type="referral_received")

    assert (str(notification.uid), f"/referrals/{notification.subject_id}") == (
        agency.admin.uid,
        referral_path,
    )


async def test_future_birth_date_is_rejected(agency):
    response = await agency.manager.post("/referrals", json=REFERRAL_BODY | {"dob": "2041-03-25"})

    assert response.json()["code"] == "dob_in_future"


async def test_accept_creates_patient_with_the_referral_demographics(agency, referral_path):
    referral = parse_success(await agency.manager.post(f"{referral_path}/accept", json={}))

    patient = parse_success(await agency.manager.get(f"/patients/{referral['patientId']}"))
    fields = REFERRAL_BODY.keys() - {"source", "servicesRequested"}
    assert {field: patient[field] for field in fields} == {field: REFERRAL_BODY[field] for field in fields}


async def test_concurrent_accepts_create_one_patient(agency, referral_path):
    clients = [agency.manager, agency.manager, agency.manager, agency.admin]

    responses = await asyncio.gather(*(client.post(f"{referral_path}/accept", json={}) for client in clients))

    [patient] = await agency.list_rows(Patient)
    assert {parse_success(response)["patientId"] for response in responses} == {str(patient.id)}


async def test_only_one_of_concurrent_accept_and_decline_succeeds(agency, referral_path):
    responses = await asyncio.gather(
        agency.manager.post(f"{referral_path}/accept", json={}),
        agency.admin.post(f"{referral_path}/decline", json={"declineReason": "No staff"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_matching_patients_have_the_same_name_and_birth_date(agency, other_agency, referral_path):
    matching_patient = await agency.create_patient(**MATCHING_IDENTITY)
    await agency.create_patient(**MATCHING_IDENTITY | {"dob": "1965-03-25"})
    await agency.create_patient(**MATCHING_IDENTITY | {"firstName": "Josefa"})
    await other_agency.create_patient(**MATCHING_IDENTITY)

    referral = parse_success(await agency.manager.get(referral_path))

    assert [patient["id"] for patient in referral["matchingPatients"]] == [matching_patient["id"]]


async def test_linking_readmits_the_patient_and_creates_none(agency, referral_path):
    patient_id = (await agency.create_patient(**MATCHING_IDENTITY))["id"]
    parse_success(await agency.manager.post(f"/patients/{patient_id}/discharge"))

    parse_success(await agency.manager.post(f"{referral_path}/accept", json={"patientId": patient_id}))

    assert [(str(row.id), row.status) for row in await agency.list_rows(Patient)] == [(patient_id, "active")]


async def test_linking_a_different_person_is_rejected(agency, referral_path):
    patient = await agency.create_patient()

    response = await agency.manager.post(f"{referral_path}/accept", json={"patientId": patient["id"]})

    assert response.json()["code"] == "patient_mismatch"


async def test_linking_conflicts_with_an_earlier_accept(agency, referral_path):
    patient = await agency.create_patient(**MATCHING_IDENTITY)
    parse_success(await agency.admin.post(f"{referral_path}/accept", json={}))

    response = await agency.manager.post(f"{referral_path}/accept", json={"patientId": patient["id"]})

    assert (response.status_code, response.json()["code"]) == (409, "referral_accepted")


async def test_decline_without_reason_is_rejected(agency, referral_path):
    response = await agency.manager.post(f"{referral_path}/decline", json={"declineReason": " "})

    assert response.status_code == 422


async def test_declined_referral_is_listed_with_its_reason(agency, referral_path):
    parse_success(await agency.manager.post("/referrals", json=REFERRAL_BODY))
    parse_success(await agency.manager.post(f"{referral_path}/decline", json={"declineReason": "No staff"}))

    page = parse_success(await agency.manager.get("/referrals", params={"status": "declined"}))

    assert [(item["declineReason"], item["decidedByName"]) for item in page["items"]] == [
        ("No staff", "Marcus Manager")
    ]


async def test_search_finds_referral_by_name(agency, referral_path):
    parse_success(await agency.manager.post("/referrals", json=REFERRAL_BODY | {"firstName": "Ana"}))

    page = parse_success(await agency.manager.post("/referrals/search", json={"query": "cruz jose"}))

    assert [f"/referrals/{item['id']}" for item in page["items"]] == [referral_path]


async def test_reading_a_referral_is_audited(agency, referral_path):
    parse_success(await agency.admin.get(referral_path))

    [entry] = await agency.list_rows(AuditEntry, action="referral_viewed")
    assert str(entry.uid) == agency.admin.uid


async def test_caregiver_cannot_read_referral(agency, referral_path):
    assert (await agency.caregiver.get(referral_path)).status_code == 403


async def test_other_organisation_cannot_accept_referral(other_agency, referral_path):
    assert (await other_agency.admin.post(f"{referral_path}/accept", json={})).status_code == 403
