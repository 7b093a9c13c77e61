"""A WebSocket client for `/events`, and a server on a free loopback port for it to connect to."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

from porchnote.main import create_app

TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_app(settings, clock):
    """Run another instance of the application, and yield its `/events` URL."""
    app = create_app(settings, clock)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        async with app.router.lifespan_context(app):
            server_task = asyncio.create_task(server.serve([listener]))
            try:
                yield f"ws://127.0.0.1:{listener.getsockname()[1]}/events"
            finally:
                server.should_exit = True
                await server_task


class EventClient:
    def __init__(self, websocket):
        self.websocket = websocket

    @classmethod
    async def connect(cls, events_url):
        return cls(await connect(events_url, proxy=None))

    async def send_registration(self, access_token, org_id):
        await self.websocket.send(json.dumps({"accessToken": access_token, "orgId": org_id}))

    async def register_member(self, client):
        """Register as the user of the HTTP `client`, and return the server's first message."""
        await self.send_registration(client.create_access_token(), client.headers["X-Org-Id"])
        return await self.receive_message()

    async def receive_message(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.websocket.recv())

    async def receive_until(self, predicate):
        """Return the messages up to and including the first one for which `predicate` is true."""
        messages = [await self.receive_message()]
        while not predicate(messages[-1]):
            messages.append(await self.receive_message())
        return messages

    async def receive_changes_until(self, entity_id):
        """Return the changes of every message up to the first one that names `entity_id`."""
        messages = await self.receive_until(
            lambda message: any(change["entityId"] == entity_id for change in message["changes"])
        )
        return [change for message in messages for change in message["changes"]]

    async def wait_for_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.websocket.wait_closed()
        return self.websocket.close_code
