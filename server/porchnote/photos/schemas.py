from datetime import datetime
from uuid import UUID

from porchnote.core.schemas import ApiModel


class PhotoResponse(ApiModel):
    id: UUID
    visit_id: UUID
    uploaded_at: datetime
