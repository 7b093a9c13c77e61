import asyncio

import pytest

from porchnote.audit.jobs import report_sign_in_failures
from tests.support.outbox import list_queued_mail


@pytest.fixture
def fail_sign_ins(agency, anonymous_client, clock):
    """Return a function that fails the caregiver's sign-in once every five minutes."""

    async def send_attempts(attempt_count):
        for _ in range(attempt_count):
            clock.advance_time(minutes=5)
            body = {"email": agency.caregiver.email, "password": "wrong password"}
            assert (await anonymous_client.post("/auth/login", json=body)).status_code == 401

    return send_attempts


async def test_five_failures_are_mailed_to_the_admin(runtime, agency, fail_sign_ins):
    await fail_sign_ins(5)

    await agency.run_job(report_sign_in_failures)

    [message] = await list_queued_mail(runtime, agency.admin.email)
    assert "5 failed attempts to sign in to Porchnote as Carla Caregiver" in message.body


async def test_managers_and_deactivated_admins_are_not_mailed(runtime, agency, fail_sign_ins):
    former_admin = await agency.add_member("admin", status="deactivated")
    await fail_sign_ins(5)

    await agency.run_job(report_sign_in_failures)

    assert await list_queued_mail(runtime, agency.manager.email) == []
    assert await list_queued_mail(runtime, former_admin.email) == []


async def test_failures_in_separate_bursts_are_not_summed(runtime, agency, clock, fail_sign_ins):
    await fail_sign_ins(4)
    clock.advance_time(hours=1)
    await fail_sign_ins(4)

    await agency.run_job(report_sign_in_failures)

    assert await list_queued_mail(runtime, agency.admin.email) == []


@pytest.mark.parametrize("delay_minutes", [0, 23 * 60 + 35])
async def test_continuing_burst_is_mailed_once(runtime, agency, clock, fail_sign_ins, delay_minutes):
    await fail_sign_ins(5)
    await agency.run_job(report_sign_in_failures)
    await fail_sign_ins(5)
    clock.advance_time(minutes=delay_minutes)

    await agency.run_job(report_sign_in_failures)

    assert len(await list_queued_mail(runtime, agency.admin.email)) == 1


async def test_concurrent_runs_mail_once(runtime, agency, fail_sign_ins):
    await fail_sign_ins(5)

    await asyncio.gather(*(agency.run_job(report_sign_in_failures) for _ in range(3)))

    assert len(await list_queued_mail(runtime, agency.admin.email)) == 1


async def test_later_burst_is_mailed_again(runtime, agency, clock, fail_sign_ins):
    await fail_sign_ins(5)
    await agency.run_job(report_sign_in_failures)
    clock.advance_time(hours=2)
    await fail_sign_ins(5)

    await agency.run_job(report_sign_in_failures)

    assert len(await list_queued_mail(runtime, agency.admin.email)) == 2
