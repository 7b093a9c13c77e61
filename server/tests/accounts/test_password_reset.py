import pytest

from porchnote.accounts.models import VerificationCode
from porchnote.audit.models import AuditEntry
from tests.support.accounts import NEW_PASSWORD
from tests.support.server import parse_success

PATH = "/auth/password-reset"


@pytest.fixture
async def code(account):
    return await account.request_code(PATH)


async def test_reset_replaces_the_password(account, code):
    parse_success(await account.confirm_code(PATH, code))

    assert (await account.sign_in(NEW_PASSWORD)).status_code == 200
    assert (await account.sign_in()).status_code == 401


async def test_reset_ends_every_earlier_session(account, code, agency):
    tokens = parse_success(await account.confirm_code(PATH, code))

    assert (await agency.caregiver.get("/me")).status_code == 401
    assert (await account.get_profile(tokens)).status_code == 200


async def test_reset_clears_the_sign_in_throttle(account, code):
    await account.fail_sign_ins(10)

    parse_success(await account.confirm_code(PATH, code))

    assert (await account.sign_in(NEW_PASSWORD)).status_code == 200


async def test_reset_is_audited(account, code, agency):
    await account.confirm_code(PATH, code)

    entries = await agency.list_rows(AuditEntry, uid=agency.caregiver.uid)
    assert {entry.action for entry in entries} == {"password_reset_requested", "password_reset", "signed_in"}


async def test_unknown_address_gets_202_and_no_mail(unregistered_account):
    response = await unregistered_account.post(PATH, json={"email": unregistered_account.email})

    assert (response.status_code, await unregistered_account.list_queued_mail()) == (202, [])


async def test_unknown_address_gets_the_reply_of_a_wrong_code(account, code, unregistered_account):
    known_response = await account.confirm_code(PATH, "0")
    unknown_response = await unregistered_account.confirm_code(PATH, code)

    assert (unknown_response.status_code, unknown_response.json()) == (422, known_response.json())


async def test_code_is_single_use(account, code):
    parse_success(await account.confirm_code(PATH, code))

    assert (await account.confirm_code(PATH, code)).json()["code"] == "verification_code_invalid"


@pytest.mark.parametrize(("minute_count", "expected_status"), [(29, 200), (30, 422)])
async def test_code_lasts_30_minutes(account, code, clock, minute_count, expected_status):
    clock.advance_time(minutes=minute_count)

    assert (await account.confirm_code(PATH, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(account, code, failure_count, expected_status):
    for _ in range(failure_count):
        await account.confirm_code(PATH, "0")

    assert (await account.confirm_code(PATH, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(account, code):
    new_code = await account.request_code(PATH)

    assert (await account.confirm_code(PATH, code)).status_code == 422
    assert (await account.confirm_code(PATH, new_code)).status_code == 200


async def test_code_is_not_stored_as_text(account, code, runtime):
    async with runtime.create_session() as session:
        record = await session.get_one(VerificationCode, (account.email, "password_reset"))

    assert code not in repr(vars(record))


async def test_sixth_code_request_in_an_hour_is_throttled(account):
    for _ in range(5):
        await account.request_code(PATH)

    assert (await account.post(PATH, json={"email": account.email})).status_code == 429
