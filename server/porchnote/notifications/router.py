from uuid import UUID

from fastapi import APIRouter

from porchnote.auth.dependencies import MemberContext
from porchnote.core.pagination import PageQuery
from porchnote.core.schemas import Page
from porchnote.notifications import inbox, websocket_router
from porchnote.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationResponse,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"])
router.include_router(websocket_router.router)


@router.get("/notifications")
async def list_notifications(page: PageQuery, context: MemberContext) -> Page[NotificationResponse]:
    return await inbox.list_notifications(context, page)


@router.get("/notifications/unread-count")
async def count_unread_notifications(context: MemberContext) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await inbox.count_unread_notifications(context))


@router.post("/notifications/read")
async def mark_notifications_read(
    body: MarkNotificationsReadRequest, context: MemberContext
) -> UnreadCountResponse:
    if not context.is_replay:
        await inbox.mark_notifications_read(context, body.created_until)
    return UnreadCountResponse(unread_count=await inbox.count_unread_notifications(context))


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(notification_id: UUID, context: MemberContext) -> NotificationResponse:
    if not context.is_replay:
        await inbox.mark_notification_read(context, notification_id)
    return await inbox.get_notification(context, notification_id)
