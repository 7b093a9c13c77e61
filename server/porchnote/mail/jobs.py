"""Sends the outbox over SMTP."""

from datetime import timedelta

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail
from sqlalchemy import select

from porchnote.core.jobs import PeriodicJob
from porchnote.core.outbox import OutboxMessage
from porchnote.core.runtime import Runtime
from porchnote.core.settings import Settings


def create_mail_client(settings: Settings) -> FastMail:
    return FastMail(
        ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Porchnote",
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            TIMEOUT=15,
        )
    )


async def send_outbox_mail(runtime: Runtime) -> None:
    while await _send_next_message(runtime):
        pass


async def _send_next_message(runtime: Runtime) -> bool:
    """Return False when no message is due."""
    now = runtime.get_time()
    async with runtime.create_session.begin() as session:
        message = await session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.next_attempt_at <= now)
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return False
        await create_mail_client(runtime.settings).send_message(
            MessageSchema(
                recipients=[NameEmail("", message.recipient)],
                subject=message.subject,
                body=message.body,
                subtype=MessageType.plain,
            )
        )
        message.sent_at = now
        message.next_attempt_at = None
        message.body = ""  # It can contain a verification code.
        return True


JOBS = (PeriodicJob("send_outbox_mail", timedelta(seconds=2), send_outbox_mail),)
