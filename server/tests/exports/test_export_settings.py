import asyncio

import pytest

from tests.support.server import parse_success


def get_field_error(response):
    assert response.status_code == 422
    [error] = response.json()["details"]["fields"]
    return error["field"], error["code"]


async def list_audit_entries(agency, action):
    return parse_success(await agency.admin.get("/audit", params={"action": action}))["items"]


async def update_worker(agency, member, **fields):
    return await agency.admin.patch(f"/worker-profiles/{member.uid}", json=fields)


async def test_new_organisation_has_empty_settings(agency):
    settings = parse_success(await agency.admin.get("/export-settings"))

    assert not any(settings.values())


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("providerId", " 008-123 456\u200b ", "008123456"),
        ("providerId", "ct\u201312.ab", "CT12AB"),
        ("providerId", "  ", None),
        ("defaultPayerId", " Managed  Care ", "Managed Care"),
        ("adpCompanyCode", " x7 z ", "X7Z"),
    ],
)
async def test_typed_identifier_is_normalised(agency, field, text, expected):
    settings = parse_success(await agency.admin.patch("/export-settings", json={field: text}))

    assert settings[field] == expected


@pytest.mark.parametrize(
    ("field", "text", "expected_code"),
    [
        ("providerId", "n/a", "identifier_invalid"),
        ("providerId", "1" * 65, "string_too_long"),
        ("defaultPayerId", "Atención", "payer_code_invalid"),
        ("defaultPayerProgram", "0123456789", "string_too_long"),
        ("adpCompanyCode", "../A", "company_code_invalid"),
    ],
)
async def test_invalid_identifier_names_its_field(agency, field, text, expected_code):
    response = await agency.admin.patch("/export-settings", json={field: text})

    assert get_field_error(response) == (field, expected_code)


async def test_task_codes_merge_with_the_stored_ones(agency):
    await agency.admin.patch("/export-settings", json={"taskStateCodes": {"bathing": "1", "eating": "2"}})

    response = await agency.admin.patch(
        "/export-settings", json={"taskStateCodes": {"eating": "", "laundry": " a3 "}}
    )

    assert parse_success(response)["taskStateCodes"] == {"bathing": "1", "laundry": "A3"}


async def test_long_task_code_names_its_task(agency):
    response = await agency.admin.patch("/export-settings", json={"taskStateCodes": {"oral_care": "12345"}})

    assert get_field_error(response) == ("taskStateCodes.oral_care", "string_too_long")


async def test_audit_entry_lists_only_the_changed_settings(agency):
    await agency.admin.patch("/export-settings", json={"providerId": "1", "defaultPayerId": ""})

    [entry] = await list_audit_entries(agency, "export_settings_updated")
    assert entry["changedFields"] == ["providerId"]


async def test_audit_entry_names_the_worker(agency):
    await update_worker(agency, agency.caregiver, stateId="W1")

    [entry] = await list_audit_entries(agency, "staff_updated")
    assert (entry["entityName"], entry["changedFields"]) == ("Carla Caregiver", ["stateId"])


@pytest.mark.parametrize(
    ("field", "first_text", "second_text"), [("stateId", "AB123", "ab-123"), ("payrollNumber", "0042", "#42")]
)
async def test_two_workers_cannot_share_an_identifier(agency, field, first_text, second_text):
    responses = await asyncio.gather(
        update_worker(agency, agency.caregiver, **{field: first_text}),
        update_worker(agency, agency.manager, **{field: second_text}),
    )

    [refusal] = [response for response in responses if not response.is_success]
    assert get_field_error(refusal) == (field, "worker_identifier_taken")


async def test_social_security_number_is_refused_as_a_state_id(agency):
    response = await update_worker(agency, agency.caregiver, stateId="123-45-6789")

    assert get_field_error(response) == ("stateId", "ssn_not_allowed")


async def test_incomplete_filter_omits_a_complete_worker(agency):
    await update_worker(
        agency, agency.caregiver, legalFirstName="Carla", legalLastName="Díaz", stateId="1", payrollNumber="1"
    )

    page = parse_success(await agency.admin.post("/worker-profiles/search", json={"isIncomplete": True}))

    assert [worker["displayName"] for worker in page["items"]] == ["Alice Admin", "Marcus Manager"]


async def test_worker_search_omits_other_organisations(agency, other_agency):
    page = parse_success(await agency.admin.post("/worker-profiles/search", json={"query": "carla"}))

    assert [worker["uid"] for worker in page["items"]] == [agency.caregiver.uid]


async def test_patient_form_normalises_the_medicaid_id(agency):
    patient = await agency.create_patient(medicaidId="ab 123-456")

    assert patient["medicaidId"] == "AB123456"


async def test_patient_without_a_payer_gets_the_agency_default(agency):
    await agency.admin.patch(
        "/export-settings", json={"defaultPayerId": "CTDSS", "defaultPayerProgram": "CHC"}
    )
    patient = await agency.create_patient()
    await agency.admin.patch(f"/patient-coverages/{patient['id']}", json={"payerProgram": "PCA"})

    [summary] = parse_success(await agency.admin.post("/patient-coverages/search", json={}))["items"]

    assert (summary["effectivePayerId"], summary["effectivePayerProgram"]) == ("CTDSS", "PCA")


async def test_incomplete_filter_omits_a_private_pay_patient(agency):
    private_patient = await agency.create_patient()
    incomplete_patient = await agency.create_patient(firstName="Walter")
    await agency.admin.patch(f"/patient-coverages/{private_patient['id']}", json={"isPrivatePay": True})

    page = parse_success(await agency.admin.post("/patient-coverages/search", json={"isIncomplete": True}))

    assert [patient["id"] for patient in page["items"]] == [incomplete_patient["id"]]
