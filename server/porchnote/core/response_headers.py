"""Headers that every HTTP response carries."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from porchnote.core.runtime import Clock


class ResponseHeadersMiddleware:
    """Keeps patient data out of HTTP caches, and sends `X-Server-Time` in epoch milliseconds.

    The app derives its clock offset from that header. It treats a response without it as one from a proxy
    or a captive portal.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.get_time = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [
                    *message.get("headers", ()),
                    (b"cache-control", b"no-store"),
                    (b"x-content-type-options", b"nosniff"),
                    (b"x-server-time", b"%d" % (self.get_time().timestamp() * 1000)),
                ]
            await send(message)

        await self.app(scope, receive, send_with_headers)
