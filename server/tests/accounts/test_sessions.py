import pytest

from porchnote.audit.models import AuditEntry
from tests.support.accounts import count_audit_entries
from tests.support.server import parse_success


@pytest.fixture
async def tokens(account):
    account.headers["X-Device"] = "Pixel 8"
    return await account.create_tokens()


async def get_sessions_by_device(client):
    return {item["device"]: item for item in parse_success(await client.get("/me/sessions"))["items"]}


@pytest.fixture
async def revocation_path(agency, tokens):
    sessions = await get_sessions_by_device(agency.caregiver)
    return f"/me/sessions/{sessions['Pixel 8']['id']}/revoke"


async def test_access_token_expires_after_15_minutes(account, tokens, clock):
    clock.advance_time(minutes=15)

    assert (await account.get_profile(tokens)).json()["code"] == "token_expired"


async def test_refresh_returns_a_valid_access_token(account, tokens, clock):
    clock.advance_time(hours=2)

    new_tokens = parse_success(await account.refresh_tokens(tokens))

    assert (await account.get_profile(new_tokens)).status_code == 200


async def test_refresh_token_survives_a_lost_reply(account, tokens):
    parse_success(await account.refresh_tokens(tokens))

    assert (await account.refresh_tokens(tokens)).status_code == 200


async def test_refresh_token_ends_when_its_successor_is_used(account, tokens):
    successor = parse_success(await account.refresh_tokens(tokens))
    parse_success(await account.refresh_tokens(successor))

    assert (await account.refresh_tokens(tokens)).status_code == 401


async def test_access_token_cannot_refresh(account, tokens):
    assert (await account.refresh_tokens({"refreshToken": tokens["accessToken"]})).status_code == 401


async def test_refresh_is_audited_without_an_organisation(account, tokens, agency, settings):
    await account.refresh_tokens(tokens)

    filters = {"action": "session_refreshed", "uid": agency.caregiver.uid}
    assert await count_audit_entries(settings, org_id=None, **filters) == 1
    assert await agency.list_rows(AuditEntry, **filters) == []


async def test_sign_out_ends_both_tokens(account, tokens):
    await account.post("/auth/logout", json=tokens)

    assert (await account.get_profile(tokens)).status_code == 401
    assert (await account.refresh_tokens(tokens)).status_code == 401


async def test_repeated_sign_out_is_audited_once(account, tokens, agency):
    await account.post("/auth/logout", json=tokens)
    await account.post("/auth/logout", json=tokens)

    assert len(await agency.list_rows(AuditEntry, action="signed_out")) == 1


async def test_device_list_marks_the_current_session(agency, tokens):
    sessions = await get_sessions_by_device(agency.caregiver)

    assert {device: item["isCurrent"] for device, item in sessions.items()} == {
        "Test": True,
        "Pixel 8": False,
    }


async def test_device_list_omits_an_expired_session(agency, tokens, clock):
    clock.advance_time(days=60)

    assert "Pixel 8" not in await get_sessions_by_device(agency.caregiver)


async def test_remote_sign_out_ends_the_session(account, tokens, agency, revocation_path):
    await agency.caregiver.post(revocation_path)

    assert (await account.get_profile(tokens)).status_code == 401
    assert list(await get_sessions_by_device(agency.caregiver)) == ["Test"]


async def test_remote_sign_out_is_audited(agency, revocation_path):
    await agency.caregiver.post(revocation_path)

    assert len(await agency.list_rows(AuditEntry, action="session_revoked")) == 1


async def test_another_user_cannot_revoke_a_session(agency, revocation_path):
    assert (await agency.admin.post(revocation_path)).status_code == 403
