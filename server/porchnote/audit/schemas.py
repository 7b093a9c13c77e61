from datetime import datetime
from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.core.schemas import ApiModel


class AuditEntryResponse(ApiModel):
    """`uid` is null for the server's own actions. `entityName` is null for an entity without a name."""

    id: UUID
    org_id: UUID
    uid: UUID | None
    user_name: str | None
    action: AuditAction
    entity: str
    entity_id: UUID | None
    entity_name: str | None
    patient_id: UUID | None
    patient_name: str | None
    changed_fields: list[str]
    at: datetime
    device: str
