from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from porchnote.auth.dependencies import ManagerContext
from porchnote.chart_pdf import service
from porchnote.chart_pdf.schemas import ChartPdfSummaryResponse, DateRange
from porchnote.core.downloads import MediaType, build_download_options
from porchnote.core.fields import CalendarDate

router = APIRouter(tags=["chart-pdf"])


async def _parse_date_range(
    start: Annotated[CalendarDate, Query(alias="from")], end: Annotated[CalendarDate, Query(alias="to")]
) -> DateRange:
    return DateRange(start, end)


DateRangeQuery = Annotated[DateRange, Depends(_parse_date_range)]
IncludesPhotosQuery = Annotated[bool, Query(alias="includesPhotos")]


@router.get("/visits/{visit_id}/chart-pdf", **build_download_options(MediaType.PDF))
async def export_visit_chart(
    visit_id: UUID, context: ManagerContext, includes_photos: IncludesPhotosQuery = False
) -> Response:
    return await service.export_visit_chart(context, visit_id, includes_photos=includes_photos)


@router.get("/patients/{patient_id}/chart-pdf", **build_download_options(MediaType.PDF))
async def export_patient_charts(
    patient_id: UUID,
    date_range: DateRangeQuery,
    context: ManagerContext,
    includes_photos: IncludesPhotosQuery = False,
) -> Response:
    return await service.export_patient_charts(
        context, patient_id, date_range, includes_photos=includes_photos
    )


@router.get("/patients/{patient_id}/chart-pdf/summary")
async def get_chart_pdf_summary(
    patient_id: UUID, date_range: DateRangeQuery, context: ManagerContext
) -> ChartPdfSummaryResponse:
    return await service.get_range_summary(context, patient_id, date_range)
