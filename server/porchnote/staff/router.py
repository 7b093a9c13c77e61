from fastapi import APIRouter

from porchnote.auth.dependencies import ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.staff import queries
from porchnote.staff.schemas import MemberResponse, SearchMembersRequest

router = APIRouter(tags=["staff"])


@router.post("/members/search")
async def search_members(
    body: SearchMembersRequest, page: PageQuery, context: ManagerContext
) -> Page[MemberResponse]:
    return await queries.search_members(context, body, page)
