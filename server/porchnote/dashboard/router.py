from fastapi import APIRouter, Response

from porchnote.auth.dependencies import ManagerContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.dashboard import service
from porchnote.dashboard.lists import IN_PROGRESS_VISITS, INCIDENTS, LATE_VISITS
from porchnote.dashboard.schemas import (
    DashboardResponse,
    DashboardVisitResponse,
    DashboardVisitState,
    IncidentResponse,
    VerificationRateResponse,
)

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard", response_model=DashboardResponse)
async def get_dashboard(context: ManagerContext) -> Response:
    return Response(await service.read_dashboard_json(context), media_type="application/json")


@router.get("/dashboard/visits")
async def list_dashboard_visits(
    state: DashboardVisitState, page: PageQuery, context: ManagerContext
) -> Page[DashboardVisitResponse]:
    visit_list = LATE_VISITS if state is DashboardVisitState.LATE else IN_PROGRESS_VISITS
    return await visit_list.fetch_rows(context, page)


@router.get("/dashboard/incidents")
async def list_incidents(page: PageQuery, context: ManagerContext) -> Page[IncidentResponse]:
    return await INCIDENTS.fetch_rows(context, page)


@router.get("/dashboard/verification-rate")
async def get_verification_rate(context: ManagerContext) -> VerificationRateResponse:
    return await service.compute_verification_rate(context)
