import pytest

from porchnote.audit.models import AuditEntry
from tests.support.accounts import NEW_PASSWORD
from tests.support.server import PASSWORD, parse_success


async def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/me/password", json=body)


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("displayName", "  Carla   Jiménez ", "Carla Jiménez"),
        ("phone", "860.555.0142", "(860) 555-0142"),
        ("phone", " ", None),
        ("language", "es", "es"),
        ("isAlertEmailEnabled", False, False),
    ],
)
async def test_update_changes_only_the_given_field(agency, field, value, expected_value):
    profile = parse_success(await agency.caregiver.patch("/me", json={"phone": "2035550100"}))

    await agency.caregiver.patch("/me", json={field: value})

    assert (await agency.caregiver.get("/me")).json() == profile | {field: expected_value}


@pytest.mark.parametrize("display_name", [None, " "])
async def test_name_cannot_be_removed(agency, display_name):
    assert (await agency.caregiver.patch("/me", json={"displayName": display_name})).status_code == 422


async def test_update_audits_the_changed_fields(agency):
    await agency.caregiver.patch("/me", json={"displayName": "Carla Jiménez", "language": "en"})

    [entry] = await agency.list_rows(AuditEntry, action="profile_updated")
    assert entry.changed_fields == ["displayName"]


async def test_mail_follows_the_profile_language(agency, account):
    await agency.caregiver.patch("/me", json={"language": "es"})

    await change_password(agency.caregiver)

    [message] = await account.list_queued_mail()
    assert message.subject == "Se cambió su contraseña de Porchnote"


async def test_password_change_replaces_the_password(agency, account):
    await change_password(agency.caregiver)

    assert (await account.sign_in(NEW_PASSWORD)).status_code == 200


async def test_password_change_ends_only_the_other_sessions(agency, account):
    tokens = await account.create_tokens()

    await change_password(agency.caregiver)

    assert (await account.get_profile(tokens)).status_code == 401
    assert (await agency.caregiver.get("/me")).status_code == 200


async def test_password_change_is_audited(agency):
    await change_password(agency.caregiver)

    assert len(await agency.list_rows(AuditEntry, action="password_changed")) == 1


async def test_wrong_current_password_is_a_field_error(agency):
    response = await change_password(agency.caregiver, "an incorrect password")

    assert (response.status_code, response.json()["details"]["fields"][0]["field"]) == (
        422,
        "currentPassword",
    )


async def test_wrong_current_password_counts_towards_the_sign_in_throttle(agency, account):
    await account.fail_sign_ins(9)
    await change_password(agency.caregiver, "an incorrect password")

    assert (await change_password(agency.caregiver)).status_code == 429
