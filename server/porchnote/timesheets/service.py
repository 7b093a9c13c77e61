"""Timesheets are computed from the visits on each read, so that they cannot diverge from them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select

from porchnote.auth.models import User
from porchnote.core.context import RequestContext
from porchnote.core.filters import build_uid_filter
from porchnote.core.live_events import LiveEvent
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.records import build_access_error
from porchnote.core.text_search import fold_text
from porchnote.organisations.models import Membership
from porchnote.timesheets.calculation import PayPeriod, count_daily_minutes
from porchnote.timesheets.export_history import find_week_export, load_exported_totals, select_exported_uids
from porchnote.timesheets.filters import build_open_visit_filter, filter_worked_visits
from porchnote.timesheets.models import PayrollExport, TimeReport
from porchnote.timesheets.schemas import (
    TimesheetCaregiver,
    TimesheetDay,
    TimesheetDetailResponse,
    TimesheetPage,
    TimesheetResponse,
    TravelGapResponse,
)
from porchnote.timesheets.time_reports import list_time_reports
from porchnote.timesheets.week_visits import list_week_visits
from porchnote.timesheets.worked_time import WorkedTime, list_member_uids, load_worked_time
from porchnote.visits.models import Visit

CAREGIVERS = (
    select(
        Membership.org_id,
        Membership.id,
        User.uid.label("caregiver_uid"),
        User.display_name.label("caregiver_name"),
        fold_text(User.display_name).label("sort_name"),
    )
    .join(User, User.uid == Membership.uid)
    .subquery("caregivers")
)


async def get_caregiver(context: RequestContext, uid: UUID) -> TimesheetCaregiver:
    """Return any member to a manager, and only the caller to a caregiver."""
    result = await context.session.execute(
        select(CAREGIVERS).filter_by(org_id=context.org_id, caregiver_uid=uid)
    )
    row = result.first()
    if row is None or not (context.is_manager or uid == context.uid):
        raise build_access_error(Membership, uid)
    return TimesheetCaregiver.model_validate(row)


async def list_timesheets(context: RequestContext, week: PayPeriod, page: PageRequest) -> TimesheetPage:
    """Return the members who worked in `week` or were exported for it. A caregiver gets only their own."""
    member_uids = await list_member_uids(context) if context.is_manager else [context.uid]
    export = await find_week_export(context, week)
    visit_uids = select(Visit.caregiver_uid).where(build_uid_filter(Visit.caregiver_uid, member_uids))
    uid = CAREGIVERS.c.caregiver_uid
    conditions = [
        uid.in_(filter_worked_visits(visit_uids, week.start, week.end)),
        uid.in_(visit_uids.where(build_open_visit_filter(week))),
    ]
    if export:
        conditions.append(uid.in_(select_exported_uids(export, week, member_uids)))
    caregivers = await fetch_page(
        context.session,
        select(CAREGIVERS).where(CAREGIVERS.c.org_id == context.org_id, or_(*conditions)),
        page,
        schema=TimesheetCaregiver,
        sort_columns=(CAREGIVERS.c.sort_name, CAREGIVERS.c.id),
        is_global_table=True,
    )
    worked_times = await load_worked_time(context, week, [item.caregiver_uid for item in caregivers.items])
    return TimesheetPage(
        items=await _build_timesheets(context, week, export, caregivers.items, worked_times),
        next_cursor=caregivers.next_cursor,
        exported_at=export.created_at if export else None,
    )


async def get_timesheet(context: RequestContext, uid: UUID, week: PayPeriod) -> TimesheetDetailResponse:
    caregiver = await get_caregiver(context, uid)
    export = await find_week_export(context, week)
    worked_times = await load_worked_time(context, week, [uid])
    [timesheet] = await _build_timesheets(context, week, export, [caregiver], worked_times)
    return TimesheetDetailResponse(
        **dict(timesheet),
        overtime_threshold_minutes=week.overtime_threshold_minutes,
        exported_at=export.created_at if export else None,
        days=_build_days(week, worked_times[uid]),
        visits=await list_week_visits(context, uid, week),
        travel_gaps=[TravelGapResponse.model_validate(gap) for gap in worked_times[uid].travel_gaps],
        time_reports=await list_time_reports(context, week, TimeReport.caregiver_uid == uid),
    )


def publish_timesheet_change(context: RequestContext, *, recipient_uids: list[UUID]) -> None:
    """A timesheet has no row, so the event carries the id of the write."""
    context.live_events.append(
        LiveEvent(
            org_id=context.org_id,
            entity="Timesheet",
            entity_id=context.receipt.record_id,
            recipient_uids=recipient_uids,
        )
    )


async def _build_timesheets(
    context: RequestContext,
    week: PayPeriod,
    export: PayrollExport | None,
    caregivers: Sequence[TimesheetCaregiver],
    worked_times: dict[UUID, WorkedTime],
) -> list[TimesheetResponse]:
    exported_totals = await load_exported_totals(context, export, week, list(worked_times))
    open_visit_rows = await context.session.execute(
        select(Visit.caregiver_uid, func.count())
        .where(build_uid_filter(Visit.caregiver_uid, worked_times), build_open_visit_filter(week))
        .group_by(Visit.caregiver_uid)
    )
    open_visit_counts = dict(open_visit_rows.all())
    timesheets = []
    for caregiver in caregivers:
        uid = caregiver.caregiver_uid
        totals = worked_times[uid].compute_totals(week)
        timesheets.append(
            TimesheetResponse(
                **dict(caregiver),
                **totals._asdict(),
                week_start_date=week.first_date,
                unconfirmed_travel_count=len(worked_times[uid].unconfirmed_gaps),
                open_visit_count=open_visit_counts.get(uid, 0),
                change_since_export=exported_totals.compute_change(uid, totals),
            )
        )
    return timesheets


def _build_days(week: PayPeriod, worked_time: WorkedTime) -> list[TimesheetDay]:
    return [
        TimesheetDay(date=local_date, visit_minutes=visit_minutes, travel_minutes=travel_minutes)
        for local_date, visit_minutes, travel_minutes in zip(
            week.dates,
            count_daily_minutes(worked_time.visit_intervals, week),
            count_daily_minutes(worked_time.travel_intervals, week),
            strict=True,
        )
    ]
