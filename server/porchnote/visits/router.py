from uuid import UUID

from fastapi import APIRouter, Response

from porchnote.auth.dependencies import MemberContext
from porchnote.visits import service
from porchnote.visits.agenda import read_agenda_json
from porchnote.visits.schemas import AgendaResponse, VisitResponse

router = APIRouter(tags=["visits"])


@router.get("/visits/agenda", response_model=AgendaResponse)
async def get_agenda(context: MemberContext) -> Response:
    return Response(await read_agenda_json(context), media_type="application/json")


@router.get("/visits/{visit_id}")
async def get_visit(visit_id: UUID, context: MemberContext) -> VisitResponse:
    return await service.read_visit(context, visit_id)
