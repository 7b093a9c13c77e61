"""Reads what earlier payroll exports contained."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select

from porchnote.core.context import TenantContext
from porchnote.core.filters import build_uid_filter
from porchnote.timesheets.calculation import PayPeriod, Totals, compute_difference
from porchnote.timesheets.models import PayrollExport, PayrollLine
from porchnote.timesheets.schemas import TimesheetTotals


@dataclass(frozen=True)
class ExportedTotals:
    """`totals_by_uid` is None for a week that was never exported."""

    totals_by_uid: dict[UUID, Totals] | None

    def compute_change(self, uid: UUID, totals: Totals) -> TimesheetTotals | None:
        if self.totals_by_uid is None:
            return None
        difference = compute_difference(totals, self.totals_by_uid.get(uid, Totals()))
        return TimesheetTotals(**difference._asdict()) if difference else None


def select_last_export(period: PayPeriod) -> Select[PayrollExport]:
    """Select the last export that shares a date with `period`."""
    return (
        select(PayrollExport)
        .where(PayrollExport.first_date <= period.last_date, PayrollExport.last_date >= period.first_date)
        .order_by(PayrollExport.sequence.desc())
        .limit(1)
    )


async def find_week_export(context: TenantContext, week: PayPeriod) -> PayrollExport | None:
    """Return the last export of `week`. One made with another first weekday is not comparable."""
    is_aligned = (PayrollExport.first_date == week.first_date) | (PayrollExport.last_date == week.last_date)
    return (await context.session.scalars(select_last_export(week).where(is_aligned))).first()


async def load_exported_totals(
    context: TenantContext, export: PayrollExport | None, week: PayPeriod, uids: Sequence[UUID]
) -> ExportedTotals:
    if export is None:
        return ExportedTotals(None)
    rows = await context.session.execute(
        select_exported_uids(export, week, uids).add_columns(
            PayrollLine.regular_minutes, PayrollLine.overtime_minutes, PayrollLine.travel_minutes
        )
    )
    return ExportedTotals({uid: Totals(*minutes) for uid, *minutes in rows})


def select_exported_uids(export: PayrollExport, week: PayPeriod, uids: Sequence[UUID]) -> Select[UUID]:
    return select(PayrollLine.caregiver_uid).where(
        PayrollLine.export_id == export.id,
        PayrollLine.week_start_date == week.first_date,
        build_uid_filter(PayrollLine.caregiver_uid, uids),
    )
