"""A response that embeds a visit. It is apart from `schemas`, which the visit's own schema imports."""

from uuid import UUID

from pydantic import Field

from porchnote.core.schemas import ApiModel
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse


class HomePosition(ApiModel):
    lat: float
    lng: float


class VisitVerificationResponse(ApiModel):
    visit: VisitResponse
    home: HomePosition | None
    overlapping_visits: list[VisitSummaryResponse]
    worked_visit_ids: dict[UUID, UUID | None] = Field(
        description="By conflict note id, the visit that the note was converted into."
    )
