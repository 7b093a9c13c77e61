from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchnote.core.fields import Instant
from porchnote.core.live_events import NotificationSummary
from porchnote.core.schemas import ApiModel
from porchnote.notifications.models import NotificationType

MAX_UNREAD_COUNT = 100
MAX_ACCESS_TOKEN_LENGTH = 2000


class NotificationVisitResponse(ApiModel):
    scheduled_start: datetime
    caregiver_name: str | None = Field(description="Set for a manager only.")
    is_own_visit: bool = Field(description="The caller is still assigned to the visit and may read it.")


class NotificationResponse(ApiModel):
    id: UUID
    type: NotificationType
    subject_id: UUID
    created_at: datetime
    read_at: datetime | None
    visit: NotificationVisitResponse | None = Field(description="Set when the subject is a visit.")


class UnreadCountResponse(ApiModel):
    unread_count: int = Field(description=f"Counting stops at {MAX_UNREAD_COUNT}.")


class MarkNotificationsReadRequest(ApiModel):
    created_until: Instant = Field(description="The createdAt of the newest notification that the user saw.")


class LiveRegistration(ApiModel):
    """The only message that a client sends on `WS /events`."""

    access_token: str = Field(max_length=MAX_ACCESS_TOKEN_LENGTH)
    org_id: UUID


class LiveChange(ApiModel):
    entity: str
    entity_id: UUID
    is_recipient: bool


class LiveMessage(ApiModel):
    """Every message that the server sends on `WS /events`. An empty one is a heartbeat."""

    changes: list[LiveChange]
    notifications: list[NotificationSummary]
    requires_resync: bool
