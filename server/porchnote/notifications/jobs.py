"""Alerts managers about late visits, and mails the notifications that stay unread."""

from datetime import timedelta

from sqlalchemy import and_, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from porchnote.auth.models import User
from porchnote.core.context import Role, TenantContext
from porchnote.core.outbox import queue_mail
from porchnote.dashboard.filters import build_late_visit_filter
from porchnote.notifications.mail import UNREAD_ALERTS_MAIL
from porchnote.notifications.models import (
    MANAGER_NOTIFICATION_TYPES,
    LateVisitAlert,
    Notification,
    NotificationType,
)
from porchnote.notifications.service import notify_managers
from porchnote.organisations.models import Membership, MembershipStatus, Organisation
from porchnote.organisations.tenant_jobs import create_tenant_job
from porchnote.visits.models import Visit

UNREAD_MAIL_DELAY = timedelta(minutes=5)
MAX_LATE_ALERTS_PER_RUN = 200


async def notify_late_visits(context: TenantContext) -> None:
    is_alerted = exists().where(
        LateVisitAlert.visit_id == Visit.id, LateVisitAlert.scheduled_start == Visit.scheduled_start
    )
    late_visits = (
        select(Visit.org_id, func.gen_random_uuid(), Visit.id, Visit.scheduled_start)
        .where(build_late_visit_filter(context.now), ~is_alerted)
        .order_by(Visit.scheduled_start, Visit.id)
        .limit(MAX_LATE_ALERTS_PER_RUN)
    )
    # The unique constraint returns each visit to only one of two concurrent runs.
    visit_ids = await context.session.scalars(
        insert(LateVisitAlert)
        .from_select(["org_id", "id", "visit_id", "scheduled_start"], late_visits)
        .on_conflict_do_nothing()
        .returning(LateVisitAlert.visit_id)
    )
    for visit_id in visit_ids:
        await notify_managers(context, NotificationType.VISIT_LATE, visit_id)


async def mail_unread_notifications(context: TenantContext) -> None:
    # A concurrent run waits for the row locks of this UPDATE, and then matches none of these rows.
    due_notifications = (
        update(Notification)
        .where(
            Notification.read_at.is_(None),
            Notification.emailed_at.is_(None),
            Notification.created_at <= context.now - UNREAD_MAIL_DELAY,
        )
        .values(emailed_at=context.now)
        .returning(Notification.uid, Notification.type)
        .cte()
    )
    recipients = await context.session.execute(
        select(User.email, User.language, Organisation.name, func.count())
        .join_from(due_notifications, User, User.uid == due_notifications.c.uid)
        .join(Membership, and_(Membership.uid == User.uid, Membership.org_id == context.org_id))
        .join(Organisation, Organisation.id == Membership.org_id)
        .where(
            User.is_alert_email_enabled,
            Membership.status == MembershipStatus.ACTIVE,
            or_(
                Membership.role != Role.CAREGIVER, due_notifications.c.type.not_in(MANAGER_NOTIFICATION_TYPES)
            ),
        )
        .group_by(User.uid, Organisation.id)
    )
    for email, language, organisation_name, alert_count in recipients:
        template = UNREAD_ALERTS_MAIL[language]
        queue_mail(context, email, template, organisation_name=organisation_name, alert_count=alert_count)


JOBS = (
    create_tenant_job(notify_late_visits, timedelta(seconds=30)),
    create_tenant_job(mail_unread_notifications, timedelta(minutes=1)),
)
