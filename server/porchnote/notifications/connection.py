"""The state of one registered WebSocket: who it belongs to, and what it has not been sent yet."""

import asyncio
from collections import deque
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from porchnote.core.context import Role
from porchnote.core.live_events import LiveEvent, NotificationSummary
from porchnote.notifications.schemas import LiveChange, LiveMessage

HEARTBEAT_INTERVAL_SECONDS = 25
MAX_PENDING_CHANGES = 500
MAX_PENDING_NOTIFICATIONS = 20


class CloseCode(IntEnum):
    REGISTRATION_INVALID = 4400
    UNAUTHENTICATED = 4401
    MEMBERSHIP_CHANGED = 4403
    TIMEOUT = 4408


class LiveConnection:
    """Adding an event never waits and uses bounded memory, so a slow client delays no other."""

    def __init__(self, *, uid: UUID, auth_session_id: UUID, org_id: UUID, role: Role) -> None:
        self.uid = uid
        self.auth_session_id = auth_session_id
        self.org_id = org_id
        self.role = role
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()
        self._is_recipient_by_record: dict[tuple[str, UUID], bool] = {}
        self._notifications: deque[NotificationSummary] = deque(maxlen=MAX_PENDING_NOTIFICATIONS)
        self._requires_resync = False
        self._has_content = asyncio.Event()

    def add_event(self, event: LiveEvent) -> None:
        record_key = (event.entity, event.entity_id)
        if len(self._is_recipient_by_record) >= MAX_PENDING_CHANGES:
            self.request_resync()
        elif not self._is_recipient_by_record.get(record_key):
            self._is_recipient_by_record[record_key] = self.uid in event.recipient_uids
        if event.notification:
            self._notifications.append(event.notification)
        self._has_content.set()

    def request_resync(self) -> None:
        """Tell the client that it may have missed events."""
        self._requires_resync = True
        self._has_content.set()

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)

    async def take_message(self) -> LiveMessage:
        """Wait for content and return all of it, or return a heartbeat."""
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await self._has_content.wait()
        message = LiveMessage(
            changes=[
                LiveChange(entity=entity, entity_id=entity_id, is_recipient=is_recipient)
                for (entity, entity_id), is_recipient in self._is_recipient_by_record.items()
            ],
            notifications=list(self._notifications),
            requires_resync=self._requires_resync,
        )
        self._is_recipient_by_record.clear()
        self._notifications.clear()
        self._requires_resync = False
        self._has_content.clear()
        return message
