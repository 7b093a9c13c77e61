"""Cancels or reassigns one person's scheduled visits over a range of dates."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, false, func, or_, select
from sqlalchemy.orm import aliased

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.core.context import TenantContext
from porchnote.core.errors import RuleError
from porchnote.core.local_time import get_day_end, get_day_start, get_local_date
from porchnote.core.records import apply_changes, get_record
from porchnote.organisations.members import get_membership_status, require_active_member
from porchnote.patients.models import Patient
from porchnote.scheduling.changes import ScheduleChange
from porchnote.scheduling.generation import extend_series, list_ungenerated_dates
from porchnote.scheduling.queries import build_booking_filter
from porchnote.scheduling.recurrence import ONE_DAY
from porchnote.scheduling.schemas import (
    BulkCancelRequest,
    BulkPreviewRequest,
    BulkPreviewResponse,
    BulkReassignRequest,
    VisitSelection,
)
from porchnote.scheduling.series import end_series
from porchnote.scheduling.validation import validate_date_offset, validate_date_order
from porchnote.visits.models import Visit, VisitSeries, VisitStatus
from porchnote.visits.service import lock_visits

PATIENT_DISCHARGED_REASON = "Patient discharged"

_BookedVisit = aliased(Visit)


async def preview_bulk_change(context: TenantContext, body: BulkPreviewRequest) -> BulkPreviewResponse:
    await _validate_selection(context, body)
    is_affected = and_(Visit.status == VisitStatus.SCHEDULED, Visit.caregiver_uid != body.new_caregiver_uid)
    has_overlap: ColumnElement[bool] = false()
    if body.new_caregiver_uid:
        await get_membership_status(context, body.new_caregiver_uid)
        has_overlap = exists().where(
            _BookedVisit.caregiver_uid == body.new_caregiver_uid,
            build_booking_filter(Visit.scheduled_start, Visit.scheduled_end, _BookedVisit),
        )
    counts = await context.session.execute(
        select(
            func.count().filter(is_affected),
            func.count().filter(Visit.status == VisitStatus.IN_PROGRESS),
            func.count().filter(is_affected, has_overlap),
        ).where(_build_visit_filter(context, body))
    )
    visit_count, in_progress_count, overlap_count = counts.one()

    selected_series = await context.session.scalars(_select_series(body))
    affected_series = [series for series in selected_series if series.caregiver_uid != body.new_caregiver_uid]
    ungenerated_count = sum(
        local_date >= body.start_date
        for series in affected_series
        for local_date in list_ungenerated_dates(context, series, _get_last_generated_date(body))
    )
    return BulkPreviewResponse(
        visit_count=visit_count + ungenerated_count,
        series_count=0 if body.end_date else len(affected_series),
        in_progress_count=in_progress_count,
        overlap_count=overlap_count,
    )


async def cancel_visits(context: TenantContext, body: BulkCancelRequest) -> None:
    selected_series, visits = await _lock_selection(context, body)
    schedule_change = ScheduleChange(context)
    if body.end_date:
        for visit in visits:
            await schedule_change.cancel_visit(visit, body.reason)
        return

    for series in selected_series:
        end_series(context, series, body.start_date - ONE_DAY)
    ended_series_ids = {series.id for series in selected_series}
    for visit in visits:
        if visit.series_id in ended_series_ids:
            await schedule_change.drop_occurrence(visit, body.reason)
        else:
            await schedule_change.cancel_visit(visit, body.reason)


async def reassign_visits(context: TenantContext, body: BulkReassignRequest) -> None:
    await require_active_member(context, body.new_caregiver_uid, field="newCaregiverUid")
    selected_series, visits = await _lock_selection(context, body)
    changes = {"caregiver_uid": body.new_caregiver_uid}
    schedule_change = ScheduleChange(context)
    for visit in visits:
        await schedule_change.edit_visit(visit, changes)
    if body.end_date is None:
        for series in selected_series:
            if changed_fields := apply_changes(series, changes):
                record_audit_entry(context, AuditAction.VISIT_SERIES_UPDATED, series, changed_fields)


async def cancel_discharged_patient_visits(context: TenantContext, patient_id: UUID) -> None:
    """End the series of the locked patient and cancel the upcoming visits."""
    today = get_local_date(context.now, context.time_zone)
    for series in await _lock_series(context, VisitSelection(patient_id=patient_id, start_date=today)):
        end_series(context, series, today - ONE_DAY)
    visits = await lock_visits(
        context,
        Visit.patient_id == patient_id,
        Visit.status == VisitStatus.SCHEDULED,
        build_booking_filter(context.now, None),
    )
    schedule_change = ScheduleChange(context)
    for visit in visits:
        await schedule_change.drop_occurrence(visit, PATIENT_DISCHARGED_REASON)


async def _validate_selection(context: TenantContext, selection: VisitSelection) -> None:
    if (selection.caregiver_uid is None) == (selection.patient_id is None):
        raise RuleError("selection_invalid", "Exactly one of caregiverUid and patientId is required")
    if selection.patient_id:
        await get_record(context, Patient, selection.patient_id)
    if selection.caregiver_uid:
        await get_membership_status(context, selection.caregiver_uid)
    validate_date_order(selection.start_date, selection.end_date)
    validate_date_offset(context, selection.start_date, field="startDate")
    if selection.end_date:
        validate_date_offset(context, selection.end_date, field="endDate")


async def _lock_selection(
    context: TenantContext, selection: VisitSelection
) -> tuple[Sequence[VisitSeries], Sequence[Visit]]:
    await _validate_selection(context, selection)
    selected_series = await _lock_series(context, selection)
    for series in selected_series:
        extend_series(context, series, _get_last_generated_date(selection))
    visits = await lock_visits(
        context, _build_visit_filter(context, selection), Visit.status == VisitStatus.SCHEDULED
    )
    return selected_series, visits


def _get_last_generated_date(selection: VisitSelection) -> date:
    """Return the date through which series need visits, so that a change beyond the horizon is exact."""
    return selection.end_date or selection.start_date - ONE_DAY


async def _lock_series(context: TenantContext, selection: VisitSelection) -> Sequence[VisitSeries]:
    return (await context.session.scalars(_select_series(selection).with_for_update(key_share=True))).all()


def _select_series(selection: VisitSelection) -> Select[VisitSeries]:
    return (
        select(VisitSeries)
        .where(
            _build_person_filter(VisitSeries, selection),
            or_(VisitSeries.end_date.is_(None), VisitSeries.end_date >= selection.start_date),
        )
        .order_by(VisitSeries.id)
    )


def _build_visit_filter(context: TenantContext, selection: VisitSelection) -> ColumnElement[bool]:
    conditions = [
        _build_person_filter(Visit, selection),
        Visit.scheduled_start >= get_day_start(selection.start_date, context.time_zone),
    ]
    if selection.end_date:
        conditions.append(Visit.scheduled_start < get_day_end(selection.end_date, context.time_zone))
    return and_(*conditions)


def _build_person_filter(model: type[Visit | VisitSeries], selection: VisitSelection) -> ColumnElement[bool]:
    if selection.patient_id:
        return model.patient_id == selection.patient_id
    return model.caregiver_uid == selection.caregiver_uid
