"""Mail is written to the outbox in the request's transaction, and the worker sends it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.context import BaseContext
from porchnote.core.models import Base


class OutboxMessage(Base):
    """`next_attempt_at` is None once the message was sent or abandoned."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where="next_attempt_at IS NOT NULL"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


@dataclass(frozen=True)
class MailTemplate:
    """Plain text with `str.format` placeholders. Mail never contains patient data."""

    subject: str
    body: str


def queue_mail(context: BaseContext, recipient: str, template: MailTemplate, **values: str | int) -> None:
    context.session.add(
        OutboxMessage(
            id=uuid4(),
            recipient=recipient,
            subject=template.subject.format(**values),
            body=template.body.format(**values),
            created_at=context.now,
            next_attempt_at=context.now,
        )
    )
