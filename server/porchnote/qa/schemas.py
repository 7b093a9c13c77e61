from datetime import datetime
from uuid import UUID

from porchnote.core.fields import LongText
from porchnote.core.schemas import ApiModel
from porchnote.qa.models import ChartSection


class ReturnChartRequest(ApiModel):
    comment: LongText


class QaCommentResponse(ApiModel):
    id: UUID
    visit_id: UUID
    submission_number: int
    section: ChartSection
    text: str
    author_uid: UUID
    author_name: str
    created_at: datetime
