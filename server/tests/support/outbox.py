from sqlalchemy import select

from porchnote.core.outbox import OutboxMessage


async def list_queued_mail(runtime, recipient):
    async with runtime.create_session() as session:
        statement = select(OutboxMessage).filter_by(recipient=recipient).order_by(OutboxMessage.created_at)
        return (await session.scalars(statement)).all()
