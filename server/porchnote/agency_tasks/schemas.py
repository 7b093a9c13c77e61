from datetime import datetime
from uuid import UUID

from porchnote.agency_tasks.models import AgencyTaskStatus
from porchnote.core.schemas import ApiModel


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
