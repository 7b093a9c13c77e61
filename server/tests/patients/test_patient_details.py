import pytest

from porchnote.audit.models import AuditEntry
from tests.support.agency import HOME_POSITION, PATIENT_BODY
from tests.support.server import parse_success


async def send_update(agency, patient, **changes):
    return await agency.manager.patch(f"/patients/{patient['id']}", json=changes)


@pytest.mark.parametrize(
    ("field", "typed_value", "expected_value"),
    [
        ("state", "ct", "CT"),
        ("state", " new  york ", "NY"),
        ("state", "N.H.", "NH"),
        ("state", "Washington", "WA"),
        ("state", "Washington DC", "DC"),
        ("state", "Nuevo Mexico", "NM"),
        ("postalCode", "061061234", "06106-1234"),
        ("phone", "1.860.555.0142", "(860) 555-0142"),
        ("emergencyContactPhone", "860 555 0142 ext. 7", "(860) 555-0142 x7"),
        ("lastName", " de  la Cruz ", "de la Cruz"),
        ("dob", " 1938-01-02 ", "1938-01-02"),
    ],
)
async def test_typed_value_is_normalised(agency, field, typed_value, expected_value):
    patient = await agency.create_patient(**{field: typed_value})

    assert patient[field] == expected_value


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("state", "ZZ", "state_invalid"),
        ("postalCode", "6106", "postal_code_invalid"),
        ("phone", "555-0142", "phone_invalid"),
        ("dob", "2027-01-13", "dob_in_future"),
        ("dob", "1/2/1938", "iso_8601_required"),
        ("dob", "86400", "iso_8601_required"),
        ("dob", 0, "iso_8601_required"),
        ("lat", None, "coordinates_incomplete"),
    ],
)
async def test_invalid_value_is_reported_for_its_field(agency, field, value, expected_code):
    response = await agency.manager.post("/patients", json=PATIENT_BODY | {field: value})

    assert response.json()["details"]["fields"] == [{"field": field, "code": expected_code, "limit": None}]


async def test_update_keeps_absent_fields(agency):
    patient = await agency.create_patient(allergies="Penicillin", defaultTaskCodes=["bathing"])

    response = await send_update(agency, patient, careSummary="Uses a walker.")

    assert response.json() == patient | {"careSummary": "Uses a walker."}


async def test_blank_value_clears_optional_field(agency):
    patient = await agency.create_patient(allergies="Penicillin")

    assert parse_success(await send_update(agency, patient, allergies=" "))["allergies"] is None


async def test_required_field_cannot_be_cleared(agency):
    response = await send_update(agency, await agency.create_patient(), lastName=None)

    assert response.status_code == 422


async def test_update_audits_only_the_fields_that_differ(agency):
    parse_success(
        await send_update(agency, await agency.create_patient(), allergies="Latex", city="Hartford")
    )

    [entry] = await agency.list_rows(AuditEntry, action="patient_updated")
    assert entry.changed_fields == ["allergies"]


@pytest.mark.parametrize("other_fields", [{}, HOME_POSITION])
async def test_new_address_clears_previous_coordinates(agency, other_fields):
    response = await send_update(
        agency, await agency.create_patient(), addressLine1="9 Elm Road", **other_fields
    )

    assert (response.json()["lat"], response.json()["lng"]) == (None, None)


async def test_new_address_keeps_new_coordinates(agency):
    response = await send_update(agency, await agency.create_patient(), city="Avon", lat=41.8, lng=-72.8)

    assert (response.json()["lat"], response.json()["lng"]) == (41.8, -72.8)


async def test_respelled_address_keeps_coordinates(agency):
    response = await send_update(agency, await agency.create_patient(), city="HARTFORD", state="Connecticut")

    assert response.json()["lat"] == HOME_POSITION["lat"]


async def test_list_has_the_emergency_contact(agency):
    await agency.create_patient(emergencyContact="Rosa, daughter")

    [patient] = parse_success(await agency.manager.get("/patients"))["items"]

    assert patient["emergencyContact"] == "Rosa, daughter"
