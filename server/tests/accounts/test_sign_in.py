import asyncio
from uuid import UUID

from porchnote.audit.models import AuditEntry
from porchnote.auth import service
from tests.support.server import parse_success


async def test_sign_in_ignores_case_and_spaces_in_the_address(account, agency):
    response = await account.sign_in(email=f"  {account.email.upper()} ")

    assert response.json()["user"]["uid"] == agency.caregiver.uid


async def test_unknown_address_gets_the_reply_of_a_wrong_password(account, unregistered_account):
    known_response = await account.sign_in("an incorrect password")
    unknown_response = await unregistered_account.sign_in()

    assert (unknown_response.status_code, unknown_response.json()) == (401, known_response.json())


async def test_sign_in_is_audited_with_the_device(account, agency):
    account.headers["X-Device"] = "Pixel 8"

    await account.create_tokens()

    assert [entry.device for entry in await agency.list_rows(AuditEntry, action="signed_in")] == ["Pixel 8"]


async def test_failed_sign_in_is_audited(account, agency):
    await account.fail_sign_ins(1)

    [entry] = await agency.list_rows(AuditEntry, action="sign_in_failed")
    assert entry.uid == UUID(agency.caregiver.uid)


async def test_ten_failures_throttle_the_correct_password(account, clock):
    await account.fail_sign_ins(10)
    clock.advance_time(minutes=5)

    response = await account.sign_in()

    assert (response.status_code, response.json()["details"]) == (429, {"retryAfterSeconds": 600})


async def test_unknown_address_is_throttled_too(unregistered_account):
    await unregistered_account.fail_sign_ins(10)

    assert (await unregistered_account.sign_in()).status_code == 429


async def test_throttle_expires_despite_further_attempts(account, clock):
    await account.fail_sign_ins(10)
    clock.advance_time(minutes=14)
    await account.sign_in()
    clock.advance_time(minutes=1)

    assert (await account.sign_in()).status_code == 200


async def test_successful_sign_in_clears_the_failure_count(account):
    await account.fail_sign_ins(9)
    await account.create_tokens()
    await account.fail_sign_ins(9)

    assert (await account.sign_in()).status_code == 200


async def test_concurrent_attempts_cannot_exceed_the_limit(account):
    responses = await asyncio.gather(*(account.sign_in("an incorrect password") for _ in range(14)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4


async def test_password_comparison_holds_no_database_connection(account, runtime, monkeypatch):
    connection_counts = []

    async def record_connection_count(_password, _password_hash):
        connection_counts.append(runtime.create_session().bind.pool.checkedout())
        return True

    monkeypatch.setattr(service, "verify_password", record_connection_count)

    await account.create_tokens()

    assert connection_counts == [0]


async def test_password_reset_during_the_comparison_fails_the_sign_in(account, monkeypatch):
    code = await account.request_code("/auth/password-reset")

    async def reset_password_and_accept(_password, _password_hash):
        parse_success(await account.confirm_code("/auth/password-reset", code))
        return True

    monkeypatch.setattr(service, "verify_password", reset_password_and_accept)

    assert (await account.sign_in()).status_code == 401


async def test_password_with_nul_is_rejected_as_incorrect(account):
    assert (await account.sign_in("pass\x00word")).status_code == 401
