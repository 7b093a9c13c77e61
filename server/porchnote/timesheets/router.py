from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from porchnote.auth.dependencies import ManagerContext, MemberContext
from porchnote.core.downloads import MediaType, build_download_options
from porchnote.core.fields import CalendarDate
from porchnote.core.pagination import PageQuery
from porchnote.timesheets import payroll_check, payroll_export, service, time_reports, travel
from porchnote.timesheets.schemas import (
    ConfirmAllTravelRequest,
    ConfirmTravelRequest,
    PayPeriodRequest,
    PayrollCheckResponse,
    PayrollExportRequest,
    TimeReportRequest,
    TimeReportResponse,
    TimesheetDetailResponse,
    TimesheetPage,
)
from porchnote.timesheets.worked_time import get_pay_period

router = APIRouter(tags=["timesheets"])


@router.get("/timesheets")
async def list_timesheets(date: CalendarDate, page: PageQuery, context: MemberContext) -> TimesheetPage:
    return await service.list_timesheets(context, await get_pay_period(context, date), page)


@router.get("/timesheets/{uid}")
async def get_timesheet(uid: UUID, date: CalendarDate, context: MemberContext) -> TimesheetDetailResponse:
    return await service.get_timesheet(context, uid, await get_pay_period(context, date))


@router.put("/timesheets/{uid}/travel", status_code=204)
async def confirm_travel(uid: UUID, body: ConfirmTravelRequest, context: ManagerContext) -> None:
    if not context.is_replay:
        await travel.confirm_travel(context, uid, body)


@router.post("/travel-confirmations", status_code=204)
async def confirm_all_travel(body: ConfirmAllTravelRequest, context: ManagerContext) -> None:
    if not context.is_replay:
        await travel.confirm_all_travel(context, body)


@router.post("/time-reports", status_code=201)
async def create_time_report(body: TimeReportRequest, context: MemberContext) -> TimeReportResponse:
    report_id = context.receipt.record_id
    if not context.is_replay:
        await time_reports.create_time_report(context, report_id, body)
    return await time_reports.get_time_report(context, report_id)


@router.get("/payroll/check")
async def check_payroll(
    query: Annotated[PayPeriodRequest, Query()], context: ManagerContext
) -> PayrollCheckResponse:
    return await payroll_check.check_payroll(
        context, await get_pay_period(context, query.date, query.week_count)
    )


@router.post("/payroll/exports", **build_download_options(MediaType.CSV))
async def export_payroll(body: PayrollExportRequest, context: ManagerContext) -> Response:
    export_id = context.receipt.record_id
    if not context.is_replay:
        await payroll_export.create_payroll_export(context, export_id, body)
    return await payroll_export.build_payroll_file(context, export_id)
