"""Creates notifications and live events in the caller's transaction."""

from uuid import UUID, uuid4

from sqlalchemy import select

from porchnote.core.context import Role, TenantContext
from porchnote.core.live_events import LiveEvent, NotificationSummary
from porchnote.core.models import TenantModel
from porchnote.notifications.models import Notification, NotificationType
from porchnote.organisations.models import Membership, MembershipStatus, Organisation


def publish_change(
    context: TenantContext, record: TenantModel | Organisation | Membership, *recipient_uids: UUID
) -> None:
    """After the commit, tell the managers' apps and those of `recipient_uids` that `record` changed."""
    context.live_events.append(
        LiveEvent(
            org_id=context.org_id,
            entity=type(record).__name__,
            entity_id=record.id,
            recipient_uids=list(recipient_uids),
        )
    )


def create_notification(
    context: TenantContext, uid: UUID, notification_type: NotificationType, subject_id: UUID
) -> None:
    notification = Notification(
        org_id=context.org_id,
        id=uuid4(),
        uid=uid,
        type=notification_type,
        subject_id=subject_id,
        created_at=context.now,
    )
    context.session.add(notification)
    context.live_events.append(
        LiveEvent(
            org_id=context.org_id,
            entity=Notification.__name__,
            entity_id=notification.id,
            recipient_uids=[uid],
            notification=NotificationSummary.model_validate(notification),
        )
    )


async def notify_managers(
    context: TenantContext, notification_type: NotificationType, subject_id: UUID
) -> None:
    """Alert every active manager and admin, except the one who caused the change."""
    manager_uids = await context.session.scalars(
        select(Membership.uid).where(
            Membership.org_id == context.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role != Role.CAREGIVER,
            Membership.uid != context.uid,
        )
    )
    for uid in filter(None, manager_uids):
        create_notification(context, uid, notification_type, subject_id)
