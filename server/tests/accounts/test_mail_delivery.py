import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import update

from porchnote.core.outbox import OutboxMessage
from porchnote.mail.jobs import MAX_REFUSED_ATTEMPTS, send_outbox_mail

RESET_PATH = "/auth/password-reset"


@pytest.fixture(autouse=True)
async def discard_pending_mail(runtime):
    async with runtime.create_session.begin() as session:
        await session.execute(update(OutboxMessage).values(next_attempt_at=None))


@pytest.fixture
def send_mail(runtime, clock, smtp_server):
    async def run_mail_job(port=smtp_server.port, run_count=1, interval_seconds=300):
        settings = runtime.settings.model_copy(update={"smtp_port": port})
        for _ in range(run_count):
            await send_outbox_mail(replace(runtime, settings=settings))
            clock.advance_time(seconds=interval_seconds)

    return run_mail_job


def list_recipients(smtp_server):
    return [message["To"].addresses[0].addr_spec for message in smtp_server.handler.messages]


async def test_spanish_mail_arrives_intact(account, send_mail, smtp_server):
    code = await account.request_code(RESET_PATH, language="es")

    await send_mail()

    [message] = smtp_server.handler.messages
    assert message["Subject"] == "Su código para restablecer la contraseña de Porchnote"
    assert f"contraseña nueva:\n\n{code}" in message.get_body().get_content()


async def test_sent_code_is_erased_from_the_outbox(account, send_mail):
    code = await account.request_code(RESET_PATH)

    await send_mail()

    [message] = await account.list_queued_mail()
    assert code not in message.subject + message.body


async def test_concurrent_runs_send_a_message_once(account, send_mail, smtp_server):
    await account.request_code(RESET_PATH)

    await asyncio.gather(send_mail(), send_mail(), send_mail())

    assert list_recipients(smtp_server) == [account.email]


async def test_mail_survives_a_long_smtp_outage(account, send_mail, smtp_server, closed_port):
    await account.request_code(RESET_PATH)
    await send_mail(closed_port, run_count=2 * MAX_REFUSED_ATTEMPTS)

    await send_mail()

    assert list_recipients(smtp_server) == [account.email]


async def test_retries_back_off(account, send_mail, closed_port):
    await account.request_code(RESET_PATH)

    await send_mail(closed_port, run_count=10, interval_seconds=5)

    [message] = await account.list_queued_mail()
    assert message.attempt_count == 3  # At 0, 5 and 20 seconds.


async def test_refused_recipient_does_not_block_the_rest(
    account, unregistered_account, send_mail, smtp_server
):
    smtp_server.handler.refusals[account.email] = "550 No such mailbox"
    await account.request_code(RESET_PATH)
    await unregistered_account.request_code("/auth/register")

    await send_mail()

    assert list_recipients(smtp_server) == [unregistered_account.email]


async def test_non_ascii_recipient_does_not_block_the_rest(account, send_mail, smtp_server):
    await account.post("/auth/register", json={"email": "josé@example.com"})
    await account.request_code(RESET_PATH)

    await send_mail()

    assert account.email in list_recipients(smtp_server)


async def test_permanently_refused_message_is_abandoned_and_erased(account, send_mail, smtp_server):
    smtp_server.handler.refusals[account.email] = "550 No such mailbox"
    await account.request_code(RESET_PATH)

    await send_mail(run_count=MAX_REFUSED_ATTEMPTS)

    [message] = await account.list_queued_mail()
    assert (message.next_attempt_at, message.sent_at, message.body) == (None, None, "")


async def test_temporarily_refused_message_is_sent_later(account, send_mail, smtp_server):
    smtp_server.handler.refusals[account.email] = "451 Try again later"
    await account.request_code(RESET_PATH)
    await send_mail(run_count=MAX_REFUSED_ATTEMPTS)
    smtp_server.handler.refusals.clear()

    await send_mail()

    assert list_recipients(smtp_server) == [account.email]
