"""`WS /events`. The protocol is described in docs/alerts.md."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from porchnote.auth.access import require_active_membership
from porchnote.auth.dependencies import get_runtime
from porchnote.auth.tokens import TokenType, decode_token
from porchnote.core.errors import ForbiddenError, UnauthenticatedError
from porchnote.core.live_events import LiveEventSubscriber
from porchnote.notifications.connection import CloseCode, LiveConnection
from porchnote.notifications.registry import ConnectionRegistry
from porchnote.notifications.schemas import LiveRegistration

REGISTRATION_TIMEOUT_SECONDS = 5
SEND_TIMEOUT_SECONDS = 10
# Limits how often a busy organisation makes each open dashboard refetch.
MIN_SEND_INTERVAL_SECONDS = 0.5


@asynccontextmanager
async def run_connection_registry(app: FastAPI) -> AsyncIterator[None]:
    registry = app.state.connection_registry = ConnectionRegistry(app.state.runtime)
    subscriber = LiveEventSubscriber(
        app.state.runtime.settings.redis_url,
        on_event=registry.dispatch_event,
        on_subscribe=registry.recover_lost_events,
    )
    tasks = [asyncio.create_task(subscriber.receive_events()), asyncio.create_task(registry.monitor_access())]
    try:
        yield
    finally:
        await _cancel_tasks(tasks)


router = APIRouter(lifespan=run_connection_registry)


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect, TimeoutError):
        await websocket.accept()
        close_code = await _serve_client(websocket)
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await websocket.close(close_code)


async def _serve_client(websocket: WebSocket) -> CloseCode:
    """Return the reason to close `websocket`, or raise `WebSocketDisconnect` if the client closed it."""
    registry: ConnectionRegistry = websocket.app.state.connection_registry
    try:
        async with asyncio.timeout(REGISTRATION_TIMEOUT_SECONDS):
            registration = LiveRegistration.model_validate_json(await _receive_text(websocket))
        connection = await _authorise_registration(websocket, registration)
        with registry.register_connection(connection):
            connection.request_resync()
            return await _stream_messages(websocket, connection)
    except ValidationError:
        return CloseCode.REGISTRATION_INVALID
    except UnauthenticatedError:
        return CloseCode.UNAUTHENTICATED
    except ForbiddenError:
        return CloseCode.MEMBERSHIP_CHANGED
    except TimeoutError:
        return CloseCode.TIMEOUT


async def _authorise_registration(websocket: WebSocket, registration: LiveRegistration) -> LiveConnection:
    runtime = get_runtime(websocket)
    claims = decode_token(registration.access_token, TokenType.ACCESS, runtime.settings, runtime.get_time())
    async with runtime.create_session() as session:
        access = await require_active_membership(session, claims, registration.org_id)
    return LiveConnection(
        uid=claims.uid, auth_session_id=claims.auth_session_id, org_id=access.org_id, role=access.role
    )


async def _stream_messages(websocket: WebSocket, connection: LiveConnection) -> CloseCode:
    tasks = [
        asyncio.create_task(_send_messages(websocket, connection)),
        asyncio.create_task(_reject_next_message(websocket)),
    ]
    try:
        finished, _ = await asyncio.wait([*tasks, connection.close_code], return_when=asyncio.FIRST_COMPLETED)
    finally:
        await _cancel_tasks(tasks)
    # Reading every result raises a disconnect that coincides with a close code.
    close_codes = [future.result() for future in finished]
    return close_codes[0]


async def _send_messages(websocket: WebSocket, connection: LiveConnection) -> CloseCode:
    with suppress(TimeoutError):
        while True:
            message = await connection.take_message()
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(message.model_dump_json())
            await asyncio.sleep(MIN_SEND_INTERVAL_SECONDS)
    return CloseCode.TIMEOUT


async def _reject_next_message(websocket: WebSocket) -> CloseCode:
    await _receive_text(websocket)
    return CloseCode.REGISTRATION_INVALID


async def _receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, for which `WebSocket.receive_text` would raise `KeyError`."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _cancel_tasks(tasks: list[asyncio.Task[Any]]) -> None:
    for task in tasks:
        task.cancel()
    await asyncio.gather(*tasks, return_exceptions=True)
