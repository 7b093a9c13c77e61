"""Idempotency keys: a repeated write is recognised and applied once."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.compiled_statement import CompiledStatement
from porchnote.core.errors import RuleError
from porchnote.core.models import Base


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    uid: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    record_id: Mapped[UUID]
    refusal_status: Mapped[int | None]
    refusal_code: Mapped[str | None]
    created_at: Mapped[datetime]


@dataclass(frozen=True)
class IdempotencyKey:
    org_id: UUID
    uid: UUID
    key: UUID


@dataclass(frozen=True)
class Refusal:
    """The error status and code of an operation that was stored instead of applied."""

    status: int
    code: str


@dataclass(frozen=True, kw_only=True)
class WriteReceipt:
    """The outcome of claiming a key.

    `record_id` is the id for the record that the request creates. A replay gets the first request's
    `record_id` and `refusal`.
    """

    key: IdempotencyKey | None = None
    record_id: UUID = field(default_factory=uuid4)
    is_replay: bool = False
    refusal: Refusal | None = None


_INSERT_RECORD = CompiledStatement(
    insert(IdempotencyRecord)
    .values(
        {
            name: bindparam(name)
            for name in ("org_id", "uid", "key", "request_hash", "record_id", "created_at")
        }
    )
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
)


async def claim_idempotency_key(
    session: AsyncSession, key: IdempotencyKey, request_hash: bytes, now: datetime
) -> WriteReceipt:
    """Insert `key`. The insert waits for a concurrent request with the same key to finish."""
    receipt = WriteReceipt(key=key)
    values = {**vars(key), "request_hash": request_hash, "record_id": receipt.record_id, "created_at": now}
    if await _INSERT_RECORD.fetch_row(session, **values):
        return receipt

    record = await session.get_one(IdempotencyRecord, vars(key))
    if record.request_hash != request_hash:
        raise RuleError("idempotency_key_reused", f"Idempotency-Key={key.key} was used for another request")
    refusal = None
    if record.refusal_status and record.refusal_code:
        refusal = Refusal(record.refusal_status, record.refusal_code)
    return WriteReceipt(key=key, record_id=record.record_id, is_replay=True, refusal=refusal)


async def save_refusal(session: AsyncSession, key: IdempotencyKey, refusal: Refusal) -> None:
    await session.execute(
        update(IdempotencyRecord)
        .filter_by(**vars(key))
        .values(refusal_status=refusal.status, refusal_code=refusal.code)
    )
