from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from porchnote.core.models import TenantModel, build_member_foreign_key, build_tenant_foreign_key


class AgencyTaskStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class AgencyTask(TenantModel):
    __tablename__ = "agency_tasks"
    __table_args__ = (
        build_member_foreign_key("assignee_uid"),
        build_tenant_foreign_key("visit_id", "visits"),
        Index(None, "org_id", "due_at", "id"),
        Index(None, "org_id", "status", "due_at", "id"),
        Index(None, "org_id", "assignee_uid", "status", "due_at", "id"),
    )

    assignee_uid: Mapped[UUID]
    # Earlier assignees. Their queued completion is accepted instead of getting 403.
    previous_assignee_uids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    title: Mapped[str]
    due_at: Mapped[datetime]
    status: Mapped[AgencyTaskStatus]
    visit_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
