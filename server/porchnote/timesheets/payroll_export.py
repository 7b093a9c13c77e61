"""Records a payroll export and writes its file from the recorded lines."""

from collections.abc import AsyncIterator, Iterable
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from fastapi import Response
from sqlalchemy import func, insert, select

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import User
from porchnote.core.context import RequestContext
from porchnote.core.csv_files import CsvRow, build_csv_download
from porchnote.core.downloads import stream_row_batches
from porchnote.core.errors import RuleError
from porchnote.core.records import get_record
from porchnote.core.text_search import fold_text
from porchnote.exports.models import ExportSettings, WorkerProfile
from porchnote.timesheets.calculation import DAYS_PER_WEEK
from porchnote.timesheets.models import PayrollExport, PayrollFormat, PayrollLine
from porchnote.timesheets.schemas import PayrollExportRequest
from porchnote.timesheets.service import publish_timesheet_change
from porchnote.timesheets.worked_time import (
    compute_weekly_totals,
    get_pay_period,
    list_member_uids,
    load_worked_time,
)

ADP_COLUMN_NAMES = ("Co Code", "Batch ID", "File #", "Reg Hours", "O/T Hours")
CSV_COLUMN_NAMES = (
    "Name",
    "E-mail",
    "Payroll number",
    "Week start",
    "Week end",
    "Regular hours",
    "Overtime hours",
    "Total hours",
    "Travel hours (included)",
)


async def get_company_code(context: RequestContext) -> str | None:
    return await context.session.scalar(select(ExportSettings.adp_company_code))


async def find_uids_without_payroll_number(context: RequestContext, uids: Iterable[UUID]) -> set[UUID]:
    numbered_uids = await context.session.scalars(
        select(WorkerProfile.id).where(WorkerProfile.payroll_number.is_not(None))
    )
    return set(uids) - set(numbered_uids)


async def create_payroll_export(context: RequestContext, export_id: UUID, body: PayrollExportRequest) -> None:
    period = await get_pay_period(context, body.date, body.week_count)
    worked_times = await load_worked_time(context, period, await list_member_uids(context))
    weekly_totals = compute_weekly_totals(period, worked_times)
    if not weekly_totals:
        raise RuleError("payroll_empty", f"The period has no paid time: firstDate={period.first_date}")
    if body.format is PayrollFormat.ADP:
        await _require_adp_identifiers(context, [uid for uid, _ in weekly_totals])

    export = PayrollExport(
        org_id=context.org_id,
        id=export_id,
        first_date=period.first_date,
        last_date=period.last_date,
        format=body.format,
        created_by=context.uid,
        created_at=context.now,
    )
    context.session.add(export)
    await context.session.flush()
    await context.session.execute(
        insert(PayrollLine).values(org_id=context.org_id, export_id=export_id),
        [
            {"id": uuid4(), "caregiver_uid": uid, "week_start_date": week_start_date, **totals._asdict()}
            for (uid, week_start_date), totals in weekly_totals.items()
        ],
    )
    record_audit_entry(context, AuditAction.PAYROLL_EXPORTED, export)
    publish_timesheet_change(context, recipient_uids=[])


async def build_payroll_file(context: RequestContext, export_id: UUID) -> Response:
    export = await get_record(context, PayrollExport, export_id)
    if export.format is PayrollFormat.CSV:
        file_name = f"payroll-{export.first_date}-to-{export.last_date}.csv"
        return await build_csv_download(
            context, file_name, CSV_COLUMN_NAMES, _generate_csv_rows(context, export)
        )
    company_code = await get_company_code(context)
    return await build_csv_download(
        context,
        f"PR{company_code}EPI.csv",
        ADP_COLUMN_NAMES,
        _generate_adp_rows(context, export, company_code),
        has_byte_order_mark=False,
    )


async def _require_adp_identifiers(context: RequestContext, uids: Iterable[UUID]) -> None:
    """ADP cannot pay a row without its identifiers, and leaving the row out would underpay."""
    if await get_company_code(context) is None:
        raise RuleError("company_code_missing", "format=adp requires adpCompanyCode")
    missing_uids = await find_uids_without_payroll_number(context, uids)
    if missing_uids:
        raise RuleError(
            "payroll_number_missing",
            f"format=adp requires each payrollNumber: missing_count={len(missing_uids)}",
        )


def _convert_to_hours(minutes: int) -> Decimal:
    return (Decimal(minutes) / 60).quantize(Decimal("0.01"))


async def _generate_csv_rows(context: RequestContext, export: PayrollExport) -> AsyncIterator[list[CsvRow]]:
    """Yield one row per caregiver and workweek."""
    statement = (
        select(PayrollLine, User.display_name, User.email, WorkerProfile.payroll_number)
        .join(User, User.uid == PayrollLine.caregiver_uid)
        .outerjoin(WorkerProfile, WorkerProfile.id == PayrollLine.caregiver_uid)
        .where(PayrollLine.export_id == export.id)
        .order_by(fold_text(User.display_name), User.uid, PayrollLine.week_start_date)
    )
    async for rows in stream_row_batches(context.session, statement):
        yield [
            (
                name,
                email,
                payroll_number,
                line.week_start_date.isoformat(),
                (line.week_start_date + timedelta(days=DAYS_PER_WEEK - 1)).isoformat(),
                _convert_to_hours(line.regular_minutes),
                _convert_to_hours(line.overtime_minutes),
                _convert_to_hours(line.regular_minutes + line.overtime_minutes),
                _convert_to_hours(line.travel_minutes),
            )
            for line, name, email, payroll_number in rows
        ]


async def _generate_adp_rows(
    context: RequestContext, export: PayrollExport, company_code: str | None
) -> AsyncIterator[list[CsvRow]]:
    """Yield one row per caregiver, with the sum of the workweeks."""
    batch_id = f"{export.last_date:%Y%m%d}"
    statement = (
        select(
            WorkerProfile.payroll_number,
            func.sum(PayrollLine.regular_minutes),
            func.sum(PayrollLine.overtime_minutes),
        )
        .select_from(PayrollLine)
        .outerjoin(WorkerProfile, WorkerProfile.id == PayrollLine.caregiver_uid)
        .where(PayrollLine.export_id == export.id)
        .group_by(PayrollLine.caregiver_uid, WorkerProfile.payroll_number)
        .order_by(WorkerProfile.payroll_number)
    )
    async for rows in stream_row_batches(context.session, statement):
        yield [
            (company_code, batch_id, payroll_number, _convert_to_hours(regular), _convert_to_hours(overtime))
            for payroll_number, regular, overtime in rows
        ]
