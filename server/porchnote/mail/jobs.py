"""Sends the outbox. Delivery is at least once: a crash between SMTP and COMMIT repeats one message."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import func, select

from porchnote.core.jobs import PeriodicJob
from porchnote.core.outbox import OutboxMessage
from porchnote.core.runtime import Runtime
from porchnote.mail.smtp import MessageRefusedError, SmtpUnavailableError, send_message

RETRY_DELAYS = tuple(timedelta(seconds=seconds) for seconds in (5, 15, 30, 60, 120, 300))
MAX_REFUSED_ATTEMPTS = 10

logger = structlog.get_logger()

# One sender at a time, so that an SMTP server that times out cannot occupy every worker process.
_TRY_SENDER_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext(OutboxMessage.__tablename__)))


async def send_outbox_mail(runtime: Runtime) -> None:
    while await _send_next_message(runtime):
        pass


async def _send_next_message(runtime: Runtime) -> bool:
    """Return False when no message is due, another run is sending or the server is unavailable."""
    async with runtime.create_session.begin() as session:
        if not await session.scalar(_TRY_SENDER_LOCK):
            return False
        message = await session.scalar(
            select(OutboxMessage)
            .where(OutboxMessage.next_attempt_at <= runtime.get_time())
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
        )
        if message is None:
            return False
        message.attempt_count += 1
        try:
            await send_message(runtime.settings, message)
        except SmtpUnavailableError as error:
            _schedule_retry(message, runtime.get_time(), error)
            return False
        except MessageRefusedError as error:
            if error.is_permanent and message.attempt_count >= MAX_REFUSED_ATTEMPTS:
                logger.error("mail_abandoned", message_id=str(message.id))
                _close_message(message)
            else:
                _schedule_retry(message, runtime.get_time(), error)
        else:
            message.sent_at = runtime.get_time()
            _close_message(message)
        return True


def _schedule_retry(message: OutboxMessage, now: datetime, error: Exception) -> None:
    message.next_attempt_at = now + RETRY_DELAYS[min(message.attempt_count, len(RETRY_DELAYS)) - 1]
    # Only the type is logged, because an SMTP reply can quote the recipient.
    logger.warning("mail_deferred", message_id=str(message.id), error=type(error.__cause__).__name__)


def _close_message(message: OutboxMessage) -> None:
    message.next_attempt_at = None
    message.body = ""  # It can contain a verification code.


JOBS = (PeriodicJob("send_outbox_mail", timedelta(seconds=2), send_outbox_mail),)
