"""Creates a weekly series, and edits or cancels it from one of its visits onwards."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.errors import FieldError, RuleError
from porchnote.core.local_time import get_local_date
from porchnote.core.records import apply_changes, get_record, lock_record
from porchnote.notifications.service import publish_change
from porchnote.organisations.members import require_active_member
from porchnote.scheduling.changes import ScheduleChange
from porchnote.scheduling.generation import add_series_visits, get_horizon_date
from porchnote.scheduling.recurrence import (
    ONE_DAY,
    clamp_date,
    compute_occurrence_period,
    list_occurrence_dates,
)
from porchnote.scheduling.schemas import (
    AssignmentChanges,
    CancelVisitRequest,
    CreateVisitSeriesRequest,
    UpdateFollowingVisitsRequest,
    VisitSeriesResponse,
)
from porchnote.scheduling.validation import (
    lock_active_patient,
    require_visit_version,
    validate_assignment,
    validate_assignment_changes,
    validate_date_offset,
    validate_date_order,
)
from porchnote.visits.models import NOT_STARTED_STATUSES, Visit, VisitSeries, VisitStatus
from porchnote.visits.service import lock_visit, lock_visits
from porchnote.visits.transitions import require_visit_status

SERIES_CHANGED_REASON = "Removed from the weekly schedule"


@dataclass(frozen=True)
class FollowingVisits:
    """A locked series, and its visits from the occurrence `first_date` of `selected_visit` onwards."""

    series: VisitSeries
    selected_visit: Visit
    first_date: date
    visits_by_date: dict[date, Visit]

    def list_editable_visits(self) -> list[tuple[date, Visit]]:
        return [
            (series_date, visit)
            for series_date, visit in self.visits_by_date.items()
            if visit is self.selected_visit or visit.status is VisitStatus.SCHEDULED
        ]


async def create_series(context: TenantContext, series_id: UUID, body: CreateVisitSeriesRequest) -> None:
    await validate_assignment(context, body)
    validate_date_offset(context, body.start_date, field="startDate")
    validate_date_order(body.start_date, body.end_date)
    last_date = clamp_date(get_horizon_date(context, body.start_date), body.end_date)
    dates = list_occurrence_dates(body.weekdays, body.start_date, last_date)
    if not dates:
        raise FieldError("endDate", "series_empty", "No date from startDate to endDate is on one of weekdays")

    series = VisitSeries(
        org_id=context.org_id,
        id=series_id,
        generated_through=last_date,
        created_at=context.now,
        **body.model_dump(by_alias=False),
    )
    context.session.add(series)
    await context.session.flush()
    record_audit_entry(context, AuditAction.VISIT_SERIES_CREATED, series)
    ScheduleChange(context).announce_visits(add_series_visits(context, series, dates))


async def get_series(context: TenantContext, series_id: UUID) -> VisitSeriesResponse:
    return VisitSeriesResponse.model_validate(await get_record(context, VisitSeries, series_id))


async def update_following_visits(
    context: TenantContext, visit_id: UUID, body: UpdateFollowingVisitsRequest
) -> None:
    """Edit the visits in place, so that the ids that a phone holds offline stay valid."""
    await lock_active_patient(context, (await get_record(context, Visit, visit_id)).patient_id)
    following = await _lock_following_visits(context, visit_id, body.version)
    series = following.series
    changes = body.model_dump(by_alias=False, exclude_unset=True, exclude={"version"})
    await validate_assignment_changes(context, series, changes)
    await validate_assignment_changes(context, following.selected_visit, changes)
    validate_date_order(following.first_date, body.end_date)
    record_audit_entry(context, AuditAction.VISIT_SERIES_UPDATED, series, apply_changes(series, changes))
    publish_change(context, following.selected_visit)

    schedule_change = ScheduleChange(context)
    has_new_weekdays = "weekdays" in changes
    for series_date, visit in following.list_editable_visits():
        is_weekday_removed = has_new_weekdays and series_date.isoweekday() not in series.weekdays
        if is_weekday_removed or series_date > (body.end_date or date.max):
            await schedule_change.drop_occurrence(visit, SERIES_CHANGED_REASON)
        else:
            await schedule_change.edit_visit(visit, _build_visit_changes(context, series, visit, changes))
    first_new_date = following.first_date if has_new_weekdays else series.generated_through + ONE_DAY
    schedule_change.announce_visits(await _add_missing_visits(context, following, first_new_date))


async def cancel_following_visits(context: TenantContext, visit_id: UUID, body: CancelVisitRequest) -> None:
    following = await _lock_following_visits(context, visit_id, body.version)
    end_series(context, following.series, following.first_date - ONE_DAY)
    schedule_change = ScheduleChange(context)
    for _, visit in following.list_editable_visits():
        await schedule_change.drop_occurrence(visit, body.reason)


def end_series(context: TenantContext, series: VisitSeries, last_date: date) -> None:
    series.end_date = clamp_date(last_date, series.end_date)
    series.generated_through = min(series.generated_through, series.end_date)
    record_audit_entry(context, AuditAction.VISIT_SERIES_ENDED, series)


async def _lock_following_visits(
    context: TenantContext, visit_id: UUID, version: int | None
) -> FollowingVisits:
    series_id = (await get_record(context, Visit, visit_id)).series_id
    series = await lock_record(context, VisitSeries, series_id) if series_id else None
    visit = await lock_visit(context, visit_id)
    require_visit_version(visit, version)
    require_visit_status(visit, *NOT_STARTED_STATUSES)
    if series is None or visit.series_date is None:
        raise RuleError("visit_not_recurring", f"Visit belongs to no series: id={visit_id}")
    visits = await lock_visits(context, Visit.series_id == series.id, Visit.series_date >= visit.series_date)
    visits_by_date = {other.series_date: other for other in visits if other.series_date}
    return FollowingVisits(series, visit, visit.series_date, visits_by_date)


def _build_visit_changes(
    context: TenantContext, series: VisitSeries, visit: Visit, series_changes: dict[str, Any]
) -> dict[str, Any]:
    changes = {
        name: value for name, value in series_changes.items() if name in AssignmentChanges.model_fields
    }
    if "start_time" in series_changes or "end_time" in series_changes:
        # A visit that was moved to another day stays on that day.
        local_date = get_local_date(visit.scheduled_start, context.time_zone)
        changes["scheduled_start"], changes["scheduled_end"] = compute_occurrence_period(
            local_date, series.start_time, series.end_time, context.time_zone
        )
    return changes


async def _add_missing_visits(
    context: TenantContext, following: FollowingVisits, first_date: date
) -> Sequence[Visit]:
    """Create a visit for each occurrence from `first_date`, but not before today, that has none."""
    series = following.series
    # The job assumes that no date after `generated_through` is filled, not even by a cancelled visit.
    last_date = max(
        series.generated_through, get_horizon_date(context, series.start_date), *following.visits_by_date
    )
    series.generated_through = clamp_date(last_date, series.end_date)
    earliest_date = max(first_date, following.first_date, get_local_date(context.now, context.time_zone))
    dates = list_occurrence_dates(series.weekdays, earliest_date, series.generated_through)
    missing_dates = [local_date for local_date in dates if local_date not in following.visits_by_date]
    if missing_dates:
        await require_active_member(context, series.caregiver_uid, field="caregiverUid")
    return add_series_visits(context, series, missing_dates)
