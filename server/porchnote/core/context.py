"""The values that a service function receives: the transaction, the time and the caller."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchnote.core.idempotency import WriteReceipt
from porchnote.core.live_events import LiveEvent
from porchnote.core.settings import Settings


class Role(StrEnum):
    CAREGIVER = "caregiver"
    MANAGER = "manager"
    ADMIN = "admin"


@dataclass(frozen=True, kw_only=True)
class BaseContext:
    """One transaction. `live_events` are published after it commits."""

    session: AsyncSession
    settings: Settings
    now: datetime
    device: str
    live_events: list[LiveEvent] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class UserContext(BaseContext):
    """A signed-in user's request that concerns no particular organisation."""

    uid: UUID
    auth_session_id: UUID


@dataclass(frozen=True, kw_only=True)
class TenantContext(BaseContext):
    """A transaction restricted to `org_id`. `uid` is None in a background job."""

    org_id: UUID
    uid: UUID | None
    time_zone: str
    geofence_meters: int
    audit_actions: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class RequestContext(TenantContext):
    """An active member's request."""

    uid: UUID
    auth_session_id: UUID
    role: Role
    receipt: WriteReceipt

    @property
    def is_manager(self) -> bool:
        return self.role is not Role.CAREGIVER

    @property
    def is_replay(self) -> bool:
        return self.receipt.is_replay
