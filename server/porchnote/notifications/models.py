from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from porchnote.core.models import TenantModel, build_member_foreign_key, build_tenant_foreign_key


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


MANAGER_NOTIFICATION_TYPES = (
    NotificationType.REFERRAL_RECEIVED,
    NotificationType.VISIT_LATE,
    NotificationType.EVENT_REPORTED,
    NotificationType.SYNC_CONFLICT,
)


class Notification(TenantModel):
    """An alert for one member. `subject_id` is the visit, referral or task that it opens."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_member_foreign_key("uid"),
        Index(None, "org_id", "uid", "created_at", "id"),
        Index("ix_notifications_unread", "org_id", "uid", postgresql_where="read_at IS NULL"),
        Index(None, "org_id", "created_at", postgresql_where="read_at IS NULL AND emailed_at IS NULL"),
    )

    uid: Mapped[UUID]
    type: Mapped[NotificationType]
    subject_id: Mapped[UUID]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    # Also set when the recipient gets no alert mail, so that enabling it later sends no backlog.
    emailed_at: Mapped[datetime | None]


class LateVisitAlert(TenantModel):
    """Records that the managers were alerted about one scheduled start of a visit."""

    __tablename__ = "late_visit_alerts"
    __table_args__ = (
        build_tenant_foreign_key("visit_id", "visits"),
        UniqueConstraint("org_id", "visit_id", "scheduled_start"),
    )

    visit_id: Mapped[UUID]
    scheduled_start: Mapped[datetime]
