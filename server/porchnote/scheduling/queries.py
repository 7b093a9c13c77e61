"""Lists of visits, and of the visits that need a manager's decision."""

from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, false, or_, true

from porchnote.auth.models import User
from porchnote.core.context import RequestContext, TenantContext
from porchnote.core.limits import MAX_VISIT_DURATION
from porchnote.core.local_time import get_local_date
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import select_fields
from porchnote.core.records import get_record
from porchnote.core.schemas import Page
from porchnote.organisations.members import get_membership_status
from porchnote.organisations.models import Membership, MembershipStatus
from porchnote.patients.access import build_patient_access_filter, get_readable_patient
from porchnote.patients.models import Patient
from porchnote.scheduling.recurrence import (
    GENERATION_HORIZON,
    clamp_date,
    compute_occurrence_period,
    list_occurrence_dates,
)
from porchnote.scheduling.schemas import InactiveAssigneeResponse, OverlapSearchRequest, VisitFilter
from porchnote.visits.documents import SELECT_VISIT_SUMMARIES
from porchnote.visits.models import Visit, VisitSeries, VisitStatus
from porchnote.visits.schemas import VisitSummaryResponse

PeriodBound = datetime | SQLColumnExpression[datetime] | None


def build_period_filter(
    start: PeriodBound, end: PeriodBound, model: type[Visit] = Visit
) -> ColumnElement[bool]:
    """Return a condition for the visits that overlap the period. None leaves that side unbounded."""
    conditions: list[ColumnElement[bool]] = []
    if start is not None:
        # The bound on scheduled_start is implied by the other, and limits the index scan.
        conditions += [
            model.scheduled_end > start,
            model.scheduled_start > start - MAX_VISIT_DURATION,
        ]
    if end is not None:
        conditions.append(model.scheduled_start < end)
    return and_(true(), *conditions)


def build_booking_filter(
    start: PeriodBound, end: PeriodBound, model: type[Visit] = Visit
) -> ColumnElement[bool]:
    """Return a condition for the visits that occupy their caregiver during the period."""
    return and_(
        build_period_filter(start, end, model),
        model.status.not_in([VisitStatus.CANCELLED, VisitStatus.MISSED]),
    )


async def list_visits(
    context: RequestContext, filters: VisitFilter, page: PageRequest
) -> Page[VisitSummaryResponse]:
    statement = SELECT_VISIT_SUMMARIES.where(build_period_filter(filters.period_start, filters.period_end))
    if filters.caregiver_uid:
        await get_membership_status(context, filters.caregiver_uid)
        statement = statement.where(Visit.caregiver_uid == filters.caregiver_uid)
    if filters.patient_id:
        await get_readable_patient(context, filters.patient_id)
        statement = statement.where(Visit.patient_id == filters.patient_id)
    elif not context.is_manager:
        # IS TRUE prevents a join, for which PostgreSQL would sort the caregiver's whole history.
        is_readable = build_patient_access_filter(context, Visit.patient_id).is_(True)
        statement = statement.where(Visit.caregiver_uid == context.uid, is_readable)
    if filters.statuses:
        statement = statement.where(Visit.status.in_(filters.statuses))
    visits = await fetch_page(
        context.session,
        statement,
        page,
        schema=VisitSummaryResponse,
        sort_columns=(Visit.scheduled_start, Visit.id),
        is_descending=filters.order == "newest_first",
    )
    for visit in visits.items:
        if not context.is_manager and visit.caregiver_uid != context.uid:
            visit.evv_exceptions = []
    return visits


async def search_overlapping_visits(
    context: TenantContext, body: OverlapSearchRequest, page: PageRequest
) -> Page[VisitSummaryResponse]:
    """Return the caregiver's and the patient's visits that overlap an occurrence within the horizon."""
    await get_membership_status(context, body.caregiver_uid)
    await get_record(context, Patient, body.patient_id)
    if body.excluded_visit_id:
        await get_record(context, Visit, body.excluded_visit_id)
    if body.excluded_series_id:
        await get_record(context, VisitSeries, body.excluded_series_id)

    last_date = clamp_date(body.start_date + GENERATION_HORIZON, body.end_date)
    periods = [
        compute_occurrence_period(local_date, body.start_time, body.end_time, context.time_zone)
        for local_date in list_occurrence_dates(body.weekdays, body.start_date, last_date)
    ]
    if not periods:
        return Page(items=[], next_cursor=None)

    statement = SELECT_VISIT_SUMMARIES.where(
        or_(Visit.caregiver_uid == body.caregiver_uid, Visit.patient_id == body.patient_id),
        build_booking_filter(periods[0][0], periods[-1][1]),
        or_(false(), *(build_period_filter(start, end) for start, end in periods)),
        Visit.id != body.excluded_visit_id,
    )
    if body.excluded_series_id:
        statement = statement.where(Visit.series_id.is_distinct_from(body.excluded_series_id))
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=VisitSummaryResponse,
        sort_columns=(Visit.scheduled_start, Visit.id),
    )


async def list_inactive_assignees(
    context: TenantContext, page: PageRequest
) -> Page[InactiveAssigneeResponse]:
    """Return the deactivated members who still have an upcoming visit or a series that has not ended."""
    has_upcoming_visit = exists().where(
        Visit.caregiver_uid == User.uid,
        Visit.status == VisitStatus.SCHEDULED,
        build_period_filter(context.now, None),
    )
    today = get_local_date(context.now, context.time_zone)
    has_unfinished_series = exists().where(
        VisitSeries.caregiver_uid == User.uid,
        or_(
            VisitSeries.end_date.is_(None),
            and_(VisitSeries.end_date >= today, VisitSeries.end_date > VisitSeries.generated_through),
        ),
    )
    statement = (
        select_fields(InactiveAssigneeResponse, User)
        .join(Membership, Membership.uid == User.uid)
        .where(
            Membership.org_id == context.org_id,
            Membership.status == MembershipStatus.DEACTIVATED,
            or_(has_upcoming_visit, has_unfinished_series),
        )
    )
    return await fetch_page(
        context.session,
        statement,
        page,
        schema=InactiveAssigneeResponse,
        sort_columns=(User.display_name, User.uid),
        is_global_table=True,
    )
