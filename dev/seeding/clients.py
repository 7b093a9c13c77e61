"""Calls the real API in this process, at a time that the seed sets."""

import json
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

import httpx
from fastapi import FastAPI
from sqlalchemy.dialects.postgresql import insert

from dev.seeding.demo_data import DEMO_USERS, Json
from porchnote.auth.models import AuthSession, User
from porchnote.auth.passwords import hash_password
from porchnote.auth.tokens import TokenClaims, TokenType, encode_token
from porchnote.core.runtime import Runtime

SEED_DEVICE = "Agency phone"
"""The `X-Device` of every request. In the audit log it tells the seed's records from a developer's."""


class SeedRequestError(Exception):
    pass


@dataclass
class SeedClock:
    now: datetime

    def __call__(self) -> datetime:
        return self.now


def derive_uuid(*parts: object) -> UUID:
    return uuid5(NAMESPACE_URL, json.dumps(parts))


@dataclass
class UserClient:
    """Signs a new access token for each request, because the clock moves by weeks."""

    app: FastAPI
    email: str
    org_id: str | None = None

    async def send_request(
        self,
        method: str,
        path: str,
        body: Json | None = None,
        *,
        query: Json | None = None,
        headers: Json | None = None,
    ) -> Any:
        transport = httpx.ASGITransport(self.app)
        async with httpx.AsyncClient(
            transport=transport, base_url="http://seed", headers=self._build_headers()
        ) as client:
            response = await client.request(method, path, json=body, params=query, headers=headers)
        if not response.is_success:
            raise SeedRequestError(f"{method} {path} as {self.email} returned {response.text}")
        return response.json() if response.content else None

    async def write_once(self, method: str, path: str, body: Json) -> Any:
        """Send a write that a later run replays: it then changes nothing and returns the current record."""
        idempotency_key = derive_uuid(method, path, body)
        return await self.send_request(method, path, body, headers={"Idempotency-Key": str(idempotency_key)})

    async def list_items(self, path: str, **query: str) -> list[Json]:
        items: list[Json] = []
        while True:
            page = await self.send_request("GET", path, query={**query, "limit": 100})
            items += page["items"]
            if not page["nextCursor"]:
                return items
            query["cursor"] = page["nextCursor"]

    def _build_headers(self) -> dict[str, str]:
        runtime: Runtime = self.app.state.runtime
        claims = TokenClaims(UUID(get_uid(self.email)), derive_uuid("session", self.email), generation=1)
        token = encode_token(claims, TokenType.ACCESS, runtime.settings, runtime.get_time())
        headers = {"Authorization": f"Bearer {token}", "X-Device": SEED_DEVICE}
        return headers | {"X-Org-Id": self.org_id} if self.org_id else headers


def get_uid(email: str) -> str:
    return str(derive_uuid("user", email))


async def ensure_users(runtime: Runtime) -> None:
    """Insert the missing demo users, and give each an unrevoked session for `UserClient`."""
    now = runtime.get_time()
    password_hash = await hash_password(DEMO_USERS.password)
    async with runtime.create_session.begin() as session:
        for user in DEMO_USERS.users:
            uid = UUID(get_uid(user.email))
            await session.execute(
                insert(User)
                .values(
                    **user.model_dump(exclude={"login_label"}),
                    uid=uid,
                    password_hash=password_hash,
                    is_alert_email_enabled=False,
                    created_at=now,
                )
                .on_conflict_do_nothing()
            )
            await session.merge(
                AuthSession(
                    id=derive_uuid("session", user.email),
                    uid=uid,
                    device=SEED_DEVICE,
                    refresh_generation=0,
                    created_at=now,
                    refreshed_at=now,
                    revoked_at=None,
                )
            )
