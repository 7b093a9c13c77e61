import asyncio
from uuid import uuid4

import pytest

from porchnote.audit.models import AuditEntry
from tests.support.server import create_user_client, parse_success

ORGANISATION_BODY = {"name": "Birch Home Care", "timeZone": "America/Chicago"}


@pytest.fixture
def headers():
    return {"Idempotency-Key": str(uuid4())}


async def test_creator_becomes_an_active_admin(app):
    user = await create_user_client(app)

    organisation = parse_success(await user.post("/orgs", json=ORGANISATION_BODY))

    assert (organisation["role"], organisation["status"]) == ("admin", "active")


async def test_retries_with_one_key_create_one_organisation(app, headers):
    user = await create_user_client(app)

    responses = await asyncio.gather(
        *(user.post("/orgs", json=ORGANISATION_BODY, headers=headers) for _ in range(3))
    )

    [organisation] = parse_success(await user.get("/orgs"))["items"]
    assert [response.json() for response in responses] == [organisation] * 3


async def test_key_with_another_body_is_rejected(app, headers):
    user = await create_user_client(app)
    await user.post("/orgs", json=ORGANISATION_BODY, headers=headers)

    response = await user.post("/orgs", json=ORGANISATION_BODY | {"name": "Elm"}, headers=headers)

    assert response.json()["code"] == "idempotency_key_reused"


async def test_two_users_with_one_key_get_separate_organisations(agency, headers):
    first_response = await agency.admin.post("/orgs", json=ORGANISATION_BODY, headers=headers)
    second_response = await agency.manager.post("/orgs", json=ORGANISATION_BODY, headers=headers)

    assert first_response.json()["id"] != second_response.json()["id"]


async def test_settings_reach_the_agenda(agency):
    settings = {
        **ORGANISATION_BODY,
        "geofenceMeters": 300,
        "officePhone": "(860) 555-0142",
        "workweekStartWeekday": 1,
        "overtimeThresholdHours": 44,
    }

    await agency.admin.patch(f"/orgs/{agency.id}", json=settings)

    organisation = parse_success(await agency.caregiver.get("/visits/agenda"))["organisation"]
    assert {name: organisation[name] for name in settings} == settings


async def test_blank_office_phone_clears_it(agency):
    await agency.admin.patch(f"/orgs/{agency.id}", json={"officePhone": "860.555.0142"})

    response = await agency.admin.patch(f"/orgs/{agency.id}", json={"officePhone": " "})

    assert response.json()["officePhone"] is None


async def test_audit_entry_names_only_the_changed_settings(agency):
    await agency.admin.patch(f"/orgs/{agency.id}", json={"name": "Maple Home Care", "geofenceMeters": 200})

    [entry] = await agency.list_rows(AuditEntry, action="organisation_updated")
    assert entry.changed_fields == ["geofenceMeters"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", None),
        ("timeZone", "Eastern"),
        ("geofenceMeters", 0),
        ("officePhone", "555-0142"),
        ("workweekStartWeekday", 0),
        ("overtimeThresholdHours", 169),
    ],
)
async def test_invalid_setting_is_named_in_the_error(agency, field, value):
    response = await agency.admin.patch(f"/orgs/{agency.id}", json={field: value})

    assert [error["field"] for error in response.json()["details"]["fields"]] == [field]


async def test_only_the_selected_organisation_can_be_changed(agency):
    second_organisation = parse_success(await agency.admin.post("/orgs", json=ORGANISATION_BODY))

    response = await agency.admin.patch(f"/orgs/{second_organisation['id']}", json={"name": "Elm"})

    assert response.status_code == 403
