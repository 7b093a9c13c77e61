from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchnote.core.fields import LongText, Version
from porchnote.core.schemas import ApiModel
from porchnote.qa.models import ChartSection


class ReviewRequest(ApiModel):
    submission_number: Version | None = Field(
        default=None, description="The submission that the manager read. Any but the latest gets 409."
    )


class ReturnChartRequest(ReviewRequest):
    comment: LongText


class QaCommentRequest(ReviewRequest):
    section: ChartSection
    text: LongText


class QaCommentResponse(ApiModel):
    id: UUID
    visit_id: UUID
    submission_number: int
    section: ChartSection
    text: str
    author_uid: UUID
    author_name: str
    created_at: datetime
