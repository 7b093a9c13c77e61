"""Sends one message over SMTP."""

from aiosmtplib import SMTPDataError, SMTPException, SMTPNotSupported, SMTPRecipientsRefused
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from porchnote.core.outbox import OutboxMessage
from porchnote.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
FIRST_PERMANENT_REPLY_CODE = 500


class SmtpUnavailableError(Exception):
    """The server cannot be reached, or accepts no mail from this sender."""


class MessageRefusedError(Exception):
    """The server refuses this message, and can still accept others."""

    def __init__(self, *, is_permanent: bool) -> None:
        super().__init__(f"Message refused: is_permanent={is_permanent}")
        self.is_permanent = is_permanent


def build_smtp_config(settings: Settings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Porchnote",
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


async def send_message(settings: Settings, message: OutboxMessage) -> None:
    client = FastMail(build_smtp_config(settings))
    try:
        await client.send_message(
            MessageSchema(
                recipients=[NameEmail("", message.recipient)],
                subject=message.subject,
                body=message.body,
                subtype=MessageType.plain,
            )
        )
    except SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        raise MessageRefusedError(is_permanent=reply_code >= FIRST_PERMANENT_REPLY_CODE) from error
    except SMTPDataError as error:
        raise MessageRefusedError(is_permanent=error.code >= FIRST_PERMANENT_REPLY_CODE) from error
    except (SMTPNotSupported, ValueError) as error:  # The address cannot be encoded for this server.
        raise MessageRefusedError(is_permanent=True) from error
    except (ConnectionErrors, SMTPException, OSError) as error:
        raise SmtpUnavailableError from error
