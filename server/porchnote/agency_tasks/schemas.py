from datetime import datetime
from uuid import UUID

from porchnote.agency_tasks.models import AgencyTaskStatus
from porchnote.core.fields import Instant, ShortText
from porchnote.core.schemas import OMITTED, ApiModel


class CreateAgencyTaskRequest(ApiModel):
    title: ShortText
    assignee_uid: UUID
    due_at: Instant
    visit_id: UUID | None = None


class UpdateAgencyTaskRequest(ApiModel):
    title: ShortText = OMITTED
    assignee_uid: UUID = OMITTED
    due_at: Instant = OMITTED
    visit_id: UUID | None = None


class AgencyTaskResponse(ApiModel):
    id: UUID
    org_id: UUID
    assignee_uid: UUID
    assignee_name: str
    title: str
    due_at: datetime
    status: AgencyTaskStatus
    visit_id: UUID | None
    completed_at: datetime | None
