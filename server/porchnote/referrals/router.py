from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.referrals import queries, service
from porchnote.referrals.models import ReferralStatus
from porchnote.referrals.schemas import (
    AcceptReferralRequest,
    CreateReferralRequest,
    DeclineReferralRequest,
    ReferralResponse,
    ReferralSummaryResponse,
    SearchReferralsRequest,
)

router = APIRouter(prefix="/referrals", tags=["referrals"])


@router.get("")
async def list_referrals(
    page: PageQuery, context: ManagerContext, status: ReferralStatus | None = None
) -> Page[ReferralSummaryResponse]:
    return await queries.search_referrals(context, SearchReferralsRequest(status=status), page)


@router.post("/search")
async def search_referrals(
    body: SearchReferralsRequest, page: PageQuery, context: ManagerContext
) -> Page[ReferralSummaryResponse]:
    return await queries.search_referrals(context, body, page)


@router.post("", status_code=201)
async def create_referral(body: CreateReferralRequest, context: ManagerContext) -> ReferralResponse:
    referral_id = context.receipt.record_id
    if not context.is_replay:
        await service.create_referral(context, referral_id, body)
    return await queries.get_referral_detail(context, referral_id)


@router.get("/{referral_id}")
async def get_referral(referral_id: UUID, context: ManagerContext) -> ReferralResponse:
    return await queries.get_referral_detail(context, referral_id)


@router.post("/{referral_id}/accept")
async def accept_referral(
    referral_id: UUID, body: AcceptReferralRequest, context: ManagerContext
) -> ReferralResponse:
    if not context.is_replay:
        await service.accept_referral(context, referral_id, patient_id=body.patient_id)
    return await queries.get_referral_detail(context, referral_id)


@router.post("/{referral_id}/decline")
async def decline_referral(
    referral_id: UUID, body: DeclineReferralRequest, context: ManagerContext
) -> ReferralResponse:
    if not context.is_replay:
        await service.decline_referral(context, referral_id, decline_reason=body.decline_reason)
    return await queries.get_referral_detail(context, referral_id)
