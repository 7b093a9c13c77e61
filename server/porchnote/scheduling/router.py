from fastapi import APIRouter

from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.scheduling import service
from porchnote.scheduling.schemas import CreateVisitRequest
from porchnote.visits.documents import get_visit_detail
from porchnote.visits.schemas import VisitResponse, VisitSummaryResponse

router = APIRouter(tags=["scheduling"])


@router.post("/visits", status_code=201)
async def create_visit(body: CreateVisitRequest, context: ManagerContext) -> VisitResponse:
    visit_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_visit(context, visit_id, body)
    return await get_visit_detail(context, visit_id)


@router.get("/visits")
async def list_visits(page: PageQuery, context: MemberContext) -> Page[VisitSummaryResponse]:
    return await service.list_visits(context, page)
