"""Refuses an oversize request body before it is held in memory."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchnote.core.limits import MAX_JSON_BYTES, MAX_PHOTO_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_photo_upload = scope["method"] == "PUT" and "/photos/" in scope["path"]
        limit_bytes = MAX_PHOTO_BYTES if is_photo_upload else MAX_JSON_BYTES
        allowed_bytes = limit_bytes + MULTIPART_OVERHEAD_BYTES if is_photo_upload else limit_bytes
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            # FastAPI turns any other exception type from `receive` into a 400.
            if byte_count > allowed_bytes:
                raise HTTPException(413, f"Request body exceeds limit_bytes={limit_bytes}")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
