"""The members who can be assigned a visit, with their other bookings and their hours."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Integer, and_, case, cast, extract, func, select

from porchnote.auth.models import User
from porchnote.core.context import TenantContext
from porchnote.core.local_time import get_day_start, get_local_date
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import get_record
from porchnote.core.schemas import Page
from porchnote.core.text_search import build_search_filter, fold_text
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.workweek import get_workweek_start_date
from porchnote.scheduling.queries import build_booking_filter
from porchnote.scheduling.schemas import CaregiverAvailabilityResponse, CaregiverSearchRequest
from porchnote.scheduling.validation import validate_visit_period
from porchnote.visits.models import Visit


async def search_caregivers(
    context: TenantContext, body: CaregiverSearchRequest, page: PageRequest
) -> Page[CaregiverAvailabilityResponse]:
    validate_visit_period(body.scheduled_start, body.scheduled_end, end_field="scheduledEnd")
    if body.excluded_visit_id:
        await get_record(context, Visit, body.excluded_visit_id)
    organisation = await context.session.get_one(Organisation, context.org_id)
    first_date = get_workweek_start_date(
        get_local_date(body.scheduled_start, context.time_zone), organisation.workweek_start_weekday
    )
    week_start = get_day_start(first_date, context.time_zone)
    week_end = get_day_start(first_date + timedelta(weeks=1), context.time_zone)

    is_other_visit = and_(Visit.caregiver_uid == User.uid, Visit.id != body.excluded_visit_id)
    is_overlapping = and_(is_other_visit, build_booking_filter(body.scheduled_start, body.scheduled_end))
    workweek_minutes = (
        select(_sum_minutes(week_start, week_end))
        .where(is_other_visit, build_booking_filter(week_start, week_end))
        .scalar_subquery()
    )
    added_minutes = (min(body.scheduled_end, week_end) - body.scheduled_start) // timedelta(minutes=1)
    statement = (
        select_fields(
            CaregiverAvailabilityResponse,
            User,
            role=Membership.role,
            booked_start=select(func.min(Visit.scheduled_start)).where(is_overlapping).scalar_subquery(),
            booked_end=select(func.max(Visit.scheduled_end)).where(is_overlapping).scalar_subquery(),
            workweek_minutes=workweek_minutes,
            causes_overtime=workweek_minutes + added_minutes > organisation.overtime_threshold_hours * 60,
        )
        .join(Membership, Membership.uid == User.uid)
        .where(Membership.org_id == context.org_id, Membership.status == MembershipStatus.ACTIVE)
        .where(build_search_filter(fold_text(User.display_name), body.query))
    )
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=CaregiverAvailabilityResponse,
        sort_columns=(fold_text(User.display_name), User.uid),
        is_global_table=True,
    )


def _sum_minutes(period_start: datetime, period_end: datetime) -> ColumnElement[int]:
    """Sum the minutes inside the period: clock times for a finished visit, scheduled times for any other."""
    is_finished = and_(Visit.actual_start.is_not(None), Visit.actual_end.is_not(None))
    start = func.greatest(case((is_finished, Visit.actual_start), else_=Visit.scheduled_start), period_start)
    end = func.least(case((is_finished, Visit.actual_end), else_=Visit.scheduled_end), period_end)
    seconds = func.greatest(extract("epoch", end - start), 0)
    return cast(func.coalesce(func.sum(seconds), 0) / 60, Integer)
