import asyncio
from uuid import uuid4

import pytest

from porchnote.audit.models import AuditEntry
from porchnote.patients.models import Patient
from tests.support.agency import PATIENT_BODY


@pytest.fixture
def headers():
    return {"Idempotency-Key": str(uuid4())}


async def test_replay_returns_the_first_status_and_record(agency, headers):
    first = await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)

    replay = await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)

    assert (replay.status_code, replay.json()) == (201, first.json())


async def test_replay_after_months_offline_writes_once(agency, headers, clock):
    await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)
    clock.advance_time(days=120)

    await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)

    assert len(await agency.list_rows(Patient)) == 1


async def test_concurrent_requests_with_one_key_write_once(agency, headers):
    await asyncio.gather(
        *(agency.manager.post("/patients", json=PATIENT_BODY, headers=headers) for _ in range(5))
    )

    assert len(await agency.list_rows(Patient)) == 1
    assert len(await agency.list_rows(AuditEntry, action="patient_created")) == 1


async def test_same_key_with_another_body_is_rejected(agency, headers):
    await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)

    response = await agency.manager.post("/patients", json=PATIENT_BODY | {"city": "Avon"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


async def test_keys_are_scoped_to_the_user(agency, headers):
    await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)
    await agency.admin.post("/patients", json=PATIENT_BODY, headers=headers)

    assert len(await agency.list_rows(Patient)) == 2


async def test_rejected_request_does_not_consume_its_key(agency, headers):
    await agency.manager.post("/patients", json=PATIENT_BODY | {"dob": "2100-01-01"}, headers=headers)

    response = await agency.manager.post("/patients", json=PATIENT_BODY, headers=headers)

    assert response.status_code == 201


async def test_replay_of_a_stored_refusal_is_refused_again_and_stored_once(agency, scheduled_chart):
    key = uuid4()
    await scheduled_chart.clock_out(idempotency_key=key)

    replay = await scheduled_chart.clock_out(idempotency_key=key)

    assert (replay.status_code, replay.json()["details"]["isStored"]) == (422, True)
    assert len(replay.json()["details"]["visit"]["notes"][0]["refusedOperations"]) == 1
