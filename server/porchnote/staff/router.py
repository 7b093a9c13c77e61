from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import AdminContext, ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.staff import queries, service
from porchnote.staff.schemas import (
    InviteStaffRequest,
    MemberResponse,
    MembershipDetailResponse,
    MembershipResponse,
    SearchMembersRequest,
    SearchStaffRequest,
    UpdateMembershipRequest,
)
from porchnote.staff.workload import get_membership_detail

router = APIRouter(tags=["staff"])


@router.post("/members/search")
async def search_members(
    body: SearchMembersRequest, page: PageQuery, context: ManagerContext
) -> Page[MemberResponse]:
    return await queries.search_members(context, body, page)


@router.get("/staff")
async def list_staff(page: PageQuery, context: AdminContext) -> Page[MembershipResponse]:
    return await queries.search_staff(context, SearchStaffRequest(), page)


@router.post("/staff/search")
async def search_staff(
    body: SearchStaffRequest, page: PageQuery, context: AdminContext
) -> Page[MembershipResponse]:
    return await queries.search_staff(context, body, page)


@router.post("/staff", status_code=201)
async def invite_staff(body: InviteStaffRequest, context: AdminContext) -> MembershipResponse:
    if not context.is_replay:
        await service.invite_staff(context, body)
    return await queries.get_membership_by_email(context, body.email)


@router.get("/staff/{membership_id}")
async def get_membership(membership_id: UUID, context: AdminContext) -> MembershipDetailResponse:
    return await get_membership_detail(context, membership_id)


@router.patch("/staff/{membership_id}")
async def update_membership(
    membership_id: UUID, body: UpdateMembershipRequest, context: AdminContext
) -> MembershipResponse:
    if not context.is_replay:
        await service.update_membership(context, membership_id, body)
    return await queries.get_membership(context, membership_id)


@router.post("/staff/{membership_id}/resend-invitation")
async def resend_invitation(membership_id: UUID, context: AdminContext) -> MembershipResponse:
    if not context.is_replay:
        await service.resend_invitation(context, membership_id)
    return await queries.get_membership(context, membership_id)
