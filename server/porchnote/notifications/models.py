from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchnote.core.models import TenantModel, build_member_foreign_key


class NotificationType(StrEnum):
    VISIT_ASSIGNED = auto()
    VISIT_CHANGED = auto()
    VISIT_UNASSIGNED = auto()
    VISIT_CANCELLED = auto()
    SCHEDULE_CHANGED = auto()
    CHART_RETURNED = auto()
    TIME_ADJUSTED = auto()
    TASK_ASSIGNED = auto()
    REFERRAL_RECEIVED = auto()
    VISIT_LATE = auto()
    EVENT_REPORTED = auto()
    SYNC_CONFLICT = auto()


class Notification(TenantModel):
    """An alert for one member. `subject_id` is the visit, referral or task that it opens."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_member_foreign_key("uid"),
        Index(None, "org_id", "uid", "created_at", "id"),
        Index("ix_notifications_unread", "org_id", "uid", postgresql_where="read_at IS NULL"),
    )

    uid: Mapped[UUID]
    type: Mapped[NotificationType]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]
