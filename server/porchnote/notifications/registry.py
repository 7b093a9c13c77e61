"""The WebSockets of one API process: routes events to them, and closes those that lost access."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import structlog
from sqlalchemy import Uuid, and_, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from porchnote.auth.models import AuthSession
from porchnote.core.context import Role
from porchnote.core.live_events import LiveEvent
from porchnote.core.runtime import Runtime
from porchnote.notifications.connection import CloseCode, LiveConnection
from porchnote.notifications.models import Notification
from porchnote.organisations.models import Membership, MembershipStatus

ACCESS_ENTITIES = (AuthSession.__name__, Membership.__name__)
ACCESS_CHECK_INTERVAL_SECONDS = 30
MIN_ACCESS_CHECK_INTERVAL_SECONDS = 0.5

logger = structlog.get_logger()

_SELECT_SESSION_ROLES = (
    select(AuthSession.id, Membership.org_id, Membership.role)
    .outerjoin(
        Membership, and_(Membership.uid == AuthSession.uid, Membership.status == MembershipStatus.ACTIVE)
    )
    .where(
        AuthSession.id == any_(bindparam("auth_session_ids", type_=ARRAY(Uuid))),
        AuthSession.revoked_at.is_(None),
    )
)

ConnectionIndex = dict[UUID, set[LiveConnection]]


class ConnectionRegistry:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._connections_by_uid: ConnectionIndex = {}
        self._manager_connections_by_org_id: ConnectionIndex = {}
        self._is_access_check_due = asyncio.Event()

    @contextmanager
    def register_connection(self, connection: LiveConnection) -> Iterator[None]:
        index_entries = [(self._connections_by_uid, connection.uid)]
        if connection.role is not Role.CAREGIVER:
            index_entries.append((self._manager_connections_by_org_id, connection.org_id))
        for index, key in index_entries:
            index.setdefault(key, set()).add(connection)
        try:
            yield
        finally:
            for index, key in index_entries:
                index[key].remove(connection)
                if not index[key]:
                    del index[key]

    def dispatch_event(self, event: LiveEvent) -> None:
        if event.entity in ACCESS_ENTITIES:
            self._is_access_check_due.set()
        connections = {
            connection
            for uid in event.recipient_uids
            for connection in self._connections_by_uid.get(uid, ())
            if event.org_id in (None, connection.org_id)
        }
        if event.org_id and event.entity != Notification.__name__:
            connections.update(self._manager_connections_by_org_id.get(event.org_id, ()))
        for connection in connections:
            connection.add_event(event)

    def recover_lost_events(self) -> None:
        self._is_access_check_due.set()
        for connection in self._list_connections():
            connection.request_resync()

    async def monitor_access(self, interval_seconds: float = ACCESS_CHECK_INTERVAL_SECONDS) -> None:
        """Check access after each session or membership event, and periodically in case one was lost."""
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(interval_seconds):
                    await self._is_access_check_due.wait()
            self._is_access_check_due.clear()
            try:
                await self._close_revoked_connections()
            except Exception as error:
                logger.warning("live_access_check_failed", error=type(error).__name__)
            await asyncio.sleep(MIN_ACCESS_CHECK_INTERVAL_SECONDS)

    async def _close_revoked_connections(self) -> None:
        connections = self._list_connections()
        if not connections:
            return
        parameters = {"auth_session_ids": [connection.auth_session_id for connection in connections]}
        async with self._runtime.create_session() as session:
            rows = (await session.execute(_SELECT_SESSION_ROLES, parameters)).all()
        active_session_ids = {row.id for row in rows}
        roles = {(row.id, row.org_id): row.role for row in rows}
        for connection in connections:
            if connection.auth_session_id not in active_session_ids:
                connection.request_close(CloseCode.UNAUTHENTICATED)
            elif roles.get((connection.auth_session_id, connection.org_id)) is not connection.role:
                connection.request_close(CloseCode.MEMBERSHIP_CHANGED)

    def _list_connections(self) -> list[LiveConnection]:
        return [connection for group in self._connections_by_uid.values() for connection in group]
