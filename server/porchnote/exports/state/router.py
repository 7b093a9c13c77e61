from fastapi import APIRouter, Response

from porchnote.auth.dependencies import ManagerContext
from porchnote.core.downloads import MediaType, build_download_options
from porchnote.core.pagination import PageQuery
from porchnote.exports.state import check, service
from porchnote.exports.state.schemas import (
    CheckStateExportRequest,
    CreateStateExportRequest,
    StateExportCheckResponse,
)

router = APIRouter(prefix="/state-exports", tags=["state exports"])


@router.post("/check")
async def check_state_export(
    body: CheckStateExportRequest, page: PageQuery, context: ManagerContext
) -> StateExportCheckResponse:
    return await check.check_state_export(context, body, page)


@router.post("", **build_download_options(MediaType.CSV, MediaType.ZIP))
async def export_state_data(body: CreateStateExportRequest, context: ManagerContext) -> Response:
    return await service.export_state_data(context, body)
