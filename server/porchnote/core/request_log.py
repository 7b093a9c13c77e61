"""Gives each HTTP request an id and one log line, also when its route raises."""

import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchnote.core.database import is_transient_database_error
from porchnote.core.error_handlers import build_error_response
from porchnote.core.logs import current_request_id

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Answers unhandled exceptions too: FastAPI's handler for them would bypass every response header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message.get("headers", ()), (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            # uvicorn logs a re-raised exception and closes the connection, which marks a stream incomplete.
            if status is not None:
                raise
            if not is_transient_database_error(error):
                response = build_error_response(
                    500, "internal_error", f"Unexpected error: request_id={request_id}"
                )
                await response(scope, receive, send_with_request_id)
                raise
            logger.warning("database_unavailable", error=type(error.__cause__ or error).__name__)
            response = build_error_response(503, "database_unavailable", "Database is unavailable or busy")
            await response(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                # The template, because the path and the query string are the caller's text.
                route=scope["route"].path if "route" in scope else None,
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client_ip=scope["client"][0] if scope.get("client") else None,
            )
