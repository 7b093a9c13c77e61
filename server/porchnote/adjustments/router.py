from uuid import UUID

from fastapi import APIRouter

from porchnote.adjustments import paper_visits, reason_codes, service, verification
from porchnote.adjustments.schemas import (
    AdjustmentRequest,
    CreateReasonCodeRequest,
    ReasonCodeResponse,
    UnscheduledPaperVisitRequest,
    UpdateReasonCodeRequest,
)
from porchnote.adjustments.verification_schemas import VisitVerificationResponse
from porchnote.auth.dependencies import AdminContext, ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse

router = APIRouter(tags=["adjustments"])


@router.get("/evv-exceptions")
async def list_exception_visits(page: PageQuery, context: ManagerContext) -> Page[VisitSummaryResponse]:
    return await verification.list_exception_visits(context, page)


@router.get("/visits/{visit_id}/verification")
async def get_visit_verification(visit_id: UUID, context: ManagerContext) -> VisitVerificationResponse:
    return await verification.read_visit_verification(context, visit_id)


@router.post("/visits/{visit_id}/adjustments", status_code=201)
async def adjust_visit(visit_id: UUID, body: AdjustmentRequest, context: ManagerContext) -> VisitResponse:
    """Returns the adjusted visit. For a conflict conversion, that is the worked visit, which may be new."""
    if not context.is_replay:
        await service.adjust_visit(context, visit_id, body)
    return await service.get_adjusted_visit(context, context.receipt.record_id)


@router.post("/paper-visits", status_code=201)
async def create_paper_visit(body: UnscheduledPaperVisitRequest, context: ManagerContext) -> VisitResponse:
    if not context.is_replay:
        await paper_visits.create_paper_visit(context, body)
    return await service.get_adjusted_visit(context, context.receipt.record_id)


@router.get("/reason-codes")
async def list_reason_codes(page: PageQuery, context: ManagerContext) -> Page[ReasonCodeResponse]:
    return await reason_codes.list_reason_codes(context, page)


@router.post("/reason-codes", status_code=201)
async def create_reason_code(body: CreateReasonCodeRequest, context: AdminContext) -> ReasonCodeResponse:
    if not context.is_replay:
        await reason_codes.create_reason_code(context, context.receipt.record_id, body)
    return await reason_codes.get_reason_code(context, context.receipt.record_id)


@router.patch("/reason-codes/{reason_code_id}")
async def update_reason_code(
    reason_code_id: UUID, body: UpdateReasonCodeRequest, context: AdminContext
) -> ReasonCodeResponse:
    if not context.is_replay:
        await reason_codes.update_reason_code(context, reason_code_id, body)
    return await reason_codes.get_reason_code(context, reason_code_id)
