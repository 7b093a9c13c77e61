import asyncio

import pytest

from tests.support.accounts import NEW_PASSWORD, count_audit_entries
from tests.support.server import parse_success

PATH = "/auth/register"


@pytest.fixture
async def code(unregistered_account):
    return await unregistered_account.request_code(PATH)


async def test_confirmation_signs_the_new_user_in(unregistered_account, code):
    tokens = parse_success(await unregistered_account.confirm_code(PATH, code))

    assert (await unregistered_account.get_profile(tokens)).json()["displayName"] == "Nia Okafor"


async def test_code_can_contain_separators(unregistered_account, code):
    response = await unregistered_account.confirm_code(PATH, f" {code[:4]} - {code[4:]}\n")

    assert response.status_code == 200


async def test_reply_does_not_reveal_an_existing_account(account, unregistered_account):
    known_response = await account.post(PATH, json={"email": account.email})
    unknown_response = await account.post(PATH, json={"email": unregistered_account.email})

    assert (known_response.status_code, known_response.content) == (202, unknown_response.content)


async def test_existing_account_is_told_to_sign_in(account):
    await account.post(PATH, json={"email": account.email})

    [message] = await account.list_queued_mail()
    assert message.subject == "You already have a Porchnote account"


async def test_mail_uses_the_requested_language(unregistered_account):
    await unregistered_account.request_code(PATH, language="es")

    [message] = await unregistered_account.list_queued_mail()
    assert message.subject == "Su código para crear una cuenta de Porchnote"


@pytest.mark.parametrize(("length", "expected_status"), [(9, 422), (10, 200), (128, 200), (129, 422)])
async def test_password_has_10_to_128_characters(unregistered_account, code, length, expected_status):
    response = await unregistered_account.confirm_code(PATH, code, password="a" * length)

    assert response.status_code == expected_status


async def test_accented_password_matches_in_either_unicode_form(unregistered_account, code):
    parse_success(await unregistered_account.confirm_code(PATH, code, password=f"{NEW_PASSWORD}\u00f1"))

    assert (await unregistered_account.sign_in(f"{NEW_PASSWORD}n\u0303")).status_code == 200


async def test_concurrent_confirmations_create_one_account(unregistered_account, code):
    responses = await asyncio.gather(*(unregistered_account.confirm_code(PATH, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize("action", ["registration_requested", "account_registered"])
async def test_registration_is_audited(unregistered_account, settings, action):
    device = unregistered_account.headers["X-Device"] = unregistered_account.email

    await unregistered_account.confirm_code(PATH, await unregistered_account.request_code(PATH))

    assert await count_audit_entries(settings, action=action, device=device) == 1
