import pytest

from porchnote.organisations.service_types import DEFAULT_SERVICE_TYPES, MAX_SERVICE_TYPE_COUNT
from tests.support.server import parse_success


async def create_service_type(agency, **fields):
    return await agency.admin.post(
        "/service-types", json={"name": "Waiver", "procedureCode": "HPC", **fields}
    )


async def retire_service_type(agency, service_type_id):
    return await agency.admin.patch(f"/service-types/{service_type_id}", json={"isActive": False})


async def list_service_types(agency):
    return parse_success(await agency.caregiver.get("/service-types"))["items"]


async def test_new_service_type_is_listed_last(agency):
    service_type = parse_success(await create_service_type(agency, unitRounding="whole_units"))

    assert (await list_service_types(agency))[-1] == service_type


async def test_code_and_modifiers_are_normalised(agency):
    service_type = parse_success(
        await create_service_type(agency, procedureCode=" t 1019", modifiers=["u2", " tt ", "U2"])
    )

    assert (service_type["procedureCode"], service_type["modifiers"]) == ("T1019", ["U2", "TT"])


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"procedureCode": "T1019:U1"}, "procedure_code_invalid"),
        ({"modifiers": ["U"]}, "modifier_invalid"),
        ({"modifiers": ["U1", "U2", "U3", "U4", "U5"]}, "too_long"),
        ({"name": "personal  CARE"}, "service_type_name_taken"),
    ],
)
async def test_invalid_field_is_rejected_with_its_cause(agency, fields, expected_code):
    response = await create_service_type(agency, **fields)

    assert [error["code"] for error in response.json()["details"]["fields"]] == [expected_code]


async def test_retired_service_type_stays_listed(agency):
    await retire_service_type(agency, agency.service_type_id)

    assert (await list_service_types(agency))[0]["isActive"] is False


async def test_name_of_a_retired_service_type_can_be_reused(agency):
    await retire_service_type(agency, agency.service_type_id)

    assert (await create_service_type(agency, name="Personal care")).status_code == 201


async def test_last_active_service_type_cannot_be_retired(agency):
    for service_type in (await list_service_types(agency))[1:]:
        parse_success(await retire_service_type(agency, service_type["id"]))

    response = await retire_service_type(agency, agency.service_type_id)

    assert response.json()["code"] == "last_service_type"


async def test_service_type_count_is_limited(agency):
    for index in range(len(DEFAULT_SERVICE_TYPES), MAX_SERVICE_TYPE_COUNT):
        parse_success(await create_service_type(agency, name=f"Service {index}"))

    assert (await create_service_type(agency)).json()["code"] == "service_type_limit_reached"
