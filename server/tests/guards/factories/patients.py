"""Patients and referrals."""

from tests.support.agency import PATIENT_BODY
from tests.support.server import parse_success

REFERRAL_BODY = PATIENT_BODY | {"source": "Hartford Hospital", "servicesRequested": ["Personal care"]}


async def create_patient(scenario):
    return (await scenario.agency.create_patient())["id"]


async def create_other_patient(scenario):
    return (await scenario.agency.create_patient(firstName="Walter"))["id"]


async def create_discharged_patient(scenario):
    patient_id = await create_other_patient(scenario)
    return parse_success(await scenario.agency.manager.post(f"/patients/{patient_id}/discharge"))["id"]


async def create_referral(scenario):
    return parse_success(await scenario.agency.manager.post("/referrals", json=REFERRAL_BODY))["id"]
