"""Steps through the public account routes for one e-mail address."""

import re

from sqlalchemy import func, select

from porchnote.audit.models import AuditEntry
from porchnote.core.database import create_owner_engine
from tests.support.outbox import list_queued_mail
from tests.support.server import PASSWORD, ApiClient, parse_success

NEW_PASSWORD = "a brand new password"


class AccountClient(ApiClient):
    def __init__(self, app, clock, email):
        super().__init__(app)
        self.email = email
        self._runtime = app.state.runtime
        self._clock = clock

    async def sign_in(self, password=PASSWORD, **fields):
        return await self.post("/auth/login", json={"email": self.email, "password": password, **fields})

    async def create_tokens(self):
        return parse_success(await self.sign_in())

    async def fail_sign_ins(self, attempt_count):
        for _ in range(attempt_count):
            assert (await self.sign_in("an incorrect password")).status_code == 401

    async def refresh_tokens(self, tokens):
        return await self.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})

    async def get_profile(self, tokens):
        return await self.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    async def list_queued_mail(self):
        return await list_queued_mail(self._runtime, self.email)

    async def request_code(self, path, **fields):
        """Return the code that `path` mails. The clock advances so that the newest message sorts last."""
        self._clock.advance_time(seconds=1)
        parse_success(await self.post(path, json={"email": self.email, **fields}))
        return re.search(r"\b\d{8}\b", (await self.list_queued_mail())[-1].body)[0]

    async def confirm_code(self, path, code, **fields):
        body = {"email": self.email, "code": code, "displayName": "Nia Okafor", "password": NEW_PASSWORD}
        return await self.post(f"{path}/confirm", json=body | fields)


async def count_audit_entries(settings, **filters):
    """Count as the schema owner, because the application cannot read entries without an organisation."""
    async with create_owner_engine(settings.database_url).connect() as connection:
        return await connection.scalar(select(func.count()).select_from(AuditEntry).filter_by(**filters))
