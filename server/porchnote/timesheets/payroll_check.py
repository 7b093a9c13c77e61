"""Lists what could make a payroll export wrong."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from porchnote.agency_tasks.models import AgencyTask, AgencyTaskStatus
from porchnote.core.context import RequestContext
from porchnote.timesheets.calculation import PayPeriod, Totals
from porchnote.timesheets.export_history import find_week_export, load_exported_totals, select_last_export
from porchnote.timesheets.payroll_export import find_uids_without_payroll_number, get_company_code
from porchnote.timesheets.schemas import (
    PayrollChange,
    PayrollCheckResponse,
    PayrollExportSummary,
    TimesheetCaregiver,
    UnconfirmedTravel,
)
from porchnote.timesheets.service import CAREGIVERS
from porchnote.timesheets.time_reports import list_time_reports
from porchnote.timesheets.visit_issues import list_conflicts, list_open_visits
from porchnote.timesheets.worked_time import (
    WeeklyTotals,
    WorkedTime,
    compute_weekly_totals,
    load_worked_time,
)


async def check_payroll(context: RequestContext, period: PayPeriod) -> PayrollCheckResponse:
    names = await _load_names(context)
    worked_times = await load_worked_time(context, period, list(names))
    weekly_totals = compute_weekly_totals(period, worked_times)
    paid_uids = {uid for uid, _ in weekly_totals}
    unnumbered_uids = await find_uids_without_payroll_number(context, paid_uids)
    last_export = await context.session.scalar(select_last_export(period))
    return PayrollCheckResponse(
        first_date=period.first_date,
        last_date=period.last_date,
        caregiver_count=len(paid_uids),
        regular_minutes=sum(totals.regular_minutes for totals in weekly_totals.values()),
        overtime_minutes=sum(totals.overtime_minutes for totals in weekly_totals.values()),
        travel_minutes=sum(totals.travel_minutes for totals in weekly_totals.values()),
        open_visits=await list_open_visits(context, period),
        conflicts=await list_conflicts(context, period),
        unconfirmed_travel=list(_summarise_unconfirmed_travel(period, worked_times, names)),
        open_time_reports=await list_time_reports(
            context, period, AgencyTask.status == AgencyTaskStatus.OPEN
        ),
        is_company_code_missing=await get_company_code(context) is None,
        missing_payroll_numbers=[
            TimesheetCaregiver(caregiver_uid=uid, caregiver_name=name)
            for uid, name in names.items()
            if uid in unnumbered_uids
        ],
        last_export=PayrollExportSummary.model_validate(last_export) if last_export else None,
        changes_since_export=await _list_changes(context, period, weekly_totals, names),
    )


async def _load_names(context: RequestContext) -> dict[UUID, str]:
    """Return every member's name by uid, in name order."""
    rows = await context.session.execute(
        select(CAREGIVERS).filter_by(org_id=context.org_id).order_by(CAREGIVERS.c.sort_name)
    )
    return {row.caregiver_uid: row.caregiver_name for row in rows}


def _summarise_unconfirmed_travel(
    period: PayPeriod, worked_times: dict[UUID, WorkedTime], names: dict[UUID, str]
) -> Iterator[UnconfirmedTravel]:
    for uid, worked_time in worked_times.items():
        for week in period.weeks:
            gaps = [
                gap
                for gap in worked_time.unconfirmed_gaps
                if week.start <= max(gap.start, period.start) < week.end
            ]
            if gaps:
                yield UnconfirmedTravel(
                    caregiver_uid=uid,
                    caregiver_name=names[uid],
                    week_start_date=week.first_date,
                    gap_count=len(gaps),
                    minutes=sum(gap.minutes for gap in gaps),
                )


async def _list_changes(
    context: RequestContext, period: PayPeriod, weekly_totals: WeeklyTotals, names: dict[UUID, str]
) -> list[PayrollChange]:
    changes = []
    for week in period.weeks:
        export = await find_week_export(context, week)
        exported_totals = await load_exported_totals(context, export, week, list(names))
        for uid, name in names.items():
            difference = exported_totals.compute_change(
                uid, weekly_totals.get((uid, week.first_date), Totals())
            )
            if difference:
                changes.append(
                    PayrollChange(
                        caregiver_uid=uid,
                        caregiver_name=name,
                        week_start_date=week.first_date,
                        difference=difference,
                    )
                )
    return changes
