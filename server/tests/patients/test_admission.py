import asyncio

from porchnote.audit.models import AuditEntry
from porchnote.visits.models import Visit
from tests.support.server import parse_success


async def discharge_patient(agency, patient_id):
    return parse_success(await agency.manager.post(f"/patients/{patient_id}/discharge"))


async def test_discharge_cancels_future_visit(agency):
    visit = await agency.create_visit()

    await discharge_patient(agency, visit["patientId"])

    assert (await agency.get_visit(visit["id"]))["status"] == "cancelled"


async def test_visit_in_progress_can_be_finished_after_discharge(agency, open_chart):
    await discharge_patient(agency, open_chart.visit["patientId"])
    await open_chart.complete_chart()

    assert parse_success(await open_chart.clock_out())["status"] == "submitted"


async def test_visit_created_during_discharge_does_not_stay_scheduled(agency):
    body = await agency.build_visit_body()

    await asyncio.gather(
        agency.admin.post("/visits", json=body), discharge_patient(agency, body["patientId"])
    )

    assert await agency.list_rows(Visit, status="scheduled") == []


async def test_repeated_discharge_is_audited_once(agency):
    patient = await agency.create_patient()

    await discharge_patient(agency, patient["id"])
    await discharge_patient(agency, patient["id"])

    assert len(await agency.list_rows(AuditEntry, action="patient_discharged")) == 1


async def test_readmitted_patient_can_be_scheduled(agency):
    patient = await agency.create_patient()
    await discharge_patient(agency, patient["id"])

    parse_success(await agency.manager.post(f"/patients/{patient['id']}/readmit"))

    assert (await agency.create_visit(patientId=patient["id"]))["status"] == "scheduled"
