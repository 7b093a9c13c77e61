from uuid import UUID

from fastapi import APIRouter

from porchnote.adjustments import reason_codes
from porchnote.adjustments.schemas import CreateReasonCodeRequest, ReasonCodeResponse, UpdateReasonCodeRequest
from porchnote.auth.dependencies import AdminContext, ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page

router = APIRouter(tags=["adjustments"])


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
