"""Reads the caller's notifications and marks them read."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, null, select, update

from porchnote.audit.models import AuditAction
from porchnote.audit.service import record_audit_entry
from porchnote.auth.models import select_display_name
from porchnote.core.context import RequestContext
from porchnote.core.pagination import PageRequest, fetch_page
from porchnote.core.projection import build_json_object, select_fields
from porchnote.core.records import fetch_record_row
from porchnote.core.schemas import Page
from porchnote.notifications.models import MANAGER_NOTIFICATION_TYPES, Notification
from porchnote.notifications.schemas import MAX_UNREAD_COUNT, NotificationResponse, NotificationVisitResponse
from porchnote.notifications.service import publish_change
from porchnote.patients.access import build_patient_access_filter
from porchnote.visits.models import Visit, VisitStatus


async def list_notifications(context: RequestContext, page: PageRequest) -> Page[NotificationResponse]:
    return await fetch_page(
        context.session,
        _select_notifications(context),
        page,
        schema=NotificationResponse,
        sort_columns=(Notification.created_at, Notification.id),
        is_descending=True,
    )


async def get_notification(context: RequestContext, notification_id: UUID) -> NotificationResponse:
    statement = _select_notifications(context).where(Notification.id == notification_id)
    row = await fetch_record_row(context, statement, Notification, notification_id)
    return NotificationResponse.model_validate(row)


async def count_unread_notifications(context: RequestContext) -> int:
    unread_rows = (
        select(Notification.uid)
        .where(_build_inbox_filter(context), Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return (await context.session.execute(select(func.count()).select_from(unread_rows))).scalar_one()


async def mark_notification_read(context: RequestContext, notification_id: UUID) -> None:
    await _mark_matches_read(context, Notification.id == notification_id)


async def mark_notifications_read(context: RequestContext, created_until: datetime) -> None:
    await _mark_matches_read(context, Notification.created_at <= created_until)


async def _mark_matches_read(context: RequestContext, condition: ColumnElement[bool]) -> None:
    notifications = await context.session.scalars(
        update(Notification)
        .where(_build_inbox_filter(context), Notification.read_at.is_(None), condition)
        .values(read_at=context.now)
        .returning(Notification)
    )
    # One audit entry and one event represent all updated rows.
    if notification := notifications.first():
        record_audit_entry(context, AuditAction.NOTIFICATIONS_READ, notification)
        publish_change(context, notification, context.uid)


def _build_inbox_filter(context: RequestContext) -> ColumnElement[bool]:
    """Match the caller's notifications, except those of a manager role that the caller no longer has."""
    is_recipient = Notification.uid == context.uid
    if context.is_manager:
        return is_recipient
    return and_(is_recipient, Notification.type.not_in(MANAGER_NOTIFICATION_TYPES))


def _select_notifications(context: RequestContext) -> Select[*tuple[Any, ...]]:
    visit_document = build_json_object(
        NotificationVisitResponse,
        Visit,
        caregiver_name=select_display_name(Visit.caregiver_uid) if context.is_manager else null(),
        is_own_visit=and_(
            Visit.caregiver_uid == context.uid,
            Visit.status != VisitStatus.CANCELLED,
            build_patient_access_filter(context, Visit.patient_id),
        ),
    )
    visit = select(visit_document).where(Visit.id == Notification.subject_id).scalar_subquery()
    return select_fields(NotificationResponse, Notification, visit=visit).where(_build_inbox_filter(context))
