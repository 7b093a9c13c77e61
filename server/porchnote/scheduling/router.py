from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.fields import Instant
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.scheduling import availability, bulk, queries, series, service
from porchnote.scheduling.schemas import (
    BulkCancelRequest,
    BulkPreviewRequest,
    BulkPreviewResponse,
    BulkReassignRequest,
    CancelVisitRequest,
    CaregiverAvailabilityResponse,
    CaregiverSearchRequest,
    CreateVisitRequest,
    CreateVisitSeriesRequest,
    InactiveAssigneeResponse,
    OverlapSearchRequest,
    UpdateFollowingVisitsRequest,
    UpdateVisitRequest,
    VisitFilter,
    VisitOrder,
    VisitSeriesResponse,
)
from porchnote.visits.documents import get_visit_detail
from porchnote.visits.models import VisitStatus
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse

router = APIRouter(tags=["scheduling"])


async def _parse_visit_filter(
    *,
    period_start: Annotated[
        Instant | None, Query(alias="from", description="Visits that end after this.")
    ] = None,
    period_end: Annotated[
        Instant | None, Query(alias="to", description="Visits that start before this.")
    ] = None,
    caregiver_uid: Annotated[UUID | None, Query(alias="caregiverUid")] = None,
    patient_id: Annotated[UUID | None, Query(alias="patientId")] = None,
    statuses: Annotated[list[VisitStatus] | None, Query(alias="status", max_length=len(VisitStatus))] = None,
    order: VisitOrder = "oldest_first",
) -> VisitFilter:
    return VisitFilter(
        period_start=period_start,
        period_end=period_end,
        caregiver_uid=caregiver_uid,
        patient_id=patient_id,
        statuses=statuses,
        order=order,
    )


@router.post("/visits", status_code=201)
async def create_visit(body: CreateVisitRequest, context: ManagerContext) -> VisitResponse:
    visit_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_visit(context, visit_id, body)
    return await get_visit_detail(context, visit_id)


@router.get("/visits")
async def list_visits(
    filters: Annotated[VisitFilter, Depends(_parse_visit_filter)], page: PageQuery, context: MemberContext
) -> Page[VisitSummaryResponse]:
    """A caregiver gets their own visits, or with patientId every visit of that patient."""
    return await queries.list_visits(context, filters, page)


@router.patch("/visits/{visit_id}")
async def update_visit(visit_id: UUID, body: UpdateVisitRequest, context: ManagerContext) -> VisitResponse:
    """A change of patientId cancels the visit, and the reply is the visit that replaces it."""
    replacement_id = context.receipt.record_id
    if not context.is_replay:
        await service.update_visit(context, visit_id, body, replacement_id=replacement_id)
    updated_id = await service.get_updated_visit_id(context, visit_id, replacement_id=replacement_id)
    return await get_visit_detail(context, updated_id)


@router.post("/visits/{visit_id}/cancel")
async def cancel_visit(visit_id: UUID, body: CancelVisitRequest, context: ManagerContext) -> VisitResponse:
    if not context.is_replay:
        await service.cancel_visit(context, visit_id, body)
    return await get_visit_detail(context, visit_id)


@router.patch("/visits/{visit_id}/following")
async def update_following_visits(
    visit_id: UUID, body: UpdateFollowingVisitsRequest, context: ManagerContext
) -> VisitResponse:
    """Edit this visit and the later visits of its series."""
    if not context.is_replay:
        await series.update_following_visits(context, visit_id, body)
    return await get_visit_detail(context, visit_id)


@router.post("/visits/{visit_id}/following/cancel")
async def cancel_following_visits(
    visit_id: UUID, body: CancelVisitRequest, context: ManagerContext
) -> VisitResponse:
    """Cancel this visit and the later visits of its series, and end the series."""
    if not context.is_replay:
        await series.cancel_following_visits(context, visit_id, body)
    return await get_visit_detail(context, visit_id)


@router.post("/visit-series", status_code=201)
async def create_visit_series(body: CreateVisitSeriesRequest, context: ManagerContext) -> VisitSeriesResponse:
    series_id = context.receipt.record_id
    if not context.is_replay:
        await series.create_series(context, series_id, body)
    return await series.get_series(context, series_id)


@router.get("/visit-series/{series_id}")
async def get_visit_series(series_id: UUID, context: ManagerContext) -> VisitSeriesResponse:
    return await series.get_series(context, series_id)


@router.post("/schedule/bulk-preview")
async def preview_bulk_change(body: BulkPreviewRequest, context: ManagerContext) -> BulkPreviewResponse:
    return await bulk.preview_bulk_change(context, body)


@router.post("/schedule/bulk-cancel", status_code=204)
async def cancel_visits(body: BulkCancelRequest, context: ManagerContext) -> None:
    if not context.is_replay:
        await bulk.cancel_visits(context, body)


@router.post("/schedule/bulk-reassign", status_code=204)
async def reassign_visits(body: BulkReassignRequest, context: ManagerContext) -> None:
    if not context.is_replay:
        await bulk.reassign_visits(context, body)


@router.post("/schedule/caregivers/search")
async def search_available_caregivers(
    body: CaregiverSearchRequest, page: PageQuery, context: ManagerContext
) -> Page[CaregiverAvailabilityResponse]:
    return await availability.search_caregivers(context, body, page)


@router.post("/schedule/overlaps/search")
async def search_overlapping_visits(
    body: OverlapSearchRequest, page: PageQuery, context: ManagerContext
) -> Page[VisitSummaryResponse]:
    return await queries.search_overlapping_visits(context, body, page)


@router.get("/schedule/inactive-assignees")
async def list_inactive_assignees(page: PageQuery, context: ManagerContext) -> Page[InactiveAssigneeResponse]:
    return await queries.list_inactive_assignees(context, page)
